import type { BoardEntry } from '@scheduling/domain/api/board';
import type { Objection } from '@scheduling/domain/api/roster';
import { toSlot } from '@scheduling/domain/roster/facts';
import { findObjections, omitBooking } from '@scheduling/domain/roster/rule-engine';
import type { Assignment } from '@scheduling/domain/shifts/assignment';

import type { CallerContext, Input } from '../../operation';
import { listAbsences } from '../absences/absences';

import { type EntryFilter, getEntry, listEntries } from './roster-entries';
import { loadRosterFacts, type RosterFacts } from './roster-facts';

const ABSENCE_OBJECTION: Objection = {
  code: 'absence_reported',
  message: "Can't work",
  isBlocking: true,
};

function evaluateStoredEntry(
  { company, getPerson, getSite }: RosterFacts,
  entry: Assignment,
): Objection[] {
  const slot = toSlot(entry, getSite(entry.siteId), company.timeZone);
  return findObjections(slot, omitBooking(getPerson(entry.userId), slot), company);
}

export async function listEvaluatedEntries(
  context: CallerContext,
  filter: EntryFilter,
): Promise<BoardEntry[]> {
  const entries = await listEntries(context, filter);
  const [facts, absences] = await Promise.all([
    loadRosterFacts(context, entries),
    listAbsences(context),
  ]);
  const reportedIds = new Set(absences.map(({ shiftId }) => shiftId));
  return entries.map((entry) => ({
    ...entry,
    userName: facts.getPerson(entry.userId).fullName,
    objections: [
      ...(reportedIds.has(entry.id) ? [ABSENCE_OBJECTION] : []),
      ...evaluateStoredEntry(facts, entry),
    ],
  }));
}

export async function listEntryObjections(
  context: CallerContext,
  { id }: Input<'listEntryObjections'>,
): Promise<Objection[]> {
  const entry = await getEntry(context, id);
  return evaluateStoredEntry(await loadRosterFacts(context, [entry]), entry);
}
