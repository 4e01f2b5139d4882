import { screen, waitFor } from '@testing-library/react-native';
import {
  createDeferredReply,
  createShop,
  createShopId,
  press,
  renderApp,
} from '../../../../dev/testing';
import {
  CHAIN_REPORT_ROUTE,
  createChainReport,
  createStateAtVersion,
  REPORT_ROUTE,
  waitForQuery,
} from '../../../../dev/testing/shopScreens';

const createShops = (overrides) => [
  createShop(),
  createShop({ id: createShopId(2), name: 'Karaoke Sao Đêm', ...overrides }),
];

const renderChainReport = (options) =>
  renderApp({ route: ['ChainReport'], shops: createShops(), ...options });

const excludedShops = [{ id: createShopId(3), name: 'Bếp Nhà' }];
const exclusionRoutes = {
  [CHAIN_REPORT_ROUTE]: ({ query }) => createChainReport(query, { excludedShops }),
};

test('opens from Chain overview', async () => {
  await renderApp({ shops: createShops() });
  await press('Chain report');

  expect(await screen.findByTestId('report-revenue')).toHaveTextContent('28,000,000 ₫');
});

test('ranks shops with their share and change', async () => {
  await renderChainReport();

  const rows = await screen.findAllByRole('button', { name: /of the chain/ });
  expect(rows[0]).toHaveTextContent(/^1Karaoke Sao Đêm75% of the chain21,000,000 ₫/);
  expect(screen.getByLabelText('Up 40%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Down 30%')).toBeOnTheScreen();
});

test('names a shop that is left out', async () => {
  await renderChainReport({ routes: exclusionRoutes });

  expect(
    await screen.findByText('Left out because online reporting is off: Bếp Nhà.'),
  ).toBeOnTheScreen();
});

test('names a shop whose figures may be incomplete', async () => {
  await renderChainReport({ shops: createShops({ agentStatus: 'offline' }) });

  expect(await screen.findByText(/Not up to date: Karaoke Sao Đêm\./)).toBeOnTheScreen();
});

test('ends on the latest shift day of any shop', async () => {
  const app = await renderChainReport({ shops: createShops({ shiftDay: '2027-01-11' }) });

  await waitForQuery(app, CHAIN_REPORT_ROUTE, { from: '2027-01-05', to: '2027-01-11' });
});

test('does not end on the date of a shop whose clock is wrong', async () => {
  const shops = createShops({ shiftDay: '2027-02-09', hasClockWarning: true });
  const app = await renderChainReport({ shops });

  await waitForQuery(app, CHAIN_REPORT_ROUTE, { from: '2027-01-04', to: '2027-01-10' });
});

test('is locked when no shop has online reporting', async () => {
  await renderChainReport({ shops: [createShop({ reportingEnabled: false })] });

  expect(await screen.findByText('Reports are locked')).toBeOnTheScreen();
});

test("opens a shop's report for the same range", async () => {
  const app = await renderChainReport();
  await press('This month', 'radio');
  await press(/25% of the chain/);

  await waitForQuery(app, REPORT_ROUTE, { from: '2027-01-01', to: '2027-01-10' });
});

test('shares the ranking, with the shops that are left out', async () => {
  const app = await renderChainReport({ routes: exclusionRoutes });
  await press('Share as CSV');

  const [{ content }] = app.device.shareFile.mock.lastCall;
  expect(content).toContain('Mộc Coffee,7000000,50,25,10000000,-30');
  expect(content).toContain('Left out because online reporting is off: Bếp Nhà.');
});

test('refetches when a shop catches up, and warns until that response arrives', async () => {
  const shops = createShops({ agentStatus: 'offline' });
  const { emit, server } = await renderChainReport({ shops });
  await screen.findByText(/Not up to date/);
  const reply = createDeferredReply();
  const requestCount = server.getRequests(CHAIN_REPORT_ROUTE).length;
  server.setRoutes({ [CHAIN_REPORT_ROUTE]: reply });
  const { id, name } = shops.find(({ agentStatus }) => agentStatus === 'offline');
  emit('shop:state', createStateAtVersion(9, { id, name }));
  await waitFor(() =>
    expect(server.getRequests(CHAIN_REPORT_ROUTE)).toHaveLength(requestCount + 1),
  );
  expect(screen.getByText(/Not up to date/)).toBeOnTheScreen();

  reply.resolve(
    server.exchanges.findLast(({ request }) => request.path === '/v1/reports/chain').reply.body,
  );
  await waitFor(() => expect(screen.queryByText(/Not up to date/)).toBeNull());
});
