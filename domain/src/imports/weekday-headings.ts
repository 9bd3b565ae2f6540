import type { CalendarDate } from '../time/calendar';
import { fromDayNumber, getWeekday, toDayNumber } from '../time/day-number';

import { parseWeekday } from './dates';

const DAYS_PER_WEEK = 7;

/** Reads a heading that is only a weekday, such as "Mon" or "Mo.". 1 is Monday. */
export function parseWeekdayHeading(heading: string): number | undefined {
  return parseWeekday(heading.replace('.', ''));
}

/** Empty unless two headings name consecutive weekdays, which marks a grid. */
export function findWeekdayColumnIndexes(headings: string[]): number[] {
  const weekdayByColumn = headings.map(parseWeekdayHeading);
  const weekdays = new Set(weekdayByColumn);
  const isGrid = [...weekdays].some((weekday) => weekday && weekdays.has(weekday + 1));
  return isGrid ? weekdayByColumn.flatMap((weekday, index) => (weekday ? index : [])) : [];
}

/** The first date from `fromDate` on that has the weekday in `heading`. */
export function findNextWeekday(heading: string, fromDate: CalendarDate): CalendarDate {
  const day = toDayNumber(fromDate);
  const dayCount = (parseWeekdayHeading(heading) ?? 0) - getWeekday(day) + DAYS_PER_WEEK;
  return fromDayNumber(day + (dayCount % DAYS_PER_WEEK));
}

export function resolveWeekdayHeadings(
  headings: string[],
  firstDate: CalendarDate,
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (const heading of headings) dates.push(findNextWeekday(heading, dates.at(-1) ?? firstDate));
  return dates;
}
