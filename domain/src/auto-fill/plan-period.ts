import type { AutoFillSummary } from '../api/auto-fill';
import { limits } from '../api/limits';
import { groupBy } from '../collections/group-by';
import { type Booking, type DaySpan, toDaySpan, type WorkLimits } from '../roster/facts';
import type { Assignment } from '../shifts/assignment';
import { roundToQuarterHour } from '../shifts/period';
import { getMonthOfDate, MILLISECONDS_PER_HOUR } from '../time/calendar';
import { fromDayNumber, getMonthDates } from '../time/day-number';

import { explainVacancy } from './explain-vacancy';
import { fillVacancies } from './fill-vacancies';
import { includesDay } from './maximum-terms';
import type { AutoFillPerson, Demand } from './problem';
import { isWishMet } from './wishes';

type NamedPerson = AutoFillPerson & { id: string; fullName: string };
type NamedDemand = Demand & { siteName: string; zone: string };

export interface PeriodProblem {
  period: DaySpan;
  limits: WorkLimits;
  people: NamedPerson[];
  /** Ordered by start. */
  demands: NamedDemand[];
  seed: number;
}

const toPeriod = ({ start, end }: Booking) => ({
  startAt: new Date(start).toISOString(),
  endAt: new Date(end).toISOString(),
});

/**
 * Terms count per calendar month, so each month is filled in turn. `startBudget` takes the month's
 * share of the demands, and returns the `getSpentFraction` of its search.
 */
export function planPeriod(
  problem: PeriodProblem,
  startBudget: (share: number) => (moveCount: number) => number,
): { assignments: Assignment[]; summary: AutoFillSummary } {
  const people = problem.people.map((person) => ({ ...person, bookings: [...person.bookings] }));
  const openDemands = problem.demands.map((demand) => ({ ...demand }));
  const assignments: Assignment[] = [];

  for (const [month, demands] of groupBy(openDemands, ({ slot }) =>
    getMonthOfDate(fromDayNumber(slot.day)),
  )) {
    const monthProblem = {
      month: toDaySpan(getMonthDates(month)),
      limits: problem.limits,
      people,
      demands,
    };

    for (const { personIndex, demandIndex } of fillVacancies(monthProblem, {
      seed: problem.seed,
      getSpentFraction: startBudget(demands.length / openDemands.length),
    })) {
      const [person, demand] = [people[personIndex], demands[demandIndex]];
      if (!person || !demand)
        throw new RangeError(`No person ${personIndex} or demand ${demandIndex}`);
      person.bookings.push({ ...demand.slot, kind: demand.kind });
      demand.headcount--;
      assignments.push({
        userId: person.id,
        siteId: demand.siteId,
        notes: '',
        ...toPeriod(demand.slot),
      });
    }
  }
  return { assignments, summary: summarizePlan(problem, people, openDemands) };
}

function sumHours({ bookings }: AutoFillPerson, period: DaySpan): number {
  const inPeriod = bookings.filter(({ day }) => includesDay(period, day));
  return inPeriod.reduce(
    (total, { start, end }) => total + roundToQuarterHour((end - start) / MILLISECONDS_PER_HOUR),
    0,
  );
}

function summarizePlan(
  problem: PeriodProblem,
  plannedPeople: NamedPerson[],
  openDemands: NamedDemand[],
): AutoFillSummary {
  const countPosts = (demands: Demand[]) =>
    demands.reduce((total, { headcount }) => total + headcount, 0);
  const wishResults = plannedPeople.flatMap((person) =>
    person.wishes.map((wish) => isWishMet(wish, person)),
  );
  const earlierHoursById = new Map(
    problem.people.map((person) => [person.id, sumHours(person, problem.period)]),
  );

  return {
    vacancyCount: countPosts(problem.demands),
    filledCount: countPosts(problem.demands) - countPosts(openDemands),
    wishCount: wishResults.length,
    metWishCount: wishResults.filter(Boolean).length,
    people: plannedPeople.map((person) => {
      const earlierHours = earlierHoursById.get(person.id) ?? 0;
      return {
        id: person.id,
        fullName: person.fullName,
        earlierHours,
        addedHours: sumHours(person, problem.period) - earlierHours,
      };
    }),
    unfilled: openDemands
      .filter(({ headcount }) => headcount > 0)
      .slice(0, limits.reportedConflicts)
      .map((demand) => ({
        siteName: demand.siteName,
        zone: demand.zone,
        ...toPeriod(demand.slot),
        count: demand.headcount,
        reason: explainVacancy(demand, plannedPeople, problem.limits),
      })),
  };
}
