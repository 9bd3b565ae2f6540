import {
  addDays,
  addMonths,
  type CalendarDate,
  type CalendarMonth,
  getMonthOfDate,
} from '../time/calendar';
import { formatDate, formatMonth } from '../time/format';

import { parseDates, parseMonthName, resolveDateOrder, splitDateWords } from './dates';
import { resolveDayHeadings } from './day-headings';
import type { Table } from './table';
import { findNextWeekday, parseWeekdayHeading, resolveWeekdayHeadings } from './weekday-headings';

// A question offers this many months or weeks to either side of today. Any other may be sent.
const OFFERED_MONTH_RADIUS = 12;
const OFFERED_WEEK_RADIUS = 26;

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

function listDatesInTitle(title: string): CalendarDate[] {
  const words = splitDateWords(title);
  return words.flatMap((_, index) => parseDates(words.slice(index, index + 3).join(' ')));
}

function askFirstDate(
  { title, questionnaire }: Table,
  weekdayHeading: string,
  today: CalendarDate,
) {
  const isValidDate = (text: string) =>
    parseDates(text)[0] === text && findNextWeekday(weekdayHeading, text) === text;
  const suggestion = listDatesInTitle(title).find(isValidDate);
  const dates = Array.from({ length: 2 * OFFERED_WEEK_RADIUS + 1 }, (_, index) =>
    findNextWeekday(weekdayHeading, addDays(today, 7 * (index - OFFERED_WEEK_RADIUS))),
  );
  if (suggestion && !dates.includes(suggestion)) dates.unshift(suggestion);
  return questionnaire.askQuestion(
    {
      id: 'firstDate',
      type: 'choice',
      text: `Which date is the first day, “${weekdayHeading}”?`,
      options: dates.map((date) => ({ value: date, label: formatDate(date) })),
      suggestion,
    },
    isValidDate,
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
  const [firstHeading = ''] = headings;
  if (parseWeekdayHeading(firstHeading)) {
    const firstDate = askFirstDate(table, firstHeading, today);
    return firstDate === undefined ? undefined : resolveWeekdayHeadings(headings, firstDate);
  }
  const month = askMonth(table, firstHeading, today);
  return month === undefined ? undefined : resolveDayHeadings(headings, month);
}
