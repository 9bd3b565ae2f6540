import { type CalendarDate, getToday, MILLISECONDS_PER_DAY } from './calendar';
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

/** The day on which `time`, in epoch milliseconds, falls in `zone`. */
export const getDayNumber = memoizeZoneLookup((time: number, zone: string) =>
  toDayNumber(getToday(new Date(time), zone)),
);
