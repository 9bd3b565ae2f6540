import type { Period } from '@scheduling/domain/shifts/period';
import { addMilliseconds, MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';

import type { CallerContext } from '../../operation';
import { computeCover, type SiteCover } from '../vacancies/compute-cover';

export type SitePeriod = Period & { siteId: string };

/** Includes every post of the site that overlaps the period, since a post lasts at most 24 hours. */
export function computeNearbyCover(
  context: CallerContext,
  { siteId, startAt, endAt }: SitePeriod,
): Promise<SiteCover[]> {
  const from = addMilliseconds(startAt, -MILLISECONDS_PER_DAY);
  return computeCover(context, { from, to: endAt }, [siteId]);
}
