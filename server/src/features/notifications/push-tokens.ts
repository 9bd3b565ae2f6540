import { ApiError } from '@scheduling/domain/api/errors';

import { withSystemAccess } from '../../db/database';
import type { CallerContext, Input } from '../../operation';

export async function registerPushToken(
  { db, caller, now, services }: CallerContext,
  pushToken: Input<'registerPushToken'>,
): Promise<void> {
  if (!(await services.notifier.register(pushToken))) {
    throw new ApiError('invalid_input', {
      fields: { token: 'Not a token of a supported push service' },
    });
  }

  const { userId, sessionId } = caller;
  const { token } = pushToken;
  const row = { ...pushToken, userId, sessionId, updatedAt: now.toISOString() };
  await withSystemAccess(db, () =>
    Promise.all([
      // These run in order, in one round trip. The lock serialises two registrations of one session.
      db
        .selectFrom('sessions')
        .select('id')
        .where('id', '=', sessionId)
        .forUpdate()
        .executeTakeFirstOrThrow(() => new ApiError('session_invalid')),
      // Deleting, unlike updating, also drops what is still queued for the device's previous user.
      db
        .deleteFrom('pushTokens')
        .where('token', '=', token)
        .where('userId', '<>', userId)
        .execute(),
      db
        .deleteFrom('pushTokens')
        .where('sessionId', '=', sessionId)
        .where('token', '<>', token)
        .execute(),
      db
        .insertInto('pushTokens')
        .values(row)
        .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
        .execute(),
    ]),
  );
}
