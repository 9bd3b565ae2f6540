import { type CalendarDate, type ClockTime, toDateTime, toInstant } from '../time/calendar';
import { type DateRange, fromDayNumber, getDayNumber, toDayNumber } from '../time/day-number';
import { formatClockTime } from '../time/format';
import { memoizeZoneLookup } from '../time/memoize-zone-lookup';

import { getElapsedHours, MAX_SHIFT_HOURS, type Period } from './period';

/** An end at or before the start means the next day. */
export interface DailyTimes {
  startTime: ClockTime;
  endTime: ClockTime;
}

// A time that the clocks skip moves forward with them, and one that they repeat is the first.
const resolveWallClock = memoizeZoneLookup((wallClock: string, zone: string) => {
  const dateTime = toDateTime(wallClock, zone);
  return dateTime.getPossibleOffsets().map(toInstant).sort()[0] ?? toInstant(dateTime);
});

/**
 * The shifts that keep `times` on the wall clock on `date`. That is one, except that a clock change
 * can split a 24-hour shift in two, or swallow one that lies within the skipped hour.
 */
export function buildDailyPeriods(
  date: CalendarDate,
  { startTime, endTime }: DailyTimes,
  zone: string,
): Period[] {
  const endDate = endTime <= startTime ? fromDayNumber(toDayNumber(date) + 1) : date;
  const startAt = resolveWallClock(`${date}T${startTime}`, zone);
  const endAt = resolveWallClock(`${endDate}T${endTime}`, zone);

  const hours = getElapsedHours({ startAt, endAt });
  if (hours <= 0) return [];
  if (hours <= MAX_SHIFT_HOURS) return [{ startAt, endAt }];
  const splitAt = toInstant(toDateTime(startAt).plus({ hours: MAX_SHIFT_HOURS / 2 }));
  return [
    { startAt, endAt: splitAt },
    { startAt: splitAt, endAt },
  ];
}

export function getDailyTimes({ startAt, endAt }: Period, zone: string): DailyTimes {
  return { startTime: formatClockTime(startAt, zone), endTime: formatClockTime(endAt, zone) };
}

export function getStartDate({ startAt }: Period, zone: string): CalendarDate {
  return fromDayNumber(getDayNumber(Date.parse(startAt), zone));
}

/** The same wall-clock times, `dayCount` days later. */
export function shiftByDays(period: Period, dayCount: number, zone: string): Period[] {
  const date = fromDayNumber(getDayNumber(Date.parse(period.startAt), zone) + dayCount);
  return buildDailyPeriods(date, getDailyTimes(period, zone), zone);
}

export function touchesDates(
  period: Period,
  { fromDate, untilDate }: DateRange,
  zone: string,
): boolean {
  const lastDate = fromDayNumber(getDayNumber(Date.parse(period.endAt) - 1, zone));
  return getStartDate(period, zone) <= untilDate && fromDate <= lastDate;
}
