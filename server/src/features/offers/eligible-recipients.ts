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
 * Leaves out `holderId`, who has or had the shift.
 */
export async function listEligibleRecipients(
  context: CallerContext,
  offer: Period & { site: Site },
  userIds?: string[],
  holderId = context.caller.userId,
): Promise<Recipient[]> {
  const shift = { ...offer, userId: holderId };
  return (await findCandidates(context, shift, userIds)).filter(({ eligible }) => eligible);
}
