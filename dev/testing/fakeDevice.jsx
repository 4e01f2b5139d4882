import { Button } from '../../src/components';
import { createFakePushGateway } from '../standIns/fakePushGateway';

function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    removeItem: async (key) => void values.delete(key),
  };
}

function createSignal(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    set(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      if (value !== initialValue) listener(value);
      return () => listeners.delete(listener);
    },
  };
}

/** A phone in memory. Pass the same one to `renderApp` again to restart the app on it. */
export function createFakeDevice({ language = 'en' } = {}) {
  const push = createFakePushGateway();
  const links = createSignal(null);
  const device = {
    push,
    // The days that the date picker returns, in order.
    pickedDays: [],
    tokenStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    fileCache: { clear: jest.fn(async () => {}) },
    installation: { isNew: jest.fn(async () => false), markAsUsed: jest.fn(async () => {}) },
    network: createSignal(true),
    appState: createSignal(true),
    getDeviceLanguages: () => [language],
    createPushGateway: push.connect,
    addLinkListener: links.subscribe,
    openLink: links.set,
    photoLibrary: {
      requestPermission: jest.fn(async () => 'granted'),
      pickPhoto: jest.fn(async () => ({
        uri: 'file:///photo.heic',
        width: 3000,
        height: 3000,
        byteCount: 2_000_000,
      })),
      resizePhoto: jest.fn(async () => ({ uri: 'file:///photo.jpg', formPart: 'resized-jpeg' })),
    },
    DatePicker: jest.fn(({ title, day, onConfirm }) => (
      <Button
        label={`Pick: ${title}`}
        onPress={() => onConfirm(device.pickedDays.shift() ?? day)}
      />
    )),
    openSettings: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
  };
  return device;
}
