import fc from 'fast-check';

import { fillVacancies } from '../../src/auto-fill/fill-vacancies';
import { findExceededTerms } from '../../src/auto-fill/maximum-terms';
import { getShiftKind } from '../../src/auto-fill/shift-kind';
import { findObjections } from '../../src/roster/rule-engine';
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_HOUR } from '../../src/time/calendar';
import { toDayNumber } from '../../src/time/day-number';

export const MONDAY = toDayNumber('2027-02-01');

export function buildDemand(dayIndex, startHour = 6, hours = 8, overrides = {}) {
  const { requiredQualifications = [], ...rest } = overrides;
  const day = MONDAY + dayIndex;
  const start = day * MILLISECONDS_PER_DAY + startHour * MILLISECONDS_PER_HOUR;
  const end = start + hours * MILLISECONDS_PER_HOUR;
  const lastDay = Math.floor((end - 1) / MILLISECONDS_PER_DAY);
  const slot = { start, end, day, firstDay: day, lastDay, requiredQualifications };
  return { slot, kind: getShiftKind(slot, 'UTC'), siteId: 'harbour', headcount: 1, ...rest };
}

export function toBooking({ slot, kind }) {
  return { ...slot, kind };
}

export function buildPerson(overrides = {}) {
  return {
    active: true,
    qualifications: [],
    approvedTimeOff: [],
    bookings: [],
    terms: null,
    wishes: [],
    knownSiteIds: [],
    ...overrides,
  };
}

export function buildProblem(people, demands, limits = {}) {
  return {
    month: { firstDay: MONDAY, lastDay: MONDAY + 27 },
    limits: { minRestHours: 11, maxWeekHours: 48, maxConsecutiveDays: 6, ...limits },
    people,
    demands,
  };
}

export function fillWithinMoves(problem, maxMoveCount, seed = 1) {
  return fillVacancies(problem, {
    seed,
    getSpentFraction: (moveCount) => moveCount / maxMoveCount,
  });
}

export function listPlacedDemands({ demands }, placements, personIndex) {
  return placements
    .filter((placement) => placement.personIndex === personIndex)
    .map(({ demandIndex }) => demands[demandIndex]);
}

/** What the rule engine and the maximum terms object to as `person` takes `demands` one by one. */
export function findViolations({ limits, month }, person, demands) {
  return demands.flatMap((demand, index) => {
    const booked = {
      ...person,
      bookings: [...person.bookings, ...demands.slice(0, index).map(toBooking)],
    };
    return [
      ...findObjections(demand.slot, booked, limits).map(({ code }) => code),
      ...findExceededTerms(demand, booked, month),
    ];
  });
}

const DAY_COUNT = 12;

const toOptional = (arbitrary) => fc.option(arbitrary, { freq: 2 });

/** A short month, so that its edges, and bookings beyond them, matter in most samples. */
export const problemArbitrary = fc.nat(6).chain((firstIndex) => {
  const dayIndexes = (margin) =>
    fc.integer({ min: firstIndex - margin, max: firstIndex + DAY_COUNT - 1 + margin });
  const demands = (margin) =>
    fc
      .tuple(
        dayIndexes(margin),
        fc.constantFrom(0, 6, 9, 14, 22),
        fc.constantFrom(1, 7.5, 8, 8, 12, 24),
        fc.record({
          headcount: fc.integer({ min: 1, max: 2 }),
          siteId: fc.constantFrom('harbour', 'mall'),
          requiredQualifications: fc.subarray(['Licence']),
        }),
      )
      .map((parameters) => buildDemand(...parameters));
  const spans = (maxLength) =>
    fc.tuple(dayIndexes(2), fc.nat(maxLength)).map(([index, length]) => ({
      name: 'Licence',
      firstDay: MONDAY + index,
      lastDay: MONDAY + index + length,
    }));
  const people = fc
    .record({
      active: fc.constantFrom(true, true, true, true, false),
      qualifications: fc.tuple(spans(DAY_COUNT)),
      approvedTimeOff: fc.array(spans(2), { maxLength: 1 }),
      bookings: fc.array(demands(3).map(toBooking), { maxLength: 7 }),
      knownSiteIds: fc.subarray(['harbour', 'mall']),
      terms: toOptional(
        fc.record({
          minHours: toOptional(fc.nat(80)),
          maxHours: toOptional(fc.constantFrom(0, 16, 24, 40, 60)),
          minWorkingRun: toOptional(fc.integer({ min: 1, max: 4 })),
          maxWorkingRun: toOptional(fc.integer({ min: 1, max: 4 })),
          minDaysOffRun: toOptional(fc.integer({ min: 1, max: 4 })),
          maxWeekends: toOptional(fc.nat(1)),
          maxDayShifts: toOptional(fc.nat(3)),
          maxLateShifts: toOptional(fc.nat(3)),
          maxNightShifts: toOptional(fc.nat(3)),
        }),
      ),
    })
    .map(buildPerson);
  return fc.record({
    month: fc.constant({
      firstDay: MONDAY + firstIndex,
      lastDay: MONDAY + firstIndex + DAY_COUNT - 1,
    }),
    limits: fc.record({
      minRestHours: fc.constantFrom(0, 8, 11, 16, 40),
      maxWeekHours: fc.constantFrom(24, 48, 168),
      maxConsecutiveDays: fc.constantFrom(1, 2, 3, 6),
    }),
    people: fc.array(people, { minLength: 1, maxLength: 3 }),
    demands: fc.array(demands(0), { minLength: 10, maxLength: 30 }),
  });
});
