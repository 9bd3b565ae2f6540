import type { Budget } from './budget';
import type { Effort } from './planner/effort';
import type { Relaxation } from './relaxation';
import { type Roster, selectCheaper } from './roster';
import { getPricing } from './schedule';

/** The rest of the remaining budget is kept for swapping blocks. */
const MAX_BUDGET_SHARE = 0.94;
/** The budget kept for `finishDive`, in sweeps. */
const FINISH_SWEEP_COUNT = 2.5;
/** More shortages than this mean that people are lacking, and displacing them would be futile. */
const getMaxShortageCount = (personCount: number) => 8 + 0.3 * personCount;
/** A dive takes all of the remaining budget if that is less than this many times its own length. */
const MAX_STRETCH = 2.5;

/** One run through the schedule for some people, while the others keep their rows. */
export interface Dive {
  personIndexes: number[];
  sweepCount: number;
  /** Where in the schedule to begin. With few sweeps, widely mixed rows would not settle again. */
  startProgress: number;
  /** Multiplies the schedule. A high scale favours cover, and a low one the smaller costs. */
  pricingScale: number;
  effort: Effort;
}

/** Returns the fraction of the budget that one sweep took. */
export function runDive(relaxation: Relaxation, dive: Dive, budget: Budget): number {
  const { personIndexes, sweepCount, pricingScale, effort } = dive;
  const startFraction = budget.spentFraction;
  let sweepFraction = 0;
  let progress = dive.startProgress;
  for (let doneCount = 1; progress < 1 && !budget.isExhausted(); doneCount++) {
    relaxation.runSweep(personIndexes, getPricing(progress, pricingScale), effort);

    sweepFraction = (budget.spentFraction - startFraction) / doneCount;
    const affordableCount =
      (MAX_BUDGET_SHARE * (1 - startFraction)) / sweepFraction - FINISH_SWEEP_COUNT;
    const plannedCount = affordableCount < MAX_STRETCH * sweepCount ? affordableCount : sweepCount;
    const remainingCount = Math.floor(plannedCount - doneCount);
    progress = remainingCount > 0 ? progress + (1 - progress) / (remainingCount + 1) : 1;
  }
  return sweepFraction;
}

/** Turns the relaxation into the best whole roster near it. */
export function finishDive(relaxation: Relaxation, { personIndexes, effort }: Dive): Roster {
  const maxShortageCount = getMaxShortageCount(personIndexes.length);
  let shortageCount = relaxation.countShortages();
  let previousCount;
  do {
    relaxation.polishRows(personIndexes, effort);
    previousCount = shortageCount;
    shortageCount = relaxation.countShortages();
  } while (shortageCount > maxShortageCount && shortageCount < previousCount);

  const polished = relaxation.roundToRoster();
  if (shortageCount <= maxShortageCount) relaxation.displaceShortages(personIndexes, effort);
  relaxation.polishRows(personIndexes, effort);
  return selectCheaper(polished, relaxation.roundToRoster());
}
