import type { Shift } from '../api/shifts';
import { getCalendarDate, getToday, MILLISECONDS_PER_MINUTE } from '../time/calendar';
import { formatRelativeDay } from '../time/format';

import { hasEnded, hasStarted } from './period';

const COUNTDOWN_MINUTES = 90;

/** "Now", "In 40 min", "Ended", "Today", "Tomorrow" or "Sat 15 May" */
export function describeShiftTiming(
  shift: Pick<Shift, 'state' | 'startAt' | 'endAt'>,
  now: Date,
  zone: string,
): string {
  const day = formatRelativeDay(getCalendarDate(shift.startAt, zone), getToday(now, zone));
  if (shift.state === 'cancelled') return day;
  if (hasEnded(shift, now)) return 'Ended';
  if (hasStarted(shift, now)) return 'Now';
  const minutesToStart = Math.ceil(
    (Date.parse(shift.startAt) - now.getTime()) / MILLISECONDS_PER_MINUTE,
  );
  return minutesToStart <= COUNTDOWN_MINUTES ? `In ${minutesToStart} min` : day;
}
