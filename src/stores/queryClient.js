import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { ACCOUNT_SCOPE, getShopScope } from '../api/resources';

const RETENTION_MS = 24 * 60 * 60 * 1000;

const getPages = (data) => data.pages ?? [data];

/** Shares unchanged rows by id. The default sharing is by index, which a prepended row defeats. */
export function shareUnchangedRows(cached, received) {
  // Placeholder data passes through on every render; a new object would start another render.
  if (cached === received) return cached;
  if (!cached || !getPages(received)[0]?.items?.[0]?.id) return replaceEqualDeep(cached, received);

  const cachedPages = getPages(cached);
  const cachedRows = new Map(cachedPages.flatMap(({ items }) => items.map((row) => [row.id, row])));
  const pages = getPages(received).map((page, pageIndex) => {
    const cachedItems = cachedPages[pageIndex]?.items ?? [];
    const items = page.items.map((row) => replaceEqualDeep(cachedRows.get(row.id), row));
    const isUnchanged =
      items.length === cachedItems.length &&
      items.every((row, index) => row === cachedItems[index]);
    return { ...page, items: isUnchanged ? cachedItems : items };
  });
  return received.pages ? { ...received, pages } : pages[0];
}

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Versions, events and the connection decide when to refetch; see useResource.
      queries: {
        gcTime: RETENTION_MS,
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: false,
        structuralSharing: shareUnchangedRows,
      },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });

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
    queryClient.resetQueries({ queryKey, predicate: ({ meta }) => Boolean(meta?.isDayBound) });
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
