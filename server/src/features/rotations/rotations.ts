import { assertNoProblem } from '@scheduling/domain/api/errors';
import type { Rotation } from '@scheduling/domain/api/rotations';
import { listCrewPeriods } from '@scheduling/domain/rotations/expand-rotation';
import { presetRotations } from '@scheduling/domain/rotations/presets';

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

export async function createRotation(context: CallerContext, rotation: Input<'createRotation'>) {
  const existingRotations = [...presetRotations, ...(await listRotations(context))];
  if (existingRotations.some(({ name }) => name === rotation.name))
    assertNoProblem('name', 'Another rotation has this name');

  const { id } = await context.db
    .insertInto('rotations')
    .values({
      companyId: context.caller.companyId,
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
