import { ACCOUNT_SCOPE, getShopScope } from '../api/resources';

const MIDNIGHT_HOUR = 24;

const isDayBound = ({ meta }) => Boolean(meta?.isDayBound);

/** Drops or invalidates the screen data that a change from `previous` to `shop` affects. */
function reconcileShop(queryClient, previous, shop) {
  const queryKey = getShopScope(previous.id);
  if (!shop) {
    queryClient.removeQueries({ queryKey });
    queryClient.resetQueries({ queryKey: ACCOUNT_SCOPE });
    return;
  }
  if (shop.reportingEnabled !== previous.reportingEnabled) {
    const predicate = ({ meta }) => Boolean(meta?.requiresReporting);
    queryClient.resetQueries({ queryKey, predicate });
    queryClient.resetQueries({ queryKey: ACCOUNT_SCOPE, predicate });
  }
  if (shop.shiftDay !== previous.shiftDay) {
    queryClient.resetQueries({ queryKey, predicate: isDayBound });
  }
  // Sales offers the next calendar date from midnight.
  if (previous.currentHour < MIDNIGHT_HOUR && shop.currentHour >= MIDNIGHT_HOUR) {
    queryClient.invalidateQueries({ queryKey, predicate: isDayBound });
  }
  // The version decreases when the server is restored from a backup.
  if (shop.shiftDay !== previous.shiftDay || shop.version < previous.version) {
    queryClient.invalidateQueries({ queryKey });
  } else if (shop.agentStatus !== previous.agentStatus) {
    // Table clocks stop while the shop is offline.
    const predicate = ({ meta }) => Boolean(meta?.topics?.includes('tables'));
    queryClient.invalidateQueries({ queryKey, predicate });
  }
}

/** Keeps screen data consistent with the shop summaries. Returns a function that stops it. */
export function reconcileQueriesWithShops(queryClient, shopsStore) {
  return shopsStore.subscribe(({ shopsById, shopIds }, previous) => {
    for (const previousShop of Object.values(previous.shopsById)) {
      const shop = shopsById[previousShop.id];
      if (shop !== previousShop) reconcileShop(queryClient, previousShop, shop);
    }
    if (shopIds.length > previous.shopIds.length) {
      queryClient.invalidateQueries({ queryKey: ACCOUNT_SCOPE });
    }
  });
}
