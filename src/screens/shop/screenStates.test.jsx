import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createDeferredReply,
  createErrorReply,
  createFakeDevice,
  createShop,
  createShopState,
  press,
  renderApp,
  SHOP_ID,
} from '../../../dev/testing';
import { defaultRoutes } from '../../../dev/testing/fixtures';
import {
  ACTIVITIES_ROUTE,
  ACTIVITY_ROUTE,
  CHAIN_REPORT_ROUTE,
  getTabRoute,
  INVENTORY_ROUTE,
  INVOICE_ROUTE,
  MEMBERS_ROUTE,
  REPORT_ROUTE,
  SALES_ROUTE,
  SESSION_ROUTE,
  TABLES_ROUTE,
  TRANSACTIONS_ROUTE,
} from '../../../dev/testing/shopScreens';

const getDetailRoute = (name, params) => [name, { shopId: SHOP_ID, ...params }];

// Each case is a name, a route, the request behind it, and a text that its data shows.
const SHOP_SCREENS = [
  ['Shop dashboard', getTabRoute('Tables'), TABLES_ROUTE, 'T10'],
  ['Sales', getTabRoute('Sales'), SALES_ROUTE, 'HD116 · Takeaway'],
  ['Activities', getTabRoute('Activities'), ACTIVITIES_ROUTE, 'Invoice edited'],
  ['Inventory', getTabRoute('Inventory'), INVENTORY_ROUTE, 'Đường cát'],
  ['Reports', getTabRoute('Reports'), REPORT_ROUTE, '642 sold'],
  ['Members', getTabRoute('Members'), MEMBERS_ROUTE, 'Nguyễn Thu Hà'],
  [
    'Table detail',
    getDetailRoute('TableDetail', { sessionId: 'session-1' }),
    SESSION_ROUTE,
    'Bánh flan',
  ],
  [
    'Invoice detail',
    getDetailRoute('InvoiceDetail', { invoiceId: 'invoice-1' }),
    INVOICE_ROUTE,
    'Payments',
  ],
  [
    'Shift summary',
    getDetailRoute('ShiftSummary', { activityId: 'shift-1' }),
    ACTIVITY_ROUTE,
    'The cash matches',
  ],
  [
    'Member detail',
    getDetailRoute('MemberDetail', { memberId: 'member-1' }),
    TRANSACTIONS_ROUTE,
    'HD118',
  ],
];
const CHAIN_REPORT = ['Chain report', ['ChainReport'], CHAIN_REPORT_ROUTE, 'Karaoke Sao Đêm'];

describe.each([...SHOP_SCREENS, CHAIN_REPORT])('%s', (name, route, pattern, text) => {
  test('shows a skeleton during the first load', async () => {
    const { server } = await renderApp({ route, routes: { [pattern]: createDeferredReply() } });
    await waitFor(() => expect(server.getRequests(pattern)).not.toHaveLength(0));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('recovers from a failed load with Try again', async () => {
    const routes = { [pattern]: createErrorReply(500, 'internal_error') };
    const { server } = await renderApp({ route, routes });
    await screen.findByRole('button', { name: 'Try again' });
    server.setRoutes(defaultRoutes);
    await press('Try again');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('shows its saved data after a restart offline', async () => {
    const device = createFakeDevice();
    const app = await renderApp({ route, device });
    await screen.findByText(text);
    app.setForeground(false);
    await waitFor(() => expect(device.cacheStorage.values.get('cache')).toContain('"queryHash"'));
    screen.unmount();
    device.network.set(false);
    device.appState.set(true);
    const { server } = await renderApp({ route, device });

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.getByText(/Showing figures saved at/)).toBeOnTheScreen();
    expect(server.getRequests(pattern)).toHaveLength(0);
  });

  test('says that nothing is saved when first opened offline', async () => {
    const app = await renderApp();
    await screen.findByText('Mộc Coffee');
    app.setOnline(false);
    await app.navigate(...route);

    expect(await screen.findByText(/Nothing is saved for this screen/)).toBeOnTheScreen();
  });

  test('keeps its data when the server becomes unreachable', async () => {
    const app = await renderApp({ route });
    await screen.findByText(text);
    app.server.isReachable = false;
    act(() => app.emitter.disconnect());

    expect(await screen.findByText("Can't reach the server.")).toBeOnTheScreen();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe.each(SHOP_SCREENS)('%s of a shop', (name, route, pattern, text) => {
  test('says when the offline shop last updated', async () => {
    const shops = [createShop({ agentStatus: 'offline', lastSyncAt: '2027-01-10T12:05:00Z' })];
    await renderApp({ route, shops });
    await screen.findByText(text);

    expect(screen.getByText('Shop offline. Last updated 19:05')).toBeOnTheScreen();
  });

  test('says how many changes the shop is still sending', async () => {
    await renderApp({ route, shops: [createShop({ pendingChangeCount: 42 })] });

    expect(await screen.findByText('Catching up. Sending 42 more changes')).toBeOnTheScreen();
  });

  test('says when changes of the shop could not be read', async () => {
    await renderApp({ route, shops: [createShop({ rejectedChangeCount: 2 })] });

    expect(await screen.findByText(/2 changes could not be read/)).toBeOnTheScreen();
  });

  test('marks old data while its refetch is slow', async () => {
    const { emit, runtime, server } = await renderApp({ route });
    await screen.findByText(text);
    server.setRoutes({ [pattern]: createDeferredReply() });
    runtime.queryClient.setQueriesData({}, (data) => data, { updatedAt: Date.now() - 60_000 });
    emit('access:change', {});

    expect(await screen.findByText(/^Updating… Showing figures saved at/)).toBeOnTheScreen();
  });

  test('returns to Chain overview when access is lost', async () => {
    const app = await renderApp({ route });
    await screen.findByText(text);
    app.server.setRoutes({ 'GET /v1/shops': { shops: [] } });
    app.emit('access:change', {});

    expect(await screen.findByText('You no longer have access to this shop.')).toBeOnTheScreen();
    expect(app.getRoute().name).toBe('ChainOverview');
  });
});

test('a shop screen says that the socket is reconnecting', async () => {
  const { emitter } = await renderApp({ route: getTabRoute('Tables') });
  await screen.findByText('T10');
  emitter.refusal = 'websocket error';
  act(() => emitter.disconnect());

  expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
});

test.each(SHOP_SCREENS.slice(0, 2))(
  "%s drops yesterday's data at the rollover",
  async (name, route, pattern, text) => {
    const { emit, server } = await renderApp({ route });
    await screen.findByText(text);
    server.setRoutes({ [pattern]: createDeferredReply() });
    emit('shop:state', createShopState({ shiftDay: '2027-01-11' }));

    await waitFor(() => expect(screen.queryByText(text)).toBeNull());
  },
);
