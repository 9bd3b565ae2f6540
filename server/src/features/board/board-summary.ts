import { sql } from 'kysely';

import type { BoardVacancy, DayCover } from '@scheduling/domain/api/board';
import type { RosterScope } from '@scheduling/domain/api/roster';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { getStartDate } from '@scheduling/domain/shifts/daily-period';
import type { CalendarDate } from '@scheduling/domain/time/calendar';
import {
  type DayNumber,
  getDayNumber,
  listDates,
  toDayNumber,
} from '@scheduling/domain/time/day-number';
import { getPostId } from '@scheduling/domain/vacancies/vacancy-id';

import type { CallerContext, Input, Output } from '../../operation';
import { getCompany } from '../company/company';
import { getEnclosingRange, selectEntries } from '../roster/roster-entries';
import {
  computeCover,
  type SiteCover,
  type SitePost,
  sortUncoveredPosts,
  toVacancy,
} from '../vacancies/compute-cover';

const LISTED_VACANCIES_PER_DAY = 2;

function toBoardVacancy(sitePost: SitePost): BoardVacancy {
  const { site, isOneOff, ...vacancy } = toVacancy(sitePost);
  return {
    ...vacancy,
    siteName: site.name,
    date: getStartDate(vacancy, vacancy.zone),
    state: 'vacant',
  };
}

export function toBoardVacancies(cover: SiteCover): BoardVacancy[] {
  return sortUncoveredPosts([cover]).map(toBoardVacancy);
}

/** Counts what `listEntries` would list, without reading each draft. */
async function countDrafts(context: CallerContext, scope: RosterScope): Promise<number> {
  let query = selectEntries(context, getEnclosingRange(scope))
    .innerJoin('sites', 'sites.id', 'siteId')
    .select(['startAt', 'endAt', 'timeZone', sql<number>`count(*)::integer`.as('count')])
    .where((eb) => eb.ref('isDraft'))
    .groupBy(['startAt', 'endAt', 'timeZone']);
  if (scope.siteId) query = query.where('siteId', '=', scope.siteId);

  const [company, groups] = await Promise.all([getCompany(context), query.execute()]);
  return groups.reduce((total, group) => {
    const date = getStartDate(group, group.timeZone ?? company.timeZone);
    return scope.fromDate <= date && date <= scope.untilDate ? total + group.count : total;
  }, 0);
}

function summarizeDay(date: CalendarDate, neededCount = 0, vacancies: SitePost[] = []): DayCover {
  const unfilledCount = new Set(vacancies.map(({ post }) => getPostId(post.id))).size;
  return {
    date,
    neededCount,
    filledCount: Math.max(0, neededCount - unfilledCount),
    vacancyCount: vacancies.length,
    firstVacancies: vacancies.slice(0, LISTED_VACANCIES_PER_DAY).map(toBoardVacancy),
  };
}

function countPostsByDay(covers: SiteCover[]): Map<DayNumber, number> {
  const counts = new Map<DayNumber, number>();
  for (const { posts, zone } of covers) {
    for (const { start } of posts) {
      const day = getDayNumber(start, zone);
      counts.set(day, (counts.get(day) ?? 0) + 1);
    }
  }
  return counts;
}

export async function getBoardSummary(
  context: CallerContext,
  scope: Input<'getBoardSummary'>,
): Promise<Output<'getBoardSummary'>> {
  const [covers, draftCount] = await Promise.all([
    computeCover(context, getEnclosingRange(scope), scope.siteId ? [scope.siteId] : undefined),
    countDrafts(context, scope),
  ]);
  const neededCountByDay = countPostsByDay(covers);
  const vacanciesByDay = groupBy(sortUncoveredPosts(covers), ({ cover, post }) =>
    getDayNumber(post.start, cover.zone),
  );
  const days = listDates(scope).map((date) => {
    const day = toDayNumber(date);
    return summarizeDay(date, neededCountByDay.get(day), vacanciesByDay.get(day));
  });
  return { draftCount, days };
}
