import { compareShifts, type Model, type Person, type Shift } from '../model';
import type { Random } from '../random';
import type { Row } from '../row';
import { getWeekIndex } from '../runs';

import type { Charges } from './cap-prices';
import type { DurationScale } from './corridor';

/** Breaks ties at random, so that repeated plans explore equally good rows. */
export const TIE_NOISE = 1e-4;
/** Lets a slightly dearer shift make the shortlist now and then. */
const SHORTLIST_NOISE = 1;

/** A shift that the planner considers for its day. */
export interface Choice {
  shiftIndex: number;
  /** The first shift of the group, which stands for its times and kind. */
  shift: Shift;
  /** The person's own cost plus charges, less the shift's price. */
  cost: number;
  units: number;
  /** The index of the first of the next day's choices that may follow this one. */
  firstSuccessor: number;
}

interface ChoiceOptions {
  prices: Float64Array;
  charges: Charges;
  scale: DurationScale;
  shiftGroups: Int32Array;
  guide: Row;
  maxChoiceCount: number;
  isAllowed: ((shift: Shift) => boolean) | null;
  random: Random;
}

/** By shift: the index of the first shift with the same times and kind. */
export function groupShifts({ shifts }: Model): Int32Array {
  let group = 0;
  return Int32Array.from(shifts, (shift, index) => {
    if (compareShifts(shifts[group]!, shift) !== 0) group = index;
    return group;
  });
}

/** The choices of each day, ordered by start. Of interchangeable shifts only the cheapest is kept. */
export function listChoices(model: Model, person: Person, options: ChoiceOptions): Choice[][] {
  const { prices, charges, scale, shiftGroups, isAllowed, random } = options;
  const days: Choice[][] = [];
  for (let day = 0; day < model.dayCount; day++) days.push([]);
  let previous: Choice | undefined;
  const { shiftIndexes, shiftCosts } = person;
  let position = 0;
  while (position < shiftIndexes.length) {
    // A large firm has many shifts to a group, and this loop reads none of their objects.
    const group = shiftGroups[shiftIndexes[position]!]!;
    let shiftIndex = group;
    let cost = Infinity;
    for (
      ;
      position < shiftIndexes.length && shiftGroups[shiftIndexes[position]!] === group;
      position++
    ) {
      const otherCost =
        shiftCosts[position]! - prices[shiftIndexes[position]!]! - TIE_NOISE * random();
      if (otherCost < cost) {
        shiftIndex = shiftIndexes[position]!;
        cost = otherCost;
      }
    }

    const shift = model.shifts[group]!;
    if (isAllowed && !isAllowed(shift)) continue;
    cost +=
      charges.kinds[shift.kind]! + charges.weeks[getWeekIndex(model, shift.day)]! * shift.duration;
    if (!previous || !areInterchangeable(charges, previous.shift, shift)) {
      previous = { shiftIndex, shift, cost, units: scale.units[shiftIndex]!, firstSuccessor: 0 };
      days[shift.day]!.push(previous);
    } else if (cost < previous.cost) {
      previous.shiftIndex = shiftIndex;
      previous.shift = shift;
      previous.cost = cost;
    }
  }
  shortlistChoices(model, days, options);
  linkSuccessors(days);
  return days;
}

function areInterchangeable({ bindingKinds }: Charges, left: Shift, right: Shift): boolean {
  return (
    left.start === right.start &&
    left.restEnd === right.restEnd &&
    left.duration === right.duration &&
    (left.kind === right.kind || !(bindingKinds[left.kind]! || bindingKinds[right.kind]!))
  );
}

/** Drops each day's dearest choices, but never the times of the guide, which must stay feasible. */
function shortlistChoices(
  model: Model,
  days: Choice[][],
  { charges, guide, maxChoiceCount, random }: ChoiceOptions,
): void {
  if (days.every((choices) => choices.length <= maxChoiceCount)) return;
  const guideShifts = days.map((): Shift | null => null);
  for (const index of guide.shiftIndexes)
    guideShifts[model.shifts[index]!.day] = model.shifts[index]!;

  const ranks: number[] = [];
  days.forEach((choices, day) => {
    if (choices.length <= maxChoiceCount) return;
    const guideShift = guideShifts[day];
    choices.forEach(({ shift, cost }, index) => {
      const isGuide = guideShift && areInterchangeable(charges, guideShift, shift);
      ranks[index] = isGuide ? -Infinity : cost + SHORTLIST_NOISE * random();
    });
    days[day] = choices.filter((_, index) => {
      let betterCount = 0;
      for (let other = 0; other < choices.length && betterCount < maxChoiceCount; other++) {
        if (ranks[other]! < ranks[index]!) betterCount++;
      }
      return betterCount < maxChoiceCount;
    });
  });
}

function linkSuccessors(days: Choice[][]): void {
  for (let day = 0; day + 1 < days.length; day++) {
    const successors = days[day + 1]!;
    for (const choice of days[day]!) {
      let index = 0;
      while (index < successors.length && successors[index]!.shift.start < choice.shift.restEnd) {
        index++;
      }
      choice.firstSuccessor = index;
    }
  }
}
