import { useTranslation } from 'react-i18next';
import {
  getRevenueLabel,
  getSyncState,
  hasShiftDayEnded,
  hasSyncWarning,
  isShopStale,
} from '../utils/shopStatus';
import { useFormat } from './useFormat';
import { useConnectionStatus, useServerNow, useShop } from './useStores';

/**
 * Says how current a shop's figures are. `state` is "unknown" while the app itself is not live, so
 * that no shop is labelled Online from the cache.
 */
export function useShopStatus(shopId) {
  const { t } = useTranslation();
  const { formatDay, formatNumber, formatRecentTime } = useFormat();
  const connectionStatus = useConnectionStatus();
  const serverNow = useServerNow();

  function describeSync(shop, state) {
    if (shop.lastSyncAt === null) return t('status.waitingForSoftware');
    if (state === 'syncing') {
      const count = shop.pendingChangeCount;
      return t('status.sendingChanges', { count, formattedCount: formatNumber(count) });
    }
    if (state === 'online') {
      const minutes = Math.floor((serverNow - Date.parse(shop.lastSyncAt)) / 60_000);
      return minutes < 1 ? t('status.syncedJustNow') : t('status.syncedMinutesAgo', { minutes });
    }
    const time = formatRecentTime(shop.lastSyncAt, shop.timezone, serverNow);
    return t('status.lastUpdated', { time });
  }

  return useShop(shopId, (shop) => {
    const state = connectionStatus === 'live' ? getSyncState(shop) : 'unknown';
    const isPastDay = hasShiftDayEnded(shop, connectionStatus, serverNow);
    return {
      state,
      description: describeSync(shop, state),
      isStale: isShopStale(shop, connectionStatus),
      isPastDay,
      hasWarning: hasSyncWarning(shop),
      revenueLabel: getRevenueLabel(t, formatDay, { isPastDay, shiftDay: shop.shiftDay }),
    };
  });
}
