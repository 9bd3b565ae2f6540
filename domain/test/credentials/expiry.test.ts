import { expect, it } from 'vitest';

import { describeExpiry, getTrafficLight } from '../../src/credentials/expiry';

const TODAY = '2027-05-10';

it.each([
  [null, 30, 'valid'],
  ['2027-05-09', 30, 'expired'],
  ['2027-05-10', 30, 'expiring'],
  ['2027-06-09', 30, 'expiring'],
  ['2027-06-10', 30, 'valid'],
  ['2027-05-10', 0, 'expiring'],
  ['2027-05-11', 0, 'valid'],
])('on 10 May, rates expiresOn %s with warnDays %i as %s', (expiresOn, warnDays, expected) => {
  expect(getTrafficLight({ expiresOn, warnDays }, TODAY)).toBe(expected);
});

it.each([
  [null, 'No expiry date'],
  ['2027-05-09', 'Expired on 9 May 2027'],
  ['2027-05-10', 'Expires today'],
  ['2027-05-11', 'Expires in 1 day, on 11 May 2027'],
  ['2027-05-30', 'Expires in 20 days, on 30 May 2027'],
  ['2027-06-10', 'Expires on 10 Jun 2027'],
])('describes expiresOn %s as "%s"', (expiresOn, expected) => {
  expect(describeExpiry({ expiresOn, warnDays: 30 }, TODAY)).toBe(expected);
});
