import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readShifts } from '../../src/imports/read-shifts';
import { buildSource, listOpenQuestions, listProblems } from '../support/imports';

const directory = {
  people: [
    {
      id: 'lena',
      fullName: 'Lena Vogt',
      email: 'lena@example.test',
      guardId: '0073',
      role: 'employee',
    },
    {
      id: 'maria',
      fullName: 'Maria Keller',
      email: 'maria@example.test',
      guardId: '',
      role: 'manager',
    },
  ],
  sites: [{ id: 'mill', name: 'Mill', address: 'Weg 1', timeZone: null }],
  companyZone: 'Europe/Berlin',
  today: '2027-05-10',
};

const previewRows = (rows, answers?) => readShifts(buildSource(rows, answers), directory).preview;
const listHours = ({ rows }) => rows.map(({ values }) => values.hours ?? values.isTimeOff);

describe('a list', () => {
  const HEADER = 'Employee|Site|Date|Start|End';

  it.each([
    [HEADER, 'Vogt, Lena|MILL|27.03.2027|10 pm|6 am'],
    ['Badge|Location|Day|Date|Time', '73|Mill|Sat|2027-03-27|2200-0600'],
    ['Email|Site|From|To', 'Lena@example.test|Mill|2027-03-27 22:00|2027-03-28T06:00:00'],
  ])('reads the night of the clock change under %s', (header, row) => {
    expect(previewRows([header, row]).rows).toMatchObject([
      {
        problems: [],
        values: { userId: 'lena', siteId: 'mill', startAt: '2027-03-27T21:00:00.000Z', hours: 7 },
      },
    ]);
  });

  it.each([
    ['Omar|Mill|2027-05-20|6|14', 'A2 Nobody matches “Omar”'],
    ['Maria Keller|Mill|2027-05-20|6|14', 'A2 Managers have no shifts'],
    ['0073|Pier|2027-05-20|6|14', 'B2 No site matches “Pier”'],
    ['0073|Mill|2027-02-30|6|14', 'C2 “2027-02-30” is not a date'],
    ['0073|Mill|2027-05-20|25:00|14', 'D2 “25:00” is not a time'],
    ['0073|Mill|2027-03-28|02:30|14', 'D2 02:30 does not exist'],
    ['0073|Mill|2027-10-30|8|8', 'the clock change makes this one 25 h'],
    [
      '0073|Mill|2027-05-20|8|2027-05-22 16:00',
      'E2 The end must be after the start, by at most 24',
    ],
  ])('reports the row %s', (row, expectedProblem) => {
    expect(listProblems(previewRows([HEADER, row]))).toEqual([
      expect.stringContaining(expectedProblem),
    ]);
  });

  it('warns that 9 to 5 is read as ending the next morning', () => {
    expect(previewRows([HEADER, '0073|Mill|2027-05-20|9:00|5:00']).rows[0].warnings).toMatchObject([
      { message: expect.stringContaining('05:00 the next morning') },
    ]);
  });

  it('asks which 02:30 is meant when the clocks go back', () => {
    expect(listOpenQuestions(previewRows([HEADER, '0073|Mill|2027-10-30|22:00|02:30']))).toEqual([
      'time:2027-10-31 02:30',
    ]);
  });

  it('turns every row into either a shift or a problem', () => {
    const anyRow = fc.tuple(
      fc.constantFrom('0073', 'Omar'),
      ...['Mill', '2027-05-20', '6', '14'].map((validCell) =>
        fc.oneof(fc.constant(validCell), fc.constant(validCell), fc.string(), fc.double()),
      ),
    );

    fc.assert(
      fc.property(fc.array(anyRow, { minLength: 1 }), (rows) => {
        const { preview, roster } = readShifts(buildSource([HEADER, ...rows]), directory);

        expect(
          roster.shifts.length + preview.rows.filter(({ action }) => action === 'problem').length,
        ).toBe(rows.length);
      }),
    );
  });
});

describe('a grid', () => {
  const GRID = [
    'Mill, March 2027',
    '|Fri 26|Sat 27|Sun 28|Mon 29|Tue 30|Hours',
    'Lena Vogt|N|n|off|6-10 / 16-19|U|26',
  ];
  const ANSWERS = { site: 'mill', month: '2027-03', 'code:N': '20:00-06:00', 'code:U': 'timeOff' };

  it('asks once for its site, its month and each code', () => {
    expect(listOpenQuestions(previewRows(GRID))).toEqual(['site', 'month', 'code:N', 'code:U']);
  });

  it('suggests the site and the month in its title', () => {
    expect(previewRows(GRID).questions.flatMap(({ suggestion }) => suggestion ?? [])).toEqual([
      'mill',
      '2027-03',
    ]);
  });

  it('gives a row for each shift and each day off', () => {
    expect(listHours(previewRows(GRID, ANSWERS))).toEqual([10, 9, 4, 3, true]);
  });

  it('needs no answers when it has full dates, sites and times', () => {
    expect(
      listHours(
        previewRows(['Name|Site|2027-05-31|2027-06-01|2027-06-02', '0073|Mill|6-14||14-20']),
      ),
    ).toEqual([8, 6]);
  });

  it('asks what 9-5 means, which may be 8 or 20 hours', () => {
    expect(listOpenQuestions(previewRows(['Name|1|2', '0073|9-5|'], ANSWERS))).toEqual([
      'code:9-5',
    ]);
  });

  it('keeps days that are out of order within their month', () => {
    const { rows } = previewRows(['27|Name|25|26', 'N|0073|N|'], ANSWERS);

    expect(rows.map(({ values }) => values.date)).toEqual(['2027-03-27', '2027-03-25']);
  });

  it('ignores a column of comments', () => {
    expect(previewRows(['Name|1|2|Comments', '0073|N||Often late'], ANSWERS).columns[3].field).toBe(
      'ignore',
    );
  });

  it('passes over weekdays, totals and a legend', () => {
    const rows = ['Name|1|2|3', '|Mo|Tu|We', 'Lena Vogt|N||', 'Total|1|0|0', 'N = night'];

    expect(listHours(previewRows(rows, ANSWERS))).toEqual([10]);
  });

  it('reports a month in which the weekdays do not fit', () => {
    expect(listProblems(previewRows(GRID, { ...ANSWERS, month: '2027-04' }))).toContain(
      'B3 That month has no such day. Check the month',
    );
  });

  it.each(['Name', 'Week 2'])('reports a second grid under the first, headed %s', (corner) => {
    const rows = ['Name|1|2|3', 'Lena Vogt|N||', `${corner}|4|5|6`, 'Lena Vogt||N|'];

    expect(listProblems(previewRows(rows, ANSWERS))).toEqual([
      expect.stringContaining('A3 Another grid starts here'),
    ]);
  });
});
