import { dehydrate, hydrate } from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';
import throttle from 'lodash/throttle';
import * as v from 'valibot';
import { selectShops } from './shopsStore';

export const CACHE_KEY = 'cache';
// Android cannot read an AsyncStorage value above 2 MB, and Vietnamese letters take up to 3 bytes.
export const MAX_CACHE_LENGTH = 1_200_000;
const WRITE_INTERVAL_MS = 5000;

const hourlyRevenueSchema = v.record(v.string(), v.number());

const shopSchema = v.looseObject({
  ...v.entriesFromList(['id', 'name', 'timezone', 'shiftDay', 'computedAt'], v.string()),
  ...v.entriesFromList(
    ['revenue', 'invoiceCount', 'unpaidAmount', 'tableCount', 'occupiedTableCount', 'version'],
    v.number(),
  ),
  revenueByHour: hourlyRevenueSchema,
  topicVersions: v.record(v.string(), v.number()),
});

const snapshotSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.string(),
    accountId: v.string(),
    updatedAt: v.number(),
    clockSkewMs: v.number(),
    shops: v.array(shopSchema),
    queries: v.array(
      v.looseObject({
        queryHash: v.string(),
        queryKey: v.array(v.unknown()),
        state: v.looseObject({ data: v.looseObject({}), dataUpdatedAt: v.number() }),
      }),
    ),
  }),
);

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
      const storedText = await storage.getItem(CACHE_KEY).catch(() => null);
      const { success, output: snapshot } = v.safeParse(snapshotSchema, storedText);
      const isUsable =
        success && snapshot.accountId === accountId && snapshot.version === appVersion;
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
        queryClient.getQueryCache().subscribe(({ type }) => {
          if (type === 'updated' || type === 'removed') scheduleWrite();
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
