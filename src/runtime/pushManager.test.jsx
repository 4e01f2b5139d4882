import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createFakeDevice,
  createShop,
  createShopId,
  press,
  renderApp,
  SHOP_ID,
  signIn,
} from '../../dev/testing';

const TOKEN_ROUTE = 'PUT /v1/device-token';

const createTap = (targetRef, shopId = SHOP_ID) => ({ type: 'item_cancel', shopId, targetRef });

const waitForRegistration = (server, expectedFields) =>
  waitFor(() => expect(server.getRequests(TOKEN_ROUTE).at(-1).body).toMatchObject(expectedFields));

function createDeviceWithPermission(permission) {
  const device = createFakeDevice();
  device.push.permission = permission;
  return device;
}

describe('registration', () => {
  test('sends the device token with its platform and language', async () => {
    const { device, server } = await renderApp({ language: 'vi' });

    await waitForRegistration(server, { ...device.push.deviceToken, language: 'vi' });
  });

  test('sends a refreshed token', async () => {
    const { device, server } = await renderApp();
    await waitForRegistration(server, device.push.deviceToken);
    device.push.refreshToken('refreshed-token');

    await waitForRegistration(server, { token: 'refreshed-token' });
  });

  test('asks for permission only once the account has a shop', async () => {
    const device = createDeviceWithPermission('undetermined');
    const { emit, server } = await renderApp({ device, shops: [] });
    await screen.findByText('No shops linked');
    expect(device.push.permission).toBe('undetermined');

    server.setRoutes({ 'GET /v1/shops': { shops: [createShop()] } });
    emit('access:change', {});
    await waitForRegistration(server, device.push.deviceToken);
  });

  test('offers Settings when permission is denied', async () => {
    const { device } = await renderApp({
      device: createDeviceWithPermission('denied'),
      route: ['Profile'],
    });
    await press('Open Settings');

    expect(device.openSettings).toHaveBeenCalled();
  });

  test('registers on return from Settings with permission granted', async () => {
    const { device, server, setForeground } = await renderApp({
      device: createDeviceWithPermission('denied'),
      route: ['Profile'],
    });
    await screen.findByText('Notifications are off on this phone');
    setForeground(false);
    device.push.permission = 'granted';
    setForeground(true);

    await waitForRegistration(server, device.push.deviceToken);
    expect(screen.queryByText('Notifications are off on this phone')).toBeNull();
  });

  test('unregisters the token on a sign-out after an offline start', async () => {
    const { device } = await renderApp();
    await waitFor(() => expect(device.push.registeredTokens.size).toBe(1));
    screen.unmount();
    device.network.set(false);
    const { runtime } = await renderApp({ device });
    await act(() => runtime.session.signOut());

    expect(device.push.registeredTokens.size).toBe(0);
  });

  test('unregisters the token on sign-out', async () => {
    const { device, runtime } = await renderApp();
    await waitFor(() => expect(device.push.registeredTokens.size).toBe(1));
    await act(() => runtime.session.signOut());

    expect(device.push.registeredTokens.size).toBe(0);
  });
});

describe('a tap', () => {
  test.each([
    ['activity:pos:7~2', { name: 'Activities', params: { activityId: 'pos:7~2' } }],
    ['inventory:milk', { name: 'Inventory', params: { itemId: 'milk' } }],
    ['table:t1', { name: 'TableDetail', params: { shopId: SHOP_ID, tableId: 't1' } }],
    [`shop:${SHOP_ID}`, { name: 'Tables' }],
  ])('on %s opens its target', async (targetRef, expectedRoute) => {
    const { device, getRoute } = await renderApp();
    act(() => device.push.fireTap(createTap(targetRef)));

    await waitFor(() => expect(getRoute()).toMatchObject(expectedRoute));
  });

  test('builds a back stack that leads to the overview', async () => {
    const { device, runtime } = await renderApp({ route: ['Profile'] });
    act(() => device.push.fireTap(createTap('table:t1')));

    const routeNames = runtime.navigationRef.getRootState().routes.map(({ name }) => name);
    expect(routeNames).toEqual(['ChainOverview', 'Shop', 'TableDetail']);
  });

  test('that starts the app survives a sign-in', async () => {
    const device = createFakeDevice();
    device.push.launchTap = createTap('inventory:milk');
    const { getRoute } = await renderApp({ device, isSignedIn: false });
    await signIn();

    await waitFor(() => expect(getRoute().name).toBe('Inventory'));
  });

  test('for a forbidden shop shows a notice and requests nothing of it', async () => {
    const { device, getRoute, server } = await renderApp();
    act(() => device.push.fireTap(createTap('table:t1', createShopId(2))));

    expect(await screen.findByText('You no longer have access to this shop.')).toBeOnTheScreen();
    expect(getRoute().name).toBe('ChainOverview');
    expect(server.getRequests('GET /v1/shops/.+')).toHaveLength(0);
  });

  test('for a shop that is not cached yet waits for the connection', async () => {
    const { device, getRoute, server, setOnline } = await renderApp({ shops: [] });
    await screen.findByText('No shops linked');
    setOnline(false);
    act(() => device.push.fireTap(createTap('inventory:milk')));
    server.setRoutes({ 'GET /v1/shops': { shops: [createShop()] } });
    setOnline(true);

    await waitFor(() => expect(getRoute().name).toBe('Inventory'));
  });

  test('on a deep link whose shopId names a property of Object shows a notice', async () => {
    const { device } = await renderApp();
    act(() => device.openLink({ shopId: 'constructor', targetRef: '' }));

    expect(await screen.findByText('You no longer have access to this shop.')).toBeOnTheScreen();
  });

  test('on a deep link opens the shop', async () => {
    const { device, getRoute } = await renderApp();
    act(() => device.openLink({ shopId: SHOP_ID, targetRef: '' }));

    await waitFor(() => expect(getRoute().name).toBe('Tables'));
  });
});
