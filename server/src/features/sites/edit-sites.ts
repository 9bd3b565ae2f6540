import type { Site } from '@scheduling/domain/api/sites';

import type { CallerContext, Input } from '../../operation';
import { registerQualificationName } from '../qualifications/qualification-names';
import { getSite } from './read-sites';

async function registerNames(context: CallerContext, names: string[]): Promise<string[]> {
  const storedNames = new Set<string>();
  for (const name of names) storedNames.add(await registerQualificationName(context, name));
  return [...storedNames];
}

export async function createSite(context: CallerContext, site: Input<'createSite'>): Promise<Site> {
  const requiredQualifications = await registerNames(context, site.requiredQualifications ?? []);
  return context.db
    .insertInto('sites')
    .values({ ...site, requiredQualifications, companyId: context.caller.companyId })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateSite(
  context: CallerContext,
  { id, ...changes }: Input<'updateSite'>,
): Promise<Site> {
  const site = await getSite(context, { id });
  const requiredQualifications = await registerNames(
    context,
    changes.requiredQualifications ?? site.requiredQualifications,
  );
  return context.db
    .updateTable('sites')
    .set({ ...changes, requiredQualifications })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
