import { sql } from 'kysely';

import type { Site } from '@scheduling/domain/api/sites';
import type { Period } from '@scheduling/domain/shifts/period';
import { getDayRange, type InstantRange } from '@scheduling/domain/time/calendar';
import { fromDayNumber, getDayNumber, getWeekday } from '@scheduling/domain/time/day-number';

import type { CallerContext } from '../../operation';
import { getCompany } from '../company/company';
import { selectEntries } from '../roster/roster-entries';

export type ShiftToFill = Period & { site: Site; userId?: string };

export function selectFormerStaff({ db }: CallerContext, { site, startAt }: ShiftToFill) {
  return db
    .selectFrom('shifts')
    .select('userId')
    .distinct()
    .where('siteId', '=', site.id)
    .where('startAt', '<', startAt)
    .where('state', '<>', 'cancelled');
}

function getWeekRange({ startAt }: Period, zone: string): InstantRange {
  const day = getDayNumber(Date.parse(startAt), zone);
  const monday = day - getWeekday(day) + 1;
  return {
    from: getDayRange(fromDayNumber(monday), zone).from,
    to: getDayRange(fromDayNumber(monday + 6), zone).to,
  };
}

/** The first `count` active employees in the order of `rankCandidates`, had no rule any objection. */
export async function listLikeliestUserIds(
  context: CallerContext,
  shift: ShiftToFill,
  count: number,
): Promise<string[]> {
  const company = await getCompany(context);
  const weekTotals = selectEntries(context, getWeekRange(shift, company.timeZone))
    .select(['userId', sql`sum(end_at - start_at)`.as('duration')])
    .groupBy('userId');
  const users = await context.db
    .selectFrom('users')
    .leftJoin(weekTotals.as('weekTotals'), 'weekTotals.userId', 'users.id')
    .select('id')
    .where((eb) => eb.and({ companyId: company.id, role: 'employee', active: true }))
    .orderBy((eb) => eb('id', 'in', selectFormerStaff(context, shift)), 'desc')
    .orderBy('duration', (order) => order.asc().nullsFirst())
    .orderBy('fullName')
    .orderBy('id')
    .limit(count)
    .execute();
  return users.map(({ id }) => id);
}
