import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import {
  createErrorReply,
  createShop,
  createShopState,
  press,
  SHOP_ID,
} from '../../../../dev/testing';
import {
  createShopReport,
  renderTab,
  REPORT_ROUTE,
  waitForQuery,
} from '../../../../dev/testing/shopScreens';

const createRoutes = (overrides) => ({
  [REPORT_ROUTE]: ({ query }) => createShopReport(query, overrides),
});

const renderRange = (from, to) =>
  renderTab('Reports', { params: { selection: { preset: 'custom', range: { from, to } } } });

const findBars = () => screen.findAllByRole('button', { name: /₫, \d+ invoices$/ });

async function pickDay(app, label, day) {
  app.device.pickedDays.push(day);
  await press(new RegExp(`^${label} `));
  await press(`Pick: ${label}`);
}

describe('without online reporting', () => {
  test('shows the locked notice and requests no report', async () => {
    const app = await renderTab('Reports', { shops: [createShop({ reportingEnabled: false })] });

    expect(await screen.findByText('Reports are locked')).toBeOnTheScreen();
    expect(app.server.getRequests(REPORT_ROUTE)).toHaveLength(0);
  });

  test("leads to today's sales", async () => {
    const app = await renderTab('Reports', { shops: [createShop({ reportingEnabled: false })] });
    await press("See today's sales");

    expect(app.getRoute().name).toBe('Sales');
  });

  test('shows the locked notice when the server refuses', async () => {
    await renderTab('Reports', {
      routes: { [REPORT_ROUTE]: createErrorReply(403, 'reporting_disabled') },
    });

    expect(await screen.findByRole('button', { name: "See today's sales" })).toBeOnTheScreen();
  });

  test('removes saved history from the phone when reporting is turned off', async () => {
    const app = await renderTab('Reports');
    const getCache = () => app.device.cacheStorage.values.get('cache');
    await waitFor(() => expect(getCache()).toContain('topItems'));
    app.emit('shop:state', createShopState({ reportingEnabled: false }));

    expect(await screen.findByText('Reports are locked')).toBeOnTheScreen();
    await waitFor(() => expect(getCache()).not.toContain('topItems'));
  });
});

