import { createStyles } from '../../../theme';

export default createStyles(({ colors, radius, spacing }) => ({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  texts: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
}));
