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

const planRows = (rows, { answers = {}, people = [LENA], qualifications = [FIRST_AID] } = {}) =>
  planPeople(buildSource(rows, answers), {
    people,
    qualifications,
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

it('renames nobody whose name is written with the last name first', () => {
  expect(planRows(['Name|Email', `VOGT, Lena|${LENA.email}`]).writes.changedPeople).toEqual([]);
});

it.each(['="0099"', "'0099"])('reads the guard ID %s without its text marker', (cell) => {
  expect(planRows(['Email|Guard ID', [LENA.email, cell]]).writes.changedPeople).toEqual([
    { id: 'lena', guardId: '0099' },
  ]);
});

it('warns that a guard ID in a numeric cell may have lost a leading zero', () => {
  const { preview } = planRows(['Name|Email|Guard ID', ['Omar Aziz', 'omar@example.test', 99]]);

  expect(preview.rows[0].warnings).toMatchObject([
    { cell: 'C2', message: expect.stringContaining('leading 0') },
  ]);
});

it.each([
  ['Name|Email|Licence||', '||Type|Issued|Expires'],
  ['Name|Email|Details||', '||Qualification|Issued|Expires'],
])('reads the headings %s over %s', (upperRow, lowerRow) => {
  const { preview } = planRows([
    upperRow,
    lowerRow,
    `Lena Vogt|${LENA.email}|CCTV|2026-01-20|2029-01-19`,
  ]);

  expect(preview.rows).toMatchObject([
    { values: { qualification: 'CCTV', grantedOn: '2026-01-20', validUntil: '2029-01-19' } },
  ]);
});

it('does not take the first person for the headings', () => {
  const { preview } = planRows(['Omar Aziz|omar@example.test', 'Ida Berg|ida@example.test'], {
    answers: { 'column:A': 'fullName', 'column:B': 'email' },
  });

  expect(preview.problems).toEqual([expect.stringContaining('Add a row of headings')]);
});

it('does not take a person whose role is Guard for the headings', () => {
  const { preview } = planRows(['Who|Login|Role', 'Omar Aziz|omar@example.test|Guard']);

  expect(preview.columns.map(({ heading }) => heading)).toEqual(['Who', 'Login', 'Role']);
});

it.each(['Total: 1', 'Total staff|1', 'Total 1 employees'])(
  'passes over the last row %s',
  (totalRow) => {
    expect(planRows(['Name|Phone', 'Lena Vogt|040 555', totalRow]).preview.rows).toHaveLength(1);
  },
);

it('reads a list of qualifications without dates', () => {
  const { writes } = planRows(['Name|Qualifications', 'Lena Vogt|First aid, CCTV; Dog handler']);

  expect(writes.newQualifications.map(({ name }) => name)).toEqual(['CCTV', 'Dog handler']);
});

it('reports several qualifications that share their dates', () => {
  const { preview } = planRows([
    'Name|Qualifications|Expires',
    'Lena Vogt|CCTV; Dog handler|2029-01-19',
  ]);

  expect(listProblems(preview)).toEqual(['B2 Give each qualification with dates a row of its own']);
});

it.each(['Yes', '1017 2233 4455 6677'])('reports %s as the name of a qualification', (text) => {
  expect(listProblems(planRows(['Name|Licence', `Lena Vogt|${text}`]).preview)).toEqual([
    expect.stringContaining(`B2 “${text}” is not the name of a qualification`),
  ]);
});

it('reads None as no qualification', () => {
  expect(planRows(['Name|Licence', 'Lena Vogt|None']).preview.rows[0].action).toBe('unchanged');
});

it('warns that a new qualification without an expiry date never expires', () => {
  const { preview } = planRows([
    'Name|Licence|Issued|Runs out',
    'Lena Vogt|CCTV|2026-01-20|2029-01-19',
  ]);

  expect(preview.rows[0].warnings).toMatchObject([
    { column: 'Valid until', message: 'Not given, so it never expires' },
  ]);
});

it('removes a stored expiry date when the file says never', () => {
  const { writes } = planRows([
    'Name|Licence|Issued|Expires',
    'Lena Vogt|First aid|2025-01-20|never',
  ]);

  expect(writes.changedQualifications).toEqual([{ id: 'first-aid', validUntil: null }]);
});

it('does not grant a withdrawn qualification again, however often a file lists it', () => {
  const row = 'Lena Vogt|First aid|2025-01-20';

  const { writes } = planRows(['Name|Licence|Issued', row, row], {
    qualifications: [{ ...FIRST_AID, withdrawnOn: '2026-01-01' }],
  });

  expect(writes.newQualifications).toEqual([]);
});
