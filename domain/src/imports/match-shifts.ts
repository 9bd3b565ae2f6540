import { groupBy } from '../collections/group-by';
import { type Assignment, isSamePeriod } from '../shifts/assignment';
import { getStartDate } from '../shifts/daily-period';
import { formatTimeRange, type Period } from '../shifts/period';

import { differsFromStored, markAsNew, recordChange } from './rows';
import type { ImportedShift } from './shift-resolver';

export interface StoredEntry extends Assignment {
  id: string;
  version: number;
  state: string;
}

/** A shift to save: as a new draft, or in place of `replacedDraft`. */
export type PlannedDraft = ImportedShift & { replacedDraft?: StoredEntry };

export function overlapsPeriod(first: Period, second: Period): boolean {
  return (
    Date.parse(first.startAt) < Date.parse(second.endAt) &&
    Date.parse(second.startAt) < Date.parse(first.endAt)
  );
}

function planReplacement(shift: ImportedShift, entry: StoredEntry, zone: string): PlannedDraft[] {
  const { row, location } = shift;
  const { notes } = row.values;
  if (entry.state !== 'draft') {
    if (differsFromStored(entry.notes, notes))
      row.warnings.push({
        ...location,
        message: 'Already published, so its notes stay as they are',
      });
    return [];
  }
  if (!isSamePeriod(entry, shift)) {
    row.action = 'changed';
    row.changes.push({
      column: 'Time',
      before: formatTimeRange(entry, zone),
      after: formatTimeRange(shift, zone),
    });
  }
  recordChange(row, 'Notes', entry.notes, notes);
  return row.action === 'changed'
    ? [{ ...shift, notes: notes ?? entry.notes, replacedDraft: entry }]
    : [];
}

/**
 * Compares one person's imported shifts with their stored ones, and sets each row's action. A row
 * changes a draft that it overlaps on the same day at the same site. It never changes a published shift.
 */
export function matchShifts(
  shifts: ImportedShift[],
  entries: StoredEntry[],
  getSiteZone: (siteId: string) => string,
): PlannedDraft[] {
  const getExactKey = ({ siteId, startAt, endAt }: Assignment) =>
    `${siteId} ${Date.parse(startAt)} ${Date.parse(endAt)}`;
  const getDayKey = (assignment: Assignment) =>
    `${assignment.siteId} ${getStartDate(assignment, getSiteZone(assignment.siteId))}`;

  const unmatchedEntries = new Map(entries.map((entry) => [getExactKey(entry), entry]));
  const claimEntry = (assignment: Assignment) => {
    const key = getExactKey(assignment);
    const entry = unmatchedEntries.get(key);
    unmatchedEntries.delete(key);
    return entry;
  };
  const exactMatches = shifts.map(claimEntry);
  const siteIds = new Set(shifts.map(({ siteId }) => siteId));
  const draftsByDay = groupBy(
    [...unmatchedEntries.values()].filter(
      ({ state, siteId }) => state === 'draft' && siteIds.has(siteId),
    ),
    getDayKey,
  );

  function claimOverlappingDraft(shift: ImportedShift) {
    const draft = draftsByDay.get(getDayKey(shift))?.find((entry) => overlapsPeriod(entry, shift));
    return draft && claimEntry(draft);
  }

  return shifts.flatMap((shift, index) => {
    const entry = exactMatches[index] ?? claimOverlappingDraft(shift);
    if (entry) return planReplacement(shift, entry, getSiteZone(shift.siteId));
    markAsNew(shift.row);
    return [shift];
  });
}
