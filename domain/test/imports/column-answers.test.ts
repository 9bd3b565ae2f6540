import { expect, it } from 'vitest';

import { findStaleColumnAnswers } from '../../src/imports/column-answers';

const buildColumns = (...headings: string[]) =>
  headings.map((heading, index) => ({ letter: 'ABC'[index], heading }));

const ANSWERS = { dateOrder: 'dayFirst', 'column:B': 'phone' };
const EARLIER_COLUMNS = buildColumns('Name', 'Reach on');

it('finds the answer for a letter that an inserted column has taken', () => {
  const columns = buildColumns('Name', 'Email', 'Reach on');

  expect(findStaleColumnAnswers(ANSWERS, EARLIER_COLUMNS, columns)).toEqual(['column:B']);
});

it('finds none when a column is appended', () => {
  const columns = buildColumns('Name', 'Reach on', 'Email');

  expect(findStaleColumnAnswers(ANSWERS, EARLIER_COLUMNS, columns)).toEqual([]);
});
