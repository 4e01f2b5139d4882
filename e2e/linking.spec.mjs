import { DEFAULT_PASSWORD, generateEmail } from '../dev/harness/apiClient.mjs';
import { expect, test } from '../dev/harness/playwrightFixtures.mjs';
import { agePairingCode } from '../dev/harness/testShop.mjs';

test('check 1: a new user registers, enters a code and sees one shop card', async ({
  app,
  createShop,
}) => {
  const shop = await createShop({ owner: null });
  const { code } = await shop.agent.createPairingCode();

  await app.open();
  await app.getText('Create an account').click();
  await app.getField('Display name').fill('Lan Anh');
  await app.getField('E-mail').fill(generateEmail());
  await app.getField('Password').fill(DEFAULT_PASSWORD);
  await app.getButton('Create account').click();
  await app.submitPairingCode(code);

  await expect(app.getHeading('All shops')).toBeVisible();
  await expect(app.getByTestId(/^shop-card-/)).toHaveCount(1);
  await expect(app.getShopCard(shop)).toContainText(shop.name);
});

test('check 2: an account without shops sees "No shops linked" and a Link shop button', async ({
  app,
  owner,
}) => {
  await app.signIn(owner);

  await app.open();

  await expect(app.getText('No shops linked')).toBeVisible();
  await expect(app.getButton('Link shop')).toBeVisible();
});

test('check 3: a code older than 15 minutes shows "Expired code" and grants no access', async ({
  app,
  backend,
  createShop,
  owner,
}) => {
  const shop = await createShop({ owner: null });
  const { code } = await shop.agent.createPairingCode();
  await agePairingCode(backend, shop, 15);

  await app.signIn(owner);
  await app.submitPairingCode(code);

  await expect(app.getText('Expired code')).toBeVisible();
  expect(await owner.api.get('/v1/shops')).toEqual({ shops: [] });
});
