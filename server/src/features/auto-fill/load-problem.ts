import type { PeriodProblem } from '@scheduling/domain/auto-fill/plan-period';
import { getShiftKind } from '@scheduling/domain/auto-fill/shift-kind';
import { toDayWishes } from '@scheduling/domain/auto-fill/wishes';
import { groupBy } from '@scheduling/domain/collections/group-by';
import { toDaySpan, toSlot } from '@scheduling/domain/roster/facts';
import { getStartDate } from '@scheduling/domain/shifts/daily-period';
import { hasStarted } from '@scheduling/domain/shifts/period';
import { addDays, getToday } from '@scheduling/domain/time/calendar';
import { type DateRange, getMonthDates, listDates } from '@scheduling/domain/time/day-number';

import type { CallerContext } from '../../operation';
import { getCompany } from '../company/company';
import { selectWishesFrom } from '../preferences/wishes';
import { loadPeople } from '../roster/person-facts';
import { getEnclosingRange, selectEntries } from '../roster/roster-entries';
import { computeCover, toVacancies } from '../vacancies/compute-cover';

interface RunScope extends DateRange {
  seed: number;
  siteIds: string[] | null;
}

/** A site counts as known for this long after a shift there. */
const KNOWN_SITE_DAYS = 90;

/** The scope's future vacancies, with the interchangeable ones merged into one demand. */
async function loadDemands(context: CallerContext, scope: RunScope, companyZone: string) {
  const covers = await computeCover(context, getEnclosingRange(scope), scope.siteIds ?? undefined);
  const groups = groupBy(
    toVacancies(covers),
    ({ siteId, startAt, endAt }) => `${siteId} ${startAt} ${endAt}`,
  );
  return [...groups.values()].flatMap((vacancies) => {
    const [{ site, zone, ...period }] = vacancies;
    const date = getStartDate(period, zone);
    if (date < scope.fromDate || date > scope.untilDate || hasStarted(period, context.now))
      return [];

    const slot = toSlot(period, site, companyZone);
    return {
      slot,
      kind: getShiftKind(slot, companyZone),
      siteId: site.id,
      siteName: site.name,
      zone,
      headcount: vacancies.length,
    };
  });
}

export async function loadProblem(context: CallerContext, scope: RunScope): Promise<PeriodProblem> {
  const company = await getCompany(context);
  const { from, to } = getEnclosingRange({
    fromDate: getMonthDates(scope.fromDate).fromDate,
    untilDate: getMonthDates(scope.untilDate).untilDate,
  });
  const [demands, people, terms, wishes, knownSites] = await Promise.all([
    loadDemands(context, scope, company.timeZone),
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
  const today = getToday(context.now, company.timeZone);
  const dates = listDates(scope).filter((date) => date >= today);

  return {
    period: toDaySpan(scope),
    limits: company,
    seed: scope.seed,
    demands,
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
