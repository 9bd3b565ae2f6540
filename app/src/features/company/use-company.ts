import { useDeviceTime } from '@/data/device-time';
import { useApiQuery } from '@/data/use-api-query';
import { companyEndpoints } from '@scheduling/domain/api/company';
import {
  type CalendarDate,
  getToday,
  MILLISECONDS_PER_MINUTE,
} from '@scheduling/domain/time/calendar';

export function useCompany() {
  // Rows read this too, and must not send a request each.
  return useApiQuery(
    companyEndpoints.getCompany,
    {},
    { staleTime: MILLISECONDS_PER_MINUTE, refetchInterval: false },
  );
}

/** The zone of a manager's days and weeks. It is the device's until the company has loaded. */
export function useCompanyZone(): string {
  const { zone } = useDeviceTime();
  return useCompany().data?.timeZone ?? zone;
}

export function useCompanyToday(): CalendarDate {
  return getToday(useDeviceTime().now, useCompanyZone());
}

/** The zone in which managers read and type a site's times, with a label if it is not the device's. */
export function useSiteZone(site: { timeZone: string | null } | undefined) {
  const companyZone = useCompanyZone();
  const zone = site?.timeZone ?? companyZone;
  const city = zone.replace(/.*\//, '').replace(/_/g, ' ');
  return { zone, zoneLabel: zone === useDeviceTime().zone ? undefined : `${city} time` };
}
