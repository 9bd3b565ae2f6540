import { sql } from 'kysely';

import type { Company } from '@scheduling/domain/api/company';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { type Booking, toDaySpan, toHeldQualification } from '@scheduling/domain/roster/facts';
import type { Period } from '@scheduling/domain/shifts/period';
import { type InstantRange, MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';
import { getDayNumber } from '@scheduling/domain/time/day-number';

import { anyOf } from '../../db/expressions';
import type { CallerContext } from '../../operation';
import { selectEntries, toEpochMilliseconds } from './roster-entries';

export type RosterPerson = Awaited<ReturnType<typeof loadPeople>>[number];

interface PeopleQuery {
  company: Company;
  /** By default everybody in the company. */
  userIds?: string[];
  /** The facts are complete for judging any shift within these periods. */
  periods: Period[];
}

/** The rules look as far as a week, or the longest allowed run of days, to either side. */
function getRelevantRange(periods: Period[], { maxConsecutiveDays }: Company): InstantRange {
  const margin = (Math.max(7, maxConsecutiveDays) + 1) * MILLISECONDS_PER_DAY;
  const starts = periods
    .map(({ startAt }) => Date.parse(startAt))
    .sort((first, second) => first - second);
  return {
    from: new Date((starts.at(0) ?? 0) - margin).toISOString(),
    to: new Date((starts.at(-1) ?? 0) + margin).toISOString(),
  };
}

/** Loads what the rule engine needs to know about people, in one round trip. */
export async function loadPeople(
  context: CallerContext,
  { company, userIds, periods }: PeopleQuery,
) {
  const { db } = context;
  const range = getRelevantRange(periods, company);
  const isIncluded = (column: string) =>
    sql<boolean>`company_id = ${company.id} ${userIds ? sql`and ${sql.ref(column)} = ${anyOf(userIds)}` : sql``}`;

  const [users, qualifications, timeOff, bookings] = await Promise.all([
    db
      .selectFrom('users')
      .select(['id', 'fullName', 'phone', 'role', 'active', 'dutyStatus', 'timeZone'])
      .where(isIncluded('id'))
      .orderBy('fullName')
      .orderBy('id')
      .execute(),
    db
      .selectFrom('qualifications')
      .select(['userId', 'name', 'grantedOn', 'validUntil', 'withdrawnOn'])
      .where(isIncluded('userId'))
      .orderBy('grantedOn')
      .execute(),
    db
      .selectFrom('timeOff')
      .select(['userId', 'fromDate', 'untilDate'])
      .where(isIncluded('userId'))
      .where('state', '=', 'approved')
      .where('untilDate', '>=', range.from)
      .execute(),
    // One row per person: reading a row per shift would take longer than the rules themselves.
    selectEntries(context, range)
      .select('userId')
      .select(
        sql<
          [number, number, boolean][]
        >`json_agg(json_build_array(${toEpochMilliseconds('startAt')}, ${toEpochMilliseconds('endAt')}, is_draft))`.as(
          'times',
        ),
      )
      .where(isIncluded('userId'))
      .groupBy('userId')
      .execute(),
  ]);

  const qualificationsByUser = groupBy(qualifications, ({ userId }) => userId);
  const timeOffByUser = groupBy(timeOff, ({ userId }) => userId);
  const timesByUser = new Map(bookings.map(({ userId, times }) => [userId, times]));
  const toBooking = ([start, end, isDraft]: [number, number, boolean]): Booking => ({
    start,
    end,
    isDraft,
    day: getDayNumber(start, company.timeZone),
  });

  return users.map((user) => ({
    ...user,
    qualifications: qualificationsByUser.get(user.id)?.map(toHeldQualification) ?? [],
    approvedTimeOff: timeOffByUser.get(user.id)?.map(toDaySpan) ?? [],
    bookings: timesByUser.get(user.id)?.map(toBooking) ?? [],
  }));
}

/**
 * Makes changes to these people's time take turns, so that the rules judge what is really stored.
 * Row locks, unlike advisory ones, are not limited in number. Lock shifts first, then people.
 */
export async function lockPeople({ db, caller }: CallerContext, userIds: string[]): Promise<void> {
  await db
    .selectFrom('users')
    .where('companyId', '=', caller.companyId)
    .where('id', '=', anyOf(userIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
