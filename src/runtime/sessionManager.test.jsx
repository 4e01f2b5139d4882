import { screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  createDeferredReply,
  createErrorReply,
  createFakeDevice,
  createShop,
  press,
  renderApp,
  signIn,
  TOKEN,
} from '../../dev/testing';
import { CACHE_KEY } from '../stores/deviceCache';

const SHOPS_ROUTE = 'GET /v1/shops';
const SIGN_OUT_ROUTE = 'POST /v1/auth/sign-out';
const HOUR_MS = 3_600_000;

const createPendingShopsRoute = () => ({ [SHOPS_ROUTE]: createDeferredReply() });

/** Runs the app once, so that the returned device holds a session and a cache. */
async function createUsedDevice() {
  const { device } = await renderApp();
  await screen.findByText('Mộc Coffee');
  screen.unmount();
  return device;
}

function editCache({ cacheStorage: { values } }, getChanges) {
  const snapshot = JSON.parse(values.get(CACHE_KEY));
  values.set(CACHE_KEY, JSON.stringify({ ...snapshot, ...getChanges(snapshot) }));
}

describe('a cold start', () => {
  test('shows cached figures before any request returns, without calling them Online', async () => {
    await renderApp({ device: await createUsedDevice(), routes: createPendingShopsRoute() });

    expect(screen.getByTestId('chain-revenue')).toHaveTextContent('12,450,000 ₫');
    expect(await screen.findByText('Last updated 19:42')).toBeOnTheScreen();
    expect(screen.queryByText('Online')).toBeNull();
  });

  test('shows cached figures under the banner in airplane mode', async () => {
    const device = await createUsedDevice();
    device.network.set(false);
    await renderApp({ device });

    expect(screen.getByText("You're offline. Showing figures saved at 19:42.")).toBeOnTheScreen();
    expect(screen.getByTestId('chain-revenue')).toHaveTextContent('12,450,000 ₫');
  });

  test('says so when it is offline with nothing cached', async () => {
    const device = createFakeDevice();
    device.network.set(false);
    await renderApp({ device });

    expect(screen.getByText(/Nothing is saved for this screen yet/)).toBeOnTheScreen();
  });

  test('after a reinstall revokes the session that the keychain kept', async () => {
    const device = createFakeDevice();
    device.installation.isNew.mockResolvedValue(true);
    const { server } = await renderApp({ device });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    await waitFor(() => expect(server.getRequests(SIGN_OUT_ROUTE)).toHaveLength(1));
  });

  test('labels figures from an earlier shift day with that day', async () => {
    const device = await createUsedDevice();
    editCache(device, ({ clockSkewMs }) => ({ clockSkewMs: clockSkewMs + 12 * HOUR_MS }));
    await renderApp({ device, routes: createPendingShopsRoute() });

    expect(screen.getByText('Revenue on 10 Jan 2027')).toBeOnTheScreen();
    expect(screen.queryByText("Today's revenue")).toBeNull();
  });

  test.each([
    ['truncated', ({ cacheStorage }) => cacheStorage.values.set(CACHE_KEY, '{"version":1,"sho')],
    ['malformed', (device) => editCache(device, () => ({ shops: [{ id: 'a', revenue: 'x' }] }))],
    ['of another version', (device) => editCache(device, () => ({ version: '0.9.0' }))],
  ])('discards a cache that is %s', async (description, damageCache) => {
    const device = await createUsedDevice();
    damageCache(device);
    await renderApp({ device, routes: createPendingShopsRoute() });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(device.cacheStorage.values.has(CACHE_KEY)).toBe(false);
  });
});

describe('an expired session', () => {
  async function renderExpiredApp() {
    const routes = { [SHOPS_ROUTE]: createErrorReply(401, 'session_expired') };
    const app = await renderApp({ device: await createUsedDevice(), routes });
    await screen.findByText('Your session has ended');
    app.server.setRoutes(createPendingShopsRoute());
    return app;
  }

  test('returns to Sign in with the e-mail filled in', async () => {
    await renderExpiredApp();

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('lan.anh@example.com');
  });

  test('keeps the cache for the same user', async () => {
    await renderExpiredApp();
    await signIn();

    expect(await screen.findByText('Mộc Coffee')).toBeOnTheScreen();
  });

  test('drops the cache and the notifications when a different user signs in', async () => {
    const { device, server } = await renderExpiredApp();
    device.push.dismissalCount = 0;
    const account = createAccount({ id: '0a000000-0000-4000-8000-000000000002' });
    server.setRoutes({ 'POST /v1/auth/sign-in': { token: 'other-token', account } });
    await signIn('bao@example.com');

    await screen.findByText('All shops');
    expect(screen.queryByText('Mộc Coffee')).toBeNull();
    expect(device.push.dismissalCount).toBe(1);
    expect(device.cacheStorage.values.has(CACHE_KEY)).toBe(false);
  });
});

describe('sign-out', () => {
  const renderProfile = () => renderApp({ route: ['Profile'] });

  async function signOut() {
    await press('Clears saved figures on this phone');
    await press('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });
  }

  test('clears the cache, the images and the stored token', async () => {
    const { device } = await renderProfile();
    device.fileCache.clear.mockClear();
    await signOut();

    expect(device.cacheStorage.values.has(CACHE_KEY)).toBe(false);
    expect(device.fileCache.clear).toHaveBeenCalled();
    await waitFor(() =>
      expect([...device.tokenStorage.values.values()].join()).not.toContain(TOKEN),
    );
  });

  test('works offline and reaches the server when the connection returns', async () => {
    const { device, server, setOnline } = await renderProfile();
    setOnline(false);
    await signOut();
    expect(device.cacheStorage.values.has(CACHE_KEY)).toBe(false);
    expect(server.getRequests(SIGN_OUT_ROUTE)).toHaveLength(0);

    setOnline(true);
    await waitFor(() => expect(server.getRequests(SIGN_OUT_ROUTE)).toHaveLength(1));
    expect(server.getRequests(SIGN_OUT_ROUTE)[0].headers.authorization).toBe(`Bearer ${TOKEN}`);
  });

  test('made offline reaches the server after a restart', async () => {
    const { device, setOnline } = await renderProfile();
    setOnline(false);
    await signOut();
    screen.unmount();
    device.network.set(true);
    const { server } = await renderApp({ device, isSignedIn: false });

    await waitFor(() => expect(server.getRequests(SIGN_OUT_ROUTE)).toHaveLength(1));
  });

  test('drops a response that arrives afterwards', async () => {
    const { runtime, server } = await renderProfile();
    const reply = createDeferredReply();
    server.setRoutes({ [SHOPS_ROUTE]: reply });
    const request = runtime.api.get('/v1/shops');
    await signOut();
    reply.resolve({ shops: [createShop()] });

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  });
});
