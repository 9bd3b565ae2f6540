import { ApiError, assertNoProblem } from '@scheduling/domain/api/errors';
import { limits } from '@scheduling/domain/api/limits';
import type { Wish } from '@scheduling/domain/api/preferences';

import type { CallerContext, Input } from '../../operation';
import { getCompanyToday } from '../company/company';
import { getUser } from '../users/read-users';

const WISH_COLUMNS = ['id', 'wantsToWork', 'kind', 'weekdays', 'fromDate', 'untilDate'] as const;

export function selectWishesFrom({ db, caller }: CallerContext, date: string) {
  return db
    .selectFrom('wishes')
    .select(WISH_COLUMNS)
    .where('companyId', '=', caller.companyId)
    .where((eb) => eb('untilDate', 'is', null).or('untilDate', '>=', date));
}

export async function listPersonWishes(
  context: CallerContext,
  input: Input<'listPersonWishes'>,
): Promise<Wish[]> {
  const [user, today] = await Promise.all([getUser(context, input), getCompanyToday(context)]);
  return selectWishesFrom(context, today)
    .where('userId', '=', user.id)
    .orderBy('fromDate')
    .execute();
}

export function listWishes(context: CallerContext): Promise<Wish[]> {
  return listPersonWishes(context, { id: context.caller.userId });
}

export async function addWish(context: CallerContext, wish: Input<'addWish'>): Promise<Wish> {
  if (wish.untilDate && wish.untilDate < (await getCompanyToday(context)))
    assertNoProblem('untilDate', 'Must not be in the past');
  if ((await listWishes(context)).length >= limits.wishesPerPerson)
    throw new ApiError('too_many_wishes');
  const { companyId, userId } = context.caller;
  return context.db
    .insertInto('wishes')
    .values({ ...wish, companyId, userId })
    .returning(WISH_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function deleteWish(
  { db, caller: { userId } }: CallerContext,
  { id }: Input<'deleteWish'>,
): Promise<void> {
  await db
    .deleteFrom('wishes')
    .where((eb) => eb.and({ id, userId }))
    .returning('id')
    .executeTakeFirstOrThrow();
}
