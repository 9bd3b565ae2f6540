import { groupBy } from '@scheduling/domain/collections/group-by';
import type { ImportedRoster } from '@scheduling/domain/imports/shift-resolver';
import { addDays } from '@scheduling/domain/time/calendar';

import { anyOf, matchesCompanyRows } from '../../db/expressions';
import type { CallerContext } from '../../operation';
import { getEnclosingRange, selectEntriesInRange } from '../roster/roster-entries';
import { lockUsers } from '../users/lock-users';

export type StoredRoster = Awaited<ReturnType<typeof loadStoredRoster>>;

function getScope({ shifts, daysOff }: ImportedRoster) {
  const items = [...shifts, ...daysOff];
  const dates = [...new Set(items.flatMap(({ row }) => row.values.date ?? []))].sort();
  // Without items there is nobody to match, and any date will do.
  const [firstDate = '2000-01-01'] = dates;
  return {
    userIds: [...new Set(items.map(({ userId }) => userId))],
    // A night shift of the day before reaches into the first day.
    range: getEnclosingRange({
      fromDate: addDays(firstDate, -1),
      untilDate: dates.at(-1) ?? firstDate,
    }),
  };
}

/** Locks drafts before people, in the order of every other change to the plan. */
export async function lockStoredRoster(
  context: CallerContext,
  roster: ImportedRoster,
): Promise<void> {
  const { userIds, range } = getScope(roster);
  await context.db
    .selectFrom('drafts')
    .where('userId', '=', anyOf(userIds))
    .where((eb) => eb.between('startAt', range.from, range.to))
    .orderBy('id')
    .forUpdate()
    .execute();
  await lockUsers(context, userIds);
}

/** The shifts, drafts and approved time off that the people in `roster` already have. */
export async function loadStoredRoster(context: CallerContext, roster: ImportedRoster) {
  const { userIds, range } = getScope(roster);
  const [entries, timeOff] = await Promise.all([
    selectEntriesInRange(context, range)
      .where(matchesCompanyRows(context.caller.companyId, 'userId', userIds))
      .select(['id', 'userId', 'siteId', 'startAt', 'endAt', 'notes', 'version', 'state'])
      .execute(),
    context.db
      .selectFrom('timeOff')
      .select(['userId', 'fromDate', 'untilDate'])
      .where('userId', '=', anyOf(userIds))
      .where('state', '=', 'approved')
      .execute(),
  ]);
  return {
    entriesByUser: groupBy(entries, ({ userId }) => userId),
    timeOffByUser: groupBy(timeOff, ({ userId }) => userId),
  };
}
