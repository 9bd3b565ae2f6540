import { sql } from 'kysely';

import type { RosterScope } from '@scheduling/domain/api/roster';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { getDayNumber, listDates, toDayNumber } from '@scheduling/domain/time/day-number';
import type { Post } from '@scheduling/domain/vacancies/posts';
import { getPostId } from '@scheduling/domain/vacancies/vacancy-id';

import { anyOf, insertRows, matchesCompanyRows } from '../../db/expressions';
import type { Db } from '../../db/transaction-driver';
import type { CallerContext } from '../../operation';
import { getEnclosingRange } from '../roster/roster-entries';

import { computeCover, type SiteCover } from './compute-cover';

/**
 * Brings the cached cover of `scope` up to date, and keeps it so until the transaction ends. Only
 * sites that changed since the last read are computed. Writes that fill a vacancy never use the
 * cache: they call `computeCover` under the site's lock.
 */
export async function refreshCoverCache(context: CallerContext, scope: RosterScope): Promise<void> {
  const { db, caller } = context;
  await sql`select pg_advisory_xact_lock(hashtext('cover'), hashtext(${caller.companyId}))`.execute(
    db,
  );
  await evictChangedSites(context);

  const siteIds = await claimUncachedSites(context, scope);
  if (siteIds.length === 0) return;
  await storeCovers(db, await computeCover(context, getEnclosingRange(scope), siteIds), scope);
}

/** For a server's start: a new release or new time zone rules may compute other vacancies. */
export async function invalidateCoverCache(db: Db): Promise<void> {
  await db
    .insertInto('coverChanges')
    .expression(db.selectFrom('sites').select(['companyId', 'id']))
    .execute();
}

async function evictChangedSites({ db, caller }: CallerContext): Promise<void> {
  await db
    .with('changes', (creator) =>
      creator
        .deleteFrom('coverChanges')
        .where('companyId', '=', caller.companyId)
        .returning('siteId'),
    )
    .deleteFrom('cachedSites')
    .where('siteId', '=', sql<string>`any(array(select distinct site_id from changes))`)
    .execute();
}

/** Records the dates of `scope` as cached, and returns the sites that lacked any of them. */
async function claimUncachedSites(
  { db, caller: { companyId } }: CallerContext,
  { fromDate, untilDate, siteId }: RosterScope,
): Promise<string[]> {
  const dates = sql`daterange(${fromDate}, ${untilDate}, '[]')`;
  const { rows } = await sql<{ siteId: string }>`
    insert into cached_sites
    select id, ${companyId}, multirange(${dates}) from (
      select id from sites where ${matchesCompanyRows(companyId, 'id', siteId ? [siteId] : undefined)}
      except select site_id from cached_sites where company_id = ${companyId} and dates @> ${dates}
    ) as uncached
    on conflict (site_id) do update set dates = cached_sites.dates + excluded.dates
    returning site_id`.execute(db);
  return rows.map((row) => row.siteId);
}

function groupByDay<Item extends Post>(posts: Item[], zone: string) {
  return groupBy(posts, ({ start }) => getDayNumber(start, zone));
}

async function storeCovers(db: Db, covers: SiteCover[], scope: RosterScope): Promise<void> {
  const days = listDates(scope).map((date) => ({ date, day: toDayNumber(date) }));
  const dayRows = [];
  const vacancyRows = [];
  for (const { site, zone, posts, uncoveredPosts } of covers) {
    const { id: siteId, companyId } = site;
    const postsByDay = groupByDay(posts, zone);
    const vacanciesByDay = groupByDay(uncoveredPosts, zone);
    for (const { date, day } of days) {
      const vacancies = vacanciesByDay.get(day) ?? [];
      const neededCount = postsByDay.get(day)?.length ?? 0;
      const unfilledCount = new Set(vacancies.map(({ id }) => getPostId(id))).size;
      const filledCount = Math.max(0, neededCount - unfilledCount);
      dayRows.push({
        companyId,
        siteId,
        date,
        neededCount,
        filledCount,
        vacancyCount: vacancies.length,
      });
      for (const { id, start, end, isOneOff } of vacancies) {
        const [startAt, endAt] = [new Date(start).toISOString(), new Date(end).toISOString()];
        vacancyRows.push({ id, companyId, siteId, date, startAt, endAt, isOneOff });
      }
    }
  }

  for (const table of ['cachedCoverDays', 'cachedVacancies'] as const) {
    await db
      .deleteFrom(table)
      .where('siteId', '=', anyOf(covers.map(({ site }) => site.id)))
      .where((eb) => eb.between('date', scope.fromDate, scope.untilDate))
      .execute();
  }
  await Promise.all([
    insertRows(db, 'cachedCoverDays', dayRows),
    insertRows(db, 'cachedVacancies', vacancyRows),
  ]);
}
