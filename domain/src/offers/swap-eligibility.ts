import type { PersonFacts, Slot } from '../roster/facts';
import { findBlockers } from '../roster/rule-engine';

/** One overlapping shift does not block a swap, as long as it can be given in return. */
export function canTakeInSwap(slot: Slot, person: PersonFacts, now: Date): boolean {
  const returnBooking = person.bookings.find(
    ({ start, end, isDraft }) =>
      !isDraft && start > now.getTime() && start < slot.end && slot.start < end,
  );
  const bookings = person.bookings.filter((booking) => booking !== returnBooking);
  return findBlockers(slot, { ...person, bookings }).length === 0;
}
