import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { Budget } from '../../src/auto-fill/search/budget';
import { createQuota } from '../../src/auto-fill/search/model';
import { evaluateRow } from '../../src/auto-fill/search/row';
import { searchRoster } from '../../src/auto-fill/search/search-roster';

vi.setConfig({ testTimeout: 60_000 });

/** One person with hard minimum runs, and on each day an 8-hour day shift and a 10-hour night. */
function buildModel(shiftCosts, { minHours, maxHours, maxWeekends, maxNights }) {
  const dayCount = shiftCosts.length / 2;
  const shifts = shiftCosts.map((_, index) => {
    const [day, kind] = [Math.floor(index / 2), index % 2];
    const [start, duration] = kind === 0 ? [24 * day + 6, 8] : [24 * day + 20, 10];
    return {
      day,
      kind,
      start,
      duration,
      restEnd: start + duration + 11,
      headcount: 1,
      shortageCost: 0,
      surplusCost: 0,
    };
  });
  const person = {
    isBooked: Array(dayCount).fill(false),
    runBefore: 0,
    maxRuns: Array(dayCount).fill(5),
    workRunCosts: [Infinity, Infinity],
    offRunCosts: [Infinity, Infinity],
    duration: createQuota({
      min: minHours,
      max: maxHours,
      shortfallCost: 10_000,
      target: minHours,
    }),
    weekends: createQuota({ max: maxWeekends, target: maxWeekends }),
    kinds: [createQuota({}), createQuota({ max: maxNights })],
    maxWeekDurations: Array(Math.ceil(dayCount / 7)).fill(Infinity),
    shiftIndexes: Int32Array.from(shifts.keys()),
    shiftCosts: Float32Array.from(shiftCosts),
  };
  return {
    dayCount,
    weekOffset: 0,
    shifts,
    people: [person],
    kindChangeCost: 0,
    requiresMinDurations: true,
  };
}

function searchRow(model, planCount, seed = 1) {
  const budget = new Budget((moveCount) => moveCount / (planCount * model.dayCount));
  return searchRoster(model, seed, budget).rows[0];
}

function listAllRows(dayCount) {
  if (dayCount === 0) return [[]];
  const shiftIndex = 2 * (dayCount - 1);
  return listAllRows(dayCount - 1).flatMap((row) => [
    row,
    [...row, shiftIndex],
    [...row, shiftIndex + 1],
  ]);
}

it('finds the cheapest week for one person, as enumeration does', () => {
  const rows = listAllRows(7);
  const costs = fc.array(fc.integer({ min: -9, max: 5 }), { minLength: 14, maxLength: 14 });
  const property = fc.property(
    costs,
    fc.nat(1),
    fc.nat(3),
    (shiftCosts, maxWeekends, maxNights) => {
      // Up to 32 hours, the corridor holds every row.
      const model = buildModel(shiftCosts, { minHours: 24, maxHours: 32, maxWeekends, maxNights });
      const expectedCost = Math.min(
        ...rows.map((row) => evaluateRow(model, model.people[0], row).cost),
      );
      expect(searchRow(model, 200).cost).toBe(expectedCost);
    },
  );
  fc.assert(property, { numRuns: 50 });
});

it.each([1, 2, 3])(
  "reaches a year's minimum although the longest shift is capped (seed %i)",
  (seed) => {
    const shiftCosts = Array.from({ length: 2 * 364 }, (_, index) => -50 * (index % 2));
    const model = buildModel(shiftCosts, {
      minHours: 1950,
      maxHours: 1966,
      maxWeekends: 26,
      maxNights: 46,
    });
    expect(searchRow(model, 25, seed).duration).toBeGreaterThanOrEqual(1950);
  },
);
