import type { RosterChange } from '../api/roster';
import { type Assignment, pickAssignment } from '../shifts/assignment';

/** A change that remembers what it replaces, so that it can be undone. */
export interface RosterEdit<Entry extends Assignment = Assignment> extends Omit<
  RosterChange,
  'assignment'
> {
  before: Entry | null;
  after: Entry | null;
}

/** `restored` is the id and version that held the state which the change brings back. */
export type UndoStep = (RosterChange & { restored?: Pick<RosterChange, 'id' | 'version'> })[];

type SavedVersions = { id: string; version: number }[];

export function toRosterChange({
  id,
  version,
  isDraft,
  vacancyId,
  after,
}: RosterEdit): RosterChange {
  return { id, version, isDraft, vacancyId, assignment: after && pickAssignment(after) };
}

export function buildUndoStep(
  edits: RosterEdit[],
  saved: SavedVersions,
  createId: () => string,
): UndoStep {
  const versionById = new Map(saved.map(({ id, version }) => [id, version]));
  return edits
    .filter(({ id }) => versionById.has(id))
    .map(({ id, version, isDraft, before, after }) => ({
      // A cancelled shift stays cancelled, so undoing that assigns a new one.
      id: after || isDraft ? id : createId(),
      version: after ? versionById.get(id) : undefined,
      isDraft,
      assignment: before && pickAssignment(before),
      restored: { id, version },
    }));
}

/**
 * After an undo, the restored state has a new version, and a restored shift a new id. Earlier steps
 * that expect that state take both. Any other stays as it is, and fails: another edit came between.
 */
export function rebaseUndoSteps(
  steps: UndoStep[],
  undone: UndoStep,
  saved: SavedVersions,
): UndoStep[] {
  const versionById = new Map(saved.map(({ id, version }) => [id, version]));
  const undoneByFormerId = new Map(undone.map((change) => [change.restored?.id, change]));

  function rebaseChange(change: UndoStep[number]): UndoStep[number] {
    const restoration = undoneByFormerId.get(change.id);
    // A restored draft counts from 1 again, so an older change may match the version by chance.
    undoneByFormerId.delete(change.id);
    return change.version !== undefined && change.version === restoration?.restored?.version
      ? { ...change, id: restoration.id, version: versionById.get(restoration.id) }
      : change;
  }
  const latestFirst = [...steps].reverse();
  return latestFirst.map((step) => step.map(rebaseChange)).reverse();
}
