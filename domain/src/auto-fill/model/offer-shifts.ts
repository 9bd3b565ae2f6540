import { groupBy } from '../../collections/group-by';
import type { AutoFillPerson, Demand } from '../problem';
import type { Budget } from '../search/budget';
import type { Shift } from '../search/model';

import { createBlockerCheck } from './eligibility';

/** Past this many pairs of a person and a shift, each shift is offered to a sample of people. */
const MAX_PAIR_COUNT = 500_000;
const MIN_CANDIDATES_PER_VACANCY = 20;

export interface DemandShift extends Shift {
  demand: Demand;
  demandIndex: number;
  siteIndex: number;
}

export interface Candidate {
  person: AutoFillPerson;
  personIndex: number;
  fitsSchedule: (shift: Shift) => boolean;
  /** Filled by `offerShifts`, in no order. */
  shiftIndexes: number[];
}

function rotateItems<Item>(items: Item[], fraction: number): Item[] {
  const startIndex = Math.floor(fraction * items.length);
  return items.slice(startIndex).concat(items.slice(0, startIndex));
}

/** Gives each shift to the candidates who may take it. Sampling keeps a large firm's model linear. */
export function offerShifts(shifts: DemandShift[], candidates: Candidate[], budget: Budget): void {
  const vacancyCount = shifts.reduce((total, { headcount }) => total + headcount, 0);
  const countPerVacancy = Math.max(MIN_CANDIDATES_PER_VACANCY, MAX_PAIR_COUNT / vacancyCount);
  const checkBlockers = createBlockerCheck(candidates.length);
  const entriesBySite = groupBy(shifts.entries(), ([, shift]) => shift.demand.siteId);
  const regularsBySite = groupBy(
    candidates.flatMap((candidate) =>
      candidate.person.knownSiteIds.map((siteId) => ({ siteId, candidate })),
    ),
    ({ siteId }) => siteId,
  );

  for (const [position, [siteId, entries]] of [...entriesBySite].entries()) {
    // Those who know the site are sampled separately, so that the others cannot crowd them out.
    const regulars = regularsBySite.get(siteId)?.map(({ candidate }) => candidate) ?? [];
    const pools = [regulars, rotateItems(candidates, position / entriesBySite.size)];
    for (const [shiftIndex, shift] of entries) {
      budget.poll();
      if (budget.isExhausted()) return;
      const isUnblocked = checkBlockers(shift.demand.slot);
      for (const pool of pools) {
        let remainingCount = countPerVacancy * shift.headcount;
        for (const { person, personIndex, fitsSchedule, shiftIndexes } of pool) {
          if (shiftIndexes.at(-1) === shiftIndex) continue;
          if (!isUnblocked(person, personIndex) || !fitsSchedule(shift)) continue;
          shiftIndexes.push(shiftIndex);
          if (--remainingCount <= 0) break;
        }
      }
    }
  }
}
