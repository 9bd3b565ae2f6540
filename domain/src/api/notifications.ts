import { defineEndpoints } from './endpoint';
import { limits } from './limits';
import { pagingFields } from './paging';
import { instant, integer, opaqueString, text, uuid } from './primitives';
import {
  extend,
  type Infer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  optionalFields,
} from './shape';

const pushToken = object({ token: opaqueString, platform: oneOf('ios', 'android', 'web') });
export type PushToken = Infer<typeof pushToken>;

/** Names the record that a tap on the notification opens. */
const notificationData = object(
  optionalFields({
    shiftId: uuid,
    documentId: uuid,
    qualificationId: uuid,
    timeOffId: uuid,
    offerId: uuid,
    uncoveredShiftId: uuid,
    screen: oneOf('open-shifts', 'month', 'review', 'time-off'),
  }),
);
export type NotificationData = Infer<typeof notificationData>;

const notificationContent = object({ title: text(), body: text(), data: notificationData });
export type NotificationContent = Infer<typeof notificationContent>;

const inboxNotification = extend(notificationContent, {
  id: uuid,
  createdAt: instant,
  readAt: nullable(instant),
});
export type InboxNotification = Infer<typeof inboxNotification>;

export interface AddressedNotification extends NotificationContent {
  userId: string;
  /** The other people whom the text names. */
  namedUserIds?: string[];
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
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'member',
    summary: "List the caller's messages, newest first.",
    input: object(pagingFields),
    output: list(inboxNotification),
    isPaged: true,
  },
  countUnreadNotifications: {
    method: 'GET',
    path: '/notifications/unread',
    access: 'member',
    summary: "Count the caller's unread messages.",
    output: object({ count: integer() }),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    access: 'member',
    summary: "Mark some of the caller's messages as read, by default all.",
    input: object({ ids: optional(list(uuid, limits.idsPerRequest)) }),
  },
});
