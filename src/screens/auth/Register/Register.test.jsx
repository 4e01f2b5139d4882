import { screen } from '@testing-library/react-native';
import { createErrorReply, fillFields, press, renderApp } from '../../../../dev/testing';

const REGISTER_ROUTE = 'POST /v1/auth/register';
const FIELDS = {
  'Display name': ' Lan Anh ',
  'E-mail': 'lan.anh@example.com',
  Password: 'correct horse',
};

async function renderRegister(routes) {
  const app = await renderApp({ isSignedIn: false, shops: [], routes });
  await press('Create an account');
  return app;
}

test('creates the account in the current language and leads to Link shop', async () => {
  const { server } = await renderRegister();
  await fillFields(FIELDS);
  await press('Create account');

  expect(await screen.findByText('Enter the pairing code')).toBeOnTheScreen();
  expect(server.getRequests(REGISTER_ROUTE)[0].body).toEqual({
    displayName: 'Lan Anh',
    email: 'lan.anh@example.com',
    password: 'correct horse',
    language: 'en',
  });
});

test('refuses a name of only spaces', async () => {
  await renderRegister();
  await fillFields({ ...FIELDS, 'Display name': '   ' });
  await press('Create account');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
});

test('says that the e-mail is taken', async () => {
  await renderRegister({ [REGISTER_ROUTE]: createErrorReply(409, 'email_taken') });
  await fillFields(FIELDS);
  await press('Create account');

  expect(
    await screen.findByText('This e-mail already has an account. Sign in instead.'),
  ).toBeOnTheScreen();
});

test('asks before typed text is lost', async () => {
  const { getRoute } = await renderRegister();
  await fillFields(FIELDS);
  await press('Back');
  expect(getRoute().name).toBe('Register');

  await press('Discard');
  expect(getRoute().name).toBe('SignIn');
});
