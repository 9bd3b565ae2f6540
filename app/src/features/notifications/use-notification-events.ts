import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/data/services';
import { useRole } from '@/data/session-store';
import { notificationEndpoints } from '@scheduling/domain/api/notifications';

import { getNotificationHref } from './notification-href';

/** A push refreshes the open screen, and a tap on it opens what it is about. */
export function useNotificationEvents(): void {
  const { api, notifications, queryClient } = useServices();
  const role = useRole();

  useEffect(() => {
    if (!role) return undefined;
    const unsubscribers = [
      notifications.onReceive(() => void queryClient.invalidateQueries()),
      notifications.onOpen((data) => router.navigate(getNotificationHref(data, role))),
      notifications.onTokenChange((pushToken) => {
        api
          .call(notificationEndpoints.registerPushToken, pushToken)
          .catch(() => queryClient.resetQueries({ queryKey: ['push-registration'] }));
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [api, notifications, queryClient, role]);
}
