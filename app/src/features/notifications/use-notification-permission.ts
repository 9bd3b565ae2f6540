import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/data/services';
import type { Permission } from '@/ports';

const PERMISSION_QUERY_KEY = ['notification-permission'];

/** A query, so that it is read again when the user comes back from the system's settings. */
export function useNotificationPermission(): Permission | undefined {
  const { notifications } = useServices();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: () => notifications.getPermission() })
    .data;
}

export function useRequestPermission(): () => void {
  const { notifications, queryClient } = useServices();
  return () => {
    void notifications
      .requestPermission()
      .then(() => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }));
  };
}
