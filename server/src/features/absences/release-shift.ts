import { ApiError } from '@scheduling/domain/api/errors';
import { hasEnded, splitAtCurrentMinute } from '@scheduling/domain/shifts/period';

import type { CallerContext, Input, Output } from '../../operation';
import { closeFilledOffers, offerVacancy } from '../offers/offer-vacancy';
import { applyChanges } from '../roster/apply-changes';
import { getManagedShift } from '../shifts/read-managed-shifts';
import { createVacancy, listEqualVacancies, lockSiteCover } from '../vacancies/vacancies';

export async function releaseShift(
  context: CallerContext,
  { id, version, offer, userIds }: Input<'releaseShift'>,
): Promise<Output<'releaseShift'>> {
  const shift = await getManagedShift(context, { id });
  if (hasEnded(shift, context.now)) throw new ApiError('shift_ended');
  await lockSiteCover(context, shift.siteId);

  const { worked, remaining } = splitAtCurrentMinute(shift, context.now);
  const post = { ...shift, ...remaining };
  const earlierIds = (await listEqualVacancies(context, post)).map((vacancy) => vacancy.id);
  if (earlierIds.length === 0) await closeFilledOffers(context, post);
  const change = {
    id,
    version: version ?? shift.version,
    isDraft: false,
    assignment: worked && { ...shift, ...worked },
  };
  await applyChanges(context, [change], { isConfirmed: shift.state === 'confirmed' });

  // A site that states no cover gets no vacancy from the cancellation alone.
  const vacancies = await listEqualVacancies(context, post);
  const vacancy =
    vacancies.find((candidate) => !earlierIds.includes(candidate.id)) ??
    (await createVacancy(context, post));
  const sentOffer = offer ? await offerVacancy(context, { id: vacancy.id, userIds }, id) : null;
  return { vacancyId: vacancy.id, offerId: sentOffer?.id ?? null };
}
