import { formatCount } from '../text/format-count';
import { type CalendarDate, countDaysBetween } from '../time/calendar';
import { formatDate } from '../time/format';

export type TrafficLight = 'valid' | 'expiring' | 'expired';

export interface Expiry {
  expiresOn: CalendarDate | null;
  warnDays: number;
}

export function getTrafficLight(
  { expiresOn, warnDays }: Expiry,
  today: CalendarDate,
): TrafficLight {
  if (expiresOn === null) return 'valid';
  const daysLeft = countDaysBetween(today, expiresOn);
  if (daysLeft < 0) return 'expired';
  return daysLeft <= warnDays ? 'expiring' : 'valid';
}

/** "Expires in 20 days, on 30 May 2027" */
export function describeExpiry({ expiresOn, warnDays }: Expiry, today: CalendarDate): string {
  if (expiresOn === null) return 'No expiry date';
  const daysLeft = countDaysBetween(today, expiresOn);
  if (daysLeft < 0) return `Expired on ${formatDate(expiresOn)}`;
  if (daysLeft === 0) return 'Expires today';
  const countdown = daysLeft <= warnDays ? `in ${formatCount(daysLeft, 'day')}, ` : '';
  return `Expires ${countdown}on ${formatDate(expiresOn)}`;
}
