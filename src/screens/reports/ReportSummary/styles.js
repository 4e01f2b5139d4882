import { createStyles } from '../../../theme';

export default createStyles(({ spacing, touchTarget }) => ({
  card: { padding: 14 },
  caption: { marginRight: touchTarget - spacing.md, marginBottom: 2 },
  share: { position: 'absolute', top: 0, right: 0 },
  comparison: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginBottom: spacing.sm,
  },
  comparisonText: { flexGrow: 1, flexBasis: 0 },
  fullWidth: { flexBasis: '100%' },
  skeleton: { gap: spacing.md },
  skeletonBars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginVertical: spacing.lg,
  },
}));
