import type { Budget } from './budget';
import { finishDive, runDive } from './dive';
import { createFirstDive, createMainDive, drawDive, MIN_DIVE_SIZE } from './dive-settings';
import type { Model } from './model';
import { QUICK_EFFORT } from './planner/effort';
import { createRandom, toShuffled } from './random';
import { Relaxation } from './relaxation';
import { type Roster, selectCheaper } from './roster';
import { swapBlocks } from './swap-blocks';

/** A shorter dive would not beat the best roster, so fewer people take part instead. */
const MIN_SWEEP_COUNT = 24;
/** Swaps help some problems much and others not at all, so the last result sets their share. */
const SWAPS_PER_PLAN = { afterSuccess: 30, afterFailure: 4 };

/** The cheapest roster found within `budget`. No row of it has an infinite cost. */
export function searchRoster(model: Model, seed: number, budget: Budget): Roster {
  const random = createRandom(seed);
  const relaxation = new Relaxation(model, random, budget);
  const personIndexes = model.people.flatMap(({ shiftIndexes }, index) =>
    shiftIndexes.length > 0 ? [index] : [],
  );
  relaxation.constructRows(personIndexes);
  // With little budget left, the first dive might not finish.
  if (budget.spentFraction > 0.5) relaxation.polishRows(personIndexes, QUICK_EFFORT);
  let best = relaxation.roundToRoster();
  if (personIndexes.length === 0) return best;

  let dive = createFirstDive(personIndexes);
  let swapsPerPlan = SWAPS_PER_PLAN.afterSuccess;
  for (let diveCount = 1; !budget.isExhausted(); diveCount++) {
    relaxation.restoreRoster(best);
    const sweepFraction = runDive(relaxation, dive, budget);
    const roster = finishDive(relaxation, dive);
    const swapCount = swapsPerPlan * dive.sweepCount * dive.personIndexes.length;
    const swapped = swapBlocks(model, roster, { personIndexes, swapCount, random, budget });
    best = selectCheaper(selectCheaper(best, roster), swapped);
    swapsPerPlan = SWAPS_PER_PLAN[swapped.cost < roster.cost ? 'afterSuccess' : 'afterFailure'];

    const remainingPlanCount =
      ((1 - budget.spentFraction) / sweepFraction) * dive.personIndexes.length;
    const next =
      diveCount === 1
        ? createMainDive(personIndexes, remainingPlanCount, relaxation.countShortages())
        : drawDive(personIndexes, dive.effort, random);
    const maxSize = Math.max(MIN_DIVE_SIZE, remainingPlanCount / MIN_SWEEP_COUNT);
    dive = { ...next, personIndexes: toShuffled(next.personIndexes, random).slice(0, maxSize) };
  }
  return best;
}
