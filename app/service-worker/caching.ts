import { ExpirationPlugin } from 'workbox-expiration';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkFirst } from 'workbox-strategies';

import type { Release } from './release';

const HASHED_FILES_CACHE = 'hashed-files';
const MAX_HASHED_FILES = 30;
const API_PATH_PATTERN = /^\/api\//;
const FILE_PATH_PATTERN = /^[^?]*\.\w+(\?|$)/;

function matchPathPrefixes(...prefixes: string[]) {
  return ({ url, sameOrigin }: { url: URL; sameOrigin: boolean }) =>
    sameOrigin && prefixes.some((prefix) => url.pathname.startsWith(prefix));
}

/** No route matches /api: the app caches responses itself, and erases them at sign-out. */
export function registerCacheRoutes({ precacheEntries }: Release): void {
  precacheAndRoute(precacheEntries);
  registerRoute(
    new NavigationRoute(createHandlerBoundToURL('/index.html'), {
      denylist: [API_PATH_PATTERN, FILE_PATH_PATTERN],
    }),
  );
  registerRoute(
    matchPathPrefixes('/_expo/', '/assets/'),
    new CacheFirst({
      cacheName: HASHED_FILES_CACHE,
      plugins: [new ExpirationPlugin({ maxEntries: MAX_HASHED_FILES })],
    }),
  );
  // These URLs have no content hash, and pdf.js rejects a worker of another version.
  registerRoute(matchPathPrefixes('/pdfjs/'), new NetworkFirst({ cacheName: 'pdfjs' }));
}

function getChunkName(url: string): string {
  return url.slice(url.lastIndexOf('/') + 1, url.lastIndexOf('-'));
}

/**
 * Caches the new version of each chunk that this device has used. By the release's first launch,
 * the device may be offline, or a later release may have replaced the chunk on the server.
 */
export async function updateUsedChunks({ lazyChunkUrls }: Release): Promise<void> {
  const cache = await caches.open(HASHED_FILES_CACHE);
  const usedChunkNames = (await cache.keys()).map(({ url }) => getChunkName(url));
  await cache.addAll(lazyChunkUrls.filter((url) => usedChunkNames.includes(getChunkName(url))));
}
