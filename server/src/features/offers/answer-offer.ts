import { randomUUID } from 'node:crypto';

import { ApiError, assertNoProblem } from '@scheduling/domain/api/errors';
import type { OwnOffer } from '@scheduling/domain/api/offers';
import type { Shift } from '@scheduling/domain/api/shifts';
import { isExchange } from '@scheduling/domain/offers/offer-kinds';
import { getMinuteStart } from '@scheduling/domain/time/calendar';

import { withSystemAccess } from '../../db/database';
import { countRows } from '../../db/expressions';
import type { CallerContext, Input } from '../../operation';
import { applyChanges } from '../roster/apply-changes';
import { selectShiftsWithSite } from '../shifts/shift-queries';
import { lockSiteCover } from '../vacancies/vacancies';

import { acceptExchange } from './exchanges';
import { notifyGuardsOfOffer, notifyManagersOfOffer } from './offer-messages';
import { assertOfferState } from './offer-state';
import { getOwnOffer } from './read-offers';
import {
  getStoredOffer,
  selectOffers,
  selectRecipients,
  selectRecipientsWithShift,
  type StoredOffer,
  updateOffer,
} from './stored-offers';

export async function answerOffer(
  context: CallerContext,
  input: Input<'answerOffer'>,
): Promise<OwnOffer> {
  const offer = await getStoredOffer(context, input.id);
  await withSystemAccess(context.db, () => recordAnswer(context, offer, input));
  return getOwnOffer(context, offer);
}

export async function claimVacancy(
  context: CallerContext,
  { id }: Input<'claimVacancy'>,
): Promise<Shift> {
  // The enum's order puts an open offer before earlier ones for the same vacancy.
  const offer = await selectOffers(context)
    .where('vacancyId', '=', id)
    .orderBy('state')
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow();
  await withSystemAccess(context.db, () => recordAnswer(context, offer, { answer: 'accepted' }));
  return selectShiftsWithSite(context.db)
    .where('shifts.id', '=', selectOwnRecipient(context, offer.id).select('shiftId'))
    .where('shifts.userId', '=', context.caller.userId)
    .where('state', '<>', 'cancelled')
    .executeTakeFirstOrThrow(() => new ApiError('offer_closed'));
}

function selectOwnRecipient(context: CallerContext, offerId: string) {
  return selectRecipients(context, offerId).where('userId', '=', context.caller.userId);
}

async function recordAnswer(
  context: CallerContext,
  { id, siteId }: StoredOffer,
  { answer, minutesToArrival, returnShiftId }: Omit<Input<'answerOffer'>, 'id'>,
): Promise<void> {
  await lockSiteCover(context, siteId);
  const [offer, recipient] = await Promise.all([
    getStoredOffer(context, id),
    selectOwnRecipient(context, id).selectAll().executeTakeFirstOrThrow(),
  ]);
  if (recipient.answer === answer) return;
  if (recipient.answer === 'accepted') throw new ApiError('already_decided');
  await assertOfferState(context, offer, ['open']);

  let shiftId;
  if (answer === 'declined') {
    if (isExchange(offer)) await declineExchange(context, offer, recipient.userName);
  } else if (isExchange(offer)) {
    await acceptExchange(context, offer, returnShiftId);
  } else {
    if (offer.kind === 'call_out' && minutesToArrival === undefined)
      assertNoProblem('minutesToArrival', 'Required');
    shiftId = await createClaimedShift(context, offer);
  }

  await context.db
    .updateTable('offerRecipients')
    .set({ answer, answeredAt: context.now.toISOString(), minutesToArrival, shiftId })
    .where((eb) => eb.and({ offerId: id, userId: recipient.userId }))
    .execute();
  if (!isExchange(offer)) await settleOffer(context, offer, recipient.userName);
}

async function declineExchange(
  context: CallerContext,
  offer: StoredOffer,
  colleagueName: string,
): Promise<void> {
  await updateOffer(context, offer.id, { state: 'declined' });
  await notifyGuardsOfOffer(
    context,
    offer,
    [offer.userId],
    `${colleagueName} declined; the shift is still yours`,
  );
}

/** A replacement gets the notes of the released shift, which the offer itself does not show. */
async function getShiftNotes({ db }: CallerContext, offer: StoredOffer): Promise<string> {
  if (!offer.shiftId) return offer.note;
  const { notes } = await db
    .selectFrom('shifts')
    .select('notes')
    .where('id', '=', offer.shiftId)
    .executeTakeFirstOrThrow();
  return notes;
}

async function createClaimedShift(context: CallerContext, offer: StoredOffer): Promise<string> {
  const { siteId, endAt } = offer;
  // A responder's hours count from their answer, which may come long after the call.
  const startAt = offer.kind === 'call_out' ? getMinuteStart(context.now) : offer.startAt;
  const assignment = {
    userId: context.caller.userId,
    siteId,
    startAt,
    endAt,
    notes: await getShiftNotes(context, offer),
  };
  const id = randomUUID();
  try {
    await applyChanges(context, [{ id, isDraft: false, assignment }], {
      isConfirmed: true,
      createdBy: offer.userId,
      notification: 'none',
    });
  } catch (error) {
    // The rule's own message would tell a guard about a draft.
    throw error instanceof ApiError && error.code === 'shift_overlap'
      ? new ApiError('shift_overlap')
      : error;
  }
  return id;
}

/** Closes a filled offer. The managers are told of that, and of running out of recipients. */
async function settleOffer(
  context: CallerContext,
  offer: StoredOffer,
  callerName: string,
): Promise<void> {
  const recipients = selectRecipientsWithShift(context, offer.id);
  const [shiftCount, unansweredCount] = await Promise.all([
    countRows(recipients.where('shifts.id', 'is not', null)),
    countRows(recipients.where('answer', 'is', null)),
  ]);
  if (shiftCount >= offer.headcount) {
    await updateOffer(context, offer.id, { state: 'filled' });
    const title =
      offer.kind === 'call_out'
        ? `Call-out answered: ${shiftCount} coming`
        : `${callerName} took the shift`;
    await notifyManagersOfOffer(context, offer, title);
  } else if (unansweredCount === 0) {
    const title = `Everybody has answered: ${offer.headcount - shiftCount} still needed`;
    await notifyManagersOfOffer(context, offer, title);
  }
}
