import fc from 'fast-check';
import { expect, it } from 'vitest';

import { readShifts } from '../../src/imports/read-shifts';
import {
  buildSource,
  describeShifts,
  listOpenQuestions,
  listProblems,
  previewShifts,
  SHIFT_DIRECTORY,
} from '../support/imports';

const HEADER = 'Employee|Site|Date|Start|End';

it.each([
  [HEADER, 'Vogt, Lena|MILL|27.03.2027|10 pm|6 am'],
  ['Badge|Location|Day|Date|Time', '73|Mill|Sat|2027-03-27|2200-0600'],
  ['Email|Site|From|To', 'Lena@example.test|Mill|2027-03-27 22:00|2027-03-28T06:00:00'],
])('reads the night of the clock change under %s', (header, row) => {
  expect(previewShifts([header, row]).rows).toMatchObject([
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
  ['0073|Mill|2027-05-20|2027-05-21 00:30|8:30', 'C2 The start is on 21 May 2027'],
  ['0073|Mill|2027-10-30|08:00|08:00', 'the clock change makes this one 25 h'],
  ['0073|Mill|2027-05-20|8|2027-05-22 16:00', 'E2 The end must be after the start, by at most 24'],
])('reports the row %s', (row, expectedProblem) => {
  expect(listProblems(previewShifts([HEADER, row]))).toEqual([
    expect.stringContaining(expectedProblem),
  ]);
});

it.each([
  ['9:00|5:00', ['09:00-05:00', '09:00-17:00', '21:00-05:00']],
  ['2|10', ['02:00-10:00', '14:00-22:00']],
  ['2|10 pm', ['02:00-22:00', '14:00-22:00']],
  ['9am|5', ['09:00-05:00', '09:00-17:00']],
])('asks which times %s means, which may use a 12-hour clock', (times, expectedOptions) => {
  const { questions } = previewShifts([HEADER, `0073|Mill|2027-05-20|${times}`]);

  expect(questions.flatMap(({ options }) => options.map(({ value }) => value))).toEqual(
    expectedOptions,
  );
});

it('takes the answer about a 12-hour clock', () => {
  const preview = previewShifts([HEADER, '0073|Mill|2027-05-20|9|5'], {
    'clock:9-5': '09:00-17:00',
  });

  expect(describeShifts(preview)).toEqual(['lena mill 2027-05-20 09:00-17:00']);
});

it.each(['6|12', '9|5 pm', '10 pm|6', '02:00|10:00', '10:00|10:00'])(
  'asks nothing about the times %s',
  (times) => {
    expect(previewShifts([HEADER, `0073|Mill|2027-05-20|${times}`]).questions).toEqual([]);
  },
);

it('asks nothing about an early start in a file that uses the 24-hour clock', () => {
  const rows = [HEADER, '0073|Mill|2027-05-20|4:00|12:00', '0074|Mill|2027-05-20|12:00|20:00'];

  expect(previewShifts(rows).questions).toEqual([]);
});

it('starts a shift at 24:00 when its date ends', () => {
  expect(describeShifts(previewShifts([HEADER, '0073|Mill|2027-05-20|24:00|08:00']))).toEqual([
    'lena mill 2027-05-21 00:00-08:00',
  ]);
});

it('reports a guard ID that belongs to somebody other than the named person', () => {
  const rows = ['Staff no.|Name|Site|Date|Time', '73|Ida Berg|Mill|2027-05-20|6-14'];

  expect(listProblems(previewShifts(rows))).toEqual([
    'A2 This belongs to Lena Vogt, but the row names Ida Berg',
  ]);
});

it('accepts another spelling of the name beside a guard ID', () => {
  const rows = ['Staff no.|Name|Site|Date|Time', '73|L. Vogt|Mill|2027-05-20|6-14'];

  expect(listProblems(previewShifts(rows))).toEqual([]);
});

it('does not take a row with many small numbers for the days of a grid', () => {
  const rows = [
    'No.|Name|Site|Date|Start|End|Hours|Break',
    '1|Lena Vogt|Mill|2027-05-07|6|14|8|30',
  ];

  expect(describeShifts(previewShifts(rows))).toEqual(['lena mill 2027-05-07 06:00-14:00']);
});

it('reads headings that take two rows', () => {
  const rows = ['Name|Site|Date|Time|', '|||From|To', '0073|Mill|2027-05-20|6|14'];

  expect(describeShifts(previewShifts(rows))).toEqual(['lena mill 2027-05-20 06:00-14:00']);
});

it('asks which 02:30 is meant when the clocks go back', () => {
  expect(listOpenQuestions(previewShifts([HEADER, '0073|Mill|2027-10-30|22:00|02:30']))).toEqual([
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
      const { preview, roster } = readShifts(buildSource([HEADER, ...rows]), SHIFT_DIRECTORY);

      expect(
        roster.shifts.length + preview.rows.filter(({ action }) => action === 'problem').length,
      ).toBe(rows.length);
    }),
  );
});
