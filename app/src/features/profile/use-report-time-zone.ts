import { useEffect, useRef } from 'react';

import { useIsOnline } from '@/data/connection-store';
import { useDeviceTime } from '@/data/device-time';
import { useApiMutation } from '@/data/use-api-mutation';
import { profileEndpoints } from '@scheduling/domain/api/profile';

import { useProfile } from './use-profile';

/** The server formats pushes and schedules the 08:00 warning in the zone that the device reports. */
export function useReportTimeZone(): void {
  const { zone } = useDeviceTime();
  const { data: profile } = useProfile();
  const { mutate: updateProfile } = useApiMutation(profileEndpoints.updateProfile);
  const shouldReport = useIsOnline() && profile !== undefined && profile.timeZone !== zone;
  const reportedZone = useRef<string>(null);

  useEffect(() => {
    // Once per zone, or two devices in different zones would overwrite each other forever.
    if (!shouldReport || reportedZone.current === zone) return;
    updateProfile({ timeZone: zone }, { onSuccess: () => (reportedZone.current = zone) });
  }, [shouldReport, zone, updateProfile]);
}
