import type { AutoFillRun } from '@scheduling/domain/api/auto-fill';
import { ApiError } from '@scheduling/domain/api/errors';
import type { DraftingResult } from '@scheduling/domain/api/roster';
import { filterAllowedAssignments } from '@scheduling/domain/auto-fill/allowed-assignments';
import type { Assignment } from '@scheduling/domain/shifts/assignment';

import { anyOf, countRows } from '../../db/expressions';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { CallerContext, Input } from '../../operation';
import { insertValidatedDrafts } from '../roster/create-drafts';
import { selectSites } from '../sites/read-sites';
import { lockUsers } from '../users/lock-users';

import { loadProblem } from './load-problem';

const RUN_COLUMNS = [
  'id',
  'fromDate',
  'untilDate',
  'siteIds',
  'state',
  'progress',
  'summary',
] as const;

export async function startAutoFill(
  context: CallerContext,
  { seed = 1, ...scope }: Input<'startAutoFill'>,
): Promise<AutoFillRun> {
  const { db, caller } = context;
  const siteIds = [...new Set(scope.siteIds)];
  if ((await countRows(selectSites(context).where('id', '=', anyOf(siteIds)))) < siteIds.length)
    throw new ApiError('not_found');

  const run = await db
    .insertInto('autoFillRuns')
    .values({ ...scope, seed, companyId: caller.companyId, startedBy: caller.userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning(RUN_COLUMNS)
    .$castTo<AutoFillRun>()
    .executeTakeFirstOrThrow(() => new ApiError('auto_fill_exists'));
  await enqueueJob(db, 'executeAutoFillRuns');
  return run;
}

export function listAutoFillRuns({ db, caller }: CallerContext): Promise<AutoFillRun[]> {
  return db
    .selectFrom('autoFillRuns')
    .select(RUN_COLUMNS)
    .where('companyId', '=', caller.companyId)
    .$castTo<AutoFillRun>()
    .execute();
}

export async function stopAutoFill(
  { db, caller: { companyId } }: CallerContext,
  { id }: Input<'stopAutoFill'>,
): Promise<void> {
  await db
    .updateTable('autoFillRuns')
    .set({ isStopRequested: true })
    .where((eb) => eb.and({ id, companyId }))
    .returning('id')
    .executeTakeFirstOrThrow();
}

function deleteRun({ db, caller: { companyId } }: CallerContext, id: string) {
  return db
    .deleteFrom('autoFillRuns')
    .where((eb) => eb.and({ id, companyId }))
    .returning(({ ref }) => [
      'fromDate',
      'untilDate',
      'siteIds',
      'seed',
      ref('assignments').$castTo<Assignment[] | null>().as('assignments'),
    ])
    .executeTakeFirstOrThrow();
}

export async function discardAutoFill(
  context: CallerContext,
  { id }: Input<'discardAutoFill'>,
): Promise<void> {
  await deleteRun(context, id);
}

/** The plan may have changed since the search, so each shift is checked again. */
export async function acceptAutoFill(
  context: CallerContext,
  { id }: Input<'acceptAutoFill'>,
): Promise<DraftingResult> {
  const { assignments, ...scope } = await deleteRun(context, id);
  if (!assignments) throw new ApiError('auto_fill_unfinished');

  const siteIds = [...new Set(assignments.map(({ siteId }) => siteId))];
  await selectSites(context)
    .where('id', '=', anyOf(siteIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await lockUsers(context, [...new Set(assignments.map(({ userId }) => userId))]);
  const problem = await loadProblem(context, scope);
  const draftIds = await insertValidatedDrafts(
    context,
    filterAllowedAssignments(problem, assignments),
  );
  return {
    draftIds,
    draftCount: draftIds.length,
    skippedCount: assignments.length - draftIds.length,
    warnedCount: 0,
    findings: [],
  };
}
