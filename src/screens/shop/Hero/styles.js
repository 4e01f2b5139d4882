import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  gradient: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: 42,
  },
  figure: { flexGrow: 1 },
  stats: { marginTop: -30, marginHorizontal: spacing.lg },
}));
