import { createFakeDevice, createShop } from '../../dev/testing';
import { CACHE_KEY, createDeviceCache, MAX_CACHE_LENGTH } from './deviceCache';
import { createQueryClient } from './queryClient';
import { createShopsStore } from './shopsStore';

/** Returns the text that is stored after `fillQueries(queryClient)`. */
async function writeCache(fillQueries) {
  const storage = createFakeDevice().cacheStorage;
  const shopsStore = createShopsStore();
  const queryClient = createQueryClient();
  const cache = createDeviceCache({ storage, shopsStore, queryClient });
  await cache.open('account-id');
  shopsStore.getState().setShops([createShop()]);
  fillQueries(queryClient);
  cache.flushWrites();
  cache.close();
  queryClient.clear();
  return storage.values.get(CACHE_KEY);
}

test('keeps the most recent queries that fit its size limit', async () => {
  const text = await writeCache((queryClient) => {
    for (const updatedAt of [1, 2, 3, 4]) {
      queryClient.setQueryData(
        [updatedAt],
        { note: 'x'.repeat(MAX_CACHE_LENGTH * 0.4) },
        { updatedAt },
      );
    }
  });

  expect(text.length).toBeLessThanOrEqual(MAX_CACHE_LENGTH);
  expect(JSON.parse(text).queries.map(({ queryKey }) => queryKey)).toEqual([[4], [3]]);
});

test('keeps only the first page of a list', async () => {
  const pages = [{ items: [{ id: 'a' }] }, { items: [{ id: 'b' }] }];
  const text = await writeCache((queryClient) =>
    queryClient.setQueryData(['list'], { pages, pageParams: [null, 'b'] }),
  );

  expect(JSON.parse(text).queries[0].state.data).toEqual({ pages: [pages[0]], pageParams: [null] });
});
