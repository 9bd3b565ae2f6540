import type { BoardRow, BoardVacancy } from '@scheduling/domain/api/board';
import { text } from '@scheduling/domain/api/primitives';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { getStartDate } from '@scheduling/domain/shifts/daily-period';

import { anyOf, containsText } from '../../db/expressions';
import { selectPage } from '../../db/paging';
import type { CallerContext, Input, Output } from '../../operation';
import { listEvaluatedEntries } from '../roster/evaluated-entries';
import { getEnclosingRange, selectEntries } from '../roster/roster-entries';
import { getSite, listSites } from '../sites/read-sites';
import { computeCover, type SiteCover, toVacancies } from '../vacancies/compute-cover';

type BoardQuery = Input<'listBoardRows'>;

export function listBoardRows(
  context: CallerContext,
  query: BoardQuery,
): Promise<Output<'listBoardRows'>> {
  return query.by === 'person' ? listPersonRows(context, query) : listSiteRows(context, query);
}

/** With a site, its people; otherwise every active employee, and anybody else who is still booked. */
function listBoardUsers(
  context: CallerContext,
  { siteId, search, limit, cursor, ...range }: BoardQuery,
) {
  const bookedUserIds = selectEntries(context, getEnclosingRange(range)).select('userId');
  let query = context.db
    .selectFrom('users')
    .select(['id', 'fullName', 'active'])
    .where('companyId', '=', context.caller.companyId)
    .where('role', '=', 'employee');
  query = siteId
    ? query.where('id', 'in', bookedUserIds.where('siteId', '=', siteId))
    : query.where((eb) =>
        eb('active', '=', true).or(
          bookedUserIds.where('userId', '=', eb.ref('users.id')).limit(1),
          'is not',
          null,
        ),
      );
  if (search) query = query.where(containsText(['fullName', 'guardId'], search));
  return selectPage(
    query,
    { table: 'users', sortKey: 'fullName', sortShape: text() },
    { limit, cursor },
  );
}

async function listPersonRows(context: CallerContext, query: BoardQuery) {
  const { fromDate, untilDate } = query;
  const { items: people, nextCursor } = await listBoardUsers(context, query);
  const userIds = people.map(({ id }) => id);
  const [entries, timeOff] = await Promise.all([
    // At every site, so that a busy day never looks free.
    listEvaluatedEntries(context, { fromDate, untilDate, userIds }),
    context.db
      .selectFrom('timeOff')
      .select(['userId', 'fromDate', 'untilDate'])
      .where('userId', '=', anyOf(userIds))
      .where('state', '=', 'approved')
      .where('untilDate', '>=', fromDate)
      .execute(),
  ]);
  const entriesByUser = groupBy(entries, ({ userId }) => userId);
  const timeOffByUser = groupBy(timeOff, ({ userId }) => userId);

  const items = people.map(({ id, fullName, active }): BoardRow => ({
    id,
    name: fullName,
    active,
    zone: null,
    entries: entriesByUser.get(id) ?? [],
    vacancies: [],
    timeOff: timeOffByUser.get(id) ?? [],
  }));
  return { items, nextCursor };
}

function toBoardVacancies(cover: SiteCover): BoardVacancy[] {
  return toVacancies([cover]).map(({ site, isOneOff, ...vacancy }) => ({
    ...vacancy,
    siteName: site.name,
    date: getStartDate(vacancy, vacancy.zone),
    state: 'vacant',
  }));
}

async function listSiteRows(
  context: CallerContext,
  { fromDate, untilDate, siteId, search, limit, cursor }: BoardQuery,
) {
  const { items: sites, nextCursor } = siteId
    ? { items: [await getSite(context, { id: siteId })], nextCursor: null }
    : await listSites(context, { search, limit, cursor });
  const siteIds = sites.map(({ id }) => id);
  const [entries, covers] = await Promise.all([
    listEvaluatedEntries(context, { fromDate, untilDate, siteIds }),
    computeCover(context, getEnclosingRange({ fromDate, untilDate }), siteIds),
  ]);
  const entriesBySite = groupBy(entries, (entry) => entry.siteId);

  const items = covers.map((cover): BoardRow => ({
    id: cover.site.id,
    name: cover.site.name,
    active: true,
    zone: cover.zone,
    entries: entriesBySite.get(cover.site.id) ?? [],
    vacancies: toBoardVacancies(cover).filter(({ date }) => fromDate <= date && date <= untilDate),
    timeOff: [],
  }));
  return { items, nextCursor };
}
