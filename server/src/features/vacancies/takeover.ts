import type { RosterChange } from '@scheduling/domain/api/roster';
import { findPeriodProblem } from '@scheduling/domain/shifts/period';

import type { CallerContext } from '../../operation';

import { listEqualVacancies, lockSiteCover } from './vacancies';

type Takeover = NonNullable<ReturnType<typeof findTakeover>>;

/** A stored shift that ends where a new one at its site starts, as when a guard is replaced midway. */
export function findTakeover([stored, added]: RosterChange[]) {
  if (stored?.version === undefined || !stored.assignment) return undefined;
  if (added?.version !== undefined || !added?.assignment) return undefined;
  const { siteId, startAt, endAt: splitAt } = stored.assignment;
  const isContinued =
    added.assignment.siteId === siteId &&
    Date.parse(added.assignment.startAt) === Date.parse(splitAt);
  const takeover = { siteId, startAt, splitAt, endAt: added.assignment.endAt };
  return isContinued && !findPeriodProblem(takeover, 'utc') ? takeover : undefined;
}

/** A one-off post needs a shift with its exact times, so it takes those of the new shift. */
export async function keepOneOffPostFilled<Result>(
  context: CallerContext,
  takeover: Takeover,
  save: () => Promise<Result>,
): Promise<Result> {
  await lockSiteCover(context, takeover.siteId);
  const earlierIds = (await listEqualVacancies(context, takeover)).map(({ id }) => id);
  const result = await save();
  const newVacancy = (await listEqualVacancies(context, takeover)).find(
    ({ id, isOneOff }) => isOneOff && !earlierIds.includes(id),
  );
  if (newVacancy) {
    await context.db
      .updateTable('oneOffNeeds')
      .set({ startAt: takeover.splitAt })
      .where('id', '=', newVacancy.id)
      .execute();
  }
  return result;
}
