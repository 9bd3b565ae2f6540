import { findReleasedVacancies } from '@scheduling/domain/absences/released-vacancies';
import { ApiError } from '@scheduling/domain/api/errors';
import type { Vacancy } from '@scheduling/domain/api/vacancies';
import { isSamePeriod } from '@scheduling/domain/shifts/assignment';
import { hasEnded, splitAtCurrentMinute } from '@scheduling/domain/shifts/period';

import type { CallerContext, Input, Output } from '../../operation';
import { computeNearbyCover, type SitePeriod } from '../offers/nearby-cover';
import { closeEndedOffers, offerVacancy } from '../offers/offer-vacancy';
import { applyChanges } from '../roster/apply-changes';
import { getManagedShift } from '../shifts/read-managed-shifts';
import { toVacancies } from '../vacancies/compute-cover';
import { createVacancy, deleteVacancy, lockSiteCover } from '../vacancies/vacancies';

import { assertAbsenceIsOpen } from './absences';

export async function releaseShift(
  context: CallerContext,
  { id, version, requiresAbsence, offer, userIds }: Input<'releaseShift'>,
): Promise<Output<'releaseShift'>> {
  const shift = await getManagedShift(context, { id });
  if (hasEnded(shift, context.now)) throw new ApiError('shift_ended');
  await lockSiteCover(context, shift.siteId);
  // A changed shift has no open report either, but gets its own error below.
  const isUnchanged = shift.state !== 'cancelled' && (version ?? shift.version) === shift.version;
  if (requiresAbsence && isUnchanged) await assertAbsenceIsOpen(context, id);

  const { worked, remaining } = splitAtCurrentMinute(shift, context.now);
  const released = { siteId: shift.siteId, ...remaining };
  const earlierVacancies = toVacancies(await computeNearbyCover(context, released));
  await closeEndedOffers(context, released);
  const change = {
    id,
    version: version ?? shift.version,
    isDraft: false,
    assignment: worked && { ...shift, ...worked },
  };
  await applyChanges(context, [change], { isConfirmed: shift.state === 'confirmed' });

  const vacancies = await ensureVacancies(context, released, earlierVacancies);
  const sentOffers = [];
  if (offer) {
    for (const vacancy of vacancies)
      sentOffers.push(await offerVacancy(context, { id: vacancy.id, userIds }, shift));
  }
  return { vacancyId: vacancies[0].id, offerId: sentOffers[0]?.id ?? null };
}

/** The vacancies that the release has left, or a new one-off where the site's cover leaves none. */
async function ensureVacancies(
  context: CallerContext,
  released: SitePeriod,
  earlierVacancies: Vacancy[],
): Promise<[Vacancy, ...Vacancy[]]> {
  const vacancies = toVacancies(await computeNearbyCover(context, released));
  const [first, ...others] = findReleasedVacancies(released, earlierVacancies, vacancies);
  if (!first) return [await createVacancy(context, released)];
  if (!first.isOneOff || isSamePeriod(first, released)) return [first, ...others];

  // A one-off post needs a shift with its exact times, so the worked hours would count as vacant.
  await deleteVacancy(context, first);
  return [await createVacancy(context, released)];
}
