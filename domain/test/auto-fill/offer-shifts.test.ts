import { expect, it } from 'vitest';

import { buildModel } from '../../src/auto-fill/model/build-model';
import { Budget } from '../../src/auto-fill/search/budget';
import { buildDemand, buildPerson, buildProblem } from '../support/auto-fill';

it('offers everybody shifts at a site that needs more people than one sample holds', () => {
  const people = Array.from({ length: 600 }, () => buildPerson());
  const demands = Array.from({ length: 28 * 100 }, (_, index) =>
    buildDemand(index % 28, 5 + Math.floor(index / 28) / 10, 8, { headcount: 4 }),
  );

  const model = buildModel(buildProblem(people, demands), new Budget(() => 0));

  expect(model.people.filter(({ shiftIndexes }) => shiftIndexes.length === 0)).toHaveLength(0);
});
