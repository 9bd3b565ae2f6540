import type { BoardEntry } from '@scheduling/domain/api/board';
import type { Objection } from '@scheduling/domain/api/roster';
import { toSlot } from '@scheduling/domain/roster/facts';
import { findObjections, omitBooking } from '@scheduling/domain/roster/rule-engine';
import type { Assignment } from '@scheduling/domain/shifts/assignment';

import type { CallerContext, Input } from '../../operation';

import { type EntryFilter, getEntry, listEntries } from './roster-entries';
import { loadRosterFacts, type RosterFacts } from './roster-facts';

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
  const facts = await loadRosterFacts(context, entries);
  return entries.map((entry) => ({
    ...entry,
    userName: facts.getPerson(entry.userId).fullName,
    objections: evaluateStoredEntry(facts, entry),
  }));
}

export async function listEntryObjections(
  context: CallerContext,
  { id }: Input<'listEntryObjections'>,
): Promise<Objection[]> {
  const entry = await getEntry(context, id);
  return evaluateStoredEntry(await loadRosterFacts(context, [entry]), entry);
}
