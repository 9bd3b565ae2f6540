import type { FieldProblems } from '../api/errors';
import {
  addDays,
  type CalendarDate,
  type ClockTime,
  getCalendarDate,
  type Instant,
} from '../time/calendar';
import { formatClockTime } from '../time/format';
import { findInstants } from '../time/wall-clock';

import { findPeriodProblem, type Period } from './period';

/** Which of the two identical times is meant on the night that the clocks go back. */
export type Occurrence = 'first' | 'second';

/** A period as a manager types it, in the site's time zone. */
export interface TypedPeriod {
  date: CalendarDate;
  startTime: ClockTime;
  endTime: ClockTime;
  startOccurrence?: Occurrence;
  endOccurrence?: Occurrence;
}

export type ResolvedPeriod =
  { period: Period; problems?: never } | { period?: never; problems: FieldProblems };

/** An end at or before the start means the next day. */
export function findCandidateInstants({ date, startTime, endTime }: TypedPeriod, zone: string) {
  const endDate = endTime <= startTime ? addDays(date, 1) : date;
  return {
    starts: findInstants(date, startTime, zone),
    ends: findInstants(endDate, endTime, zone),
  };
}

function selectInstant(candidates: Instant[], occurrence?: Occurrence): Instant | undefined {
  if (candidates.length < 2) return candidates[0];
  return occurrence && candidates[occurrence === 'first' ? 0 : 1];
}

function describeClockChange(time: ClockTime, candidates: Instant[]): string {
  return candidates.length === 0
    ? `${time} does not exist that night, because the clocks go forward`
    : `${time} happens twice that night, because the clocks go back`;
}

export function resolveTypedPeriod(typed: TypedPeriod, zone: string): ResolvedPeriod {
  const { starts, ends } = findCandidateInstants(typed, zone);
  const startAt = selectInstant(starts, typed.startOccurrence);
  const endAt = selectInstant(ends, typed.endOccurrence);
  if (!startAt) return { problems: { startTime: describeClockChange(typed.startTime, starts) } };
  if (!endAt) return { problems: { endTime: describeClockChange(typed.endTime, ends) } };

  const lengthProblem = findPeriodProblem({ startAt, endAt }, zone);
  return lengthProblem ? { problems: { endTime: lengthProblem } } : { period: { startAt, endAt } };
}

function findOccurrence(instant: Instant, zone: string): Occurrence | undefined {
  const [, second] = findInstants(
    getCalendarDate(instant, zone),
    formatClockTime(instant, zone),
    zone,
  );
  if (!second) return undefined;
  return Date.parse(instant) < Date.parse(second) ? 'first' : 'second';
}

export function toTypedPeriod({ startAt, endAt }: Period, zone: string): TypedPeriod {
  return {
    date: getCalendarDate(startAt, zone),
    startTime: formatClockTime(startAt, zone),
    endTime: formatClockTime(endAt, zone),
    startOccurrence: findOccurrence(startAt, zone),
    endOccurrence: findOccurrence(endAt, zone),
  };
}
