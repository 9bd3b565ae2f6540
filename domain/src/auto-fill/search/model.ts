/** `headcount` people are needed for this shift. Times and durations may be in any unit. */
export interface Shift {
  /** Index into the horizon. */
  day: number;
  start: number;
  /** The earliest `start` of the same person's next shift. */
  restEnd: number;
  duration: number;
  /** Index into `Person.kinds`. */
  kind: number;
  headcount: number;
  /** Per person missing. */
  shortageCost: number;
  /** Per person above `headcount`. Infinity forbids a surplus. */
  surplusCost: number;
}

/** Bounds on one of a person's totals. `max` is never exceeded; `min` and `target` have costs. */
export interface Quota {
  min: number;
  max: number;
  /** Per unit below `min`. */
  shortfallCost: number;
  target: number;
  /** Per squared unit of distance from `target`. */
  deviationCost: number;
}

/** A run is a signed length: 3 is three working days in a row, and -2 is two days off. */
export interface PersonRules {
  /** By day: the person works already. The day counts for runs and weekends, and takes no shift. */
  isBooked: boolean[];
  /** The run that ends the day before the horizon. With 0, the first run has no cost. */
  runBefore: number;
  /** By day: the longest that the working run so far may be after taking a shift on that day. */
  maxRuns: number[];
  /** By length of run. Longer runs, and the run that includes the last day, have no cost. */
  workRunCosts: number[];
  offRunCosts: number[];
  duration: Quota;
  weekends: Quota;
  /** By `Shift.kind`: the number of such shifts. */
  kinds: Quota[];
  /** By week of the horizon. */
  maxWeekDurations: number[];
}

export interface Person extends PersonRules {
  /** Ascending indexes of the shifts that the person may take. */
  shiftIndexes: Int32Array;
  /** The cost of taking each of `shiftIndexes`. A wish for a shift is a negative cost. */
  shiftCosts: Float32Array;
}

/** A roster gives each person at most one shift a day. The search minimises its total cost. */
export interface Model {
  dayCount: number;
  /** Days from the preceding Monday to day 0. */
  weekOffset: number;
  /** Ordered by `compareShifts`. */
  shifts: Shift[];
  people: Person[];
  /** For shifts of different kinds on consecutive days. */
  kindChangeCost: number;
  /** Spares no effort to reach each minimum duration before anything else is improved. */
  requiresMinDurations: boolean;
}

export function compareShifts(left: Shift, right: Shift): number {
  return (
    left.day - right.day ||
    left.start - right.start ||
    left.restEnd - right.restEnd ||
    left.duration - right.duration ||
    left.kind - right.kind
  );
}

export function createQuota({
  min = 0,
  max = Infinity,
  shortfallCost = 0,
  target = 0,
  deviationCost = 0,
}: Partial<Quota>): Quota {
  return { min, max, shortfallCost, target, deviationCost };
}

export function getQuotaCost(quota: Quota, total: number): number {
  if (total > quota.max) return Infinity;
  const deviation = total - quota.target;
  return (
    Math.max(0, quota.min - total) * quota.shortfallCost +
    deviation * deviation * quota.deviationCost
  );
}

export function getCoverCost(shift: Shift, load: number): number {
  return load > shift.headcount
    ? (load - shift.headcount) * shift.surplusCost
    : (shift.headcount - load) * shift.shortageCost;
}
