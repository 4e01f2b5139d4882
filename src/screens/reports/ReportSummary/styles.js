import { createStyles } from '../../../theme';

export default createStyles(({ spacing, touchTarget }) => ({
  card: { padding: 14 },
  caption: { marginRight: touchTarget - spacing.md, marginBottom: 2 },
  share: { position: 'absolute', top: 0, right: 0 },
  comparison: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  comparisonText: { flexShrink: 1 },
  skeleton: { gap: spacing.md },
}));
