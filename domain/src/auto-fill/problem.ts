import type { Booking, DaySpan, PersonFacts, Slot, WorkLimits } from '../roster/facts';
import type { DayNumber } from '../time/day-number';

export const SHIFT_KINDS = ['day', 'late', 'night'] as const;
export type ShiftKind = (typeof SHIFT_KINDS)[number];

/** Hours and counts are per calendar month. Null means no limit. */
export interface WorkingTerms {
  minHours: number | null;
  maxHours: number | null;
  minWorkingRun: number | null;
  maxWorkingRun: number | null;
  minDaysOffRun: number | null;
  maxWeekends: number | null;
  maxDayShifts: number | null;
  maxLateShifts: number | null;
  maxNightShifts: number | null;
}

export interface DayWish {
  day: DayNumber;
  /** Null means any shift on that day. */
  kind: ShiftKind | null;
  wantsToWork: boolean;
}

export interface AutoFillPerson extends PersonFacts {
  /** Their shifts and drafts in and around the month. Auto-fill never changes them. */
  bookings: readonly (Booking & { kind: ShiftKind })[];
  terms: WorkingTerms | null;
  wishes: DayWish[];
  knownSiteIds: string[];
}

/** `headcount` interchangeable vacancies. */
export interface Demand {
  slot: Slot;
  kind: ShiftKind;
  siteId: string;
  headcount: number;
}

/** Plain data, so that it can be posted to a worker thread. */
export interface AutoFillProblem {
  /** The calendar month over which terms and fairness are counted. Every demand's day lies in it. */
  month: DaySpan;
  limits: WorkLimits;
  people: AutoFillPerson[];
  demands: Demand[];
}

export interface Placement {
  personIndex: number;
  demandIndex: number;
}
