import { groupBy } from '../../collections/group-by';
import { getWeekday } from '../../time/day-number';
import { type AutoFillProblem, SHIFT_KINDS } from '../problem';
import type { Budget } from '../search/budget';
import { compareShifts, type Model } from '../search/model';
import { hashToFraction } from '../search/random';

import { COSTS } from './costs';
import { createScheduleCheck, getRestEnd } from './eligibility';
import { createFairShares, listDays } from './fair-shares';
import { type Candidate, type DemandShift, offerShifts } from './offer-shifts';
import { toPersonRules } from './person-rules';

interface DemandModel extends Model {
  shifts: DemandShift[];
}

/** V8 boxes the difference of two doubles even if it is whole, which slows the search's loops. */
const toSmallInteger = Math.round;

function listShifts({ demands, month, limits }: AutoFillProblem): DemandShift[] {
  const siteIds = [...new Set(demands.map(({ siteId }) => siteId))];
  const siteIndexes = new Map(siteIds.map((siteId, index) => [siteId, index]));
  return demands
    .map((demand, demandIndex) => ({
      day: toSmallInteger(demand.slot.day - month.firstDay),
      start: demand.slot.start,
      restEnd: getRestEnd(demand.slot.end, limits),
      duration: toSmallInteger(demand.slot.end - demand.slot.start),
      kind: SHIFT_KINDS.indexOf(demand.kind),
      headcount: demand.headcount,
      shortageCost: COSTS.vacancy,
      surplusCost: Infinity,
      demand,
      demandIndex,
      siteIndex: siteIndexes.get(demand.siteId) ?? 0,
    }))
    .sort(compareShifts);
}

function priceOfferedShifts(
  { person, personIndex, shiftIndexes }: Candidate,
  shifts: DemandShift[],
) {
  const knownSiteIds = new Set(person.knownSiteIds);
  const wishesByDay = groupBy(person.wishes, ({ day }) => day);
  const sortedIndexes = new Int32Array(shiftIndexes).sort();
  const shiftCosts = new Float32Array(sortedIndexes.length);
  sortedIndexes.forEach((shiftIndex, position) => {
    const shift = shifts[shiftIndex];
    if (!shift) throw new RangeError(`shiftIndex ${shiftIndex} is not in shifts`);
    const { slot, kind, siteId } = shift.demand;
    let cost = COSTS.siteAffinity * hashToFraction((personIndex << 16) ^ shift.siteIndex);
    if (!knownSiteIds.has(siteId)) cost += COSTS.unknownSite;
    for (const wish of wishesByDay.get(slot.day) ?? []) {
      if ((wish.kind ?? kind) === kind)
        cost += wish.wantsToWork ? -COSTS.unmetWish : COSTS.unmetWish;
    }
    shiftCosts[position] = cost;
  });
  return { shiftIndexes: sortedIndexes, shiftCosts };
}

/** Translates `problem` for the search. Null if `budget` runs out first. */
export function buildModel(problem: AutoFillProblem, budget: Budget): DemandModel | null {
  const { month } = problem;
  const shifts = listShifts(problem);
  const totalDuration = shifts.reduce((total, { duration }) => total + duration, 0);
  const averageDuration = shifts.length > 0 ? totalDuration / shifts.length : 1;
  const getFairShare = createFairShares(problem);

  const candidates = budget.mapUntilExhausted(problem.people, (person, personIndex) => {
    const rules = toPersonRules(person, problem, getFairShare(person), averageDuration);
    const fitsSchedule = createScheduleCheck(person, rules, problem);
    return { person, personIndex, rules, fitsSchedule, shiftIndexes: [] };
  });
  offerShifts(shifts, candidates, budget);
  const people = budget.mapUntilExhausted(candidates, (candidate) => {
    const { shiftIndexes, shiftCosts } = priceOfferedShifts(candidate, shifts);
    return { shiftIndexes, shiftCosts, ...candidate.rules };
  });
  if (budget.isExhausted()) return null;
  return {
    dayCount: listDays(month).length,
    weekOffset: getWeekday(month.firstDay) - 1,
    shifts,
    people,
    kindChangeCost: COSTS.kindChange,
    requiresMinDurations: false,
  };
}
