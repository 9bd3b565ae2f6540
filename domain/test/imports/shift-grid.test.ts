import { describe, expect, it } from 'vitest';

import { describeShifts, listOpenQuestions, listProblems, previewShifts } from '../support/imports';

const listHours = ({ rows }) => rows.map(({ values }) => values.hours ?? values.isTimeOff);

const GRID = [
  'Mill, March 2027',
  '|Fri 26|Sat 27|Sun 28|Mon 29|Tue 30|Hours',
  'Lena Vogt|N|n|off|6-10 / 16-19|U|26',
];
const ANSWERS = { site: 'mill', month: '2027-03', 'code:N': '20:00-06:00', 'code:U': 'timeOff' };

it('asks once for its site, its month and each code', () => {
  expect(listOpenQuestions(previewShifts(GRID))).toEqual(['site', 'month', 'code:N', 'code:U']);
});

it('suggests the site and the month in its title', () => {
  expect(previewShifts(GRID).questions.flatMap(({ suggestion }) => suggestion ?? [])).toEqual([
    'mill',
    '2027-03',
  ]);
});

it('gives a row for each shift and each day off', () => {
  expect(listHours(previewShifts(GRID, ANSWERS))).toEqual([10, 9, 4, 3, true]);
});

it('needs no answers when it has full dates, sites and times', () => {
  expect(
    listHours(
      previewShifts(['Name|Site|2027-05-31|2027-06-01|2027-06-02', '0073|Mill|6-14||14-20']),
    ),
  ).toEqual([8, 6]);
});

it.each([
  ['9-5', 'clock:9-5'],
  ['9 to 5', 'clock:9-5'],
  ['2-10', 'clock:2-10'],
  ['8-12 / 1-5', 'clock:1-5'],
])('asks which times %s means, which may use a 12-hour clock', (cell, expectedId) => {
  expect(listOpenQuestions(previewShifts(['Name|1|2', `0073|${cell}|`], ANSWERS))).toEqual([
    expectedId,
  ]);
});

it('reads a split shift on two lines of a cell', () => {
  expect(listHours(previewShifts(['Name|1|2', '0073|06-10\n16-19|'], ANSWERS))).toEqual([4, 3]);
});

it('starts a shift at 2400 when its day ends', () => {
  expect(describeShifts(previewShifts(['Name|1|2', '0073|2400-0800|'], ANSWERS))).toEqual([
    'lena mill 2027-03-02 00:00-08:00',
  ]);
});

it('keeps days that are out of order within their month', () => {
  const { rows } = previewShifts(['27|Name|25|26', 'N|0073|N|'], ANSWERS);

  expect(rows.map(({ values }) => values.date)).toEqual(['2027-03-27', '2027-03-25']);
});

it('ignores a column of comments', () => {
  expect(previewShifts(['Name|1|2|Comments', '0073|N||Often late'], ANSWERS).columns[3].field).toBe(
    'ignore',
  );
});

it('passes over weekdays, totals and a legend', () => {
  const rows = ['Name|1|2|3', '|Mo|Tu|We', 'Lena Vogt|N||', 'Total|1|0|0', 'N = night'];

  expect(listHours(previewShifts(rows, ANSWERS))).toEqual([10]);
});

it('reports a month in which the weekdays do not fit', () => {
  expect(listProblems(previewShifts(GRID, { ...ANSWERS, month: '2027-04' }))).toContain(
    'B3 That month has no such day. Check the month',
  );
});

it.each(['Name', 'Week 2'])('reports a second grid under the first, headed %s', (corner) => {
  const rows = ['Name|1|2|3', 'Lena Vogt|N||', `${corner}|4|5|6`, 'Lena Vogt||N|'];

  expect(listProblems(previewShifts(rows, ANSWERS))).toEqual([
    expect.stringContaining('A3 Another grid starts here'),
  ]);
});

it.each(['Total on duty', 'Total shifts:', 'Headcount', 'Hours'])(
  'passes over a row of sums named %s',
  (label) => {
    expect(listHours(previewShifts(['Name|1|2|3', '0073|N||', `${label}|1|2|3`], ANSWERS))).toEqual(
      [10],
    );
  },
);

it.each([
  ['Name|Site|Mon|Tue|Wed', '||1|2|3'],
  ['||1|2|3', 'Name|Site|Mon|Tue|Wed'],
])('reads the headings %s over %s', (upperRow, lowerRow) => {
  expect(describeShifts(previewShifts([upperRow, lowerRow, '0073|Depot||N|'], ANSWERS))).toEqual([
    'lena depot 2027-03-02 20:00-06:00',
  ]);
});

