import type { Shift } from '../api/shifts';
import type { Site } from '../api/sites';
import { groupBy } from '../collections/group-by';
import { type CalendarDate, getCalendarDate, getToday } from '../time/calendar';

import { getDurationHours, hasEnded, hasStarted } from './period';

// Every function here expects shifts ordered by start, as the API returns them.

export interface ScheduleDay {
  date: CalendarDate;
  shifts: Shift[];
  hours: number;
}

export interface SiteTotal {
  site: Site;
  shiftCount: number;
  hours: number;
}

export interface MonthSummary {
  days: ScheduleDay[];
  sites: SiteTotal[];
  shiftCount: number;
  hours: number;
}

function isScheduled(shift: Shift): boolean {
  return shift.state !== 'cancelled';
}

function isRunning(shift: Shift, now: Date): boolean {
  return isScheduled(shift) && hasStarted(shift, now) && !hasEnded(shift, now);
}

/** Shifts that start today, and last night's until it ends. */
export function selectTodayShifts(shifts: Shift[], now: Date, zone: string): Shift[] {
  const today = getToday(now, zone);
  return shifts.filter(
    (shift) => isRunning(shift, now) || getCalendarDate(shift.startAt, zone) === today,
  );
}

export function findNextShift(shifts: Shift[], now: Date): Shift | undefined {
  return shifts.find((shift) => isScheduled(shift) && !hasStarted(shift, now));
}

/** Rounds each shift before adding, so that the total equals the sum of the rows shown. */
function sumHours(shifts: Shift[]): number {
  return shifts.filter(isScheduled).reduce((total, shift) => total + getDurationHours(shift), 0);
}

export function summarizeMonth(shifts: Shift[], zone: string): MonthSummary {
  const scheduledShifts = shifts.filter(isScheduled);
  const days = [...groupBy(shifts, (shift) => getCalendarDate(shift.startAt, zone))].map(
    ([date, dayShifts]) => ({ date, shifts: dayShifts, hours: sumHours(dayShifts) }),
  );
  const sites = [...groupBy(scheduledShifts, (shift) => shift.siteId)].map(([, siteShifts]) => ({
    site: siteShifts[0].site,
    shiftCount: siteShifts.length,
    hours: sumHours(siteShifts),
  }));
  sites.sort((first, second) => second.hours - first.hours);
  return { days, sites, shiftCount: scheduledShifts.length, hours: sumHours(shifts) };
}
