import type { MfaMethod } from '@scheduling/domain/api/users';

import type { Keyring } from '../../keyring';
import type { Services, Transaction } from '../../operation';

import type { Account } from './accounts';
import { redeemMailedCode } from './mailed-codes';
import { redeemTotpCode } from './totp';

export function listEnrollableMethods({ codeSender }: Services, account: Account): MfaMethod[] {
  return account.role === 'employee' && codeSender ? ['totp', 'email'] : ['totp'];
}

/** The enrolled method, or the one being enrolled. An account never falls back to the other. */
export function getActiveMethod(account: Account): MfaMethod | null {
  return account.mfaMethod ?? account.enrollingMethod;
}

export function redeemCode(
  transaction: Transaction,
  keyring: Keyring,
  account: Account,
  code: string,
) {
  const redeem = getActiveMethod(account) === 'email' ? redeemMailedCode : redeemTotpCode;
  return redeem(transaction, keyring, account, code);
}
