import type { Profile } from '@scheduling/domain/api/profile';

import type { CallerContext, Input } from '../../operation';
import { listOwnQualifications } from '../qualifications/read-qualifications';

export async function getProfile(context: CallerContext): Promise<Profile> {
  const [user, qualifications] = await Promise.all([
    context.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', context.caller.userId)
      .executeTakeFirstOrThrow(),
    listOwnQualifications(context),
  ]);
  return { ...user, qualifications };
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
