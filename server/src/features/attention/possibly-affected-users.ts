import { sql } from 'kysely';

import {
  addMilliseconds,
  type Instant,
  MILLISECONDS_PER_DAY,
} from '@scheduling/domain/time/calendar';

import type { CallerContext } from '../../operation';

interface SearchScope {
  /** By default everybody in the company. */
  userId?: string;
  /** Only shifts that start before it count. */
  horizon?: Instant;
}

/**
 * A superset of the people with coverage gaps. It starts from the causes, which are few, and reads
 * only the shifts that they could affect. Two days' margin allows for any time zone and shift length.
 */
export async function listPossiblyAffectedUsers(
  { db, caller: { companyId }, now }: CallerContext,
  { userId, horizon = 'infinity' }: SearchScope = {},
): Promise<string[]> {
  const earliestStart = sql`${addMilliseconds(now, -MILLISECONDS_PER_DAY)}::timestamptz`;
  const isInScope = (userColumn: string) =>
    sql`company_id = ${companyId} ${userId ? sql`and ${sql.ref(userColumn)} = ${userId}` : sql``}`;
  // For one person, reading every site would cost more than checking every name.
  const checkedNames = userId
    ? sql`select name from qualification_names where company_id = ${companyId}`
    : sql`select distinct unnest(required_qualifications) from sites where company_id = ${companyId}`;

  const { rows } = await sql<{ userId: string }>`
    with names (name) as (${checkedNames}), held as not materialized (
      select user_id, name, coalesce(least(valid_until, withdrawn_on), 'infinity') as until_date
      from qualifications where ${isInScope('userId')} and granted_on < (select ${earliestStart}::date)
    ), lapsing (user_id, name) as (
      select id, name from users, names where ${isInScope('id')} and not exists (
        select from held where user_id = users.id and name = names.name and until_date >= (
          select coalesce(max(start_at)::date + 3, '-infinity') from shifts
          where ${isInScope('userId')} and start_at < ${horizon}))
    ), causes (user_id, from_date, until_date, lapsing_names) as (
      select id, '-infinity'::date, 'infinity'::date, null::text[]
      from users where ${isInScope('id')} and active is false
      union all
      select user_id, from_date, until_date, null from time_off
      where ${isInScope('userId')} and state = 'approved' and until_date >= ${earliestStart}::date - 2
        and from_date - 2 < ${horizon}::timestamptz
      union all
      select user_id, min(last_date), 'infinity', array_agg(name) from lapsing, lateral (
        select coalesce(max(until_date), '-infinity') as last_date from held
        where user_id = lapsing.user_id and name = lapsing.name) as validity
      group by user_id
    ), affected_periods as materialized (
      -- Materialized, because under row-level security an index cannot use computed bounds.
      select user_id, lapsing_names, greatest(${earliestStart}, from_date - 2) as min_start,
        least(${horizon}::timestamptz, until_date + 2) as max_start
      from causes
    )
    select distinct user_id from affected_periods, lateral (
      select distinct site_id from shifts
      where user_id = affected_periods.user_id and start_at > min_start and start_at < max_start
        and end_at > ${now} and state <> 'cancelled') as booked
    join sites on sites.id = site_id
    where lapsing_names is null or lapsing_names && required_qualifications`.execute(db);
  return rows.map((row) => row.userId);
}
