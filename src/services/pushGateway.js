import * as Notifications from 'expo-notifications';

const convertToken = ({ data, type }) => ({ token: data, platform: type });

// Android 13 shows the permission prompt only once a channel exists. This does nothing on iOS.
const createChannel = () =>
  Notifications.setNotificationChannelAsync('default', {
    name: 'QuanLive',
    importance: Notifications.AndroidImportance.HIGH,
  });

/**
 * @param saveToken Stores a device token on the server.
 * @returns {import('./types').PushGateway}
 */
export function createPushGateway(saveToken) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await createChannel();
      await Notifications.requestPermissionsAsync();
    },

    async getDeviceToken() {
      await createChannel();
      return convertToken(await Notifications.getDevicePushTokenAsync());
    },

    register: saveToken,

    unregister: Notifications.unregisterForNotificationsAsync,

    dismissNotifications: Notifications.dismissAllNotificationsAsync,

    addTokenListener(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(convertToken(token)),
      );
      return () => subscription.remove();
    },

    addTapListener(listener) {
      function handleResponse(response) {
        // Otherwise the same tap is delivered again when the app's root remounts.
        Notifications.clearLastNotificationResponse();
        const { type, shopId, targetRef } = response.notification.request.content.data ?? {};
        if (shopId && targetRef) listener({ type, shopId, targetRef });
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
