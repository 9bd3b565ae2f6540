import { randomInt } from 'node:crypto';

import { ApiError } from '@scheduling/domain/api/errors';
import { MILLISECONDS_PER_MINUTE } from '@scheduling/domain/time/calendar';

import type { Keyring } from '../../keyring';
import type { Services, Transaction } from '../../operation';
import type { CodeMessage } from '../../ports';

import { type Account, updateSecrets } from './accounts';

const VALID_MINUTES = 10;
const RESEND_INTERVAL_MS = 20_000;

interface IssuedCode {
  userId: string;
  mailedCodeHash: string;
  message: CodeMessage;
}

function hashCode(keyring: Keyring, account: Account, code: string): string {
  return keyring.hash(`${account.id}:${code}`);
}

function getCodeAgeMs({ mailedCodeSentAt }: Account, now: Date): number {
  return mailedCodeSentAt === null ? Infinity : now.getTime() - Date.parse(mailedCodeSentAt);
}

export function wasCodeJustMailed(account: Account, now: Date): boolean {
  return account.mailedCodeHash !== null && getCodeAgeMs(account, now) < RESEND_INTERVAL_MS;
}

/** Stores a new code in place of any earlier one. Send the result once the transaction commits. */
export async function issueMailedCode(
  { db, now }: Transaction,
  keyring: Keyring,
  account: Account,
): Promise<IssuedCode> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const mailedCodeHash = hashCode(keyring, account, code);
  await updateSecrets(db, account.id, { mailedCodeHash, mailedCodeSentAt: now.toISOString() });
  const message = { to: account.email, code, validMinutes: VALID_MINUTES };
  return { userId: account.id, mailedCodeHash, message };
}

/** Call this outside a transaction, so that a slow mail server holds no database connection. */
export async function sendMailedCode(
  { codeSender, database, clock }: Services,
  { userId, mailedCodeHash, message }: IssuedCode,
): Promise<void> {
  if (!codeSender) throw new ApiError('mail_unavailable');
  try {
    await codeSender.send(message);
  } catch (error) {
    // Otherwise the resend interval would refuse the retry that the error asks for.
    await database.runAsSystem(clock.now(), (db) =>
      db
        .updateTable('userSecrets')
        .set({ mailedCodeHash: null })
        .where((eb) => eb.and({ userId, mailedCodeHash }))
        .execute(),
    );
    throw new ApiError('mail_unavailable', { cause: error });
  }
}

export function isCurrentMailedCode(
  keyring: Keyring,
  account: Account,
  code: string,
  now: Date,
): boolean {
  const isExpired = getCodeAgeMs(account, now) >= VALID_MINUTES * MILLISECONDS_PER_MINUTE;
  return !isExpired && account.mailedCodeHash === hashCode(keyring, account, code);
}

export async function redeemMailedCode(
  { db, now }: Transaction,
  keyring: Keyring,
  account: Account,
  code: string,
): Promise<'accepted' | 'wrong'> {
  if (!isCurrentMailedCode(keyring, account, code, now)) return 'wrong';
  await updateSecrets(db, account.id, { mailedCodeHash: null });
  return 'accepted';
}
