import { createStyles } from '../../../theme';

export default createStyles(({ colors, spacing }) => ({
  chart: { gap: spacing.xs, marginTop: spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  lastWeekBar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    borderRadius: 5,
    backgroundColor: colors.headerBarComparison,
  },
  todayBar: { width: '100%', borderRadius: 5, backgroundColor: colors.headerBar },
  narrowBar: { width: '62%' },
  emptyMessage: { position: 'absolute', top: spacing.md, left: 0, right: 0 },
  labels: { flexDirection: 'row' },
}));
