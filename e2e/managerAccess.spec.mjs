import { addManager, registerUser } from '../dev/harness/apiClient.mjs';
import {
  buildCancellationChange,
  buildInvoiceChange,
  buildTableChange,
} from '../dev/harness/changes.mjs';
import { expect, test as baseTest } from '../dev/harness/playwrightFixtures.mjs';
import { getShiftDay } from '../dev/harness/testShop.mjs';

const ACCESS_NOTICE = 'You no longer have access to this shop.';

const test = baseTest.extend({
  shopA: async ({ createShop }, provide) => {
    const shop = await createShop({ name: 'Quán A' });
    await shop.sendChanges([buildTableChange(1), buildInvoiceChange(100_000)]);
    await provide(shop);
  },
  shopB: async ({ createShop }, provide) => {
    const shop = await createShop({ name: 'Quán B' });
    await shop.sendChanges([buildTableChange(1), buildInvoiceChange(900_000)]);
    await provide(shop);
  },
  manager: async ({ backend, owner, shopA }, provide) => {
    const manager = await registerUser(backend.url, { displayName: 'Minh Thư' });
    await addManager(backend, { owner, manager, shopIds: [shopA.id] });
    await provide(manager);
  },
});

/** Collects the frames that the page receives on WebSockets whose URL contains `urlPart`. */
function recordFrames(page, urlPart) {
  const frames = [];
  page.on('websocket', (socket) => {
    if (!socket.url().includes(urlPart)) return;
    socket.on('framereceived', ({ payload }) => frames.push(String(payload)));
  });
  return () => frames.join('\n');
}

test.describe('check 8: for a manager of shop A, shop B is absent from', () => {
  test('the screen', async ({ app, manager, shopA, shopB }) => {
    await app.signIn(manager);

    await expect(app.getShopCard(shopA)).toBeVisible();
    await expect(app.getByTestId('chain-revenue')).toHaveText('100,000 ₫');
    await expect(app.page.getByText(shopB.name)).toHaveCount(0);
  });

  test('HTTP lists', async ({ manager, shopA, shopB }) => {
    const today = getShiftDay();
    const paths = [
      '/v1/shops',
      '/v1/notification-preferences',
      `/v1/reports/chain?from=${today}&to=${today}`,
    ];

    for (const path of paths) {
      const body = JSON.stringify(await manager.api.get(path));
      expect(body, path).toContain(shopA.id);
      expect(body, path).not.toContain(shopB.id);
    }
  });

  test('HTTP reads of the shop', async ({ manager, shopB }) => {
    const today = getShiftDay();
    const resources = ['tables', 'tables/table-1', 'sales', 'invoices', 'activities', 'inventory'];

    for (const resource of [...resources, 'members', `reports?from=${today}&to=${today}`]) {
      await expect(manager.api.get(`${shopB.path}/${resource}`), resource).rejects.toMatchObject({
        status: 404,
        body: { code: 'shop_not_found' },
      });
    }
  });

  test('the socket', async ({ app, manager, shopA, shopB }) => {
    const readFrames = recordFrames(app.page, '/socket.io/');
    await app.signInForPushes(manager);

    // Events arrive in order, so an event of shop B would precede the awaited one.
    await shopB.sendChanges([buildInvoiceChange(5_000)]);
    await shopA.sendChanges([buildInvoiceChange(50_000)]);

    await expect.poll(readFrames).toContain('"revenue":150000');
    expect(readFrames()).not.toContain(shopB.id);
  });

  test('pushes', async ({ app, manager, shopA, shopB }) => {
    const readPushes = recordFrames(app.page, '//push.');
    await app.signInForPushes(manager);

    // Deliveries are sent oldest first, so a push of shop B would not follow the awaited one.
    await shopB.sendChanges([buildCancellationChange()]);
    await shopA.sendChanges([buildCancellationChange()]);

    await expect.poll(readPushes).toContain(shopA.id);
    expect(readPushes()).not.toContain(shopB.id);
  });

  test('deep links', async ({ app, manager, shopB }) => {
    await app.signIn(manager);

    await app.open({ shopId: shopB.id, targetRef: 'table:table-1' });

    await expect(app.getText(ACCESS_NOTICE)).toBeVisible();
    await expect(app.getHeading('All shops')).toBeVisible();
  });

  test("the cache of a phone on which the owner's session expired", async ({
    app,
    manager,
    owner,
    shopA,
    shopB,
  }) => {
    await app.signIn(owner);
    await app.waitUntilStored(shopB.id);
    const { password } = owner;
    // This ends the owner's other sessions.
    await owner.api.put('/v1/account/password', {
      currentPassword: password,
      newPassword: password,
    });

    await app.submitSignIn(manager);

    await expect(app.getShopCard(shopA)).toBeVisible();
    await app.waitUntilStored(shopA.id);
    expect(await app.readStorage()).not.toContain(shopB.id);
  });
});

test('an invitation sent from Profile gives the manager the chosen shop', async ({
  app,
  backend,
  owner,
  shopA,
  shopB,
}) => {
  const manager = await registerUser(backend.url);
  await app.signIn(owner);
  await app.openProfile();
  await app.getRow('Managers').click();
  await app.getButton('Invite a manager').click();

  await app.getField('E-mail').fill(manager.email);
  await app.page.getByRole('checkbox', { name: shopB.name }).click();
  await expect(app.page.getByRole('checkbox', { name: shopA.name })).not.toBeChecked();
  await app.getButton('Send invitation').click();

  const { code } = await backend.mailCatcher.takeMail(manager.email, 'code');
  const acceptance = await manager.api.post('/v1/invitations/acceptance', { code });
  expect(acceptance).toEqual({ shopIds: [shopB.id] });
});

test('revoked access removes the shop from the open app and its cache', async ({
  app,
  manager,
  owner,
  shopA,
  shopB,
}) => {
  const setManagedShops = (shops) =>
    owner.api.put(`/v1/team/${manager.id}/shops`, { shopIds: shops.map(({ id }) => id) });
  await setManagedShops([shopA, shopB]);
  await app.signIn(manager);
  await app.openShop(shopB, 'sales');
  await expect(app.getByTestId('sales-revenue')).toHaveText('900,000 ₫');

  await setManagedShops([shopA]);

  await expect(app.getText(ACCESS_NOTICE)).toBeVisible();
  await expect(app.getByTestId('chain-revenue')).toHaveText('100,000 ₫');
  await expect.poll(() => app.readStorage()).not.toContain(shopB.id);
});
