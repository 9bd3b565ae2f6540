import { withSystemAccess } from '../../db/database';
import type { CallerContext, Input } from '../../operation';

export async function listOwnSessions({ db, now, caller }: CallerContext) {
  const sessions = await withSystemAccess(db, () =>
    db
      .selectFrom('sessions')
      .select(['id', 'deviceName', 'createdAt', 'expiresAt'])
      .where('userId', '=', caller.userId)
      // An expired session is listed while its device still gets pushes, so that it can be ended.
      .where((eb) =>
        eb('expiresAt', '>', now.toISOString()).or(
          eb.exists(eb.selectFrom('pushTokens').whereRef('sessionId', '=', 'sessions.id')),
        ),
      )
      .orderBy('createdAt', 'desc')
      .execute(),
  );
  return sessions.map((session) => ({ ...session, isCurrent: session.id === caller.sessionId }));
}

export async function endOwnSession(
  { db, caller: { userId } }: CallerContext,
  { id }: Input<'endOwnSession'>,
): Promise<void> {
  await withSystemAccess(db, () =>
    db
      .deleteFrom('sessions')
      .where((eb) => eb.and({ id, userId }))
      .returning('id')
      .executeTakeFirstOrThrow(),
  );
}
