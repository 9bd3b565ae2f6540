import {
  addDays,
  addMonths,
  type CalendarDate,
  getDayRange,
  getMonthOfDate,
  getToday,
  type InstantRange,
  MILLISECONDS_PER_DAY,
} from './calendar';
import { memoizeZoneLookup } from './memoize-zone-lookup';

/** Days since 1970-01-01. The roster's rules count in these, because they run millions of times. */
export type DayNumber = number;

export function toDayNumber(date: CalendarDate): DayNumber {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(day: DayNumber): CalendarDate {
  return new Date(day * MILLISECONDS_PER_DAY).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

// Day 0 was a Thursday.
const DAYS_SINCE_MONDAY_AT_EPOCH = 3;

/** Weeks start on Monday. */
export function getWeekNumber(day: DayNumber): number {
  return Math.floor((day + DAYS_SINCE_MONDAY_AT_EPOCH) / 7);
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(day: DayNumber): number {
  return day + DAYS_SINCE_MONDAY_AT_EPOCH - 7 * getWeekNumber(day) + 1;
}

/** Both dates are included. */
export interface DateRange {
  fromDate: CalendarDate;
  untilDate: CalendarDate;
}

export function listDates({ fromDate, untilDate }: DateRange): CalendarDate[] {
  const firstDay = toDayNumber(fromDate);
  return Array.from({ length: toDayNumber(untilDate) - firstDay + 1 }, (_, index) =>
    fromDayNumber(firstDay + index),
  );
}

export function toInstantRange({ fromDate, untilDate }: DateRange, zone: string): InstantRange {
  return { from: getDayRange(fromDate, zone).from, to: getDayRange(untilDate, zone).to };
}

/** The day on which `time`, in epoch milliseconds, falls in `zone`. */
export const getDayNumber = memoizeZoneLookup((time: number, zone: string) =>
  toDayNumber(getToday(new Date(time), zone)),
);

export function getWeekDates(date: CalendarDate): DateRange {
  const fromDate = addDays(date, 1 - getWeekday(toDayNumber(date)));
  return { fromDate, untilDate: addDays(fromDate, 6) };
}

/** Takes a month, or any day in it. */
export function getMonthDates(monthOrDate: string): DateRange {
  const month = getMonthOfDate(monthOrDate);
  return { fromDate: `${month}-01`, untilDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Some weekdays, from one date and optionally until another. */
export interface Recurrence {
  weekdays: number[];
  fromDate: CalendarDate;
  untilDate?: CalendarDate | null;
}

export function recursOn(
  { weekdays, fromDate, untilDate }: Recurrence,
  date: CalendarDate,
): boolean {
  return (
    fromDate <= date &&
    date <= (untilDate ?? date) &&
    weekdays.includes(getWeekday(toDayNumber(date)))
  );
}
