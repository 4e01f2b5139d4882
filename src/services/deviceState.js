import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The app checks its own server, so NetInfo's periodic request to a third party is switched off.
configure({ reachabilityShouldRun: () => false });

export const appState = {
  subscribe(listener) {
    // iOS reports "inactive" under a system dialog, while the app is still visible.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};

export const network = {
  subscribe(listener) {
    const subscriptions = [
      // `isConnected` is null while the state is unknown.
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
      // iOS does not report a change that happened while the app was in the background.
      appState.subscribe((isForeground) => isForeground && refresh()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  },
};
