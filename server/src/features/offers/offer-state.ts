import { ApiError } from '@scheduling/domain/api/errors';
import type { OfferState } from '@scheduling/domain/api/offers';
import { isExchange, isUndecided } from '@scheduling/domain/offers/offer-kinds';
import { isSamePeriod } from '@scheduling/domain/shifts/assignment';
import { hasEnded } from '@scheduling/domain/shifts/period';
import { getPostId } from '@scheduling/domain/vacancies/vacancy-id';

import type { CallerContext } from '../../operation';
import { toVacancies } from '../vacancies/compute-cover';
import { lockSiteCover } from '../vacancies/vacancies';

import { buildExchangeChanges } from './exchange-changes';
import { computeNearbyCover } from './nearby-cover';
import { getStoredOffer, type StoredOffer } from './stored-offers';

// Everything here needs a manager's or the system's access.

/** An offer also ends without an update: when its time passes, or when the plan changes. */
export async function getCurrentState(
  context: CallerContext,
  offer: StoredOffer,
): Promise<OfferState> {
  if (!isUndecided(offer)) return offer.state;
  if (hasEnded(offer, context.now)) return 'lapsed';
  if (offer.vacancyId) return getVacancyOfferState(context, offer, offer.vacancyId);
  if (isExchange(offer) && !(await buildExchangeChanges(context, offer))) return 'lapsed';
  return offer.state;
}

async function getVacancyOfferState(
  context: CallerContext,
  offer: StoredOffer,
  vacancyId: string,
): Promise<OfferState> {
  const covers = await computeNearbyCover(context, offer);
  const isOfferedPost = ({ id }: { id: string }) => getPostId(id) === getPostId(vacancyId);
  if (!covers.some(({ posts }) => posts.some(isOfferedPost))) return 'lapsed';

  // Vacancies with the same times are interchangeable.
  const vacancies = toVacancies(covers);
  if (vacancies.some((vacancy) => isSamePeriod(vacancy, offer))) return 'open';
  return vacancies.some(isOfferedPost) ? 'lapsed' : 'filled';
}

export async function assertOfferState(
  context: CallerContext,
  offer: StoredOffer,
  expectedStates: OfferState[],
): Promise<void> {
  const state = await getCurrentState(context, offer);
  if (!expectedStates.includes(state))
    throw new ApiError(state === 'filled' && !isExchange(offer) ? 'offer_taken' : 'offer_closed');
}

/** Every change to an offer runs under its site's lock, so of any number of claims one is first. */
export async function lockOffer(
  context: CallerContext,
  { id, siteId }: StoredOffer,
  expectedStates: OfferState[],
): Promise<StoredOffer> {
  await lockSiteCover(context, siteId);
  const offer = await getStoredOffer(context, id);
  await assertOfferState(context, offer, expectedStates);
  return offer;
}
