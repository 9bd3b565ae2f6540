import { handleNotificationClick, handlePush } from './push';

declare const self: ServiceWorkerGlobalScope;

self.addEventListener('push', (event) => event.waitUntil(handlePush(event)));
self.addEventListener('notificationclick', (event) =>
  event.waitUntil(handleNotificationClick(event)),
);
