import { useEffect } from 'react';

import { useIsOnline } from '@/data/connection-store';
import { useCrashStore } from '@/data/crash-store';
import { hasErrorCode } from '@/data/request-error';
import { useServices } from '@/data/services';
import { crashEndpoints } from '@scheduling/domain/api/crashes';

/** Sends the held crashes one by one, whenever the server can be reached. */
export function useSendCrashes(): void {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const crash = useCrashStore((state) => state.crashes[0]);

  useEffect(() => {
    if (!crash || !isOnline) return;
    const removeCrash = () =>
      useCrashStore.setState(({ crashes }) => ({
        crashes: crashes.filter((held) => held !== crash),
      }));
    api.call(crashEndpoints.reportCrash, crash).then(removeCrash, (error: unknown) => {
      // A report that the server cannot read would block those behind it.
      if (hasErrorCode(error, 'invalid_input')) removeCrash();
    });
  }, [api, crash, isOnline]);
}
