import { act, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import {
  createErrorReply,
  createShop,
  createShopState,
  press,
  renderApp,
  SHOP_ID,
} from '../../../../dev/testing';
import {
  ACTIVITIES_ROUTE,
  createActivity,
  createPagedRoute,
  createStaffSummary,
  getQueries,
  getTexts,
  renderTab,
  scrollList,
  STAFF_SUMMARY_ROUTE,
  waitForQuery,
} from '../../../../dev/testing/shopScreens';
import * as listRowModule from '../../../components/molecules/ListRow';

const longFeed = times(120, (index) =>
  createActivity({ id: `activity-${index}`, note: `Item ${index}` }),
);

afterEach(() => jest.restoreAllMocks());

describe('the feed', () => {
  test('groups rows by shift day, newest first', async () => {
    await renderTab('Activities');
    await screen.findByText('Today');

    expect(getTexts(/^(Today|Yesterday|Invoice edited|Item cancelled|Shift closed)$/)).toEqual([
      'Today',
      'Invoice edited',
      'Item cancelled',
      'Yesterday',
      'Shift closed',
    ]);
  });

  test("shows a row's type, target, staff, amount and time", async () => {
    await renderTab('Activities');

    expect(await screen.findByRole('button', { name: /Invoice edited/ })).toHaveTextContent(
      /HD118 · Quốc Bảo−70,000 ₫19:34/,
    );
    expect(screen.getByText('VIP 1 · Bánh flan · Minh Thư')).toBeOnTheScreen();
  });

  test('dates a row from after midnight, under the shift day before', async () => {
    const activity = createActivity({ occurredAt: '2027-01-09T18:16:00Z', shiftDay: '2027-01-09' });
    await renderTab('Activities', { routes: { [ACTIVITIES_ROUTE]: createPagedRoute([activity]) } });

    expect(await screen.findByText('01:16, 10 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  test('filters by type on the server', async () => {
    const app = await renderTab('Activities');
    await press('Deletions', 'radio');

    await waitForQuery(app, ACTIVITIES_ROUTE, { type: 'invoice_delete' });
  });

  test('leads from an empty filter back to every type', async () => {
    const routes = { [ACTIVITIES_ROUTE]: createPagedRoute([]) };
    await renderTab('Activities', { params: { type: 'invoice_edit' }, routes });
    await screen.findByText('No edited invoices');
    await press('Show all activities');

    expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
  });

  test('loads the next page near the end', async () => {
    await renderTab('Activities', { routes: { [ACTIVITIES_ROUTE]: createPagedRoute(longFeed) } });
    await screen.findByText(/Item 0 /);
    scrollList(1900);

    expect(await screen.findByText(/Item 55 /)).toBeOnTheScreen();
  });

  test('adds a row after 100 events with at most two refetches and no render of another', async () => {
    const rowSpy = jest.spyOn(listRowModule, 'ListRow');
    const rows = longFeed.slice(1, 4);
    const app = await renderTab('Activities', {
      routes: { [ACTIVITIES_ROUTE]: createPagedRoute(rows) },
    });
    await screen.findByText(/Item 1 /);
    const requestCount = app.server.getRequests(ACTIVITIES_ROUTE).length;
    app.server.setRoutes({
      [ACTIVITIES_ROUTE]: createPagedRoute([longFeed[0], ...rows], { version: 101 }),
    });
    rowSpy.mockClear();

    times(100, (index) => app.emit('activity:new', { shopId: SHOP_ID, version: index + 2 }));

    await screen.findByText(/Item 0 /);
    expect(rowSpy.mock.calls.map(([{ subtitle }]) => subtitle)).toEqual([
      'VIP 1 · Item 0 · Minh Thư',
    ]);
    expect(app.server.getRequests(ACTIVITIES_ROUTE).length - requestCount).toBeLessThanOrEqual(2);
  });

  test.each([
    ['Invoice edited', 'InvoiceDetail', { invoiceId: 'invoice:118' }],
    ['Item cancelled', 'TableDetail', { sessionId: 'session:VIP-1' }],
    ['Shift closed', 'ShiftSummary', { activityId: 'shift-1' }],
  ])('"%s" opens %s', async (title, name, params) => {
    const app = await renderTab('Activities');
    await press(new RegExp(title));

    expect(app.getRoute()).toMatchObject({ name, params });
  });
});

describe('a tapped push', () => {
  function serveFeed(request) {
    const { untilId = 'activity-0' } = request.query;
    const startIndex = longFeed.findIndex(({ id }) => id === untilId);
    if (startIndex < 0) return createErrorReply(404, 'not_found');
    return createPagedRoute(longFeed.slice(startIndex))(request);
  }

  async function tapPush(activityId) {
    const app = await renderApp({ routes: { [ACTIVITIES_ROUTE]: serveFeed } });
    await screen.findByText('Mộc Coffee');
    act(() =>
      app.device.push.fireTap({
        type: 'item_cancel',
        shopId: SHOP_ID,
        targetRef: `activity:${activityId}`,
      }),
    );
    return app;
  }

  test('scrolls to and highlights a row of the first page', async () => {
    await tapPush('activity-48');

    expect(await screen.findByTestId('highlighted-row')).toHaveTextContent(/Item 48 /);
    expect(screen.queryByText('Newer activities are hidden.')).toBeNull();
  });

  test('starts the feed at a row of a later page', async () => {
    await tapPush('activity-110');

    expect(await screen.findByTestId('highlighted-row')).toHaveTextContent(/Item 110 /);
    expect(screen.getByText('Newer activities are hidden.')).toBeOnTheScreen();
  });

  test('returns from a later page to the newest rows', async () => {
    await tapPush('activity-110');
    await press('Show newest');

    expect(await screen.findByText(/Item 0 /)).toBeOnTheScreen();
  });

  test('shows a notice and the newest rows when its activity is gone', async () => {
    await tapPush('gone');

    expect(await screen.findByText('That activity is no longer available.')).toBeOnTheScreen();
    expect(await screen.findByText(/Item 0 /)).toBeOnTheScreen();
  });
});

describe('By staff', () => {
  async function renderStaffView(options) {
    const app = await renderTab('Activities', options);
    await press('By staff', 'tab');
    return app;
  }

  test('shows the count and amount of each kind of change that a person made', async () => {
    await renderStaffView();

    expect(await screen.findByRole('button', { name: /115,000/ })).toHaveTextContent(
      /Quốc Bảo.*2 cancelled items45,000 ₫1 edit that lowered a total70,000 ₫$/,
    );
  });

  test("opens a person's feed for the chosen days", async () => {
    const app = await renderStaffView();
    await press('7 days', 'radio');
    await screen.findByText(/^4 Jan/);
    await press(/115,000/);

    await waitForQuery(app, ACTIVITIES_ROUTE, {
      staffName: 'Quốc Bảo',
      from: '2027-01-04',
      to: '2027-01-10',
    });
  });

  test('opens only the activities without a name from the "No name" row', async () => {
    const [person] = createStaffSummary().items;
    const summary = createStaffSummary({ items: [{ ...person, staffName: '' }] });
    const app = await renderStaffView({ routes: { [STAFF_SUMMARY_ROUTE]: summary } });
    await press(/No name/);

    await waitFor(() => expect(getQueries(app, ACTIVITIES_ROUTE).at(-1).staffName).toBe(' '));
  });

  test('covers only the current shift day without online reporting', async () => {
    const app = await renderStaffView({ shops: [createShop({ reportingEnabled: false })] });

    expect(await screen.findByText('Earlier days need online reporting.')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: '7 days' })).toBeNull();
    expect(getQueries(app, STAFF_SUMMARY_ROUTE).at(-1)).toEqual({});
  });

  test('returns to the current shift day when reporting is turned off', async () => {
    const app = await renderStaffView();
    await press('7 days', 'radio');
    await screen.findByText(/^4 Jan/);
    app.emit('shop:state', createShopState({ reportingEnabled: false }));

    expect(await screen.findByRole('heading', { name: '10 Jan' })).toBeOnTheScreen();
  });

  test('says when nobody lowered a bill', async () => {
    await renderStaffView({ routes: { [STAFF_SUMMARY_ROUTE]: createStaffSummary({ items: [] }) } });

    expect(await screen.findByText('Nothing was taken off a bill')).toBeOnTheScreen();
  });
});
