import { registerCacheRoutes, updateUsedChunks } from './caching';
import { handleNotificationClick, handlePush } from './push';
import type { Release } from './release';

declare const self: ServiceWorkerGlobalScope;
declare const RELEASE: Release;

registerCacheRoutes(RELEASE);

// A release activates at once, so any reload gets it. Open pages keep the code that they loaded.
self.addEventListener('install', (event) => {
  void self.skipWaiting();
  event.waitUntil(updateUsedChunks(RELEASE));
});
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('push', (event) => event.waitUntil(handlePush(event)));
self.addEventListener('notificationclick', (event) =>
  event.waitUntil(handleNotificationClick(event)),
);
