import { ApiError } from '@scheduling/domain/api/errors';

import type { Db } from '../../db/transaction-driver';
import type { TicketClaims } from '../../keyring';
import type { PublicContext } from '../../operation';

import { type Account, findAccount } from './accounts';
import { runAttempt } from './attempts';

type Step = TicketClaims['step'];

const TICKET_SECONDS = 10 * 60;

/** A ticket proves that the sign-in steps before `step` were passed. It opens nothing else. */
export function issueTicket(
  { services, now }: PublicContext,
  account: Account,
  step: Step,
): string {
  return services.keyring.tickets.sign({
    sub: account.id,
    email: account.email,
    step,
    secretsVersion: account.version,
    exp: Math.floor(now.getTime() / 1000) + TICKET_SECONDS,
  });
}

/** Runs a sign-in step for the ticket's account, under the lock-out rules. */
export function runTicketStep<Result>(
  context: PublicContext,
  ticket: string,
  acceptedSteps: Step[],
  runStep: (db: Db, account: Account) => Promise<Result>,
): Promise<Result> {
  const claims = context.services.keyring.tickets.verify(ticket);
  if (
    !claims ||
    !acceptedSteps.includes(claims.step) ||
    claims.exp * 1000 <= context.now.getTime()
  ) {
    throw new ApiError('ticket_invalid');
  }
  return runAttempt(context, claims.email, async (db) => {
    const account = await findAccount(db, 'id', claims.sub);
    // A sign-in that races disabling can read the raised version together with the old `active`.
    if (!account?.active || account.version !== claims.secretsVersion) {
      throw new ApiError('ticket_invalid');
    }
    return runStep(db, account);
  });
}
