import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/data/services';
import { useServerConfig } from '@/data/use-server-config';
import { notificationEndpoints } from '@scheduling/domain/api/notifications';

import { useNotificationPermission } from './use-notification-permission';

const RETRY_INTERVAL_MS = 30_000;

/** Registers this device once per launch, in the background, and keeps trying until that works. */
export function usePushRegistration() {
  const { api, notifications } = useServices();
  const permission = useNotificationPermission();
  const config = useServerConfig();
  const webPushPublicKey = config?.webPushPublicKey ?? null;

  return useQuery({
    queryKey: ['push-registration', webPushPublicKey],
    async queryFn() {
      const pushToken = await notifications.getPushToken(webPushPublicKey);
      if (pushToken) await api.call(notificationEndpoints.registerPushToken, pushToken);
      return pushToken;
    },
    enabled: permission === 'granted' && config !== undefined,
    staleTime: 'static',
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
}
