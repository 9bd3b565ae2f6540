import type { Unsubscribe } from '@/ports';

const UPDATE_CHECK_INTERVAL_MS = 30 * 60_000;

let hasNewRelease = false;
let releaseListener: (() => void) | null = null;

export function onNewRelease(listener: () => void): Unsubscribe {
  releaseListener = listener;
  if (hasNewRelease) listener();
  return () => (releaseListener = null);
}

function watchForReleases(registration: ServiceWorkerRegistration): void {
  // The first worker to activate belongs to the release that is already running.
  let activeWorker = registration.active;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    hasNewRelease = activeWorker !== null && activeWorker !== registration.active;
    activeWorker = registration.active;
    if (hasNewRelease) releaseListener?.();
  });

  // Browsers check on a page load, which an app that stays open never has. It rejects offline.
  const checkForUpdate = () => void Promise.allSettled([registration.update()]);
  setInterval(checkForUpdate, UPDATE_CHECK_INTERVAL_MS);
  document.addEventListener('visibilitychange', checkForUpdate);
}

/** Passes the files that loaded before `worker` took control through its Workbox routes. */
function cacheUncontrolledRequests(worker: ServiceWorker): void {
  new PerformanceObserver((entries) => {
    const urlsToCache = (entries.getEntries() as PerformanceResourceTiming[])
      .filter(({ workerStart }) => workerStart === 0)
      .map(({ name }) => name);
    if (urlsToCache.length > 0)
      worker.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
  }).observe({ type: 'resource', buffered: true });
}

export async function registerServiceWorker(): Promise<void> {
  // Missing on plain HTTP, and in some private windows.
  if (!('serviceWorker' in navigator)) return;
  watchForReleases(await navigator.serviceWorker.register('/service-worker.js'));
  const { active } = await navigator.serviceWorker.ready;
  if (active) cacheUncontrolledRequests(active);
}
