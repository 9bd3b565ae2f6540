import type { DeviceNotifications, Permission } from '@/ports';
import type { NotificationData } from '@scheduling/domain/api/notifications';

import { OPENED_NOTIFICATION_PARAMETER, type WorkerMessage } from './worker-messages';

// Safari on iOS has these only once the app is on the Home Screen.
const isSupported =
  'Notification' in window && 'serviceWorker' in navigator && 'PushManager' in window;

const permissionByState: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  default: 'askable',
  denied: 'blocked',
};

function takeTapFromUrl(): NotificationData | null {
  const encodedData = new URLSearchParams(location.search).get(OPENED_NOTIFICATION_PARAMETER);
  if (encodedData === null) return null;
  history.replaceState(null, '', '/');
  return Object.fromEntries(new URLSearchParams(encodedData));
}

let unreportedTap = takeTapFromUrl();
let receiveListener: (() => void) | null = null;
let openListener: ((data: NotificationData) => void) | null = null;

export function handleWorkerMessage(message: WorkerMessage): void {
  if (message.type === 'received') receiveListener?.();
  else if (openListener) openListener(message.data);
  else unreportedTap = message.data;
}

if (isSupported) {
  navigator.serviceWorker.onmessage = ({ data }: MessageEvent<WorkerMessage>) =>
    handleWorkerMessage(data);
}

export const browserNotifications: DeviceNotifications = {
  getPermission: () =>
    Promise.resolve(isSupported ? permissionByState[Notification.permission] : 'unsupported'),

  requestPermission: async () =>
    isSupported ? permissionByState[await Notification.requestPermission()] : 'unsupported',

  async getPushToken(applicationServerKey) {
    if (!applicationServerKey) return null;
    const { pushManager } = await navigator.serviceWorker.ready;
    const subscription = await pushManager.subscribe({
      userVisibleOnly: true,
      applicationServerKey,
    });
    return { token: JSON.stringify(subscription), platform: 'web' };
  },

  // A changed subscription is registered at the next launch; the worker has no session to do it.
  onTokenChange: () => () => undefined,

  onReceive(listener) {
    receiveListener = listener;
    return () => (receiveListener = null);
  },

  onOpen(listener) {
    openListener = listener;
    if (unreportedTap) listener(unreportedTap);
    unreportedTap = null;
    return () => (openListener = null);
  },

  async dismissAll() {
    const registration = isSupported ? await navigator.serviceWorker.getRegistration() : undefined;
    for (const notification of (await registration?.getNotifications()) ?? []) notification.close();
  },
};
