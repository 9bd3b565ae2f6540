import { addMonths, type CalendarDate, type CalendarMonth, getMonthOfDate } from '../time/calendar';
import { formatMonth } from '../time/format';

import { parseDates, parseMonthName, resolveDateOrder } from './dates';
import { resolveDayHeadings } from './day-headings';
import type { Table } from './table';

/** The question offers this many months to either side of today. Any other may be sent. */
const OFFERED_MONTH_RADIUS = 12;

function isCalendarMonth(text: string): boolean {
  return parseDates(`${text}-01`)[0] === `${text}-01`;
}

function findMonthInTitle(title: string): CalendarMonth | undefined {
  return [...title.matchAll(/(?<!\p{L})(\p{L}{3,9})[ .,-]{1,3}(\d{4})\b/gu)]
    .map(
      ([, name = '', year = '']) => `${year}-${String(parseMonthName(name) ?? 0).padStart(2, '0')}`,
    )
    .find(isCalendarMonth);
}

function askMonth({ title, questionnaire }: Table, firstHeading: string, today: CalendarDate) {
  const suggestion = findMonthInTitle(title);
  const months = Array.from({ length: 2 * OFFERED_MONTH_RADIUS + 1 }, (_, index) =>
    addMonths(getMonthOfDate(today), index - OFFERED_MONTH_RADIUS),
  );
  if (suggestion && !months.includes(suggestion)) months.unshift(suggestion);
  return questionnaire.askQuestion(
    {
      id: 'month',
      type: 'month',
      text: `In which month is the first day, “${firstHeading}”?`,
      options: months.map((month) => ({ value: month, label: formatMonth(month) })),
      suggestion,
    },
    isCalendarMonth,
  );
}

/** The date of each of a grid's day `headings`, or undefined while a question is open. */
export function resolveGridDates(
  table: Table,
  headings: string[],
  today: CalendarDate,
): (CalendarDate | undefined)[] | undefined {
  if (headings.every((heading) => parseDates(heading).length > 0)) {
    const order = resolveDateOrder(headings, table.questionnaire);
    const candidates = headings.map((heading) => parseDates(heading, order));
    return candidates.some((dates) => dates.length > 1)
      ? undefined
      : candidates.map(([date]) => date);
  }
  const month = askMonth(table, headings[0] ?? '', today);
  return month === undefined ? undefined : resolveDayHeadings(headings, month);
}
