import { sql } from 'kysely';

import type { Interval } from '@scheduling/domain/vacancies/posts';

import type { selectEntries } from './roster-entries';

// Most shifts share their times with many others, so each distinct time is read as one row with
// the ids of its people or sites.

type OwnerColumn = 'userId' | 'siteId';

/** A string, because splitting one is several times quicker than pg's array parser. */
export function aggregateOwnerIds(ownerColumn: OwnerColumn) {
  return sql<string>`string_agg(${sql.ref(ownerColumn)}::text, ',')`.as('ownerIds');
}

/** Converts each row once, and lists the value under each of the row's owners. */
export function groupByOwner<Row extends { ownerIds: string }, Value>(
  rows: Row[],
  toValue: (row: Row) => Value,
): Map<string, Value[]> {
  const valuesByOwner = new Map<string, Value[]>();
  for (const row of rows) {
    const value = toValue(row);
    for (const ownerId of row.ownerIds.split(',')) {
      const values = valuesByOwner.get(ownerId);
      if (values) values.push(value);
      else valuesByOwner.set(ownerId, [value]);
    }
  }
  return valuesByOwner;
}

/** Loads the times of `entries` for each person or site. */
export async function loadEntryTimes<Value>(
  entries: ReturnType<typeof selectEntries>,
  ownerColumn: OwnerColumn,
  toValue: (times: Interval & { isDraft: boolean }) => Value,
): Promise<Map<string, Value[]>> {
  const rows = await entries
    .select(['startAt', 'endAt', 'isDraft', aggregateOwnerIds(ownerColumn)])
    .groupBy(['startAt', 'endAt', 'isDraft'])
    .execute();
  return groupByOwner(rows, ({ startAt, endAt, isDraft }) =>
    toValue({ start: Date.parse(startAt), end: Date.parse(endAt), isDraft }),
  );
}
