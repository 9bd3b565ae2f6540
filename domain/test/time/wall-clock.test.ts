import { expect, it } from 'vitest';

import { getMonthRange } from '../../src/time/calendar';
import { parseClockTime } from '../../src/time/wall-clock';

it.each([
  ['6', '06:00'],
  ['630', '06:30'],
  ['1830', '18:30'],
  ['6.30', '06:30'],
  ['18:00:00', '18:00'],
  ['24:00', '00:00'],
  ['12 AM', '00:00'],
  ['12:15 pm', '12:15'],
  ['6pm', '18:00'],
  ['24:30', undefined],
  ['18:60', undefined],
  ['13 pm', undefined],
])('parseClockTime reads "%s" as %s', (typedTime, expectedTime) => {
  expect(parseClockTime(typedTime)).toBe(expectedTime);
});

it("getMonthRange follows the zone's clock change", () => {
  expect(getMonthRange('2027-10', 'Europe/Berlin')).toEqual({
    from: '2027-09-30T22:00:00.000Z',
    to: '2027-10-31T23:00:00.000Z',
  });
});
