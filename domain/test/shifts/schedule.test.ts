import { describe, expect, it } from 'vitest';

import { findNextShift, selectTodayShifts, summarizeMonth } from '../../src/shifts/schedule';
import { BERLIN, toBerlinDate } from '../support/periods';
import { buildShift } from '../support/shifts';

describe('selectTodayShifts', () => {
  const nightShift = buildShift('2027-05-31', '18:00', '02:00');

  it("keeps last night's shift while it runs", () => {
    expect(selectTodayShifts([nightShift], toBerlinDate('2027-06-01 01:00'), BERLIN)).toEqual([
      nightShift,
    ]);
  });

  it("drops last night's shift when it ends", () => {
    expect(selectTodayShifts([nightShift], toBerlinDate('2027-06-01 02:00'), BERLIN)).toEqual([]);
  });

  it("evaluates the day in the device's zone", () => {
    const shift = buildShift('2027-06-01', '00:30', '06:00');
    const now = toBerlinDate('2027-05-31 12:00');

    expect(selectTodayShifts([shift], now, BERLIN)).toEqual([]);
    expect(selectTodayShifts([shift], now, 'Europe/London')).toEqual([shift]);
  });
});

it('findNextShift skips cancelled shifts', () => {
  const shifts = [
    buildShift('2027-05-11', '08:00', '16:00', { state: 'cancelled' }),
    buildShift('2027-05-12', '08:00', '16:00'),
  ];

  expect(findNextShift(shifts, toBerlinDate('2027-05-10 09:00'))).toBe(shifts[1]);
});

describe('summarizeMonth', () => {
  it('rounds each shift before adding', () => {
    const shifts = ['2027-05-01', '2027-05-02', '2027-05-03'].map((date) =>
      buildShift(date, '08:00', '16:07'),
    );

    expect(summarizeMonth(shifts, BERLIN).hours).toBe(24);
  });

  it('lists a cancelled shift without counting it or its site', () => {
    const shifts = [buildShift('2027-05-01', '08:00', '16:00', { state: 'cancelled' })];

    expect(summarizeMonth(shifts, BERLIN)).toMatchObject({
      days: [{ shifts }],
      hours: 0,
      sites: [],
    });
  });

  it('groups the shifts of one day', () => {
    const shifts = [
      buildShift('2027-05-01', '06:00', '10:00'),
      buildShift('2027-05-01', '22:00', '02:00'),
    ];

    expect(summarizeMonth(shifts, BERLIN).days).toMatchObject([{ date: '2027-05-01', shifts }]);
  });
});
