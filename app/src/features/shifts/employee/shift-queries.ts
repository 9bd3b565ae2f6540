import { useDeviceTime } from '@/data/device-time';
import { useServices } from '@/data/services';
import { useApiQuery } from '@/data/use-api-query';
import type { QueryState } from '@/ui/screen/query-status';
import { type Shift, shiftEndpoints } from '@scheduling/domain/api/shifts';
import { isOpenShift } from '@scheduling/domain/shifts/confirmation';
import { type CalendarMonth, getMonthRange } from '@scheduling/domain/time/calendar';

/** Every shift ahead, so that "today" can be worked out on the device on any later day. */
export function useUpcomingShifts() {
  return useApiQuery(shiftEndpoints.listUpcomingShifts, {});
}

export function useMonthShifts(month: CalendarMonth) {
  return useApiQuery(shiftEndpoints.listOwnShifts, getMonthRange(month, useDeviceTime().zone));
}

export function useOpenShifts() {
  const { now } = useDeviceTime();
  const query = useUpcomingShifts();
  return { query, openShifts: query.data?.filter((shift) => isOpenShift(shift, now)) };
}

/** The newest copy of a shift. A list's copy shows at once, and is all there is while offline. */
export function useOwnShift(id: string): QueryState<Shift> {
  const { queryClient } = useServices();
  const { data, dataUpdatedAt, error } = useApiQuery(shiftEndpoints.getOwnShift, { id });
  // Subscribes to the list, and loads it when a push opened this screen first.
  useUpcomingShifts();

  let newest = { data, dataUpdatedAt, error };
  for (const { path } of [shiftEndpoints.listUpcomingShifts, shiftEndpoints.listOwnShifts]) {
    for (const { state } of queryClient.getQueryCache().findAll({ queryKey: [path] })) {
      const shift = (state.data as Shift[] | undefined)?.find((listed) => listed.id === id);
      if (shift && state.dataUpdatedAt > newest.dataUpdatedAt) {
        newest = { data: shift, dataUpdatedAt: state.dataUpdatedAt, error };
      }
    }
  }
  return newest;
}
