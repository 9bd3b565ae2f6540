import { sql } from 'kysely';

import { calendarDate } from '@scheduling/domain/api/primitives';

import { selectPage } from '../../db/paging';
import type { CallerContext, Input } from '../../operation';
import { getCompanyToday } from '../company/company';

export async function listExpiringCredentials(
  context: CallerContext,
  page: Input<'listExpiringCredentials'>,
) {
  const today = await getCompanyToday(context);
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
    .where('expiresOn', '<=', sql<string>`${today}::date + warn_days`);
  return selectPage(
    query,
    { table: 'datedCredentials', sortKey: 'expiresOn', sortShape: calendarDate },
    page,
  );
}
