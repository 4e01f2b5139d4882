import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { useRuntime } from '../../src/runtime/RuntimeContext';
import { SESSION_KEY } from '../../src/runtime/sessionStorage';
import { startApiServer } from './apiServer';
import { getContractViolations } from './contract';
import { createFakeDevice } from './fakeDevice';
import { createFakeEmitter } from './fakeEmitter';
import { defaultRoutes } from './fixtures';
import { createAccount, TOKEN } from './fixtures/account';

const servers = [];

afterEach(async () => {
  const stoppedServers = servers.splice(0);
  await Promise.all(stoppedServers.map((server) => server.stop()));
  const exchanges = stoppedServers.flatMap((server) => server.exchanges);
  expect(exchanges.flatMap(getContractViolations)).toEqual([]);
});

function RuntimeProbe({ onRuntime }) {
  onRuntime(useRuntime());
  return null;
}

/**
 * Renders the whole app on a fake device, against the in-memory API server and the fake emitter.
 * After the test, every request and response is checked against the server's OpenAPI document.
 *
 * @param {object} [options]
 * @param {object[]} [options.shops] The response of `GET /v1/shops`.
 * @param {object} [options.routes] Routes that replace or add to the default fixtures.
 * @param {[string, object?]} [options.route] A route to open above Chain overview.
 */
export async function renderApp({
  shops,
  routes,
  route,
  language,
  isSignedIn = true,
  device = createFakeDevice({ language }),
} = {}) {
  const server = await startApiServer({
    ...defaultRoutes,
    ...(shops && { 'GET /v1/shops': { shops } }),
    ...routes,
  });
  servers.push(server);
  const emitter = createFakeEmitter();
  if (isSignedIn) {
    device.tokenStorage.values.set(
      SESSION_KEY,
      JSON.stringify({ token: TOKEN, account: createAccount() }),
    );
  }
  const services = {
    ...device,
    config: {
      apiUrl: server.url,
      privacyPolicyUrl: 'https://example.com/privacy',
      version: '1.0.0',
    },
    createSocket: emitter.createSocket,
  };

  let runtime;
  render(
    <App services={services}>
      <RuntimeProbe onRuntime={(value) => (runtime = value)} />
    </App>,
  );
  await waitFor(() => expect(runtime.navigationRef.isReady()).toBe(true));

  const app = {
    device,
    emitter,
    runtime,
    server,
    emit: (eventName, payload) => act(() => void emitter.emit(eventName, payload)),
    setOnline: (isOnline) => act(() => device.network.set(isOnline)),
    setForeground: (isForeground) => act(() => device.appState.set(isForeground)),
    getRoute: () => runtime.navigationRef.getCurrentRoute(),
    navigate: (name, params) =>
      waitFor(() => {
        expect(runtime.stores.shops.getState().isLoaded).toBe(true);
        act(() => runtime.navigationRef.navigate(name, params));
      }),
  };
  if (route) await app.navigate(...route);
  return app;
}

// These helpers act inside waitFor, which also covers the updates that follow in microtasks.

/** Waits for the control with this accessible name, and presses it. */
export async function press(name, role = 'button') {
  await waitFor(() => void fireEvent.press(screen.getByRole(role, { name })));
}

/** Types into each field, by its label. */
export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await waitFor(() => void fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

/** Submits the Sign in form. */
export async function signIn(email = createAccount().email) {
  await fillFields({ 'E-mail': email, Password: 'correct horse' });
  await press('Sign in');
}
