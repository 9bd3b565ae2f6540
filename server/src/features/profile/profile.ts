import type { Profile } from '@scheduling/domain/api/profile';

import type { CallerContext, Input } from '../../operation';

export function getProfile({ db, caller }: CallerContext): Promise<Profile> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', caller.userId)
    .executeTakeFirstOrThrow();
}

export async function updateProfile(
  context: CallerContext,
  { dutyStatus, ...details }: Input<'updateProfile'>,
): Promise<Profile> {
  const { db, caller, now } = context;
  const updateCaller = db.updateTable('users').where('id', '=', caller.userId);
  if (Object.keys(details).length > 0) await updateCaller.set(details).execute();
  if (dutyStatus) {
    await updateCaller
      .set({ dutyStatus, dutyStatusSince: now.toISOString() })
      .where('dutyStatus', '<>', dutyStatus)
      .execute();
  }
  return getProfile(context);
}
