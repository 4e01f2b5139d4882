/** Applies a `table:update` or `inventory:change` event to a list response. */
export function applyRowPatch(list, { items, removedIds, version }) {
  const rowsById = new Map([...list.items, ...items].map((row) => [row.id, row]));
  removedIds.forEach((id) => rowsById.delete(id));
  const patchedList = { ...list, items: [...rowsById.values()], version };
  // The first open session starts a clock, whose next tick only a response can tell.
  if (list.refreshInSeconds === null && items.some(({ state }) => state !== 'free')) {
    patchedList.refreshInSeconds = 0;
  }
  return patchedList;
}

/**
 * Keeps the rows that events patched while `response` was in flight, if it is older than they are.
 * `cachedBefore` and `cachedAfter` are the cached list at the start and the end of the request.
 */
export function keepNewerRows(response, cachedBefore, cachedAfter) {
  const isOutdated =
    cachedBefore && cachedAfter !== cachedBefore && cachedAfter?.version > response.version;
  if (!isOutdated) return response;

  const unpatchedRows = new Set(cachedBefore.items);
  const responseRows = new Map(response.items.map((row) => [row.id, row]));
  const items = cachedAfter.items.map((row) =>
    unpatchedRows.has(row) ? (responseRows.get(row.id) ?? row) : row,
  );
  const refreshInSeconds = response.refreshInSeconds ?? cachedAfter.refreshInSeconds;
  return { ...response, items, refreshInSeconds, version: cachedAfter.version };
}
