import { type CalendarDate, getToday, toDateTime } from '../time/calendar';

const WARNING_HOUR = 8;
export const FINAL_WARNING_DAYS = 7;
const EXPIRED_DAYS_LEFT = -1;

/** The person's date once it is 08:00 there, and null before. */
export function getWarningDate(now: Date, zone: string): CalendarDate | null {
  return toDateTime(now.toISOString(), zone).hour >= WARNING_HOUR ? getToday(now, zone) : null;
}

interface WarningFacts {
  daysLeft: number;
  warnDays: number;
  /** The days that were left at the last warning about this expiry date, if there was one. */
  warnedDaysLeft: number | null;
}

/** True when a threshold was crossed since the last warning. Crossing several gives one warning. */
export function isWarningDue({ daysLeft, warnDays, warnedDaysLeft }: WarningFacts): boolean {
  return [warnDays, FINAL_WARNING_DAYS, EXPIRED_DAYS_LEFT].some(
    (threshold) => daysLeft <= threshold && threshold < (warnedDaysLeft ?? Infinity),
  );
}
