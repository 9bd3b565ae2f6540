import { sql } from 'kysely';

import type { BoardVacancy } from '@scheduling/domain/api/board';
import type { RosterScope } from '@scheduling/domain/api/roster';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { getStartDate } from '@scheduling/domain/shifts/daily-period';
import { listDates } from '@scheduling/domain/time/day-number';

import type { CallerContext, Input, Output } from '../../operation';
import { getEnclosingRange } from '../roster/roster-entries';
import { selectSiteZone } from '../sites/read-sites';
import { refreshCoverCache } from '../vacancies/cover-cache';

const LISTED_VACANCIES_PER_DAY = 2;
const ZERO_COUNTS = { neededCount: 0, filledCount: 0, vacancyCount: 0 };

/** Counts what `listEntries` would list, without reading each draft. */
async function countDrafts(context: CallerContext, scope: RosterScope): Promise<number> {
  const { from, to } = getEnclosingRange(scope);
  const groups = await context.db
    .selectFrom('drafts')
    .innerJoin('sites', 'sites.id', 'siteId')
    .select(['startAt', 'endAt', selectSiteZone(context)])
    .select(sql<number>`count(*)::integer`.as('count'))
    .where((eb) => eb.and({ 'drafts.companyId': context.caller.companyId, siteId: scope.siteId }))
    .where('startAt', '>=', from)
    .where('startAt', '<', to)
    .groupBy(['startAt', 'endAt', 'zone'])
    .execute();

  return groups.reduce((total, group) => {
    const date = getStartDate(group, group.zone);
    return scope.fromDate <= date && date <= scope.untilDate ? total + group.count : total;
  }, 0);
}

async function sumCountsByDate({ db, caller }: CallerContext, scope: RosterScope) {
  const rows = await db
    .selectFrom('cachedCoverDays')
    .where((eb) => eb.and({ companyId: caller.companyId, siteId: scope.siteId }))
    .where((eb) => eb.between('date', scope.fromDate, scope.untilDate))
    .select([
      'date',
      sql<number>`sum(needed_count)::integer`.as('neededCount'),
      sql<number>`sum(filled_count)::integer`.as('filledCount'),
      sql<number>`sum(vacancy_count)::integer`.as('vacancyCount'),
    ])
    .groupBy('date')
    .execute();
  return new Map(rows.map((row) => [row.date, row]));
}

function listFirstVacancies(context: CallerContext, scope: RosterScope): Promise<BoardVacancy[]> {
  const { db, caller } = context;
  const firstOfDay = db
    .selectFrom('cachedVacancies')
    .selectAll()
    .where((eb) => eb.and({ companyId: caller.companyId, siteId: scope.siteId }))
    .where('date', '=', sql.ref<string>('day'))
    .orderBy('startAt')
    .orderBy('id')
    .limit(sql.lit(LISTED_VACANCIES_PER_DAY));
  return db
    .selectFrom(sql`unnest(${listDates(scope)}::date[])`.as('day'))
    .crossJoinLateral(firstOfDay.as('vacancy'))
    .innerJoin('sites', 'sites.id', 'siteId')
    .select(['vacancy.id', 'siteId', 'startAt', 'endAt', 'date', 'name as siteName'])
    .select([selectSiteZone(context), sql.lit('vacant' as const).as('state')])
    .orderBy('startAt')
    .orderBy('vacancy.id')
    .execute();
}

export async function getBoardSummary(
  context: CallerContext,
  scope: Input<'getBoardSummary'>,
): Promise<Output<'getBoardSummary'>> {
  await refreshCoverCache(context, scope);
  const [countsByDate, firstVacancies, draftCount] = await Promise.all([
    sumCountsByDate(context, scope),
    listFirstVacancies(context, scope),
    countDrafts(context, scope),
  ]);
  const firstVacanciesByDate = groupBy(firstVacancies, ({ date }) => date);
  const days = listDates(scope).map((date) => ({
    ...(countsByDate.get(date) ?? ZERO_COUNTS),
    date,
    firstVacancies: firstVacanciesByDate.get(date) ?? [],
  }));
  return { draftCount, days };
}
