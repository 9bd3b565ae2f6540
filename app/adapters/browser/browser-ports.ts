import type { Ports } from '@/ports';
import { buildAppleMapsUrl, buildGoogleMapsUrl } from '@scheduling/domain/sites/directions';

import { browserCamera } from './camera';
import { browserFiles } from './files';
import { browserNotifications } from './notifications';
import { PdfView } from './pdf-view';
import { DatePicker, TimePicker } from './pickers';
import { onNewRelease } from './register-service-worker';
import { browserSharing } from './sharing';
import { ShortcutScope } from './shortcut-scope';

export const browserPorts: Ports = {
  server: { origin: '', credentials: 'same-origin' },
  clock: {
    now: () => new Date(),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  // Scripts can read anything that a page stores. An HttpOnly cookie restores the token instead.
  tokenStore: {
    read: () => Promise.resolve(null),
    write: () => Promise.resolve(),
    clear: () => Promise.resolve(),
  },
  notifications: browserNotifications,
  onNetworkChange(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  },
  onUncaughtError(listener) {
    window.addEventListener('error', ({ error }) => void Promise.allSettled([listener(error)]));
    window.addEventListener(
      'unhandledrejection',
      ({ reason }) => void Promise.allSettled([listener(reason)]),
    );
  },
  onNewRelease,
  restartApp: () => location.assign('/'),
  openDirections(site) {
    const isIos = /iPhone|iPad/.test(navigator.userAgent);
    // With the "noopener" feature the result is always null, which would hide a blocked pop-up.
    const mapWindow = window.open(isIos ? buildAppleMapsUrl(site) : buildGoogleMapsUrl(site));
    if (!mapWindow) return Promise.reject(new Error('The browser blocked the map window'));
    mapWindow.opener = null;
    return Promise.resolve();
  },
  openSettings: null,
  copyText: (text) => navigator.clipboard.writeText(text),
  createUuid: () => crypto.randomUUID(),
  files: browserFiles,
  sharing: browserSharing,
  camera: browserCamera,
  PdfView,
  DatePicker,
  TimePicker,
  ShortcutScope,
};
