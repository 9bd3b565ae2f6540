import type { BoardVacancy, DayCover } from '@scheduling/domain/api/board';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { getStartDate } from '@scheduling/domain/shifts/daily-period';
import { getDayNumber, listDates, toDayNumber } from '@scheduling/domain/time/day-number';

import type { CallerContext, Input, Output } from '../../operation';
import { getEnclosingRange, listEntries } from '../roster/roster-entries';
import { computeCover, type SiteCover, toVacancies } from '../vacancies/compute-cover';

const LISTED_VACANCIES_PER_DAY = 2;

export function toBoardVacancies(covers: SiteCover[]): BoardVacancy[] {
  return toVacancies(covers).map(({ site, isOneOff, ...vacancy }) => ({
    ...vacancy,
    siteName: site.name,
    date: getStartDate(vacancy, vacancy.zone),
    state: 'vacant',
  }));
}

export async function getBoardSummary(
  context: CallerContext,
  scope: Input<'getBoardSummary'>,
): Promise<Output<'getBoardSummary'>> {
  const [covers, drafts] = await Promise.all([
    computeCover(context, getEnclosingRange(scope), scope.siteId ? [scope.siteId] : undefined),
    listEntries(context, { ...scope, isDraft: true }),
  ]);
  const postsByDay = groupBy(
    covers.flatMap(({ posts, zone }) => posts.map(({ start }) => getDayNumber(start, zone))),
    (day) => day,
  );
  const vacanciesByDate = groupBy(toBoardVacancies(covers), ({ date }) => date);

  const days = listDates(scope).map((date): DayCover => {
    const neededCount = postsByDay.get(toDayNumber(date))?.length ?? 0;
    const vacancies = vacanciesByDate.get(date) ?? [];
    return {
      date,
      neededCount,
      filledCount: Math.max(0, neededCount - vacancies.length),
      vacancyCount: vacancies.length,
      firstVacancies: vacancies.slice(0, LISTED_VACANCIES_PER_DAY),
    };
  });
  return { draftCount: drafts.length, days };
}
