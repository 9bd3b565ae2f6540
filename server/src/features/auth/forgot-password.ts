import { ApiError } from '@scheduling/domain/api/errors';

import type { Input, PublicContext } from '../../operation';

import { type Account, findAccount, replacePassword, revokeAccess } from './accounts';
import { clearAttempts, FailedAttempt, runAttempt } from './attempts';
import {
  isCurrentMailedCode,
  issueMailedCode,
  sendMailedCode,
  wasCodeJustMailed,
} from './mailed-codes';
import { redeemTotpCode } from './totp';

/** With mailed codes as the second factor, the mailbox alone would be enough to take the account. */
function canRecoverAlone(account: Account | undefined): account is Account {
  return account?.active === true && account.mfaMethod === 'totp';
}

/** Responds identically for every email, and does not await the mail, to avoid a timing leak. */
export async function requestPasswordRecovery(
  context: PublicContext,
  { email }: Input<'requestPasswordRecovery'>,
): Promise<void> {
  const { now, services } = context;
  const { codeSender, keyring, logger } = services;
  if (!codeSender) throw new ApiError('recovery_not_offered');

  const issuedCode = await runAttempt(context, email, async (db) => {
    const account = await findAccount(db, 'email', email);
    return canRecoverAlone(account) && !wasCodeJustMailed(account, now)
      ? issueMailedCode({ db, now }, keyring, account)
      : null;
  });
  if (issuedCode)
    sendMailedCode(services, issuedCode).catch((error: unknown) =>
      logger.warn({ error }, 'Recovery code not mailed'),
    );
}

export function recoverPassword(
  context: PublicContext,
  { email, mailedCode, code, newPassword }: Input<'recoverPassword'>,
): Promise<void> {
  const { now, services } = context;
  return runAttempt(context, email, async (db) => {
    const account = await findAccount(db, 'email', email);
    if (
      !canRecoverAlone(account) ||
      !isCurrentMailedCode(services.keyring, account, mailedCode, now)
    ) {
      // Counted like a password, or a stranger could reach the lock that only a manager lifts.
      throw new FailedAttempt('password', new ApiError('code_invalid', { field: 'mailedCode' }));
    }
    const result = await redeemTotpCode({ db, now }, services.keyring, account, code);
    if (result === 'wrong')
      throw new FailedAttempt('code', new ApiError('code_invalid', { field: 'code' }));
    if (result === 'reused') throw new ApiError('code_reused', { field: 'code' });

    await replacePassword(db, account, newPassword);
    await revokeAccess(db, account.id);
    await clearAttempts(db, email);
  });
}
