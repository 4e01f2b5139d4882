import { screen } from '@testing-library/react-native';
import { renderApp, SHOP_ID } from '../../../../dev/testing';
import { ACTIVITY_ROUTE, createShiftClose } from '../../../../dev/testing/shopScreens';

const MISSING_INVOICE = {
  syncedRevenue: 200_000,
  syncedInvoiceCount: 2,
  unsyncedRevenue: 100_000,
  unsyncedInvoiceCount: 1,
};

const renderShift = (shiftOverrides, overrides) =>
  renderApp({
    route: ['ShiftSummary', { shopId: SHOP_ID, activityId: 'shift-1' }],
    routes: { [ACTIVITY_ROUTE]: createShiftClose(shiftOverrides, overrides) },
  });

test.each([
  [{ countedCash: 100_000, cashDifference: -20_000 }, 'The cash is 20,000 ₫ short'],
  [{ countedCash: 125_000, cashDifference: 5000 }, 'The cash is 5,000 ₫ over'],
  [MISSING_INVOICE, '100,000 ₫ has not synced'],
  [{ syncedInvoiceCount: 2, unsyncedInvoiceCount: 1 }, '1 invoice has not synced'],
  [{ unsyncedInvoiceCount: -1, unsyncedRevenue: -30_000 }, 'QuanLive has 30,000 ₫ more'],
  [{ syncedRevenue: 270_000, unsyncedRevenue: 30_000 }, 'The totals differ by 30,000 ₫'],
])('describes %j as "%s"', async (shift, expectedText) => {
  await renderShift(shift);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("shows the shop software's totals beside the server's", async () => {
  await renderShift(MISSING_INVOICE);

  expect(await screen.findByText('3 invoices')).toBeOnTheScreen();
  expect(screen.getByText('2 invoices')).toBeOnTheScreen();
  expect(screen.getByText('200,000 ₫')).toBeOnTheScreen();
});

test('clears the warning when the missing invoice arrives', async () => {
  const app = await renderShift(MISSING_INVOICE);
  await screen.findByText('100,000 ₫ has not synced');
  app.server.setRoutes({ [ACTIVITY_ROUTE]: createShiftClose({}, { version: 2 }) });
  app.emit('invoice:change', { shopId: SHOP_ID, version: 2 });

  expect(await screen.findByText('Every invoice has synced')).toBeOnTheScreen();
});

test('says when the shift was closed without totals', async () => {
  await renderShift({}, { shift: null, hasShiftSummary: false });

  expect(await screen.findByText('No cash count for this shift')).toBeOnTheScreen();
});
