import { randomUUID } from 'node:crypto';

import pLimit from 'p-limit';

import type { PasswordSlip } from '@scheduling/domain/api/import-report';
import type { PeopleWrites, StoredPeople } from '@scheduling/domain/imports/plan-people';

import { withSystemAccess } from '../../db/database';
import { insertRows } from '../../db/expressions';
import type { CallerContext } from '../../operation';
import { issueTemporaryPassword } from '../auth/passwords';

import { updatePartialRows, writeInBatches } from './batched-writes';
import type { ProgressListener } from './run-import';
import { insertQualifications, updateQualifications } from './save-qualifications';

const ACCOUNT_BATCH_SIZE = 50;

// Hashes run on libuv's four threads. Queueing more would put them ahead of every sign-in.
const limitConcurrentHashes = pLimit(2);

async function insertAccounts(
  { db, now, caller: { companyId } }: CallerContext,
  people: PeopleWrites['newPeople'],
): Promise<PasswordSlip[]> {
  const createdAt = now.toISOString();
  const accounts = await Promise.all(
    people.map(async (person) => ({
      ...person,
      userId: randomUUID(),
      ...(await limitConcurrentHashes(() => issueTemporaryPassword(now))),
    })),
  );
  const users = accounts.map(({ userId: id, email, fullName, details }) => {
    const { guardId = '', phone = '', address = '', emergencyContact = '' } = details;
    const profile = { email, fullName, guardId, phone, address, emergencyContact };
    return { id, companyId, ...profile, createdAt, dutyStatusSince: createdAt };
  });
  await insertRows(db, 'users', users);
  await withSystemAccess(db, () =>
    insertRows(
      db,
      'userSecrets',
      accounts.map(({ userId, secrets }) => ({ userId, ...secrets })),
    ),
  );
  return accounts.map(({ userId, fullName, email, temporaryPassword }) => ({
    userId,
    fullName,
    email,
    temporaryPassword,
  }));
}

export async function savePeople(
  context: CallerContext,
  stored: StoredPeople,
  writes: PeopleWrites,
  onProgress?: ProgressListener,
): Promise<PasswordSlip[]> {
  const slips: PasswordSlip[] = [];
  // The slow step comes first, so that stored people's rows are locked only briefly.
  await writeInBatches(
    writes.newPeople,
    { batchSize: ACCOUNT_BATCH_SIZE, onProgress },
    async (batch) => {
      slips.push(...(await insertAccounts(context, batch)));
    },
  );
  await updatePartialRows(context.db, 'users', writes.changedPeople);
  await updateQualifications(context, writes.changedQualifications);

  const userIdByEmail = new Map(stored.people.map(({ email, id }) => [email, id]));
  for (const { email, userId } of slips) userIdByEmail.set(email, userId);
  await insertQualifications(context, writes.newQualifications, userIdByEmail);
  return slips;
}
