import {
  resetAccountPassword,
  resetAccountSecondFactor,
  unlockAccount,
} from '../features/auth/recovery';
import { eraseUser } from '../features/privacy/erase-user';
import type { Transaction } from '../operation';
import { StartupError } from '../startup-error';

interface AccountOptions {
  email: string;
}

function findUser({ db }: Transaction, { email }: AccountOptions) {
  return db
    .selectFrom('users')
    .select(['id', 'companyId', 'email'])
    .where('email', '=', email)
    .executeTakeFirstOrThrow(
      () => new StartupError(`--email: no account has the address ${email}`),
    );
}

export async function runResetPassword(
  transaction: Transaction,
  options: AccountOptions,
): Promise<string> {
  const { id } = await findUser(transaction, options);
  return `Temporary password: ${await resetAccountPassword(transaction, id)}`;
}

export async function runResetSecondFactor(
  transaction: Transaction,
  options: AccountOptions,
): Promise<string> {
  await resetAccountSecondFactor(transaction.db, (await findUser(transaction, options)).id);
  return 'The next sign-in will enrol a new second factor.';
}

export async function runUnlock(
  transaction: Transaction,
  options: AccountOptions,
): Promise<string> {
  await unlockAccount(transaction.db, await findUser(transaction, options));
  return 'Sign-in is unlocked.';
}

export async function runErase(transaction: Transaction, options: AccountOptions): Promise<string> {
  await eraseUser(transaction, await findUser(transaction, options));
  return 'Erased. A running server deletes the files now, a stopped one when it starts.';
}
