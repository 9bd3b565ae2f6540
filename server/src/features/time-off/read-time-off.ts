import { calendarDate } from '@scheduling/domain/api/primitives';
import type { TimeOff } from '@scheduling/domain/api/time-off';

import { selectPage } from '../../db/paging';
import type { CallerContext, Input } from '../../operation';
import { getCompanyToday } from '../company/company';

/** Row-level security narrows an employee's to their own. */
function selectTimeOff({ db, caller }: CallerContext) {
  return db
    .selectFrom('timeOff')
    .innerJoin('users', 'users.id', 'userId')
    .select(['timeOff.id', 'userId', 'fromDate', 'untilDate', 'note', 'state'])
    .select('fullName as userName')
    .where('timeOff.companyId', '=', caller.companyId);
}

export async function listTimeOff(
  context: CallerContext,
  { limit, cursor, ...filters }: Input<'listTimeOff'>,
) {
  const today = await getCompanyToday(context);
  const query = selectTimeOff(context)
    .where((eb) => eb.and(filters))
    .where((eb) => eb('untilDate', '>=', today).or('state', '=', 'requested'));
  return selectPage(
    query,
    { table: 'timeOff', sortKey: 'fromDate', sortShape: calendarDate },
    { limit, cursor },
  );
}

export function getTimeOff(context: CallerContext, { id }: Input<'getTimeOff'>): Promise<TimeOff> {
  return selectTimeOff(context).where('timeOff.id', '=', id).executeTakeFirstOrThrow();
}
