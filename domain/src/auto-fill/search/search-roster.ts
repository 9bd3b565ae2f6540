import type { Budget } from './budget';
import { type Dive, finishDive, runDive } from './dive';
import type { Model } from './model';
import { type Effort, QUICK_EFFORT, THOROUGH_EFFORT } from './planner/effort';
import { createRandom, type Random, toShuffled } from './random';
import { Relaxation } from './relaxation';
import type { Roster } from './roster';

/** Short, so that a search that is stopped early has a good roster. */
const FIRST_DIVE = { sweepCount: 16, pricingScale: 0.6, effort: QUICK_EFFORT };
const MAIN_SWEEP_COUNT = 80;
const PRICING_SCALE_FOR_COVER = 2;
/** Thorough planning pays only if the budget has room for this many quick sweeps. */
const MIN_SWEEPS_FOR_THOROUGH = 120;
/** A shorter dive would not beat the best roster, so fewer people take part instead. */
const MIN_SWEEP_COUNT = 24;
const PARTIAL_DIVE_SHARE = 0.6;
const MIN_DIVE_SIZE = 4;

/** The cheapest roster found within `budget`. No row of it has an infinite cost. */
export function searchRoster(model: Model, seed: number, budget: Budget): Roster {
  const random = createRandom(seed);
  const relaxation = new Relaxation(model, random, budget);
  const personIndexes = model.people.flatMap(({ shiftIndexes }, index) =>
    shiftIndexes.length > 0 ? [index] : [],
  );
  relaxation.constructRows(personIndexes);
  let best = relaxation.roundToRoster();
  if (personIndexes.length === 0) return best;

  let dive: Dive = { ...FIRST_DIVE, personIndexes };
  for (let diveCount = 1; !budget.isExhausted(); diveCount++) {
    relaxation.restoreRoster(best);
    const sweepFraction = runDive(relaxation, dive, budget);
    const roster = finishDive(relaxation, dive);
    // Accepting a tie lets later dives start from different rosters.
    if (roster.cost <= best.cost) best = roster;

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

function createMainDive(
  personIndexes: number[],
  remainingPlanCount: number,
  shortageCount: number,
): Dive {
  const isThorough = remainingPlanCount > MIN_SWEEPS_FOR_THOROUGH * personIndexes.length;
  return {
    personIndexes,
    sweepCount: MAIN_SWEEP_COUNT,
    pricingScale: shortageCount > 0 ? PRICING_SCALE_FOR_COVER : 1,
    effort: isThorough ? THOROUGH_EFFORT : QUICK_EFFORT,
  };
}

function drawLogUniform(min: number, max: number, random: Random): number {
  return min * (max / min) ** random();
}

/** No one setting suits every problem, so later dives vary them. */
function drawDive(personIndexes: number[], effort: Effort, random: Random): Dive {
  const share = random() < PARTIAL_DIVE_SHARE ? drawLogUniform(0.15, 0.6, random) : 1;
  return {
    personIndexes: toShuffled(personIndexes, random).slice(
      0,
      MIN_DIVE_SIZE + share * personIndexes.length,
    ),
    sweepCount: Math.round(MAIN_SWEEP_COUNT * drawLogUniform(0.4, 2, random)),
    pricingScale: drawLogUniform(0.5, 5, random),
    effort,
  };
}
