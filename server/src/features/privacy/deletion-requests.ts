import { withSystemAccess } from '../../db/database';
import type { CallerContext, Input } from '../../operation';

export async function requestDeletion({ db, now, caller: { companyId, userId } }: CallerContext) {
  await db
    .insertInto('deletionRequests')
    .values({ companyId, userId, requestedAt: now.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const request = await db
    .selectFrom('deletionRequests')
    .selectAll()
    .where((eb) => eb.and({ userId, state: 'open' }))
    .executeTakeFirstOrThrow();
  await withSystemAccess(db, () =>
    db
      .updateTable('users')
      .set({ deletionRequestedAt: request.requestedAt })
      .where('id', '=', userId)
      .execute(),
  );
  return request;
}

export function listDeletionRequests({ db, caller }: CallerContext) {
  return db
    .selectFrom('deletionRequests')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('deletionRequests')
    .select('fullName as userName')
    .where('deletionRequests.companyId', '=', caller.companyId)
    .where('state', '=', 'open')
    .orderBy('requestedAt')
    .execute();
}

export async function completeDeletionRequest(
  { db, caller }: CallerContext,
  { id }: Input<'completeDeletionRequest'>,
) {
  const request = await db
    .updateTable('deletionRequests')
    .set({ state: 'done' })
    .where((eb) => eb.and({ id, companyId: caller.companyId }))
    .returningAll()
    .executeTakeFirstOrThrow();
  await db
    .updateTable('users')
    .set({ deletionRequestedAt: null })
    .where((eb) => eb.and({ id: request.userId, deletionRequestedAt: request.requestedAt }))
    .execute();
  return request;
}
