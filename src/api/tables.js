import { createShopResource } from './resources';

export const getTablesResource = (shopId) =>
  createShopResource(shopId, ['tables'], { topics: ['tables'], isDayBound: true });

/** Describes the session `sessionId`, or without one the current session of `tableId`. */
export function getTableDetailResource(shopId, { tableId, sessionId }) {
  const segments = sessionId ? ['sessions', sessionId] : ['tables', tableId];
  return createShopResource(shopId, segments, {
    topics: ['tables', 'invoices'],
    isDayBound: !sessionId,
  });
}
