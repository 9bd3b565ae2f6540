import { getDayRange } from '@scheduling/domain/time/calendar';
import type { DateRange } from '@scheduling/domain/time/day-number';

import type { CallerContext } from '../../operation';

/** The shifts that reports count: not cancelled, and not starting while their person is disabled. */
export function selectCountedShifts(
  { db, caller }: CallerContext,
  { fromDate, untilDate }: DateRange,
  zone: string,
) {
  return db
    .selectFrom('shifts')
    .where('shifts.companyId', '=', caller.companyId)
    .where('startAt', '>=', getDayRange(fromDate, zone).from)
    .where('startAt', '<', getDayRange(untilDate, zone).to)
    .where('state', '<>', 'cancelled')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('disabledPeriods')
            .whereRef('disabledPeriods.userId', '=', 'shifts.userId')
            .whereRef('fromAt', '<=', 'startAt')
            .where((eb) => eb('untilAt', 'is', null).or('untilAt', '>', eb.ref('startAt'))),
        ),
      ),
    );
}
