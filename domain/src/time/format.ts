import {
  type CalendarDate,
  type CalendarMonth,
  type ClockTime,
  countDaysBetween,
  getCalendarDate,
  getToday,
  type Instant,
  toDateTime,
} from './calendar';
import { ALL_WEEKDAYS, type DateRange, type Recurrence } from './day-number';
import { memoizeZoneLookup } from './memoize-zone-lookup';

/** "18:00" */
export const formatClockTime = memoizeZoneLookup((instant: Instant, zone: string): ClockTime =>
  toDateTime(instant, zone).toFormat('HH:mm'),
);

/** "15 May" */
export function formatDayOfMonth(date: CalendarDate): string {
  return toDateTime(date).toFormat('d LLL');
}

/** "Sat 15 May to Fri 21 May" */
export function formatDateRange({ fromDate, untilDate }: DateRange): string {
  return fromDate === untilDate
    ? formatDay(fromDate)
    : `${formatDay(fromDate)} to ${formatDay(untilDate)}`;
}

/** "Sat 15 May" */
export function formatDay(date: CalendarDate): string {
  return toDateTime(date).toFormat('ccc d LLL');
}

/** "15 May 2027" */
export function formatDate(date: CalendarDate): string {
  return toDateTime(date).toFormat('d LLL yyyy');
}

/** "May 2027" */
export function formatMonth(month: CalendarMonth): string {
  return toDateTime(month).toFormat('LLLL yyyy');
}

const dayNameByOffset: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Tomorrow" or "Sat 15 May" */
export function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
  return dayNameByOffset[countDaysBetween(today, date)] ?? formatDay(date);
}

/** "18:00" today, "Sat 15 May 18:00" this year, otherwise "15 May 2026 18:00" */
export function formatTimestamp(instant: Instant, now: Date, zone: string): string {
  const date = getCalendarDate(instant, zone);
  const today = getToday(now, zone);
  const time = formatClockTime(instant, zone);
  if (date === today) return time;
  const isThisYear = toDateTime(date).year === toDateTime(today).year;
  return `${isThisYear ? formatDay(date) : formatDate(date)} ${time}`;
}

export function formatWeekday(weekday: number): string {
  return ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'][weekday - 1] ?? '';
}

/** "Mon, Tue, from 1 May 2027" */
export function formatRecurrence({ weekdays, fromDate, untilDate }: Recurrence): string {
  if (fromDate === untilDate) return formatDay(fromDate);
  const names = ALL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map(formatWeekday);
  const days = names.length === ALL_WEEKDAYS.length ? 'Every day' : names.join(', ');
  return `${days}, from ${formatDate(fromDate)}${untilDate ? ` to ${formatDate(untilDate)}` : ''}`;
}
