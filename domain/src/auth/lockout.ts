import { addMilliseconds, type Instant, MILLISECONDS_PER_MINUTE } from '../time/calendar';

export interface AttemptCounter {
  /** Wrong passwords and wrong codes since the last sign-in or the last lock. */
  failureCount: number;
  /** Wrong codes since the last sign-in or unlock. It outlasts locks, to bound slow guessing. */
  wrongCodeCount: number;
  lockedUntil: Instant | null;
}

export type FailedFactor = 'password' | 'code';

const MAX_FAILURES = 5;
const LOCK_MINUTES = 15;
export const MAX_WRONG_CODES = 100;

/** Zero when sign-in is not locked. */
export function getRemainingLockMinutes({ lockedUntil }: AttemptCounter, now: Date): number {
  if (lockedUntil === null) return 0;
  const remainingMinutes = (Date.parse(lockedUntil) - now.getTime()) / MILLISECONDS_PER_MINUTE;
  return Math.max(0, Math.ceil(remainingMinutes));
}

export function countFailure(
  counter: AttemptCounter,
  factor: FailedFactor,
  now: Date,
): AttemptCounter {
  const failureCount = counter.failureCount + 1;
  const wrongCodeCount = counter.wrongCodeCount + (factor === 'code' ? 1 : 0);
  if (failureCount < MAX_FAILURES) return { failureCount, wrongCodeCount, lockedUntil: null };

  const lockedUntil = addMilliseconds(now, LOCK_MINUTES * MILLISECONDS_PER_MINUTE);
  return { failureCount: 0, wrongCodeCount, lockedUntil };
}
