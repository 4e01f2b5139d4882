import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  gradient: { paddingBottom: spacing.md },
  overlappedGradient: { paddingBottom: 42 },
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  titles: { flex: 1, marginRight: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  overlap: { marginTop: -30, paddingHorizontal: spacing.lg },
}));
