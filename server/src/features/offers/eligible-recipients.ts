import type { OwnOffer } from '@scheduling/domain/api/offers';
import type { Site } from '@scheduling/domain/api/sites';
import { canTakeInSwap } from '@scheduling/domain/offers/swap-eligibility';
import { toSlot } from '@scheduling/domain/roster/facts';

import type { CallerContext } from '../../operation';
import { getCompany } from '../company/company';
import { loadPeople } from '../roster/person-facts';
import { findCandidates } from '../vacancies/candidates';

export interface Recipient {
  id: string;
  fullName: string;
}

/** The employees, or those among `userIds`, to whom the caller can send `offer`. */
export async function listEligibleRecipients(
  context: CallerContext,
  offer: Pick<OwnOffer, 'kind' | 'startAt' | 'endAt'> & { site: Site },
  userIds?: string[],
): Promise<Recipient[]> {
  const shift = { ...offer, userId: context.caller.userId };
  const candidates = await findCandidates(context, shift, userIds);
  if (offer.kind !== 'swap') return candidates.filter(({ eligible }) => eligible);

  const company = await getCompany(context);
  const candidateIds = candidates.map(({ id }) => id);
  const people = await loadPeople(context, { company, userIds: candidateIds, periods: [offer] });
  const slot = toSlot(offer, offer.site, company.timeZone);
  return people.filter((person) => canTakeInSwap(slot, person, context.now));
}
