import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseDates, resolveDateOrder } from '../../src/imports/dates';
import { resolveDayHeadings } from '../../src/imports/day-headings';
import { createQuestionnaire } from '../../src/imports/questions';
import { parseTimeCell, parseTimeRange } from '../../src/imports/times';
import { addDays, getMonthOfDate, toDateTime } from '../../src/time/calendar';
import { fromDayNumber, listDates } from '../../src/time/day-number';

const anyDate = fc.integer({ min: 0, max: 36_000 }).map(fromDayNumber);
const formatAs = (isoValue: string, format: string) => toDateTime(isoValue).toFormat(format);

it.each([
  'yyyy-MM-dd',
  'yyyy/M/d',
  'yyyyMMdd',
  'd LLL yyyy',
  'dd-LLL-yy',
  'cccc, LLLL d, yyyy',
  'yyyy-MM-dd HH:mm:ss',
])('reads any date written as %s in one way', (format) => {
  fc.assert(
    fc.property(anyDate, (date) => {
      expect(parseDates(formatAs(date, format))).toEqual([date]);
    }),
  );
});

it.each([
  ['dd.MM.yyyy', 'dayFirst'],
  ['ccc d/M/yy', 'dayFirst'],
  ['M/d/yyyy h:mm a', 'monthFirst'],
])('reads any date written as %s once the order is %s', (format, order) => {
  fc.assert(
    fc.property(anyDate, (date) => {
      expect(parseDates(formatAs(date, format), order)).toEqual([date]);
    }),
  );
});

it.each([
  ['45658', '2025-01-01'],
  ['3rd May 2027', '2027-05-03'],
  ['1. März 2027', '2027-03-01'],
])('reads %s as %s', (text, expected) => {
  expect(parseDates(text)).toEqual([expected]);
});

it.each(['2027-02-30', '13/13/2027', 'May 2027', '1/2/3', '12345', 'soon'])(
  'reads no date in %s',
  (text) => {
    expect(parseDates(text)).toEqual([]);
  },
);

it.each([
  [['03/04/2027', '25/04/2027'], 'dayFirst'],
  [['03/04/2027', '04/25/2027'], 'monthFirst'],
])('takes the order that %j prove', (texts, expected) => {
  expect(resolveDateOrder(texts, createQuestionnaire({}))).toBe(expected);
});

it.each([[['03/04/2027']], [['03/04/2027', '25/04/2027', '04/25/2027']]])(
  'asks for the order of %j',
  (texts) => {
    const questionnaire = createQuestionnaire({});

    resolveDateOrder(texts, questionnaire);

    expect(questionnaire.listQuestions()).toMatchObject([{ id: 'dateOrder', answer: null }]);
  },
);

it('reads any minute alike as 12-hour text and as the fraction of a day', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1439 }), (minutes) => {
      const time = toDateTime('2027-01-01').plus({ minutes });
      const expected = time.toFormat('HH:mm');

      expect(
        [time.toFormat('h:mm a'), minutes / 1440].map((cell) => parseTimeCell(cell).time),
      ).toEqual([expected, expected]);
    }),
  );
});

it.each(['22-6', '2200–0600', '22.00 - 06.00', '10 pm to 6 am'])('reads the range %s', (text) => {
  expect(parseTimeRange(text)).toMatchObject({ startTime: '22:00', endTime: '06:00' });
});

it.each(['2-10pm', '9am-5'])('reads no range in %s, where only one time says am or pm', (text) => {
  expect(parseTimeRange(text)).toBeUndefined();
});

it.each(['d', 'ccc d', 'dd.MM.', 'M/d', 'd LLL'])(
  'follows day headings written as %s across months',
  (format) => {
    fc.assert(
      fc.property(anyDate, (fromDate) => {
        const dates = listDates({ fromDate, untilDate: addDays(fromDate, 34) });

        expect(
          resolveDayHeadings(
            dates.map((date) => formatAs(date, format)),
            getMonthOfDate(fromDate),
          ),
        ).toEqual(dates);
      }),
      { numRuns: 40 },
    );
  },
);

it('gives no date for a column 31 in a month of 30 days', () => {
  expect(resolveDayHeadings(['30', '31'], '2027-06')).toEqual(['2027-06-30', undefined]);
});
