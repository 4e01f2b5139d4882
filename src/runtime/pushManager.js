import noop from 'lodash/noop';
import { createStore } from 'zustand';
import { saveDeviceToken } from '../api/notifications';

/** Keeps the device's push token registered for the session, and holds a tap until it is opened. */
export function createPushManager({ services, api, stores, i18n }) {
  const store = createStore(() => ({ permission: null, pendingTap: null }));
  const gateway = services.createPushGateway((token, platform) =>
    saveDeviceToken(api, { token, platform, language: i18n.language }),
  );
  const setPendingTap = (tap) =>
    store.setState({ pendingTap: { ...tap, listCount: stores.shops.getState().listCount } });
  let deviceToken = null;
  let registrationKey = null;
  let hasRequestedPermission = false;

  async function registerToken({ token, platform }) {
    const sessionToken = stores.session.getState().token;
    const key = [sessionToken, token, i18n.language].join();
    if (!sessionToken || key === registrationKey) return;
    deviceToken = token;
    registrationKey = key;
    try {
      await gateway.register(token, platform);
    } catch {
      // The next reconnect or return to the foreground tries again.
      registrationKey = null;
    }
  }

  async function requestPermission() {
    hasRequestedPermission = true;
    await gateway.requestPermission();
    await registerDevice();
  }

  /** Asks for permission once the account has a shop, then registers the device's token. */
  async function registerDevice() {
    if (stores.shops.getState().shopIds.length === 0) return;
    const permission = await gateway.getPermission();
    store.setState({ permission });
    if (permission === 'undetermined' && !hasRequestedPermission) await requestPermission();
    // A phone without a push service has no token, and the app works without pushes.
    if (permission === 'granted') await gateway.getDeviceToken().then(registerToken, noop);
  }

  return {
    store,
    dismissNotifications: gateway.dismissNotifications,
    registerDevice,
    requestPermission,
    async unregisterDevice() {
      store.setState({ pendingTap: null });
      // The server also drops the token with the session, so a failure here is harmless.
      gateway.unregister(deviceToken).catch(noop);
      deviceToken = null;
    },
    /** Listens for taps, deep links and new tokens. Returns the functions that unsubscribe. */
    subscribe: () => [
      gateway.addTapListener(setPendingTap),
      services.addLinkListener(setPendingTap),
      gateway.addTokenListener(registerToken),
    ],
  };
}
