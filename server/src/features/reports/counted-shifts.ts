import { sql } from 'kysely';

import { getDayRange } from '@scheduling/domain/time/calendar';
import type { DateRange } from '@scheduling/domain/time/day-number';

import type { Db } from '../../db/transaction-driver';

// The second condition implies the first, which is one hash lookup and settles most shifts.
const startsWhileDisabled = sql<boolean>`(shifts.user_id in (select user_id from disabled_periods)
  and exists (select from disabled_periods
    where user_id = shifts.user_id and from_at <= start_at and start_at < coalesce(until_at, 'infinity')))`;

/** The shifts that reports count: not cancelled, and not starting while their person is disabled. */
export function selectCountedShifts(db: Db, { fromDate, untilDate }: DateRange, zone: string) {
  return db
    .selectFrom('shifts')
    .where('startAt', '>=', getDayRange(fromDate, zone).from)
    .where('startAt', '<', getDayRange(untilDate, zone).to)
    .where('state', '<>', 'cancelled')
    .where(({ not }) => not(startsWhileDisabled));
}
