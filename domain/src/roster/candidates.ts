import type { Candidate } from '../api/vacancies';

import type { PersonFacts, Slot, WorkLimits } from './facts';
import { findBlockers, findWarnings } from './rule-engine';
import { sumWeekHours } from './warning-rules';

type Person = PersonFacts & Pick<Candidate, 'id' | 'fullName' | 'phone' | 'dutyStatus'>;

function assessPerson(
  slot: Slot,
  person: Person,
  limits: WorkLimits,
  knowsSite: boolean,
): Candidate {
  const { id, fullName, phone, dutyStatus } = person;
  const blockers = findBlockers(slot, person);
  const eligible = blockers.length === 0;
  const reasons = (eligible ? findWarnings(slot, person, limits) : blockers).map(
    ({ message }) => message,
  );
  return {
    id,
    userId: id,
    fullName,
    phone,
    dutyStatus,
    eligible,
    reasons,
    knowsSite,
    weekHours: sumWeekHours(person.bookings, slot.day),
  };
}

/** Best first: qualified and free, then rested, then knowing the site, then with the fewest hours. */
export function rankCandidates(
  slot: Slot,
  people: Person[],
  limits: WorkLimits,
  idsKnowingSite: Set<string>,
): Candidate[] {
  return people
    .map((person) => assessPerson(slot, person, limits, idsKnowingSite.has(person.id)))
    .sort(
      (first, second) =>
        Number(second.eligible) - Number(first.eligible) ||
        first.reasons.length - second.reasons.length ||
        Number(second.knowsSite) - Number(first.knowsSite) ||
        first.weekHours - second.weekHours,
    );
}
