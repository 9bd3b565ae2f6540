import { sql, type Updateable } from 'kysely';

import { assertNoProblem } from '@scheduling/domain/api/errors';

import type { UserSecrets } from '../../db/schema.generated';
import type { Db } from '../../db/transaction-driver';
import { recordAccountEvent } from '../history/record-event';

import { isCommonPassword } from './common-passwords';
import { hashPassword, verifyPassword } from './passwords';

// An account is a user with their secrets. Everything here needs the system identity.

/** Locks the account's secrets, so that each code and ticket is used by one request at a time. */
export function findAccount(db: Db, key: 'id' | 'email', value: string) {
  return db
    .selectFrom('users')
    .innerJoin('userSecrets', 'userSecrets.userId', 'users.id')
    .select(['id', 'email', 'role', 'active', 'mfaMethod', 'mustChangePassword'])
    .selectAll('userSecrets')
    .where(key, '=', value)
    .forUpdate('userSecrets')
    .executeTakeFirst();
}

export type Account = NonNullable<Awaited<ReturnType<typeof findAccount>>>;

export async function updateSecrets(
  db: Db,
  userId: string,
  secrets: Updateable<UserSecrets>,
): Promise<void> {
  await db.updateTable('userSecrets').set(secrets).where('userId', '=', userId).execute();
}

export async function invalidateTicketsAndCodes(db: Db, userId: string): Promise<void> {
  await db
    .updateTable('userSecrets')
    .set({ version: sql`version + 1`, mailedCodeHash: null })
    .where('userId', '=', userId)
    .execute();
}

/** Ends the user's sessions, except `keptSessionId`, and invalidates any sign-in in progress. */
export async function revokeAccess(db: Db, userId: string, keptSessionId?: string): Promise<void> {
  await invalidateTicketsAndCodes(db, userId);
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId ?? null)
    .execute();
}

export async function replacePassword(
  db: Db,
  account: Account,
  newPassword: string,
): Promise<void> {
  if (await verifyPassword(account.passwordHash, newPassword)) {
    assertNoProblem('newPassword', 'Choose a password that differs from the current one');
  }
  if (isCommonPassword(newPassword))
    assertNoProblem('newPassword', 'This password is too common. Choose another one');
  await recordAccountEvent(db, account.id, 'password_changed', account.id);
  const passwordHash = await hashPassword(newPassword);
  await updateSecrets(db, account.id, { passwordHash, temporaryPasswordExpiresAt: null });
  await db
    .updateTable('users')
    .set({ mustChangePassword: false })
    .where('id', '=', account.id)
    .execute();
}
