import { needsReconfirmation, pickAssignment } from '@scheduling/domain/shifts/assignment';

import { anyOf, insertRows, updateRows } from '../../db/expressions';
import type { CallerContext } from '../../operation';

import type { LockedChange } from './lock-changes';

export interface WriteOptions {
  /** The guards asked for these shifts themselves, so they need not confirm them. */
  isConfirmed?: boolean;
  /** By default the caller. */
  createdBy?: string;
}

function partitionChanges(changes: LockedChange[]) {
  const created = [];
  const moved = [];
  const annotated = [];
  const removed = [];
  for (const { shiftId: id, nextVersion: version, before, after } of changes) {
    const row = after && { id, version, ...pickAssignment(after) };
    if (!row) removed.push({ id, version });
    else if (!before) created.push(row);
    else if (needsReconfirmation(before, row)) moved.push(row);
    else annotated.push(row);
  }
  return { created, moved, annotated, removed };
}

async function writeDrafts(
  { db, caller: { companyId } }: CallerContext,
  changes: LockedChange[],
): Promise<void> {
  const { created, moved, annotated, removed } = partitionChanges(changes);
  if (removed.length > 0)
    await db
      .deleteFrom('drafts')
      .where('id', '=', anyOf(removed.map(({ id }) => id)))
      .execute();
  await updateRows(db, 'drafts', [...moved, ...annotated]);
  await insertRows(
    db,
    'drafts',
    created.map((row) => ({ ...row, companyId })),
  );
}

async function writeShifts(
  { db, now, caller }: CallerContext,
  changes: LockedChange[],
  options: WriteOptions,
): Promise<void> {
  const { isConfirmed, createdBy = caller.userId } = options;
  const { created, moved, annotated, removed } = partitionChanges(changes);
  const confirmation = isConfirmed
    ? ({ state: 'confirmed', confirmedAt: now.toISOString() } as const)
    : ({ state: 'assigned', confirmedAt: null } as const);

  // In this order, each statement frees the time that the next one may take.
  await updateRows(
    db,
    'shifts',
    removed.map((row) => ({ ...row, state: 'cancelled' as const })),
  );
  await updateRows(
    db,
    'shifts',
    moved.map((row) => ({ ...row, ...confirmation })),
  );
  await updateRows(db, 'shifts', annotated);
  await insertRows(
    db,
    'shifts',
    created.map((row) => ({ ...row, ...confirmation, companyId: caller.companyId, createdBy })),
  );
}

export async function writeChanges(
  context: CallerContext,
  changes: LockedChange[],
  options: WriteOptions = {},
): Promise<void> {
  await writeDrafts(
    context,
    changes.filter(({ isDraft }) => isDraft),
  );
  await writeShifts(
    context,
    changes.filter(({ isDraft }) => !isDraft),
    options,
  );
}
