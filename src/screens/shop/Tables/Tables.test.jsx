import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import { createShop, createShopState, press, SHOP_ID } from '../../../../dev/testing';
import {
  createFreeTable,
  createOccupiedTable,
  createStateAtVersion,
  createTableList,
  getTexts,
  renderTab,
  TABLES_ROUTE,
} from '../../../../dev/testing/shopScreens';
import * as figureModule from '../../../components/atoms/Figure';

const renderTables = (tables, options) =>
  renderTab('Tables', { routes: { [TABLES_ROUTE]: createTableList(tables) }, ...options });

function emitTableUpdate(app, version, patch) {
  const event = { shopId: SHOP_ID, version, previousVersion: version - 1 };
  app.emit('table:update', { ...event, items: [], removedIds: [], ...patch });
}

afterEach(() => jest.restoreAllMocks());

test("shows the shop's figures and follows them live", async () => {
  const app = await renderTab('Tables');
  expect(await screen.findByTestId('shop-revenue')).toHaveTextContent('12,450,000 ₫');
  app.emit('shop:state', createShopState({ revenue: 12_600_000, occupiedTableCount: 5 }));

  expect(await screen.findByText('12,600,000 ₫')).toBeOnTheScreen();
  expect(screen.getByText('5/12')).toBeOnTheScreen();
});

test('groups tiles by area in natural order', async () => {
  await renderTab('Tables');
  await screen.findByText('T10');

  expect(getTexts(/^(T\d+|VIP 1|Ground floor|Private rooms)$/)).toEqual([
    'Ground floor',
    'T1',
    'T2',
    'T10',
    'Private rooms',
    'VIP 1',
  ]);
  expect(screen.getByText('2/3 in use')).toBeOnTheScreen();
});

test('shows the amount, guests and minutes of an occupied table', async () => {
  await renderTab('Tables');

  const tile = await screen.findByRole('button', {
    name: 'T1, Occupied, 185,000 ₫, 3 guests, 24 min',
  });
  expect(tile).toHaveTextContent(/185,000 ₫.*3 · 24 min/);
});

test('names a merged table as such', async () => {
  await renderTables([createOccupiedTable('T1', { isMerged: true })]);

  expect(await screen.findByRole('button', { name: /^T1,.*Merged tables$/ })).toBeOnTheScreen();
});

test('filters tiles by state', async () => {
  await renderTab('Tables');
  await press('Awaiting payment 1', 'radio');

  expect(getTexts(/^(T\d+|VIP 1|Private rooms)$/)).toEqual(['T2']);
});

test('leads back to every table from a filter without matches', async () => {
  await renderTables([createFreeTable('T1')]);
  await press('Occupied 0', 'radio');
  expect(screen.getByText('No table is occupied')).toBeOnTheScreen();
  await press('Show all tables');

  expect(await screen.findByText('T1')).toBeOnTheScreen();
});

test('says that it is waiting for a shop that never synced', async () => {
  await renderTables([], { shops: [createShop({ lastSyncAt: null, agentStatus: 'offline' })] });

  expect(await screen.findByText('No tables yet')).toBeOnTheScreen();
  expect(screen.getByText('No data yet. Waiting for the shop software')).toBeOnTheScreen();
});

test('drops a table that the shop removed', async () => {
  const app = await renderTab('Tables');
  await screen.findByText('T10');
  emitTableUpdate(app, 2, { removedIds: ['T10'] });

  expect(await screen.findByText('All 3')).toBeOnTheScreen();
  expect(screen.queryByText('T10')).toBeNull();
});

test('renders only the visible part of 300 tables', async () => {
  await renderTables(
    times(300, (index) => createFreeTable(`T${index}`, { area: `Floor ${index % 30}` })),
  );
  await screen.findByText('All 300');

  expect(screen.getAllByText(/^T\d+$/).length).toBeLessThan(180);
});

test.each(['occupied', 'awaiting_payment'])(
  'refetches the clocks when the first table in use arrives as %s',
  async (state) => {
    const list = createTableList([createFreeTable('T1')], { refreshInSeconds: null });
    const app = await renderTab('Tables', { routes: { [TABLES_ROUTE]: list } });
    await screen.findByText('T1');
    const requestCount = app.server.getRequests(TABLES_ROUTE).length;
    emitTableUpdate(app, 2, { items: [createOccupiedTable('T1', { state })] });

    await waitFor(() =>
      expect(app.server.getRequests(TABLES_ROUTE).length).toBeGreaterThan(requestCount),
    );
  },
);

test('applies 100 events without a request or a render of another tile', async () => {
  const figureSpy = jest.spyOn(figureModule, 'Figure');
  const countRenders = (id) =>
    figureSpy.mock.calls.filter(([props]) => props.identity === id).length;
  const app = await renderTab('Tables', {
    routes: {
      [TABLES_ROUTE]: createTableList([createOccupiedTable('T1'), createOccupiedTable('T2')], {
        refreshInSeconds: 60,
      }),
    },
  });
  await screen.findByText('T2');
  const requestCount = app.server.getRequests(TABLES_ROUTE).length;
  figureSpy.mockClear();

  for (let version = 2; version <= 101; version += 1) {
    emitTableUpdate(app, version, {
      items: [createOccupiedTable('T1', { subtotal: version * 1000 })],
    });
    app.emit('shop:state', createStateAtVersion(version));
  }

  await screen.findByText('101,000 ₫');
  expect(countRenders('T2')).toBe(0);
  expect(countRenders('T1')).toBeGreaterThan(0);
  expect(countRenders('T1')).toBeLessThan(20);
  expect(app.server.getRequests(TABLES_ROUTE)).toHaveLength(requestCount);
});

test('opens the session of a tile', async () => {
  const app = await renderTab('Tables');
  await press(/^VIP 1,/);

  expect(await screen.findByText('Cà phê sữa đá')).toBeOnTheScreen();
  expect(app.getRoute().params.sessionId).toBe('session:VIP-1');
});

test('goes back to Chain overview from any tab', async () => {
  const app = await renderTab('Tables');
  // A tab's role differs between iOS and Android.
  fireEvent.press(await screen.findByLabelText('Members'));
  await screen.findByText('Nguyễn Thu Hà');
  await press('Back');

  expect(app.getRoute().name).toBe('ChainOverview');
});

test('uses Vietnamese terms and separators', async () => {
  await renderTab('Tables', { language: 'vi' });

  expect(
    await screen.findByRole('button', { name: 'T1, Đang phục vụ, 185.000 ₫, 3 khách, 24 phút' }),
  ).toBeOnTheScreen();
});
