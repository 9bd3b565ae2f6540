import fc from 'fast-check';
import { expect, it } from 'vitest';

import { planPeople } from '../../src/imports/plan-people';
import { buildSource, listOpenQuestions, listProblems } from '../support/imports';

const LENA = {
  id: 'lena',
  email: 'lena@example.test',
  fullName: 'Lena Vogt',
  guardId: '0073',
  phone: '',
  address: '',
  emergencyContact: '',
};
const NAMESAKE = { ...LENA, id: 'namesake', email: 'vogt@example.test', guardId: '' };
const FIRST_AID = {
  id: 'first-aid',
  email: LENA.email,
  name: 'First aid',
  grantedOn: '2025-01-20',
  validUntil: '2027-01-19',
  withdrawnOn: null,
};

const planRows = (rows, { answers = {}, people = [LENA] } = {}) =>
  planPeople(buildSource(rows, answers), {
    people,
    qualifications: [FIRST_AID],
    today: '2027-05-10',
  });

it('reads the same values in any column order, heading case and distance from the top', () => {
  const columns = [
    ['Surname', 'Aziz'],
    ['First name', 'Omar'],
    ['E-mail address', ' Omar@Example.test'],
    ['Badge No.', '007'],
    ['Shoe size', '44'],
  ];
  const anyOrder = fc.shuffledSubarray(columns, { minLength: columns.length });

  fc.assert(
    fc.property(
      anyOrder,
      fc.boolean(),
      fc.array(fc.constantFrom('', 'Staff list', 'Name|Hanse Ltd')),
      (ordered, isUpperCase, titles) => {
        const headings = ordered.map(([heading]) =>
          isUpperCase ? heading.toUpperCase() : heading,
        );

        const { preview } = planRows([...titles, headings, '', ordered.map(([, value]) => value)]);

        expect(preview.rows).toMatchObject([
          {
            row: titles.length + 3,
            action: 'new',
            values: { fullName: 'Omar Aziz', email: 'omar@example.test', guardId: '007' },
          },
        ]);
      },
    ),
  );
});

it('reads a column as the field that the answers give it', () => {
  const { writes } = planRows(['Email|Phone|Radio', 'lena@example.test|111|222'], {
    answers: { 'column:C': 'phone' },
  });

  expect(writes.changedPeople).toEqual([{ id: 'lena', phone: '222' }]);
});

it('makes one person of several rows with one email', () => {
  const { writes } = planRows([
    'Name|Email|Qualification',
    'Omar Aziz|omar@example.test|First aid',
    '|omar@example.test|Dog handler',
  ]);

  expect([writes.newPeople.length, writes.newQualifications.length]).toEqual([1, 2]);
});

it('reports two names for one email', () => {
  const { preview } = planRows([
    'Name|Email',
    'Omar Aziz|office@example.test',
    'Ida Berg|office@example.test',
  ]);

  expect(listProblems(preview)).toEqual(['A3 An earlier row with the same email has “Omar Aziz”']);
});

it.each([1234567890123450, '1,23457E+15'])(
  'reports the lost digits of the licence number %s',
  (guardId) => {
    const { preview } = planRows(['Email|Licence number', [LENA.email, guardId]]);

    expect(listProblems(preview)).toEqual([expect.stringMatching(/^B2 .* last digit/)]);
  },
);

it('keeps the leading zeros of a stored guard ID that the file has lost', () => {
  expect(planRows(['Email|Guard ID', [LENA.email, 73]]).preview.rows[0].action).toBe('unchanged');
});

it('adds a renewal beside the stored qualification', () => {
  const { writes } = planRows([
    'Name|Qualification|Issued|Expires',
    'Vogt, Lena|first-aid|2027-01-20|2029-01-19',
  ]);

  expect(writes).toMatchObject({
    newQualifications: [{ email: LENA.email, grantedOn: '2027-01-20' }],
    changedQualifications: [],
  });
});

it('corrects the expiry of a qualification with the same grant date', () => {
  const { writes } = planRows([
    'Guard ID|Qualification|Issued|Expires',
    '0073|First aid|2025-01-20|2028-01-19',
  ]);

  expect(writes).toMatchObject({
    newQualifications: [],
    changedQualifications: [{ id: 'first-aid', validUntil: '2028-01-19' }],
  });
});

it('warns that a qualification without a grant date counts from today', () => {
  const { preview } = planRows(['Name|Qualification|Expires', 'Lena Vogt|Dog handler|2029-01-19']);

  expect(preview.rows[0].warnings).toMatchObject([
    { message: 'Not given, so it counts from 10 May 2027' },
  ]);
});

it('reports an expiry before the grant', () => {
  const { preview } = planRows([
    'Name|Qualification|Issued|Expires',
    'Lena Vogt|First aid|2027-01-20|2026-01-19',
  ]);

  expect(listProblems(preview)).toEqual(['D2 Must not be before the date it was granted']);
});

it('asks which qualification unnamed dates are for', () => {
  expect(listOpenQuestions(planRows(['Name|Expires', 'Lena Vogt|2029-01-19']).preview)).toEqual([
    'qualification',
  ]);
});

it('asks which of two people with one name is meant', () => {
  const { preview } = planRows(['Name|Phone', 'Lena Vogt|040 555'], { people: [LENA, NAMESAKE] });

  expect(listOpenQuestions(preview)).toEqual(['person:lena vogt']);
});

it('changes the namesake whom the answer names', () => {
  const { writes } = planRows(['Name|Phone', 'Lena Vogt|040 555'], {
    people: [LENA, NAMESAKE],
    answers: { 'person:lena vogt': 'namesake' },
  });

  expect(writes.changedPeople).toEqual([{ id: 'namesake', phone: '040 555' }]);
});

it.each([
  ['Omar Aziz|0073', 'B2 This is the guard ID of Lena Vogt'],
  ['Lena Vogt|0099', 'B2 Lena Vogt has 0073. Add the email, to show who is meant'],
])('reports that name and guard ID disagree in %s', (row, expectedProblem) => {
  expect(listProblems(planRows(['Name|Guard ID', row]).preview)).toEqual([expectedProblem]);
});
