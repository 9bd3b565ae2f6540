import { countDaysBetween, MILLISECONDS_PER_DAY } from '../time/calendar';

import { limits } from './limits';
import { calendarDate, clockTime, instant, integer } from './primitives';
import { list, nonEmpty, refineField, type Shape } from './shape';

export const periodFields = { startAt: instant, endAt: instant };
export const dailyTimeFields = { startTime: clockTime, endTime: clockTime };

/** 1 is Monday and 7 is Sunday. */
export const weekdays = nonEmpty(list(integer(1, 7), 7));

/** Both dates are included. */
export const dateRangeFields = { fromDate: calendarDate, untilDate: calendarDate };

export function withDateRange<Value extends { fromDate?: string; untilDate?: string | null }>(
  shape: Shape<Value>,
  maxDays: number = limits.planDays,
): Shape<Value> {
  return refineField(shape, 'untilDate', ({ fromDate, untilDate }) => {
    if (!fromDate || !untilDate) return undefined;
    if (untilDate < fromDate) return 'Must not be before the first day';
    return countDaysBetween(fromDate, untilDate) >= maxDays
      ? `Choose at most ${maxDays} days`
      : undefined;
  });
}

export function withInstantRange<Value extends { from: string; to?: string }>(
  shape: Shape<Value>,
  maxDays: number = limits.rangeDays,
): Shape<Value> {
  return refineField(shape, 'to', ({ from, to }) => {
    if (to === undefined) return undefined;
    const rangeDays = (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
    if (rangeDays < 0) return 'Must not be before "from"';
    return rangeDays > maxDays ? `Ask for at most ${maxDays} days` : undefined;
  });
}
