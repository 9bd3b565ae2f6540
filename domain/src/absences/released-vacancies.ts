import type { Vacancy } from '../api/vacancies';
import { groupBy } from '../collections/group-by';
import { isSamePeriod } from '../shifts/assignment';
import type { Period } from '../shifts/period';

function sumOverlapMs(periods: Period[], { startAt, endAt }: Period): number {
  return periods.reduce((total, period) => {
    const start = Math.max(Date.parse(period.startAt), Date.parse(startAt));
    const end = Math.min(Date.parse(period.endAt), Date.parse(endAt));
    return total + Math.max(0, end - start);
  }, 0);
}

/** Compares the counts per period, because a change can also renumber the earlier vacancies. */
function findAddedVacancies(before: Vacancy[], after: Vacancy[]): Vacancy[] {
  const groups = groupBy(after, ({ startAt, endAt }) => `${startAt} ${endAt}`).values();
  return [...groups].flatMap((equalVacancies) => {
    const earlierIds = before
      .filter((vacancy) => isSamePeriod(vacancy, equalVacancies[0]))
      .map(({ id }) => id);
    const addedCount = Math.max(0, equalVacancies.length - earlierIds.length);
    return equalVacancies.filter(({ id }) => !earlierIds.includes(id)).slice(0, addedCount);
  });
}

/**
 * The vacancies that replace the `released` part of a shift. Their times can differ from its own: a
 * 24-hour shift may cover two posts. Empty if most of it was outside the site's stated cover.
 */
export function findReleasedVacancies(
  released: Period,
  before: Vacancy[],
  after: Vacancy[],
): Vacancy[] {
  const releasedMs = Date.parse(released.endAt) - Date.parse(released.startAt);
  const uncoveredMs = sumOverlapMs(after, released) - sumOverlapMs(before, released);
  if (uncoveredMs < releasedMs / 2) return [];
  return findAddedVacancies(before, after).filter((added) => sumOverlapMs([added], released) > 0);
}
