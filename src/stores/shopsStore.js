import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { createStore } from 'zustand';
import { getNaturalSortKey } from '../utils/text';

const MINUTE_MS = 60_000;

const INITIAL_STATE = {
  isLoaded: false,
  loadError: null,
  shopIds: [],
  shopsById: {},
  // The phone's time at which the server last sent a summary.
  updatedAt: null,
  // The server's clock minus the phone's.
  clockSkewMs: 0,
};

const getServerMinute = (clockSkewMs) =>
  Math.floor((Date.now() + clockSkewMs) / MINUTE_MS) * MINUTE_MS;

/** Keeps the figures with the latest `computedAt`. Only HTTP responses carry `role`. */
function mergeSummary(cached, received) {
  if (!cached) return received;
  const latest = received.computedAt >= cached.computedAt ? received : cached;
  const merged = { ...latest, role: received.role ?? cached.role };
  return isEqual(merged, cached) ? cached : merged;
}

export const createShopsStore = () =>
  createStore((set, get) => ({
    ...INITIAL_STATE,
    // The server's time, rounded down to the minute.
    serverNow: getServerMinute(0),
    // The number of lists received from the server.
    listCount: 0,

    /** Applies the account's complete list of shops. */
    setShops(shops) {
      const cached = get();
      const shopIds = sortBy(shops, ({ name }) => getNaturalSortKey(name)).map(({ id }) => id);
      const clockSkewMs = shops.length > 0 ? Date.parse(shops[0].computedAt) - Date.now() : 0;
      set({
        isLoaded: true,
        listCount: cached.listCount + 1,
        loadError: null,
        shopIds: isEqual(shopIds, cached.shopIds) ? cached.shopIds : shopIds,
        shopsById: keyBy(
          shops.map((shop) => mergeSummary(cached.shopsById[shop.id], shop)),
          'id',
        ),
        updatedAt: Date.now(),
        clockSkewMs,
        serverNow: getServerMinute(clockSkewMs),
      });
    },

    /** Applies `shop:state` payloads. A shop that is not in the list is ignored. */
    applySummaries(summaries) {
      const shopsById = { ...get().shopsById };
      for (const summary of summaries.filter(({ id }) => id in shopsById)) {
        shopsById[summary.id] = mergeSummary(shopsById[summary.id], summary);
      }
      set({ shopsById, updatedAt: Date.now() });
    },

    /** Records `{shopId, topic, version}` changes that events announced ahead of a summary. */
    raiseTopicVersions(changes) {
      const shopsById = { ...get().shopsById };
      for (const { shopId, topic, version } of changes) {
        const shop = shopsById[shopId];
        if (shop && shop.topicVersions[topic] < version) {
          shopsById[shopId] = {
            ...shop,
            topicVersions: { ...shop.topicVersions, [topic]: version },
          };
        }
      }
      set({ shopsById });
    },

    addShop(shop) {
      const { shopIds, shopsById } = get();
      if (shop.id in shopsById) return;
      set({ shopIds: [...shopIds, shop.id], shopsById: { ...shopsById, [shop.id]: shop } });
    },

    removeShop(shopId) {
      const { [shopId]: removedShop, ...shopsById } = get().shopsById;
      set({ shopsById, shopIds: get().shopIds.filter((id) => id !== shopId) });
    },

    restore({ shops, updatedAt, clockSkewMs }) {
      set({
        isLoaded: true,
        shopIds: shops.map(({ id }) => id),
        shopsById: keyBy(shops, 'id'),
        updatedAt,
        clockSkewMs,
        serverNow: getServerMinute(clockSkewMs),
      });
    },

    updateClock: () => set({ serverNow: getServerMinute(get().clockSkewMs) }),

    reset: () => set(INITIAL_STATE),
  }));

export const selectShops = ({ shopIds, shopsById }) => shopIds.map((id) => shopsById[id]);
