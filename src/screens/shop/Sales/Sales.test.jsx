import { screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import { createErrorReply, createShopState, press, SHOP_ID } from '../../../../dev/testing';
import {
  createByMethod,
  createInvoiceRow,
  createPagedRoute,
  createSales,
  getQueries,
  getTexts,
  INVOICES_ROUTE,
  renderTab,
  SALES_ROUTE,
  scrollList,
  waitForQuery,
} from '../../../../dev/testing/shopScreens';
import * as listRowModule from '../../../components/molecules/ListRow';

const TWO_DATES = ['2027-01-10', '2027-01-11'];
const overnightRoutes = {
  [SALES_ROUTE]: ({ query: { date = null } }) =>
    createSales({ dates: TWO_DATES, date, revenue: date ? 90_000 : 400_000 }),
};
const pagedRoute = createPagedRoute(times(60, (index) => createInvoiceRow(index)));

async function selectDate(name) {
  await press(/Change date/);
  await press(name, 'radio');
}

afterEach(() => jest.restoreAllMocks());

test('splits revenue by payment method, largest first', async () => {
  await renderTab('Sales');

  expect(await screen.findByTestId('sales-revenue')).toHaveTextContent('400,000 ₫');
  expect(screen.getByText('Revenue · 3 invoices')).toBeOnTheScreen();
  expect(getTexts(/^\d+%$/)).toEqual(['  75%', '  25%']);
  expect(screen.getByText('Transfer 75%')).toBeOnTheScreen();
});

test('shows what no payment covers, so that the split adds up', async () => {
  const sales = createSales({
    byMethod: createByMethod({ cash: 390_000 }),
    hasPaymentMismatch: true,
    mismatchCount: 1,
  });
  await renderTab('Sales', { routes: { [SALES_ROUTE]: sales } });

  expect(await screen.findByText('No payment recorded')).toBeOnTheScreen();
  expect(screen.getByText('10,000 ₫')).toBeOnTheScreen();
});

test('lists each invoice with its table, time, methods and status', async () => {
  await renderTab('Sales');

  expect(await screen.findByRole('button', { name: /HD117/ })).toHaveTextContent(
    /HD117 · VIP 119:38 · Transfer, Cash230,000 ₫Edited/,
  );
});

test('leads from the mismatch warning to the invoices concerned', async () => {
  const mismatches = [118, 117].map((number) =>
    createInvoiceRow(number, { hasPaymentMismatch: true }),
  );
  await renderTab('Sales', {
    routes: {
      [SALES_ROUTE]: createSales({ hasPaymentMismatch: true, mismatchCount: 2 }),
      [INVOICES_ROUTE]: (request) =>
        createPagedRoute(
          request.query.mismatchOnly ? mismatches : [...mismatches, createInvoiceRow(116)],
        )(request),
    },
  });
  await screen.findByText('The payments of 2 invoices do not match their totals.');
  await press('Show invoices');

  await screen.findByText('Invoices with a mismatch');
  expect(getTexts(/^HD/)).toEqual(['HD118 · VIP 1', 'HD117 · VIP 1']);
});

test('narrows the totals and the invoices to one calendar date of the shift day', async () => {
  const app = await renderTab('Sales', { routes: overnightRoutes });
  await selectDate(/Monday, 11 January/);

  expect(await screen.findByText('90,000 ₫')).toBeOnTheScreen();
  await waitForQuery(app, INVOICES_ROUTE, { date: '2027-01-11' });
});

test('offers the next calendar date from midnight, without a sale', async () => {
  const app = await renderTab('Sales');
  await screen.findByTestId('sales-revenue');
  app.server.setRoutes(overnightRoutes);
  app.emit('shop:state', createShopState({ currentHour: 24 }));
  await press(/Change date/);

  expect(await screen.findByRole('radio', { name: /Monday, 11 January/ })).toBeOnTheScreen();
});

test('drops the chosen date at the rollover', async () => {
  const app = await renderTab('Sales', { routes: overnightRoutes });
  await selectDate(/Sunday, 10 January/);
  await screen.findByText('90,000 ₫');
  app.emit('shop:state', createShopState({ shiftDay: '2027-01-11' }));

  await waitFor(() => expect(getQueries(app, SALES_ROUTE).at(-1)).toEqual({}));
});

test('leads back from a date that has nothing saved offline', async () => {
  const app = await renderTab('Sales', { routes: overnightRoutes });
  await screen.findByText('HD116 · Takeaway');
  app.setOnline(false);
  await selectDate(/Monday, 11 January/);
  await press('Show the whole shift day');

  expect(await screen.findByText('HD116 · Takeaway')).toBeOnTheScreen();
});

test('points to Reports for earlier days', async () => {
  const app = await renderTab('Sales');
  await press(/Change date/);
  await press(/Earlier days/);

  expect(app.getRoute().name).toBe('Reports');
});

test('says when there are no invoices', async () => {
  const sales = createSales({ revenue: 0, invoiceCount: 0, byMethod: createByMethod() });
  await renderTab('Sales', {
    routes: { [SALES_ROUTE]: sales, [INVOICES_ROUTE]: createPagedRoute([]) },
  });

  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
});

test('loads the next page near the end of the list', async () => {
  const app = await renderTab('Sales', { routes: { [INVOICES_ROUTE]: pagedRoute } });
  await screen.findByText('HD0 · VIP 1');
  scrollList(1900);

  expect(await screen.findByText('HD55 · VIP 1')).toBeOnTheScreen();
  expect(getQueries(app, INVOICES_ROUTE).at(-1)).toEqual({ cursor: '50' });
});

test('retries a page that failed to load', async () => {
  const failingRoute = (request) =>
    request.query.cursor ? createErrorReply(500, 'internal_error') : pagedRoute(request);
  const app = await renderTab('Sales', { routes: { [INVOICES_ROUTE]: failingRoute } });
  await screen.findByText('HD0 · VIP 1');
  scrollList(1900);
  await screen.findByRole('button', { name: 'Try again' });
  app.server.setRoutes({ [INVOICES_ROUTE]: pagedRoute });
  await press('Load more');

  expect(await screen.findByText('HD55 · VIP 1')).toBeOnTheScreen();
});

test('answers 100 events with at most two refetches and no render of an unchanged row', async () => {
  const rowSpy = jest.spyOn(listRowModule, 'ListRow');
  const rows = [createInvoiceRow(2), createInvoiceRow(1)];
  const app = await renderTab('Sales', { routes: { [INVOICES_ROUTE]: createPagedRoute(rows) } });
  await screen.findByText('HD1 · VIP 1');
  const requestCount = app.server.getRequests(INVOICES_ROUTE).length;
  app.server.setRoutes({
    [SALES_ROUTE]: createSales({ version: 101 }),
    [INVOICES_ROUTE]: createPagedRoute([createInvoiceRow(3), ...rows], { version: 101 }),
  });
  rowSpy.mockClear();

  times(100, (index) => app.emit('invoice:change', { shopId: SHOP_ID, version: index + 2 }));

  await screen.findByText('HD3 · VIP 1');
  expect(rowSpy.mock.calls.map(([{ title }]) => title)).toEqual(['HD3 · VIP 1']);
  expect(app.server.getRequests(INVOICES_ROUTE).length - requestCount).toBeLessThanOrEqual(2);
});
