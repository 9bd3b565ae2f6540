import { assertNoProblem } from '@scheduling/domain/api/errors';
import type { ManagedOffer } from '@scheduling/domain/api/offers';
import { findPeriodProblem, hasEnded } from '@scheduling/domain/shifts/period';
import { getMinuteStart } from '@scheduling/domain/time/calendar';

import type { CallerContext, Input } from '../../operation';
import { applyChanges } from '../roster/apply-changes';
import { getSite, getSiteZone } from '../sites/read-sites';

import { listEligibleRecipients } from './eligible-recipients';
import { notifyGuardsOfOffer } from './offer-messages';
import { lockOffer } from './offer-state';
import { getManagedOffer } from './read-offers';
import { insertOffer, sendOffer } from './send-offer';
import { selectOffers, selectRecipients, updateOffer } from './stored-offers';

export async function startCallOut(
  context: CallerContext,
  { siteId, ...details }: Input<'startCallOut'>,
): Promise<ManagedOffer> {
  const callOut = {
    ...details,
    kind: 'call_out' as const,
    site: await getSite(context, { id: siteId }),
    startAt: getMinuteStart(context.now),
  };
  assertNoProblem('endAt', findPeriodProblem(callOut, await getSiteZone(context, siteId)));

  const offer = await insertOffer(context, callOut);
  const readyUsers = await context.db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ companyId: offer.companyId, dutyStatus: 'ready' }))
    .execute();
  const readyUserIds = readyUsers.map(({ id }) => id);
  await sendOffer(context, offer, await listEligibleRecipients(context, callOut, readyUserIds));
  return getManagedOffer(context, offer);
}

export async function endCallOut(
  context: CallerContext,
  { id }: Input<'endCallOut'>,
): Promise<ManagedOffer> {
  const callOut = await selectOffers(context)
    .where((eb) => eb.and({ id, kind: 'call_out' }))
    .executeTakeFirstOrThrow();
  if (hasEnded(callOut, context.now)) return getManagedOffer(context, callOut);
  const offer = await lockOffer(context, callOut, ['open', 'filled', 'withdrawn']);

  const endAt = getMinuteStart(context.now, 1);
  const shifts = await context.db
    .selectFrom('shifts')
    .selectAll()
    .where('id', 'in', selectRecipients(context, id).select('shiftId'))
    .where('state', '<>', 'cancelled')
    .where('startAt', '<', endAt)
    .where('endAt', '>', endAt)
    .execute();
  const changes = shifts.map((shift) => ({
    id: shift.id,
    version: shift.version,
    isDraft: false,
    assignment: { ...shift, endAt },
  }));
  await applyChanges(context, changes, { isConfirmed: true, notification: 'none' });
  await updateOffer(context, id, { state: 'withdrawn', endAt });
  await notifyGuardsOfOffer(
    context,
    { ...offer, endAt },
    shifts.map(({ userId }) => userId),
    'Call-out ended',
  );
  return getManagedOffer(context, offer);
}
