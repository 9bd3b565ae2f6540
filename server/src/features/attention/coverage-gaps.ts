import type { CoverageGap } from '@scheduling/domain/api/attention';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { toSlot } from '@scheduling/domain/roster/facts';
import { findBlockers } from '@scheduling/domain/roster/rule-engine';
import {
  addMilliseconds,
  type Instant,
  MILLISECONDS_PER_DAY,
} from '@scheduling/domain/time/calendar';

import { anyOf } from '../../db/expressions';
import { pageArray } from '../../db/page-array';
import type { CallerContext, Input, Output } from '../../operation';
import { loadRosterFacts } from '../roster/roster-facts';

import { listPossiblyAffectedUsers } from './possibly-affected-users';

/** The search stops at the first of these that fills the page, and otherwise covers every shift. */
const SEARCH_HORIZON_DAYS = [1, 14];

export async function listCoverageGaps(
  context: CallerContext,
  { userId, ...page }: Input<'listCoverageGaps'>,
): Promise<Output<'listCoverageGaps'>> {
  const { caller, now } = context;
  const chosenUserId = caller.role === 'employee' ? caller.userId : userId;
  if (chosenUserId) {
    const userIds = await listPossiblyAffectedUsers(context, { userId: chosenUserId });
    return pageArray(await findGaps(context, userIds), page);
  }

  for (const dayCount of SEARCH_HORIZON_DAYS) {
    const horizon = addMilliseconds(now, dayCount * MILLISECONDS_PER_DAY);
    const userIds = await listPossiblyAffectedUsers(context, { horizon });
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

/** Evaluates the shifts that have not ended and start before `horizon`. Ordered by the first shift. */
async function findGaps(
  context: CallerContext,
  userIds: string[],
  horizon: Instant = 'infinity',
): Promise<CoverageGap[]> {
  if (userIds.length === 0) return [];
  const { db, now } = context;
  const shifts = await db
    .selectFrom('shifts')
    .select(['id', 'userId', 'siteId', 'startAt', 'endAt', 'notes'])
    .where('userId', '=', anyOf(userIds))
    .where('startAt', '>', addMilliseconds(now, -MILLISECONDS_PER_DAY))
    .where('startAt', '<', horizon)
    .where('endAt', '>', now.toISOString())
    .where('state', '<>', 'cancelled')
    .orderBy('startAt')
    .orderBy('id')
    .execute();
  if (shifts.length === 0) return [];

  const { company, getPerson, getSite } = await loadRosterFacts(context, shifts, {
    omitsBookings: true,
  });
  const problems = shifts.flatMap((shift) => {
    const slot = toSlot(shift, getSite(shift.siteId), company.timeZone);
    const blockers = findBlockers(slot, getPerson(shift.userId));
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
