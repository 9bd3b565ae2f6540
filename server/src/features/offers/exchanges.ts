import { ApiError, assertNoProblem } from '@scheduling/domain/api/errors';
import type { OwnOffer, ReturnShift } from '@scheduling/domain/api/offers';
import { isUndecided } from '@scheduling/domain/offers/offer-kinds';
import { hasStarted } from '@scheduling/domain/shifts/period';

import { withSystemAccess } from '../../db/database';
import type { CallerContext, Input } from '../../operation';
import { evaluateAssignments, loadRosterFacts, releaseBooking } from '../roster/roster-facts';
import { getOwnShift } from '../shifts/read-own-shifts';
import { lockSiteCover } from '../vacancies/vacancies';

import { listEligibleRecipients } from './eligible-recipients';
import { buildExchangeChanges } from './exchange-changes';
import { notifyGuardsOfOffer, notifyManagersOfOffer } from './offer-messages';
import { getCurrentState } from './offer-state';
import { getOwnOffer } from './read-offers';
import { insertOffer, sendOffer } from './send-offer';
import { getColleague, selectOffers, type StoredOffer, updateOffer } from './stored-offers';

export async function getExchangeableShift(context: CallerContext, id: string) {
  const shift = await getOwnShift(context, { id });
  if (shift.state === 'cancelled') throw new ApiError('shift_cancelled');
  if (hasStarted(shift, context.now)) throw new ApiError('shift_started');
  return shift;
}

export async function proposeExchange(
  context: CallerContext,
  { id: shiftId, kind, userId }: Input<'proposeExchange'>,
): Promise<OwnOffer> {
  const { site, startAt, endAt } = await getExchangeableShift(context, shiftId);
  const exchange = { kind, site, startAt, endAt, shiftId };

  const id = await withSystemAccess(context.db, async () => {
    await lockSiteCover(context, site.id);
    await assertNoPendingExchange(context, exchange);
    const offer = await insertOffer(context, exchange);
    await sendOffer(context, offer, await listEligibleRecipients(context, exchange, [userId]));
    return offer.id;
  });
  return getOwnOffer(context, { id });
}

async function assertNoPendingExchange(
  context: CallerContext,
  { shiftId, endAt }: Pick<StoredOffer, 'shiftId' | 'endAt'>,
): Promise<void> {
  const earlierOffers = await selectOffers(context)
    .where((eb) => eb.and({ shiftId, endAt }))
    .execute();
  for (const offer of earlierOffers) {
    if (isUndecided({ state: await getCurrentState(context, offer) }))
      throw new ApiError('exchange_pending');
  }
}

/** The caller, as the colleague, agrees. Needs the system's access. */
export async function acceptExchange(
  context: CallerContext,
  openOffer: StoredOffer,
  returnShiftId?: string,
): Promise<void> {
  const returnShift =
    openOffer.kind === 'swap' ? await copyReturnShift(context, returnShiftId) : null;
  const offer = { ...openOffer, returnShift };
  await assertExchangePossible(context, offer);
  await updateOffer(context, offer.id, { state: 'awaiting_approval', returnShift });

  const { userName } = await getColleague(context, offer.id);
  await notifyGuardsOfOffer(
    context,
    offer,
    [offer.userId],
    `${userName} agreed; a manager decides next`,
  );
  await notifyManagersOfOffer(
    context,
    offer,
    `${offer.userName} and ${userName} ask to ${returnShift ? 'swap shifts' : 'hand over a shift'}`,
  );
}

async function copyReturnShift(context: CallerContext, shiftId = ''): Promise<ReturnShift> {
  if (!shiftId) assertNoProblem('returnShiftId', 'Choose the shift that you give in return');
  const { id, site, startAt, endAt } = await getExchangeableShift(context, shiftId);
  return { id, siteId: site.id, siteName: site.name, siteAddress: site.address, startAt, endAt };
}

/** The refusal names no rule, since that could be about the other guard. */
async function assertExchangePossible(context: CallerContext, offer: StoredOffer): Promise<void> {
  const changes = await buildExchangeChanges(context, offer);
  if (!changes) throw new ApiError('offer_closed');
  const facts = await loadRosterFacts(
    context,
    changes.flatMap(({ before, assignment }) => [before, assignment]),
  );
  for (const { before } of changes) releaseBooking(facts, before);
  const ruleResults = evaluateAssignments(
    facts,
    changes.map(({ assignment }) => assignment),
  );
  if (ruleResults.some(({ blockers }) => blockers.length > 0))
    throw new ApiError('exchange_not_possible');
}
