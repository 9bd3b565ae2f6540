import { anyOf } from '../../db/expressions';
import type { CallerContext } from '../../operation';

/**
 * Serialises changes to these users' records, so that checks see what is really stored.
 * Row locks, unlike advisory ones, are not limited in number. Lock shifts first, then users.
 */
export async function lockUsers({ db, caller }: CallerContext, userIds: string[]): Promise<void> {
  await db
    .selectFrom('users')
    .where('companyId', '=', caller.companyId)
    .where('id', '=', anyOf(userIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
