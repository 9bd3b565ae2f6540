import { ApiError } from '@scheduling/domain/api/errors';
import type { ManagedOffer } from '@scheduling/domain/api/offers';
import type { Vacancy } from '@scheduling/domain/api/vacancies';
import { hasEnded } from '@scheduling/domain/shifts/period';
import { getNeedId } from '@scheduling/domain/vacancies/vacancy-id';

import { countRows } from '../../db/expressions';
import type { CallerContext, Input } from '../../operation';
import { listEqualVacancies, lockVacancy } from '../vacancies/vacancies';

import { listEligibleRecipients } from './eligible-recipients';
import type { SitePeriod } from './nearby-cover';
import { getCurrentState } from './offer-state';
import { getManagedOffer } from './read-offers';
import { insertOffer, sendOffer } from './send-offer';
import { selectOffers, type StoredOffer, updateOffer } from './stored-offers';

/** Offering a vacancy again widens its open offer, so nobody is asked twice. */
export async function offerVacancy(
  context: CallerContext,
  { id, userIds }: Input<'offerVacancy'>,
  releasedShift?: { id: string; userId: string },
): Promise<ManagedOffer> {
  const vacancy = await lockVacancy(context, id);
  if (hasEnded(vacancy, context.now)) throw new ApiError('shift_ended');
  const { site, startAt, endAt } = vacancy;
  const details = { kind: 'vacancy' as const, site, startAt, endAt };
  // Equal vacancies reuse ids, so a release's id may be that of an offer for another of them.
  const openOffer = releasedShift ? undefined : await reuseOpenOffer(context, vacancy);
  const offer =
    openOffer ??
    (await insertOffer(context, { ...details, vacancyId: id, shiftId: releasedShift?.id }));

  const recipients = await listEligibleRecipients(context, details, userIds, releasedShift?.userId);
  await sendOffer(context, offer, recipients);
  return getManagedOffer(context, offer);
}

/** Returns the vacancy's open offer, or withdraws it if it is outdated. */
async function reuseOpenOffer(context: CallerContext, vacancy: Vacancy) {
  const offer = await findOpenOffer(context, vacancy);
  if (!offer) return undefined;
  if (await wasVacatedAgain(context, offer)) {
    await updateOffer(context, offer.id, { state: 'withdrawn' });
    return undefined;
  }
  await updateOffer(context, offer.id, { vacancyId: vacancy.id });
  return offer;
}

/** Filling any of a need's equal vacancies removes the first id, which an open offer may hold. */
async function findOpenOffer(context: CallerContext, vacancy: Vacancy) {
  const { siteId, startAt, endAt } = vacancy;
  const offers = await selectOffers(context)
    .where((eb) => eb.and({ siteId, startAt, endAt, state: 'open' }))
    .execute();
  const exactMatch = offers.find(({ vacancyId }) => vacancyId === vacancy.id);
  if (exactMatch || offers.length === 0) return exactMatch;

  const currentIds = (await listEqualVacancies(context, vacancy)).map(({ id }) => id);
  return offers.find(
    ({ vacancyId }) =>
      vacancyId !== null &&
      getNeedId(vacancyId) === getNeedId(vacancy.id) &&
      !currentIds.includes(vacancyId),
  );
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

/** Stores the state of offers that a change of plan has ended, so a new vacancy cannot reopen them. */
export async function closeEndedOffers(
  context: CallerContext,
  { siteId, startAt, endAt }: SitePeriod,
): Promise<void> {
  const offers = await selectOffers(context)
    .where((eb) => eb.and({ siteId, kind: 'vacancy', state: 'open' }))
    .where('startAt', '<', endAt)
    .where('endAt', '>', startAt)
    .execute();
  for (const offer of offers) {
    const state = await getCurrentState(context, offer);
    if (state !== 'open')
      await updateOffer(context, offer.id, { state: state === 'filled' ? state : 'withdrawn' });
  }
}
