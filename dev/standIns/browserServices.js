import AsyncStorage from '@react-native-async-storage/async-storage';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { photoLibrary } from '../../src/services/photoLibrary';
import { BrowserDatePicker } from './BrowserDatePicker';
import { openSettings } from './BrowserSettings';
import { requestPermission } from './permissions';

const browserPhotoLibrary = {
  requestPermission: () => requestPermission('photo'),

  async pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (canceled) return null;
    const [{ uri, width, height, file }] = assets;
    return { uri, width, height, byteCount: file.size };
  },

  async resizePhoto(photo, size) {
    const { uri } = await photoLibrary.resizePhoto(photo, size);
    const response = await fetch(uri);
    return { uri, formPart: await response.blob() };
  },
};

// In Chromium, NetInfo ignores the online and offline events.
const browserNetwork = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

async function downloadFile({ name, mimeType, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Replaces the device services that a browser lacks. */
export const browserServices = {
  tokenStorage: AsyncStorage,
  fileCache: { clear: async () => {} },
  installation: { isNew: async () => false, markAsUsed: async () => {} },
  network: browserNetwork,
  photoLibrary: browserPhotoLibrary,
  DatePicker: BrowserDatePicker,
  openSettings,
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  shareFile: downloadFile,
};
