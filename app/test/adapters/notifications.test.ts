import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { phoneNotifications } from '../../adapters/phone/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ type: 'expo', data: 'ExponentPushToken[a]' })),
  addPushTokenListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall;

test('a push in the foreground shows a banner with sound', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['askable', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('the permission is %s for %j', async (expected, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await phoneNotifications.getPermission()).toBe(expected);
});

test('only Android has a vibrating channel by the time of the prompt', async () => {
  let channelsAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelsAtPrompt = [...Notifications.setNotificationChannelAsync.mock.calls];
    return { granted: true };
  });

  await phoneNotifications.requestPermission();

  const channel = ['shifts', { importance: 6, enableVibrate: true }];
  expect(channelsAtPrompt).toMatchObject(Platform.OS === 'android' ? [channel] : []);
});

test('a changed native token is exchanged without fetching it again', async () => {
  const devicePushToken = { type: Platform.OS, data: 'native-token' };
  const changedToken = new Promise((resolve) => phoneNotifications.onTokenChange(resolve));

  const [reportNativeToken] = Notifications.addPushTokenListener.mock.lastCall;
  reportNativeToken(devicePushToken);

  expect(await changedToken).toEqual({ token: 'ExponentPushToken[a]', platform: Platform.OS });
  expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({ devicePushToken });
});

test('the tap that started the app is reported once', () => {
  let lastResponse = { notification: { request: { content: { data: { shiftId: '1' } } } } };
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  const listener = jest.fn();

  phoneNotifications.onOpen(listener);
  phoneNotifications.onOpen(listener);

  expect(listener.mock.calls).toEqual([[{ shiftId: '1' }]]);
});
