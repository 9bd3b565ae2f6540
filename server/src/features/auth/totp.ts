import { Secret, TOTP } from 'otpauth';

import type { Keyring } from '../../keyring';
import type { Transaction } from '../../operation';

import { type Account, updateSecrets } from './accounts';

// The library's defaults (SHA-1, six digits, 30 s) are the only ones every authenticator supports.
const ISSUER = 'Staff Shifts';
const ALLOWED_DRIFT_STEPS = 1;

export function generateTotpSecret(email: string) {
  const totp = new TOTP({ issuer: ISSUER, label: email, secret: new Secret() });
  return { secret: totp.secret.base32, otpauthUri: totp.toString() };
}

/** Accepts each code once, by storing the last time step used. */
export async function redeemTotpCode(
  { db, now }: Transaction,
  keyring: Keyring,
  account: Account,
  code: string,
): Promise<'accepted' | 'reused' | 'wrong'> {
  if (account.encryptedTotpSecret === null) return 'wrong';
  const totp = new TOTP({ secret: keyring.decrypt(account.encryptedTotpSecret) });
  const timestamp = now.getTime();
  const drift = totp.validate({ token: code, timestamp, window: ALLOWED_DRIFT_STEPS });
  if (drift === null) return 'wrong';

  const step = totp.counter({ timestamp }) + drift;
  if (account.lastTotpStep !== null && step <= account.lastTotpStep) return 'reused';
  await updateSecrets(db, account.id, { lastTotpStep: step });
  return 'accepted';
}
