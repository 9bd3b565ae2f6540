import { addMilliseconds, MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';

import type { Services } from '../../operation';

/** Deletes expired sessions that no device depends on, and forgets day-old failed attempts. */
export function deleteExpiredSignInData({ database, clock }: Services): Promise<void> {
  const now = clock.now();
  const oneDayAgo = addMilliseconds(now, -MILLISECONDS_PER_DAY);
  return database.runAsSystem(now, async (db) => {
    await db
      .deleteFrom('sessions')
      .where('expiresAt', '<=', now.toISOString())
      .where('id', 'not in', db.selectFrom('pushTokens').select('sessionId'))
      .execute();
    await db
      .deleteFrom('signInAttempts')
      .where('attemptedAt', '<', oneDayAgo)
      .where((eb) =>
        eb('wrongCodeCount', '=', 0).or('email', 'not in', db.selectFrom('users').select('email')),
      )
      .execute();
    // A kept row must lock after as many attempts as a deleted one, or it reveals the account.
    await db
      .updateTable('signInAttempts')
      .set({ failureCount: 0 })
      .where('attemptedAt', '<', oneDayAgo)
      .execute();
  });
}
