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
  expect(planRows('Name|Latitude|Longitude', `Mill|48|${text}`).writes.changedSites).toEqual([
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
  ['Depot||53|7', 'B2 Required for a new site'],
  ['Mill|Weg 1||7', 'C2 Give both latitude and longitude'],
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

it('passes over ruled lines and rows that hold only a running number', () => {
  expect(planRows('No.|Name', '===|===', '1|Mill', '2|').preview.rows).toMatchObject([{ row: 3 }]);
});

it('reads a site named Total', () => {
  expect(planRows('Name|Address|Lat|Lng', 'Total|Ring 2|53|7').writes.newSites).toHaveLength(1);
});

it.each(['None', 'no', 'keine'])('reads %s as no required qualification', (text) => {
  expect(planRows('Name|Requires', `Mill|${text}`).writes.changedSites).toEqual([]);
});

it('does not repeat a city that the address ends with', () => {
  const { writes } = planRows('Site|Address|ZIP|Town', 'Mill|Ring 2, 01067 Dresden|01067|Dresden');

  expect(writes.changedSites).toEqual([{ id: 'mill', address: 'Ring 2, 01067 Dresden' }]);
});
