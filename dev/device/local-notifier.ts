import type { Ports } from '@scheduling/app/src/ports';
import type { NotificationContent, PushToken } from '@scheduling/domain/api/notifications';

const POLL_INTERVAL_MS = 1_000;

/**
 * The device half of the local notifier. It collects this device's messages from the dev server
 * and hands each to `postNotification`, so alerts work without any outside push service.
 */
export function withLocalNotifier(
  ports: Ports,
  platform: PushToken['platform'],
  postNotification: (content: NotificationContent) => unknown,
): Ports {
  const token = `local-${Math.random().toString(36).slice(2)}`;
  let pollTimer: unknown;

  async function postWaitingMessages() {
    const response = await fetch(`${ports.server.origin}/dev/messages/${token}`, {
      method: 'POST',
    });
    for (const message of (await response.json()) as NotificationContent[])
      await postNotification(message);
  }

  function getPushToken() {
    pollTimer ??= setInterval(
      () => void Promise.allSettled([postWaitingMessages()]),
      POLL_INTERVAL_MS,
    );
    return Promise.resolve({ token, platform });
  }

  return {
    ...ports,
    notifications: { ...ports.notifications, getPushToken, onTokenChange: () => () => undefined },
  };
}
