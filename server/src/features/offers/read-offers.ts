import { type NotNull, sql } from 'kysely';

import type { ManagedOffer, OwnOffer } from '@scheduling/domain/api/offers';
import { isExchange, isUndecided } from '@scheduling/domain/offers/offer-kinds';

import { withSystemAccess } from '../../db/database';
import { countRows } from '../../db/expressions';
import type { CallerContext, Input } from '../../operation';
import { getSite } from '../sites/read-sites';

import { getCurrentState } from './offer-state';
import {
  getStoredOffer,
  isOwnExchange,
  selectOffers,
  selectRecipients,
  selectRecipientsWithShift,
  type StoredOffer,
} from './stored-offers';

const recordedWarnings = sql<string[]>`coalesce((select changes -> 'warnings' -> 1 from history
  where record_id = shifts.id and user_id = shifts.user_id and action = 'warned'
  order by sequence desc limit 1), '[]')`;

function listUnendedOffers(context: CallerContext): Promise<StoredOffer[]> {
  return selectOffers(context)
    .where('endAt', '>', context.now.toISOString())
    .orderBy('startAt')
    .orderBy('createdAt')
    .execute();
}

async function buildSharedFields(context: CallerContext, offer: StoredOffer) {
  const { companyId, userId, siteId, shiftId, createdAt, ...shownFields } = offer;
  const [state, colleague] = await Promise.all([
    getCurrentState(context, offer),
    isExchange(offer)
      ? selectRecipients(context, offer.id).select('userName').executeTakeFirst()
      : undefined,
  ]);
  return { ...shownFields, state, colleagueName: colleague?.userName ?? null };
}

async function buildOwnOffer(context: CallerContext, offer: StoredOffer): Promise<OwnOffer> {
  const sharedFields = await buildSharedFields(context, offer);
  if (isOwnExchange(context, offer)) {
    const shiftId = offer.state === 'filled' ? (offer.returnShift?.id ?? null) : offer.shiftId;
    return { ...sharedFields, isMadeByCaller: true, answer: null, shiftId };
  }
  const reply = await selectRecipientsWithShift(context, offer.id)
    .select(['answer', 'shifts.id as shiftId'])
    .where('offerRecipients.userId', '=', context.caller.userId)
    .executeTakeFirstOrThrow();
  return { ...sharedFields, isMadeByCaller: false, ...reply };
}

async function buildManagedOffer(
  context: CallerContext,
  offer: StoredOffer,
): Promise<ManagedOffer> {
  const [sharedFields, { timeZone }, recipientCount, answers] = await Promise.all([
    buildSharedFields(context, offer),
    getSite(context, { id: offer.siteId }),
    countRows(selectRecipients(context, offer.id)),
    selectRecipientsWithShift(context, offer.id)
      .innerJoin('users', 'users.id', 'offerRecipients.userId')
      .select(['users.id', 'userName', 'phone', 'answer', 'answeredAt', 'minutesToArrival'])
      .select(['shifts.id as shiftId', recordedWarnings.as('warnings')])
      .where('answer', 'is not', null)
      .orderBy('answer')
      .orderBy('answeredAt')
      .$narrowType<{ answer: NotNull; answeredAt: NotNull }>()
      .execute(),
  ]);
  return { ...sharedFields, site: { id: offer.siteId, timeZone }, recipientCount, answers };
}

export async function listOwnOffers(context: CallerContext): Promise<OwnOffer[]> {
  const offers = await listUnendedOffers(context);
  if (offers.length === 0) return [];
  return withSystemAccess(context.db, () =>
    Promise.all(offers.map((offer) => buildOwnOffer(context, offer))),
  );
}

export async function getOwnOffer(
  context: CallerContext,
  { id }: Input<'getOwnOffer'>,
): Promise<OwnOffer> {
  const offer = await getStoredOffer(context, id);
  return withSystemAccess(context.db, () => buildOwnOffer(context, offer));
}

export async function listManagedOffers(context: CallerContext): Promise<ManagedOffer[]> {
  const isCurrent = (offer: Pick<ManagedOffer, 'kind' | 'state'>) =>
    isUndecided(offer) || (offer.kind === 'call_out' && offer.state === 'filled');
  const offers = (await listUnendedOffers(context)).filter(isCurrent);
  const managedOffers = await Promise.all(offers.map((offer) => buildManagedOffer(context, offer)));
  // These have the current state, which can differ from the stored one.
  return managedOffers.filter(isCurrent);
}

export async function getManagedOffer(
  context: CallerContext,
  { id }: Input<'getManagedOffer'>,
): Promise<ManagedOffer> {
  return buildManagedOffer(context, await getStoredOffer(context, id));
}
