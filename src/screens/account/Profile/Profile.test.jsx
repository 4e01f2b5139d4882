import { screen, waitFor } from '@testing-library/react-native';
import {
  createChain,
  createErrorReply,
  createShop,
  fillFields,
  press,
  renderApp,
} from '../../../../dev/testing';
import { CACHE_KEY } from '../../../stores/deviceCache';

const renderProfile = (options) => renderApp({ route: ['Profile'], ...options });

test.each(['lan.anh@example.com', 'All alerts on', '1 active · 1 invited', 'QuanLive 1.0.0'])(
  'shows "%s"',
  async (text) => {
    await renderProfile();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('has no owner controls for a manager', async () => {
  const { server } = await renderProfile({ shops: [createShop({ role: 'manager' })] });
  await screen.findByText('All alerts on');

  expect(screen.queryByText('Shops and team')).toBeNull();
  expect(server.getRequests('GET /v1/team')).toHaveLength(0);
});

test("moves a large chain's alerts to their own screen", async () => {
  await renderProfile({ shops: createChain(200) });
  await press(/^Alerts by shop/);

  expect(await screen.findByRole('button', { name: 'Shop 5' })).toBeOnTheScreen();
});

test('opens the configured privacy policy', async () => {
  const { device } = await renderProfile();
  await press('Privacy policy', 'link');

  expect(device.openUrl).toHaveBeenCalledWith('https://example.com/privacy');
});

describe('language', () => {
  async function chooseVietnamese() {
    const app = await renderProfile();
    await press(/^Language/);
    await press('Tiếng Việt', 'radio');
    await screen.findByText('Hồ sơ');
    return app;
  }

  test.each(['PATCH /v1/account', 'PUT /v1/device-token'])('is sent with %s', async (route) => {
    const { server } = await chooseVietnamese();

    await waitFor(() => expect(server.getRequests(route).at(-1).body.language).toBe('vi'));
  });

  test('survives a restart', async () => {
    const { device } = await chooseVietnamese();
    screen.unmount();
    await renderApp({ device });

    expect(screen.getByText('Tất cả quán')).toBeOnTheScreen();
  });
});

test('shows an edited display name on return', async () => {
  const { getRoute } = await renderProfile();
  await press(/^Display name/);
  await fillFields({ 'Display name': 'Minh Thư' });
  await press('Save');

  await waitFor(() => expect(getRoute().name).toBe('Profile'));
  expect(screen.getByRole('button', { name: /Minh Thư/ })).toBeOnTheScreen();
});

describe('changing the password', () => {
  const PASSWORD_ROUTE = 'PUT /v1/account/password';

  async function changePassword(routes) {
    const app = await renderProfile({ routes });
    await press('Change password');
    await fillFields({ 'Current password': 'old password', 'New password': 'new password' });
    await press('Save');
    return app;
  }

  test('sends both passwords and confirms', async () => {
    const { server } = await changePassword();

    expect(await screen.findByText('Password changed.')).toBeOnTheScreen();
    expect(server.getRequests(PASSWORD_ROUTE)[0].body).toEqual({
      currentPassword: 'old password',
      newPassword: 'new password',
    });
  });

  test('stays signed in after a wrong current password', async () => {
    const { getRoute } = await changePassword({
      [PASSWORD_ROUTE]: createErrorReply(403, 'wrong_password'),
    });

    expect(await screen.findByText('That is not your current password.')).toBeOnTheScreen();
    expect(getRoute().name).toBe('ChangePassword');
  });
});

describe('deleting the account', () => {
  const DELETION_ROUTE = 'POST /v1/account/deletion';

  async function deleteAccount() {
    await press('Delete account');
    await fillFields({ Password: 'correct horse' });
    await press('Delete my account');
  }

  test('clears the phone even when the socket is refused before the response', async () => {
    const { device, runtime, server } = await renderProfile();
    server.setRoutes({ [DELETION_ROUTE]: () => runtime.session.expire() });
    await deleteAccount();

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(device.cacheStorage.values.has(CACHE_KEY)).toBe(false);
  });

  test('tells a last owner which shops need another owner', async () => {
    const reply = createErrorReply(409, 'last_owner', { shopNames: ['Mộc Coffee', 'Bếp Nhà'] });
    await renderProfile({ routes: { [DELETION_ROUTE]: reply } });
    await deleteAccount();

    expect(
      await screen.findByText(/Have another owner link Mộc Coffee, Bếp Nhà first/),
    ).toBeOnTheScreen();
  });
});
