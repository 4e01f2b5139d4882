import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { readJsonFile } from './jsonFile.mjs';
import { REPOSITORY_DIRECTORY } from './settings.mjs';

function createTranslator(language) {
  const directory = path.join(REPOSITORY_DIRECTORY, 'src/locales', language);
  const entries = readdirSync(directory)
    .filter((name) => name.endsWith('.json'))
    .map((name) => [path.basename(name, '.json'), readJsonFile(path.join(directory, name))]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    initAsync: false,
    resources: { [language]: { translation: Object.fromEntries(entries) } },
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

/** Operates the browser preview as a user does. `t` gives the app's text in `language`. */
export class AppDriver {
  constructor(page, url, language) {
    this.page = page;
    this.url = url;
    this.t = createTranslator(language);
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A row's name continues with its details, so `name` may be any part of it. */
  getRow(name) {
    return this.page.getByRole('button', { name });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(label) {
    return this.#onTopScreen(this.page.getByLabel(label, { exact: true }));
  }

  getText(text, options) {
    return this.#onTopScreen(this.page.getByText(text, options));
  }

  getByTestId(testId) {
    return this.#onTopScreen(this.page.getByTestId(testId));
  }

  getShopCard({ id }) {
    return this.getByTestId(`shop-card-${id}`);
  }

  getPushBanner() {
    return this.page.getByRole('button', { name: /^Notification: / });
  }

  /** Starts the app. `link` is a deep link's parameters: `shopId` and `targetRef`. */
  async open(link) {
    await this.page.goto(link ? `${this.url}/?${new URLSearchParams(link)}` : this.url);
  }

  /** `name` is "photo" or "push". The permission applies from the next start. */
  async setPermission(name, permission) {
    await this.page.addInitScript(
      ([key, value]) => localStorage.setItem(key, value),
      [`dev.${name}Permission`, permission],
    );
  }

  async submitSignIn({ email, password }) {
    await this.getField(this.t('auth.email')).fill(email);
    await this.getField(this.t('auth.password')).fill(password);
    await this.getButton(this.t('auth.signIn.title')).click();
  }

  /** Starts the app and signs in. */
  async signIn(user) {
    await this.open();
    await this.submitSignIn(user);
    await this.getField(this.t('auth.password')).waitFor({ state: 'detached' });
  }

  /** Like `signIn`, but returns only when the server has this device's push token. */
  async signInForPushes(user) {
    await Promise.all([
      this.page.waitForResponse(
        (response) =>
          response.url().endsWith('/v1/device-token') && response.request().method() === 'PUT',
      ),
      this.signIn(user),
    ]);
  }

  async submitPairingCode(code) {
    await this.getField(this.t('link.pairing.codeLabel')).fill(code);
    await this.getButton(this.t('link.pairing.submit')).click();
  }

  async goBack() {
    await this.getButton(this.t('common.back')).click();
  }

  async openProfile() {
    await this.getButton(this.t('profile.title')).click();
  }

  /** Opens a shop from Chain overview, and then `tab` if it is given. */
  async openShop(shop, tab) {
    await this.getShopCard(shop).getByRole('button', { name: shop.name }).click();
    if (tab) await this.openTab(tab);
  }

  /** `tab` is tables, sales, activities, inventory, reports or members. */
  async openTab(tab) {
    await this.page.getByRole('tab', { name: this.t(`${tab}.title`) }).click();
  }

  async selectOption(name) {
    await this.page.getByRole('radio', { name }).click();
  }

  async openPhotoLibrary() {
    await this.getButton(this.t('photo.change')).click();
    await this.getRow(this.t('photo.choose')).click();
  }

  async choosePhoto(buffer) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.openPhotoLibrary(),
    ]);
    await fileChooser.setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  }

  /** Everything that the app has stored on the device, as text. */
  readStorage() {
    return this.page.evaluate(() => Object.values(localStorage).join('\n'));
  }

  async waitUntilStored(text) {
    await this.page.waitForFunction(
      (part) => Object.values(localStorage).join().includes(part),
      text,
    );
  }

  /** Restarts the app in airplane mode. Its files still load, as an installed app's do. */
  async restartOffline() {
    await this.page.route(`${this.url}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.page.context().setOffline(true);
    await this.page.reload();
  }

  /** Screens under the top one, and inactive tabs, stay in the document but are `aria-hidden`. */
  #onTopScreen(locator) {
    return locator.and(this.page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  }
}
