import type { DaySpan } from '../../roster/facts';
import { type DayNumber, getWeekday } from '../../time/day-number';
import { includesDay, SATURDAY } from '../maximum-terms';
import type { AutoFillPerson, AutoFillProblem } from '../problem';

/** A month's work for one person, bookings included. */
export interface FairShare {
  duration: number;
  nightCount: number;
  weekendCount: number;
}

const DAYS_PER_WEEKEND = 2;

export function listDays({ firstDay, lastDay }: DaySpan): DayNumber[] {
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index);
}

/** Divides the month's work by the days that people are available, so nobody makes up for time off. */
export function createFairShares({ month, people, demands }: AutoFillProblem) {
  const days = listDays(month);
  const countAvailableDays = ({ active, approvedTimeOff }: AutoFillPerson) =>
    days.filter((day) => active && !approvedTimeOff.some((span) => includesDay(span, day))).length;
  const totalDayCount = people.reduce((total, person) => total + countAvailableDays(person), 0);
  const bookedWork = people
    .flatMap(({ bookings }) => bookings)
    .filter(({ day }) => includesDay(month, day))
    .map((booking) => ({ slot: booking, kind: booking.kind, headcount: 1 }));

  const total: FairShare = { duration: 0, nightCount: 0, weekendCount: 0 };
  for (const { slot, kind, headcount } of [...demands, ...bookedWork]) {
    total.duration += headcount * (slot.end - slot.start);
    if (kind === 'night') total.nightCount += headcount;
    if (getWeekday(slot.day) >= SATURDAY) total.weekendCount += headcount / DAYS_PER_WEEKEND;
  }

  return (person: AutoFillPerson): FairShare => {
    const share = countAvailableDays(person) / Math.max(1, totalDayCount);
    return {
      duration: share * total.duration,
      nightCount: share * total.nightCount,
      weekendCount: share * total.weekendCount,
    };
  };
}
