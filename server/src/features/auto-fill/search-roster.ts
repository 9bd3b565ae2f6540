import { limits } from '@scheduling/domain/api/limits';
import { type PeriodProblem, planPeriod } from '@scheduling/domain/auto-fill/plan-period';

/** Indexes into the memory that the search shares with the thread that started it. */
export const PERCENT_INDEX = 0;
export const STOP_INDEX = 1;

const MIN_SEARCH_MS = 1_500;
const SEARCH_MS_PER_VACANCY = 0.4;

/** Runs in a worker thread. The search never yields, so messages could not reach it. */
export function searchRoster({
  problem,
  signals,
}: {
  problem: PeriodProblem;
  signals: Int32Array;
}) {
  const vacancyCount = problem.demands.reduce((total, { headcount }) => total + headcount, 0);
  const budgetMs = Math.min(
    Math.max(MIN_SEARCH_MS, vacancyCount * SEARCH_MS_PER_VACANCY),
    limits.autoFillSeconds * 1000,
  );
  const startTime = performance.now();

  return planPeriod(problem, () => {
    const spentFraction = Atomics.load(signals, STOP_INDEX)
      ? 1
      : Math.min(1, (performance.now() - startTime) / budgetMs);
    Atomics.store(signals, PERCENT_INDEX, spentFraction * 100);
    return spentFraction;
  });
}
