import { ApiError } from '@scheduling/domain/api/errors';
import { limits } from '@scheduling/domain/api/limits';
import type { RosterScope } from '@scheduling/domain/api/roster';
import { getStartDate } from '@scheduling/domain/shifts/daily-period';
import { addDays, type InstantRange } from '@scheduling/domain/time/calendar';
import type { DateRange } from '@scheduling/domain/time/day-number';

import { anyOf } from '../../db/expressions';
import type { CallerContext } from '../../operation';
import { selectSiteZone } from '../sites/read-sites';

/** The instants that cover the dates in every time zone. */
export function getEnclosingRange({ fromDate, untilDate }: DateRange): InstantRange {
  return { from: `${fromDate}T00:00+14:00`, to: `${addDays(untilDate, 1)}T00:00-12:00` };
}

/** Shifts that are not cancelled, and drafts. The caller adds the condition on the company. */
export function selectEntriesInRange({ db }: CallerContext, { from, to }: InstantRange) {
  return db.selectFrom('rosterEntries').where('startAt', '>=', from).where('startAt', '<', to);
}

export function selectEntries(context: CallerContext, range: InstantRange) {
  const { companyId } = context.caller;
  return selectEntriesInRange(context, range).where('rosterEntries.companyId', '=', companyId);
}

export interface EntryFilter extends RosterScope {
  userIds?: string[];
  siteIds?: string[];
  isDraft?: true;
}

/** The entries whose start, in their site's zone, lies within the dates. */
export async function listEntries(context: CallerContext, filter: EntryFilter) {
  const { fromDate, untilDate, siteId, siteIds, userIds, isDraft } = filter;
  let query = selectEntries(context, getEnclosingRange(filter))
    .innerJoin('sites', 'sites.id', 'siteId')
    .select([
      'rosterEntries.id',
      'userId',
      'siteId',
      'startAt',
      'endAt',
      'notes',
      'version',
      'state',
      'name as siteName',
      selectSiteZone(context),
    ])
    .orderBy('startAt')
    .orderBy('rosterEntries.id');
  if (siteId) query = query.where('siteId', '=', siteId);
  if (siteIds) query = query.where('siteId', '=', anyOf(siteIds));
  if (userIds) query = query.where('userId', '=', anyOf(userIds));
  if (isDraft) query = query.where((eb) => eb.ref('isDraft'));

  return (await query.execute())
    .map((entry) => ({ ...entry, date: getStartDate(entry, entry.zone) }))
    .filter(({ date }) => fromDate <= date && date <= untilDate);
}

export function assertShiftCountAllowed(shiftCount: number): void {
  if (shiftCount > limits.shiftsPerOperation) {
    throw new ApiError('too_many_shifts', {
      values: { limit: limits.shiftsPerOperation.toLocaleString('en') },
    });
  }
}

export function getEntry({ db, caller: { companyId } }: CallerContext, id: string) {
  return db
    .selectFrom('rosterEntries')
    .selectAll()
    .where((eb) => eb.and({ id, companyId }))
    .executeTakeFirstOrThrow();
}
