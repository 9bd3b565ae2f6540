import { ApiError } from '@scheduling/domain/api/errors';

import type { CallerContext, Input, Output } from '../../operation';
import { applyChanges } from '../roster/apply-changes';
import { markConfirmed } from '../shifts/confirm-shifts';

import { buildExchangeChanges } from './exchange-changes';
import { notifyGuardsOfOffer } from './offer-messages';
import { lockOffer } from './offer-state';
import { getColleague, getStoredOffer, type StoredOffer, updateOffer } from './stored-offers';

export async function decideExchange(
  context: CallerContext,
  { id, isApproved, stopOnWarnings }: Input<'decideExchange'>,
): Promise<Output<'decideExchange'>> {
  const offer = await lockOffer(context, await getStoredOffer(context, id), ['awaiting_approval']);
  const changes = isApproved ? await buildExchangeChanges(context, offer) : [];
  if (!changes) throw new ApiError('offer_closed');
  const { isSaved, warnings } = await applyChanges(context, changes, {
    stopOnWarnings,
    notification: 'none',
  });
  if (!isSaved) return { isSaved, warnings };

  if (isApproved) await confirmOfferedShift(context, offer);
  await updateOffer(context, id, { state: isApproved ? 'filled' : 'declined' });
  const colleague = await getColleague(context, id);
  const title = `${offer.kind === 'swap' ? 'Swap' : 'Hand-over'} ${isApproved ? 'approved' : 'declined'}`;
  await notifyGuardsOfOffer(context, offer, [offer.userId, colleague.userId], title);
  return { isSaved, warnings };
}

/** The colleague has accepted this shift. The other guard did not choose the return shift. */
async function confirmOfferedShift(
  context: CallerContext,
  { id, shiftId }: StoredOffer,
): Promise<void> {
  await Promise.all([
    shiftId && markConfirmed(context, [shiftId]),
    context.db.updateTable('offerRecipients').set({ shiftId }).where('offerId', '=', id).execute(),
  ]);
}
