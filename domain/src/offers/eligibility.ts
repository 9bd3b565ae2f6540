import type { OwnOffer } from '../api/offers';
import type { PersonFacts, Slot } from '../roster/facts';
import { findBlockers } from '../roster/rule-engine';

/** For a swap, one overlapping shift does not block, as long as it can be given in return. */
export function canReceiveOffer(
  kind: OwnOffer['kind'],
  slot: Slot,
  person: PersonFacts,
  now: Date,
): boolean {
  if (kind !== 'swap') return findBlockers(slot, person).length === 0;

  const returnBooking = person.bookings.find(
    ({ start, end, isDraft }) =>
      !isDraft && start > now.getTime() && start < slot.end && slot.start < end,
  );
  const bookings = person.bookings.filter((booking) => booking !== returnBooking);
  return findBlockers(slot, { ...person, bookings }).length === 0;
}