it('finds its days under a title that holds known headings', () => {
  expect(
    listHours(previewShifts(['Staff|From:|01.03.2027', 'Name|1|2|3', '0073|N||'], ANSWERS)),
  ).toEqual([10]);
});

describe('with several columns for each day', () => {
  it('reads a start and an end', () => {
    const rows = [
      'Name|Mon 1|||Tue 2|||Total',
      '|In|Out|Hrs|In|Out|Hrs|',
      '0073|U|||06:00|14:00|8|8',
    ];

    expect(describeShifts(previewShifts(rows, ANSWERS))).toEqual([
      'lena 2027-03-01 time off',
      'lena mill 2027-03-02 06:00-14:00',
    ]);
  });

  it('asks about a start and a number that may be its hours', () => {
    expect(listOpenQuestions(previewShifts(['Name|1||2|', '0073|06:00|8||'], ANSWERS))).toEqual([
      'code:06:00 | 8',
    ]);
  });

  it('reads a shift in each of them', () => {
    expect(listHours(previewShifts(['Name|1||2|', '0073|06-10|16-19||N'], ANSWERS))).toEqual([
      4, 3, 10,
    ]);
  });
});

describe('with only weekdays as headings', () => {
  const WEEK = ['Week commencing 03/05/2027', 'Name|Mon|Tue|Wed|Sun', '0073|6-14|7-15||N'];
  const WEEK_ANSWERS = { ...ANSWERS, firstDate: '2027-05-03' };

  it('asks for the first date, and suggests the one in its title', () => {
    expect(previewShifts(WEEK, ANSWERS).questions).toContainEqual(
      expect.objectContaining({ id: 'firstDate', suggestion: '2027-05-03', answer: null }),
    );
  });

  it('counts the days from the first date', () => {
    expect(previewShifts(WEEK, WEEK_ANSWERS).rows.map(({ values }) => values.date)).toEqual([
      '2027-05-03',
      '2027-05-04',
      '2027-05-09',
    ]);
  });

  it('asks again when the first date is another weekday', () => {
    expect(listOpenQuestions(previewShifts(WEEK, { ...ANSWERS, firstDate: '2027-05-04' }))).toEqual(
      ['firstDate'],
    );
  });

  it('reports a second week under the first', () => {
    expect(listProblems(previewShifts([...WEEK, ...WEEK], WEEK_ANSWERS))).toEqual([
      expect.stringContaining('A5 Another grid starts here'),
    ]);
  });
});

describe('with subheadings between its people', () => {
  const buildGrid = (first: string, second: string) => [
    'Name|1|2',
    first,
    '0073|N|',
    second,
    '0074|N|',
  ];
  const listSiteIds = ({ rows }) => rows.map(({ values }) => values.siteId);
  const ANSWERS_WITHOUT_SITE = { ...ANSWERS, site: undefined };

  it('puts each shift at the site named above it', () => {
    expect(listSiteIds(previewShifts(buildGrid('MILL', 'Depot:'), ANSWERS_WITHOUT_SITE))).toEqual([
      'mill',
      'depot',
    ]);
  });

  it('asks about a subheading that is no site when another one is', () => {
    expect(listOpenQuestions(previewShifts(buildGrid('Mill', 'Dpot'), ANSWERS))).toEqual([
      'site:dpot',
    ]);
  });

  it('has one site when no subheading names any', () => {
    expect(listSiteIds(previewShifts(buildGrid('Team A', 'Team B'), ANSWERS))).toEqual([
      'mill',
      'mill',
    ]);
  });
});

it.each(['Weds 3', 'Wed 3*', '3 (BH)', 'Wed 3 Mar Bank holiday'])('reads the day %s', (heading) => {
  const { rows } = previewShifts([`Name|Mon 1|Tue 2|${heading}`, '0073|||N'], ANSWERS);

  expect(rows).toMatchObject([{ values: { date: '2027-03-03' } }]);
});

it.each(['Week 1', '3 shifts', 'Total Mar 27'])('reads no day in the heading %s', (heading) => {
  expect(previewShifts([`Name|Mon 1|Tue 2|${heading}`, '0073|||N'], ANSWERS).rows).toEqual([]);
});
