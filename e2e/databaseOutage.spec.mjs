import { buildInvoiceChange } from '../dev/harness/changes.mjs';
import { expect, test } from '../dev/harness/playwrightFixtures.mjs';

test.use({ hasDatabaseProxy: true });

test('the app keeps its cache and session during a database outage, then reconnects', async ({
  app,
  backend,
  owner,
  shop,
}) => {
  await shop.sendChanges([buildInvoiceChange(100_000)]);
  await app.signIn(owner);
  await app.waitUntilStored('"revenue":100000');

  backend.databaseProxy.disconnect();
  await app.open();
  await expect(app.getText("Can't reach the server.")).toBeVisible();
  await expect(app.getByTestId('chain-revenue')).toHaveText('100,000 ₫');

  backend.databaseProxy.connect();
  shop.agent.enqueueChanges([buildInvoiceChange(50_000)]);
  await expect(() => shop.sendChanges([])).toPass();

  await expect(app.getByTestId('chain-revenue')).toHaveText('150,000 ₫');
  await expect(app.getShopCard(shop)).toContainText('Online');
});
