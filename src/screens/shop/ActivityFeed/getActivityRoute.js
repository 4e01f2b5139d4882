/** Returns the `[name, params]` of the route that an activity opens, or null when it has none. */
export function getActivityRoute(shopId, { id, type, targetRef, targetLabel }) {
  if (type === 'shift_close') return ['ShiftSummary', { shopId, activityId: id }];

  // A target's id may itself contain colons.
  const [, kind, targetId] = targetRef.match(/^(\w+):(.*)$/);
  switch (kind) {
    case 'invoice':
      return ['InvoiceDetail', { shopId, invoiceId: targetId, number: targetLabel }];
    case 'session':
      return [
        'TableDetail',
        { shopId, sessionId: targetId, name: targetLabel, prefersInvoice: true },
      ];
    case 'table':
      return ['TableDetail', { shopId, tableId: targetId, name: targetLabel }];
    default:
      return null;
  }
}
