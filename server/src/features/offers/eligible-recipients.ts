import type { OwnOffer } from '@scheduling/domain/api/offers';
import type { Site } from '@scheduling/domain/api/sites';
import { canReceiveOffer } from '@scheduling/domain/offers/eligibility';
import { toSlot } from '@scheduling/domain/roster/facts';

import type { CallerContext } from '../../operation';
import { listAbsentUserIds } from '../absences/absences';
import { getCompany } from '../company/company';
import { loadPeople } from '../roster/person-facts';

export interface Recipient {
  id: string;
  fullName: string;
}

/** The employees, or those among `userIds`, whom the caller can ask. Sorted by name. */
export async function listEligibleRecipients(
  context: CallerContext,
  offer: Pick<OwnOffer, 'kind' | 'startAt' | 'endAt'> & { site: Site },
  userIds?: string[],
): Promise<Recipient[]> {
  const company = await getCompany(context);
  const [people, absentUserIds] = await Promise.all([
    loadPeople(context, { company, userIds, periods: [offer] }),
    listAbsentUserIds(context, offer),
  ]);
  const excludedIds = new Set([context.caller.userId, ...absentUserIds]);
  const slot = toSlot(offer, offer.site, company.timeZone);
  return people
    .filter(({ id, role }) => role === 'employee' && !excludedIds.has(id))
    .filter((person) => canReceiveOffer(offer.kind, slot, person, context.now))
    .map(({ id, fullName }) => ({ id, fullName }));
}
