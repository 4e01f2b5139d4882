import AsyncStorage from '@react-native-async-storage/async-storage';

const MARKER_KEY = 'installed';

/** An uninstall removes AsyncStorage but not the iOS keychain, so a marker there tells them apart. */
export const installation = {
  isNew: async () => (await AsyncStorage.getItem(MARKER_KEY)) === null,
  markAsUsed: () => AsyncStorage.setItem(MARKER_KEY, 'true'),
};
