import { createStyles } from '../../../theme';

export default createStyles(({ colors, spacing }) => ({
  chart: { gap: spacing.xs, marginTop: spacing.xs },
  columns: { flexDirection: 'row', gap: 3 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  lastWeekBar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    borderRadius: 5,
    backgroundColor: colors.headerBarComparison,
  },
  todayBar: { width: '68%', overflow: 'hidden', borderRadius: 5 },
  wideBar: { width: '100%' },
  uncomparedPart: { flex: 1, opacity: 0.75, backgroundColor: colors.headerBar },
  comparedPart: { backgroundColor: colors.headerBar },
  label: { width: 40 },
  narrowSpan: { alignItems: 'flex-end' },
  labels: { flexDirection: 'row' },
}));
