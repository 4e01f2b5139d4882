import * as Notifications from 'expo-notifications';
import { createPushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'android', data: 'native-token' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TAP = { type: 'item_cancel', shopId: 'shop-id', targetRef: 'activity:1' };

const gateway = createPushGateway(jest.fn());

function collectLaunchTaps(data) {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const taps = [];
  gateway.addTapListener((tap) => taps.push(tap));
  return taps;
}

test('delivers the tap that started the app, without the keys that Android adds', () => {
  expect(collectLaunchTaps({ ...TAP, 'google.message_id': '1' })).toEqual([TAP]);
});

test('ignores a notification without a target', () => {
  expect(collectLaunchTaps(null)).toEqual([]);
});

test('returns the native token once the Android channel exists', async () => {
  expect(await gateway.getDeviceToken()).toEqual({ token: 'native-token', platform: 'android' });
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.getDevicePushTokenAsync.mock.invocationCallOrder[0],
  );
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await gateway.getPermission()).toBe(expected);
});
