import { sql } from 'kysely';

import type { CoverageGap } from '@scheduling/domain/api/attention';
import { limits } from '@scheduling/domain/api/limits';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { hasEnded } from '@scheduling/domain/shifts/period';
import { addDays, getToday } from '@scheduling/domain/time/calendar';

import { pageArray } from '../../db/page-array';
import type { CallerContext, Input } from '../../operation';
import { listJudgedEntries } from '../roster/judged-entries';

export async function listCoverageGaps(
  context: CallerContext,
  { userId, ...page }: Input<'listCoverageGaps'>,
) {
  const { caller, now } = context;
  const fromDate = addDays(getToday(now, 'utc'), -2);
  const chosenUserId = caller.role === 'employee' ? caller.userId : userId;
  const userIds = chosenUserId
    ? [chosenUserId]
    : await listPossiblyAffectedUsers(context, fromDate);

  const entries = await listJudgedEntries(context, {
    fromDate,
    untilDate: `${limits.latestYear}-12-31`,
    userIds,
  });
  const problems = entries
    .filter((entry) => entry.state !== 'draft' && !hasEnded(entry, now))
    .flatMap((shift) =>
      shift.objections
        .filter(({ isBlocking }) => isBlocking)
        .map(({ message }) => ({ shift, cause: message })),
    );

  const gaps = [...groupBy(problems, ({ shift, cause }) => `${shift.userId} ${cause}`)].map(
    ([id, group]): CoverageGap => {
      const [{ shift, cause }] = group;
      return {
        id,
        userId: shift.userId,
        userName: shift.userName,
        cause,
        shiftIds: group.map((problem) => problem.shift.id),
      };
    },
  );
  return pageArray(gaps, page);
}

/** A quick, generous preselection, so that the rule engine need not judge every future shift. */
async function listPossiblyAffectedUsers(
  { db, caller }: CallerContext,
  fromDate: string,
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    with booked as (
      select user_id, site_id, min(start_at)::date - 1 as first_date, max(end_at)::date + 1 as last_date
      from shifts
      where company_id = ${caller.companyId} and start_at >= ${fromDate} and state <> 'cancelled'
      group by user_id, site_id
    )
    select user_id from booked join users on users.id = user_id where not active
    union
    select user_id from booked join time_off using (user_id)
    where state = 'approved' and from_date <= last_date and until_date >= first_date
    union
    select user_id from booked join sites on sites.id = site_id, unnest(required_qualifications) required_name
    where not exists (
      select from qualifications held
      where held.user_id = booked.user_id and held.name = required_name and granted_on <= first_date
        and coalesce(least(valid_until, withdrawn_on), 'infinity') > last_date)`.execute(db);
  return rows.map((row) => row.userId);
}
