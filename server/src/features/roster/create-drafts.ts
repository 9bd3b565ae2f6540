import { randomUUID } from 'node:crypto';

import { limits } from '@scheduling/domain/api/limits';
import type { DraftingResult } from '@scheduling/domain/api/roster';
import type { Assignment } from '@scheduling/domain/shifts/assignment';

import type { CallerContext } from '../../operation';

import { evaluateAssignments, lockRosterFacts, toFindings } from './roster-facts';
import { writeChanges } from './write-changes';

/** Stores assignments that `evaluateAssignments` has passed in this transaction. Returns their ids. */
export async function insertValidatedDrafts(
  context: CallerContext,
  assignments: Assignment[],
): Promise<string[]> {
  const changes = assignments.map((after) => ({
    shiftId: randomUUID(),
    isDraft: true,
    before: null,
    after,
    nextVersion: 1,
  }));
  await writeChanges(context, changes);
  return changes.map(({ shiftId }) => shiftId);
}

/** Drafts every assignment that no rule blocks. The others are reported, and stay vacant. */
export async function createDrafts(
  context: CallerContext,
  assignments: Assignment[],
  { dryRun = false },
): Promise<DraftingResult> {
  const facts = await lockRosterFacts(context, assignments);
  const ruleResults = evaluateAssignments(facts, assignments);
  const accepted = ruleResults.filter(({ blockers }) => blockers.length === 0);
  const skipped = ruleResults.filter(({ blockers }) => blockers.length > 0);
  const warned = ruleResults.filter(({ warnings }) => warnings.length > 0);

  return {
    draftCount: accepted.length,
    draftIds: dryRun
      ? []
      : await insertValidatedDrafts(
          context,
          accepted.map(({ assignment }) => assignment),
        ),
    skippedCount: skipped.length,
    warnedCount: warned.length,
    findings: [...skipped, ...warned]
      .slice(0, limits.reportedConflicts)
      .flatMap(({ assignment, blockers, warnings }) =>
        toFindings(facts, assignment, [...blockers, ...warnings]),
      ),
  };
}
