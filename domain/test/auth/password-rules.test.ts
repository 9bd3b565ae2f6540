import { expect, it } from 'vitest';

import { findPasswordProblem } from '../../src/auth/password-rules';

it.each([
  ['abcdefghi1', undefined],
  ['пароль1234', undefined],
  ['abcdefgh1', 'Use at least 10 characters'],
  ['a1🔒🔒🔒🔒', 'Use at least 10 characters'],
  ['1234567890', 'Include a letter'],
  ['abcdefghij', 'Include a digit'],
])('checks "%s"', (password, expectedProblem) => {
  expect(findPasswordProblem(password)).toBe(expectedProblem);
});
