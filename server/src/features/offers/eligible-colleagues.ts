import { limits } from '@scheduling/domain/api/limits';

import { withSystemAccess } from '../../db/database';
import { containsText } from '../../db/expressions';
import { pageArray } from '../../db/page-array';
import type { CallerContext, Input } from '../../operation';

import { listEligibleRecipients } from './eligible-recipients';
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

/** Sorted by name, because the candidate ranking would reveal the colleagues' hours. */
export async function listEligibleColleagues(
  context: CallerContext,
  input: Input<'listEligibleColleagues'>,
) {
  const { search = '', limit = limits.pageSize, cursor } = input;
  const shift = await getExchangeableShift(context, input.id);
  return withSystemAccess(context.db, async () => {
    for (let count = GROWTH_FACTOR * limit; ; count *= GROWTH_FACTOR) {
      const employees = await listEmployees(context, search, count);
      const userIds = employees.map(({ id }) => id);
      const recipients = await listEligibleRecipients(context, shift, userIds);
      const eligibleIds = new Set(recipients.map(({ id }) => id));
      const colleagues = employees.filter(({ id }) => eligibleIds.has(id));
      const page = pageArray(colleagues, { limit, cursor });
      if (page.nextCursor || employees.length < count) return page;
    }
  });
}
