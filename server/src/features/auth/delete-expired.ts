import { MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';

import type { Services } from '../../operation';

/** Deletes expired sessions that no device depends on, and the counters of unknown emails. */
export function deleteExpiredSignInData({ database, clock }: Services): Promise<void> {
  const now = clock.now();
  const oneDayAgo = new Date(now.getTime() - MILLISECONDS_PER_DAY).toISOString();
  return database.runAsSystem(now, async (db) => {
    await db
      .deleteFrom('sessions')
      .where('expiresAt', '<=', now.toISOString())
      .where('id', 'not in', db.selectFrom('pushTokens').select('sessionId'))
      .execute();
    await db
      .deleteFrom('signInAttempts')
      .where('attemptedAt', '<', oneDayAgo)
      .where('email', 'not in', db.selectFrom('users').select('email'))
      .execute();
  });
}
