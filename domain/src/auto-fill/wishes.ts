import type { Wish } from '../api/preferences';
import type { CalendarDate } from '../time/calendar';
import { recursOn, toDayNumber } from '../time/day-number';

import type { AutoFillPerson, DayWish } from './problem';

export function toDayWishes(wish: Wish, dates: CalendarDate[]): DayWish[] {
  return dates
    .filter((date) => recursOn(wish, date))
    .map((date) => ({ day: toDayNumber(date), kind: wish.kind, wantsToWork: wish.wantsToWork }));
}

export function isWishMet(
  { day, kind, wantsToWork }: DayWish,
  { bookings }: AutoFillPerson,
): boolean {
  return (
    wantsToWork ===
    bookings.some((booking) => booking.day === day && (kind === null || kind === booking.kind))
  );
}
