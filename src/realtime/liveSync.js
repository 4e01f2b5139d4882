import { listShops } from '../api/shops';
import { createShopEventHandlers } from './shopEvents';
import { createSocketConnection } from './socketConnection';

const RETRY_INTERVAL_MS = 10_000;
const CLOCK_INTERVAL_MS = 15_000;
// Shops send a heartbeat every 30 s, so an older summary is not presented as live.
const MAX_SUMMARY_AGE_MS = 60_000;

/**
 * Keeps one session's data current. It owns the socket, which is open while the app is in the
 * foreground and the phone is online. The list of shops doubles as the check of the server.
 */
export function startLiveSync({ services, api, stores, queryClient, token, onSessionExpired }) {
  const { connection: connectionStore, shops: shopsStore } = stores;
  let isActive = false;
  let isForeground = true;
  let shopsRequest = null;
  let retryTimer = null;

  /** Fetches the list of shops. A newer call replaces one in flight, whose list may be outdated. */
  async function refreshShops() {
    clearTimeout(retryTimer);
    shopsRequest?.abort();
    const request = new AbortController();
    shopsRequest = request;
    try {
      const { shops } = await listShops(api, request.signal);
      const wasUnreachable = !connectionStore.getState().isServerReachable;
      shopsStore.getState().setShops(shops);
      connectionStore.setState({ isServerReachable: true, hasCurrentShops: true });
      if (wasUnreachable) queryClient.invalidateQueries();
    } catch (error) {
      if (error.code === 'cancelled' || !isActive) return;
      shopsStore.setState({ loadError: error });
      connectionStore.setState({ isServerReachable: !error.isServerUnreachable });
      retryTimer = setTimeout(refreshShops, RETRY_INTERVAL_MS);
    } finally {
      if (shopsRequest === request) shopsRequest = null;
    }
  }

  function checkServer() {
    if (isActive && !shopsRequest) refreshShops();
  }

  function refreshAll() {
    queryClient.invalidateQueries();
    return refreshShops();
  }

  const socket = services.createSocket(services.config.apiUrl, {
    auth: { token },
    autoConnect: false,
    forceNew: true,
    reconnection: false,
    transports: ['websocket'],
  });
  const { handlers, cancelBatch } = createShopEventHandlers({ shopsStore, queryClient });
  Object.entries(handlers).forEach(([eventName, handler]) => socket.on(eventName, handler));
  socket.on('access:change', refreshAll);

  const socketConnection = createSocketConnection(socket, {
    onConnect: refreshAll,
    onFailure: (error) =>
      error.message === 'session_expired' ? onSessionExpired() : checkServer(),
    onReconnectingChange: (isReconnecting) => connectionStore.setState({ isReconnecting }),
  });

  function resumeSync() {
    isActive = true;
    const { updatedAt, updateClock } = shopsStore.getState();
    updateClock();
    if (Date.now() - updatedAt > MAX_SUMMARY_AGE_MS) {
      connectionStore.setState({ hasCurrentShops: false });
    }
    socketConnection.open();
    return refreshAll();
  }

  function pauseSync() {
    isActive = false;
    clearTimeout(retryTimer);
    shopsRequest?.abort();
    socketConnection.close();
  }

  function updateActivity() {
    const shouldBeActive = isForeground && connectionStore.getState().isDeviceOnline;
    if (shouldBeActive && !isActive) resumeSync();
    if (!shouldBeActive && isActive) pauseSync();
  }

  const clockTimer = setInterval(shopsStore.getState().updateClock, CLOCK_INTERVAL_MS);
  const subscriptions = [
    connectionStore.subscribe(updateActivity),
    services.appState.subscribe((isNowForeground) => {
      isForeground = isNowForeground;
      shopsStore.getState().updateClock();
      updateActivity();
    }),
  ];
  updateActivity();

  return {
    checkServer,
    refreshShops: () => isActive && refreshShops(),
    reconnect: () => isActive && resumeSync(),
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearInterval(clockTimer);
      pauseSync();
      cancelBatch();
      connectionStore.setState({ isServerReachable: true, hasCurrentShops: false });
    },
  };
}
