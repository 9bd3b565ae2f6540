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
import type { Post } from '@scheduling/domain/vacancies/posts';
import { getPostId } from '@scheduling/domain/vacancies/vacancy-id';

import type { CallerContext, Input, Output } from '../../operation';
import { getCompany } from '../company/company';
import { getEnclosingRange, selectEntries } from '../roster/roster-entries';
import { computeCover, type SiteCover, toVacancies } from '../vacancies/compute-cover';

const LISTED_VACANCIES_PER_DAY = 2;

export function toBoardVacancies(cover: SiteCover): BoardVacancy[] {
  return toVacancies([cover]).map(({ site, isOneOff, ...vacancy }) => ({
    ...vacancy,
    siteName: site.name,
    date: getStartDate(vacancy, cover.zone),
    state: 'vacant',
  }));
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

/** `covers` hold only the posts that start on `date`. */
function summarizeDay(date: CalendarDate, covers: SiteCover[]): DayCover {
  const neededCount = covers.reduce((total, { posts }) => total + posts.length, 0);
  const vacancies = covers
    .flatMap((cover) => cover.uncoveredPosts.map((post) => ({ cover, post })))
    .sort((first, second) => first.post.start - second.post.start);
  const unfilledCount = new Set(vacancies.map(({ post }) => getPostId(post.id))).size;
  return {
    date,
    neededCount,
    filledCount: Math.max(0, neededCount - unfilledCount),
    vacancyCount: vacancies.length,
    firstVacancies: vacancies
      .slice(0, LISTED_VACANCIES_PER_DAY)
      .flatMap(({ cover, post }) => toBoardVacancies({ ...cover, uncoveredPosts: [post] })),
  };
}

function indexCoverByDay({ site, zone, posts, uncoveredPosts }: SiteCover) {
  const getStartDay = ({ start }: Post) => getDayNumber(start, zone);
  const postsByDay = groupBy(posts, getStartDay);
  const uncoveredByDay = groupBy(uncoveredPosts, getStartDay);
  return (day: DayNumber): SiteCover => ({
    site,
    zone,
    posts: postsByDay.get(day) ?? [],
    uncoveredPosts: uncoveredByDay.get(day) ?? [],
  });
}

export async function getBoardSummary(
  context: CallerContext,
  scope: Input<'getBoardSummary'>,
): Promise<Output<'getBoardSummary'>> {
  const [covers, draftCount] = await Promise.all([
    computeCover(context, getEnclosingRange(scope), scope.siteId ? [scope.siteId] : undefined),
    countDrafts(context, scope),
  ]);
  const coverLookups = covers.map(indexCoverByDay);
  const days = listDates(scope).map((date) => {
    const day = toDayNumber(date);
    return summarizeDay(
      date,
      coverLookups.map((getCover) => getCover(day)),
    );
  });
  return { draftCount, days };
}
