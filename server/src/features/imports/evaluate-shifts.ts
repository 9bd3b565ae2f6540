import { limits } from '@scheduling/domain/api/limits';
import { groupBy } from '@scheduling/domain/collections/group-by';
import {
  matchShifts,
  overlapsPeriod,
  type PlannedDraft,
  type StoredEntry,
} from '@scheduling/domain/imports/match-shifts';
import { addProblem } from '@scheduling/domain/imports/rows';
import type { ImportedRoster, ImportedShift } from '@scheduling/domain/imports/shift-resolver';
import { assertWithinLimit } from '@scheduling/domain/imports/table';
import { toDaySpan, toSlot } from '@scheduling/domain/roster/facts';

import type { CallerContext } from '../../operation';
import {
  evaluateAssignments,
  loadRosterFacts,
  releaseBooking,
  type RosterFacts,
} from '../roster/roster-facts';

import { createEventLoopYielder } from './event-loop-yielder';
import type { StoredRoster } from './stored-roster';

function describeOverlapInFile(draft: PlannedDraft, shifts: ImportedShift[]): string | undefined {
  const other = shifts.find((shift) => shift.row !== draft.row && overlapsPeriod(shift, draft));
  if (!other) return undefined;
  return other.row.row === draft.row.row
    ? `Overlaps the shift under ${other.location.column}`
    : `Overlaps the shift in row ${other.row.row}`;
}

function evaluatePersonShifts(
  facts: RosterFacts,
  shifts: ImportedShift[],
  entries: StoredEntry[],
): PlannedDraft[] {
  // The rules compare each of a person's shifts with all their others.
  assertWithinLimit(shifts.length, limits.importShiftsPerPerson, 'shifts for one person');
  const drafts = matchShifts(shifts, entries, facts.getSiteZone);
  for (const { replacedDraft } of drafts) if (replacedDraft) releaseBooking(facts, replacedDraft);

  for (const { assignment: draft, blockers, warnings } of evaluateAssignments(facts, drafts)) {
    const { row, location } = draft;
    for (const { code, message } of blockers) {
      const overlapInFile =
        code === 'shift_overlap' ? describeOverlapInFile(draft, shifts) : undefined;
      addProblem(row, location, overlapInFile ?? message);
    }
    for (const { message } of warnings) row.warnings.push({ ...location, message });
  }
  return drafts;
}

/** Runs the rule engine over the new and changed shifts, reports in their rows, and returns them. */
export async function evaluateShifts(
  context: CallerContext,
  roster: ImportedRoster,
  { entriesByUser }: StoredRoster,
): Promise<PlannedDraft[]> {
  const facts = await loadRosterFacts(context, roster.shifts);
  const daysOffByUser = groupBy(roster.daysOff, ({ userId }) => userId);

  const yieldIfBusy = createEventLoopYielder();
  const drafts = [];
  for (const [userId, shifts] of groupBy(roster.shifts, (shift) => shift.userId)) {
    for (const { date } of daysOffByUser.get(userId) ?? [])
      facts.getPerson(userId).approvedTimeOff.push(toDaySpan({ fromDate: date, untilDate: date }));
    // Fills the cache of time zone lookups, the slow part of evaluation, in steps that can pause.
    for (const shift of shifts) {
      toSlot(shift, facts.getSite(shift.siteId), facts.company.timeZone);
      await yieldIfBusy();
    }
    drafts.push(...evaluatePersonShifts(facts, shifts, entriesByUser.get(userId) ?? []));
  }
  return drafts;
}
