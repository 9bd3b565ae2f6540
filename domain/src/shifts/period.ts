import {
  getCalendarDate,
  getMinuteStart,
  type Instant,
  MILLISECONDS_PER_HOUR,
  toDateTime,
} from '../time/calendar';
import { formatClockTime } from '../time/format';

export interface Period {
  startAt: Instant;
  endAt: Instant;
}

export const MAX_SHIFT_HOURS = 24;

export function getElapsedHours({ startAt, endAt }: Period): number {
  return (Date.parse(endAt) - Date.parse(startAt)) / MILLISECONDS_PER_HOUR;
}

export function roundToQuarterHour(hours: number): number {
  return Math.round(hours * 4) / 4;
}

/** Elapsed time, so a clock change counts, rounded to a quarter of an hour. */
export function getDurationHours(period: Period): number {
  return roundToQuarterHour(getElapsedHours(period));
}

export function hasStarted({ startAt }: Period, now: Date): boolean {
  return Date.parse(startAt) <= now.getTime();
}

export function hasEnded({ endAt }: Period, now: Date): boolean {
  return Date.parse(endAt) <= now.getTime();
}

/** When a guard is replaced during a shift, the time that they have worked stays theirs. */
export function splitAtCurrentMinute(
  { startAt, endAt }: Period,
  now: Date,
): { worked: Period | null; remaining: Period } {
  const splitAt = getMinuteStart(now);
  const isRunning =
    Date.parse(startAt) < Date.parse(splitAt) && Date.parse(splitAt) < Date.parse(endAt);
  return isRunning
    ? { worked: { startAt, endAt: splitAt }, remaining: { startAt: splitAt, endAt } }
    : { worked: null, remaining: { startAt, endAt } };
}

export function endsOnLaterDay({ startAt, endAt }: Period, zone: string): boolean {
  return getCalendarDate(endAt, zone) > getCalendarDate(startAt, zone);
}

/** Returns the text shown under the end field, or undefined when the period is a valid shift. */
export function findPeriodProblem(period: Period, siteZone: string): string | undefined {
  const elapsedHours = getElapsedHours(period);
  if (elapsedHours <= 0) return 'The end must be after the start';
  if (elapsedHours <= MAX_SHIFT_HOURS) return undefined;

  const limit = `A shift may last at most ${MAX_SHIFT_HOURS} hours`;
  const minutesGained =
    toDateTime(period.startAt, siteZone).offset - toDateTime(period.endAt, siteZone).offset;
  const isCausedByClockChange = elapsedHours - minutesGained / 60 <= MAX_SHIFT_HOURS;
  return isCausedByClockChange
    ? `${limit}, and the clock change makes this one ${formatHours(getDurationHours(period))}`
    : limit;
}

/** "6.5 h" */
export function formatHours(hours: number): string {
  return `${Number(hours.toFixed(2))} h`;
}

/** "18:00–02:00" */
export function formatTimeRange({ startAt, endAt }: Period, zone: string): string {
  return `${formatClockTime(startAt, zone)}–${formatClockTime(endAt, zone)}`;
}
