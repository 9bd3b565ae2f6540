import { randomUUID } from 'node:crypto';

import { calendarEndpoints } from '@scheduling/domain/api/calendar';
import { buildRequest } from '@scheduling/domain/api/request';

import type { CallerContext } from '../../operation';

export async function getCalendarLink({ db, caller }: CallerContext) {
  const link = await db
    .selectFrom('calendarLinks')
    .select('createdAt')
    .where('userId', '=', caller.userId)
    .executeTakeFirst();
  return link ?? { createdAt: null };
}

export async function createCalendarLink({
  db,
  now,
  caller: { companyId, userId },
  services,
}: CallerContext) {
  const token = randomUUID();
  const link = {
    companyId,
    userId,
    tokenHash: services.keyring.hash(token),
    createdAt: now.toISOString(),
  };
  await db
    .insertInto('calendarLinks')
    .values(link)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(link))
    .execute();
  return {
    url:
      services.settings.PUBLIC_URL + buildRequest(calendarEndpoints.getCalendarFeed, { token }).url,
  };
}

export async function revokeCalendarLink({ db, caller }: CallerContext): Promise<void> {
  await db.deleteFrom('calendarLinks').where('userId', '=', caller.userId).execute();
}
