import { findExceededTerms } from './maximum-terms';
import type { AutoFillProblem, Placement } from './problem';
import { findObjections } from '../roster/rule-engine';

/** Gives each vacancy to the eligible person with the fewest bookings. */
export function fillVacancies(
  { month, limits, people, demands }: AutoFillProblem,
  options: { seed: number; getSpentFraction: (moveCount: number) => number },
): Placement[] {
  const candidates = people.map((person, personIndex) => ({ ...person, personIndex }));
  const placements: Placement[] = [];
  for (const [demandIndex, demand] of demands.entries()) {
    if (options.getSpentFraction(placements.length) >= 1) break;
    candidates.sort((left, right) => left.bookings.length - right.bookings.length);
    for (let count = 0; count < demand.headcount; count++) {
      const chosen = candidates.find(
        (person) =>
          findObjections(demand.slot, person, limits).length === 0 &&
          findExceededTerms(demand, person, month).length === 0,
      );
      if (!chosen) break;
      chosen.bookings = [...chosen.bookings, { ...demand.slot, kind: demand.kind }];
      placements.push({ personIndex: chosen.personIndex, demandIndex });
    }
  }
  return placements;
}
