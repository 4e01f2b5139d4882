import { act, screen, waitFor, within } from '@testing-library/react-native';
import {
  createChain,
  createDeferredReply,
  createErrorReply,
  createShop,
  createShopId,
  createShopState,
  fillFields,
  press,
  renderApp,
  SHOP_ID,
} from '../../../../dev/testing';
import { getInitials } from '../../../utils/text';

// Each render of a shop card calls getInitials with the shop's name, which makes it a render count.
jest.mock('../../../utils/text', () => {
  const text = jest.requireActual('../../../utils/text');
  return { ...text, getInitials: jest.fn(text.getInitials) };
});

const KARAOKE = createShop({
  id: createShopId(2),
  name: 'Karaoke Sao Đêm',
  revenue: 18_920_000,
  invoiceCount: 21,
  tableCount: 14,
  occupiedTableCount: 11,
  unpaidAmount: 5_000_000,
});

const findCard = async (shopId = SHOP_ID) =>
  within(await screen.findByTestId(`shop-card-${shopId}`));
const getCardCount = () => screen.queryAllByTestId(/^shop-card-/).length;

async function renderOverview(shops) {
  const app = await renderApp({ shops });
  await screen.findByTestId('chain-revenue');
  return app;
}

describe('figures', () => {
  test('names the shift day, not the calendar date, after midnight', async () => {
    await renderOverview([
      createShop({ shiftDay: '2027-01-10', computedAt: '2027-01-10T17:30:00.000000Z' }),
    ]);

    expect(screen.getByText('Sunday, 10 January')).toBeOnTheScreen();
  });

  test('adds the shops into chain totals', async () => {
    await renderOverview([createShop(), KARAOKE]);

    expect(screen.getByTestId('chain-revenue')).toHaveTextContent('31,370,000 ₫');
    expect(screen.getByTestId('chain-tables')).toHaveTextContent('20/26');
    expect(screen.getByTestId('chain-invoices')).toHaveTextContent('139');
    expect(screen.getByTestId('chain-unpaid')).toHaveTextContent('7,260,000 ₫');
  });

  test.each(['Mộc Coffee', 'Online', '9/12', '12,450,000 ₫', '118 invoices', 'Synced just now'])(
    'shows "%s" on the shop card',
    async (text) => {
      await renderOverview();

      expect((await findCard()).getByText(text)).toBeOnTheScreen();
    },
  );

  test('says which shops the comparison with last week covers', async () => {
    const lastWeek = { revenueAtSameTime: 10_000_000, revenueByHour: { 8: 10_000_000 } };
    await renderOverview([createShop({ revenue: 11_200_000, lastWeek }), KARAOKE]);

    expect(screen.getByLabelText('Up 12%')).toBeOnTheScreen();
    expect(screen.getByText('vs last Sunday at this time · 1 of 2 shops')).toBeOnTheScreen();
  });

  test('orders shops naturally', async () => {
    await renderOverview([createShop({ name: 'Quận 10' }), { ...KARAOKE, name: 'Quận 2' }]);

    expect(screen.getAllByTestId(/^shop-card-/)[0]).toHaveTextContent(/Quận 2/);
  });

  test('describes the hourly chart to a screen reader', async () => {
    await renderOverview();

    expect(
      screen.getByLabelText('Revenue by hour. Highest at 19:00, with 5,000,000 ₫.'),
    ).toBeOnTheScreen();
  });
});

