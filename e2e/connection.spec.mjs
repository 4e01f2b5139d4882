import range from 'lodash/range.js';
import { buildInvoiceChange } from '../dev/harness/changes.mjs';
import { expect, test } from '../dev/harness/playwrightFixtures.mjs';
import { ageLastSync } from '../dev/harness/testShop.mjs';

test.beforeEach(({ shop }) => shop.sendChanges([buildInvoiceChange(100_000)]));

async function signInAndCacheFigures(app, owner) {
  await app.signIn(owner);
  await app.waitUntilStored('"revenue":100000');
}

test('check 10: a cold start in airplane mode shows cached figures under the offline banner', async ({
  app,
  owner,
  shop,
}) => {
  await signInAndCacheFigures(app, owner);

  await app.restartOffline();

  await expect(app.getText("You're offline.")).toBeVisible();
  await expect(app.getByTestId('chain-revenue')).toHaveText('100,000 ₫');
  await expect(app.getShopCard(shop)).not.toContainText('Online');
});

test('a sale made while the socket was down appears after the reconnect, without user input', async ({
  apiProxy,
  app,
  owner,
  shop,
}) => {
  await signInAndCacheFigures(app, owner);

  apiProxy.disconnect();
  await shop.sendChanges([buildInvoiceChange(50_000)]);
  await expect(app.getText("Can't reach the server.")).toBeVisible();
  await expect(app.getByTestId('chain-revenue')).toHaveText('100,000 ₫');
  apiProxy.connect();

  await expect(app.getByTestId('chain-revenue')).toHaveText('150,000 ₫');
});

test('a shop with 5,000 queued changes shows its progress and reaches exact totals', async ({
  app,
  owner,
  shop,
}) => {
  const { agent } = shop;
  await signInAndCacheFigures(app, owner);
  agent.enqueueChanges(range(1, 5_001).map((number) => buildInvoiceChange(number * 10)));

  await agent.sendNextBatch();
  await expect(app.getShopCard(shop)).toContainText('Sending 4,500 more changes');
  await expect(app.getText('Totals may be incomplete.')).toBeVisible();
  await agent.sendNextBatch();
  await expect(app.getShopCard(shop)).toContainText('Sending 4,000 more changes');
  await shop.sendChanges([]);

  await expect(app.getByTestId('chain-revenue')).toHaveText('125,125,000 ₫');
  await expect(app.getByTestId('chain-invoices')).toHaveText('5,001');
  await expect(app.getShopCard(shop)).toContainText('Online');
});

test('a shop without a sync for 2 minutes shows when it was last updated', async ({
  app,
  backend,
  owner,
  shop,
}) => {
  await ageLastSync(backend, shop, 121);

  await app.signIn(owner);

  await expect(app.getShopCard(shop)).toContainText(/Last updated \d\d:\d\d/);
  await expect(app.getShopCard(shop)).toContainText('100,000 ₫');
});
