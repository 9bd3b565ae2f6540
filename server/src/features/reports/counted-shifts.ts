import { sql } from 'kysely';

import type { InstantRange } from '@scheduling/domain/time/calendar';

import type { Db } from '../../db/transaction-driver';

// The second condition implies the first, which is one hash lookup and settles most shifts.
const startsWhileDisabled = sql<boolean>`(shifts.user_id in (select user_id from disabled_periods)
  and exists (select from disabled_periods
    where user_id = shifts.user_id and from_at <= start_at and start_at < coalesce(until_at, 'infinity')))`;

function selectUncancelledShifts(db: Db, { from, to }: InstantRange) {
  return db
    .selectFrom('shifts')
    .where('startAt', '>=', from)
    .where('startAt', '<', to)
    .where('state', '<>', 'cancelled');
}

/** The shifts that reports count: not cancelled, and not starting while their user is disabled. */
export function selectCountedShifts(db: Db, range: InstantRange) {
  return selectUncancelledShifts(db, range).where(({ not }) => not(startsWhileDisabled));
}

/** The shifts that reports leave out although they are not cancelled. */
export function selectUncountedShifts(db: Db, range: InstantRange, companyId: string) {
  const everDisabledUserIds = db
    .selectFrom('disabledPeriods')
    .select('userId')
    .where('companyId', '=', companyId);
  // An array makes the planner start from these few users, not from every shift in the range.
  return selectUncancelledShifts(db, range)
    .where('userId', '=', sql<string>`any(array${everDisabledUserIds})`)
    .where(startsWhileDisabled);
}
