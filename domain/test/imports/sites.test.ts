import { expect, it } from 'vitest';

import { planSites } from '../../src/imports/plan-sites';
import { buildSource, listProblems } from '../support/imports';

const MILL = {
  id: 'mill',
  name: 'Mill',
  address: 'Weg 1',
  lat: 48,
  lng: 11,
  timeZone: null,
  requiredQualifications: [],
  instructions: 'Ring twice',
  phone: '',
};

const planRows = (...rows: string[]) =>
  planSites(buildSource(rows), { sites: [MILL], qualificationNames: ['First aid'] });

it.each(['-0.125', '−0,125', '0.125° W'])('reads the longitude %s', (text) => {
  expect(planRows('Name|Longitude', `Mill|${text}`).writes.changedSites).toEqual([
    { id: 'mill', lng: -0.125 },
  ]);
});

it('joins street, postcode and city', () => {
  const { writes } = planRows('Site|Street|ZIP|Town', 'Mill|Ring 2|01067|Dresden');

  expect(writes.changedSites).toEqual([{ id: 'mill', address: 'Ring 2, 01067 Dresden' }]);
});

it("uses the company's spelling of a required qualification", () => {
  const { writes } = planRows('Name|Requires', 'Mill|FIRST-AID, Dog handler');

  expect(writes.changedSites[0].requiredQualifications).toEqual(['First aid', 'Dog handler']);
});

it.each([
  ['Depot|Ring 2||7', 'C2 Required for a new site'],
  ['Depot|Ring 2|535413|7', 'C2 Enter 90 or less'],
  ['Depot|Ring 2|north|7', 'C2 Enter a number'],
  ['Depot|Ring 2|53|54|9|98', 'E2 This row has more values than there are headings'],
])('reports the row %s', (row, expectedProblem) => {
  expect(listProblems(planRows('Name|Address|Lat|Lng', row).preview)).toEqual([
    expect.stringContaining(expectedProblem),
  ]);
});

it('reports a site that is listed twice', () => {
  expect(listProblems(planRows('Name|Address', 'Mill|Weg 1', 'Mill|Weg 1').preview)).toEqual([
    'A3 This site is already in row 2',
  ]);
});

it('names a missing column', () => {
  expect(planRows('Address|Lat', 'Weg 1|48').preview.problems).toEqual([
    expect.stringContaining('No column was read as “Name”'),
  ]);
});
