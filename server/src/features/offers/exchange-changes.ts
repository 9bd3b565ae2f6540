import { needsReconfirmation } from '@scheduling/domain/shifts/assignment';
import { hasStarted } from '@scheduling/domain/shifts/period';

import type { CallerContext } from '../../operation';

import type { SitePeriod } from './nearby-cover';
import { selectRecipients, type StoredOffer } from './stored-offers';

/** A shift as it was when its guard put it forward. */
interface AgreedShift extends SitePeriod {
  id: string | null;
  userId: string;
}

async function buildReassignment(
  { db, now }: CallerContext,
  agreed: AgreedShift,
  newUserId: string,
) {
  const before = await db
    .selectFrom('shifts')
    .selectAll()
    .where('id', '=', agreed.id)
    .executeTakeFirstOrThrow();
  const isChanged =
    before.state === 'cancelled' || needsReconfirmation(before, { ...before, ...agreed });
  if (isChanged || hasStarted(before, now)) return null;
  const assignment = { ...before, userId: newUserId };
  return { id: before.id, version: before.version, isDraft: false, before, assignment };
}

/**
 * The changes that give each shift of a hand-over or swap to the other guard. Null once a shift has
 * started, is cancelled, or has another person, site or time than the guards agreed on.
 */
export async function buildExchangeChanges(context: CallerContext, offer: StoredOffer) {
  // Erasing the colleague deletes this row.
  const colleague = await selectRecipients(context, offer.id).select('userId').executeTakeFirst();
  if (!colleague) return null;

  const reassignments = [
    buildReassignment(context, { ...offer, id: offer.shiftId }, colleague.userId),
  ];
  if (offer.returnShift) {
    const returnShift = { ...offer.returnShift, userId: colleague.userId };
    reassignments.push(buildReassignment(context, returnShift, offer.userId));
  }
  const changes = await Promise.all(reassignments);
  return changes.every((change) => change !== null) ? changes : null;
}
