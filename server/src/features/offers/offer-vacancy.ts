import { ApiError } from '@scheduling/domain/api/errors';
import type { ManagedOffer } from '@scheduling/domain/api/offers';
import type { Vacancy } from '@scheduling/domain/api/vacancies';
import { hasEnded, type Period } from '@scheduling/domain/shifts/period';

import { countRows } from '../../db/expressions';
import type { CallerContext, Input } from '../../operation';
import { findCandidates } from '../vacancies/candidates';
import { lockVacancy } from '../vacancies/vacancies';

import { getManagedOffer } from './read-offers';
import { insertOffer, sendOffer } from './send-offer';
import { selectOffers, type StoredOffer, updateOffer } from './stored-offers';

/** Offering a vacancy again widens its open offer, so nobody is asked twice. */
export async function offerVacancy(
  context: CallerContext,
  { id, userIds }: Input<'offerVacancy'>,
  releasedShiftId?: string,
): Promise<ManagedOffer> {
  const vacancy = await lockVacancy(context, id);
  if (hasEnded(vacancy, context.now)) throw new ApiError('shift_ended');
  const { site, startAt, endAt } = vacancy;
  // Equal vacancies reuse ids, so a release's id may be that of an offer for another of them.
  const openOffer = releasedShiftId ? undefined : await findOpenOffer(context, vacancy);
  const isOutdated = openOffer !== undefined && (await wasVacatedAgain(context, openOffer));
  if (isOutdated) await updateOffer(context, openOffer.id, { state: 'withdrawn' });
  const offer =
    (isOutdated ? undefined : openOffer) ??
    (await insertOffer(context, {
      kind: 'vacancy',
      vacancyId: id,
      shiftId: releasedShiftId,
      site,
      startAt,
      endAt,
    }));

  await sendOffer(context, offer, await findCandidates(context, vacancy, userIds));
  return getManagedOffer(context, offer);
}

function findOpenOffer(context: CallerContext, { id, startAt, endAt }: Vacancy) {
  return selectOffers(context)
    .where((eb) => eb.and({ vacancyId: id, startAt, endAt, state: 'open' }))
    .executeTakeFirst();
}

/** If so, the recipients may have seen the offer as taken, and need a new one. */
async function wasVacatedAgain(
  { db }: CallerContext,
  { siteId, startAt, endAt, createdAt }: StoredOffer,
): Promise<boolean> {
  const cancellations = db
    .selectFrom('shifts')
    .innerJoin('history', 'recordId', 'shifts.id')
    .where((eb) => eb.and({ siteId, startAt, endAt, state: 'cancelled' }))
    .where('occurredAt', '>', createdAt);
  return (await countRows(cancellations)) > 0;
}

/** Stores the state of offers whose post was filled directly, so a new vacancy cannot reopen them. */
export async function closeFilledOffers(
  { db, caller: { companyId } }: CallerContext,
  { siteId, startAt, endAt }: Period & { siteId: string },
): Promise<void> {
  await db
    .updateTable('offers')
    .set({ state: 'filled' })
    .where((eb) => eb.and({ companyId, siteId, startAt, endAt, kind: 'vacancy', state: 'open' }))
    .execute();
}
