import sharp from 'sharp';
import { createPhotoForm, generateEmail } from '../dev/harness/apiClient.mjs';
import { expect, test } from '../dev/harness/playwrightFixtures.mjs';
import { drawPortrait } from '../dev/simulator/photos.mjs';

const NEUTRAL_MESSAGE = 'If this e-mail is registered, a link has been sent.';

async function requestResetLink(app, email) {
  await app.open();
  await app.getText('Forgot password?').click();
  await app.getField('E-mail').fill(email);
  await app.getButton('Send reset link').click();
}

test('check 11: Forgot password shows the neutral message for an unknown e-mail', async ({
  app,
}) => {
  await requestResetLink(app, generateEmail());

  await expect(app.getText(NEUTRAL_MESSAGE)).toBeVisible();
});

test('a password chosen through the mailed link signs in', async ({
  app,
  backend,
  owner,
  shop,
}) => {
  const password = 'một mật khẩu mới';
  await requestResetLink(app, owner.email);
  const { link } = await backend.mailCatcher.takeMail(owner.email, 'link');

  await app.page.goto(link);
  await app.getField('New password').fill(password);
  await app.getField('Repeat the new password').fill(password);
  await app.getButton('Change password').click();
  await expect(app.getHeading('Password changed')).toBeVisible();
  await app.signIn({ email: owner.email, password });

  await expect(app.getShopCard(shop)).toBeVisible();
});

test('signing out leaves no shop data on the device', async ({ app, owner, shop }) => {
  await app.signIn(owner);
  await app.waitUntilStored(shop.id);

  await app.openProfile();
  await app.getRow('Sign out').click();
  await app.getButton('Sign out').click();

  await expect(app.getButton('Sign in')).toBeVisible();
  await expect.poll(() => app.readStorage()).not.toContain(shop.id);
});

test.describe('the profile photo', () => {
  // With a shop, signing in leads to Chain overview, from which Profile opens.
  test.beforeEach(({ createShop }) => createShop());

  const getPhoto = (app) => app.getButton('Change photo').locator('img');
  const getPhotoWidth = (app) => getPhoto(app).evaluate((image) => image.naturalWidth);

  test('check 12: a denied permission is explained, with a way to Settings', async ({
    app,
    owner,
  }) => {
    await app.setPermission('photo', 'denied');
    await app.signIn(owner);
    await app.openProfile();

    await app.openPhotoLibrary();

    await expect(app.getText(app.t('errors.photo_permission.message'))).toBeVisible();
    await app.getButton('Open Settings').click();
    await expect(app.getText('Phone settings')).toBeVisible();
  });

  test('a chosen photo is stored as a 512 px JPEG and shown', async ({ app, owner }) => {
    const photo = await sharp(await drawPortrait('owner'))
      .resize(1600, 1200)
      .toBuffer();
    await app.signIn(owner);
    await app.openProfile();

    await app.choosePhoto(photo);

    await expect(app.getText('Photo updated.')).toBeVisible();
    await expect.poll(() => getPhotoWidth(app)).toBe(512);
    const { photoUrl } = await owner.api.get('/v1/account');
    const storedPhoto = await owner.api.get(photoUrl, { responseType: 'arraybuffer' });
    expect(await sharp(storedPhoto).metadata()).toMatchObject({
      format: 'jpeg',
      width: 512,
      height: 512,
    });
  });

  test('a failed upload keeps the old photo', async ({ apiProxy, app, owner }) => {
    await owner.api.put('/v1/account/photo', createPhotoForm(await drawPortrait('old')));
    await app.signIn(owner);
    await app.openProfile();
    await expect.poll(() => getPhotoWidth(app)).toBe(512);
    const oldSource = await getPhoto(app).getAttribute('src');

    apiProxy.disconnect();
    await app.choosePhoto(await drawPortrait('new'));

    await expect(app.getText('Your photo was not changed.')).toBeVisible();
    await app.page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
    await expect(getPhoto(app)).toHaveAttribute('src', oldSource);
  });
});
