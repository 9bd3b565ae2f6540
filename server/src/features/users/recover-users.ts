import type { IssuedPassword, ManagedUser } from '@scheduling/domain/api/users';

import { withSystemAccess } from '../../db/database';
import type { CallerContext, Input } from '../../operation';
import { resetAccountPassword, resetAccountSecondFactor, unlockAccount } from '../auth/recovery';

import { getEditableUser, getUser } from './read-users';

// Each operation first reads the user as the manager, which refuses another company's.

export async function unlockUser(
  context: CallerContext,
  input: Input<'unlockUser'>,
): Promise<ManagedUser> {
  const user = await getEditableUser(context, input);
  await withSystemAccess(context.db, () => unlockAccount(context.db, user));
  return getUser(context, input);
}

export async function resetPassword(
  context: CallerContext,
  input: Input<'resetPassword'>,
): Promise<IssuedPassword> {
  const { id } = await getEditableUser(context, input);
  const temporaryPassword = await withSystemAccess(context.db, () =>
    resetAccountPassword(context, id),
  );
  return { user: await getUser(context, input), temporaryPassword };
}

export async function resetSecondFactor(
  context: CallerContext,
  input: Input<'resetSecondFactor'>,
): Promise<ManagedUser> {
  const { id } = await getEditableUser(context, input);
  await withSystemAccess(context.db, () => resetAccountSecondFactor(context.db, id));
  return getUser(context, input);
}
