import { ApiError } from '@scheduling/domain/api/errors';
import type { Assignment } from '@scheduling/domain/shifts/assignment';
import { findPeriodProblem } from '@scheduling/domain/shifts/period';

import { anyOf } from '../../db/expressions';
import type { CallerContext } from '../../operation';
import { getCompany } from '../company/company';

/**
 * Loads the people and sites that `assignments` name, and locks the people. Without that lock,
 * racing inserts for one person deadlock on the overlap constraint.
 */
export async function lockAssignmentFacts(context: CallerContext, assignments: Assignment[]) {
  const { db, caller } = context;
  const [company, users, sites] = await Promise.all([
    getCompany(context),
    db
      .selectFrom('users')
      .select(['id', 'role', 'active', 'timeZone'])
      .where('companyId', '=', caller.companyId)
      .where('id', '=', anyOf(assignments.map(({ userId }) => userId)))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute(),
    db
      .selectFrom('sites')
      .select(['id', 'name', 'timeZone'])
      .where('companyId', '=', caller.companyId)
      .where('id', '=', anyOf(assignments.map(({ siteId }) => siteId)))
      .execute(),
  ]);
  const findUser = (userId: string) => users.find(({ id }) => id === userId);
  const findSite = (siteId: string) => sites.find(({ id }) => id === siteId);
  return {
    company,
    findUser,
    findSite,
    getSiteName: (siteId: string) => findSite(siteId)?.name ?? '',
    getUserZone: (userId: string) => findUser(userId)?.timeZone ?? company.timeZone,
  };
}

type AssignmentFacts = Awaited<ReturnType<typeof lockAssignmentFacts>>;

export function assertAssignable(assignment: Assignment, facts: AssignmentFacts): void {
  const user = facts.findUser(assignment.userId);
  const site = facts.findSite(assignment.siteId);
  if (!user) throw new ApiError('not_found', { field: 'userId' });
  if (!site) throw new ApiError('not_found', { field: 'siteId' });
  const periodProblem = findPeriodProblem(assignment, site.timeZone ?? facts.company.timeZone);
  if (periodProblem) throw new ApiError('invalid_input', { fields: { endAt: periodProblem } });
  if (user.role !== 'employee') {
    throw new ApiError('invalid_input', {
      fields: { userId: 'Choose an employee, not a manager' },
    });
  }
  if (!user.active) throw new ApiError('user_disabled', { field: 'userId' });
}
