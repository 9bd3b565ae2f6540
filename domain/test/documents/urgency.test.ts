import fc from 'fast-check';
import { expect, it } from 'vitest';

import { needsRenewal, sortByUrgency } from '../../src/documents/urgency';

const TODAY = '2027-05-10';

const documentsByUrgency = [
  { title: 'expired', expiresOn: '2027-05-09' },
  { title: 'rejected', expiresOn: '2027-05-01', review: 'rejected' },
  { title: 'expiring and pending', expiresOn: '2027-05-12', review: 'pending' },
  { title: 'expiring', expiresOn: '2027-05-30' },
  { title: 'valid', expiresOn: '2028-01-01' },
  { title: 'undated', expiresOn: null },
  { title: 'replaced', expiresOn: '2027-01-01', replacedAt: '2027-01-02T10:00Z' },
].map((fields) => ({ review: 'approved', replacedAt: null, warnDays: 30, ...fields }));

it('sorts the most urgent document first, from any order', () => {
  const anyOrder = fc.shuffledSubarray(documentsByUrgency, {
    minLength: documentsByUrgency.length,
  });
  fc.assert(
    fc.property(anyOrder, (documents) => {
      expect(sortByUrgency(documents, TODAY)).toEqual(documentsByUrgency);
    }),
  );
});

it('asks to renew pending documents, but not rejected or replaced ones', () => {
  const documents = documentsByUrgency.filter((document) => needsRenewal(document, TODAY));

  expect(documents.map(({ title }) => title)).toEqual([
    'expired',
    'expiring and pending',
    'expiring',
  ]);
});
