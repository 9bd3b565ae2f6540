import fc from 'fast-check';
import { expect, it } from 'vitest';

import { listCrewPeriods } from '../../src/rotations/expand-rotation';
import { presetRotations, standardTimes } from '../../src/rotations/presets';
import { buildDailyPeriods } from '../../src/shifts/daily-period';
import { getElapsedHours } from '../../src/shifts/period';
import { addDays } from '../../src/time/calendar';
import { BERLIN, toBerlinInstant } from '../support/periods';

const dateIn2027 = fc.nat(364).map((dayIndex) => addDays('2027-01-01', dayIndex));

it.each(presetRotations)(
  '$name has exactly one crew at every instant of a year',
  ({ crews, times }) => {
    fc.assert(
      fc.property(dateIn2027, (cycleStartDate) => {
        const plan = { fromDate: '2027-01-01', untilDate: '2027-12-31', cycleStartDate, times };

        const periods = crews.flatMap((crew) => listCrewPeriods(crew, plan, BERLIN));

        const starts = periods.map(({ startAt }) => startAt).sort();
        const ends = periods.map(({ endAt }) => endAt).sort();
        expect([...starts, toBerlinInstant('2028-01-01 06:00')]).toEqual([
          toBerlinInstant('2027-01-01 06:00'),
          ...ends,
        ]);
      }),
      { numRuns: 10 },
    );
  },
);

it('starts a crew its offset after the cycle starts', () => {
  const plan = {
    fromDate: '2027-05-01',
    untilDate: '2027-05-04',
    cycleStartDate: '2027-05-01',
    times: standardTimes,
  };

  expect(listCrewPeriods({ pattern: 'D---', offset: 1 }, plan, BERLIN)).toMatchObject([
    { startAt: toBerlinInstant('2027-05-02 06:00') },
  ]);
});

it.each([
  ['2027-03-27', '18:00', '06:00', [11]],
  ['2027-10-30', '18:00', '06:00', [13]],
  ['2027-03-27', '06:00', '06:00', [23]],
  ['2027-10-30', '06:00', '06:00', [12, 13]],
  ['2027-03-28', '02:00', '03:00', []],
  ['2027-10-31', '02:30', '06:00', [4.5]],
])('%s %s–%s gives shifts of %j hours', (date, startTime, endTime, expected) => {
  expect(buildDailyPeriods(date, { startTime, endTime }, BERLIN).map(getElapsedHours)).toEqual(
    expected,
  );
});
