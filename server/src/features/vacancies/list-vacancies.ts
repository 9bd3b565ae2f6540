import { instant } from '@scheduling/domain/api/primitives';
import {
  addMilliseconds,
  getCalendarDate,
  type Instant,
  MILLISECONDS_PER_DAY,
} from '@scheduling/domain/time/calendar';

import { selectPage } from '../../db/paging';
import type { CallerContext, Input } from '../../operation';
import { buildSiteJson } from '../shifts/shift-queries';

import { refreshCoverCache } from './cover-cache';

type VacancyQuery = Input<'listVacancies'> & { endsAfter?: Instant };

/** A long range is computed only as far as the first of these that fills the page. */
const SEARCH_HORIZON_DAYS = [8, 32, 128];

export async function listVacancies(context: CallerContext, query: VacancyQuery) {
  for (const dayCount of SEARCH_HORIZON_DAYS) {
    const horizon = addMilliseconds(query.from, dayCount * MILLISECONDS_PER_DAY);
    if (Date.parse(horizon) >= Date.parse(query.to)) break;
    const page = await readPage(context, { ...query, to: horizon });
    if (page.nextCursor) return page;
  }
  return readPage(context, query);
}

async function readPage(
  context: CallerContext,
  { from, to, endsAfter = from, siteId, ...page }: VacancyQuery,
) {
  await refreshCoverCache(context, {
    siteId,
    fromDate: getCalendarDate(from, 'UTC-12'),
    untilDate: getCalendarDate(to, 'UTC+14'),
  });
  const query = context.db
    .selectFrom('cachedVacancies as vacancy')
    .innerJoin('sites', 'sites.id', 'siteId')
    .select(['vacancy.id', 'siteId', 'startAt', 'endAt', 'isOneOff'])
    .select((eb) => buildSiteJson(eb).as('site'))
    .where((eb) => eb.and({ 'vacancy.companyId': context.caller.companyId, siteId }))
    .where('startAt', '>=', from)
    .where('startAt', '<', to)
    .where('endAt', '>', endsAfter);
  const { items, nextCursor } = await selectPage(
    query,
    { table: 'vacancy', sortKey: 'startAt', sortShape: instant },
    page,
  );
  // The times are spelled as in a vacancy that is computed directly.
  const vacancies = items.map(({ startAt, endAt, ...vacancy }) => ({
    ...vacancy,
    startAt: new Date(startAt).toISOString(),
    endAt: new Date(endAt).toISOString(),
  }));
  return { items: vacancies, nextCursor };
}
