import { assertNoProblem } from '@scheduling/domain/api/errors';
import type { Qualification } from '@scheduling/domain/api/qualifications';
import { findValidityProblem } from '@scheduling/domain/qualifications/validity';

import type { CallerContext, Input } from '../../operation';
import { getCompanyToday } from '../company/company';
import { getEditableUser } from '../users/read-users';

import { registerQualificationName } from './qualification-names';
import { getQualification } from './read-qualifications';

export async function addQualification(
  context: CallerContext,
  input: Input<'addQualification'>,
): Promise<Qualification> {
  const { db, now, caller } = context;
  const { id: userId, name, warnDays, ...dates } = input;
  const { companyId } = await getEditableUser(context, { id: userId });
  assertNoProblem('validUntil', findValidityProblem(dates));

  const storedName = await registerQualificationName(context, name, warnDays);
  const { id } = await db
    .insertInto('qualifications')
    .values({
      ...dates,
      companyId,
      userId,
      name: storedName,
      recordedBy: caller.userId,
      recordedAt: now.toISOString(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getQualification(context, id);
}

export async function updateQualification(
  context: CallerContext,
  { id, warnDays, ...changes }: Input<'updateQualification'>,
): Promise<Qualification> {
  const stored = await getQualification(context, id);
  const { name, grantedOn, validUntil } = { ...stored, ...changes };
  assertNoProblem('validUntil', findValidityProblem({ grantedOn, validUntil }));

  const storedName = await registerQualificationName(context, name, warnDays);
  if (
    storedName !== stored.name ||
    grantedOn !== stored.grantedOn ||
    validUntil !== stored.validUntil
  ) {
    // The proof of licensing names whoever entered the values that it shows.
    const recorder = { recordedBy: context.caller.userId, recordedAt: context.now.toISOString() };
    await context.db
      .updateTable('qualifications')
      .set({ name: storedName, grantedOn, validUntil, ...recorder })
      .where('id', '=', id)
      .execute();
  }
  return getQualification(context, id);
}

export async function withdrawQualification(
  context: CallerContext,
  input: Input<'withdrawQualification'>,
): Promise<Qualification> {
  const { id, userId, name, withdrawnOn: previousDate } = await getQualification(context, input.id);
  const withdrawnOn = input.withdrawnOn ?? (await getCompanyToday(context));
  // The rows that this one renewed end with it, so that none keeps the person qualified or warns
  // again. Correcting the date moves the rows that were withdrawn together, and no later grant.
  await context.db
    .updateTable('qualifications')
    .set({ withdrawnOn })
    .where((eb) => eb.and({ userId, name }))
    .where('withdrawnOn', 'is not distinct from', previousDate)
    .execute();
  return getQualification(context, id);
}
