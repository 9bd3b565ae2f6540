import type { PeriodProblem } from '@scheduling/domain/auto-fill/plan-period';
import { getShiftKind } from '@scheduling/domain/auto-fill/shift-kind';
import { toDayWishes } from '@scheduling/domain/auto-fill/wishes';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { toDaySpan, toSlot } from '@scheduling/domain/roster/facts';
import { getStartDate } from '@scheduling/domain/shifts/daily-period';
import { hasStarted, type Period } from '@scheduling/domain/shifts/period';
import { addDays } from '@scheduling/domain/time/calendar';
import { type DateRange, getMonthDates, listDates } from '@scheduling/domain/time/day-number';

import type { CallerContext } from '../../operation';
import { getCompany } from '../company/company';
import { selectWishesFrom } from '../preferences/wishes';
import { loadPeople } from '../roster/person-facts';
import { getEnclosingRange, selectEntries } from '../roster/roster-entries';
import { computeCover, toVacancies } from '../vacancies/compute-cover';

export interface RunScope extends DateRange {
  siteIds: string[] | null;
}

/** A site counts as known for this long after a shift there. */
const KNOWN_SITE_DAYS = 90;

export const getPostKey = ({ siteId, startAt, endAt }: Period & { siteId: string }) =>
  `${siteId} ${startAt} ${endAt}`;

/** The scope's future vacancies, with the interchangeable ones grouped under one `getPostKey`. */
export async function groupOpenVacancies(context: CallerContext, scope: RunScope) {
  const covers = await computeCover(context, getEnclosingRange(scope), scope.siteIds ?? undefined);
  const vacancies = toVacancies(covers).filter((vacancy) => {
    const date = getStartDate(vacancy, vacancy.zone);
    return scope.fromDate <= date && date <= scope.untilDate && !hasStarted(vacancy, context.now);
  });
  return groupBy(vacancies, getPostKey);
}

export async function loadProblem(
  context: CallerContext,
  scope: RunScope & { seed: number },
): Promise<PeriodProblem> {
  const company = await getCompany(context);
  const { from, to } = getEnclosingRange({
    fromDate: getMonthDates(scope.fromDate).fromDate,
    untilDate: getMonthDates(scope.untilDate).untilDate,
  });
  const [vacancyGroups, people, terms, wishes, knownSites] = await Promise.all([
    groupOpenVacancies(context, scope),
    loadPeople(context, {
      company,
      periods: [from, to].map((instant) => ({ startAt: instant, endAt: instant })),
    }),
    context.db.selectFrom('workingTerms').selectAll().where('companyId', '=', company.id).execute(),
    selectWishesFrom(context, scope.fromDate).select('userId').execute(),
    selectEntries(context, { from: addDays(scope.fromDate, -KNOWN_SITE_DAYS), to })
      .select(['userId', 'siteId'])
      .distinct()
      .execute(),
  ]);
  const termsByUser = groupBy(terms, ({ userId }) => userId);
  const wishesByUser = groupBy(wishes, ({ userId }) => userId);
  const knownSitesByUser = groupBy(knownSites, ({ userId }) => userId);
  const dates = listDates(scope);

  return {
    period: toDaySpan(scope),
    limits: company,
    seed: scope.seed,
    demands: [...vacancyGroups.values()].map((vacancies) => {
      const [{ site, zone, ...period }] = vacancies;
      const slot = toSlot(period, site, company.timeZone);
      return {
        slot,
        kind: getShiftKind(slot, company.timeZone),
        siteId: site.id,
        siteName: site.name,
        zone,
        headcount: vacancies.length,
      };
    }),
    people: people
      .filter(({ role, active }) => role === 'employee' && active)
      .map((person) => ({
        ...person,
        bookings: person.bookings.map((booking) => ({
          ...booking,
          kind: getShiftKind(booking, company.timeZone),
        })),
        terms: termsByUser.get(person.id)?.[0] ?? null,
        wishes: wishesByUser.get(person.id)?.flatMap((wish) => toDayWishes(wish, dates)) ?? [],
        knownSiteIds: knownSitesByUser.get(person.id)?.map(({ siteId }) => siteId) ?? [],
      })),
  };
}
