import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildModel } from '../../src/auto-fill/model/build-model';
import { Budget } from '../../src/auto-fill/search/budget';
import { evaluateRow } from '../../src/auto-fill/search/row';
import {
  fillWithinMoves,
  findViolations,
  listPlacedDemands,
  problemArbitrary,
  toBooking,
} from '../support/auto-fill';

const TIMEOUT = { timeout: 60_000 };

it('accepts a row exactly when the rule engine and the maximum terms do', TIMEOUT, () => {
  const property = fc.property(problemArbitrary, (problem) => {
    const model = buildModel(problem, new Budget(() => 0));
    // The row grows while it stays legal, so that each refusal is close to a limit.
    let accepted = [];
    for (const demand of problem.demands) {
      const taken = [...problem.people[0].bookings, ...accepted.map(({ slot }) => slot)];
      if (taken.some(({ day }) => day === demand.slot.day)) continue;
      const demands = [...accepted, demand];
      const shiftIndexes = model.shifts.flatMap((shift, index) =>
        demands.includes(shift.demand) ? [index] : [],
      );
      const isLegal = findViolations(problem, problem.people[0], demands).length === 0;

      expect(Number.isFinite(evaluateRow(model, model.people[0], shiftIndexes).cost)).toBe(isLegal);
      if (isLegal) accepted = demands;
    }
  });
  fc.assert(property, { numRuns: 600 });
});

it('breaks no rule, wherever the budget ends', TIMEOUT, () => {
  const property = fc.property(
    problemArbitrary,
    fc.integer({ min: 1, max: 2000 }),
    (problem, moveCount) => {
      const placements = fillWithinMoves(problem, moveCount);
      problem.people.forEach((person, index) => {
        const demands = listPlacedDemands(problem, placements, index);
        expect(findViolations(problem, person, demands)).toEqual([]);
      });
    },
  );
  fc.assert(property);
});

it('exceeds no headcount, wherever the budget ends', TIMEOUT, () => {
  const property = fc.property(
    problemArbitrary,
    fc.integer({ min: 1, max: 2000 }),
    (problem, moveCount) => {
      const crowded = { ...problem, people: [...problem.people, ...problem.people] };
      const placements = fillWithinMoves(crowded, moveCount);
      problem.demands.forEach(({ headcount }, index) => {
        const placed = placements.filter(({ demandIndex }) => demandIndex === index);
        expect(placed.length).toBeLessThanOrEqual(headcount);
      });
    },
  );
  fc.assert(property);
});

it('leaves no vacancy that somebody with a free day could take', TIMEOUT, () => {
  const property = fc.property(problemArbitrary, (problem) => {
    const placements = fillWithinMoves(problem, 2000);
    const vacancies = problem.demands.filter(
      ({ headcount }, index) =>
        placements.filter(({ demandIndex }) => demandIndex === index).length < headcount,
    );
    problem.people.forEach((person, personIndex) => {
      const demands = listPlacedDemands(problem, placements, personIndex);
      const workingDays = [...person.bookings, ...demands.map(toBooking)].map(({ day }) => day);
      for (const vacancy of vacancies.filter(({ slot }) => !workingDays.includes(slot.day))) {
        expect(findViolations(problem, person, [...demands, vacancy])).not.toEqual([]);
      }
    });
  });
  fc.assert(property, { endOnFailure: true });
});
