import { scheduleNotificationAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhonePorts } from '@scheduling/app/adapters/phone/phone-ports';
import { readServerOrigin } from '@scheduling/app/adapters/phone/server-origin';
import { startApp } from '@scheduling/app/src/start-app';
import { NOTIFICATION_CHANNEL_ID } from '@scheduling/domain/api/notifications';

import { withLocalNotifier } from './device/local-notifier';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';

startApp(
  withLocalNotifier(createPhonePorts(readServerOrigin()), platform, ({ title, body, data }) =>
    scheduleNotificationAsync({
      content: { title, body, data: { ...data }, sound: true },
      trigger: platform === 'android' ? { channelId: NOTIFICATION_CHANNEL_ID } : null,
    }),
  ),
);
