import noop from 'lodash/noop';
import { getAccount, updateAccount } from '../api/account';
import { signOut } from '../api/auth';
import { createApiClient } from '../api/client';
import { startLiveSync } from '../realtime/liveSync';
import { reconcileQueriesWithShops } from '../stores/queryClient';
import { createSessionStorage } from './sessionStorage';

const SIGN_OUT_RETRY_INTERVAL_MS = 30_000;

/** Starts and ends sessions, with everything whose lifetime is a session's. */
export function createSessionManager({ services, api, stores, queryClient, deviceCache, push }) {
  const storage = createSessionStorage(services.tokenStorage);
  let liveSync = null;
  let stopReconciling = noop;
  let signOutRetryTimer = null;
  let isEnding = false;

  async function openSession({ token, account }, isNewSignIn) {
    // Subscribed before the cache, so that a lost shop's data is gone when the cache is written.
    stopReconciling = reconcileQueriesWithShops(queryClient, stores.shops);
    const hasCache = await deviceCache.open(account.id);
    if (!hasCache) await services.imageCache.clear();
    stores.session.setState({ token, account, isNewSignIn, expiredEmail: null });
    liveSync = startLiveSync({
      services,
      api,
      stores,
      queryClient,
      token,
      onSessionExpired: expire,
    });
  }

  function closeSession(expiredEmail = null) {
    liveSync?.stop();
    liveSync = null;
    stopReconciling();
    deviceCache.close();
    stores.session.setState({ token: null, account: null, expiredEmail });
    stores.shops.getState().reset();
    queryClient.clear();
  }

  /** Returns to Sign in and keeps the cache for the same account. */
  async function expire() {
    const { account } = stores.session.getState();
    if (!account || isEnding) return;
    deviceCache.flush();
    closeSession(account.email);
    await storage.removeSession();
  }

  /** Removes the session and everything that it left on the phone. */
  async function erase() {
    closeSession();
    await Promise.all([
      storage.removeSession(),
      deviceCache.clear(),
      services.imageCache.clear(),
      push.unregisterDevice(),
    ]);
  }

  async function sendPendingSignOuts() {
    clearTimeout(signOutRetryTimer);
    if (!stores.connection.getState().isDeviceOnline) return;
    for (const token of await storage.readPendingSignOuts()) {
      try {
        await signOut(createApiClient({ baseURL: services.config.apiUrl, getToken: () => token }));
      } catch (error) {
        if (error.code !== 'session_expired') {
          clearTimeout(signOutRetryTimer);
          signOutRetryTimer = setTimeout(sendPendingSignOuts, SIGN_OUT_RETRY_INTERVAL_MS);
          return;
        }
      }
      await storage.removePendingSignOut(token);
    }
  }

  async function setAccount(account) {
    stores.session.setState({ account });
    await storage.writeSession(stores.session.getState());
  }

  return {
    expire,
    setAccount,
    sendPendingSignOuts,
    checkServer: () => liveSync?.checkServer(),
    refreshShops: () => liveSync?.refreshShops(),
    reconnect: () => liveSync?.reconnect(),

    async restore() {
      const session = await storage.readSession();
      if (session) await openSession(session, false);
      stores.session.setState({ isRestored: true });
    },

    async start(session) {
      await storage.writeSession(session);
      await openSession(session, true);
    },

    async signOut() {
      await storage.addPendingSignOut(stores.session.getState().token);
      await erase();
      sendPendingSignOuts();
    },

    /** Sends a request that revokes the session, whose socket can close before the response. */
    async endWith(sendRequest) {
      isEnding = true;
      try {
        await sendRequest();
        await erase();
      } finally {
        isEnding = false;
      }
    },

    /**
     * Picks up changes from another phone, and sets the language of mail to `language`. On failure
     * the stored account stays, and the next reconnect tries again.
     */
    async syncAccount(language) {
      const heldAccount = stores.session.getState().account;
      if (!heldAccount) return;
      const request =
        heldAccount.language === language ? getAccount(api) : updateAccount(api, { language });
      const account = await request.catch(noop);
      if (account && stores.session.getState().account === heldAccount) await setAccount(account);
    },

    /** Drops every held figure and loads the shops again. */
    discardData() {
      queryClient.clear();
      stores.shops.getState().reset();
      liveSync?.refreshShops();
    },

    stop() {
      clearTimeout(signOutRetryTimer);
      deviceCache.flush();
      closeSession();
    },
  };
}
