import { screen } from '@testing-library/react-native';
import { fillFields, press, renderApp } from '../../../../dev/testing';

const NEUTRAL_MESSAGE = 'If this e-mail is registered, a link has been sent.';

async function renderForgotPassword() {
  const app = await renderApp({ isSignedIn: false });
  await fillFields({ 'E-mail': 'nobody@example.com' });
  await press('Forgot password?');
  return app;
}

test('requests a link for the e-mail from Sign in and shows the neutral message', async () => {
  const { server } = await renderForgotPassword();
  await press('Send reset link');

  expect(await screen.findByText(NEUTRAL_MESSAGE)).toBeOnTheScreen();
  expect(server.getRequests('POST /v1/auth/forgot-password')[0].body).toEqual({
    email: 'nobody@example.com',
  });
});

test('does not claim to have sent a link when the request fails', async () => {
  const { server } = await renderForgotPassword();
  server.isReachable = false;
  await press('Send reset link');

  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  expect(screen.queryByText(NEUTRAL_MESSAGE)).toBeNull();
});
