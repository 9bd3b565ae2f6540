import { toDaySpan, type WorkLimits } from '../roster/facts';
import { findObjections } from '../roster/rule-engine';
import type { Assignment } from '../shifts/assignment';
import { fromDayNumber, getMonthDates } from '../time/day-number';

import { findExceededTerms } from './maximum-terms';
import type { AutoFillPerson, Demand } from './problem';

interface CurrentPlan {
  limits: WorkLimits;
  people: (AutoFillPerson & { id: string })[];
  demands: Demand[];
}

export function exceedsTerms(demand: Demand, person: AutoFillPerson): boolean {
  if (!person.terms) return false;
  const month = toDaySpan(getMonthDates(fromDayNumber(demand.slot.day)));
  return findExceededTerms(demand, person, month).length > 0;
}

const getPostKey = (siteId: string, start: number, end: number) => `${siteId} ${start} ${end}`;

/** Keeps each assignment that still has a vacancy and, on top of those kept, breaks no rule or term. */
export function filterAllowedAssignments(
  { limits, people, demands }: CurrentPlan,
  assignments: Assignment[],
): Assignment[] {
  const personById = new Map(
    people.map((person) => [person.id, { ...person, bookings: [...person.bookings] }]),
  );
  const demandByKey = new Map(
    demands.map((demand) => [
      getPostKey(demand.siteId, demand.slot.start, demand.slot.end),
      { ...demand },
    ]),
  );

  const allowed = [];
  for (const assignment of assignments) {
    const { userId, siteId, startAt, endAt } = assignment;
    const person = personById.get(userId);
    const demand = demandByKey.get(getPostKey(siteId, Date.parse(startAt), Date.parse(endAt)));
    if (!person || !demand || demand.headcount === 0) continue;
    if (findObjections(demand.slot, person, limits).length > 0 || exceedsTerms(demand, person))
      continue;

    person.bookings.push({ ...demand.slot, kind: demand.kind });
    demand.headcount--;
    allowed.push(assignment);
  }
  return allowed;
}
