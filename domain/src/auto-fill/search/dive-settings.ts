import type { Dive } from './dive';
import { type Effort, QUICK_EFFORT, THOROUGH_EFFORT } from './planner/effort';
import { type Random, toShuffled } from './random';

export const MIN_DIVE_SIZE = 4;

const SWEEP_COUNT = 80;
/** Thorough planning pays only if the budget has room for this many quick sweeps. */
const MIN_SWEEPS_FOR_THOROUGH = 100;
const PARTIAL_DIVE_SHARE = 0.6;

/** Short, so that a search that is stopped early has a good roster. */
export function createFirstDive(personIndexes: number[]): Dive {
  return {
    personIndexes,
    sweepCount: 16,
    startProgress: 0.55,
    pricingScale: 0.6,
    effort: QUICK_EFFORT,
  };
}

export function createMainDive(
  personIndexes: number[],
  remainingPlanCount: number,
  shortageCount: number,
): Dive {
  const isThorough = remainingPlanCount > MIN_SWEEPS_FOR_THOROUGH * personIndexes.length;
  return {
    personIndexes,
    sweepCount: SWEEP_COUNT,
    startProgress: 0,
    pricingScale: shortageCount > 0 ? 2 : 1,
    effort: isThorough ? THOROUGH_EFFORT : QUICK_EFFORT,
  };
}

function drawLogUniform(min: number, max: number, random: Random): number {
  return min * (max / min) ** random();
}

/** No one setting suits every problem, so later dives vary them. */
export function drawDive(personIndexes: number[], effort: Effort, random: Random): Dive {
  const share = random() < PARTIAL_DIVE_SHARE ? drawLogUniform(0.15, 0.6, random) : 1;
  const size = MIN_DIVE_SIZE + share * personIndexes.length;
  return {
    personIndexes: toShuffled(personIndexes, random).slice(0, size),
    sweepCount: Math.round(SWEEP_COUNT * drawLogUniform(0.4, 2, random)),
    startProgress: 0.3 * random(),
    pricingScale: drawLogUniform(0.5, 5, random),
    effort,
  };
}
