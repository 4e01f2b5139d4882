import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import {
  createDeferredReply,
  createErrorReply,
  createShop,
  createShopId,
  createShopState,
  press,
  renderApp,
  SHOP_ID,
} from '../../dev/testing';
import { getRetryDelayMs } from './socketConnection';

const SHOPS_ROUTE = 'GET /v1/shops';

const createShopsRoute = (revenue) => ({ [SHOPS_ROUTE]: { shops: [createShop({ revenue })] } });

const waitForRevenue = (text) =>
  waitFor(() => expect(screen.getByTestId('chain-revenue')).toHaveTextContent(text));

async function renderLiveApp() {
  const app = await renderApp({ routes: createShopsRoute(100_000) });
  await screen.findByText('Online');
  return app;
}

test('reconnects after a server-side disconnect and fetches the sale that it missed', async () => {
  const { emitter, server } = await renderLiveApp();
  act(() => emitter.disconnect());
  server.setRoutes(createShopsRoute(150_000));

  await waitForRevenue('150,000 ₫');
  expect(emitter.isConnected()).toBe(true);
});

test('doubles the retry delay up to 30 s, with jitter below it', () => {
  const expectedMaxDelays = [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000];

  expectedMaxDelays.forEach((maxDelayMs, failureCount) => {
    expect(getRetryDelayMs(failureCount)).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(getRetryDelayMs(failureCount)).toBeLessThanOrEqual(maxDelayMs);
  });
});

test('shows Reconnecting only once a drop has lasted', async () => {
  const { emitter } = await renderLiveApp();
  emitter.refusal = 'websocket error';
  act(() => emitter.disconnect());
  expect(screen.queryByText('Reconnecting…')).toBeNull();

  expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
  expect(screen.queryByText('Online')).toBeNull();
});

test('closes the socket in the background', async () => {
  const { emitter, setForeground } = await renderLiveApp();
  setForeground(false);

  expect(emitter.isConnected()).toBe(false);
});

test('refetches on return to the foreground', async () => {
  const { server, setForeground } = await renderLiveApp();
  setForeground(false);
  server.setRoutes(createShopsRoute(150_000));
  setForeground(true);

  await waitForRevenue('150,000 ₫');
});

test('keeps the figures under the offline banner, with no shop labelled Online', async () => {
  const { setOnline } = await renderLiveApp();
  setOnline(false);

  expect(screen.getByText("You're offline. Showing figures saved at 19:42.")).toBeOnTheScreen();
  expect(screen.getByTestId('chain-revenue')).toHaveTextContent('100,000 ₫');
  expect(screen.queryByText('Online')).toBeNull();
});

test('refetches when the phone is back online', async () => {
  const { server, setOnline } = await renderLiveApp();
  setOnline(false);
  server.setRoutes(createShopsRoute(150_000));
  setOnline(true);

  await waitForRevenue('150,000 ₫');
  expect(screen.queryByText(/You're offline/)).toBeNull();
});

test('stays signed in through a 503 and recovers with Try again', async () => {
  const { emitter, server } = await renderLiveApp();
  server.setRoutes({ [SHOPS_ROUTE]: createErrorReply(503, 'service_unavailable') });
  act(() => emitter.disconnect());
  await screen.findByText("Can't reach the server. Showing figures saved at 19:42.");

  server.setRoutes(createShopsRoute(150_000));
  await press('Try again');
  await waitForRevenue('150,000 ₫');
});

test('keeps a newer event when a slow response arrives after it', async () => {
  const { emit, runtime, server } = await renderLiveApp();
  const reply = createDeferredReply();
  server.setRoutes({ [SHOPS_ROUTE]: reply });
  const refresh = runtime.session.refreshShops();
  emit('shop:state', createShopState({ revenue: 150_000 }));
  await waitForRevenue('150,000 ₫');
  reply.resolve({ shops: [createShop({ revenue: 100_000 })] });
  await act(() => refresh);

  expect(screen.getByTestId('chain-revenue')).toHaveTextContent('150,000 ₫');
});

test('shows a gained shop on access:change', async () => {
  const { emit, server } = await renderLiveApp();
  server.setRoutes({
    [SHOPS_ROUTE]: { shops: [createShop(), createShop({ id: createShopId(2), name: 'Bếp Nhà' })] },
  });
  emit('access:change', {});

  expect(await screen.findByText('Bếp Nhà')).toBeOnTheScreen();
});

test('leaves a lost shop for Chain overview, with a notice', async () => {
  const { emit, getRoute, navigate, server } = await renderLiveApp();
  await navigate('Shop', { shopId: SHOP_ID });
  server.setRoutes({ [SHOPS_ROUTE]: { shops: [] } });
  emit('access:change', {});

  expect(await screen.findByText('You no longer have access to this shop.')).toBeOnTheScreen();
  expect(getRoute().name).toBe('ChainOverview');
});

test('returns to Sign in when the socket is refused as session_expired', async () => {
  const { emitter } = await renderLiveApp();
  emitter.refusal = 'session_expired';
  act(() => emitter.disconnect());

  expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
});

test('clears cached files when a shop is lost', async () => {
  const { device, emit, server } = await renderLiveApp();
  device.fileCache.clear.mockClear();
  server.setRoutes({ [SHOPS_ROUTE]: { shops: [] } });
  emit('access:change', {});

  await waitFor(() => expect(device.fileCache.clear).toHaveBeenCalled());
});

test('announces the offline banner where aria-live has no effect', async () => {
  const { setOnline } = await renderLiveApp();
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  setOnline(false);

  const expectedTexts =
    Platform.OS === 'ios' ? ["You're offline. Showing figures saved at 19:42."] : [];
  expect(announce.mock.calls.map(([text]) => text)).toEqual(expectedTexts);
});
