import { useShopsStore } from './useStores';

/**
 * Formats when `resource` was fetched, or else when the shop summaries were, in server time.
 *
 * @param {(timestamp: number, timezone: string, serverNow: number) => string} formatTimestamp
 */
export function useSavedTime({ shopId, updatedAt }, formatTimestamp) {
  return useShopsStore((state) => {
    const timezone = state.shopsById[shopId ?? state.shopIds[0]]?.timezone;
    const savedAt = (updatedAt ?? state.updatedAt) + state.clockSkewMs;
    return timezone && formatTimestamp(savedAt, timezone, state.serverNow);
  });
}
