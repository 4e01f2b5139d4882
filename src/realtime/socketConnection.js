const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// A drop shorter than this is not shown.
const RECONNECTING_DELAY_MS = 3000;

/** Exponential backoff with jitter, so that phones do not all return to a restarted server at once. */
export function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Keeps `socket` connected between `open` and `close`. Retries are scheduled here, because
 * socket.io-client does not retry after a refusal or a server-side disconnect.
 */
export function createSocketConnection(socket, { onConnect, onFailure, onReconnectingChange }) {
  let isOpen = false;
  let isAttempting = false;
  let failureCount = 0;
  let retryTimer = null;
  let reconnectingTimer = null;

  function resetRetries() {
    isAttempting = false;
    clearTimeout(retryTimer);
    clearTimeout(reconnectingTimer);
    reconnectingTimer = null;
    failureCount = 0;
    onReconnectingChange(false);
  }

  function scheduleReconnectingNotice() {
    reconnectingTimer ??= setTimeout(() => onReconnectingChange(true), RECONNECTING_DELAY_MS);
  }

  function attemptConnection() {
    isAttempting = true;
    socket.connect();
  }

  function scheduleRetry() {
    isAttempting = false;
    if (!isOpen) return;
    scheduleReconnectingNotice();
    clearTimeout(retryTimer);
    retryTimer = setTimeout(attemptConnection, getRetryDelayMs(failureCount));
    failureCount += 1;
  }

  socket.on('connect', () => {
    resetRetries();
    onConnect();
  });
  socket.on('disconnect', scheduleRetry);
  socket.on('connect_error', (error) => {
    scheduleRetry();
    if (isOpen) onFailure(error);
  });

  return {
    /** Connects at once, without waiting for a scheduled retry. */
    open() {
      isOpen = true;
      // A second connect() during the handshake would send a second CONNECT packet.
      if (socket.connected || isAttempting) return;
      clearTimeout(retryTimer);
      scheduleReconnectingNotice();
      attemptConnection();
    },
    close() {
      isOpen = false;
      resetRetries();
      socket.disconnect();
    },
  };
}
