import { dictionary } from '@zxcvbn-ts/language-common';

import { normalizePassword } from './passwords';

// Ordered by frequency.
const passwords = dictionary['passwords-common'];
const commonPasswords = new Set(passwords);

/** These stay guessable with any digits or signs around them, as in "Password2027!". */
const commonStems = new Set(passwords.slice(0, 25));

export function isCommonPassword(password: string): boolean {
  const lowerCasePassword = normalizePassword(password).toLowerCase();
  return (
    commonPasswords.has(lowerCasePassword) ||
    commonStems.has(lowerCasePassword.replace(/^\P{L}+|\P{L}+$/gu, ''))
  );
}
