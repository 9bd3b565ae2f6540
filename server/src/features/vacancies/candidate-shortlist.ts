import { sql } from 'kysely';

import type { Site } from '@scheduling/domain/api/sites';
import { getStartDate } from '@scheduling/domain/shifts/daily-period';
import type { Period } from '@scheduling/domain/shifts/period';
import { addMilliseconds, MILLISECONDS_PER_HOUR } from '@scheduling/domain/time/calendar';
import { getWeekDates, toInstantRange } from '@scheduling/domain/time/day-number';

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

/**
 * The first `count` active employees, ordered as `rankCandidates` orders those without objections.
 * Whoever works within the shift's minimum rest, or never held a required qualification, is sure to
 * get one and is left out.
 */
export async function listLikeliestUserIds(
  context: CallerContext,
  shift: ShiftToFill,
  count: number,
): Promise<string[]> {
  const company = await getCompany(context);
  const minRestMs = Math.floor(company.minRestHours * MILLISECONDS_PER_HOUR);
  const restStart = addMilliseconds(shift.startAt, -minRestMs);
  const restEnd = addMilliseconds(shift.endAt, minRestMs);
  const week = getWeekDates(getStartDate(shift, company.timeZone));
  const weekTotals = selectEntries(context, toInstantRange(week, company.timeZone))
    .select(['userId', sql`sum(end_at - start_at)`.as('duration')])
    .select(sql`bool_or(start_at < ${restEnd} and end_at > ${restStart})`.as('isBusy'))
    .groupBy('userId');
  const rankedUsers = context.db
    .selectFrom('users')
    .leftJoin(weekTotals.as('weekTotals'), 'weekTotals.userId', 'users.id')
    .select('id')
    .where((eb) => eb.and({ companyId: company.id, role: 'employee', active: true }))
    .where(sql<boolean>`is_busy is not true`)
    .orderBy((eb) => eb('id', 'in', selectFormerStaff(context, shift)), 'desc')
    .orderBy('duration', (order) => order.asc().nullsFirst())
    .orderBy('fullName')
    .orderBy('id')
    // The offset keeps the check below out of this query, so it runs only until `count` users pass.
    .offset(sql.lit(0));
  const users = await context.db
    .selectFrom(rankedUsers.as('ranked'))
    .select('id')
    .where(
      sql<boolean>`array(select name from qualifications where user_id = ranked.id)
      @> ${shift.site.requiredQualifications}::text[]`,
    )
    .limit(count)
    .execute();
  return users.map(({ id }) => id);
}
