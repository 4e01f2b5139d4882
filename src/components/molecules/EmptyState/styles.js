import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: 40,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 320 },
  action: { minWidth: 180, marginTop: spacing.md },
}));
