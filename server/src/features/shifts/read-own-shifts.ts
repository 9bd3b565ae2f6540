import { sql } from 'kysely';

import type { Shift } from '@scheduling/domain/api/shifts';
import { addMilliseconds, MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';

import { selectJsonArray, toSerializedJson } from '../../db/json';
import { type GetParameter, precompileQuery } from '../../db/precompile-query';
import type { CallerContext, Input } from '../../operation';

import { buildSiteJson, selectShiftsWithSite } from './shift-queries';

/** Covers a running shift and the whole of today, whatever the device's time zone. */
const UPCOMING_LOOKBACK_MS = 2 * MILLISECONDS_PER_DAY;

interface ShiftFilter extends Input<'listOwnShifts'> {
  userId: string;
}

const queryShiftsJson = precompileQuery((db, getParameter: GetParameter<ShiftFilter>) => {
  const shifts = db
    .with('ownShifts', (query) =>
      query
        .selectFrom('shifts')
        .selectAll()
        .where('userId', '=', getParameter('userId'))
        .where('startAt', '>=', getParameter('from'))
        .where('startAt', '<', getParameter('to')),
    )
    // Materialized, so that a site's policy and JSON are evaluated once and not once per shift.
    .with(
      (cte) => cte('ownSites').materialized(),
      (query) =>
        query
          .selectFrom('sites')
          .select((eb) => ['id as siteId', buildSiteJson(eb).as('site')])
          .where('id', '=', sql<string>`any(array(select site_id from own_shifts))`),
    )
    .selectFrom('ownShifts')
    .innerJoin('ownSites', 'ownSites.siteId', 'ownShifts.siteId')
    .select([
      'id',
      'companyId',
      'userId',
      'ownShifts.siteId',
      'startAt',
      'endAt',
      'notes',
      'state',
      'confirmedAt',
      'createdBy',
      'version',
      'site',
    ])
    .orderBy('startAt');
  return selectJsonArray(db, shifts);
});

export async function listOwnShifts(
  { db, caller }: CallerContext,
  { from, to }: Input<'listOwnShifts'>,
) {
  return toSerializedJson(await queryShiftsJson(db, { userId: caller.userId, from, to }));
}

export function listUpcomingShifts(context: CallerContext) {
  const from = addMilliseconds(context.now, -UPCOMING_LOOKBACK_MS);
  return listOwnShifts(context, { from, to: 'infinity' });
}

export function getOwnShift(
  { db, caller }: CallerContext,
  { id }: Input<'getOwnShift'>,
): Promise<Shift> {
  return selectShiftsWithSite(db)
    .where('shifts.id', '=', id)
    .where('shifts.userId', '=', caller.userId)
    .executeTakeFirstOrThrow();
}
