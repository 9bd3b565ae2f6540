import { ApiError } from '@scheduling/domain/api/errors';
import { isExchange } from '@scheduling/domain/offers/offer-kinds';

import { withSystemAccess } from '../../db/database';
import type { CallerContext, Input } from '../../operation';

import { notifyGuardsOfOffer } from './offer-messages';
import { getStoredOffer, lockOffer, selectRecipients, updateOffer } from './stored-offers';

export async function withdrawOffer(
  context: CallerContext,
  { id }: Input<'withdrawOffer'>,
): Promise<void> {
  const { db, caller } = context;
  const seenOffer = await getStoredOffer(context, id);
  if (caller.role === 'employee' && seenOffer.userId !== caller.userId)
    throw new ApiError('not_found');

  await withSystemAccess(db, async () => {
    const offer = await lockOffer(context, seenOffer, ['open', 'awaiting_approval']);
    await updateOffer(context, id, { state: 'withdrawn' });
    // The many who were merely offered a vacancy are not woken for this.
    if (!isExchange(offer)) return;
    const parties = [offer, ...(await selectRecipients(context, id).select('userId').execute())];
    const otherIds = parties
      .map(({ userId }) => userId)
      .filter((userId) => userId !== caller.userId);
    await notifyGuardsOfOffer(context, offer, otherIds, 'Request withdrawn; nothing changes');
  });
}