describe('shop states', () => {
  test.each([
    [
      'Offline',
      { agentStatus: 'offline', lastSyncAt: '2027-01-10T12:05:00Z' },
      'Last updated 19:05',
    ],
    [
      'Offline',
      { agentStatus: 'offline', lastSyncAt: '2027-01-09T16:30:00Z' },
      'Last updated 23:30, 9 Jan 2027',
    ],
    ['Syncing', { pendingChangeCount: 4200 }, 'Sending 4,200 more changes'],
    ['Not synced', { agentStatus: 'offline', lastSyncAt: null }, 'Waiting for the shop software'],
  ])('labels a shop %s when it has %j', async (expectedLabel, overrides, expectedDescription) => {
    await renderOverview([createShop(overrides)]);

    const card = await findCard();
    expect(card.getByText(expectedLabel)).toBeOnTheScreen();
    expect(card.getByText(expectedDescription)).toBeOnTheScreen();
  });

  test('greys the figures of an offline shop only', async () => {
    await renderOverview([createShop({ agentStatus: 'offline' }), KARAOKE]);

    expect((await findCard()).getByText('12,450,000 ₫')).toHaveStyle({ color: '#5B6488' });
    expect((await findCard(KARAOKE.id)).getByText('18,920,000 ₫')).toHaveStyle({
      color: '#1F2A5C',
    });
  });

  test('says when the totals may be incomplete', async () => {
    await renderOverview([
      createShop({ agentStatus: 'offline' }),
      { ...KARAOKE, pendingChangeCount: 42 },
    ]);

    expect(
      screen.getByText('1 shop offline, 1 syncing. Totals may be incomplete.'),
    ).toBeOnTheScreen();
  });

  test.each([
    [{}, 'The shop is connected'],
    [{ agentStatus: 'offline' }, 'The shop has stopped syncing'],
    [{ pendingChangeCount: 42 }, '42 changes are waiting'],
    [{ rejectedChangeCount: 1 }, '1 change could not be read'],
    [{ hasClockWarning: true, clockOffsetSeconds: -7200 }, "The shop's clock is 2 hours behind"],
    [{ hasClockWarning: true, clockOffsetSeconds: 300 }, "The shop's clock is 5 minutes ahead"],
  ])('explains %j in the Connection sheet', async (overrides, expectedText) => {
    await renderOverview([createShop(overrides)]);
    await press(/Connection details/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps the Connection sheet open when a longer name moves the status pill', async () => {
    const { emit } = await renderOverview([createShop()]);
    await press(/Connection details/);
    const name = 'Mộc Coffee Nguyễn Huỳnh Phương Nghi '.repeat(3).trim();
    emit('shop:state', createShopState({ name }));

    expect(await screen.findByText(name)).toBeOnTheScreen();
    expect(screen.getByText('The shop is connected')).toBeOnTheScreen();
  });
});

describe('screen states', () => {
  test('shows a skeleton during the first load', async () => {
    await renderApp({ routes: { 'GET /v1/shops': createDeferredReply() } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('offers Link shop when there are no shops', async () => {
    await renderApp({ shops: [] });
    await screen.findByText('No shops linked');
    await press('Link shop');

    expect(await screen.findByText('Enter the pairing code')).toBeOnTheScreen();
  });

  test('recovers from a failed first load with Try again', async () => {
    const { server } = await renderApp({
      routes: { 'GET /v1/shops': createErrorReply(500, 'internal_error') },
    });
    await screen.findByText('The server had a problem');
    server.setRoutes({ 'GET /v1/shops': { shops: [KARAOKE] } });
    await press('Try again');

    expect(await screen.findByText(KARAOKE.name)).toBeOnTheScreen();
  });

  test('loads new figures on pull to refresh', async () => {
    const { server } = await renderOverview();
    server.setRoutes({ 'GET /v1/shops': { shops: [createShop({ revenue: 13_000_000 })] } });
    await act(screen.getByTestId('shop-list').props.refreshControl.props.onRefresh);

    expect(screen.getByTestId('chain-revenue')).toHaveTextContent('13,000,000 ₫');
  });

  test('disables pull to refresh while the phone is offline', async () => {
    const { setOnline } = await renderOverview();
    setOnline(false);

    expect(screen.getByTestId('shop-list').props.refreshControl?.props.enabled).toBeFalsy();
  });
});

describe('navigation', () => {
  test.each([
    [/^Mộc Coffee/, 'Tables'],
    ['2 cancelled items', 'Activities'],
    ['3 low stock', 'Inventory'],
    ['Chain report', 'ChainReport'],
    ['Add shop', 'LinkShop'],
  ])('%s opens %s', async (buttonName, expectedRouteName) => {
    const { getRoute } = await renderOverview([
      createShop({ itemCancelCount: 2, lowStockCount: 3 }),
    ]);
    await press(buttonName);

    expect(getRoute().name).toBe(expectedRouteName);
  });

  test('takes a manager from Add shop to the invitation code', async () => {
    const { getRoute } = await renderOverview([createShop({ role: 'manager' })]);
    await press('Add shop');

    expect(getRoute().name).toBe('AcceptInvitation');
  });
});

describe('a chain of 200 shops', () => {
  test('totals every shop and mounts only the cards near the viewport', async () => {
    await renderOverview(createChain(200));

    expect(screen.getByTestId('chain-revenue')).toHaveTextContent('2,490,000,000 ₫');
    expect(getCardCount()).toBeLessThan(50);
  });

  test('finds a shop without accents', async () => {
    await renderOverview([
      ...createChain(199),
      createShop({ id: createShopId(200), name: 'Đường Xưa' }),
    ]);
    await fillFields({ 'Search shops': 'duong' });

    expect(await screen.findByText('Đường Xưa')).toBeOnTheScreen();
    expect(getCardCount()).toBe(1);
  });

  test('lists only the shops with sync problems', async () => {
    const shops = createChain(200);
    shops[150].agentStatus = 'offline';
    await renderOverview(shops);
    await press('Sync problems', 'radio');

    expect(await screen.findByText('Shop 151')).toBeOnTheScreen();
    expect(getCardCount()).toBe(1);
  });
});

describe('live updates', () => {
  const getRenderedNames = () =>
    getInitials.mock.calls.map(([name]) => name).filter((name) => name.startsWith('Shop'));

  test('shows a new occupancy from shop:state', async () => {
    const { emit } = await renderOverview();
    emit('shop:state', createShopState({ occupiedTableCount: 5 }));

    expect(await (await findCard()).findByText('5/12')).toBeOnTheScreen();
  });

  test("re-renders only the card of the event's shop", async () => {
    const { emit } = await renderOverview(createChain(10));
    await findCard(createShopId(10));
    getInitials.mockClear();
    emit('shop:state', createShopState({ id: createShopId(3), name: 'Shop 3', revenue: 1000 }));

    await screen.findByText('1,000 ₫');
    expect(getRenderedNames()).toEqual(['Shop 3']);
  });

  test('takes 100 events in two renders, with no request and no cache write for each', async () => {
    const { emitter, server, device } = await renderOverview(createChain(10));
    await findCard(createShopId(10));
    const requestCount = server.getRequests('GET /v1/shops').length;
    device.cacheStorage.setItem.mockClear();
    getInitials.mockClear();
    act(() => {
      for (let revenue = 1; revenue <= 100; revenue += 1) {
        emitter.emit('shop:state', createShopState({ name: 'Shop 1', revenue }));
      }
    });

    await waitFor(() => expect(screen.getByText('100 ₫')).toBeOnTheScreen());
    expect(getRenderedNames().length).toBeLessThanOrEqual(2);
    expect(server.getRequests('GET /v1/shops')).toHaveLength(requestCount);
    expect(device.cacheStorage.setItem.mock.calls.length).toBeLessThanOrEqual(1);
  });
});
