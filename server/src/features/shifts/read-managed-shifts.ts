import { jsonBuildObject } from 'kysely/helpers/postgres';

import { instant } from '@scheduling/domain/api/primitives';
import type { ManagedShift } from '@scheduling/domain/api/shifts';

import { selectPage } from '../../db/paging';
import type { CallerContext, Input } from '../../operation';

import { selectShiftsWithSite } from './shift-queries';

export function selectManagedShifts({ db, caller }: CallerContext) {
  return selectShiftsWithSite(db)
    .innerJoin('users', 'users.id', 'shifts.userId')
    .select(({ ref }) =>
      jsonBuildObject({
        id: ref('users.id'),
        fullName: ref('users.fullName'),
        phone: ref('users.phone'),
        active: ref('users.active'),
      }).as('user'),
    )
    .where('shifts.companyId', '=', caller.companyId);
}

export function listManagedShifts(context: CallerContext, input: Input<'listManagedShifts'>) {
  const { from, to = 'infinity', limit, cursor, ...filters } = input;
  const query = selectManagedShifts(context)
    .where('startAt', '>=', from)
    .where('startAt', '<', to)
    .where((eb) => eb.and(filters));
  return selectPage(
    query,
    { table: 'shifts', sortKey: 'startAt', sortShape: instant },
    { limit, cursor },
  );
}

export async function countManagedShifts(
  { db, caller }: CallerContext,
  { from, to }: Input<'countManagedShifts'>,
) {
  const rows = await db
    .selectFrom('shifts')
    .select(({ fn }) => ['state', fn.countAll().as('count')])
    .where('companyId', '=', caller.companyId)
    .where('startAt', '>=', from)
    .where('startAt', '<', to)
    .groupBy('state')
    .execute();
  const counts = { assigned: 0, confirmed: 0, cancelled: 0 };
  for (const { state, count } of rows) counts[state] = Number(count);
  return counts;
}

export function getManagedShift(
  context: CallerContext,
  { id }: Input<'getManagedShift'>,
): Promise<ManagedShift> {
  return selectManagedShifts(context).where('shifts.id', '=', id).executeTakeFirstOrThrow();
}
