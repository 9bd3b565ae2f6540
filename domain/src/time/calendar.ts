import { DateTime } from 'luxon';

/** ISO 8601 with an offset. */
export type Instant = string;
/** `YYYY-MM-DD`. Dates stay strings, which compare correctly and carry no time zone. */
export type CalendarDate = string;
/** `YYYY-MM`. */
export type CalendarMonth = string;
/** `HH:mm`, 24-hour. */
export type ClockTime = string;

/** `from` is inclusive and `to` exclusive. */
export interface InstantRange {
  from: Instant;
  to: Instant;
}

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_HOUR = 60 * MILLISECONDS_PER_MINUTE;
export const MILLISECONDS_PER_DAY = 24 * MILLISECONDS_PER_HOUR;

/**
 * Reads an instant, date or month in `zone`. With en-US, luxon takes day and month names from its
 * own tables and not from Intl, whose `formatToParts` is unreliable on Hermes.
 */
export function toDateTime(isoValue: string, zone = 'utc'): DateTime {
  return DateTime.fromISO(isoValue, { zone, locale: 'en-US' });
}

export function toInstant(dateTime: DateTime): Instant {
  return dateTime.toJSDate().toISOString();
}

export function getCalendarDate(instant: Instant, zone: string): CalendarDate {
  return toDateTime(instant, zone).toFormat('yyyy-MM-dd');
}

export function getToday(now: Date, zone: string): CalendarDate {
  return getCalendarDate(now.toISOString(), zone);
}

export function getMonthOfDate(date: CalendarDate): CalendarMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addMilliseconds(time: Date | Instant, milliseconds: number): Instant {
  return new Date(new Date(time).getTime() + milliseconds).toISOString();
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return toDateTime(date).plus({ days }).toFormat('yyyy-MM-dd');
}

export function addMonths(month: CalendarMonth, months: number): CalendarMonth {
  return toDateTime(month).plus({ months }).toFormat('yyyy-MM');
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

export function getDayRange(date: CalendarDate, zone: string): InstantRange {
  return {
    from: toInstant(toDateTime(date, zone)),
    to: toInstant(toDateTime(addDays(date, 1), zone)),
  };
}

export function getMonthRange(month: CalendarMonth, zone: string): InstantRange {
  return {
    from: toInstant(toDateTime(month, zone)),
    to: toInstant(toDateTime(addMonths(month, 1), zone)),
  };
}

export function getMinuteStart(now: Date, minuteOffset = 0): Instant {
  const minute = Math.floor(now.getTime() / MILLISECONDS_PER_MINUTE) + minuteOffset;
  return new Date(minute * MILLISECONDS_PER_MINUTE).toISOString();
}
