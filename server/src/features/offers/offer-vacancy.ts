import type { ManagedOffer } from '@scheduling/domain/api/offers';

import type { CallerContext, Input } from '../../operation';
import { findCandidates } from '../vacancies/candidates';
import { lockVacancy } from '../vacancies/vacancies';
import { getManagedOffer } from './read-offers';
import { insertOffer, sendOffer } from './send-offer';
import { selectOffers } from './stored-offers';

/** Offering a vacancy again widens its open offer, so nobody is asked twice. */
export async function offerVacancy(
  context: CallerContext,
  { id, userIds }: Input<'offerVacancy'>,
  releasedShiftId?: string,
): Promise<ManagedOffer> {
  const vacancy = await lockVacancy(context, id);
  const { site, startAt, endAt } = vacancy;
  const offer =
    (await selectOffers(context)
      .where((eb) => eb.and({ vacancyId: id, startAt, endAt, state: 'open' }))
      .executeTakeFirst()) ??
    (await insertOffer(context, {
      kind: 'vacancy',
      vacancyId: id,
      shiftId: releasedShiftId,
      site,
      startAt,
      endAt,
    }));

  const candidates = await findCandidates(context, vacancy);
  const chosenIds = userIds && new Set(userIds);
  await sendOffer(
    context,
    offer,
    candidates.filter(({ userId }) => chosenIds?.has(userId) ?? true),
  );
  return getManagedOffer(context, offer);
}
