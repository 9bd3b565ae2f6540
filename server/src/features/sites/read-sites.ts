import { sql } from 'kysely';

import { text } from '@scheduling/domain/api/primitives';
import type { Site } from '@scheduling/domain/api/sites';

import { containsText } from '../../db/expressions';
import { selectPage } from '../../db/paging';
import type { CallerContext, Input } from '../../operation';

/** Row-level security narrows an employee's sites to those of their own shifts. */
export function selectSites({ db, caller }: CallerContext) {
  return db.selectFrom('sites').selectAll().where('companyId', '=', caller.companyId);
}

/** The site's own time zone, or else the company's, for a query that includes `sites`. */
export function selectSiteZone({ caller }: CallerContext) {
  return sql<string>`coalesce(sites.time_zone,
    (select time_zone from companies where id = ${caller.companyId}))`.as('zone');
}

export function listSites(context: CallerContext, { search, ...page }: Input<'listSites'>) {
  let query = selectSites(context);
  if (search) query = query.where(containsText(['name', 'address'], search));
  return selectPage(query, { table: 'sites', sortKey: 'name', sortShape: text() }, page);
}

export function getSite(context: CallerContext, { id }: Input<'getSite'>): Promise<Site> {
  return selectSites(context).where('id', '=', id).executeTakeFirstOrThrow();
}

export async function getSiteZone(context: CallerContext, id: string): Promise<string> {
  const query = selectSites(context).select(selectSiteZone(context)).where('id', '=', id);
  return (await query.executeTakeFirstOrThrow()).zone;
}
