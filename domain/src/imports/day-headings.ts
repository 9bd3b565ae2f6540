import { addMonths, type CalendarDate, type CalendarMonth } from '../time/calendar';
import { getWeekday, toDayNumber } from '../time/day-number';
import { type Cell, toText } from './cells';
import { parseDates, parseWeekday, splitDateWords } from './dates';

/** Completes a date that has no year. It is a leap year, so that 29 February exists. */
const PLACEHOLDER_YEAR = '2000';

/**
 * The endings of the ISO dates that a grid's heading can mean: "-25" for "Mon 25", and both
 * "-04-03" and "-03-04" for "03/04".
 */
function listDateSuffixes(heading: string): string[] {
  const dateText = splitDateWords(heading)
    .filter((word) => !parseWeekday(word) && !/^[MTWFS]$/.test(word))
    .join(' ');
  if (/^(?:0?[1-9]|[12]\d|3[01])$/.test(dateText)) return [`-${dateText.padStart(2, '0')}`];
  return [
    ...parseDates(dateText),
    ...parseDates(`${dateText} ${PLACEHOLDER_YEAR}`).map((date) => date.slice('YYYY'.length)),
  ];
}

/** Empty unless two neighbouring headings name consecutive days, which marks a grid. */
export function findDayColumnIndexes(headings: Cell[]): number[] {
  const daysByColumn = headings.map((heading) =>
    listDateSuffixes(toText(heading)).map((suffix) => Number(suffix.slice(-2))),
  );
  const isGrid = daysByColumn.some((days, index) =>
    days.some((day) => daysByColumn[index + 1]?.includes(day + 1)),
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
    let date = findDateInMonth(heading, month);
    if (!date || date < previousDate) {
      const nextMonth = addMonths(month, 1);
      date = findDateInMonth(heading, nextMonth);
      // A column "31" after "30" is left over from a longer month, and does not start the next.
      if (!date || date.slice(-2) >= previousDate.slice(-2)) return undefined;
      month = nextMonth;
    }
    previousDate = date;
    return matchesWeekday(heading, date) ? date : undefined;
  });
}
