import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { deviceServices } from '../src/services';
import { browserServices } from './standIns/browserServices';
import { BrowserSettings } from './standIns/BrowserSettings';
import { keepCoveredScreenLayout } from './standIns/coveredScreens';
import { createFakePushGateway } from './standIns/fakePushGateway';
import { PushBanner } from './standIns/PushBanner';
import { getPermission, requestPermission } from './standIns/permissions';

const isBrowser = Platform.OS === 'web';
if (isBrowser) keepCoveredScreenLayout();

// Expo Go has no native push token, so phones use the fake gateway too.
const pushGateway = createFakePushGateway(
  isBrowser && {
    getPermission: async () => getPermission('push'),
    requestPermission: () => requestPermission('push'),
  },
);

const services = {
  ...deviceServices,
  ...(isBrowser && browserServices),
  createPushGateway: pushGateway.connect,
};

registerRootComponent(() =>
  createElement(
    App,
    { services },
    createElement(PushBanner, { pushGateway }),
    isBrowser && createElement(BrowserSettings),
  ),
);
