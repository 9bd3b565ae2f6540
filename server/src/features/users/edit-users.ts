import { ApiError } from '@scheduling/domain/api/errors';
import type { IssuedPassword, ManagedUser } from '@scheduling/domain/api/users';

import { withSystemAccess } from '../../db/database';
import type { Db } from '../../db/transaction-driver';
import type { CallerContext, Input } from '../../operation';
import { invalidateTicketsAndCodes, revokeAccess } from '../auth/accounts';
import { resetAccountSecondFactor } from '../auth/recovery';

import { insertAccount } from './insert-account';
import { getEditableUser, getUser } from './read-users';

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
  await lockCompany(db, caller.companyId);

  const user = await getEditableUser(context, { id });
  if (Object.keys(changes).length === 0) return user;
  const isPromotion = user.role === 'employee' && changes.role === 'manager';
  await withSystemAccess(db, async () => {
    // Managers use an authenticator app.
    if (isPromotion && user.mfaMethod !== 'totp') await resetAccountSecondFactor(db, id);
    if (changes.active === false) await revokeAccess(db, id);
    if (changes.email && changes.email !== user.email) await invalidateTicketsAndCodes(db, id);
  });

  await db.updateTable('users').set(changes).where('id', '=', id).execute();
  // After the update, whose row lock waits for a concurrent assignment to commit.
  if (isPromotion) await assertNoFutureShifts(context, id);
  if (user.role === 'manager') await assertManagerRemains(db, caller.companyId);
  return getUser(context, { id });
}

/** A manager has no guard screens, so nobody would see these shifts. */
async function assertNoFutureShifts({ db, now }: CallerContext, userId: string): Promise<void> {
  const futureShift = await db
    .selectFrom('shifts')
    .select('id')
    .where('userId', '=', userId)
    .where('state', '<>', 'cancelled')
    .where('endAt', '>', now.toISOString())
    .limit(1)
    .executeTakeFirst();
  if (futureShift) throw new ApiError('user_has_shifts', { field: 'role' });
}

/** Serialises changes to accounts, so that `assertManagerRemains` sees every earlier one. */
export async function lockCompany(db: Db, companyId: string): Promise<void> {
  await db.selectFrom('companies').where('id', '=', companyId).forNoKeyUpdate().execute();
}

export async function assertManagerRemains(db: Db, companyId: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ companyId, role: 'manager', active: true }))
    .limit(1)
    .executeTakeFirstOrThrow(() => new ApiError('last_manager'));
}
