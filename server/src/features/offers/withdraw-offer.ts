import { ApiError } from '@scheduling/domain/api/errors';
import { isExchange } from '@scheduling/domain/offers/offer-kinds';

import { withSystemAccess } from '../../db/database';
import type { CallerContext, Input } from '../../operation';

import { notifyGuardsOfOffer } from './offer-messages';
import { lockOffer } from './offer-state';
import { getStoredOffer, isOwnExchange, selectRecipients, updateOffer } from './stored-offers';

export async function withdrawOffer(
  context: CallerContext,
  { id }: Input<'withdrawOffer'>,
): Promise<void> {
  const { db, caller } = context;
  const seenOffer = await getStoredOffer(context, id);
  if (caller.role === 'employee' && !isOwnExchange(context, seenOffer))
    throw new ApiError('not_found');

  await withSystemAccess(db, async () => {
    const offer = await lockOffer(context, seenOffer, ['open', 'awaiting_approval']);
    await updateOffer(context, id, { state: 'withdrawn' });
    // A vacancy or call-out can have thousands of recipients, who lose nothing and get no push.
    if (!isExchange(offer)) return;
    const parties = [offer, ...(await selectRecipients(context, id).select('userId').execute())];
    const otherIds = parties
      .map(({ userId }) => userId)
      .filter((userId) => userId !== caller.userId);
    await notifyGuardsOfOffer(context, offer, otherIds, 'Request withdrawn; nothing changes');
  });
}
