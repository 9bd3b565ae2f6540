import { defineEndpoints } from './endpoint';
import { opaqueString } from './primitives';
import { type Infer, object, oneOf } from './shape';

const pushToken = object({ token: opaqueString, platform: oneOf('ios', 'android', 'web') });
export type PushToken = Infer<typeof pushToken>;

/** Names the record that a tap on the notification opens. */
export interface NotificationData {
  shiftId?: string;
  documentId?: string;
  qualificationId?: string;
}

export interface NotificationContent {
  title: string;
  body: string;
  data: NotificationData;
}

export interface AddressedNotification extends NotificationContent {
  userId: string;
}

/** The Android channel that the app creates and the server names in each push. */
export const NOTIFICATION_CHANNEL_ID = 'shifts';

/** How long a push service keeps a message for a device that is switched off. */
export const PUSH_LIFETIME_SECONDS = 3 * 24 * 60 * 60;

export const notificationEndpoints = defineEndpoints({
  registerPushToken: {
    method: 'PUT',
    path: '/push-token',
    access: 'member',
    summary: "Send the caller's notifications to this device, and no longer anyone else's.",
    input: pushToken,
  },
});
