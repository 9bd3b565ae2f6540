import { expect, it } from 'vitest';

import { findRenewal, getReplacedId } from '../../src/documents/renewal';

const original = { id: 'original', review: 'approved', replacesId: null };
const firstTry = { id: 'first', review: 'rejected', replacesId: 'original' };
const secondTry = { id: 'second', review: 'pending', replacesId: 'original' };

it.each([
  ['approved', 'first'],
  ['pending', 'original'],
  ['rejected', 'original'],
])('a new version of a renewal that is %s replaces "%s"', (review, expected) => {
  expect(getReplacedId({ ...firstTry, review })).toBe(expected);
});

it('does not count a rejected upload as a renewal', () => {
  expect(findRenewal(original, [original, firstTry])).toBeUndefined();
});

it('finds the second try from the rejected first try', () => {
  expect(findRenewal(firstTry, [original, firstTry, secondTry])).toBe(secondTry);
});

it('does not count a pending renewal as its own renewal', () => {
  expect(findRenewal(secondTry, [original, secondTry])).toBeUndefined();
});
