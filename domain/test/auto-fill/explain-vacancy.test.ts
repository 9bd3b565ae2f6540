import { expect, it } from 'vitest';

import { explainVacancy } from '../../src/auto-fill/explain-vacancy';
import { toSlot } from '../../src/roster/facts';
import { BERLIN, buildPeriod } from '../support/periods';

const LIMITS = { minRestHours: 11, maxWeekHours: 48, maxConsecutiveDays: 6 };

function buildSlot(start: string, end: string, requiredQualifications = []) {
  return toSlot(
    buildPeriod('2027-05-15', start, end),
    { timeZone: null, requiredQualifications },
    BERLIN,
  );
}

const demand = { slot: buildSlot('18:00', '02:00', ['First aid']), kind: 'night' };

const free = {
  active: true,
  qualifications: [{ name: 'First aid', firstDay: 0, lastDay: Infinity }],
  approvedTimeOff: [],
  bookings: [],
  terms: null,
};
const unqualified = { ...free, qualifications: [] };
const resting = { ...free, bookings: [buildSlot('06:00', '14:00')] };
const working = { ...free, bookings: [buildSlot('14:00', '22:00')] };
const bookedThatDay = { ...free, bookings: [buildSlot('00:00', '06:00')] };
const absent = { ...free, approvedTimeOff: [demand.slot] };
const capped = { ...free, terms: { maxNightShifts: 0 } };

it.each([
  ['Nobody holds First aid on that day', [unqualified]],
  ['Only 2 people hold First aid, and both are resting', [resting, resting, unqualified]],
  [
    'Only 3 people hold First aid: 2 are working then, 1 is on time off',
    [working, absent, working],
  ],
  ['6 people hold First aid, and all are resting', Array(6).fill(resting)],
  ['Only 1 person holds First aid, and they are held back by their working terms', [capped]],
  ['Only 1 person holds First aid, and they are on another shift that day', [bookedThatDay]],
  ['Only 1 person holds First aid, and they are free but not placed by the search', [free]],
])('gives the reason "%s"', (expectedReason, people) => {
  expect(explainVacancy(demand, people, LIMITS)).toBe(expectedReason);
});

it.each([
  ['There are no active employees', []],
  ['Only 1 person is employed, and they are working then', [working]],
])('gives the reason "%s" at a site without requirements', (expectedReason, people) => {
  expect(explainVacancy({ ...demand, slot: buildSlot('18:00', '02:00') }, people, LIMITS)).toBe(
    expectedReason,
  );
});
