import { useEffect, useRef } from 'react';

import { useServices } from '@/data/services';
import { useApiQuery } from '@/data/use-api-query';
import { notificationEndpoints } from '@scheduling/domain/api/notifications';

const POLL_INTERVAL_MS = 10_000;

/** A new message refreshes the open screen, also when its push is lost or not allowed. */
export function useInboxPolling(): void {
  const { queryClient } = useServices();
  const count = useApiQuery(
    notificationEndpoints.countUnreadNotifications,
    {},
    { refetchInterval: POLL_INTERVAL_MS },
  ).data?.count;
  const previousCount = useRef(Infinity);

  useEffect(() => {
    if (count === undefined) return;
    if (count > previousCount.current) void queryClient.invalidateQueries();
    previousCount.current = count;
  }, [count, queryClient]);
}
