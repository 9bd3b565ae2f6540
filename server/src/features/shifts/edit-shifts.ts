import { randomUUID } from 'node:crypto';

import type { RosterChange } from '@scheduling/domain/api/roster';
import type { ManagedShift } from '@scheduling/domain/api/shifts';

import type { CallerContext, Input } from '../../operation';
import { applyChanges } from '../roster/apply-changes';

import { getManagedShift } from './read-managed-shifts';

export function createShift(context: CallerContext, input: Input<'createShift'>) {
  return saveShift(context, { id: randomUUID(), assignment: { notes: '', ...input } });
}

export async function updateShift(
  context: CallerContext,
  { id, version, ...changes }: Input<'updateShift'>,
) {
  const shift = await lockShift(context, id);
  return saveShift(context, {
    id,
    version: version ?? shift.version,
    assignment: { ...shift, ...changes },
  });
}

export async function cancelShift(
  context: CallerContext,
  { id, version }: Input<'cancelShift'>,
): Promise<ManagedShift> {
  const shift = await lockShift(context, id);
  const change = { id, version: version ?? shift.version, isDraft: false, assignment: null };
  if (shift.state !== 'cancelled') await applyChanges(context, [change]);
  return getManagedShift(context, { id });
}

async function saveShift(context: CallerContext, change: Omit<RosterChange, 'isDraft'>) {
  const { warnings } = await applyChanges(context, [{ ...change, isDraft: false }]);
  const shift = await getManagedShift(context, change);
  return { ...shift, warnings: warnings.map(({ code, message }) => ({ code, message })) };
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
