import { ApiError } from '@scheduling/domain/api/errors';
import type { Site } from '@scheduling/domain/api/sites';
import type { Candidate } from '@scheduling/domain/api/vacancies';

import { insertRows } from '../../db/expressions';
import type { CallerContext } from '../../operation';

import { notifyGuardsOfOffer } from './offer-messages';
import { getStoredOffer, selectRecipients, type StoredOffer } from './stored-offers';

type NewOffer = Pick<StoredOffer, 'kind' | 'startAt' | 'endAt'> &
  Partial<Pick<StoredOffer, 'headcount' | 'note' | 'vacancyId' | 'shiftId' | 'shiftVersion'>> & {
    site: Site;
  };

export async function insertOffer(
  context: CallerContext,
  { site, ...offer }: NewOffer,
): Promise<StoredOffer> {
  const {
    db,
    now,
    caller: { companyId, userId },
  } = context;
  const userName = db.selectFrom('users').select('fullName').where('id', '=', userId);
  const { id } = await db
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
    .returning('id')
    .executeTakeFirstOrThrow();
  return getStoredOffer(context, id);
}

/** Sends an offer to those of `candidates` who are eligible and do not have it yet. */
export async function sendOffer(
  context: CallerContext,
  offer: StoredOffer,
  candidates: Candidate[],
): Promise<void> {
  const eligibleCandidates = candidates.filter(({ eligible }) => eligible);
  if (eligibleCandidates.length === 0) throw new ApiError('nobody_eligible');

  const earlierRecipients = await selectRecipients(context, offer.id).select('userId').execute();
  const earlierIds = new Set(earlierRecipients.map(({ userId }) => userId));
  const recipients = eligibleCandidates
    .filter(({ userId }) => !earlierIds.has(userId))
    .map(({ userId, fullName }) => ({
      companyId: offer.companyId,
      offerId: offer.id,
      userId,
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
