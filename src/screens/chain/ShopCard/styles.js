import { createStyles } from '../../../theme';

export default createStyles(({ spacing, touchTarget }) => ({
  target: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  card: { gap: 6, paddingHorizontal: 14, paddingTop: spacing.sm, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  identity: {
    flex: 1,
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  compactPill: { marginVertical: -spacing.md },
  names: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  occupancy: { flexGrow: 1, maxWidth: 132, minWidth: 88, gap: 6, marginLeft: 'auto' },
  alerts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginBottom: -spacing.sm,
  },
  // Wrapped rows overlap slightly, so that full touch targets do not spread the pills apart.
  alert: { marginVertical: -spacing.xs },
}));
