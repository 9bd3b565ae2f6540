import type { Booking, DaySpan } from '../roster/facts';
import { MILLISECONDS_PER_HOUR } from '../time/calendar';
import { type DayNumber, getWeekday, getWeekNumber } from '../time/day-number';

import type { AutoFillPerson, Demand, ShiftKind, WorkingTerms } from './problem';

export const SATURDAY = 6;

export const TERM_BY_KIND = {
  day: 'maxDayShifts',
  late: 'maxLateShifts',
  night: 'maxNightShifts',
} as const satisfies Record<ShiftKind, keyof WorkingTerms>;

export function includesDay({ firstDay, lastDay }: DaySpan, day: DayNumber): boolean {
  return firstDay <= day && day <= lastDay;
}

export function sumDurations(bookings: readonly Booking[]): number {
  return bookings.reduce((total, { start, end }) => total + end - start, 0);
}

export function countWeekends(bookings: readonly Booking[]): number {
  const weekendBookings = bookings.filter(({ day }) => getWeekday(day) >= SATURDAY);
  return new Set(weekendBookings.map(({ day }) => getWeekNumber(day))).size;
}

/** The maximum terms that `person` would exceed by working `demand` on top of their bookings. */
export function findExceededTerms(
  { slot, kind }: Demand,
  person: AutoFillPerson,
  month: DaySpan,
): (keyof WorkingTerms)[] {
  const bookings = [...person.bookings, { ...slot, kind }];
  const inMonth = bookings.filter(({ day }) => includesDay(month, day));
  const workingDays = new Set(bookings.map(({ day }) => day));
  let runLength = 1;
  for (let day = slot.day - 1; workingDays.has(day); day--) runLength++;
  for (let day = slot.day + 1; workingDays.has(day); day++) runLength++;

  const amounts = [
    ['maxHours', sumDurations(inMonth) / MILLISECONDS_PER_HOUR],
    ['maxWorkingRun', runLength],
    ['maxWeekends', getWeekday(slot.day) >= SATURDAY ? countWeekends(inMonth) : 0],
    [TERM_BY_KIND[kind], inMonth.filter((booking) => booking.kind === kind).length],
  ] as const;
  return amounts
    .filter(([term, amount]) => amount > (person.terms?.[term] ?? Infinity))
    .map(([term]) => term);
}
