import {
  buildCancellationChange,
  buildInvoiceChange,
  buildRevisionChange,
  buildSession,
  buildShiftCloseChange,
  buildTableChange,
  getTimestamp,
} from '../dev/harness/changes.mjs';
import { expect, test } from '../dev/harness/playwrightFixtures.mjs';
import { ageLastSync, ageServerStart } from '../dev/harness/testShop.mjs';
import { downloadCsv } from './downloadCsv.mjs';

const MINUTES_PER_WEEK = 7 * 24 * 60;

test.describe('the staff summary', () => {
  test.beforeEach(async ({ app, owner, shop }) => {
    const invoice = buildInvoiceChange(100_000);
    await shop.sendChanges([
      buildCancellationChange({ staffName: 'Hải Yến', amount: 25_000, note: 'Bánh flan' }),
      buildCancellationChange({ staffName: 'Quốc Bảo', amount: 45_000, note: 'Trà đào' }),
      invoice,
      buildRevisionChange(invoice, { staffName: 'Quốc Bảo', total: 70_000 }),
    ]);
    await app.signIn(owner);
    await app.openShop(shop, 'activities');
    await app.page.getByRole('tab', { name: 'By staff' }).click();
  });

  test('lists the largest total first', async ({ app }) => {
    await expect(app.getRow(/Quốc Bảo|Hải Yến/)).toContainText([
      /Quốc Bảo.*75,000/,
      /Hải Yến.*25,000/,
    ]);
  });

  test("a person's row opens only their activities", async ({ app }) => {
    await app.getRow('Hải Yến').click();

    await expect(app.getRow('Item cancelled')).toContainText(['Bánh flan']);
    await expect(app.getText('Trà đào')).toHaveCount(0);
  });
});

test.describe('the shift summary', () => {
  const buildShiftInvoice = () => buildInvoiceChange(100_000, { createdAt: getTimestamp(30) });

  test.beforeEach(async ({ app, owner, shop }) => {
    const shift = {
      openedAt: getTimestamp(60),
      revenue: 300_000,
      invoiceCount: 3,
      expectedCash: 800_000,
      countedCash: 780_000,
    };
    await shop.sendChanges([
      buildShiftInvoice(),
      buildShiftInvoice(),
      buildShiftCloseChange(shift),
    ]);
    await app.signIn(owner);
    await app.openShop(shop, 'activities');
    await app.getRow('Shift closed').click();
  });

  test('shows the cash difference', async ({ app }) => {
    await expect(app.getText('The cash is 20,000 ₫ short')).toBeVisible();
  });

  test('"100,000 ₫ has not synced" clears when the invoice arrives', async ({ app, shop }) => {
    await expect(app.getText('100,000 ₫ has not synced')).toBeVisible();

    await shop.sendChanges([buildShiftInvoice()]);

    await expect(app.getText('Every invoice has synced')).toBeVisible();
    await expect(app.getText('has not synced')).toHaveCount(0);
  });
});

test('10 minutes without a sync and with an occupied table send a push that opens the shop', async ({
  app,
  backend,
  owner,
  shop,
}) => {
  await shop.sendChanges([buildTableChange(1, { session: buildSession() })]);
  await app.signInForPushes(owner);

  await ageServerStart(backend, 10);
  await ageLastSync(backend, shop, 600);

  // The server looks for such shops every 20 s.
  await expect(app.getPushBanner()).toContainText(shop.name);
  await app.getPushBanner().click();
  await expect(app.getHeading(shop.name)).toBeVisible();
});

test.describe('the chain report', () => {
  test.beforeEach(async ({ app, createShop, owner }) => {
    const cafe = await createShop({ name: '=Cà phê Mộc' });
    const karaoke = await createShop({ name: 'Karaoke Sao Đêm' });
    const restaurant = await createShop({ name: 'Bếp Nhà', reportingEnabled: false });
    await cafe.sendChanges([buildInvoiceChange(100_000)]);
    await karaoke.sendChanges([
      buildInvoiceChange(300_000),
      buildInvoiceChange(200_000, { createdAt: getTimestamp(MINUTES_PER_WEEK) }),
    ]);
    await restaurant.sendChanges([buildInvoiceChange(999_000)]);
    await app.signIn(owner);
    await app.getRow('Chain report').click();
    await expect(app.getByTestId('report-revenue')).toHaveText('400,000 ₫');
  });

  test('ranks shops by revenue, with share and change', async ({ app }) => {
    await expect(app.getRow(/Karaoke|Cà phê/)).toContainText([
      /Karaoke Sao Đêm.*75%.*50%/,
      /Cà phê Mộc.*25%/,
    ]);
  });

  test('names the shop that it leaves out', async ({ app }) => {
    await expect(app.getText('Left out because online reporting is off: Bếp Nhà.')).toBeVisible();
  });

  test('the shared CSV keeps Vietnamese, and a name that starts with = stays text', async ({
    app,
  }) => {
    const csv = await downloadCsv(app);

    expect(csv).toMatch(/^\uFEFF/);
    expect(csv).toContain('Karaoke Sao Đêm,300000');
    expect(csv).toContain(`"'=Cà phê Mộc",100000`);
  });
});
