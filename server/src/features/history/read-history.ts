import { ApiError } from '@scheduling/domain/api/errors';
import type { HistoryChange, HistoryEntry } from '@scheduling/domain/api/history';
import { text } from '@scheduling/domain/api/primitives';
import { refine } from '@scheduling/domain/api/shape';

import { anyOf, matchesEnum } from '../../db/expressions';
import { toCamelCase } from '../../db/json';
import { selectPage } from '../../db/paging';
import type { CallerContext, Input, Output } from '../../operation';

type StoredValue = string | number | boolean | string[] | null;
type StoredChanges = Record<string, [before: StoredValue, after: StoredValue] | undefined>;

const sequenceNumber = refine(text(), (value) =>
  /^\d{1,18}$/.test(value) ? undefined : 'Must be a number',
);

export async function listHistory(
  context: CallerContext,
  { recordId, ...page }: Input<'listHistory'>,
): Promise<Output<'listHistory'>> {
  const query = context.db
    .selectFrom('history')
    .leftJoin('users as actor', 'actor.id', 'actorId')
    .leftJoin('qualifications', 'qualifications.id', 'recordId')
    .leftJoin('documents', 'documents.id', 'recordId')
    .select([
      'history.id',
      'sequence',
      'occurredAt',
      'recordType',
      'recordId',
      'action',
      'actor.fullName as actorName',
    ])
    .select(({ fn, ref }) => [
      fn.coalesce('name', 'title').as('recordName'),
      ref('changes').$castTo<StoredChanges>().as('changes'),
    ])
    .$narrowType<Pick<HistoryEntry, 'recordType' | 'action'>>()
    .where('history.companyId', '=', context.caller.companyId)
    .where((eb) =>
      eb('recordId', '=', recordId).or(
        eb('history.userId', '=', recordId).and(eb.not(matchesEnum('recordType', 'shifts'))),
      ),
    );
  const { items, nextCursor } = await selectPage(
    query,
    { table: 'history', sortKey: 'sequence', sortShape: sequenceNumber, direction: 'desc' },
    page,
  );
  // Every record has at least the entry of its creation.
  if (items.length === 0) throw new ApiError('not_found');

  const nameById = await loadNames(
    context,
    items.map(({ changes }) => changes),
  );
  return {
    nextCursor,
    items: items.map(({ sequence, ...entry }) => ({
      ...entry,
      changes: toChanges(entry.changes, nameById),
    })),
  };
}

async function loadNames(
  { db }: CallerContext,
  changes: StoredChanges[],
): Promise<Map<string, string>> {
  const listIds = (column: string) =>
    changes.flatMap((change) => change[column] ?? []).filter((id) => typeof id === 'string');
  const [users, sites] = await Promise.all([
    db
      .selectFrom('users')
      .select(['id', 'fullName as name'])
      .where('id', '=', anyOf(listIds('user_id')))
      .execute(),
    db
      .selectFrom('sites')
      .select(['id', 'name'])
      .where('id', '=', anyOf(listIds('site_id')))
      .execute(),
  ]);
  return new Map([...users, ...sites].map(({ id, name }) => [id, name]));
}

function toChanges(changes: StoredChanges, nameById: Map<string, string>): HistoryChange[] {
  function toText(value: StoredValue = null): string | null {
    const valueText = Array.isArray(value) ? value.join(', ') : String(value ?? '');
    return valueText === '' ? null : (nameById.get(valueText) ?? valueText);
  }
  return Object.entries(changes).map(([column, values]) => ({
    field: toCamelCase(column),
    from: toText(values?.[0]),
    to: toText(values?.[1]),
  }));
}
