import { buildDailyPeriods, type DailyTimes } from '../shifts/daily-period';
import type { Period } from '../shifts/period';
import { type CalendarDate, countDaysBetween } from '../time/calendar';
import { type DateRange, listDates } from '../time/day-number';

export const DAY_OFF = '-';

interface Crew {
  pattern: string;
  /** The crew starts its pattern this many days after the cycle starts. */
  offset: number;
}

interface RotationPlan extends DateRange {
  cycleStartDate: CalendarDate;
  times: Record<string, DailyTimes>;
}

export function getShiftLetter({ pattern, offset }: Crew, dayOfCycle: number): string {
  return pattern.at((dayOfCycle - offset) % pattern.length) ?? DAY_OFF;
}

export function listShiftLetters(crews: Crew[]): string[] {
  return [...new Set(crews.map(({ pattern }) => pattern).join(''))].filter(
    (letter) => letter !== DAY_OFF,
  );
}

export function listCrewPeriods(crew: Crew, plan: RotationPlan, siteZone: string): Period[] {
  return listDates(plan).flatMap((date) => {
    const times = plan.times[getShiftLetter(crew, countDaysBetween(plan.cycleStartDate, date))];
    return times ? buildDailyPeriods(date, times, siteZone) : [];
  });
}
