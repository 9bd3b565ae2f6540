import { getErrorMessage } from '@scheduling/domain/api/errors';
import type { PeopleWrites, StoredPeople } from '@scheduling/domain/imports/plan-people';
import { addProblem } from '@scheduling/domain/imports/rows';

import { withSystemAccess } from '../../db/database';
import { anyOf } from '../../db/expressions';
import type { CallerContext } from '../../operation';
import { getCompanyToday } from '../company/company';

import { unwrapOutcome } from './file-tasks';
import { createImportOperation } from './run-import';
import { savePeople } from './save-people';

async function loadStoredPeople(context: CallerContext): Promise<StoredPeople> {
  const { db, caller } = context;
  const [people, qualifications, today] = await Promise.all([
    db
      .selectFrom('users')
      .select(['id', 'email', 'fullName', 'guardId', 'phone', 'address', 'emergencyContact'])
      .where('companyId', '=', caller.companyId)
      .orderBy('email')
      .execute(),
    db
      .selectFrom('qualifications')
      .innerJoin('users', 'users.id', 'userId')
      .select(['qualifications.id', 'email', 'name', 'grantedOn', 'validUntil', 'withdrawnOn'])
      .where('qualifications.companyId', '=', caller.companyId)
      .orderBy('grantedOn')
      .execute(),
    getCompanyToday(context),
  ]);
  return { people, qualifications, today };
}

/** An email is unique across companies, so a new one may belong to an account elsewhere. */
async function reportTakenEmails(
  { db }: CallerContext,
  { newPeople }: PeopleWrites,
): Promise<void> {
  const accounts = await withSystemAccess(db, () =>
    db
      .selectFrom('users')
      .select('email')
      .where('email', '=', anyOf(newPeople.map(({ email }) => email)))
      .execute(),
  );
  const takenEmails = new Set(accounts.map(({ email }) => email));
  for (const { email, firstRow, emailLocation } of newPeople) {
    if (takenEmails.has(email)) addProblem(firstRow, emailLocation, getErrorMessage('email_taken'));
  }
}

export const importPeople = createImportOperation('people', async (context, file) => {
  const stored = await loadStoredPeople(context);
  const { preview, writes } = unwrapOutcome(
    await context.services.threads.run('planPeopleFile', { file, stored }),
  );
  await reportTakenEmails(context, writes);
  return { preview, saveRows: (onProgress) => savePeople(context, stored, writes, onProgress) };
});
