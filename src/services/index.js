import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { io } from 'socket.io-client';
import { DatePicker } from './DatePicker';
import { addLinkListener } from './deepLinks';
import { appState, network } from './deviceState';
import { fileCache } from './fileCache';
import { shareFile } from './fileSharing';
import { installation } from './installation';
import { photoLibrary } from './photoLibrary';
import { createPushGateway } from './pushGateway';

const { extra, version } = Constants.expoConfig;

/** @type {import('./types').Services} */
export const deviceServices = {
  config: {
    apiUrl: extra.apiUrl.replace(/\/+$/, ''),
    privacyPolicyUrl: extra.privacyPolicyUrl,
    version,
  },
  tokenStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
  cacheStorage: AsyncStorage,
  fileCache,
  installation,
  createSocket: io,
  network,
  appState,
  getDeviceLanguages: () => getLocales().map(({ languageCode }) => languageCode),
  createPushGateway,
  addLinkListener,
  photoLibrary,
  DatePicker,
  openSettings,
  openUrl: openURL,
  shareFile,
};
