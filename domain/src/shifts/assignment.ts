import type { Period } from './period';

/** The part of a shift that a manager decides. */
export interface Assignment extends Period {
  userId: string;
  siteId: string;
  notes: string;
}

export function isSamePeriod(first: Period, second: Period): boolean {
  return (
    Date.parse(first.startAt) === Date.parse(second.startAt) &&
    Date.parse(first.endAt) === Date.parse(second.endAt)
  );
}

/** A guard confirms a person, a place and a time. Notes can change without asking again. */
export function needsReconfirmation(before: Assignment, after: Assignment): boolean {
  return (
    before.userId !== after.userId || before.siteId !== after.siteId || !isSamePeriod(before, after)
  );
}

export function isSameAssignment(before: Assignment, after: Assignment): boolean {
  return !needsReconfirmation(before, after) && before.notes === after.notes;
}

export function pickAssignment({ userId, siteId, startAt, endAt, notes }: Assignment): Assignment {
  return { userId, siteId, startAt, endAt, notes };
}
