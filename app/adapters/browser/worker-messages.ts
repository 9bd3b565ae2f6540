import type { NotificationData } from '@scheduling/domain/api/notifications';

/** What the service worker posts to open pages. */
export type WorkerMessage = { type: 'received' } | { type: 'opened'; data: NotificationData };

/** Carries a notification's data, as a query string, into a window that the worker opens. */
export const OPENED_NOTIFICATION_PARAMETER = 'notification';
