import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import memoize from 'lodash/memoize.js';
import { PHONE_VIEWPORT } from '../harness/playwrightConfig.mjs';
import { expect, test as baseTest } from '../harness/playwrightFixtures.mjs';
import { API_HOST } from '../harness/preview.mjs';
import { LOCAL_DIRECTORY } from '../harness/settings.mjs';
import { createChain } from './chains.mjs';

const OUTPUT_DIRECTORY = path.join(LOCAL_DIRECTORY, 'screenshots');
const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 640 }];
const THEMES = ['light', 'dark'];
/** A spinner never becomes stable. */
const MAX_CAPTURE_COUNT = 5;

async function takeStableScreenshot(page) {
  let previousImage = await page.screenshot();
  for (let count = 1; count < MAX_CAPTURE_COUNT; count += 1) {
    const image = await page.screenshot();
    if (image.equals(previousImage)) break;
    previousImage = image;
  }
  return previousImage;
}

export async function waitForData({ page, t }) {
  await expect(
    page.getByRole('progressbar', { name: t('common.loading'), exact: true }),
  ).toHaveCount(0);
}

/** Calls `handleRoute` for the app's requests whose path matches `pathPattern`. */
export function interceptRequests({ page }, pathPattern, handleRoute) {
  return page.route((url) => url.host === API_HOST && pathPattern.test(url.pathname), handleRoute);
}

export function holdRequests(app, pathPattern) {
  return interceptRequests(app, pathPattern, () => {});
}

export function failRequests(app, pathPattern) {
  const json = { code: 'internal_error', message: 'injected by a screenshot scene' };
  return interceptRequests(app, pathPattern, (route) => route.fulfill({ status: 500, json }));
}

/** A test whose title is the scene's name. It drives the app, then calls `capture`. */
export const scene = baseTest.extend({
  chainCache: [
    ({ backend }, provide) => provide(memoize((variantName) => createChain(backend, variantName))),
    { scope: 'worker' },
  ],

  /** Returns the "demo" or the "long" chain, with every shop online. */
  getChain: ({ chainCache }, provide) =>
    provide(async (variantName = 'demo') => {
      const chain = await chainCache(variantName);
      await Promise.all(chain.shops.map((shop) => shop.agent.sendHeartbeat()));
      return chain;
    }),

  /** Saves the screen in each theme and width. */
  capture: ({ app }, provide, { title, project }) =>
    provide(async ({ isLoading, isScrolledToEnd } = {}) => {
      const { page } = app;
      if (!isLoading) await waitForData(app);
      await mkdir(OUTPUT_DIRECTORY, { recursive: true });
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        if (isScrolledToEnd) await page.mouse.move(viewport.width / 2, viewport.height / 2);
        if (isScrolledToEnd) await page.mouse.wheel(0, 10_000);
        for (const colorScheme of THEMES) {
          await page.emulateMedia({ colorScheme });
          const name = [title, project.name, colorScheme, viewport.width, 'png'].join('.');
          await writeFile(path.join(OUTPUT_DIRECTORY, name), await takeStableScreenshot(page));
        }
      }
    }),
});
