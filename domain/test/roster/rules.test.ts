import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { toDaySpan, toHeldQualification, toSlot } from '../../src/roster/facts';
import { findObjections } from '../../src/roster/rule-engine';
import { BERLIN, buildPeriod } from '../support/periods';

const limits = { minRestHours: 11, maxWeekHours: 48, maxConsecutiveDays: 6 };

function buildSlot(date: string, start: string, end: string, requiredQualifications = []) {
  return toSlot(buildPeriod(date, start, end), { timeZone: null, requiredQualifications }, BERLIN);
}

function listObjections(slot, facts) {
  const person = { active: true, qualifications: [], approvedTimeOff: [], bookings: [], ...facts };
  return findObjections(slot, person, limits);
}

const listMessages = (slot, facts) => listObjections(slot, facts).map(({ message }) => message);
const listCodes = (slot, facts) => listObjections(slot, facts).map(({ code }) => code);

it('returns every objection, blockers first', () => {
  const objections = listObjections(buildSlot('2027-05-15', '08:00', '16:00', ['Licence']), {
    active: false,
    approvedTimeOff: [toDaySpan({ fromDate: '2027-05-15', untilDate: '2027-05-15' })],
    bookings: [
      buildSlot('2027-05-15', '15:00', '17:00'),
      buildSlot('2027-05-15', '02:00', '04:00'),
    ],
  });

  expect(objections.map(({ code, isBlocking }) => [code, isBlocking])).toEqual([
    ['shift_overlap', true],
    ['user_disabled', true],
    ['time_off', true],
    ['qualification_missing', true],
    ['short_rest', false],
  ]);
});

it.each([
  ['15:59', '20:00', true],
  ['16:00', '20:00', false],
  ['04:00', '08:01', true],
  ['04:00', '08:00', false],
])('beside 08:00–16:00, %s–%s overlaps: %s', (start, end, expected) => {
  const bookings = [buildSlot('2027-05-15', '08:00', '16:00')];

  expect(
    listCodes(buildSlot('2027-05-15', start, end), { bookings }).includes('shift_overlap'),
  ).toBe(expected);
});

it.each([
  ['2027-05-15', '16:00', '00:00', []],
  ['2027-05-15', '16:00', '00:01', ['time_off']],
  ['2027-05-17', '23:59', '08:00', ['time_off']],
  ['2027-05-18', '00:00', '08:00', []],
])('with time off on 16 and 17 May, %s %s–%s gives %j', (date, start, end, expected) => {
  const approvedTimeOff = [toDaySpan({ fromDate: '2027-05-16', untilDate: '2027-05-17' })];

  expect(listCodes(buildSlot(date, start, end), { approvedTimeOff })).toEqual(expected);
});

describe('a qualification for the night of 15 May', () => {
  const night = buildSlot('2027-05-15', '18:00', '06:00', ['Licence']);
  const defaults = {
    name: 'Licence',
    grantedOn: '2026-01-01',
    validUntil: null,
    withdrawnOn: null,
  };

  it.each([
    [[{ name: 'First aid' }], ['Licence is missing']],
    [[{ validUntil: '2027-05-16' }], []],
    [[{ validUntil: '2027-05-15' }], ['Licence ends 15 May']],
    [[{ grantedOn: '2027-05-15' }], []],
    [[{ grantedOn: '2027-05-16' }], ['Licence starts 16 May']],
    [[{ withdrawnOn: '2027-05-17' }], []],
    [[{ withdrawnOn: '2027-05-16' }], ['Licence ends 15 May']],
    [[{ validUntil: '2027-05-15' }, { grantedOn: '2027-05-16' }], []],
    [[{ validUntil: '2027-05-15' }, { grantedOn: '2027-05-17' }], ['Licence ends 15 May']],
  ])('held as %j gives %j', (records, expected) => {
    const qualifications = records.map((fields) => toHeldQualification({ ...defaults, ...fields }));

    expect(listMessages(night, { qualifications })).toEqual(expected);
  });

  it('is accepted exactly when each of the two days lies in some record', () => {
    const record = fc.tuple(fc.integer({ min: -3, max: 3 }), fc.nat(3)).map(([offset, length]) => ({
      name: 'Licence',
      firstDay: night.day + offset,
      lastDay: night.day + offset + length,
    }));
    fc.assert(
      fc.property(fc.array(record, { maxLength: 4 }), (records) => {
        const qualifications = records.toSorted(
          (first, second) => first.firstDay - second.firstDay,
        );
        const isCovered = (day) =>
          records.some(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);

        expect(listCodes(night, { qualifications }).length === 0).toBe(
          [night.firstDay, night.lastDay].every(isCovered),
        );
      }),
    );
  });
});

describe('rest', () => {
  it.each([
    ['2027-05-16', '03:00', '08:00', []],
    ['2027-05-16', '02:59', '08:00', ['Only 10.98 h of rest before (minimum 11 h)']],
    ['2027-05-14', '16:00', '21:00', []],
    ['2027-05-14', '16:00', '21:30', ['Only 10.5 h of rest after (minimum 11 h)']],
  ])('beside 15 May 08:00–16:00, %s %s–%s gives %j', (date, start, end, expected) => {
    const bookings = [buildSlot('2027-05-15', '08:00', '16:00')];

    expect(listMessages(buildSlot(date, start, end), { bookings })).toEqual(expected);
  });

  it('is elapsed time across a clock change', () => {
    const bookings = [buildSlot('2027-03-27', '13:00', '21:00')];

    expect(listMessages(buildSlot('2027-03-28', '08:00', '16:00'), { bookings })).toEqual([
      'Only 10 h of rest before (minimum 11 h)',
    ]);
  });
});

it.each([
  ['2027-05-16', '23:00', '11:00', []],
  ['2027-05-16', '23:00', '11:15', ['48.25 h in that week (limit 48 h)']],
  ['2027-05-17', '00:00', '13:00', []],
])('after 36 h in the week of 10 May, %s %s–%s gives %j', (date, start, end, expected) => {
  const bookings = [10, 11, 12].map((day) => buildSlot(`2027-05-${day}`, '00:00', '12:00'));

  expect(listMessages(buildSlot(date, start, end), { bookings })).toEqual(expected);
});

it.each([
  [[10, 11, 12, 13, 14], []],
  [[10, 11, 12, 13, 14, 16], ['7 days in a row (limit 6)']],
  [[16, 17, 18, 19, 20, 21], ['7 days in a row (limit 6)']],
  [[10, 11, 12, 13, 14, 17], []],
])('with nights on %j May, the night of 15 May gives %j', (days, expected) => {
  const bookings = days.map((day) => buildSlot(`2027-05-${day}`, '22:00', '02:00'));

  expect(listMessages(buildSlot('2027-05-15', '22:00', '02:00'), { bookings })).toEqual(expected);
});
