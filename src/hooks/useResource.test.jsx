import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createDeferredReply,
  createErrorReply,
  createShopState,
  press,
  renderApp,
  SHOP_ID,
} from '../../dev/testing';
import {
  createInventoryItem,
  createStateAtVersion,
  INVENTORY_ROUTE,
} from '../../dev/testing/shopScreens';
import { createShopResource } from '../api/resources';
import { ConnectionBanner, DataState, Text } from '../components';
import { signedInScreens } from '../navigation/screens';
import { CACHE_KEY } from '../stores/deviceCache';
import { useResource } from './useResource';

const createItem = (id, onHand) => createInventoryItem(id, id, { onHand });
const createList = (version, milkOnHand) => ({
  version,
  items: [createItem('milk', milkOnHand), createItem('tea', 5)],
});
const createPatch = (previousVersion, version, milkOnHand) => ({
  shopId: SHOP_ID,
  previousVersion,
  version,
  items: [createItem('milk', milkOnHand)],
  removedIds: [],
});

signedInScreens.ResourceProbe = function ResourceProbe({ route }) {
  const resource = useResource(
    createShopResource(SHOP_ID, ['inventory'], { topics: ['inventory'], ...route.params.options }),
  );
  return (
    <>
      <ConnectionBanner resource={resource} />
      <DataState resource={resource}>
        {({ items }) => items.map(({ id, onHand }) => <Text key={id}>{`${id} ${onHand}`}</Text>)}
      </DataState>
    </>
  );
};

async function renderProbe({ options, ...appOptions } = {}) {
  const app = await renderApp({
    route: ['ResourceProbe', { shopId: SHOP_ID, options }],
    routes: { [INVENTORY_ROUTE]: createList(1, 10) },
    ...appOptions,
  });
  await screen.findByText('milk 10');
  return {
    ...app,
    setList: (reply) => app.server.setRoutes({ [INVENTORY_ROUTE]: reply }),
    getRequestCount: () => app.server.getRequests(INVENTORY_ROUTE).length,
  };
}

test('patches consecutive events without a request', async () => {
  const { emit, getRequestCount } = await renderProbe();
  for (let version = 2; version <= 101; version += 1) {
    emit('shop:state', createStateAtVersion(version));
    emit('inventory:change', createPatch(version - 1, version, version));
  }

  await screen.findByText('milk 101');
  expect(getRequestCount()).toBe(1);
});

test('refetches after an event that skips a version', async () => {
  const { emit, setList } = await renderProbe();
  setList(createList(3, 7));
  emit('inventory:change', createPatch(2, 3, 99));

  expect(await screen.findByText('milk 7')).toBeOnTheScreen();
});

test('refetches once for 100 summaries with versions that it missed', async () => {
  const { emitter, getRequestCount, setList } = await renderProbe();
  setList(createList(101, 7));
  act(() => {
    for (let version = 2; version <= 101; version += 1) {
      emitter.emit('shop:state', createStateAtVersion(version));
    }
  });

  await screen.findByText('milk 7');
  expect(getRequestCount()).toBe(2);
});

test('refetches during an unbroken stream of events', async () => {
  const { emitter, setList } = await renderProbe();
  let version = 1;
  setList(() => createList(version, 7));
  const timer = setInterval(
    () => emitter.emit('shop:state', createStateAtVersion((version += 1))),
    10,
  );

  expect(await screen.findByText('milk 7').finally(() => clearInterval(timer))).toBeOnTheScreen();
});

test('refetches when the shift day changes', async () => {
  const { emit, setList } = await renderProbe();
  setList(createList(1, 7));
  emit('shop:state', createShopState({ shiftDay: '2027-01-11' }));

  expect(await screen.findByText('milk 7')).toBeOnTheScreen();
});

test('refetches after a reconnect', async () => {
  const { emitter, setList } = await renderProbe();
  setList(createList(1, 7));
  act(() => emitter.disconnect());

  expect(await screen.findByText('milk 7')).toBeOnTheScreen();
});

test('defers the refetch of a covered screen until it is shown again', async () => {
  const { emit, getRequestCount, navigate, setList } = await renderProbe();
  await navigate('Profile');
  setList(createList(2, 7));
  emit('access:change', {});
  await screen.findByText('All alerts on');
  expect(getRequestCount()).toBe(1);

  await press('Back');
  expect(await screen.findByText('milk 7')).toBeOnTheScreen();
});

test('keeps a patched row when an older response arrives after the event', async () => {
  const { emit, runtime, setList } = await renderProbe();
  const reply = createDeferredReply();
  setList(reply);
  const refetch = runtime.queryClient.refetchQueries();
  emit('inventory:change', createPatch(1, 2, 7));
  await screen.findByText('milk 7');
  reply.resolve({ version: 1, items: [createItem('milk', 10), createItem('tea', 6)] });
  await act(() => refetch);

  await screen.findByText('tea 6');
  expect(screen.getByText('milk 7')).toBeOnTheScreen();
});

test('keeps its data beside the cause of a failed refetch', async () => {
  const { emit, setList } = await renderProbe();
  setList(createErrorReply(500, 'internal_error'));
  emit('shop:state', createStateAtVersion(2));

  await screen.findByText('The server had a problem');
  expect(screen.getByText('milk 10')).toBeOnTheScreen();
});

test('shows its data from the device after a restart without a network', async () => {
  const { device } = await renderProbe();
  screen.unmount();
  device.network.set(false);
  const { getRequestCount } = await renderProbe({ device });

  expect(getRequestCount()).toBe(0);
});

test('treats shop_not_found as lost access and removes the shop from the device', async () => {
  const { device, emit, server } = await renderProbe();
  server.setRoutes({
    [INVENTORY_ROUTE]: createErrorReply(404, 'shop_not_found'),
    'GET /v1/shops': { shops: [] },
  });
  emit('shop:state', createStateAtVersion(2));

  await screen.findByText('You no longer have access to this shop.');
  expect(device.cacheStorage.values.get(CACHE_KEY)).not.toContain(SHOP_ID);
});

test('removes history from the device when reporting is switched off', async () => {
  const { device, emit, setForeground, setList } = await renderProbe({
    options: { requiresReporting: true },
  });
  setList(createDeferredReply());
  emit('shop:state', createShopState({ reportingEnabled: false }));
  await waitFor(() => expect(screen.queryByText('milk 10')).toBeNull());
  setForeground(false);

  expect(device.cacheStorage.values.get(CACHE_KEY)).not.toContain('milk');
});
