import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';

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
