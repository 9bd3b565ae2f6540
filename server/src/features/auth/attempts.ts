import pLimit from 'p-limit';

import { ApiError } from '@scheduling/domain/api/errors';
import {
  type AttemptCounter,
  countFailure,
  type FailedFactor,
  getRemainingLockMinutes,
  MAX_WRONG_CODES,
} from '@scheduling/domain/auth/lockout';
import { formatCount } from '@scheduling/domain/text/format-count';

import type { Db } from '../../db/transaction-driver';
import type { Services } from '../../operation';

// An attempt holds a system connection and one of libuv's four threads while it hashes. A burst
// queues here, which leaves both to health checks, token refreshes, pushes and file access.
const limitConcurrency = pLimit(3);
const MAX_QUEUED_ATTEMPTS = 500;

/** Thrown inside `runAttempt` for a wrong password or code. The client receives `response`. */
export class FailedAttempt extends Error {
  constructor(
    readonly factor: FailedFactor,
    readonly response: ApiError,
  ) {
    super(`Wrong ${factor}`);
  }
}

/**
 * Runs one check of a password or code under the lock-out rules, in a system transaction. The
 * counter's row lock serialises parallel attempts on one email, across processes too.
 */
export async function runAttempt<Result>(
  { services, now }: { services: Services; now: Date },
  email: string,
  attempt: (db: Db) => Promise<Result>,
): Promise<Result> {
  if (limitConcurrency.pendingCount >= MAX_QUEUED_ATTEMPTS) throw new ApiError('rate_limited');

  async function runAndCount(db: Db) {
    const counter = await lockCounter(db, email, now);
    assertNotLocked(counter, now);
    try {
      return await attempt(db);
    } catch (error) {
      if (!(error instanceof FailedAttempt)) throw error;
      const nextCounter = countFailure(counter, error.factor, now);
      await db.updateTable('signInAttempts').set(nextCounter).where('email', '=', email).execute();
      // Returned, not thrown, so that the count is committed.
      return error;
    }
  }

  const outcome = await limitConcurrency(() => services.database.runAsSystem(now, runAndCount));
  if (outcome instanceof FailedAttempt) throw outcome.response;
  return outcome;
}

export async function clearAttempts(db: Db, email: string): Promise<void> {
  await db.deleteFrom('signInAttempts').where('email', '=', email).execute();
}

function lockCounter(db: Db, email: string, now: Date): Promise<AttemptCounter> {
  const attemptedAt = now.toISOString();
  return db
    .insertInto('signInAttempts')
    .values({ email, attemptedAt })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ attemptedAt }))
    .returning(['failureCount', 'wrongCodeCount', 'lockedUntil'])
    .executeTakeFirstOrThrow();
}

function assertNotLocked(counter: AttemptCounter, now: Date): void {
  if (counter.wrongCodeCount >= MAX_WRONG_CODES) throw new ApiError('sign_in_blocked');
  const minutes = getRemainingLockMinutes(counter, now);
  if (minutes > 0) {
    throw new ApiError('sign_in_locked', { values: { duration: formatCount(minutes, 'minute') } });
  }
}
