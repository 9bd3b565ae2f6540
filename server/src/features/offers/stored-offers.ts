import type { Selectable, Updateable } from 'kysely';

import { ApiError } from '@scheduling/domain/api/errors';
import type { OwnOffer, ReturnShift } from '@scheduling/domain/api/offers';
import { isExchange, isUndecided } from '@scheduling/domain/offers/offer-kinds';
import { hasEnded, hasStarted } from '@scheduling/domain/shifts/period';

import { anyOf, countRows } from '../../db/expressions';
import type { Offers } from '../../db/schema.generated';
import type { CallerContext } from '../../operation';
import { listEqualVacancies, lockSiteCover } from '../vacancies/vacancies';

// Apart from `selectOffers`, everything here needs a manager's or the system's access.

export type StoredOffer = Omit<Selectable<Offers>, 'returnShift'> & {
  returnShift: ReturnShift | null;
};

/** Row-level security narrows an employee's offers to those that they made or received. */
export function selectOffers({ db, caller }: CallerContext) {
  return db
    .selectFrom('offers')
    .selectAll()
    .where('companyId', '=', caller.companyId)
    .$castTo<StoredOffer>();
}

export function getStoredOffer(context: CallerContext, id: string): Promise<StoredOffer> {
  return selectOffers(context).where('id', '=', id).executeTakeFirstOrThrow();
}

/** An offer also ends without being touched: when its time passes, or the plan changes under it. */
export async function getCurrentState(
  context: CallerContext,
  offer: StoredOffer,
): Promise<OwnOffer['state']> {
  if (!isUndecided(offer)) return offer.state;
  if (hasEnded(offer, context.now)) return 'lapsed';
  if (isExchange(offer)) return (await isExchangeIntact(context, offer)) ? offer.state : 'lapsed';
  const isFilled =
    offer.kind === 'vacancy' && (await listEqualVacancies(context, offer)).length === 0;
  return isFilled ? 'filled' : offer.state;
}

async function isExchangeIntact(context: CallerContext, offer: StoredOffer): Promise<boolean> {
  // Erasing the colleague deletes the recipient row.
  const hasColleague = (await countRows(selectRecipients(context, offer.id))) > 0;
  return hasColleague && areShiftsUnchanged(context, offer);
}

async function areShiftsUnchanged(
  { db, now }: CallerContext,
  { shiftId, shiftVersion, returnShift }: StoredOffer,
): Promise<boolean> {
  const versionById = new Map([[shiftId, shiftVersion]]);
  if (returnShift) versionById.set(returnShift.id, returnShift.version);
  const shifts = await db
    .selectFrom('shifts')
    .selectAll()
    .where('id', '=', anyOf([...versionById.keys()]))
    .execute();
  return shifts.every(
    (shift) => shift.version === versionById.get(shift.id) && !hasStarted(shift, now),
  );
}

/** Every change to an offer runs under its site's lock, so of any number of claims one is first. */
export async function lockOffer(
  context: CallerContext,
  { id, siteId }: StoredOffer,
  expectedStates: OwnOffer['state'][],
): Promise<StoredOffer> {
  await lockSiteCover(context, siteId);
  const offer = await getStoredOffer(context, id);
  const state = await getCurrentState(context, offer);
  if (!expectedStates.includes(state))
    throw new ApiError(state === 'filled' ? 'offer_taken' : 'offer_closed');
  return offer;
}

export async function updateOffer(
  { db }: CallerContext,
  id: string,
  changes: Updateable<Offers>,
): Promise<void> {
  await db.updateTable('offers').set(changes).where('id', '=', id).execute();
}

export function selectRecipients({ db }: CallerContext, offerId: string) {
  return db.selectFrom('offerRecipients').where('offerId', '=', offerId);
}

/** Joins each recipient to the shift that their answer got them, for as long as they hold it. */
export function selectRecipientsWithShift(context: CallerContext, offerId: string) {
  return selectRecipients(context, offerId).leftJoin('shifts', (join) =>
    join
      .onRef('shifts.id', '=', 'shiftId')
      .onRef('shifts.userId', '=', 'offerRecipients.userId')
      .on('shifts.state', '<>', 'cancelled'),
  );
}

/** The one recipient of a hand-over or swap. */
export function getColleague(context: CallerContext, offerId: string) {
  return selectRecipients(context, offerId)
    .select(['userId', 'userName'])
    .executeTakeFirstOrThrow();
}
