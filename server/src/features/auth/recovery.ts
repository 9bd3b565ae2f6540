import type { Db } from '../../db/transaction-driver';
import type { Transaction } from '../../operation';
import { recordAccountEvent } from '../history/record-event';

import { revokeAccess, updateSecrets } from './accounts';
import { clearAttempts } from './attempts';
import { issueTemporaryPassword } from './passwords';

// Shared by managers and the operator's commands. Everything here needs the system identity.

/** Returns the new temporary password. */
export async function resetAccountPassword(
  { db, now }: Transaction,
  userId: string,
): Promise<string> {
  const { temporaryPassword, secrets } = await issueTemporaryPassword(now);
  await updateSecrets(db, userId, secrets);
  await db
    .updateTable('users')
    .set({ mustChangePassword: true })
    .where('id', '=', userId)
    .execute();
  await revokeAccess(db, userId);
  await recordAccountEvent(db, userId, 'password_reset');
  return temporaryPassword;
}

export async function resetAccountSecondFactor(db: Db, userId: string): Promise<void> {
  await updateSecrets(db, userId, { enrollingMethod: null, encryptedTotpSecret: null });
  await db.updateTable('users').set({ mfaMethod: null }).where('id', '=', userId).execute();
  await revokeAccess(db, userId);
  await recordAccountEvent(db, userId, 'second_factor_reset');
}

export async function unlockAccount(
  db: Db,
  { id, email }: { id: string; email: string },
): Promise<void> {
  await clearAttempts(db, email);
  await recordAccountEvent(db, id, 'unlocked');
}
