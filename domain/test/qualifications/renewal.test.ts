import { expect, it } from 'vitest';

import { isDueForRenewal, isRenewalOf } from '../../src/qualifications/renewal';

const licence = {
  name: 'Guard licence',
  validUntil: '2027-05-20',
  warnDays: 30,
  withdrawnOn: null,
  isRenewed: false,
};
const certificate = { type: 'certificate', title: 'guard-licence', expiresOn: '2030-05-20' };

it.each([
  [{}, true],
  [{ validUntil: '2027-05-01' }, true],
  [{ validUntil: '2027-06-10' }, false],
  [{ isRenewed: true }, false],
  [{ withdrawnOn: '2027-05-15' }, false],
])('on 10 May, a licence with %j is due for renewal: %s', (fields, expected) => {
  expect(isDueForRenewal({ ...licence, ...fields }, '2027-05-10')).toBe(expected);
});

it.each([
  [{}, true],
  [{ title: 'Guard licence refresher' }, false],
  [{ type: 'training' }, false],
  [{ expiresOn: '2027-05-20' }, false],
  [{ expiresOn: null }, false],
])('a certificate with %j renews the licence: %s', (fields, expected) => {
  expect(isRenewalOf({ ...certificate, ...fields }, licence)).toBe(expected);
});
