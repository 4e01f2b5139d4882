import { createNavigationContainerRef } from '@react-navigation/native';
import { createApiClient } from '../api/client';
import { createI18n, selectLanguage } from '../locales';
import { createConnectionStore, getConnectionStatus } from '../stores/connectionStore';
import { createDeviceCache } from '../stores/deviceCache';
import { createNoticeStore } from '../stores/noticeStore';
import { createPreferencesStore } from '../stores/preferencesStore';
import { createQueryClient } from '../stores/queryClient';
import { createSessionStore } from '../stores/sessionStore';
import { createShopsStore } from '../stores/shopsStore';
import { createPushManager } from './pushManager';
import { createSessionManager } from './sessionManager';

/**
 * Builds the app's state and its connections to the outside from `services`.
 *
 * @param {import('../services/types').Services} services
 */
export function createRuntime(services) {
  const stores = {
    connection: createConnectionStore(),
    notice: createNoticeStore(),
    preferences: createPreferencesStore(services.cacheStorage),
    session: createSessionStore(),
    shops: createShopsStore(),
  };
  const getLanguage = () =>
    selectLanguage([stores.preferences.getState().language, ...services.getDeviceLanguages()]);

  const i18n = createI18n(getLanguage());
  const queryClient = createQueryClient();
  const api = createApiClient({
    baseURL: services.config.apiUrl,
    getToken: () => stores.session.getState().token,
    onError: handleApiError,
  });
  const deviceCache = createDeviceCache({
    storage: services.cacheStorage,
    appVersion: services.config.version,
    shopsStore: stores.shops,
    queryClient,
  });
  const push = createPushManager({ services, api, stores, i18n });
  const session = createSessionManager({ services, api, stores, queryClient, deviceCache, push });

  function handleApiError(error) {
    if (error.code === 'session_expired') session.expire();
    if (error.code === 'shop_not_found') session.refreshShops();
    if (error.isServerUnreachable) session.checkServer();
  }

  function syncSettings() {
    session.syncAccount(i18n.language);
    push.registerDevice();
  }

  function applyLanguage() {
    if (getLanguage() === i18n.language) return;
    i18n.changeLanguage(getLanguage());
    syncSettings();
  }

  function handleConnectionChange(state, previous) {
    if (state.isDeviceOnline && !previous.isDeviceOnline) session.sendPendingSignOuts();
    const hasBecomeLive =
      getConnectionStatus(state) === 'live' && getConnectionStatus(previous) !== 'live';
    if (hasBecomeLive) syncSettings();
  }

  function handleShopsChange({ isLoaded, shopIds, shopsById }, previous) {
    if (!isLoaded || !previous.isLoaded || shopIds === previous.shopIds) return;
    push.registerDevice();
    // The image cache has no index by shop, so a lost shop's photos go with all the others.
    if (previous.shopIds.some((id) => !(id in shopsById))) services.fileCache.clear();
  }

  function handleAppStateChange(isForeground) {
    if (!isForeground) {
      deviceCache.flushWrites();
      return;
    }
    // The language and the notification permission may have changed in the phone's settings.
    applyLanguage();
    push.registerDevice();
  }

  /** Restores the stored session and returns a function that stops the runtime. */
  function start() {
    const subscriptions = [
      stores.preferences.subscribe(applyLanguage),
      stores.connection.subscribe(handleConnectionChange),
      stores.shops.subscribe(handleShopsChange),
      services.network.subscribe((isDeviceOnline) =>
        stores.connection.setState({ isDeviceOnline }),
      ),
      services.appState.subscribe(handleAppStateChange),
      ...push.subscribe(),
    ];
    stores.preferences.persist.rehydrate().then(session.restore).then(session.sendPendingSignOuts);

    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      session.stop();
    };
  }

  const navigationRef = createNavigationContainerRef();
  return { services, api, i18n, navigationRef, queryClient, stores, push, session, start };
}
