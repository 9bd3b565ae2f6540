import type { QueryClient } from '@tanstack/react-query';

import { writeCacheEntry } from '@/data/offline-cache';
import { getQueryKey } from '@/data/use-api-query';
import { type Shift, shiftEndpoints } from '@scheduling/domain/api/shifts';

const { getOwnShift, listOwnShifts, listUpcomingShifts } = shiftEndpoints;

/** Spares the reload of the guard's lists, which would be a fifth of the load at a shift change. */
export function replaceCachedShift(queryClient: QueryClient, shift: Shift): void {
  queryClient.setQueryData(getQueryKey(getOwnShift, { id: shift.id }), shift);

  const listQueries = [listOwnShifts, listUpcomingShifts].flatMap(({ path }) =>
    queryClient.getQueryCache().findAll({ queryKey: [path] }),
  );
  for (const { queryKey, queryHash, state } of listQueries) {
    if (!state.data) continue;
    const shifts = (state.data as Shift[]).map((listed) =>
      listed.id === shift.id ? shift : listed,
    );
    queryClient.setQueryData(queryKey, shifts, { updatedAt: state.dataUpdatedAt });
    writeCacheEntry(queryHash, shifts, new Date(state.dataUpdatedAt));
  }

  // A response that is under way may be older than `shift`.
  void queryClient.invalidateQueries({ fetchStatus: 'fetching' });
}
