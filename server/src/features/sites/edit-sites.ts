import type { Site } from '@scheduling/domain/api/sites';

import type { CallerContext, Input } from '../../operation';
import { notifyUsers } from '../notifications/notify-users';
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
  const updatedSite = await context.db
    .updateTable('sites')
    .set({ ...changes, requiredQualifications })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (updatedSite.address !== site.address) await notifyOfNewAddress(context, updatedSite);
  return updatedSite;
}

/** A guard who knows the way would otherwise drive to the old address. */
async function notifyOfNewAddress(
  context: CallerContext,
  { id, name, address }: Site,
): Promise<void> {
  const nextShifts = await context.db
    .selectFrom('shifts')
    .distinctOn('userId')
    .select(['id as shiftId', 'userId'])
    .where('siteId', '=', id)
    .where('startAt', '>', context.now.toISOString())
    .where('state', '<>', 'cancelled')
    .orderBy('userId')
    .orderBy('startAt')
    .execute();
  await notifyUsers(
    context,
    nextShifts.map(({ shiftId, userId }) => ({
      userId,
      title: `New address for ${name}`,
      body: address,
      data: { shiftId },
    })),
  );
}
