// The states that only one chain or shop screen has.
import range from 'lodash/range.js';
import { linkShop, registerUser } from '../harness/apiClient.mjs';
import {
  buildCancellationChange,
  buildInvoiceChange,
  buildLine,
  buildRevisionChange,
  buildSession,
  buildShiftCloseChange,
  buildTableChange,
  getTimestamp,
} from '../harness/changes.mjs';
import { openActivity, openStaffSummary, openTable } from './dataScreens.mjs';
import { scene } from './scene.mjs';

const UNMATCHED_SEARCH = 'không có';

async function searchTab(app, shop, tab) {
  await app.openShop(shop, tab);
  await app.page.getByRole('searchbox').fill(UNMATCHED_SEARCH);
  await app.getText(app.t(`${tab}.noMatches`)).waitFor();
}

async function openMismatches(app, shop) {
  await app.openShop(shop, 'sales');
  await app.getButton(app.t('sales.showMismatches')).click();
  await app.getText(app.t('sales.mismatchedInvoices')).waitFor();
}

async function selectReportPeriod(app, shop, preset) {
  await app.openShop(shop, 'reports');
  await app.selectOption(app.t(`reports.presets.${preset}`));
}

async function openConnectionSheet(app, shop) {
  const openLabel = app.t('status.open', { status: '' });
  await app.getShopCard(shop).getByRole('button', { name: openLabel }).click();
}

/** Each leads from the demo owner's Chain overview to its picture. */
const DEMO_SCENES = {
  'connection-sheet': (app, { cafe }) => openConnectionSheet(app, cafe),
  'tables-hourly-rooms': (app, { karaoke }) => app.openShop(karaoke),
  'table-detail-hourly': (app, { karaoke }) => openTable(app, karaoke, 'occupied'),
  'table-detail-free': (app, { karaoke }) => openTable(app, karaoke, 'free'),
  'sales-mismatches': (app, { cafe }) => openMismatches(app, cafe),
  'sales-dates': async (app, { cafe }) => {
    await app.openShop(cafe, 'sales');
    await app.getRow(app.t('sales.dates.change', { date: '' })).click();
  },
  'invoice-mismatch': async (app, { cafe }) => {
    await openMismatches(app, cafe);
    await app.getRow(app.t('invoice.mismatchLabel')).first().click();
  },
  'invoice-deleted': (app, { cafe }) => openActivity(app, cafe, 'invoice_delete'),
  'shift-summary-not-synced': (app, { restaurant }) => openActivity(app, restaurant, 'shift_close'),
  'staff-activities': async (app, { cafe }) => {
    await openStaffSummary(app, cafe);
    await app.getRow('₫').first().click();
  },
  'staff-summary-without-reporting': (app, { restaurant }) => openStaffSummary(app, restaurant),
  'inventory-no-matches': (app, { cafe }) => searchTab(app, cafe, 'inventory'),
  'members-no-matches': (app, { cafe }) => searchTab(app, cafe, 'members'),
  'reports-locked': (app, { restaurant }) => app.openShop(restaurant, 'reports'),
  'reports-30-days': (app, { cafe }) => selectReportPeriod(app, cafe, 'thirtyDays'),
  'reports-custom-period': (app, { cafe }) => selectReportPeriod(app, cafe, 'custom'),
};

for (const [name, open] of Object.entries(DEMO_SCENES)) {
  scene(name, async ({ app, capture, getChain }) => {
    const chain = await getChain();
    await app.signIn(chain.owner);
    await open(app, chain);
    await capture();
  });
}

scene('overview-no-shops', async ({ app, capture, owner }) => {
  await app.signIn(owner);
  await app.goBack();
  await capture();
});

scene('overview-many-shops', async ({ app, capture, createShop, owner }) => {
  for (const number of range(1, 13)) {
    const shop = await createShop({ name: `Mộc Coffee · Quận ${number}` });
    await shop.sendChanges([buildInvoiceChange(number * 1_250_000), buildTableChange(1)]);
  }
  await app.signIn(owner);
  await capture();
});

