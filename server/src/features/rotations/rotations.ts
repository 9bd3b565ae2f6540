import type { Rotation } from '@scheduling/domain/api/rotations';
import { listCrewPeriods } from '@scheduling/domain/rotations/expand-rotation';

import type { CallerContext, Input } from '../../operation';
import { createDrafts } from '../roster/create-drafts';
import { assertShiftCountAllowed } from '../roster/roster-entries';
import { getSiteZone } from '../sites/read-sites';

export function listRotations({ db, caller }: CallerContext) {
  return db
    .selectFrom('rotations')
    .select(['id', 'name', 'crews', 'times'])
    .where('companyId', '=', caller.companyId)
    .orderBy('name')
    .$castTo<Rotation & { id: string }>()
    .execute();
}

export async function createRotation(
  { db, caller }: CallerContext,
  rotation: Input<'createRotation'>,
) {
  const { id } = await db
    .insertInto('rotations')
    .values({
      companyId: caller.companyId,
      name: rotation.name,
      crews: JSON.stringify(rotation.crews),
      times: JSON.stringify(rotation.times),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, ...rotation };
}

export async function deleteRotation(
  { db, caller: { companyId } }: CallerContext,
  { id }: Input<'deleteRotation'>,
): Promise<void> {
  await db
    .deleteFrom('rotations')
    .where((eb) => eb.and({ id, companyId }))
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function applyRotation(
  context: CallerContext,
  { siteId, crews, dryRun, ...input }: Input<'applyRotation'>,
) {
  const zone = await getSiteZone(context, siteId);
  const plan = { cycleStartDate: input.fromDate, ...input };
  const crewPlans = crews.map((crew) => ({
    userIds: crew.userIds,
    periods: listCrewPeriods(crew, plan, zone),
  }));
  assertShiftCountAllowed(
    crewPlans.reduce((total, { userIds, periods }) => total + userIds.length * periods.length, 0),
  );

  const assignments = crewPlans.flatMap(({ userIds, periods }) =>
    userIds.flatMap((userId) =>
      periods.map((period) => ({ userId, siteId, notes: '', ...period })),
    ),
  );
  return createDrafts(context, assignments, { dryRun });
}
