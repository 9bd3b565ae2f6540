import { text } from '@scheduling/domain/api/primitives';
import type { Site } from '@scheduling/domain/api/sites';

import { containsText } from '../../db/expressions';
import { selectPage } from '../../db/paging';
import type { CallerContext, Input } from '../../operation';
import { getCompany } from '../company/company';

/** Row-level security narrows an employee's sites to those of their own shifts. */
export function selectSites({ db, caller }: CallerContext) {
  return db.selectFrom('sites').selectAll().where('companyId', '=', caller.companyId);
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
  const [site, company] = await Promise.all([getSite(context, { id }), getCompany(context)]);
  return site.timeZone ?? company.timeZone;
}
