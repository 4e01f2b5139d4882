import { createStyles } from '../../../theme';

export default createStyles(({ radius, spacing }) => ({
  filter: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
  cell: { flex: 1 },
  tile: { flexGrow: 1, gap: 2 },
  chair: { alignSelf: 'center', width: '40%', height: 4, borderRadius: radius.pill },
  top: {
    flexGrow: 1,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  lineText: { flexShrink: 1 },
  amount: { alignSelf: 'center' },
}));
