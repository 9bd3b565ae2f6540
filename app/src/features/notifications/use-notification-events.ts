import { useEffect } from 'react';

import { useServices } from '@/data/services';

import { useRolePath } from '../shell/role-path';

import { openNotification } from './open-notification';
import { PUSH_TOKEN_QUERY_KEY } from './use-push-registration';

/** A push refreshes the open screen, and a tap on it opens what it is about. */
export function useNotificationEvents(): void {
  const { notifications, queryClient } = useServices();
  const rolePath = useRolePath();

  useEffect(() => {
    const unsubscribers = [
      notifications.onReceive(() => void queryClient.invalidateQueries()),
      notifications.onOpen((data) => openNotification(data, rolePath)),
      notifications.onTokenChange((pushToken) => {
        queryClient.setQueriesData({ queryKey: PUSH_TOKEN_QUERY_KEY }, pushToken);
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [notifications, queryClient, rolePath]);
}
