import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The app checks its own server, so NetInfo's periodic request to a third party is switched off.
configure({ reachabilityShouldRun: () => false });

export const network = {
  // `isConnected` is null while the state is unknown.
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};

export const appState = {
  subscribe(listener) {
    // iOS reports "inactive" under a system dialog, while the app is still visible.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
