import { limits } from '@scheduling/domain/api/limits';
import { type PeriodProblem, planPeriod } from '@scheduling/domain/auto-fill/plan-period';

/** Indexes into the memory that the search shares with the thread that started it. */
export const PERCENT_INDEX = 0;
export const STOP_INDEX = 1;

const MIN_SEARCH_MS = 1_500;
const SEARCH_MS_PER_VACANCY = 0.4;
const MIN_MONTH_MS = 500;
/** A stop shortens each month's search to this fraction, so that no later month stays empty. */
const STOPPED_BUDGET_FRACTION = 0.1;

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
  let startedShare = 0;

  return planPeriod(problem, (share) => {
    const startTime = performance.now();
    const finishedShare = startedShare;
    startedShare += share;
    return () => {
      const budgetFraction = Atomics.load(signals, STOP_INDEX) ? STOPPED_BUDGET_FRACTION : 1;
      const monthMs = Math.max(MIN_MONTH_MS, budgetMs * share * budgetFraction);
      const spentFraction = Math.min(1, (performance.now() - startTime) / monthMs);
      Atomics.store(signals, PERCENT_INDEX, (finishedShare + share * spentFraction) * 100);
      return spentFraction;
    };
  });
}
