import type { Company } from '@scheduling/domain/api/company';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { type Booking, toDaySpan, toHeldQualification } from '@scheduling/domain/roster/facts';
import type { Period } from '@scheduling/domain/shifts/period';
import type { InstantRange } from '@scheduling/domain/time/calendar';
import { fromDayNumber, getDayNumber, toInstantRange } from '@scheduling/domain/time/day-number';

import { matchesCompanyRows } from '../../db/expressions';
import type { CallerContext } from '../../operation';

import { loadEntryTimes } from './entry-times';
import { selectEntriesInRange } from './roster-entries';

interface PeopleQuery {
  company: Company;
  /** By default everybody in the company. */
  userIds?: string[];
  /** The facts are complete for evaluating any shift within these periods. */
  periods: Period[];
  /** For the rules that do not depend on a person's other shifts. */
  omitsBookings?: boolean;
}

/** The rules look at the rest of the week, or the longest allowed run of days, to either side. */
function getRelevantRange(
  periods: Period[],
  { maxConsecutiveDays, timeZone }: Company,
): InstantRange {
  const marginDays = Math.max(6, maxConsecutiveDays);
  const starts = periods
    .map(({ startAt }) => Date.parse(startAt))
    .sort((first, second) => first - second);
  const firstDay = getDayNumber(starts.at(0) ?? 0, timeZone);
  const lastDay = getDayNumber(starts.at(-1) ?? 0, timeZone);
  const fromDate = fromDayNumber(firstDay - marginDays);
  const untilDate = fromDayNumber(lastDay + marginDays);
  return toInstantRange({ fromDate, untilDate }, timeZone);
}

/** Loads what the rule engine needs to know about people, in one round trip. */
export async function loadPeople(
  context: CallerContext,
  { company, userIds, periods, omitsBookings }: PeopleQuery,
) {
  const { db } = context;
  const range = getRelevantRange(periods, company);
  const isIncluded = (column: string) => matchesCompanyRows(company.id, column, userIds);

  const [users, qualifications, timeOff, bookingsByUser] = await Promise.all([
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
    omitsBookings
      ? undefined
      : loadEntryTimes(
          selectEntriesInRange(context, range).where(isIncluded('userId')),
          'userId',
          ({ start, end, isDraft }): Booking => ({
            start,
            end,
            isDraft,
            day: getDayNumber(start, company.timeZone),
          }),
        ),
  ]);

  const qualificationsByUser = groupBy(qualifications, ({ userId }) => userId);
  const timeOffByUser = groupBy(timeOff, ({ userId }) => userId);

  // Spreading each user into a new object would take longer than the rules themselves.
  return users.map((user) =>
    Object.assign(user, {
      qualifications: qualificationsByUser.get(user.id)?.map(toHeldQualification) ?? [],
      approvedTimeOff: timeOffByUser.get(user.id)?.map(toDaySpan) ?? [],
      bookings: bookingsByUser?.get(user.id) ?? [],
    }),
  );
}
