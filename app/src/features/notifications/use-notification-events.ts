import { useEffect } from 'react';

import { useServices } from '@/data/services';
import { notificationEndpoints } from '@scheduling/domain/api/notifications';

import { useRolePath } from '../shell/role-path';

import { openNotification } from './open-notification';

/** A push refreshes the open screen, and a tap on it opens what it is about. */
export function useNotificationEvents(): void {
  const { api, notifications, queryClient } = useServices();
  const rolePath = useRolePath();

  useEffect(() => {
    const unsubscribers = [
      notifications.onReceive(() => void queryClient.invalidateQueries()),
      notifications.onOpen((data) => openNotification(data, rolePath)),
      notifications.onTokenChange((pushToken) => {
        api
          .call(notificationEndpoints.registerPushToken, pushToken)
          .catch(() => queryClient.resetQueries({ queryKey: ['push-registration'] }));
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [api, notifications, queryClient, rolePath]);
}
