import { test as baseTest } from '@playwright/test';
import { registerUser } from './apiClient.mjs';
import { AppDriver } from './appDriver.mjs';
import { startTemporaryBackend } from './backend.mjs';
import { LOOPBACK_HOST, startProxy } from './network.mjs';
import { getLaunchOptions, servePreview } from './preview.mjs';
import { createTestShop } from './testShop.mjs';

export { expect } from '@playwright/test';

const WORKER_SCOPE = { scope: 'worker' };

/**
 * Each worker has one server, database and browser. Tests stay independent because each creates
 * its own accounts and shops.
 */
export const test = baseTest.extend({
  preview: [
    // Playwright reads a fixture's dependencies from this pattern, even when there are none.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const preview = await servePreview(process.env.PREVIEW_DIRECTORY);
      await provide(preview);
      preview.stop();
    },
    WORKER_SCOPE,
  ],

  /** A file that sets this gets a server of its own, with `backend.databaseProxy`. */
  hasDatabaseProxy: [false, { ...WORKER_SCOPE, option: true }],

  backend: [
    async ({ preview, hasDatabaseProxy }, provide) => {
      const backend = await startTemporaryBackend({
        binaryPath: process.env.SERVER_BINARY,
        hasDatabaseProxy,
        environment: { CORS_ALLOWED_ORIGINS: preview.url, DATABASE_POOL_SIZE: '6' },
      });
      await provide(backend);
      await backend.stop();
    },
    WORKER_SCOPE,
  ],

  /** The browser's way to the server. Agents and API clients connect directly. */
  apiProxy: [
    async ({ backend }, provide) => {
      const proxy = await startProxy({ host: LOOPBACK_HOST, port: backend.port });
      await provide(proxy);
      proxy.stop();
    },
    WORKER_SCOPE,
  ],

  launchOptions: [
    ({ apiProxy, backend }, provide) =>
      provide(getLaunchOptions({ apiPort: apiProxy.port, pushRelayPort: backend.pushRelay.port })),
    WORKER_SCOPE,
  ],

  /** Fails the test when the page throws, and ends any outage that the test left. */
  app: async ({ page, preview, locale, apiProxy, backend }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await provide(new AppDriver(page, preview.url, locale.slice(0, 2)));
    apiProxy.connect();
    backend.databaseProxy?.connect();
    baseTest.expect(pageErrors).toEqual([]);
  },

  owner: async ({ backend }, provide) => provide(await registerUser(backend.url)),

  /** Creates a shop that `owner` has linked. Pass `owner: null` for an unlinked one. */
  createShop: ({ backend, owner }, provide) =>
    provide((options) => createTestShop(backend, { owner, ...options })),

  shop: async ({ createShop }, provide) => provide(await createShop()),
});
