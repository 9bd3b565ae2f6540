import { ApiError } from '@scheduling/domain/api/errors';
import type { ManagedShift } from '@scheduling/domain/api/shifts';
import { isSameAssignment, needsReconfirmation } from '@scheduling/domain/shifts/assignment';
import { buildShiftMessages } from '@scheduling/domain/shifts/messages';

import { assertAssignable, lockAssignmentFacts } from './assignment-facts';
import { getManagedShift } from './read-managed-shifts';
import type { CallerContext, Input } from '../../operation';
import { notifyUsers } from '../notifications/notify-users';

export async function createShift(
  context: CallerContext,
  input: Input<'createShift'>,
): Promise<ManagedShift> {
  const { db, caller } = context;
  const after = { notes: '', ...input };
  const facts = await lockAssignmentFacts(context, [after]);
  assertAssignable(after, facts);

  const { id } = await db
    .insertInto('shifts')
    .values({ ...after, companyId: caller.companyId, createdBy: caller.userId })
    .returning('id')
    .executeTakeFirstOrThrow();
  await notifyUsers(context, buildShiftMessages({ shiftId: id, before: null, after }, facts));
  return getManagedShift(context, { id });
}

export async function updateShift(
  context: CallerContext,
  { id, version, ...changes }: Input<'updateShift'>,
): Promise<ManagedShift> {
  const before = await lockShift(context, id);
  if (before.state === 'cancelled') throw new ApiError('shift_cancelled');
  assertVersion(before, version);
  const after = { ...before, ...changes };
  if (isSameAssignment(before, after)) return getManagedShift(context, { id });

  const facts = await lockAssignmentFacts(context, [before, after]);
  const isMoved = needsReconfirmation(before, after);
  if (isMoved) assertAssignable(after, facts);

  await context.db
    .updateTable('shifts')
    .set({
      ...changes,
      version: before.version + 1,
      ...(isMoved && { state: 'assigned', confirmedAt: null }),
    })
    .where('id', '=', id)
    .execute();
  await notifyUsers(context, buildShiftMessages({ shiftId: id, before, after }, facts));
  return getManagedShift(context, { id });
}

export async function cancelShift(
  context: CallerContext,
  { id, version }: Input<'cancelShift'>,
): Promise<ManagedShift> {
  const before = await lockShift(context, id);
  if (before.state === 'cancelled') return getManagedShift(context, { id });
  assertVersion(before, version);

  const facts = await lockAssignmentFacts(context, [before]);
  await context.db
    .updateTable('shifts')
    .set({ state: 'cancelled', version: before.version + 1 })
    .where('id', '=', id)
    .execute();
  await notifyUsers(context, buildShiftMessages({ shiftId: id, before, after: null }, facts));
  return getManagedShift(context, { id });
}

function lockShift({ db, caller }: CallerContext, id: string) {
  return db
    .selectFrom('shifts')
    .selectAll()
    .where('id', '=', id)
    .where('companyId', '=', caller.companyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

function assertVersion(shift: { version: number }, seenVersion = shift.version): void {
  if (seenVersion !== shift.version) throw new ApiError('shift_changed');
}
