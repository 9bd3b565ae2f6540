import { useMutation } from '@tanstack/react-query';

import { hasErrorCode } from '@/data/request-error';
import { useServices } from '@/data/services';
import { createSessionScopedStore } from '@/data/session-scoped-store';
import { useApiMutation } from '@/data/use-api-mutation';
import { askConfirmation } from '@/ui/overlay/confirmation';
import { type RosterChange, rosterEndpoints } from '@scheduling/domain/api/roster';
import {
  buildUndoStep,
  rebaseUndoSteps,
  type RosterEdit,
  toRosterChange,
  type UndoStep,
} from '@scheduling/domain/roster/edits';
import { formatCount } from '@scheduling/domain/text/format-count';

import { saveUnlessWarned } from './save-unless-warned';

const MAX_UNDO_STEPS = 50;
/** Mutations that share a scope run in order, so each finds the versions that the last one stored. */
const EDIT_QUEUE = { id: 'roster-edits' };

const useUndoStore = createSessionScopedStore({ steps: [] as UndoStep[] });

export function pushUndoStep(step: UndoStep): void {
  if (step.length > 0)
    useUndoStore.setState(({ steps }) => ({ steps: [...steps, step].slice(-MAX_UNDO_STEPS) }));
}

/** Resolves to true at once when only drafts change. */
export async function askBeforePublishedChange(changes: { isDraft: boolean }[]): Promise<boolean> {
  const count = changes.filter(({ isDraft }) => !isDraft).length;
  if (count === 0) return true;
  return askConfirmation({
    title: `Change ${formatCount(count, 'published shift')}?`,
    message: 'This takes effect at once, and the guards are notified.',
    confirmLabel: 'Change and notify',
  });
}

/** Saves shifts and drafts. It asks about warnings first, and remembers how to undo each save. */
export function useRosterEdits({ onSaved }: { onSaved?: () => void } = {}) {
  const { createUuid } = useServices();
  const { mutateAsync: changeRoster } = useApiMutation(rosterEndpoints.changeRoster, {
    onSuccess: ({ isSaved }) => isSaved && onSaved?.(),
  });
  const canUndo = useUndoStore(({ steps }) => steps.length > 0);

  const sendChanges = (changes: RosterChange[]) =>
    saveUnlessWarned((stopOnWarnings) => changeRoster({ changes, stopOnWarnings }));

  /** Resolves to false when the user declines. */
  async function saveEdits(edits: RosterEdit[]): Promise<boolean> {
    const { isSaved, saved } = await sendChanges(edits.map(toRosterChange));
    pushUndoStep(buildUndoStep(edits, saved, createUuid));
    return isSaved;
  }

  async function undoLastEdit(): Promise<void> {
    const lastStep = useUndoStore.getState().steps.at(-1);
    if (!lastStep || !(await askBeforePublishedChange(lastStep))) return;
    const earlierSteps = useUndoStore.getState().steps.slice(0, -1);
    try {
      const { isSaved, saved } = await sendChanges(
        lastStep.map(({ restored, ...change }) => change),
      );
      if (isSaved) useUndoStore.setState({ steps: rebaseUndoSteps(earlierSteps, lastStep, saved) });
    } catch (error) {
      // A refused step would be refused again, and would hide the ones before it.
      if (!hasErrorCode(error, 'unreachable')) useUndoStore.setState({ steps: earlierSteps });
      throw error;
    }
  }

  const save = useMutation({ mutationFn: saveEdits, scope: EDIT_QUEUE });
  const undo = useMutation({ mutationFn: undoLastEdit, scope: EDIT_QUEUE });
  return { saveEdits: save.mutateAsync, undoLastEdit: undo.mutateAsync, canUndo };
}

export function clearUndoSteps(): void {
  useUndoStore.setState({ steps: [] });
}
