import type { Model, PersonRules } from './model';

const SATURDAY_OFFSET = 5;
const SUNDAY_OFFSET = 6;

type Calendar = Pick<Model, 'weekOffset'>;

export function getWeekIndex({ weekOffset }: Calendar, day: number): number {
  return Math.floor((day + weekOffset) / 7);
}

/** 1 if working on `day`, after `run`, adds a weekend to the person's total, and otherwise 0. */
export function countNewWeekend({ weekOffset }: Calendar, day: number, run: number): number {
  const offset = (day + weekOffset) % 7;
  const isSaturdayCounted = run > 0 && day > 0;
  return offset === SATURDAY_OFFSET || (offset === SUNDAY_OFFSET && !isSaturdayCounted) ? 1 : 0;
}

export function extendRun(run: number, isWorking: boolean): number {
  return isWorking ? Math.max(run, 0) + 1 : Math.min(run, 0) - 1;
}

/** The cost of `run` if `day` ends it, and 0 if `day` continues it. */
export function getRunCost(
  person: PersonRules,
  day: number,
  run: number,
  isWorking: boolean,
): number {
  if (run > 0 === isWorking) return 0;
  const length = Math.abs(run);
  if (person.runBefore === 0 && length >= day) return 0;
  const costs = run > 0 ? person.workRunCosts : person.offRunCosts;
  return length < costs.length ? costs[length]! : 0;
}
