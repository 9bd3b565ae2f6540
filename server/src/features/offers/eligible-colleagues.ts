import { limits } from '@scheduling/domain/api/limits';
import type { Shift } from '@scheduling/domain/api/shifts';

import { withSystemAccess } from '../../db/database';
import { containsText } from '../../db/expressions';
import { pageArray } from '../../db/page-array';
import type { CallerContext, Input } from '../../operation';
import { findCandidates } from '../vacancies/candidates';

import { getExchangeableShift } from './exchanges';

/** Each attempt to fill a page evaluates this many times as many people as the last. */
const GROWTH_FACTOR = 4;

function listEmployees({ db, caller }: CallerContext, search: string, count: number) {
  return db
    .selectFrom('users')
    .select(['id', 'fullName'])
    .where((eb) => eb.and({ companyId: caller.companyId, role: 'employee', active: true }))
    .$if(search !== '', (query) => query.where(containsText(['fullName'], search)))
    .orderBy('fullName')
    .orderBy('id')
    .limit(count)
    .execute();
}

async function filterEligible<Person extends { id: string }>(
  context: CallerContext,
  shift: Shift,
  people: Person[],
) {
  const userIds = people.map(({ id }) => id);
  const candidates = await findCandidates(context, shift, userIds);
  const eligibleIds = new Set(
    candidates.filter(({ eligible }) => eligible).map(({ userId }) => userId),
  );
  return people.filter(({ id }) => eligibleIds.has(id));
}

/** Sorted by name, because the candidate ranking would reveal the colleagues' hours. */
export async function listEligibleColleagues(
  context: CallerContext,
  { id, search = '', limit = limits.pageSize, cursor }: Input<'listEligibleColleagues'>,
) {
  const shift = await getExchangeableShift(context, id);
  return withSystemAccess(context.db, async () => {
    for (let count = GROWTH_FACTOR * limit; ; count *= GROWTH_FACTOR) {
      const employees = await listEmployees(context, search, count);
      const page = pageArray(await filterEligible(context, shift, employees), { limit, cursor });
      if (page.nextCursor || employees.length < count) return page;
    }
  });
}
