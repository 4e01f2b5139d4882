import { createStyles } from '../../../theme';

const RULE_PADDING = 10;

export default createStyles(({ colors, spacing }) => ({
  card: { paddingVertical: spacing.md, paddingHorizontal: 14 },
  // Each stat has a rule on its left. The clip hides the rule of the first stat on every line.
  clip: { overflow: 'hidden', marginHorizontal: -spacing.xs, paddingHorizontal: spacing.xs },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    rowGap: spacing.sm,
    marginLeft: -(RULE_PADDING + 1),
  },
  stat: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 2,
    paddingLeft: RULE_PADDING,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  divider: { marginVertical: spacing.sm },
}));
