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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  values: { alignItems: 'flex-end', gap: 2, marginLeft: 'auto' },
  struck: { textDecorationLine: 'line-through' },
}));
