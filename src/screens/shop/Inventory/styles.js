import { createStyles } from '../../../theme';

export default createStyles(({ spacing, touchTarget }) => ({
  search: { marginTop: spacing.md, marginHorizontal: spacing.lg },
  toggle: { minHeight: touchTarget, paddingVertical: 0, paddingHorizontal: spacing.lg + 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  description: { flex: 1, gap: spacing.xs },
  quantity: { minWidth: 100, maxWidth: '50%', alignItems: 'flex-end', gap: 2 },
  figure: { alignSelf: 'flex-end' },
}));
