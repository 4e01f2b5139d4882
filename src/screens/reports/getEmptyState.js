/** Returns the props of the empty state for a report without sales or cancellations, or null. */
export function getEmptyState(t, report, { selection, setSelection }) {
  if (!report || report.invoiceCount > 0 || report.cancelledAmount !== 0) return null;
  return {
    icon: 'bar-chart-outline',
    title: t('reports.empty.title'),
    message: t('reports.empty.message'),
    action: selection.preset !== 'thirtyDays' && {
      label: t('reports.empty.action'),
      onPress: () => setSelection({ preset: 'thirtyDays' }),
    },
  };
}
