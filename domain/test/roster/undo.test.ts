import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildUndoStep, rebaseUndoSteps, toRosterChange } from '../../src/roster/edits';
import { buildPeriod } from '../support/periods';

const original = {
  userId: 'amira',
  siteId: 'gate',
  notes: '',
  ...buildPeriod('2027-05-15', '08:00', '16:00'),
};

/** An undo stack over one stored entry, with the server's version check. */
function createRoster(isDraft: boolean) {
  const entries = new Map([['first', { version: 1, assignment: original }]]);
  let steps = [];

  function applyChanges(changes) {
    return changes.map(({ id, version, assignment }) => {
      if (entries.get(id)?.version !== version) throw new Error('Version conflict');
      const nextVersion = (version ?? 0) + 1;
      if (assignment) entries.set(id, { version: nextVersion, assignment });
      else entries.delete(id);
      return { id, version: nextVersion };
    });
  }

  /** Null `notes` removes the entry. Without an entry, this creates one. */
  function buildEdit(notes: string | null) {
    const [[id, entry] = [randomUUID()]] = entries;
    const after = notes === null && entry ? null : { ...original, notes };
    return { id, version: entry?.version, isDraft, before: entry?.assignment ?? null, after };
  }

  return {
    listAssignments: () => [...entries.values()].map(({ assignment }) => assignment),
    listIds: () => [...entries.keys()],
    saveForeignEdit: (notes) => applyChanges([toRosterChange(buildEdit(notes))]),
    saveEdit(notes) {
      const edit = buildEdit(notes);
      steps.push(buildUndoStep([edit], applyChanges([toRosterChange(edit)]), randomUUID));
    },
    undoEdit() {
      const step = steps.pop();
      steps = rebaseUndoSteps(steps, step, applyChanges(step));
    },
  };
}

it('restores the original state when every edit is undone', () => {
  fc.assert(
    fc.property(fc.boolean(), fc.array(fc.constantFrom('a', 'b', null)), (isDraft, edits) => {
      const roster = createRoster(isDraft);

      edits.forEach(roster.saveEdit);
      edits.forEach(roster.undoEdit);

      expect(roster.listAssignments()).toEqual([original]);
    }),
  );
});

it('restores a cancelled shift under a new id', () => {
  const roster = createRoster(false);
  roster.saveEdit(null);

  roster.undoEdit();

  expect(roster.listIds()).toEqual([expect.not.stringMatching('first')]);
});

it("does not undo past another manager's edit", () => {
  const roster = createRoster(true);
  roster.saveEdit('mine');
  roster.saveForeignEdit('theirs');
  roster.saveEdit('mine again');

  roster.undoEdit();

  expect(roster.undoEdit).toThrow('Version conflict');
});
