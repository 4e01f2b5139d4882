import { isDisconnected } from '../stores/connectionStore';

/** @returns {'waiting' | 'offline' | 'syncing' | 'online'} The state of the shop software. */
export function getSyncState({ lastSyncAt, agentStatus, pendingChangeCount }) {
  if (lastSyncAt === null) return 'waiting';
  if (agentStatus === 'offline') return 'offline';
  return pendingChangeCount > 0 ? 'syncing' : 'online';
}

/** Whether the shop's figures are shown greyed. */
export const isShopStale = (shop, connectionStatus) =>
  isDisconnected(connectionStatus) || shop.agentStatus === 'offline';

/** Whether a cached summary belongs to a shift day that has ended since it was received. */
export const hasShiftDayEnded = (shop, connectionStatus, serverNow) =>
  connectionStatus !== 'live' && Date.parse(shop.shiftDayEndsAt) <= serverNow;

/** Whether the server may lack some of the shop's changes. */
export const hasIncompleteFigures = (shop) =>
  getSyncState(shop) !== 'online' || shop.rejectedChangeCount > 0;

/** Whether the shop software needs attention, whatever its sync state. */
export const hasSyncWarning = (shop) => shop.hasClockWarning || shop.rejectedChangeCount > 0;

export const getRevenueLabel = (t, formatDay, { isPastDay, shiftDay }) =>
  isPastDay ? t('common.revenueOnDay', { day: formatDay(shiftDay) }) : t('common.revenueToday');
