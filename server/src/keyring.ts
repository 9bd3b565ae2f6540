import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

import { createSigner, createVerifier } from 'fast-jwt';

import type { Role } from '@scheduling/domain/api/users';

interface TokenCodec<Claims> {
  sign(claims: Claims): string;
  /** Checks the signature only. Expiry is checked by the caller, against the injected clock. */
  verify(token: string): Claims | undefined;
}

interface SessionClaims {
  sid: string;
  sub: string;
  companyId: string;
  role: Role;
  exp: number;
}

export interface TicketClaims {
  sub: string;
  email: string;
  step: 'enrol' | 'verify' | 'password';
  secretsVersion: number;
  exp: number;
}

/** Everything keyed by APP_SECRET. Each use has its own derived key, so none opens another. */
export interface Keyring {
  sessionTokens: TokenCodec<SessionClaims>;
  tickets: TokenCodec<TicketClaims>;
  hash(value: string): string;
  encrypt(plaintext: string): string;
  decrypt(ciphertext: string): string;
}

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;
const VERIFIED_TOKEN_CACHE_SIZE = 10_000;

function createTokenCodec<Claims extends object>(key: Buffer): TokenCodec<Claims> {
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: VERIFIED_TOKEN_CACHE_SIZE,
  });
  return {
    sign: (claims) => sign(claims),
    verify(token) {
      try {
        return verify(token) as Claims;
      } catch {
        return undefined;
      }
    },
  };
}

export function createKeyring(appSecret: string): Keyring {
  const deriveKey = (purpose: string) =>
    Buffer.from(hkdfSync('sha256', appSecret, '', purpose, KEY_BYTES));
  const hashKey = deriveKey('hash');
  const encryptionKey = deriveKey('encryption');

  return {
    sessionTokens: createTokenCodec(deriveKey('session-token')),
    tickets: createTokenCodec(deriveKey('ticket')),
    hash: (value) => createHmac('sha256', hashKey).update(value).digest('base64url'),
    encrypt(plaintext) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, encryptionKey, iv);
      const parts = [iv, cipher.update(plaintext, 'utf8'), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(parts).toString('base64url');
    },
    decrypt(ciphertext) {
      const bytes = Buffer.from(ciphertext, 'base64url');
      const decipher = createDecipheriv(CIPHER, encryptionKey, bytes.subarray(0, IV_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const parts = [decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()];
      return Buffer.concat(parts).toString();
    },
  };
}
