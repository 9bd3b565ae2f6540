import { sql } from 'kysely';

import { getErasedEmail } from '@scheduling/domain/privacy/erasure';

import type { Db } from '../../db/transaction-driver';
import type { Transaction } from '../../operation';
import { clearAttempts } from '../auth/attempts';
import { getFileKey, scheduleFileDeletion } from '../documents/unattached-files';
import { recordAccountEvent } from '../history/record-event';
import { assertManagerRemains, lockCompany } from '../users/edit-users';

import { PERSONAL_TABLES } from './personal-tables';

const ERASED_NAME = 'Erased person';

interface ErasedUser {
  id: string;
  companyId: string;
  email: string;
}

/** Removes a person's data and files. Their past shifts stay, without a name. Needs the system identity. */
export async function eraseUser(
  { db, now }: Transaction,
  { id, companyId, email }: ErasedUser,
): Promise<void> {
  await lockCompany(db, companyId);
  await db
    .updateTable('users')
    .set({
      fullName: ERASED_NAME,
      email: getErasedEmail(id),
      phone: '',
      address: '',
      emergencyContact: '',
      guardId: '',
      timeZone: null,
      mfaMethod: null,
      dutyStatus: 'off',
      deletionRequestedAt: null,
      active: false,
    })
    .where('id', '=', id)
    .execute();
  await assertManagerRemains(db, companyId);

  await eraseFiles({ db, now }, companyId, id);
  await eraseOffers(db, id);
  for (const table of [...PERSONAL_TABLES, 'drafts', 'userSecrets'] as const)
    await db.deleteFrom(table).where('userId', '=', id).execute();
  await db
    .deleteFrom('notifications')
    .where('namedUserIds', '@>', sql.val([id]))
    .execute();
  await db
    .updateTable('deletionRequests')
    .set({ state: 'done' })
    .where('userId', '=', id)
    .execute();
  await clearAttempts(db, email);
  // A proposal that has not been accepted lists the guards by name.
  await db.deleteFrom('autoFillRuns').where('companyId', '=', companyId).execute();

  const updateShifts = db.updateTable('shifts').where('userId', '=', id);
  await updateShifts.set({ notes: '' }).execute();
  await updateShifts.set({ state: 'cancelled' }).where('startAt', '>', now.toISOString()).execute();

  // Last, because each step above has added history.
  await eraseHistory(db, id);
  await recordAccountEvent(db, id, 'erased');
}

/** Includes uploads that never became a document. */
async function eraseFiles(
  { db, now }: Transaction,
  companyId: string,
  userId: string,
): Promise<void> {
  const keyPrefix = getFileKey({ companyId, userId }, '');
  const files = await db
    .selectFrom('documents')
    .select('fileKey')
    .where('userId', '=', userId)
    .union(db.selectFrom('unattachedFiles').select('fileKey').where('fileKey', '^@', keyPrefix))
    .execute();
  for (const { fileKey } of files) await scheduleFileDeletion({ db, now }, fileKey);
}

/** The vacancies and call-outs that a manager has sent are the company's, and stay. */
async function eraseOffers(db: Db, userId: string): Promise<void> {
  await db
    .deleteFrom('offers')
    .where('userId', '=', userId)
    .where('kind', 'in', ['handover', 'swap'])
    .execute();
  await db
    .updateTable('offers')
    .set({ userName: ERASED_NAME })
    .where('userId', '=', userId)
    .execute();
}

async function eraseHistory(db: Db, userId: string): Promise<void> {
  await db
    .updateTable('history')
    .set({ changes: '{}' })
    .where('userId', '=', userId)
    .where('recordType', '<>', 'shifts')
    .execute();
  await db
    .updateTable('history')
    .set({ changes: sql`changes - 'notes' - 'warnings'` })
    // The entry of a reassignment belongs to the new guard, and holds the previous guard's notes.
    .where((eb) => eb('userId', '=', userId).or(sql`changes -> 'user_id' ->> 0`, '=', userId))
    .where('recordType', '=', 'shifts')
    .execute();
}
