import type { Shift } from '@scheduling/domain/api/shifts';
import { MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';

import { selectShiftsWithSite } from './shift-queries';
import type { CallerContext, Input } from '../../operation';

/** Covers a running shift and the whole of today, whatever the device's time zone. */
const UPCOMING_LOOKBACK_MS = 2 * MILLISECONDS_PER_DAY;

export function listOwnShifts({ db, caller }: CallerContext, { from, to }: Input<'listOwnShifts'>) {
  return selectShiftsWithSite(db)
    .where('userId', '=', caller.userId)
    .where('startAt', '>=', from)
    .where('startAt', '<', to)
    .orderBy('startAt')
    .execute();
}

export function listUpcomingShifts(context: CallerContext) {
  const from = new Date(context.now.getTime() - UPCOMING_LOOKBACK_MS).toISOString();
  return listOwnShifts(context, { from, to: 'infinity' });
}

/** Row-level security hides a colleague's shift from an employee, but not from a manager. */
export function getOwnShift(
  { db, caller }: CallerContext,
  { id }: Input<'getOwnShift'>,
): Promise<Shift> {
  return selectShiftsWithSite(db)
    .where('shifts.id', '=', id)
    .where('shifts.companyId', '=', caller.companyId)
    .executeTakeFirstOrThrow();
}
