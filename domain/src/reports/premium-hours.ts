import { buildDailyPeriods, type DailyTimes } from '../shifts/daily-period';
import { getDurationHours, type Period, roundToQuarterHour } from '../shifts/period';
import { MILLISECONDS_PER_HOUR } from '../time/calendar';
import { fromDayNumber, getDayNumber, getWeekday } from '../time/day-number';

export interface PremiumRules {
  zone: string;
  night: DailyTimes;
  holidays: Period[];
}

export interface HourTotals {
  shiftCount: number;
  hours: number;
  nightHours: number;
  sundayHours: number;
  holidayHours: number;
}

export const ZERO_TOTALS: HourTotals = {
  shiftCount: 0,
  hours: 0,
  nightHours: 0,
  sundayHours: 0,
  holidayHours: 0,
};

const SUNDAY = 7;
const WHOLE_DAY = { startTime: '00:00', endTime: '00:00' };

/** Windows may overlap, as two holidays on one day do. Their common time counts once. */
function getHoursWithin(shift: Period, windows: Period[]): number {
  const sortedWindows = [...windows].sort(
    (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt),
  );
  let countedUntil = Date.parse(shift.startAt);
  let total = 0;
  for (const { startAt, endAt } of sortedWindows) {
    const end = Math.min(Date.parse(endAt), Date.parse(shift.endAt));
    total += Math.max(0, end - Math.max(Date.parse(startAt), countedUntil));
    countedUntil = Math.max(countedUntil, end);
  }
  return roundToQuarterHour(total / MILLISECONDS_PER_HOUR);
}

/** One hour can count as night, Sunday and holiday at once. */
export function splitShiftHours(
  shift: Period,
  { zone, night, holidays }: PremiumRules,
): HourTotals {
  const startDay = getDayNumber(Date.parse(shift.startAt), zone);
  const days = [startDay - 1, startDay, startDay + 1, startDay + 2];
  const dates = days.map(fromDayNumber);
  const sundays = days.filter((day) => getWeekday(day) === SUNDAY).map(fromDayNumber);
  return {
    shiftCount: 1,
    hours: getDurationHours(shift),
    nightHours: getHoursWithin(
      shift,
      dates.flatMap((date) => buildDailyPeriods(date, night, zone)),
    ),
    sundayHours: getHoursWithin(
      shift,
      sundays.flatMap((date) => buildDailyPeriods(date, WHOLE_DAY, zone)),
    ),
    holidayHours: getHoursWithin(shift, holidays),
  };
}

export function multiplyTotals(totals: HourTotals, factor: number): HourTotals {
  return {
    shiftCount: totals.shiftCount * factor,
    hours: totals.hours * factor,
    nightHours: totals.nightHours * factor,
    sundayHours: totals.sundayHours * factor,
    holidayHours: totals.holidayHours * factor,
  };
}

export function addTotals(first: HourTotals, second: HourTotals): HourTotals {
  return {
    shiftCount: first.shiftCount + second.shiftCount,
    hours: first.hours + second.hours,
    nightHours: first.nightHours + second.nightHours,
    sundayHours: first.sundayHours + second.sundayHours,
    holidayHours: first.holidayHours + second.holidayHours,
  };
}
