import { randomUUID } from 'node:crypto';

import { getNeedId } from '@scheduling/domain/vacancies/vacancy-id';

import type { CallerContext, Input } from '../../operation';
import { getSite } from '../sites/read-sites';

const needColumns = [
  'id',
  'siteId',
  'weekdays',
  'startTime',
  'endTime',
  'headcount',
  'fromDate',
  'untilDate',
] as const;

export async function listCoverNeeds(context: CallerContext, input: Input<'listCoverNeeds'>) {
  const { id: siteId, companyId } = await getSite(context, input);
  return context.db
    .selectFrom('coverNeeds')
    .select(needColumns)
    .where((eb) => eb.and({ companyId, siteId }))
    .orderBy('fromDate')
    .orderBy('startTime')
    .execute();
}

export async function addCoverNeed(
  context: CallerContext,
  { id: siteId, ...need }: Input<'addCoverNeed'>,
) {
  const { companyId } = await getSite(context, { id: siteId });
  return context.db
    .insertInto('coverNeeds')
    .values({ ...need, id: getNeedId(randomUUID()), companyId, siteId })
    .returning(needColumns)
    .executeTakeFirstOrThrow();
}

export function replaceCoverNeed(
  { db, caller: { companyId } }: CallerContext,
  { id, ...need }: Input<'replaceCoverNeed'>,
) {
  return db
    .updateTable('coverNeeds')
    .set({ untilDate: null, ...need })
    .where((eb) => eb.and({ id, companyId }))
    .returning(needColumns)
    .executeTakeFirstOrThrow();
}

export async function deleteCoverNeed(
  { db, caller: { companyId } }: CallerContext,
  { id }: Input<'deleteCoverNeed'>,
): Promise<void> {
  await db
    .deleteFrom('coverNeeds')
    .where((eb) => eb.and({ id, companyId }))
    .returning('id')
    .executeTakeFirstOrThrow();
}
