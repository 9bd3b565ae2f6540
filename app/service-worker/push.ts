import type { NotificationContent, NotificationData } from '@scheduling/domain/api/notifications';

import {
  OPENED_NOTIFICATION_PARAMETER,
  type WorkerMessage,
} from '../adapters/browser/worker-messages';

declare const self: ServiceWorkerGlobalScope;

function listWindows() {
  return self.clients.matchAll({ type: 'window', includeUncontrolled: true });
}

export async function handlePush(event: PushEvent): Promise<void> {
  const { title, body, data } = event.data?.json() as NotificationContent;
  for (const window of await listWindows())
    window.postMessage({ type: 'received' } satisfies WorkerMessage);
  await self.registration.showNotification(title, { body, data, icon: '/icons/icon-192.png' });
}

export async function handleNotificationClick({ notification }: NotificationEvent): Promise<void> {
  notification.close();
  const data = notification.data as NotificationData;
  const [window] = await listWindows();
  if (window) {
    window.postMessage({ type: 'opened', data } satisfies WorkerMessage);
    await window.focus();
    return;
  }
  const encodedData = encodeURIComponent(new URLSearchParams(Object.entries(data)).toString());
  await self.clients.openWindow(`/?${OPENED_NOTIFICATION_PARAMETER}=${encodedData}`);
}
