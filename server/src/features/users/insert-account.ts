import { withSystemAccess } from '../../db/database';
import type { Input, Transaction } from '../../operation';
import { issueTemporaryPassword } from '../auth/passwords';

export async function insertAccount(
  { db, now }: Transaction,
  user: Input<'createUser'> & { companyId: string },
) {
  const createdAt = now.toISOString();
  const { id: userId } = await db
    .insertInto('users')
    .values({ ...user, createdAt, dutyStatusSince: createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { temporaryPassword, secrets } = await issueTemporaryPassword(now);
  await withSystemAccess(db, () =>
    db
      .insertInto('userSecrets')
      .values({ userId, ...secrets })
      .execute(),
  );
  return { userId, temporaryPassword };
}
