import fc from 'fast-check';
import { expect, it } from 'vitest';

import { getWarningDate, isWarningDue } from '../../src/credentials/warnings';

/** Runs the job once for each value in `runs`, and returns the `daysLeft` of each warning. */
function simulateRuns(runs: number[], warnDays: number) {
  const warnings = [];
  for (const daysLeft of runs) {
    if (isWarningDue({ daysLeft, warnDays, warnedDaysLeft: warnings.at(-1) ?? null }))
      warnings.push(daysLeft);
  }
  return warnings;
}

it.each([
  [30, [30, 7, -1]],
  [7, [7, -1]],
  [3, [7, 3, -1]],
  [0, [7, 0, -1]],
])('with warnDays %i, daily runs warn at %j days left', (warnDays, expected) => {
  const dailyRuns = Array.from({ length: 60 }, (_, index) => 45 - index);

  expect(simulateRuns(dailyRuns, warnDays)).toEqual(expected);
});

it('warns on the first run of each stage only, whichever runs are missed or repeated', () => {
  const anyRuns = fc.array(fc.integer({ min: -10, max: 70 }), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(anyRuns, fc.integer({ min: 7, max: 60 }), (unsortedRuns, warnDays) => {
      const runs = unsortedRuns.toSorted((first, second) => second - first);
      const expected = [
        runs.find((daysLeft) => daysLeft <= warnDays && daysLeft > 7),
        runs.find((daysLeft) => daysLeft <= 7 && daysLeft >= 0),
        runs.find((daysLeft) => daysLeft < 0),
      ].filter((daysLeft) => daysLeft !== undefined);

      expect(simulateRuns(runs, warnDays)).toEqual(expected);
    }),
  );
});

it.each([
  ['2027-05-31T05:59Z', 'Europe/Berlin', null],
  ['2027-05-31T06:00Z', 'Europe/Berlin', '2027-05-31'],
  ['2027-10-31T06:00Z', 'Europe/Berlin', null],
  ['2027-10-31T07:00Z', 'Europe/Berlin', '2027-10-31'],
  ['2027-05-30T20:00Z', 'Pacific/Auckland', '2027-05-31'],
])('at %s in %s, the warning date is %s', (instant, zone, expected) => {
  expect(getWarningDate(new Date(instant), zone)).toBe(expected);
});
