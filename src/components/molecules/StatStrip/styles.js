import { createStyles } from '../../../theme';

export default createStyles(({ colors, spacing }) => ({
  card: { paddingVertical: spacing.md, paddingHorizontal: 14 },
  // Each stat has a rule on its left. The clip hides the rule of the first stat on every line.
  clip: { overflow: 'hidden', marginHorizontal: -spacing.xs, paddingHorizontal: spacing.xs },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginLeft: -(spacing.md + 1) },
  stat: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 2,
    paddingLeft: spacing.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  divider: { marginVertical: spacing.sm },
}));
