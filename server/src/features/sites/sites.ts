import { text } from '@scheduling/domain/api/primitives';
import type { Site } from '@scheduling/domain/api/sites';

import { containsText } from '../../db/expressions';
import { selectPage } from '../../db/paging';
import type { CallerContext, Input } from '../../operation';

/** Row-level security narrows an employee's sites to those of their own shifts. */
function selectSites({ db, caller }: CallerContext) {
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

export function createSite(
  { db, caller }: CallerContext,
  site: Input<'createSite'>,
): Promise<Site> {
  return db
    .insertInto('sites')
    .values({ ...site, companyId: caller.companyId })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateSite(
  context: CallerContext,
  { id, ...changes }: Input<'updateSite'>,
): Promise<Site> {
  if (Object.keys(changes).length > 0) {
    await context.db.updateTable('sites').set(changes).where('id', '=', id).execute();
  }
  return getSite(context, { id });
}
