import { expect, it } from 'vitest';

import { getShiftKind } from '../../src/auto-fill/shift-kind';
import { BERLIN, buildPeriod } from '../support/periods';

it.each([
  ['06:00', '18:00', 'day'],
  ['11:59', '20:00', 'day'],
  ['12:00', '20:00', 'late'],
  ['17:00', '01:00', 'late'],
  ['17:00', '01:01', 'night'],
  ['22:00', '06:00', 'night'],
  ['00:00', '08:00', 'night'],
  ['01:00', '09:00', 'night'],
  ['04:00', '12:00', 'day'],
  ['08:00', '07:00', 'night'],
])('%s–%s is a %s shift, also around a clock change', (startTime, endTime, expectedKind) => {
  for (const date of ['2027-05-15', '2027-03-27', '2027-03-28', '2027-10-30', '2027-10-31']) {
    const { startAt, endAt } = buildPeriod(date, startTime, endTime);

    expect(getShiftKind({ start: Date.parse(startAt), end: Date.parse(endAt) }, BERLIN), date).toBe(
      expectedKind,
    );
  }
});
