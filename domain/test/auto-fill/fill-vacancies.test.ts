import { expect, it, vi } from 'vitest';

import { fillVacancies } from '../../src/auto-fill/fill-vacancies';
import {
  buildDemand,
  buildPerson,
  buildProblem,
  fillWithinMoves,
  listPlacedDemands,
  MONDAY,
  toBooking,
} from '../support/auto-fill';

vi.setConfig({ testTimeout: 60_000 });

const listIndexes = (count) => [...Array(count).keys()];

/** The demands that each person gets. */
function fillRows(people, demands) {
  const placements = fillWithinMoves(buildProblem(people, demands), 2000 + 200 * demands.length);
  return people.map((_, index) => listPlacedDemands({ demands }, placements, index));
}

const countShifts = (rows) => rows.map((row) => row.length);

function listContinuousDemands(hours, headcount) {
  return listIndexes(28).flatMap((day) =>
    listIndexes(24 / hours).map((index) =>
      buildDemand(day, 6 + index * hours, hours, { headcount }),
    ),
  );
}

const fourPeople = listIndexes(4).map(() => buildPerson());
const continuousPost = listContinuousDemands(8, 1);

it.each([
  { hours: 8, personCount: 7, minRestHours: 11, maxWeekHours: 48 },
  { hours: 12, personCount: 7, minRestHours: 11, maxWeekHours: 48 },
  { hours: 24, personCount: 7, minRestHours: 11, maxWeekHours: 48 },
  { hours: 24, personCount: 6, minRestHours: 48, maxWeekHours: 72 },
])(
  'covers two posts of $hours h shifts and $minRestHours h rest with the fewest people',
  ({ hours, personCount, ...limits }) => {
    const demands = listContinuousDemands(hours, 2);
    const people = listIndexes(personCount).map(() => buildPerson());
    expect(fillWithinMoves(buildProblem(people, demands, limits), 30_000)).toHaveLength(
      2 * demands.length,
    );
  },
);

it('shares the hours of a continuous post', () => {
  for (const count of countShifts(fillRows(fourPeople, continuousPost)))
    expect(Math.abs(count - 21)).toBeLessThanOrEqual(1);
});

it('shares the nights of a continuous post', () => {
  const nights = fillRows(fourPeople, continuousPost).map((row) =>
    row.filter(({ kind }) => kind === 'night'),
  );
  for (const count of countShifts(nights)) expect(Math.abs(count - 7)).toBeLessThanOrEqual(2);
});

it('gives each of four people one whole weekend', () => {
  const demands = listIndexes(4).flatMap((week) =>
    [5, 6].map((day) => buildDemand(7 * week + day)),
  );
  const rows = fillRows(fourPeople, demands);
  expect(rows.map((row) => row.map(({ slot }) => slot.day - row[0].slot.day))).toEqual(
    Array(4).fill([0, 1]),
  );
});

it('counts booked hours towards the fair share', () => {
  const booked = buildPerson({
    bookings: listIndexes(4).map((day) => toBooking(buildDemand(day))),
  });
  const demands = [7, 8, 9, 10, 14, 15, 21, 22].map((day) => buildDemand(day));
  expect(countShifts(fillRows([booked, buildPerson()], demands))).toEqual([2, 6]);
});

it('keeps the only qualified person for the shift that needs them', () => {
  const medic = buildPerson({
    qualifications: [{ name: 'First aid', firstDay: 0, lastDay: Infinity }],
    knownSiteIds: ['harbour'],
  });
  const clinic = buildDemand(0, 6, 8, { siteId: 'clinic', requiredQualifications: ['First aid'] });
  const harbour = buildDemand(0);
  expect(fillRows([medic, buildPerson()], [harbour, clinic])).toEqual([[clinic], [harbour]]);
});

const wishFor = { wishes: [{ day: MONDAY, kind: null, wantsToWork: true }] };
const wishAgainst = { wishes: [{ day: MONDAY, kind: 'day', wantsToWork: false }] };
const wishAgainstNight = { wishes: [{ day: MONDAY, kind: 'night', wantsToWork: false }] };
const knowsSite = { knownSiteIds: ['harbour'] };

it.each([
  ['minimum hours above a wish', { terms: { minHours: 8 } }, wishFor],
  ['a wish for the day above a known site', wishFor, knowsSite],
  ['a wish against the shift above a known site', {}, { ...wishAgainst, ...knowsSite }],
  ['a known site above a wish about another kind', { ...wishAgainstNight, ...knowsSite }, {}],
])('ranks %s', (_, preferred, other) => {
  expect(countShifts(fillRows([other, preferred].map(buildPerson), [buildDemand(0)]))).toEqual([
    0, 1,
  ]);
  expect(countShifts(fillRows([preferred, other].map(buildPerson), [buildDemand(0)]))).toEqual([
    1, 0,
  ]);
});

it('ranks cover above wishes and minimum terms', () => {
  const person = buildPerson({ ...wishAgainst, terms: { minWorkingRun: 3 } });
  expect(countShifts(fillRows([person], [buildDemand(0)]))).toEqual([1]);
});

it('meets minimum runs where cover allows it', () => {
  const people = listIndexes(2).map(() =>
    buildPerson({ terms: { minWorkingRun: 4, minDaysOffRun: 4 } }),
  );
  const demands = listIndexes(28).map((day) => buildDemand(day));
  for (const row of fillRows(people, demands)) {
    const pattern = demands.map((demand) => (row.includes(demand) ? 'W' : '-')).join('');
    expect(pattern).toMatch(/^-*(W{4,}-{4,})+(W*|W{4,}-*)$/);
  }
});

it('fills one person up to the limits when there is far too much work', () => {
  expect(countShifts(fillRows([buildPerson()], continuousPost))).toEqual([24]);
});

it('still uses a person whose bookings break the limits in another week', () => {
  const overworked = buildPerson({
    bookings: listIndexes(9).map((day) => toBooking(buildDemand(day, 6, 16))),
  });
  const demands = [buildDemand(9), buildDemand(15)];
  expect(fillRows([overworked], demands)).toEqual([[demands[1]]]);
});

it.each([
  ['people', buildProblem([], continuousPost)],
  ['demands', buildProblem(fourPeople, [])],
])('returns at once without %s', (_, problem) => {
  expect(fillWithinMoves(problem, Infinity)).toEqual([]);
});

const problem = buildProblem(fourPeople, continuousPost);

it('gives the same roster for the same seed and budget', () => {
  expect(fillWithinMoves(problem, 5000, 7)).toEqual(fillWithinMoves(problem, 5000, 7));
});

it('gives another roster for another seed', () => {
  expect(fillWithinMoves(problem, 5000, 7)).not.toEqual(fillWithinMoves(problem, 5000, 8));
});

it('keeps the best roster so far when it is stopped early', () => {
  const getSpentFraction = (moveCount) => (moveCount < 8000 ? 0 : 1);
  expect(fillVacancies(problem, { seed: 1, getSpentFraction })).toHaveLength(continuousPost.length);
});

it('makes no more moves once the budget is spent', () => {
  const getSpentFraction = vi.fn((moveCount) => (moveCount < 1000 ? 0 : 1));
  fillVacancies(problem, { seed: 1, getSpentFraction });
  expect(getSpentFraction.mock.calls.filter(([moveCount]) => moveCount >= 1000)).toHaveLength(1);
});
