import { ApiError } from '@scheduling/domain/api/errors';
import type { IssuedPassword, ManagedUser } from '@scheduling/domain/api/people';

import { withSystemAccess } from '../../db/database';
import type { Db } from '../../db/transaction-driver';
import type { CallerContext, Input } from '../../operation';
import { invalidateTicketsAndCodes, revokeAccess } from '../auth/accounts';
import { resetAccountSecondFactor } from '../auth/recovery';

import { insertAccount } from './insert-account';
import { getUser } from './read-users';

export async function createUser(
  context: CallerContext,
  input: Input<'createUser'>,
): Promise<IssuedPassword> {
  const { companyId } = context.caller;
  const { userId, temporaryPassword } = await insertAccount(context, { ...input, companyId });
  return { user: await getUser(context, { id: userId }), temporaryPassword };
}

export async function updateUser(
  context: CallerContext,
  { id, ...changes }: Input<'updateUser'>,
): Promise<ManagedUser> {
  const { db, caller } = context;
  // Two managers who disable each other are serialised, so the second finds that they are the last.
  await db
    .selectFrom('companies')
    .select('id')
    .where('id', '=', caller.companyId)
    .forNoKeyUpdate()
    .execute();

  const user = await getUser(context, { id });
  if (Object.keys(changes).length === 0) return user;
  if (user.role === 'employee' && changes.role === 'manager') await preparePromotion(context, user);
  if (changes.active === false) await withSystemAccess(db, () => revokeAccess(db, id));
  if (changes.email && changes.email !== user.email) {
    await withSystemAccess(db, () => invalidateTicketsAndCodes(db, id));
  }

  await db.updateTable('users').set(changes).where('id', '=', id).execute();
  if (user.role === 'manager') await assertManagerRemains(db, caller.companyId);
  return getUser(context, { id });
}

async function preparePromotion({ db, now }: CallerContext, user: ManagedUser): Promise<void> {
  // A manager has no guard screens, so nobody would see these shifts.
  const futureShift = await db
    .selectFrom('shifts')
    .select('id')
    .where('userId', '=', user.id)
    .where('state', '<>', 'cancelled')
    .where('endAt', '>', now.toISOString())
    .limit(1)
    .executeTakeFirst();
  if (futureShift) throw new ApiError('user_has_shifts', { field: 'role' });

  // Managers use an authenticator app.
  if (user.mfaMethod !== 'totp')
    await withSystemAccess(db, () => resetAccountSecondFactor(db, user.id));
}

export async function assertManagerRemains(db: Db, companyId: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ companyId, role: 'manager', active: true }))
    .limit(1)
    .executeTakeFirstOrThrow(() => new ApiError('last_manager'));
}
