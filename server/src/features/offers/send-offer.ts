import { ApiError } from '@scheduling/domain/api/errors';
import type { Site } from '@scheduling/domain/api/sites';

import { insertRows } from '../../db/expressions';
import type { CallerContext } from '../../operation';

import type { Recipient } from './eligible-recipients';
import { notifyGuardsOfOffer } from './offer-messages';
import { selectRecipients, type StoredOffer } from './stored-offers';

type NewOffer = Pick<StoredOffer, 'kind' | 'startAt' | 'endAt'> &
  Partial<Pick<StoredOffer, 'headcount' | 'note' | 'vacancyId' | 'shiftId'>> & {
    site: Site;
  };

export function insertOffer(
  context: CallerContext,
  { site, ...offer }: NewOffer,
): Promise<StoredOffer> {
  const {
    db,
    now,
    caller: { companyId, userId },
  } = context;
  const userName = db.selectFrom('users').select('fullName').where('id', '=', userId);
  return db
    .insertInto('offers')
    .values({
      ...offer,
      companyId,
      userId,
      userName,
      createdAt: now.toISOString(),
      siteId: site.id,
      siteName: site.name,
      siteAddress: site.address,
    })
    .returningAll()
    .$castTo<StoredOffer>()
    .executeTakeFirstOrThrow();
}

/** Sends an offer to those of `eligibleRecipients` who do not have it yet. */
export async function sendOffer(
  context: CallerContext,
  offer: StoredOffer,
  eligibleRecipients: Recipient[],
): Promise<void> {
  if (eligibleRecipients.length === 0) throw new ApiError('nobody_eligible');

  const earlierRecipients = await selectRecipients(context, offer.id).select('userId').execute();
  const earlierIds = new Set(earlierRecipients.map(({ userId }) => userId));
  const recipients = eligibleRecipients
    .filter(({ id }) => !earlierIds.has(id))
    .map(({ id, fullName }) => ({
      companyId: offer.companyId,
      offerId: offer.id,
      userId: id,
      userName: fullName,
    }));
  await insertRows(context.db, 'offerRecipients', recipients);

  const titleByKind = {
    vacancy: 'Shift on offer',
    call_out: 'Call-out: can you come now?',
    handover: `${offer.userName} asks you to take a shift`,
    swap: `${offer.userName} asks you to swap a shift`,
  };
  await notifyGuardsOfOffer(
    context,
    offer,
    recipients.map(({ userId }) => userId),
    titleByKind[offer.kind],
  );
}
