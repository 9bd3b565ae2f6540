import { ApiError, assertNoProblem } from '@scheduling/domain/api/errors';
import type { Vacancy } from '@scheduling/domain/api/vacancies';
import { isSamePeriod } from '@scheduling/domain/shifts/assignment';
import { findPeriodProblem, type Period } from '@scheduling/domain/shifts/period';
import { fromDayNumber } from '@scheduling/domain/time/day-number';
import { getNeedId, getVacancyDay } from '@scheduling/domain/vacancies/vacancy-id';

import type { CallerContext, Input } from '../../operation';
import { getEnclosingRange, selectEntries } from '../roster/roster-entries';
import { getSite, getSiteZone } from '../sites/read-sites';

import { computeCover, omitZone, toVacancies } from './compute-cover';

/** The site's vacancies with exactly these times. They are interchangeable. */
export async function listEqualVacancies(
  context: CallerContext,
  post: Period & { siteId: string },
): Promise<Vacancy[]> {
  const covers = await computeCover(context, { from: post.startAt, to: post.endAt }, [post.siteId]);
  return toVacancies(covers).filter((vacancy) => isSamePeriod(vacancy, post));
}

async function locateVacancy({ db, caller: { companyId } }: CallerContext, id: string) {
  const oneOff = await db
    .selectFrom('oneOffNeeds')
    .selectAll()
    .where((eb) => eb.and({ id, companyId }))
    .executeTakeFirst();
  if (oneOff) return { siteId: oneOff.siteId, range: { from: oneOff.startAt, to: oneOff.endAt } };

  const { siteId } = await db
    .selectFrom('coverNeeds')
    .select('siteId')
    .where((eb) => eb.and({ id: getNeedId(id), companyId }))
    .executeTakeFirstOrThrow();
  const day = getVacancyDay(id);
  return {
    siteId,
    range: getEnclosingRange({ fromDate: fromDayNumber(day), untilDate: fromDayNumber(day + 1) }),
  };
}

export async function getVacancy(
  context: CallerContext,
  { id }: Input<'getVacancy'>,
): Promise<Vacancy> {
  const { siteId, range } = await locateVacancy(context, id);
  const vacancy = toVacancies(await computeCover(context, range, [siteId])).find(
    (candidate) => candidate.id === id,
  );
  if (!vacancy) throw new ApiError('not_found', { message: 'This vacancy has been filled.' });
  return omitZone(vacancy);
}

/** Serialises the filling of a site's vacancies. Take it before any lock on shifts or people. */
export async function lockSiteCover({ db }: CallerContext, siteId: string): Promise<void> {
  await db.selectFrom('sites').where('id', '=', siteId).forNoKeyUpdate().execute();
}

export async function lockVacancy(context: CallerContext, id: string): Promise<Vacancy> {
  await lockSiteCover(context, (await locateVacancy(context, id)).siteId);
  return getVacancy(context, { id });
}

export async function createVacancy(
  context: CallerContext,
  { siteId, startAt, endAt }: Input<'createVacancy'>,
): Promise<Vacancy> {
  const site = await getSite(context, { id: siteId });
  assertNoProblem(
    'endAt',
    findPeriodProblem({ startAt, endAt }, await getSiteZone(context, siteId)),
  );

  const earlierShifts = await selectEntries(context, { from: startAt, to: endAt })
    .select('id')
    .where((eb) => eb.and({ siteId, startAt, endAt }))
    .execute();
  const vacancy = await context.db
    .insertInto('oneOffNeeds')
    .values({
      companyId: site.companyId,
      siteId,
      startAt,
      endAt,
      earlierShiftIds: earlierShifts.map(({ id }) => id),
    })
    .returning(['id', 'siteId', 'startAt', 'endAt'])
    .executeTakeFirstOrThrow();
  return { ...vacancy, isOneOff: true, site };
}

export async function deleteVacancy(
  { db, caller: { companyId } }: CallerContext,
  { id }: Input<'deleteVacancy'>,
): Promise<void> {
  await db
    .deleteFrom('oneOffNeeds')
    .where((eb) => eb.and({ id, companyId }))
    .returning('id')
    .executeTakeFirstOrThrow();
}
