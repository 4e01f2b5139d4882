import { createStore } from 'zustand';

export const createConnectionStore = () =>
  createStore(() => ({
    isDeviceOnline: true,
    isServerReachable: true,
    // False while the summaries come from the cache or from before a long pause.
    hasCurrentShops: false,
    isReconnecting: false,
  }));

/** @returns {'offline' | 'unreachable' | 'reconnecting' | 'connecting' | 'live'} */
export function getConnectionStatus(state) {
  if (!state.isDeviceOnline) return 'offline';
  if (!state.isServerReachable) return 'unreachable';
  if (state.isReconnecting) return 'reconnecting';
  return state.hasCurrentShops ? 'live' : 'connecting';
}

export const isDisconnected = (status) => status === 'offline' || status === 'unreachable';
