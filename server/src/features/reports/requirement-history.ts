import { sql } from 'kysely';

import type { Site } from '@scheduling/domain/api/sites';
import type { Instant } from '@scheduling/domain/time/calendar';

import type { CallerContext } from '../../operation';

/** Returns a lookup of the qualifications that `site` required at an instant. */
export async function loadRequirementHistory(
  { db }: CallerContext,
  site: Site,
): Promise<(instant: Instant) => string[]> {
  const previousNames = sql<string[]>`changes -> 'required_qualifications' -> 0`;
  const edits = await db
    .selectFrom('history')
    .select(['occurredAt', previousNames.as('previousNames')])
    .where('recordType', '=', 'sites')
    .where('recordId', '=', site.id)
    .where('action', '=', 'updated')
    .where(previousNames, 'is not', null)
    .orderBy('sequence')
    .execute();
  return (instant) => {
    const nextEdit = edits.find(({ occurredAt }) => Date.parse(occurredAt) > Date.parse(instant));
    return nextEdit?.previousNames ?? site.requiredQualifications;
  };
}