test('shows revenue, its change, top items, payment methods and cancellations', async () => {
  await renderTab('Reports');

  expect(await screen.findByTestId('report-revenue')).toHaveTextContent('28,000,000 ₫');
  expect(screen.getByLabelText('Up 12%')).toBeOnTheScreen();
  for (const text of [
    'vs the 7 days before · today is not over',
    '642 sold',
    'Transfer 75%',
    '685,000 ₫',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows no percentage after a period without revenue', async () => {
  await renderTab('Reports', { routes: createRoutes({ previousRevenue: 0 }) });

  expect(await screen.findByText('No revenue in the 7 days before')).toBeOnTheScreen();
});

test('says when a period has no sales', async () => {
  await renderTab('Reports', {
    routes: createRoutes({ revenue: 0, invoiceCount: 0, cancelledAmount: 0 }),
  });

  expect(await screen.findByText('No sales in this period')).toBeOnTheScreen();
});

test('follows 100 events with at most two refetches', async () => {
  const app = await renderTab('Reports');
  await screen.findByText('642 sold');
  const requestCount = app.server.getRequests(REPORT_ROUTE).length;
  app.server.setRoutes(createRoutes({ revenue: 29_000_000, version: 101 }));
  times(100, (index) => app.emit('invoice:change', { shopId: SHOP_ID, version: index + 2 }));

  await screen.findByText('29,000,000 ₫');
  expect(app.server.getRequests(REPORT_ROUTE).length - requestCount).toBeLessThanOrEqual(2);
});

describe('the range', () => {
  test.each([
    ['7 days', '2027-01-04'],
    ['30 days', '2026-12-12'],
    ['This month', '2027-01-01'],
  ])('"%s" runs from %s to the current shift day', async (preset, from) => {
    const app = await renderTab('Reports');
    await press(preset, 'radio');

    await waitForQuery(app, REPORT_ROUTE, { from, to: '2027-01-10' });
  });

  test("takes both ends from the phone's date picker, which stops at today", async () => {
    const app = await renderTab('Reports');
    await press('Custom', 'radio');
    await pickDay(app, 'From', '2026-11-01');
    await pickDay(app, 'To', '2026-11-30');

    await waitForQuery(app, REPORT_ROUTE, { from: '2026-11-01', to: '2026-11-30' });
    expect(app.device.DatePicker.mock.lastCall[0].maxDay).toBe('2027-01-10');
  });

  test('is shortened to 366 days, with a notice', async () => {
    const app = await renderRange('2027-01-04', '2027-01-10');
    await pickDay(app, 'From', '2026-01-09');

    await waitForQuery(app, REPORT_ROUTE, { from: '2026-01-09', to: '2027-01-09' });
    expect(screen.getByText(/at most 366 days/)).toBeOnTheScreen();
  });

  test('becomes one day when its end is set before its start', async () => {
    const app = await renderRange('2027-01-04', '2027-01-10');
    await pickDay(app, 'To', '2027-01-02');

    await waitForQuery(app, REPORT_ROUTE, { from: '2027-01-02', to: '2027-01-02' });
  });
});

describe('the chart', () => {
  test.each([
    ['1 day', '2027-01-10', 1],
    ['31 days', '2026-12-11', 31],
    ['32 days', '2026-12-10', 5],
    ['366 days', '2026-01-10', 13],
  ])('draws %s from %s as %i bars', async (name, from, barCount) => {
    await renderRange(from, '2027-01-10');

    expect(await findBars()).toHaveLength(barCount);
  });

  test('sums only the days of a week that are in the range', async () => {
    await renderRange('2026-12-10', '2027-01-10');

    const [firstBar] = await findBars();
    expect(firstBar).toHaveAccessibleName(/^10 Dec.*13 Dec.*, 10,000,000.₫, 40 invoices$/);
  });

  test('labels the highest bar at first', async () => {
    await renderTab('Reports');
    fireEvent(await screen.findByTestId('revenue-plot'), 'layout', {
      nativeEvent: { layout: { width: 330 } },
    });

    expect(screen.getByText('7M', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('shows the exact value of a tapped bar', async () => {
    await renderTab('Reports');
    await press(/^Tue, 5 Jan/);

    expect(screen.getByTestId('chart-selection')).toHaveTextContent(
      'Tue, 5 Jan 20272,000,000 ₫10 invoices',
    );
  });

  test('steps to the previous bar', async () => {
    await renderTab('Reports');
    await press('Previous day');

    expect(screen.getByTestId('chart-selection')).toHaveTextContent(/Sat, 9 Jan/);
  });
});

describe('sharing', () => {
  test('hands the shown report to the share sheet', async () => {
    const app = await renderTab('Reports');
    await press('Share as CSV');

    expect(app.device.shareFile).toHaveBeenCalledWith({
      name: 'quanlive_moc-coffee_2027-01-04_2027-01-10.csv',
      mimeType: 'text/csv',
      content: expect.stringContaining('Cà phê sữa đá,642,19260000'),
    });
  });

  test('adds no note to live figures', async () => {
    const app = await renderTab('Reports');
    await press('Share as CSV');

    expect(app.device.shareFile.mock.lastCall[0].content).not.toContain('Note');
  });

  test('notes when the figures were saved if the phone is offline', async () => {
    const app = await renderTab('Reports');
    await screen.findByText('642 sold');
    act(() => app.device.network.set(false));
    await press('Share as CSV');

    expect(app.device.shareFile.mock.lastCall[0].content).toMatch(
      /Figures saved at \d\d:\d\d, 10 Jan 2027/,
    );
  });

  test('says when it fails', async () => {
    const app = await renderTab('Reports');
    app.device.shareFile.mockRejectedValue(new Error('No space left on the device'));
    await press('Share as CSV');

    expect(await screen.findByText('The report could not be shared. Try again.')).toBeOnTheScreen();
  });
});
