import { ApiError, assertNoProblem } from '@scheduling/domain/api/errors';
import type { Finding, Objection } from '@scheduling/domain/api/roster';
import { toSlot } from '@scheduling/domain/roster/facts';
import { findBlockers, findWarnings, omitBooking } from '@scheduling/domain/roster/rule-engine';
import type { Assignment } from '@scheduling/domain/shifts/assignment';
import { getStartDate } from '@scheduling/domain/shifts/daily-period';
import { findPeriodProblem } from '@scheduling/domain/shifts/period';
import { formatDay } from '@scheduling/domain/time/format';

import { anyOf } from '../../db/expressions';
import type { CallerContext } from '../../operation';
import { getCompany } from '../company/company';
import { selectSites } from '../sites/read-sites';
import { lockUsers } from '../users/lock-users';

import { loadPeople } from './person-facts';

export type RosterFacts = Awaited<ReturnType<typeof loadRosterFacts>>;

function createLookup<Item extends { id: string }>(
  items: Item[],
  field: string,
): (id: string) => Item {
  const itemById = new Map(items.map((item) => [item.id, item]));
  return (id) => {
    const item = itemById.get(id);
    if (!item) throw new ApiError('not_found', { field });
    return item;
  };
}

export async function lockRosterFacts(
  context: CallerContext,
  assignments: Assignment[],
): Promise<RosterFacts> {
  await lockUsers(context, [...new Set(assignments.map(({ userId }) => userId))]);
  return loadRosterFacts(context, assignments);
}

/** Loads the people and the sites that `assignments` name. */
export async function loadRosterFacts(
  context: CallerContext,
  assignments: Assignment[],
  { omitsBookings = false } = {},
) {
  const userIds = [...new Set(assignments.map(({ userId }) => userId))];
  const siteIds = [...new Set(assignments.map(({ siteId }) => siteId))];
  const [company, sites] = await Promise.all([
    getCompany(context),
    selectSites(context).where('id', '=', anyOf(siteIds)).execute(),
  ]);
  const getPerson = createLookup(
    await loadPeople(context, { company, userIds, periods: assignments, omitsBookings }),
    'userId',
  );
  const getSite = createLookup(sites, 'siteId');
  return {
    company,
    getPerson,
    getSite,
    getSiteName: (siteId: string) => getSite(siteId).name,
    getSiteZone: (siteId: string) => getSite(siteId).timeZone ?? company.timeZone,
    getUserZone: (userId: string) => getPerson(userId).timeZone ?? company.timeZone,
  };
}

/** Frees the time of a shift or draft that is being moved or removed. */
export function releaseBooking(facts: RosterFacts, { userId, startAt }: Assignment): void {
  const person = facts.getPerson(userId);
  const releasedStart = Date.parse(startAt);
  person.bookings = person.bookings.filter(({ start }) => start !== releasedStart);
}

/**
 * Runs the rule engine over `assignments` in order, booking each that is not blocked in `facts`.
 * Warnings are found afterwards, so that they take the whole set into account.
 */
export function evaluateAssignments<Item extends Assignment>(
  facts: RosterFacts,
  assignments: Item[],
) {
  const placements = assignments.map((assignment) => {
    const person = facts.getPerson(assignment.userId);
    assertNoProblem('endAt', findPeriodProblem(assignment, facts.getSiteZone(assignment.siteId)));
    if (person.role !== 'employee') assertNoProblem('userId', 'Choose an employee, not a manager');

    const slot = toSlot(assignment, facts.getSite(assignment.siteId), facts.company.timeZone);
    const blockers = findBlockers(slot, person);
    if (blockers.length === 0) person.bookings.push(slot);
    return { assignment, person, slot, blockers };
  });
  return placements.map(({ assignment, person, slot, blockers }) => ({
    assignment,
    blockers,
    warnings:
      blockers.length > 0 ? [] : findWarnings(slot, omitBooking(person, slot), facts.company),
  }));
}

/** "Amira Haddad, Sat 15 May" */
export function describeSubject(facts: RosterFacts, assignment: Assignment): string {
  const date = getStartDate(assignment, facts.getSiteZone(assignment.siteId));
  return `${facts.getPerson(assignment.userId).fullName}, ${formatDay(date)}`;
}

export function toFindings(
  facts: RosterFacts,
  assignment: Assignment,
  objections: Objection[],
): Finding[] {
  return objections.map((objection) => ({
    ...objection,
    subject: describeSubject(facts, assignment),
  }));
}
