import { expect, it } from 'vitest';

import { findReleasedVacancies } from '../../src/absences/released-vacancies';
import { buildPeriod } from '../support/periods';

const buildVacancy = (id: string, start: string, end: string) => ({
  id,
  ...buildPeriod('2027-05-15', start, end),
});

it('ignores an earlier vacancy that only got another id', () => {
  const released = buildVacancy('second', '18:00', '02:00');
  const before = [buildVacancy('second', '22:00', '02:00')];
  const after = [released, buildVacancy('first', '22:00', '02:00')];

  expect(findReleasedVacancies(released, before, after)).toEqual([released]);
});

it('ignores a new vacancy outside the released period', () => {
  const released = buildVacancy('second', '19:00', '20:00');
  const after = [buildVacancy('first', '06:00', '08:00'), released];

  expect(findReleasedVacancies(released, [], after)).toEqual([released]);
});
