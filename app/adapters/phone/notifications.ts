import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { DeviceNotifications } from '@/ports';
import { NOTIFICATION_CHANNEL_ID, type PushToken } from '@scheduling/domain/api/notifications';

import { toPermission } from './permission';

// Without a handler a push is hidden while the app is open. Android's banner also needs the sound.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android 13 shows no permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
    name: 'Shifts and documents',
    importance: Notifications.AndroidImportance.HIGH,
    // Off by default, and an app cannot change it once the channel exists.
    enableVibrate: true,
  });
}

async function fetchPushToken(devicePushToken?: Notifications.DevicePushToken): Promise<PushToken> {
  // The library reads the project id from `extra.eas.projectId` in the app config.
  const { data: token } = await Notifications.getExpoPushTokenAsync({ devicePushToken });
  return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

export const phoneNotifications: DeviceNotifications = {
  async getPermission() {
    await createChannel();
    return toPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  getPushToken: () => fetchPushToken(),

  onTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener((devicePushToken) => {
      // Fetching the device token again in here would fire this listener in a loop.
      void Promise.allSettled([fetchPushToken(devicePushToken).then(listener)]);
    });
    return () => subscription.remove();
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener(listener);
    return () => subscription.remove();
  },

  onOpen(listener) {
    function reportTap(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    // The tap that started the app, or one made before sign-in.
    reportTap(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
