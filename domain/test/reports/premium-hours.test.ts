import fc from 'fast-check';
import { expect, it } from 'vitest';

import { splitShiftHours } from '../../src/reports/premium-hours';
import { BERLIN, buildPeriod } from '../support/periods';

const MINUTE_MS = 60_000;
const RULES = { zone: BERLIN, night: { startTime: '22:00', endTime: '06:00' }, holidays: [] };

/** The reference: reads the wall clock once for every minute of the shift. */
function countByMinute({ startAt, endAt }, { zone, night: { startTime, endTime }, holidays }) {
  const wallClock = new Intl.DateTimeFormat('en-GB', {
    timeZone: zone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const minutes = [];
  for (let time = Date.parse(startAt); time < Date.parse(endAt); time += MINUTE_MS) {
    const text = wallClock.format(time);
    minutes.push({ time, weekday: text.slice(0, 3), clockTime: text.slice(-5) });
  }
  const countHours = (predicate) => Math.round(minutes.filter(predicate).length / 15) / 4;
  return {
    shiftCount: 1,
    hours: countHours(() => true),
    nightHours: countHours(({ clockTime }) =>
      startTime < endTime
        ? startTime <= clockTime && clockTime < endTime
        : startTime <= clockTime || clockTime < endTime,
    ),
    sundayHours: countHours(({ weekday }) => weekday === 'Sun'),
    holidayHours: countHours(({ time }) =>
      holidays.some(
        (holiday) => Date.parse(holiday.startAt) <= time && time < Date.parse(holiday.endAt),
      ),
    ),
  };
}

/** Periods of up to 24 hours that start within two days of `date`. */
function buildPeriodArbitrary(date: string) {
  const toInstant = (minute: number) =>
    new Date(Date.parse(date) + minute * MINUTE_MS).toISOString();
  return fc
    .tuple(fc.integer({ min: -2880, max: 2880 }), fc.integer({ min: 1, max: 1440 }))
    .map(([start, length]) => ({ startAt: toInstant(start), endAt: toInstant(start + length) }));
}

it.each([
  [BERLIN, '2027-03-28'],
  [BERLIN, '2027-10-31'],
  ['America/New_York', '2027-11-07'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Asia/Kathmandu', '2027-05-16'],
])('equals a minute-by-minute count in %s around %s', (zone, date) => {
  const period = buildPeriodArbitrary(date);
  const nightWindow = fc.constantFrom(
    RULES.night,
    { startTime: '00:00', endTime: '04:00' },
    { startTime: '20:30', endTime: '00:00' },
  );
  fc.assert(
    fc.property(
      period,
      nightWindow,
      fc.array(period, { maxLength: 3 }),
      (shift, night, holidays) => {
        const rules = { zone, night, holidays };
        expect(splitShiftHours(shift, rules)).toEqual(countByMinute(shift, rules));
      },
    ),
    { numRuns: 40 },
  );
});

it.each([
  ['2027-03-27', { hours: 7, nightHours: 7, sundayHours: 5 }],
  ['2027-10-30', { hours: 9, nightHours: 9, sundayHours: 7 }],
])('counts elapsed time for 22:00–06:00 from %s', (date, expected) => {
  expect(splitShiftHours(buildPeriod(date, '22:00', '06:00'), RULES)).toMatchObject(expected);
});
