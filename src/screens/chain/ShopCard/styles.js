import { createStyles } from '../../../theme';

export default createStyles(({ spacing, touchTarget }) => ({
  target: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  card: { gap: 6, paddingHorizontal: 14, paddingTop: spacing.sm, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedHeader: { gap: 6 },
  identity: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 6,
  },
  compactPill: { marginVertical: -6 },
  names: { flex: 1 },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedFigures: { gap: spacing.xs },
  occupancy: { flex: 1, maxWidth: 132, gap: 6, marginLeft: 'auto' },
  stackedOccupancy: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedBar: { flex: 1 },
  oneAlertRow: { marginTop: -6, marginBottom: -spacing.sm },
  twoAlertRows: { marginTop: -13, marginBottom: -spacing.md },
  alertRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  upperAlert: { justifyContent: 'flex-end', paddingBottom: 3 },
  lowerAlert: { justifyContent: 'flex-start', paddingTop: 3 },
}));
