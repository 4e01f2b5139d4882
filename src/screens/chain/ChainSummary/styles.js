import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  hero: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: 44,
  },
  comparison: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedComparison: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.xs },
  wrappingText: { flex: 1 },
  stats: { marginTop: -30, marginHorizontal: spacing.lg },
  warning: { flexDirection: 'row', gap: 6 },
}));
