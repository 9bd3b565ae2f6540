import { anyOf } from '../../db/expressions';
import type { CallerContext, Input, Output } from '../../operation';
import { applyChanges } from '../roster/apply-changes';

import { notifyGuardsOfOffer } from './offer-messages';
import {
  getColleague,
  getStoredOffer,
  lockOffer,
  type StoredOffer,
  updateOffer,
} from './stored-offers';

/** Gives each shift of an exchange to the other guard. */
export async function buildExchangeChanges(context: CallerContext, offer: StoredOffer) {
  const colleague = await getColleague(context, offer.id);
  const shifts = await context.db
    .selectFrom('shifts')
    .selectAll()
    .where('id', '=', anyOf([offer.shiftId, offer.returnShift?.id ?? null]))
    .execute();
  return shifts.map((before) => {
    const isOffered = before.id === offer.shiftId;
    return {
      id: before.id,
      // The version that both guards agreed on.
      version: (isOffered ? offer.shiftVersion : offer.returnShift?.version) ?? undefined,
      isDraft: false,
      before,
      assignment: { ...before, userId: isOffered ? colleague.userId : offer.userId },
    };
  });
}

export async function decideExchange(
  context: CallerContext,
  { id, isApproved, stopOnWarnings }: Input<'decideExchange'>,
): Promise<Output<'decideExchange'>> {
  const offer = await lockOffer(context, await getStoredOffer(context, id), ['awaiting_approval']);
  const changes = isApproved ? await buildExchangeChanges(context, offer) : [];
  const { isSaved, warnings } = await applyChanges(context, changes, {
    stopOnWarnings,
    isConfirmed: true,
    notification: 'none',
  });
  if (!isSaved) return { isSaved, warnings };

  await updateOffer(context, id, { state: isApproved ? 'filled' : 'declined' });
  if (isApproved)
    await context.db
      .updateTable('offerRecipients')
      .set({ shiftId: offer.shiftId })
      .where('offerId', '=', id)
      .execute();
  const colleague = await getColleague(context, id);
  const title = `${offer.kind === 'swap' ? 'Swap' : 'Hand-over'} ${isApproved ? 'approved' : 'declined'}`;
  await notifyGuardsOfOffer(context, offer, [offer.userId, colleague.userId], title);
  return { isSaved, warnings };
}
