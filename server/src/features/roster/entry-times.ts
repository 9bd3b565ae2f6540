import { sql } from 'kysely';

import type { Interval } from '@scheduling/domain/vacancies/posts';

import type { selectEntries } from './roster-entries';

/**
 * Loads the times of `entries` for each person or site. Most entries share their times with many
 * others, so each distinct time is read as one row and converted by `toValue` once.
 */
export async function loadEntryTimes<Value>(
  entries: ReturnType<typeof selectEntries>,
  ownerColumn: 'userId' | 'siteId',
  toValue: (times: Interval & { isDraft: boolean }) => Value,
): Promise<Map<string, Value[]>> {
  const rows = await entries
    .select(['startAt', 'endAt', 'isDraft'])
    // Splitting a string is several times quicker than pg's array parser.
    .select(sql<string>`string_agg(${sql.ref(ownerColumn)}::text, ',')`.as('ownerIds'))
    .groupBy(['startAt', 'endAt', 'isDraft'])
    .execute();

  const valuesByOwner = new Map<string, Value[]>();
  for (const { startAt, endAt, isDraft, ownerIds } of rows) {
    const value = toValue({ start: Date.parse(startAt), end: Date.parse(endAt), isDraft });
    for (const ownerId of ownerIds.split(',')) {
      const values = valuesByOwner.get(ownerId);
      if (values) values.push(value);
      else valuesByOwner.set(ownerId, [value]);
    }
  }
  return valuesByOwner;
}
