import { randomInt, randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

import { findPasswordProblem } from '@scheduling/domain/auth/password-rules';
import { addMilliseconds, MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';

// The library's default algorithm is Argon2id.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Phone and desktop keyboards encode accented letters differently.
export const normalizePassword = (password: string) => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password), ARGON2_OPTIONS);
}

const decoyHash = hashPassword(randomUUID());

/** Without `passwordHash` it checks a decoy, so timing does not reveal which emails exist. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? (await decoyHash), normalizePassword(password));
}

// No 0, o, 1, i or l: a temporary password is read aloud or copied from paper.
const TEMPORARY_PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const TEMPORARY_PASSWORD_DAYS = 7;

function generateTemporaryPassword(): string {
  const password = 'xxxx-xxxx-xxxx-xxxx'.replace(/x/g, () =>
    TEMPORARY_PASSWORD_ALPHABET.charAt(randomInt(TEMPORARY_PASSWORD_ALPHABET.length)),
  );
  return findPasswordProblem(password) ? generateTemporaryPassword() : password;
}

/** Returns a new temporary password and the `user_secrets` columns that store it. */
export async function issueTemporaryPassword(now: Date) {
  const temporaryPassword = generateTemporaryPassword();
  const expiresAt = addMilliseconds(now, TEMPORARY_PASSWORD_DAYS * MILLISECONDS_PER_DAY);
  const secrets = {
    passwordHash: await hashPassword(temporaryPassword),
    temporaryPasswordExpiresAt: expiresAt,
  };
  return { temporaryPassword, secrets };
}
