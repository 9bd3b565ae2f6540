import { groupBy } from '../../collections/group-by';
import type { AutoFillPerson, Demand } from '../problem';
import type { Budget } from '../search/budget';
import type { Shift } from '../search/model';
import { hashToFraction } from '../search/random';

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

function countVacancies(shifts: Shift[]): number {
  return shifts.reduce((total, { headcount }) => total + headcount, 0);
}

/** Yields all `items`, starting `fraction` of the way through them. */
function* rotateItems<Item>(items: Item[], fraction: number): Generator<Item> {
  const startIndex = Math.floor(fraction * items.length);
  for (let offset = 0; offset < items.length; offset++)
    yield items[(startIndex + offset) % items.length] as Item;
}

/** Gives each shift to the candidates who may take it. Sampling keeps a large firm's model linear. */
export function offerShifts(shifts: DemandShift[], candidates: Candidate[], budget: Budget): void {
  const vacancyCount = countVacancies(shifts);
  const countPerVacancy = Math.max(MIN_CANDIDATES_PER_VACANCY, MAX_PAIR_COUNT / vacancyCount);
  const checkBlockers = createBlockerCheck(candidates.length);
  const entriesBySite = groupBy(shifts.entries(), ([, shift]) => shift.demand.siteId);
  const regularsBySite = groupBy(
    candidates.flatMap((candidate) =>
      candidate.person.knownSiteIds.map((siteId) => ({ siteId, candidate })),
    ),
    ({ siteId }) => siteId,
  );

  // A site's samples start anywhere in its own range of the candidates, sized by its share of the
  // work. A small site thus keeps to a few people, and a large one reaches as many as it needs.
  let rangeStart = 0;
  for (const [siteId, entries] of entriesBySite) {
    const rangeSize = countVacancies(entries.map(([, shift]) => shift)) / vacancyCount;
    // Those who know the site are sampled separately, so that the others cannot crowd them out.
    const regulars = regularsBySite.get(siteId)?.map(({ candidate }) => candidate) ?? [];
    for (const [shiftIndex, shift] of entries) {
      budget.poll();
      if (budget.isExhausted()) return;
      const isUnblocked = checkBlockers(shift.demand.slot);
      const fraction = hashToFraction(shiftIndex);
      const pools = [
        rotateItems(regulars, fraction),
        rotateItems(candidates, rangeStart + fraction * rangeSize),
      ];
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
    rangeStart += rangeSize;
  }
}
