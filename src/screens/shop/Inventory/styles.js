import { createStyles } from '../../../theme';

export default createStyles(({ spacing, touchTarget }) => ({
  search: { marginTop: spacing.md, marginHorizontal: spacing.lg },
  toggle: {
    minHeight: touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg + 2,
  },
  row: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: 10 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1 },
  description: { gap: spacing.xs },
  stackedQuantity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  quantity: { minWidth: 100, maxWidth: '50%', alignItems: 'flex-end', gap: 2 },
  figure: { alignSelf: 'flex-end' },
}));
