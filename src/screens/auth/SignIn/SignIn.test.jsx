import { fireEvent, screen } from '@testing-library/react-native';
import {
  createAccount,
  createDeferredReply,
  createErrorReply,
  fillFields,
  press,
  renderApp,
  signIn,
  TOKEN,
} from '../../../../dev/testing';

const SIGN_IN_ROUTE = 'POST /v1/auth/sign-in';

const renderSignIn = (options) => renderApp({ isSignedIn: false, ...options });

test('opens Chain overview and sends the token with later requests', async () => {
  const { server } = await renderSignIn();
  await signIn();

  expect(await screen.findByText('Mộc Coffee')).toBeOnTheScreen();
  expect(server.getRequests('GET /v1/shops').at(-1).headers.authorization).toBe(`Bearer ${TOKEN}`);
});

test('opens Link shop above the empty overview when the account has no shops', async () => {
  await renderSignIn({ shops: [] });
  await signIn();

  expect(await screen.findByText('Enter the pairing code')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByText('No shops linked')).toBeOnTheScreen();
});

test('trims the e-mail and leaves the password as typed', async () => {
  const { server } = await renderSignIn();
  await fillFields({ 'E-mail': ' lan.anh@example.com ', Password: ' pass phrase ' });
  await press('Sign in');

  await screen.findByText('All shops');
  expect(server.getRequests(SIGN_IN_ROUTE)[0].body).toEqual({
    email: 'lan.anh@example.com',
    password: ' pass phrase ',
  });
});

test('shows each invalid field its own error without a request', async () => {
  const { server } = await renderSignIn();
  await fillFields({ 'E-mail': 'lan.anh', Password: 'short' });
  await press('Sign in');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(screen.getByText('A password has at least 8 characters.')).toBeOnTheScreen();
  expect(server.getRequests(SIGN_IN_ROUTE)).toHaveLength(0);
});

test('keeps the typed e-mail after wrong credentials', async () => {
  await renderSignIn({ routes: { [SIGN_IN_ROUTE]: createErrorReply(401, 'invalid_credentials') } });
  await signIn();

  expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('lan.anh@example.com');
});

test('says how long to wait when rate limited', async () => {
  const reply = createErrorReply(429, 'rate_limited', {}, { 'Retry-After': '130' });
  await renderSignIn({ routes: { [SIGN_IN_ROUTE]: reply } });
  await signIn();

  expect(await screen.findByText('Try again in 3 min.')).toBeOnTheScreen();
});

test('succeeds on a second attempt after the server was unreachable', async () => {
  const { server } = await renderSignIn();
  server.isReachable = false;
  await signIn();
  await screen.findByText("Can't reach the server");

  server.isReachable = true;
  await press('Sign in');
  expect(await screen.findByText('All shops')).toBeOnTheScreen();
});

test('submits once when the return key follows the button', async () => {
  const reply = createDeferredReply();
  const { server } = await renderSignIn({ routes: { [SIGN_IN_ROUTE]: reply } });
  await signIn();
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await screen.findByRole('button', { name: 'Sign in', busy: true });
  reply.resolve({ token: TOKEN, account: createAccount() });

  await screen.findByText('All shops');
  expect(server.getRequests(SIGN_IN_ROUTE)).toHaveLength(1);
});

test('reveals the password on request', async () => {
  await renderSignIn();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await press('Show characters');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('follows a Vietnamese device', async () => {
  await renderSignIn({ language: 'vi' });

  expect(screen.getByRole('button', { name: 'Đăng nhập' })).toBeOnTheScreen();
});
