import type { Enrolment } from '@scheduling/domain/api/auth';
import { ApiError } from '@scheduling/domain/api/errors';

import type { Db } from '../../db/transaction-driver';
import type { Input, PublicContext } from '../../operation';

import { type Account, updateSecrets } from './accounts';
import { issueMailedCode, sendMailedCode, wasCodeJustMailed } from './mailed-codes';
import { getActiveMethod, listEnrollableMethods } from './second-factor';
import { runTicketStep } from './tickets';
import { generateTotpSecret } from './totp';

/** Starts an enrolment, which takes effect once `verifyMfa` accepts a code. */
export async function enrolMfa(
  context: PublicContext,
  input: Input<'enrolMfa'>,
): Promise<Enrolment> {
  const { services, now } = context;
  if (input.method === 'totp') {
    return startEnrolment(context, input, async (db, account) => {
      const totp = generateTotpSecret(account.email);
      const encryptedTotpSecret = services.keyring.encrypt(totp.secret);
      await updateSecrets(db, account.id, { encryptedTotpSecret });
      return { method: 'totp', ...totp };
    });
  }

  const issuedCode = await startEnrolment(context, input, (db, account) =>
    issueMailedCode({ db, now }, services.keyring, account),
  );
  await sendMailedCode(services, issuedCode);
  return { method: 'email' };
}

export async function resendSignInCode(
  context: PublicContext,
  { ticket }: Input<'resendSignInCode'>,
): Promise<void> {
  const { services, now } = context;
  const issuedCode = await runTicketStep(context, ticket, ['enrol', 'verify'], (db, account) => {
    if (getActiveMethod(account) !== 'email') throw new ApiError('codes_not_mailed');
    if (wasCodeJustMailed(account, now)) throw new ApiError('code_just_mailed');
    return issueMailedCode({ db, now }, services.keyring, account);
  });
  await sendMailedCode(services, issuedCode);
}

function startEnrolment<Result>(
  context: PublicContext,
  { ticket, method }: Input<'enrolMfa'>,
  prepareMethod: (db: Db, account: Account) => Promise<Result>,
): Promise<Result> {
  return runTicketStep(context, ticket, ['enrol'], async (db, account) => {
    // A ticket from before the enrolment must not replace the factor that was enrolled since.
    if (account.mfaMethod !== null) throw new ApiError('ticket_invalid');
    if (!listEnrollableMethods(context.services, account).includes(method)) {
      throw new ApiError('invalid_input', {
        fields: { method: 'This account needs an authenticator app' },
      });
    }
    await updateSecrets(db, account.id, {
      enrollingMethod: method,
      encryptedTotpSecret: null,
      lastTotpStep: null,
    });
    return prepareMethod(db, account);
  });
}
