import {
  addMonths,
  type CalendarDate,
  type CalendarMonth,
  countDaysBetween,
} from '../time/calendar';
import { getWeekday, toDayNumber } from '../time/day-number';

import { type Cell, toText } from './cells';
import { parseDates, parseMonthName, parseWeekday, splitDateWords } from './dates';

/** Completes a date that has no year. It is a leap year, so that 29 February exists. */
const PLACEHOLDER_YEAR = '2000';
const MAX_GAP_DAYS = 7;

/** Drops a remark after the day, as in "3 (BH)" and "Mon 3 Bank holiday". "3 shifts" is no day. */
function splitHeadingWords(heading: string): string[] {
  const words = splitDateWords(heading.replace(/\([^()\d]*\)|\*/g, ' '));
  const isName = (word: string) => parseWeekday(word) ?? parseMonthName(word);
  const remarkIndex = words.findIndex((word) => !isName(word) && !/\d/.test(word));
  const dayWords = words.slice(0, remarkIndex);
  return remarkIndex > 0 && dayWords.some(isName) ? dayWords : words;
}

/**
 * The endings of the ISO dates that a grid's heading can mean: "-25" for "Mon 25", and both
 * "-04-03" and "-03-04" for "03/04".
 */
function listDateSuffixes(heading: string): string[] {
  const dateText = splitHeadingWords(heading)
    .filter((word) => !parseWeekday(word) && !/^[MTWFS]$/.test(word))
    .join(' ');
  if (/^(?:0?[1-9]|[12]\d|3[01])$/.test(dateText)) return [`-${dateText.padStart(2, '0')}`];
  return [
    ...parseDates(dateText),
    ...parseDates(`${dateText} ${PLACEHOLDER_YEAR}`).map((date) => date.slice('YYYY'.length)),
  ];
}

/** Empty unless two headings name consecutive days, which marks a grid. */
export function findDayColumnIndexes(headings: Cell[]): number[] {
  const daysByColumn = headings.map((heading) =>
    listDateSuffixes(toText(heading)).map((suffix) => Number(suffix.slice(-2))),
  );
  const columnIndexByDay = new Map(
    daysByColumn.flatMap((days, index) => days.map((day) => [day, index])),
  );
  const isGrid = [...columnIndexByDay].some(
    ([day, index]) => (columnIndexByDay.get(day + 1) ?? index) !== index,
  );
  return isGrid ? daysByColumn.flatMap((days, index) => (days.length > 0 ? index : [])) : [];
}

function findDateInMonth(heading: string, month: CalendarMonth): CalendarDate | undefined {
  const suffix = listDateSuffixes(heading).find((candidate) =>
    month.endsWith(candidate.slice(0, -'-DD'.length)),
  );
  return suffix && parseDates(month + suffix.slice(-'-DD'.length))[0];
}

function matchesWeekday(heading: string, date: CalendarDate): boolean {
  const weekday = splitDateWords(heading).map(parseWeekday).find(Boolean);
  return weekday === undefined || weekday === getWeekday(toDayNumber(date));
}

/**
 * The date of each heading, when the first lies in `firstMonth`. It is undefined where that day
 * does not exist or falls on another weekday than the heading says.
 */
export function resolveDayHeadings(
  headings: string[],
  firstMonth: CalendarMonth,
): (CalendarDate | undefined)[] {
  let month = firstMonth;
  let previousDate = '';
  return headings.map((heading) => {
    // The month turns only where the days run on: "1" after "30" does, a left-over "31" does not.
    const dateInNextMonth = findDateInMonth(heading, addMonths(month, 1));
    if (
      dateInNextMonth &&
      previousDate &&
      countDaysBetween(previousDate, dateInNextMonth) <= MAX_GAP_DAYS
    )
      month = addMonths(month, 1);
    const date = findDateInMonth(heading, month);
    if (!date) return undefined;
    previousDate = date;
    return matchesWeekday(heading, date) ? date : undefined;
  });
}
