/** Applies a `table:update` or `inventory:change` event to a list response. */
export function applyRowPatch(list, { items, removedIds, version }) {
  const rowsById = new Map([...list.items, ...items].map((row) => [row.id, row]));
  removedIds.forEach((id) => rowsById.delete(id));
  const patchedList = { ...list, items: [...rowsById.values()], version };
  // The first occupied table starts a clock, whose next tick only a response can tell.
  if (list.refreshInSeconds === null && items.some(({ state }) => state === 'occupied')) {
    patchedList.refreshInSeconds = 0;
  }
  return patchedList;
}

/**
 * Keeps the rows that events patched while `response` was in flight, if it is older than they are.
 * `heldBefore` and `heldAfter` are the cached list at the start and the end of the request.
 */
export function keepNewerRows(response, heldBefore, heldAfter) {
  const isOutdated =
    heldBefore && heldAfter !== heldBefore && heldAfter?.version > response.version;
  if (!isOutdated) return response;

  const unpatchedRows = new Set(heldBefore.items);
  const responseRows = new Map(response.items.map((row) => [row.id, row]));
  const items = heldAfter.items.map((row) =>
    unpatchedRows.has(row) ? (responseRows.get(row.id) ?? row) : row,
  );
  const refreshInSeconds = response.refreshInSeconds ?? heldAfter.refreshInSeconds;
  return { ...response, items, refreshInSeconds, version: heldAfter.version };
}
