import { dehydrate, hydrate } from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';
import throttle from 'lodash/throttle';
import { array, number, record, string, type } from 'superstruct';
import { readStoredJson } from '../utils/storedJson';
import { selectShops } from './shopsStore';

export const CACHE_KEY = 'cache';
// Android cannot read an AsyncStorage value above 2 MB, and Vietnamese letters take up to 3 bytes.
export const MAX_CACHE_LENGTH = 1_200_000;
const WRITE_INTERVAL_MS = 5000;

const shopSchema = type({
  id: string(),
  name: string(),
  timezone: string(),
  shiftDay: string(),
  computedAt: string(),
  revenue: number(),
  invoiceCount: number(),
  unpaidAmount: number(),
  tableCount: number(),
  occupiedTableCount: number(),
  version: number(),
  revenueByHour: record(string(), number()),
  topicVersions: record(string(), number()),
});

const querySchema = type({
  queryHash: string(),
  queryKey: array(),
  state: type({ data: type({}), dataUpdatedAt: number() }),
});

const snapshotSchema = type({
  version: string(),
  accountId: string(),
  updatedAt: number(),
  clockSkewMs: number(),
  shops: array(shopSchema),
  queries: array(querySchema),
});

// The app works without its cache, as on a phone whose storage is full.
const logStorageError = (error) => console.warn(`Could not write the "${CACHE_KEY}" key`, error);

export const keepFirstPage = (data) =>
  data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

/** Returns the most recently fetched queries that fit in `maxLength` characters of JSON. */
function selectQueries(queryClient, maxLength) {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
    serializeData: keepFirstPage,
  });
  const selectedQueries = [];
  let remainingLength = maxLength;
  for (const query of orderBy(queries, 'state.dataUpdatedAt', 'desc')) {
    const state = { ...query.state, status: 'success', error: null, isInvalidated: true };
    const storedQuery = { ...query, state };
    const length = JSON.stringify(storedQuery).length + 1;
    if (length > remainingLength) continue;
    remainingLength -= length;
    selectedQueries.push(storedQuery);
  }
  return selectedQueries;
}

/** Keeps one account's shop summaries and screen data on the device. */
export function createDeviceCache({ storage, appVersion, shopsStore, queryClient }) {
  let accountId = null;
  let subscriptions = [];

  async function writeSnapshot() {
    const state = shopsStore.getState();
    if (!state.isLoaded) return;
    const snapshot = {
      version: appVersion,
      accountId,
      updatedAt: state.updatedAt,
      clockSkewMs: state.clockSkewMs,
      shops: selectShops(state),
      queries: [],
    };
    const remainingLength = MAX_CACHE_LENGTH - JSON.stringify(snapshot).length;
    snapshot.queries = selectQueries(queryClient, remainingLength);
    await storage.setItem(CACHE_KEY, JSON.stringify(snapshot)).catch(logStorageError);
  }

  const removeSnapshot = () => storage.removeItem(CACHE_KEY).catch(logStorageError);
  const scheduleWrite = throttle(writeSnapshot, WRITE_INTERVAL_MS, { leading: false });

  function flushWrites() {
    scheduleWrite.cancel();
    writeSnapshot();
  }

  function close() {
    scheduleWrite.cancel();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
  }

  return {
    /**
     * Loads the account's snapshot and starts to persist changes. A snapshot that is damaged or
     * belongs to another account or app version is removed.
     *
     * @returns {Promise<boolean>} Whether a snapshot was loaded.
     */
    async open(nextAccountId) {
      accountId = nextAccountId;
      const snapshot = await readStoredJson(storage, CACHE_KEY, snapshotSchema);
      const isUsable = snapshot?.accountId === accountId && snapshot.version === appVersion;
      if (isUsable) {
        shopsStore.getState().restore(snapshot);
        hydrate(queryClient, { queries: snapshot.queries });
      } else {
        await removeSnapshot();
      }
      subscriptions = [
        shopsStore.subscribe((state, previous) => {
          // A gained or lost shop must not wait for the throttle.
          if (state.shopIds !== previous.shopIds) flushWrites();
          else if (state.shopsById !== previous.shopsById) scheduleWrite();
        }),
        queryClient.getQueryCache().subscribe((event) => {
          if (event.type === 'updated' || event.type === 'removed') scheduleWrite();
        }),
      ];
      return isUsable;
    },
    flushWrites,
    removeSnapshot,
    close,
    clear() {
      close();
      return removeSnapshot();
    },
  };
}
