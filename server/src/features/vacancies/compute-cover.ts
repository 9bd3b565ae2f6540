import { sql } from 'kysely';

import type { Site } from '@scheduling/domain/api/sites';
import type { Vacancy } from '@scheduling/domain/api/vacancies';
import { groupBy } from '@scheduling/domain/collections/group-by';
import {
  getCalendarDate,
  type InstantRange,
  MILLISECONDS_PER_DAY,
} from '@scheduling/domain/time/calendar';
import { listDates } from '@scheduling/domain/time/day-number';
import { listPosts, type Post } from '@scheduling/domain/vacancies/posts';
import { findUncoveredPosts } from '@scheduling/domain/vacancies/uncovered-posts';

import { anyOf } from '../../db/expressions';
import type { CallerContext } from '../../operation';
import { getCompany } from '../company/company';
import { selectEntries, toEpochMilliseconds } from '../roster/roster-entries';
import { selectSites } from '../sites/read-sites';

export interface SiteCover {
  site: Site;
  zone: string;
  posts: Post[];
  uncoveredPosts: (Post & { isOneOff: boolean })[];
}

function widenRange({ from, to }: InstantRange, dayCount: number): InstantRange {
  const margin = dayCount * MILLISECONDS_PER_DAY;
  return {
    from: new Date(Date.parse(from) - margin).toISOString(),
    to: new Date(Date.parse(to) + margin).toISOString(),
  };
}

function loadCoverFacts(context: CallerContext, range: InstantRange, siteIds?: string[]) {
  const { db, caller } = context;
  const isIncluded = (column: string) =>
    sql<boolean>`company_id = ${caller.companyId} ${siteIds ? sql`and ${sql.ref(column)} = ${anyOf(siteIds)}` : sql``}`;
  const start = toEpochMilliseconds('startAt');
  const end = toEpochMilliseconds('endAt');
  const disabledUserIds = db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ companyId: caller.companyId, active: false }));

  return Promise.all([
    getCompany(context),
    selectSites(context).where(isIncluded('id')).orderBy('name').execute(),
    db.selectFrom('coverNeeds').selectAll().where(isIncluded('siteId')).orderBy('id').execute(),
    db
      .selectFrom('oneOffNeeds')
      .select(['id', 'siteId', 'earlierShiftIds', start.as('start'), end.as('end')])
      .where(isIncluded('siteId'))
      .where('startAt', '>=', range.from)
      .where('startAt', '<', range.to)
      .orderBy('id')
      .execute(),
    selectEntries(context, range)
      .select([
        'siteId',
        sql<[string, number, number][]>`json_agg(json_build_array(id, ${start}, ${end}))`.as(
          'shifts',
        ),
      ])
      .where(isIncluded('siteId'))
      .where('userId', 'not in', disabledUserIds)
      .groupBy('siteId')
      .execute(),
  ]);
}

/** Vacancies are never stored. They are what is left of each site's needs after its shifts and drafts. */
export async function computeCover(
  context: CallerContext,
  range: InstantRange,
  siteIds?: string[],
): Promise<SiteCover[]> {
  // No post or shift lasts longer than a day, so nothing further out can touch the range.
  const loadedRange = widenRange(range, 1);
  const [company, sites, needs, oneOffNeeds, staffing] = await loadCoverFacts(
    context,
    loadedRange,
    siteIds,
  );
  const needsBySite = groupBy(needs, ({ siteId }) => siteId);
  const oneOffPostsBySite = groupBy(oneOffNeeds, ({ siteId }) => siteId);
  const shiftsBySite = new Map(staffing.map(({ siteId, shifts }) => [siteId, shifts]));

  const { from, to } = widenRange(loadedRange, 1);
  const dates = listDates({
    fromDate: getCalendarDate(from, 'utc'),
    untilDate: getCalendarDate(to, 'utc'),
  });
  const startsWithinRange = createStartFilter(range);
  const startsWithinLoadedRange = createStartFilter(loadedRange);

  return sites.map((site) => {
    const zone = site.timeZone ?? company.timeZone;
    const posts = (needsBySite.get(site.id) ?? [])
      .flatMap((need) => listPosts(need, dates, zone))
      .filter(startsWithinLoadedRange);
    const oneOffPosts = oneOffPostsBySite.get(site.id) ?? [];
    const shifts = (shiftsBySite.get(site.id) ?? []).map(([id, start, end]) => ({
      id,
      start,
      end,
    }));
    const { recurring, oneOff } = findUncoveredPosts(posts, oneOffPosts, shifts);
    return {
      site,
      zone,
      posts: [...posts, ...oneOffPosts].filter(startsWithinRange),
      uncoveredPosts: [
        ...recurring.map((post) => ({ ...post, isOneOff: false })),
        ...oneOff.map((post) => ({ ...post, isOneOff: true })),
      ].filter(startsWithinRange),
    };
  });
}

function createStartFilter({ from, to }: InstantRange): (post: Post) => boolean {
  const [fromTime, toTime] = [Date.parse(from), Date.parse(to)];
  return ({ start }) => fromTime <= start && start < toTime;
}

/** By start, then by site name. */
export function toVacancies(covers: SiteCover[]): (Vacancy & { zone: string })[] {
  return covers
    .flatMap(({ site, zone, uncoveredPosts }) =>
      uncoveredPosts.map((post) => ({ site, zone, post })),
    )
    .sort((first, second) => first.post.start - second.post.start)
    .map(({ site, zone, post: { id, start, end, isOneOff } }) => ({
      id,
      siteId: site.id,
      startAt: new Date(start).toISOString(),
      endAt: new Date(end).toISOString(),
      isOneOff,
      site,
      zone,
    }));
}
