import { instant } from '@scheduling/domain/api/primitives';
import {
  addMilliseconds,
  type InstantRange,
  MILLISECONDS_PER_DAY,
} from '@scheduling/domain/time/calendar';

import { countRows, matchesEnum } from '../../db/expressions';
import { selectPage } from '../../db/paging';
import type { CallerContext, Input } from '../../operation';
import { selectManagedShifts } from '../shifts/read-managed-shifts';
import { listVacancies } from '../vacancies/list-vacancies';

/** The starts of whatever is running now or begins within 48 hours. */
function getUrgentRange(now: Date): InstantRange {
  return {
    from: addMilliseconds(now, -MILLISECONDS_PER_DAY),
    to: addMilliseconds(now, 2 * MILLISECONDS_PER_DAY),
  };
}

export function listUrgentVacancies(context: CallerContext, page: Input<'listUrgentVacancies'>) {
  const { now } = context;
  return listVacancies(context, { ...getUrgentRange(now), endsAfter: now.toISOString(), ...page });
}

export function listUrgentUnconfirmedShifts(
  context: CallerContext,
  page: Input<'listUrgentUnconfirmedShifts'>,
) {
  const { from, to } = getUrgentRange(context.now);
  const query = selectManagedShifts(context)
    .where('startAt', '>=', from)
    .where('startAt', '<', to)
    .where('endAt', '>', context.now.toISOString())
    .where(matchesEnum('state', 'assigned'));
  return selectPage(query, { table: 'shifts', sortKey: 'startAt', sortShape: instant }, page);
}

export async function countUrgentDrafts(context: CallerContext) {
  const { from, to } = getUrgentRange(context.now);
  const drafts = context.db
    .selectFrom('drafts')
    .where('companyId', '=', context.caller.companyId)
    .where('startAt', '>=', from)
    .where('startAt', '<', to)
    .where('endAt', '>', context.now.toISOString());
  return { count: await countRows(drafts) };
}
