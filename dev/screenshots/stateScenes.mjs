// Every data screen in every state that the screens share.
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '../harness/apiClient.mjs';
import { buildInvoiceChange, getTimestamp } from '../harness/changes.mjs';
import { ageLastSync } from '../harness/testShop.mjs';
import { DETAIL_SCREENS, TOP_SCREENS } from './dataScreens.mjs';
import { emulateLargeText } from './largeText.mjs';
import { failRequests, holdRequests, interceptRequests, scene, waitForData } from './scene.mjs';

// The app marks data as outdated only from this age.
const MIN_OUTDATED_AGE_MS = 15_000;

async function openScreen(app, { open }, { owner, cafe }) {
  await app.signIn(owner);
  await open(app, cafe);
}

for (const screen of [...TOP_SCREENS, ...DETAIL_SCREENS]) {
  const { name, pathPattern } = screen;

  scene(name, async ({ app, capture, getChain }) => {
    await openScreen(app, screen, await getChain());
    await capture();
  });

  scene(`long-${name}`, async ({ app, capture, getChain }) => {
    await openScreen(app, screen, await getChain('long'));
    await capture();
    await capture({ isScrolledToEnd: true });
  });

  scene(`large-text-${name}`, async ({ app, capture, getChain }) => {
    await emulateLargeText(app);
    await openScreen(app, screen, await getChain('long'));
    await capture();
    await capture({ isScrolledToEnd: true });
  });

  scene(`${name}-loading`, async ({ app, capture, getChain }) => {
    await holdRequests(app, pathPattern);
    await openScreen(app, screen, await getChain());
    await app.page.getByRole('progressbar').first().waitFor();
    await capture({ isLoading: true });
  });

  scene(`${name}-failed`, async ({ app, capture, getChain }) => {
    await failRequests(app, pathPattern);
    await openScreen(app, screen, await getChain());
    await app.getButton(app.t('common.tryAgain')).first().waitFor();
    await capture();
  });

  scene(`${name}-phone-offline`, async ({ app, capture, context, getChain }) => {
    await openScreen(app, screen, await getChain());
    await waitForData(app);
    await context.setOffline(true);
    await app.getText(app.t('connection.offline')).waitFor();
    await capture();
  });

  scene(`${name}-nothing-saved`, async ({ app, capture, context, getChain }) => {
    await interceptRequests(app, pathPattern, () => context.setOffline(true));
    await openScreen(app, screen, await getChain());
    await app.getText(app.t('connection.nothingSavedMessage')).waitFor();
    await capture();
  });

  scene(`${name}-server-unreachable`, async ({ apiProxy, app, capture, getChain }) => {
    await openScreen(app, screen, await getChain());
    await waitForData(app);
    apiProxy.disconnect();
    await app.getText(app.t('connection.unreachable')).waitFor();
    await capture();
  });

  scene(`${name}-shop-offline`, async ({ app, backend, capture, getChain }) => {
    const chain = await getChain();
    await ageLastSync(backend, chain.cafe, 300);
    await openScreen(app, screen, chain);
    await capture();
  });

  scene(`${name}-shop-syncing`, async ({ app, backend, capture, getChain }) => {
    const chain = await getChain();
    const heartbeat = { sentAt: getTimestamp(), pendingChangeCount: 42 };
    await createApiClient(backend.url, chain.cafe.agentKey).post('/v1/agent/heartbeat', heartbeat);
    await openScreen(app, screen, chain);
    await capture();
  });
}

for (const screen of TOP_SCREENS) {
  scene(`${screen.name}-empty`, async ({ app, capture, owner, shop }) => {
    await openScreen(app, screen, { owner, cafe: shop });
    await capture();
  });

  scene(`${screen.name}-never-synced`, async ({ app, capture, createShop, owner }) => {
    await openScreen(app, screen, { owner, cafe: await createShop({ hasSynced: false }) });
    await capture();
  });
}

// A new invoice makes these screens request their data again.
for (const screen of TOP_SCREENS.filter(({ name }) => /sales|chain-report/.test(name))) {
  scene(`${screen.name}-updating`, async ({ app, capture, createShop, owner }) => {
    const shop = await createShop({ reportingEnabled: true });
    await shop.sendChanges([buildInvoiceChange(1_250_000)]);
    await openScreen(app, screen, { owner, cafe: shop });
    await waitForData(app);
    await sleep(MIN_OUTDATED_AGE_MS);
    await holdRequests(app, screen.pathPattern);
    await shop.sendChanges([buildInvoiceChange(85_000)]);
    await app.getText(app.t('connection.updating')).waitFor();
    await capture();
  });
}