scene('overview-reconnecting', async ({ app, capture, getChain, page }) => {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await app.signIn((await getChain()).owner);
  await app.getText(app.t('connection.reconnecting')).waitFor();
  await capture();
});

scene('overview-access-lost', async ({ app, backend, capture, createShop, owner, shop }) => {
  await createShop({ name: 'Karaoke Sao Đêm' });
  await linkShop(await registerUser(backend.url), shop.agent);
  await app.signIn(owner);
  await app.openShop(shop);
  await owner.api.delete(`${shop.path}/link`);
  await app.getText(app.t('common.accessLost')).waitFor();
  await capture();
});

scene('overview-push', async ({ app, capture, owner, shop }) => {
  await app.signInForPushes(owner);
  await shop.sendChanges([buildTableChange(1), buildCancellationChange()]);
  await app.getPushBanner().waitFor();
  await capture();
});

scene('connection-sheet-problems', async ({ app, capture, createShop, owner }) => {
  const getShopTime = () => new Date(Date.now() - 2 * 3_600_000);
  const shop = await createShop({ agentOptions: { getShopTime } });
  const changes = range(542).map(() => buildInvoiceChange(45_000));
  shop.agent.enqueueChanges([buildInvoiceChange('not a number'), ...changes]);
  await shop.agent.sendNextBatch();
  await app.signIn(owner);
  await openConnectionSheet(app, shop);
  await capture();
});

for (const tab of ['tables', 'sales']) {
  scene(`${tab}-rejected-changes`, async ({ app, capture, owner, shop }) => {
    const table = buildTableChange(1, { session: buildSession() });
    const invoices = [buildInvoiceChange(120_000), buildInvoiceChange('not a number')];
    await shop.agent.sendChanges([table, ...invoices]);
    await app.signIn(owner);
    await app.openShop(shop, tab);
    await capture();
  });
}

scene('invoice-deleted-and-emptied', async ({ app, capture, owner, shop }) => {
  const invoice = buildInvoiceChange(120_000);
  const deletion = { status: 'deleted', total: 0, lines: [], payments: [] };
  await shop.sendChanges([invoice, buildRevisionChange(invoice, deletion)]);
  await app.signIn(owner);
  await openActivity(app, shop, 'invoice_delete');
  await capture();
});

scene('shift-summary-totals-differ', async ({ app, capture, owner, shop }) => {
  const cash = { expectedCash: 100_000, countedCash: 100_000 };
  const shift = { openedAt: getTimestamp(60), revenue: 100_000, invoiceCount: 1, ...cash };
  await shop.sendChanges([buildInvoiceChange(70_000), buildShiftCloseChange(shift)]);
  await app.signIn(owner);
  await openActivity(app, shop, 'shift_close');
  await capture({ isScrolledToEnd: true });
});

scene('table-detail-cancelled-line', async ({ app, capture, owner, shop }) => {
  const cancelledLine = buildLine({
    itemName: 'Bánh flan',
    unitPrice: 25_000,
    status: 'cancelled',
  });
  const lines = [buildLine({ qty: 2 }), cancelledLine];
  const session = buildSession({ lines, openedAt: getTimestamp(40), hourlyRate: 60_000 });
  await shop.sendChanges([buildTableChange(1, { session })]);
  await app.signIn(owner);
  await openTable(app, shop, 'occupied');
  await capture();
});

scene('table-detail-paid', async ({ app, capture, owner, shop }) => {
  const session = buildSession();
  await shop.sendChanges([buildTableChange(1, { session })]);
  await app.signIn(owner);
  await openTable(app, shop, 'occupied');
  await app.getByTestId('table-subtotal').waitFor();
  await shop.sendChanges([
    buildInvoiceChange(30_000, { sessionId: session.id }),
    buildTableChange(1),
  ]);
  await app.getText(app.t('tables.outcomes.paid')).waitFor();
  await capture();
});
