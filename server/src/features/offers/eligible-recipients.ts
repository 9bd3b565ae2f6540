import type { Site } from '@scheduling/domain/api/sites';
import type { Period } from '@scheduling/domain/shifts/period';

import type { CallerContext } from '../../operation';
import { findCandidates } from '../vacancies/candidates';

export interface Recipient {
  id: string;
  fullName: string;
}

/**
 * The employees, or those among `userIds`, to whom the caller can send `offer`. It is the same for
 * every kind of offer, because a difference would tell a guard why a colleague is not eligible.
 */
export async function listEligibleRecipients(
  context: CallerContext,
  offer: Period & { site: Site },
  userIds?: string[],
): Promise<Recipient[]> {
  const shift = { ...offer, userId: context.caller.userId };
  return (await findCandidates(context, shift, userIds)).filter(({ eligible }) => eligible);
}
