import { buildModel } from './model/build-model';
import type { AutoFillProblem, Placement } from './problem';
import { Budget } from './search/budget';
import { searchRoster } from './search/search-roster';

interface FillOptions {
  seed: number;
  /**
   * Called every few milliseconds with the moves made so far, a move being one choice among a
   * day's shifts for one person. The search paces itself by the result, and returns soon after it
   * reaches 1.
   */
  getSpentFraction: (moveCount: number) => number;
}

/** The best placements found. They break no rule of the rule engine and no maximum term. */
export function fillVacancies(
  problem: AutoFillProblem,
  { seed, getSpentFraction }: FillOptions,
): Placement[] {
  const budget = new Budget(getSpentFraction);
  const model = buildModel(problem, budget);
  if (!model) return [];
  return searchRoster(model, seed, budget).rows.flatMap(({ shiftIndexes }, personIndex) =>
    shiftIndexes
      .flatMap((shiftIndex) => model.shifts[shiftIndex] ?? [])
      .map(({ demandIndex }) => ({ personIndex, demandIndex })),
  );
}
