import { ApiError, assertNoProblem } from '@scheduling/domain/api/errors';
import type { RosterChange } from '@scheduling/domain/api/roster';
import { isSameAssignment } from '@scheduling/domain/shifts/assignment';
import type { ShiftEvent } from '@scheduling/domain/shifts/messages';

import { anyOf } from '../../db/expressions';
import type { CallerContext } from '../../operation';

/** A change that has been matched with what is stored. */
export interface LockedChange extends ShiftEvent {
  isDraft: boolean;
  nextVersion: number;
}

function lockRows(
  { db, caller }: CallerContext,
  table: 'shifts' | 'drafts',
  changes: RosterChange[],
) {
  const ids = changes.filter(({ isDraft }) => isDraft === (table === 'drafts')).map(({ id }) => id);
  if (new Set(ids).size < ids.length) assertNoProblem('changes', 'Name each shift and draft once');
  return db
    .selectFrom(table)
    .selectAll()
    .where('companyId', '=', caller.companyId)
    .where('id', '=', anyOf(ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Locks the rows that `changes` name, refuses outdated changes and drops those that change nothing. */
export async function lockChanges(
  context: CallerContext,
  changes: RosterChange[],
): Promise<LockedChange[]> {
  const [shifts, drafts] = await Promise.all([
    lockRows(context, 'shifts', changes),
    lockRows(context, 'drafts', changes),
  ]);
  const shiftById = new Map(shifts.map((shift) => [shift.id, shift]));
  const draftById = new Map(drafts.map((draft) => [draft.id, draft]));

  return changes.flatMap(({ id, version, isDraft, assignment: after }) => {
    const before = (isDraft ? draftById : shiftById).get(id) ?? null;
    if (before && 'state' in before && before.state === 'cancelled')
      throw new ApiError('shift_cancelled');
    if (!before && version !== undefined)
      throw new ApiError(isDraft ? 'drafts_changed' : 'not_found');

    const isUnchanged = before && after ? isSameAssignment(before, after) : before === after;
    const isRepeatedCreation = isUnchanged && version === undefined;
    if (before?.version !== version && !isRepeatedCreation) throw new ApiError('shift_changed');
    return isUnchanged
      ? []
      : [{ shiftId: id, isDraft, before, after, nextVersion: (version ?? 0) + 1 }];
  });
}
