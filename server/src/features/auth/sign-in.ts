import { ApiError } from '@scheduling/domain/api/errors';

import type { Db } from '../../db/transaction-driver';
import type { Input, Output, PublicContext } from '../../operation';

import { type Account, findAccount, replacePassword, revokeAccess } from './accounts';
import { clearAttempts, FailedAttempt, runAttempt } from './attempts';
import { issueMailedCode, sendMailedCode } from './mailed-codes';
import { verifyPassword } from './passwords';
import { listEnrollableMethods, redeemCode } from './second-factor';
import { startSession } from './sessions';
import { issueTicket, runTicketStep } from './tickets';

export async function signIn(
  context: PublicContext,
  { email, password }: Input<'signIn'>,
): Promise<Output<'signIn'>> {
  const { services, now } = context;
  const { account, issuedCode } = await runAttempt(context, email, async (db) => {
    const account = await findAccount(db, 'email', email);
    const isPasswordCorrect = await verifyPassword(account?.passwordHash, password);
    if (!account || !isPasswordCorrect) {
      throw new FailedAttempt('password', new ApiError('wrong_credentials'));
    }
    assertUsable(account, now);
    if (account.mfaMethod !== 'email') return { account };
    return { account, issuedCode: await issueMailedCode({ db, now }, services.keyring, account) };
  });

  if (issuedCode) await sendMailedCode(services, issuedCode);
  if (account.mfaMethod) {
    return {
      step: 'verify',
      ticket: issueTicket(context, account, 'verify'),
      method: account.mfaMethod,
    };
  }
  const methods = listEnrollableMethods(services, account);
  return { step: 'enrol', ticket: issueTicket(context, account, 'enrol'), methods };
}

export function verifyMfa(
  context: PublicContext,
  { ticket, code }: Input<'verifyMfa'>,
): Promise<Output<'verifyMfa'>> {
  const { services, now } = context;
  return runTicketStep(context, ticket, ['enrol', 'verify'], async (db, account) => {
    const result = await redeemCode({ db, now }, services.keyring, account, code);
    if (result === 'wrong')
      throw new FailedAttempt('code', new ApiError('code_invalid', { field: 'code' }));
    if (result === 'reused') throw new ApiError('code_reused', { field: 'code' });

    if (account.mfaMethod === null) {
      await db
        .updateTable('users')
        .set({ mfaMethod: account.enrollingMethod })
        .where('id', '=', account.id)
        .execute();
    }
    if (account.mustChangePassword) {
      return { step: 'password', ticket: issueTicket(context, account, 'password') };
    }
    return completeSignIn(context, db, account);
  });
}

export function setFirstPassword(
  context: PublicContext,
  { ticket, newPassword }: Input<'setFirstPassword'>,
) {
  return runTicketStep(context, ticket, ['password'], async (db, account) => {
    await replacePassword(db, account, newPassword);
    await revokeAccess(db, account.id);
    return completeSignIn(context, db, account);
  });
}

/** Called only after the right password, so that neither response reveals that an account exists. */
function assertUsable({ active, temporaryPasswordExpiresAt }: Account, now: Date): void {
  if (!active) throw new ApiError('account_disabled');
  if (temporaryPasswordExpiresAt && Date.parse(temporaryPasswordExpiresAt) <= now.getTime()) {
    throw new ApiError('temporary_password_expired');
  }
}

async function completeSignIn(context: PublicContext, db: Db, account: Account) {
  await clearAttempts(db, account.email);
  return { step: 'done' as const, ...(await startSession(context, db, account.id)) };
}
