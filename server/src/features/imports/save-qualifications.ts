import type { QualificationWrites } from '@scheduling/domain/imports/plan-qualifications';

import { anyOf, insertRows } from '../../db/expressions';
import type { CallerContext } from '../../operation';
import { registerQualificationNames } from '../qualifications/qualification-names';

import { updatePartialRows } from './batched-writes';

/** The proof of licensing names whoever entered the dates that it shows. */
function getRecorder({ caller, now }: CallerContext) {
  return { recordedBy: caller.userId, recordedAt: now.toISOString() };
}

/** The grants that a withdrawn qualification renewed would otherwise keep its holder qualified. */
async function withdrawEarlierGrants({ db }: CallerContext, withdrawnIds: string[]): Promise<void> {
  await db
    .updateTable('qualifications as earlier')
    .from('qualifications as withdrawn')
    .set(({ ref }) => ({ withdrawnOn: ref('withdrawn.withdrawnOn') }))
    .where('withdrawn.id', '=', anyOf(withdrawnIds))
    .whereRef('earlier.userId', '=', 'withdrawn.userId')
    .whereRef('earlier.name', '=', 'withdrawn.name')
    .whereRef('earlier.grantedOn', '<', 'withdrawn.grantedOn')
    .where('earlier.withdrawnOn', 'is', null)
    .execute();
}

export async function updateQualifications(
  context: CallerContext,
  changes: QualificationWrites['changedQualifications'],
): Promise<void> {
  await updatePartialRows(
    context.db,
    'qualifications',
    changes.map((change) =>
      'validUntil' in change ? { ...change, ...getRecorder(context) } : change,
    ),
  );
  await withdrawEarlierGrants(
    context,
    changes.filter(({ withdrawnOn }) => withdrawnOn).map(({ id }) => id),
  );
}

export async function insertQualifications(
  context: CallerContext,
  qualifications: QualificationWrites['newQualifications'],
  userIdByEmail: Map<string, string>,
): Promise<void> {
  const getSpelling = await registerQualificationNames(
    context,
    qualifications.map(({ name }) => name),
  );
  const rows = qualifications.map(({ email, name, ...dates }) => ({
    ...dates,
    ...getRecorder(context),
    companyId: context.caller.companyId,
    userId: userIdByEmail.get(email) ?? '',
    name: getSpelling(name),
  }));
  await insertRows(context.db, 'qualifications', rows);
}
