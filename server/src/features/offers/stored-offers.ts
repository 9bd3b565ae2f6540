import type { Selectable, Updateable } from 'kysely';

import type { ReturnShift } from '@scheduling/domain/api/offers';
import { isExchange } from '@scheduling/domain/offers/offer-kinds';

import type { Offers } from '../../db/schema.generated';
import type { CallerContext } from '../../operation';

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

export function isOwnExchange({ caller }: CallerContext, offer: StoredOffer): boolean {
  return isExchange(offer) && offer.userId === caller.userId;
}

export async function updateOffer(
  { db }: CallerContext,
  id: string,
  changes: Updateable<Offers>,
): Promise<void> {
  await db.updateTable('offers').set(changes).where('id', '=', id).execute();
}

/** Row-level security shows an employee only their own row. */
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
