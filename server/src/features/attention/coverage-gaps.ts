import { sql } from 'kysely';

import type { CoverageGap } from '@scheduling/domain/api/attention';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { toSlot } from '@scheduling/domain/roster/facts';
import { findBlockers } from '@scheduling/domain/roster/rule-engine';
import { type Instant, MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';

import { anyOf } from '../../db/expressions';
import { pageArray } from '../../db/page-array';
import type { CallerContext, Input, Output } from '../../operation';
import { loadRosterFacts } from '../roster/roster-facts';

/** The search stops at the first of these that fills the page, and otherwise covers every shift. */
const SEARCH_HORIZON_DAYS = [1, 14];

export async function listCoverageGaps(
  context: CallerContext,
  { userId, ...page }: Input<'listCoverageGaps'>,
): Promise<Output<'listCoverageGaps'>> {
  const { caller, now } = context;
  const chosenUserId = caller.role === 'employee' ? caller.userId : userId;
  if (chosenUserId) return pageArray(await findGaps(context, [chosenUserId]), page);

  for (const dayCount of SEARCH_HORIZON_DAYS) {
    const horizon = new Date(now.getTime() + dayCount * MILLISECONDS_PER_DAY).toISOString();
    const userIds = await listPossiblyAffectedUsers(context, horizon);
    const { items, nextCursor } = pageArray(await findGaps(context, userIds, horizon), page);
    if (nextCursor) return { items: await addLaterShifts(context, items), nextCursor };
  }
  return pageArray(await findGaps(context, await listPossiblyAffectedUsers(context)), page);
}

async function addLaterShifts(context: CallerContext, gaps: CoverageGap[]): Promise<CoverageGap[]> {
  const gapIds = new Set(gaps.map(({ id }) => id));
  const userIds = gaps.map(({ userId }) => userId);
  return (await findGaps(context, userIds)).filter(({ id }) => gapIds.has(id));
}

/** The shifts that have not ended and start before `horizon`. */
function selectBookedShifts({ db, caller, now }: CallerContext, horizon: Instant = 'infinity') {
  return db
    .selectFrom('shifts')
    .where('companyId', '=', caller.companyId)
    .where('startAt', '>', new Date(now.getTime() - MILLISECONDS_PER_DAY).toISOString())
    .where('startAt', '<', horizon)
    .where('endAt', '>', now.toISOString())
    .where('state', '<>', 'cancelled');
}

/** Ordered by the first affected shift. */
async function findGaps(
  context: CallerContext,
  userIds: string[],
  horizon?: Instant,
): Promise<CoverageGap[]> {
  const shifts = await selectBookedShifts(context, horizon)
    .select(['id', 'userId', 'siteId', 'startAt', 'endAt', 'notes'])
    .where('userId', '=', anyOf(userIds))
    .orderBy('startAt')
    .orderBy('id')
    .execute();
  if (shifts.length === 0) return [];

  const { company, getPerson, getSite } = await loadRosterFacts(context, shifts);
  const problems = shifts.flatMap((shift) => {
    const slot = toSlot(shift, getSite(shift.siteId), company.timeZone);
    const blockers = findBlockers(slot, { ...getPerson(shift.userId), bookings: [] });
    return blockers.map(({ message }) => ({
      shiftId: shift.id,
      userId: shift.userId,
      cause: message,
    }));
  });
  return [...groupBy(problems, ({ userId, cause }) => `${userId} ${cause}`)].map(([id, group]) => {
    const [{ userId, cause }] = group;
    const shiftIds = group.map(({ shiftId }) => shiftId);
    return { id, userId, userName: getPerson(userId).fullName, cause, shiftIds };
  });
}

/** A superset of the people with gaps, so that the rule engine need not judge every future shift. */
async function listPossiblyAffectedUsers(
  context: CallerContext,
  horizon?: Instant,
): Promise<string[]> {
  const booked = selectBookedShifts(context, horizon)
    .select([
      'userId',
      'siteId',
      sql`min(start_at)::date - 1`.as('firstDate'),
      sql`max(end_at)::date + 1`.as('lastDate'),
    ])
    .groupBy(['userId', 'siteId']);
  const { rows } = await sql<{ userId: string }>`
    with booked as ${booked}
    select user_id from booked join users on users.id = user_id where not active
    union
    select user_id from booked join time_off using (user_id)
    where state = 'approved' and from_date <= last_date and until_date >= first_date
    union
    select user_id from booked join sites on sites.id = site_id, unnest(required_qualifications) required_name
    where not exists (
      select from qualifications held
      where held.user_id = booked.user_id and held.name = required_name and granted_on <= first_date
        and coalesce(least(valid_until, withdrawn_on), 'infinity') > last_date)`.execute(
    context.db,
  );
  return rows.map((row) => row.userId);
}
