import { ApiError } from '@scheduling/domain/api/errors';

import type { Db } from '../../db/transaction-driver';
import type { CallerContext, Input } from '../../operation';

import { type Account, findAccount, replacePassword, revokeAccess } from './accounts';
import { FailedAttempt, runAttempt } from './attempts';
import { issueMailedCode, sendMailedCode, wasCodeJustMailed } from './mailed-codes';
import { verifyPassword } from './passwords';
import { redeemCode } from './second-factor';

export async function sendPasswordChangeCode(context: CallerContext): Promise<void> {
  const { services, now } = context;
  const issuedCode = await runOwnAttempt(context, (db, account) => {
    if (account.mfaMethod !== 'email') throw new ApiError('codes_not_mailed');
    if (wasCodeJustMailed(account, now)) throw new ApiError('code_just_mailed');
    return issueMailedCode({ db, now }, services.keyring, account);
  });
  await sendMailedCode(services, issuedCode);
}

export function changePassword(
  context: CallerContext,
  input: Input<'changePassword'>,
): Promise<void> {
  const { services, now, caller } = context;
  return runOwnAttempt(context, async (db, account) => {
    if (!(await verifyPassword(account.passwordHash, input.currentPassword))) {
      throw new FailedAttempt('password', rejectField('currentPassword', 'Wrong password'));
    }
    const result = await redeemCode({ db, now }, services.keyring, account, input.code);
    if (result === 'wrong') {
      throw new FailedAttempt('code', rejectField('code', new ApiError('code_invalid').message));
    }
    if (result === 'reused') throw rejectField('code', new ApiError('code_reused').message);

    await replacePassword(db, account, input.newPassword);
    await revokeAccess(db, account.id, caller.sessionId);
  });
}

/** 422 and not 401, which would make the app sign out a user who merely mistyped. */
function rejectField(field: string, problem: string): ApiError {
  return new ApiError('invalid_input', { fields: { [field]: problem } });
}

/** The lock-out applies here too, or an unlocked phone would allow unlimited password guesses. */
async function runOwnAttempt<Result>(
  context: CallerContext,
  attempt: (db: Db, account: Account) => Promise<Result>,
): Promise<Result> {
  const { userId } = context.caller;
  const { email } = await context.db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return runAttempt(context, email, async (db) => {
    const account = await findAccount(db, 'id', userId);
    if (!account) throw new ApiError('session_invalid');
    return attempt(db, account);
  });
}
