import type { Objection } from '../api/roster';

import { checkAccount, checkOverlap, checkQualifications, checkTimeOff } from './blocking-rules';
import type { PersonFacts, Slot, WorkLimits } from './facts';
import { checkConsecutiveDays, checkRest, checkWeekHours } from './warning-rules';

/** A shift that breaks one of these is never saved. Each code is also the API's error code. */
const blockingRules = [
  { code: 'shift_overlap', check: checkOverlap },
  { code: 'user_disabled', check: checkAccount },
  { code: 'time_off', check: checkTimeOff },
  { code: 'qualification_missing', check: checkQualifications },
] as const;

/** A manager may overrule these. */
const warningRules = [
  { code: 'short_rest', check: checkRest },
  { code: 'week_hours', check: checkWeekHours },
  { code: 'consecutive_days', check: checkConsecutiveDays },
] as const;

export function findBlockers(slot: Slot, person: PersonFacts) {
  return blockingRules.flatMap(({ code, check }) =>
    check(slot, person).map((message) => ({ code, message, isBlocking: true })),
  );
}

export function findWarnings(slot: Slot, person: PersonFacts, limits: WorkLimits): Objection[] {
  return warningRules.flatMap(({ code, check }) =>
    check(slot, person, limits).map((message) => ({ code, message, isBlocking: false })),
  );
}

/** Everything that speaks against `person` working `slot`, blockers first. */
export function findObjections(slot: Slot, person: PersonFacts, limits: WorkLimits): Objection[] {
  return [...findBlockers(slot, person), ...findWarnings(slot, person, limits)];
}

/** The person as the rules must see them when `slot` is already one of their bookings. */
export function omitBooking(person: PersonFacts, slot: Slot): PersonFacts {
  return { ...person, bookings: person.bookings.filter(({ start }) => start !== slot.start) };
}
