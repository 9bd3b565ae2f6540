import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getDurationHours } from '../../src/shifts/period';
import { resolveTypedPeriod, toTypedPeriod } from '../../src/shifts/typed-period';
import { BERLIN, buildPeriod } from '../support/periods';

describe('getDurationHours', () => {
  it.each([
    ['2027-05-15', '18:00', '02:00', 8],
    ['2027-03-27', '22:00', '06:00', 7],
    ['2027-10-30', '22:00', '06:00', 9],
    ['2027-05-15', '08:00', '16:07', 8],
    ['2027-05-15', '08:00', '16:08', 8.25],
  ])('%s %s–%s is %d h', (date, start, end, expectedHours) => {
    expect(getDurationHours(buildPeriod(date, start, end))).toBe(expectedHours);
  });
});

describe('resolveTypedPeriod', () => {
  it('puts an end equal to the start on the next day', () => {
    const { period } = resolveTypedPeriod(
      { date: '2027-05-15', startTime: '08:00', endTime: '08:00' },
      BERLIN,
    );

    expect(period).toEqual({
      startAt: '2027-05-15T06:00:00.000Z',
      endAt: '2027-05-16T06:00:00.000Z',
    });
  });

  it('rejects a time that the clocks skip', () => {
    const { problems } = resolveTypedPeriod(
      { date: '2027-03-28', startTime: '02:30', endTime: '08:00' },
      BERLIN,
    );

    expect(problems.startTime).toContain('does not exist');
  });

  it('does not guess at a time that the clocks repeat', () => {
    const { problems } = resolveTypedPeriod(
      { date: '2027-10-30', startTime: '22:00', endTime: '02:30' },
      BERLIN,
    );

    expect(problems.endTime).toContain('happens twice');
  });

  it.each([
    ['first', '2027-10-31T00:30:00.000Z'],
    ['second', '2027-10-31T01:30:00.000Z'],
  ])('resolves the %s 02:30', (startOccurrence, expectedStart) => {
    const typed = { date: '2027-10-31', startTime: '02:30', endTime: '08:00', startOccurrence };

    expect(resolveTypedPeriod(typed, BERLIN).period.startAt).toBe(expectedStart);
  });

  it('names the clock change that makes a shift too long', () => {
    const { problems } = resolveTypedPeriod(
      { date: '2027-10-30', startTime: '08:00', endTime: '08:00' },
      BERLIN,
    );

    expect(problems.endTime).toContain('clock change');
  });

  it('inverts toTypedPeriod around clock changes', () => {
    const clockChanges = fc.constantFrom(
      [BERLIN, '2027-03-28'],
      [BERLIN, '2027-10-31'],
      ['America/Santiago', '2027-09-05'],
      ['Australia/Lord_Howe', '2027-04-04'],
    );
    fc.assert(
      fc.property(
        clockChanges,
        fc.integer({ min: -96, max: 48 }),
        fc.integer({ min: 8, max: 88 }),
        ([zone, date], startQuarter, quarterCount) => {
          const getInstant = (quarter) =>
            new Date(Date.parse(date) + quarter * 900_000).toISOString();
          const period = {
            startAt: getInstant(startQuarter),
            endAt: getInstant(startQuarter + quarterCount),
          };

          expect(resolveTypedPeriod(toTypedPeriod(period, zone), zone)).toEqual({ period });
        },
      ),
    );
  });
});
