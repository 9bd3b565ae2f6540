import { ApiError } from '@scheduling/domain/api/errors';
import { text } from '@scheduling/domain/api/primitives';
import type { ManagedUser } from '@scheduling/domain/api/users';
import { MAX_WRONG_CODES } from '@scheduling/domain/auth/lockout';
import { isErased } from '@scheduling/domain/privacy/erasure';

import { containsText } from '../../db/expressions';
import { selectPage } from '../../db/paging';
import type { CallerContext, Input } from '../../operation';

function selectManagedUsers({ db, caller, now }: CallerContext) {
  return db
    .selectFrom('users')
    .selectAll('users')
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('signInAttempts')
          .whereRef('signInAttempts.email', '=', 'users.email')
          .where((eb) =>
            eb('lockedUntil', '>', now.toISOString()).or('wrongCodeCount', '>=', MAX_WRONG_CODES),
          ),
      )
        .$castTo<boolean>()
        .as('isLocked'),
    )
    .where('companyId', '=', caller.companyId);
}

export function listUsers(
  context: CallerContext,
  { search, limit, cursor, ...filters }: Input<'listUsers'>,
) {
  let query = selectManagedUsers(context).where((eb) => eb.and(filters));
  if (search) query = query.where(containsText(['fullName', 'email', 'guardId'], search));
  return selectPage(
    query,
    { table: 'users', sortKey: 'fullName', sortShape: text() },
    { limit, cursor },
  );
}

export function getUser(context: CallerContext, { id }: Input<'getUser'>): Promise<ManagedUser> {
  return selectManagedUsers(context).where('id', '=', id).executeTakeFirstOrThrow();
}

/** An erased person's row remains only for their worked hours, and must not get a name again. */
export async function getEditableUser(
  context: CallerContext,
  input: Input<'getUser'>,
): Promise<ManagedUser> {
  const user = await getUser(context, input);
  if (isErased(user)) throw new ApiError('not_found');
  return user;
}
