import { ApiError } from '@scheduling/domain/api/errors';
import type { ConfirmationResult, Shift } from '@scheduling/domain/api/shifts';
import { findSkipReason } from '@scheduling/domain/shifts/confirmation';
import { hasEnded } from '@scheduling/domain/shifts/period';

import { anyOf } from '../../db/expressions';
import type { CallerContext, Input } from '../../operation';

import { getOwnShift } from './read-own-shifts';

export async function confirmShifts(
  context: CallerContext,
  { ids, versions = {} }: Input<'confirmShifts'>,
): Promise<ConfirmationResult> {
  const shifts = await lockOwnShifts(context, ids).execute();
  if (shifts.length < new Set(ids).size) throw new ApiError('not_found');

  // Validation lowercases the values of `ids`, but not the keys of `versions`.
  const seenVersions = new Map(
    Object.entries(versions).map(([id, version]) => [id.toLowerCase(), version]),
  );
  const result: ConfirmationResult = { confirmed: [], skipped: [] };
  for (const shift of shifts) {
    const reason = findSkipReason(shift, context.now, seenVersions.get(shift.id));
    if (reason) result.skipped.push({ id: shift.id, reason });
    else result.confirmed.push(shift.id);
  }
  await markConfirmed(context, result.confirmed);
  return result;
}

export async function confirmShift(
  context: CallerContext,
  { id, version }: Input<'confirmShift'>,
): Promise<Shift> {
  const shift = await lockOwnShifts(context, [id]).executeTakeFirstOrThrow();
  const reason = findSkipReason(shift, context.now, version);
  if (reason === 'cancelled') throw new ApiError('shift_cancelled');
  if (reason === 'changed') throw new ApiError('shift_changed');
  if (reason === 'started' && hasEnded(shift, context.now)) throw new ApiError('shift_ended');

  const [, confirmed] = await Promise.all([
    markConfirmed(context, [id]),
    getOwnShift(context, { id }),
  ]);
  return confirmed;
}

/** Waits for any edit or cancellation under way. Locking in id order avoids deadlocks. */
function lockOwnShifts({ db, caller }: CallerContext, ids: string[]) {
  return db
    .selectFrom('shifts')
    .select(['id', 'state', 'version', 'startAt', 'endAt'])
    .where('id', '=', anyOf(ids))
    .where('userId', '=', caller.userId)
    .orderBy('id')
    .forNoKeyUpdate();
}

export async function markConfirmed({ db, now }: CallerContext, ids: string[]): Promise<void> {
  await db
    .updateTable('shifts')
    .set({ state: 'confirmed', confirmedAt: now.toISOString() })
    .where('id', '=', anyOf(ids))
    .where('state', '=', 'assigned')
    .execute();
}
