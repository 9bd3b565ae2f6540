import { sql } from 'kysely';

import { calendarDate } from '@scheduling/domain/api/primitives';
import { addDays } from '@scheduling/domain/time/calendar';

import { selectPage } from '../../db/paging';
import type { CallerContext, Input } from '../../operation';
import { getCompany, getCompanyToday } from '../company/company';

async function getLongestWarnDays(context: CallerContext): Promise<number> {
  const [company, names] = await Promise.all([
    getCompany(context),
    context.db
      .selectFrom('qualificationNames')
      .select('warnDays')
      .where('companyId', '=', context.caller.companyId)
      .execute(),
  ]);
  return Math.max(company.warnDays, ...names.map(({ warnDays }) => warnDays));
}

export async function listExpiringCredentials(
  context: CallerContext,
  page: Input<'listExpiringCredentials'>,
) {
  const [today, longestWarnDays] = await Promise.all([
    getCompanyToday(context),
    getLongestWarnDays(context),
  ]);
  const query = context.db
    .selectFrom('datedCredentials')
    .innerJoin('users', 'users.id', 'userId')
    .select([
      'datedCredentials.id',
      'kind',
      'name',
      'expiresOn',
      'warnDays',
      'userId',
      'fullName as userName',
    ])
    .where('datedCredentials.companyId', '=', context.caller.companyId)
    .where('active', '=', true)
    // Implied by the next condition, but PostgreSQL can apply this one before the view's joins.
    .where('expiresOn', '<=', addDays(today, longestWarnDays))
    .where('expiresOn', '<=', sql<string>`${today}::date + warn_days`);
  return selectPage(
    query,
    { table: 'datedCredentials', sortKey: 'expiresOn', sortShape: calendarDate },
    page,
  );
}
