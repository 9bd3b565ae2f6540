import { sql } from 'kysely';

import type { InstantRange } from '@scheduling/domain/time/calendar';

import type { CallerContext, Services } from '../../operation';

import { selectUncountedShifts } from './counted-shifts';

/** Counts the company's `selectCountedShifts` by start and end, without reading each of them. */
export function countShiftsByPeriod({ db, caller }: CallerContext, range: InstantRange) {
  const corrections = selectUncountedShifts(db, range, caller.companyId)
    .select(['startAt', 'endAt'])
    .select(sql.lit<number>(-1).as('delta'));
  const deltas = db
    .selectFrom('shiftCounts')
    .select(['startAt', 'endAt', 'delta'])
    .where('companyId', '=', caller.companyId)
    .where('startAt', '>=', range.from)
    .where('startAt', '<', range.to)
    .unionAll(corrections);
  return db
    .selectFrom(deltas.as('deltas'))
    .select(['startAt', 'endAt', sql<number>`sum(delta)::integer`.as('count')])
    .groupBy(['startAt', 'endAt'])
    .execute();
}

/** Merges the rows that have the same times, so that single edits do not pile up. */
export async function compactShiftCounts({ database, clock }: Services): Promise<void> {
  await database.runAsSystem(clock.now(), (db) =>
    sql`with removed as (
        delete from shift_counts where (company_id, start_at, end_at) in (
          select company_id, start_at, end_at from shift_counts
          group by company_id, start_at, end_at having count(*) > 1)
        returning *)
      insert into shift_counts
      select company_id, start_at, end_at, sum(delta) from removed
      group by company_id, start_at, end_at having sum(delta) <> 0`.execute(db),
  );
}
