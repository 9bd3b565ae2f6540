import { getQuotaCost, type Model, type Person, type Shift } from './model';
import { countNewWeekend, extendRun, getRunCost, getWeekIndex } from './runs';

const SCAN_STRIDE = 8;

/** One person's part of a roster. */
export interface Row {
  /** Ascending. */
  shiftIndexes: readonly number[];
  /** Every cost but cover. Infinity if the row breaks a rule. */
  cost: number;
  duration: number;
  kindCounts: readonly number[];
  weekDurations: readonly number[];
}

/** The search's definition of a legal row and its cost. The planner only proposes rows to it. */
export function evaluateRow(model: Model, person: Person, shiftIndexes: readonly number[]): Row {
  const kindCounts = new Array<number>(person.kinds.length).fill(0);
  const weekDurations = new Array<number>(person.maxWeekDurations.length).fill(0);
  let duration = 0;
  let cost = sumShiftCosts(person, shiftIndexes) + getPatternCost(model, person, shiftIndexes);
  let previous: Shift | undefined;
  for (const shiftIndex of shiftIndexes) {
    const shift = model.shifts[shiftIndex]!;
    const week = getWeekIndex(model, shift.day);
    duration += shift.duration;
    kindCounts[shift.kind]!++;
    weekDurations[week]! += shift.duration;
    if (weekDurations[week]! > person.maxWeekDurations[week]!) cost = Infinity;
    if (previous) cost += getSuccessionCost(model, previous, shift);
    previous = shift;
  }
  cost += getQuotaCost(person.duration, duration);
  for (let kind = 0; kind < kindCounts.length; kind++) {
    cost += getQuotaCost(person.kinds[kind]!, kindCounts[kind]!);
  }
  return { shiftIndexes, cost, duration, kindCounts, weekDurations };
}

export function getSuccessionCost(model: Model, previous: Shift, next: Shift): number {
  if (next.day === previous.day || next.start < previous.restEnd) return Infinity;
  return next.day === previous.day + 1 && next.kind !== previous.kind ? model.kindChangeCost : 0;
}

/** The row's cost less what its shifts earn at `prices`. */
export function getReducedCost({ cost, shiftIndexes }: Row, prices: Float64Array): number {
  let reducedCost = cost;
  for (let index = 0; index < shiftIndexes.length; index++) {
    reducedCost -= prices[shiftIndexes[index]!]!;
  }
  return reducedCost;
}

/** The first position from `start` whose value is at least `value`. It is usually a day away. */
function findPosition(sorted: Int32Array, value: number, start: number): number {
  let position = start;
  while (position + SCAN_STRIDE < sorted.length && sorted[position + SCAN_STRIDE]! <= value)
    position += SCAN_STRIDE;
  while (position < sorted.length && sorted[position]! < value) position++;
  return position;
}

function sumShiftCosts(person: Person, shiftIndexes: readonly number[]): number {
  let cost = 0;
  let position = 0;
  for (const shiftIndex of shiftIndexes) {
    position = findPosition(person.shiftIndexes, shiftIndex, position);
    if (person.shiftIndexes[position] !== shiftIndex) return Infinity;
    cost += person.shiftCosts[position]!;
  }
  return cost;
}

/** The costs that depend only on which days are worked: runs and weekends. */
function getPatternCost(model: Model, person: Person, shiftIndexes: readonly number[]): number {
  let cost = 0;
  let run = person.runBefore;
  let weekendCount = 0;
  let position = 0;
  for (let day = 0; day < model.dayCount; day++) {
    const hasShift =
      position < shiftIndexes.length && model.shifts[shiftIndexes[position]!]!.day === day;
    const isWorking = hasShift || person.isBooked[day]!;
    if (hasShift) position++;
    if (isWorking) weekendCount += countNewWeekend(model, day, run);
    cost += getRunCost(person, day, run, isWorking);
    run = extendRun(run, isWorking);
    if (hasShift && run > person.maxRuns[day]!) return Infinity;
  }
  return cost + getQuotaCost(person.weekends, weekendCount);
}
