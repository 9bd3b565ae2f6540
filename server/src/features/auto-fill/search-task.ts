import { limits } from '@scheduling/domain/api/limits';
import { type PeriodProblem, planPeriod } from '@scheduling/domain/auto-fill/plan-period';

/** Indexes into the memory that the search shares with the thread that started it. */
export const PERCENT_INDEX = 0;
export const STOP_INDEX = 1;

const MIN_SEARCH_MS = 1_500;
const SEARCH_MS_PER_VACANCY = 0.4;
const MAX_SEARCH_MS = limits.autoFillSeconds * 1000;
/** Made even on a busy machine and after a stop, so that no month is left without a first roster. */
const MIN_MOVES_PER_VACANCY = 10;
/** With few vacancies and many people, the floor above would not give everybody a turn. */
const MIN_MOVES_PER_PERSON_DAY = 2;

/** Runs in a worker thread. The search never yields, so messages could not reach it. */
export function runAutoFillSearch({
  problem,
  signals,
}: {
  problem: PeriodProblem;
  signals: Int32Array;
}) {
  const vacancyCount = problem.demands.reduce((total, { headcount }) => total + headcount, 0);
  const budgetMs = Math.max(MIN_SEARCH_MS, vacancyCount * SEARCH_MS_PER_VACANCY);
  const dayCount = new Set(problem.demands.map(({ slot }) => slot.day)).size;
  const minMoveCount = Math.max(
    vacancyCount * MIN_MOVES_PER_VACANCY,
    problem.people.length * dayCount * MIN_MOVES_PER_PERSON_DAY,
  );
  let startedShare = 0;

  return planPeriod(problem, (share) => {
    const startTime = performance.now();
    const finishedShare = startedShare;
    startedShare += share;
    return (moveCount) => {
      const elapsedMs = performance.now() - startTime;
      const timeFraction = Atomics.load(signals, STOP_INDEX) ? 1 : elapsedMs / (share * budgetMs);
      const moveFraction = moveCount / (share * minMoveCount);
      const limitFraction = elapsedMs / (share * MAX_SEARCH_MS);
      const spentFraction = Math.min(
        1,
        Math.max(Math.min(timeFraction, moveFraction), limitFraction),
      );
      Atomics.store(signals, PERCENT_INDEX, (finishedShare + share * spentFraction) * 100);
      return spentFraction;
    };
  });
}
