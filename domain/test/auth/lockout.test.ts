import fc from 'fast-check';
import { expect, it } from 'vitest';

import { countFailure, getRemainingLockMinutes } from '../../src/auth/lockout';

const now = new Date('2027-05-10T07:00:00Z');
const failedFactors = fc.array(fc.constantFrom('password', 'code'), {
  minLength: 1,
  maxLength: 30,
  size: 'max',
});

function countFailures(factors) {
  const emptyCounter = { failureCount: 0, wrongCodeCount: 0, lockedUntil: null };
  return factors.reduce((counter, factor) => countFailure(counter, factor, now), emptyCounter);
}

it('locks for 15 minutes on every fifth failure, whatever the factors', () => {
  fc.assert(
    fc.property(failedFactors, (factors) => {
      expect(getRemainingLockMinutes(countFailures(factors), now)).toBe(
        factors.length % 5 === 0 ? 15 : 0,
      );
    }),
  );
});

it('keeps the count of wrong codes across locks', () => {
  fc.assert(
    fc.property(failedFactors, (factors) => {
      expect(countFailures(factors).wrongCodeCount).toBe(
        factors.filter((factor) => factor === 'code').length,
      );
    }),
  );
});
