import { jsonBuildObject } from 'kysely/helpers/postgres';

import { ApiError } from '@scheduling/domain/api/errors';
import type { Draft, RosterChange } from '@scheduling/domain/api/roster';

import type { CallerContext, Input } from '../../operation';
import { buildSiteJson } from '../shifts/shift-queries';

import { applyChanges } from './apply-changes';
import { listEntries } from './roster-entries';

export function getDraft({ db, caller }: CallerContext, { id }: Input<'getDraft'>): Promise<Draft> {
  return db
    .selectFrom('drafts')
    .innerJoin('sites', 'sites.id', 'siteId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['drafts.id', 'userId', 'siteId', 'startAt', 'endAt', 'notes', 'version'])
    .select((eb) => [
      buildSiteJson(eb).as('site'),
      jsonBuildObject({ id: eb.ref('userId'), fullName: eb.ref('fullName') }).as('user'),
    ])
    .where('drafts.id', '=', id)
    .where('drafts.companyId', '=', caller.companyId)
    .executeTakeFirstOrThrow();
}

export async function publishDrafts(context: CallerContext, selection: Input<'publishDrafts'>) {
  const drafts = await listSelectedDrafts(context, selection);
  // A shift keeps its draft's id.
  const creations = drafts.map((draft) => ({ id: draft.id, isDraft: false, assignment: draft }));
  await applyChanges(context, [...drafts.map(toDraftDeletion), ...creations], {
    notification: 'bulk',
  });
  return {
    shiftCount: drafts.length,
    personCount: new Set(drafts.map(({ userId }) => userId)).size,
  };
}

export async function discardDrafts(
  context: CallerContext,
  selection: Input<'discardDrafts'>,
): Promise<void> {
  await applyChanges(context, (await listSelectedDrafts(context, selection)).map(toDraftDeletion));
}

function toDraftDeletion({ id, version }: { id: string; version: number }): RosterChange {
  return { id, version, isDraft: true, assignment: null };
}

async function listSelectedDrafts(
  context: CallerContext,
  { expectedCount, ...scope }: Input<'publishDrafts'>,
) {
  const drafts = await listEntries(context, { ...scope, isDraft: true });
  if (expectedCount !== undefined && expectedCount !== drafts.length)
    throw new ApiError('drafts_changed');
  return drafts;
}
