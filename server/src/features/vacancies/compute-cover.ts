import type { Site } from '@scheduling/domain/api/sites';
import type { Vacancy } from '@scheduling/domain/api/vacancies';
import { addDays, getCalendarDate, type InstantRange } from '@scheduling/domain/time/calendar';
import { listDates } from '@scheduling/domain/time/day-number';
import { createPostLister, type Interval, type Post } from '@scheduling/domain/vacancies/posts';
import {
  findUncoveredPosts,
  getDeterminingWindow,
} from '@scheduling/domain/vacancies/uncovered-posts';

import type { CallerContext } from '../../operation';

import { loadCoverFacts } from './cover-facts';

export interface SiteCover {
  site: Site;
  zone: string;
  posts: Post[];
  uncoveredPosts: (Post & { isOneOff: boolean })[];
}

/** Vacancies are what is left of each site's needs after its shifts and drafts. */
export async function computeCover(
  context: CallerContext,
  range: InstantRange,
  siteIds?: string[],
): Promise<SiteCover[]> {
  const window = { start: Date.parse(range.from), end: Date.parse(range.to) };
  const loadedWindow = getDeterminingWindow(window);
  const from = new Date(loadedWindow.start).toISOString();
  const to = new Date(loadedWindow.end).toISOString();
  const facts = await loadCoverFacts(context, { from, to }, siteIds);

  const listPosts = createPostLister(
    listDates({
      fromDate: addDays(getCalendarDate(from, 'utc'), -1),
      untilDate: addDays(getCalendarDate(to, 'utc'), 1),
    }),
  );
  const startsWithinRange = createStartFilter(window);

  return facts.sites.map(({ zone, ...site }) => {
    const posts = listPosts(facts.needsBySite.get(site.id) ?? [], zone).filter(
      createStartFilter(loadedWindow),
    );
    const oneOffPosts = facts.oneOffPostsBySite.get(site.id) ?? [];
    const staffing = facts.staffingBySite.get(site.id) ?? [];
    const { recurring, oneOff } = findUncoveredPosts(posts, oneOffPosts, staffing);
    return {
      site,
      zone,
      posts: [...posts, ...oneOffPosts].filter(startsWithinRange),
      uncoveredPosts: [
        ...recurring.map(({ id, start, end }) => ({ id, start, end, isOneOff: false })),
        ...oneOff.map(({ id, start, end }) => ({ id, start, end, isOneOff: true })),
      ].filter(startsWithinRange),
    };
  });
}

function createStartFilter(window: Interval): (post: Post) => boolean {
  return ({ start }) => window.start <= start && start < window.end;
}

type ZonedVacancy = Vacancy & { zone: string };

/** The API's shape has no `zone`. */
export function omitZone({ zone, ...vacancy }: ZonedVacancy): Vacancy {
  return vacancy;
}

/** Ordered by start, then by site name. */
export function toVacancies(covers: SiteCover[]): ZonedVacancy[] {
  return covers
    .flatMap((cover) => cover.uncoveredPosts.map((post) => ({ cover, post })))
    .sort((first, second) => first.post.start - second.post.start)
    .map(({ cover: { site, zone }, post }) => ({
      id: post.id,
      siteId: site.id,
      startAt: new Date(post.start).toISOString(),
      endAt: new Date(post.end).toISOString(),
      isOneOff: post.isOneOff,
      site,
      zone,
    }));
}
