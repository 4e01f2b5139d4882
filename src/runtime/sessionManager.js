import noop from 'lodash/noop';
import { getAccount, updateAccount } from '../api/account';
import { signOut } from '../api/auth';
import { createApiClient } from '../api/client';
import { startLiveSync } from '../realtime/liveSync';
import { reconcileQueriesWithShops } from '../stores/queryReconciliation';
import { createSessionStorage } from './sessionStorage';

const SIGN_OUT_RETRY_INTERVAL_MS = 30_000;

/** Starts and ends sessions, with everything whose lifetime is a session's. */
export function createSessionManager({ services, api, stores, queryClient, deviceCache, push }) {
  const storage = createSessionStorage(services.tokenStorage);
  let liveSync = null;
  let stopReconciling = noop;
  let signOutRetryTimer = null;
  let isEnding = false;

  /** Removes what a user leaves outside the device cache. A failure does not block the session. */
  const clearUserContent = () =>
    Promise.allSettled([services.fileCache.clear(), push.dismissNotifications()]);

  async function openSession({ token, account }, isNewSignIn) {
    // Subscribed before the cache, so that a lost shop's data is gone when the cache is written.
    stopReconciling = reconcileQueriesWithShops(queryClient, stores.shops);
    const hasCache = await deviceCache.open(account.id);
    if (!hasCache) await clearUserContent();
    stores.session.setState({ token, account, isNewSignIn, expiredEmail: null });
    liveSync = startLiveSync({
      services,
      api,
      stores,
      queryClient,
      token,
      onSessionExpired: expireSession,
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
  async function expireSession() {
    const { account } = stores.session.getState();
    if (!account || isEnding) return;
    deviceCache.flushWrites();
    closeSession(account.email);
    await storage.removeSession();
  }

  /** Removes the session and everything that it left on the phone. */
  async function eraseSession() {
    closeSession();
    await Promise.all([
      storage.removeSession(),
      deviceCache.clear(),
      clearUserContent(),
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
    expire: expireSession,
    setAccount,
    sendPendingSignOuts,
    checkServer: () => liveSync?.checkServer(),
    refreshShops: () => liveSync?.refreshShops(),
    reconnect: () => liveSync?.reconnect(),

    async restore() {
      const session = await storage.readSession();
      if (session && (await services.installation.isNew())) {
        await storage.addPendingSignOut(session.token);
        await storage.removeSession();
      } else if (session) {
        await openSession(session, false);
      }
      stores.session.setState({ isRestored: true });
    },

    async start(session) {
      await services.installation.markAsUsed();
      await storage.writeSession(session);
      await openSession(session, true);
    },

    async signOut() {
      await storage.addPendingSignOut(stores.session.getState().token);
      await eraseSession();
      sendPendingSignOuts();
    },

    /** Sends a request that revokes the session, whose socket can close before the response. */
    async endWith(sendRequest) {
      isEnding = true;
      try {
        await sendRequest();
        await eraseSession();
      } finally {
        isEnding = false;
      }
    },

    /**
     * Picks up changes from another phone, and sets the language of mail to `language`. On failure
     * the stored account stays, and the next reconnect tries again.
     */
    async syncAccount(language) {
      const cachedAccount = stores.session.getState().account;
      if (!cachedAccount) return;
      const request =
        cachedAccount.language === language ? getAccount(api) : updateAccount(api, { language });
      const account = await request.catch(noop);
      if (account && stores.session.getState().account === cachedAccount) await setAccount(account);
    },

    /** Drops every cached figure and loads the shops again. */
    discardData() {
      queryClient.clear();
      stores.shops.getState().reset();
      deviceCache.removeSnapshot();
      liveSync?.refreshShops();
    },

    stop() {
      clearTimeout(signOutRetryTimer);
      deviceCache.flushWrites();
      closeSession();
    },
  };
}
