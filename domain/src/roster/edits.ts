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

/** `restoredVersion` is the version that held the state which the change brings back. */
export type UndoStep = (RosterChange & { restoredVersion?: number })[];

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
      restoredVersion: version,
    }));
}

/**
 * After an undo, the restored state has a new version. Earlier steps that expect that state take the
 * new version. One that expects any other keeps its own, and fails: somebody else came in between.
 */
export function rebaseUndoSteps(
  steps: UndoStep[],
  undone: UndoStep,
  saved: SavedVersions,
): UndoStep[] {
  const restoredVersionById = new Map(
    undone.map(({ id, restoredVersion }) => [id, restoredVersion]),
  );
  const versionById = new Map(saved.map(({ id, version }) => [id, version]));
  const expectsRestoredState = ({ id, version }: RosterChange) =>
    version !== undefined && version === restoredVersionById.get(id);
  return steps.map((step) =>
    step.map((change) =>
      expectsRestoredState(change) ? { ...change, version: versionById.get(change.id) } : change,
    ),
  );
}
