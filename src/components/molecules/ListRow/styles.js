import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  divider: { marginHorizontal: 14 },
  stackedRow: { alignItems: 'flex-start', paddingVertical: spacing.md },
  singleColumn: { flexDirection: 'column', gap: spacing.xs },
  fullWidth: { alignSelf: 'stretch' },
  body: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  values: { alignItems: 'flex-end', gap: 2 },
  stackedValues: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
    marginTop: spacing.xs,
  },
  struck: { textDecorationLine: 'line-through' },
}));
