import { type QueryStatus, skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/data/services';
import { useServerConfig } from '@/data/use-server-config';
import { notificationEndpoints } from '@scheduling/domain/api/notifications';

import { useNotificationPermission } from './use-notification-permission';

export const PUSH_TOKEN_QUERY_KEY = ['push-token'];

const RETRY_INTERVAL_MS = 30_000;

const retryUntilSuccess = {
  staleTime: 'static',
  refetchInterval: ({ state }: { state: { status: QueryStatus } }) =>
    state.status === 'error' && RETRY_INTERVAL_MS,
} as const;

/** Registers this device once per launch, in the background, and keeps trying until that works. */
export function usePushRegistration(): { isError: boolean } {
  const { api, notifications } = useServices();
  const permission = useNotificationPermission();
  const config = useServerConfig();
  const webPushPublicKey = config?.webPushPublicKey ?? null;

  // A phone reports every fetched token as a change, so a failed registration must not refetch it.
  const tokenQuery = useQuery({
    queryKey: [...PUSH_TOKEN_QUERY_KEY, webPushPublicKey],
    queryFn: () => notifications.getPushToken(webPushPublicKey),
    enabled: permission === 'granted' && config !== undefined,
    ...retryUntilSuccess,
  });
  const pushToken = tokenQuery.data;
  const registration = useQuery({
    queryKey: ['push-registration', pushToken],
    queryFn: pushToken
      ? () => api.call(notificationEndpoints.registerPushToken, pushToken).then(() => pushToken)
      : skipToken,
    ...retryUntilSuccess,
  });
  return { isError: tokenQuery.isError || registration.isError };
}
