import type { WorkingTerms } from '@scheduling/domain/auto-fill/problem';

import type { CallerContext, Input } from '../../operation';
import { getUser } from '../users/read-users';

export async function getWorkingTerms(
  { db, caller }: CallerContext,
  { id }: Input<'getWorkingTerms'>,
): Promise<WorkingTerms> {
  const { userId, companyId, ...terms } = await db
    .selectFrom('users')
    .leftJoin('workingTerms', 'userId', 'id')
    .selectAll('workingTerms')
    .where('id', '=', id)
    .where('users.companyId', '=', caller.companyId)
    .executeTakeFirstOrThrow();
  return terms;
}

export async function setWorkingTerms(
  context: CallerContext,
  { id, ...terms }: Input<'setWorkingTerms'>,
): Promise<WorkingTerms> {
  const { companyId } = await getUser(context, { id });
  await context.db
    .insertInto('workingTerms')
    .values({ ...terms, companyId, userId: id })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(terms))
    .execute();
  return terms;
}
