import { formatHours } from '../shifts/period';
import { MILLISECONDS_PER_HOUR } from '../time/calendar';
import { type DayNumber, getWeekNumber } from '../time/day-number';

import type { Booking, PersonFacts, Slot, WorkLimits } from './facts';

// Limits are compared with unrounded time. Only the messages are rounded.

export function checkRest(
  slot: Slot,
  { bookings }: PersonFacts,
  { minRestHours }: WorkLimits,
): string[] {
  let restBefore = Infinity;
  let restAfter = Infinity;
  for (const { start, end } of bookings) {
    if (end <= slot.start)
      restBefore = Math.min(restBefore, (slot.start - end) / MILLISECONDS_PER_HOUR);
    if (start >= slot.end)
      restAfter = Math.min(restAfter, (start - slot.end) / MILLISECONDS_PER_HOUR);
  }

  const objections = [];
  if (restBefore < minRestHours)
    objections.push(
      `Only ${formatHours(restBefore)} of rest before (minimum ${formatHours(minRestHours)})`,
    );
  if (restAfter < minRestHours)
    objections.push(
      `Only ${formatHours(restAfter)} of rest after (minimum ${formatHours(minRestHours)})`,
    );
  return objections;
}

export function sumWeekHours(bookings: readonly Booking[], dayInWeek: DayNumber): number {
  const week = getWeekNumber(dayInWeek);
  let total = 0;
  for (const { start, end, day } of bookings) {
    if (getWeekNumber(day) === week) total += end - start;
  }
  return total / MILLISECONDS_PER_HOUR;
}

export function checkWeekHours(
  slot: Slot,
  { bookings }: PersonFacts,
  { maxWeekHours }: WorkLimits,
): string[] {
  const hours = sumWeekHours([...bookings, slot], slot.day);
  return hours > maxWeekHours
    ? [`${formatHours(hours)} in that week (limit ${formatHours(maxWeekHours)})`]
    : [];
}

function countConsecutiveDays(slot: Slot, bookings: readonly Booking[]): number {
  const workingDays = new Set(bookings.map(({ day }) => day));
  let firstDay = slot.day;
  let lastDay = slot.day;
  while (workingDays.has(firstDay - 1)) firstDay--;
  while (workingDays.has(lastDay + 1)) lastDay++;
  return lastDay - firstDay + 1;
}

export function checkConsecutiveDays(
  slot: Slot,
  { bookings }: PersonFacts,
  { maxConsecutiveDays }: WorkLimits,
): string[] {
  // The nearby bookings decide the rule. Only the message needs the length of the whole run.
  const nearbyBookings = bookings.filter(
    ({ day }) => Math.abs(day - slot.day) <= maxConsecutiveDays,
  );
  return countConsecutiveDays(slot, nearbyBookings) > maxConsecutiveDays
    ? [`${countConsecutiveDays(slot, bookings)} days in a row (limit ${maxConsecutiveDays})`]
    : [];
}
