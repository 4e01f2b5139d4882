import path from 'node:path';
import memoize from 'lodash/memoize.js';
import { PHONE_VIEWPORT } from '../harness/playwrightConfig.mjs';
import { expect, test as baseTest } from '../harness/playwrightFixtures.mjs';
import { API_HOST } from '../harness/preview.mjs';
import { LOCAL_DIRECTORY } from '../harness/settings.mjs';
import { createChain } from './chains.mjs';
import { findLayoutDefects } from './layoutDefects.mjs';

const OUTPUT_DIRECTORY = path.join(LOCAL_DIRECTORY, 'screenshots');
const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 640 }];
const THEMES = ['light', 'dark'];

/** Runs in the page. Resolves after three frames in a row without a change to the document. */
async function waitForLayout(isScrolledToEnd) {
  const STABLE_FRAME_COUNT = 3;
  // A list with more pages never reaches its end.
  const MAX_FRAME_COUNT = 30;
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });

  for (let frame = 0; frame < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT; frame++) {
    for (const element of isScrolledToEnd ? document.querySelectorAll('div') : []) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
    stableFrameCount += 1;
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
  await Promise.allSettled([...document.images].map((image) => image.decode()));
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

  /** Saves the screen in each theme and width. `isScrolledToEnd` adds "-end" to the name. */
  capture: ({ app }, provide, { title, project }) =>
    provide(async ({ isLoading, isScrolledToEnd } = {}) => {
      const { page } = app;
      const sceneName = isScrolledToEnd ? `${title}-end` : title;
      if (!isLoading) await waitForData(app);

      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        await page.evaluate(waitForLayout, isScrolledToEnd);
        const defects = await page.evaluate(findLayoutDefects);
        expect.soft(defects, `${sceneName} at width ${viewport.width}`).toEqual([]);

        for (const colorScheme of THEMES) {
          await page.emulateMedia({ colorScheme });
          await page.evaluate(waitForLayout);
          const name = [sceneName, project.name, colorScheme, viewport.width, 'png'].join('.');
          await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name) });
        }
      }
    }),
});
