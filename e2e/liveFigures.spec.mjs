import range from 'lodash/range.js';
import {
  buildInvoiceChange,
  buildLine,
  buildRevisionChange,
  buildSession,
  buildTableChange,
  getTimestamp,
} from '../dev/harness/changes.mjs';
import { expect, test } from '../dev/harness/playwrightFixtures.mjs';
import { downloadCsv } from './downloadCsv.mjs';

/** The specification allows 5 s. The project's own goal is stricter. */
const LIVE_UPDATE_DEADLINE_MS = 1_000;
const ROLLOVER_DELAY_MS = 3_000;

test('check 4: Chain overview shows 5/12 within 1 s of the agent sending it', async ({
  app,
  owner,
  shop,
}) => {
  await shop.sendChanges(range(12).map((number) => buildTableChange(number)));
  await app.signInForPushes(owner);
  await expect(app.getShopCard(shop)).toContainText('0/12');

  await Promise.all([
    app.page.waitForFunction(
      (card) => card.textContent.includes('5/12'),
      await app.getShopCard(shop).elementHandle(),
      { timeout: LIVE_UPDATE_DEADLINE_MS },
    ),
    shop.sendChanges(
      range(5).map((number) => buildTableChange(number, { session: buildSession() })),
    ),
  ]);

  await expect(app.getByTestId('chain-tables')).toHaveText('5/12');
});

test('check 5: 2 × 30,000, a cancelled line and 40 minutes at 60,000 an hour make 105,000', async ({
  app,
  owner,
  shop,
}) => {
  const lines = [
    buildLine({ qty: 2, unitPrice: 30_000 }),
    buildLine({ itemName: 'Bánh flan', unitPrice: 25_000, status: 'cancelled' }),
  ];
  const session = buildSession({ lines, openedAt: getTimestamp(40), hourlyRate: 60_000 });
  await shop.sendChanges([buildTableChange(1, { session })]);

  await app.signIn(owner);
  await app.openShop(shop);
  await app.getRow('T1,').click();

  await expect(app.getByTestId('table-subtotal')).toHaveText('105,000 ₫');
});

test('check 6: deleting the only invoice drops revenue to 0 and adds an activity', async ({
  app,
  owner,
  shop,
}) => {
  const invoice = buildInvoiceChange(100_000);
  await shop.sendChanges([invoice]);
  await app.signIn(owner);
  await app.openShop(shop, 'sales');
  await expect(app.getByTestId('sales-revenue')).toHaveText('100,000 ₫');

  await shop.sendChanges([buildRevisionChange(invoice, { status: 'deleted' })]);

  await expect(app.getByTestId('sales-revenue')).toHaveText('0 ₫');
  await app.openTab('activities');
  await expect(
    app.getByTestId('resource-list').getByRole('button', { name: 'Invoice deleted' }),
  ).toContainText('100,000 ₫');
});

test('check 7: Reports shows the locked notice for a shop without reporting', async ({
  app,
  createShop,
  owner,
}) => {
  const shop = await createShop({ reportingEnabled: false });

  await app.signIn(owner);
  await app.openShop(shop, 'reports');

  await expect(app.getText('Reports are locked')).toBeVisible();
});

test('revenue is equal on every screen and in the CSV after out-of-order revisions', async ({
  app,
  owner,
  shop,
}) => {
  const editedInvoice = buildInvoiceChange(100_000);
  const deletedInvoice = buildInvoiceChange(60_000);
  const edit = buildRevisionChange(editedInvoice, { total: 70_000 });
  const deletion = buildRevisionChange(deletedInvoice, { status: 'deleted' });
  const refund = buildInvoiceChange(-5_000);
  await shop.sendChanges([edit, editedInvoice, deletedInvoice, deletion, refund]);
  await shop.sendChanges([editedInvoice, deletedInvoice, edit, refund]);
  const expectRevenue = (testId) => expect(app.getByTestId(testId)).toHaveText('65,000 ₫');

  await app.signIn(owner);
  await expectRevenue('chain-revenue');
  await app.getRow('Chain report').click();
  await expectRevenue('report-revenue');
  await app.goBack();
  await app.openShop(shop);
  await expectRevenue('shop-revenue');
  await app.openTab('sales');
  await expectRevenue('sales-revenue');
  await app.openTab('reports');
  await expectRevenue('report-revenue');

  expect(await downloadCsv(app)).toContain('Revenue (VND),65000\r\n');
});

test('an open Sales screen resets at the rollover, and Reports keeps the previous day', async ({
  app,
  createShop,
  owner,
}) => {
  let clockOffsetMs = 0;
  const getShopTime = () => new Date(Date.now() + clockOffsetMs);
  const shop = await createShop({ agentOptions: { getShopTime } });
  await shop.sendChanges([buildInvoiceChange(100_000)]);
  await app.signIn(owner);
  await app.openShop(shop, 'sales');
  await expect(app.getByTestId('sales-revenue')).toHaveText('100,000 ₫');

  // The last request of the agent sets the shop's clock to just before the rollover.
  const { shops } = await owner.api.get('/v1/shops');
  clockOffsetMs = Date.parse(shops[0].shiftDayEndsAt) - ROLLOVER_DELAY_MS - Date.now();
  await shop.agent.sendHeartbeat();

  await expect(app.getByTestId('sales-revenue')).toHaveText('0 ₫');
  await app.openTab('reports');
  await expect(app.getByTestId('report-revenue')).toHaveText('100,000 ₫');
});
