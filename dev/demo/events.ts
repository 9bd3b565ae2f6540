import { buildDailyPeriods } from '@scheduling/domain/shifts/daily-period';
import { addDays } from '@scheduling/domain/time/calendar';
import { reportAbsence } from '@scheduling/server/src/features/absences/absences';
import { releaseShift } from '@scheduling/server/src/features/absences/release-shift';
import { getCompanyToday } from '@scheduling/server/src/features/company/company';
import { offerVacancy } from '@scheduling/server/src/features/offers/offer-vacancy';
import { addWish } from '@scheduling/server/src/features/preferences/wishes';
import { getSiteZone, selectSites } from '@scheduling/server/src/features/sites/read-sites';
import {
  grantTimeOff,
  requestTimeOff,
} from '@scheduling/server/src/features/time-off/edit-time-off';
import { createVacancy } from '@scheduling/server/src/features/vacancies/vacancies';
import type { CallerContext } from '@scheduling/server/src/operation';

import { GUARD_LICENCE } from './credentials';

/** What happened after the plan was published, so that the manager has something to attend to. */
export async function seedEvents(context: CallerContext, guardIds: string[]): Promise<void> {
  const today = await getCompanyToday(context);
  const getGuardId = (index: number) => guardIds[index] ?? '';
  const actAsGuard = (index: number): CallerContext => ({
    ...context,
    caller: { ...context.caller, userId: getGuardId(index), role: 'employee' },
  });
  const getDates = (firstDay: number, lastDay: number) => ({
    fromDate: addDays(today, firstDay),
    untilDate: addDays(today, lastDay),
  });

  // This guard's renewal awaits review.
  await context.db
    .updateTable('qualifications')
    .set({ validUntil: addDays(today, 6) })
    .where((eb) => eb.and({ userId: getGuardId(5), name: GUARD_LICENCE }))
    .execute();

  await grantTimeOff(context, {
    id: getGuardId(2),
    ...getDates(1, 4),
    note: 'Family visit',
    releaseShifts: true,
  });
  await grantTimeOff(context, {
    id: getGuardId(0),
    ...getDates(14, 14),
    note: 'Exam',
    releaseShifts: true,
  });
  await requestTimeOff(actAsGuard(9), { ...getDates(10, 13), note: 'Moving house' });

  const fromToday = { fromDate: today, untilDate: null };
  await addWish(actAsGuard(0), { ...fromToday, wantsToWork: false, kind: null, weekdays: [3] });
  await addWish(actAsGuard(24), {
    ...fromToday,
    wantsToWork: true,
    kind: 'night',
    weekdays: [5, 6],
  });

  const getNextShift = (index: number) =>
    context.db
      .selectFrom('shifts')
      .select('id')
      .where('userId', '=', getGuardId(index))
      .where('startAt', '>', context.now.toISOString())
      .orderBy('startAt')
      .executeTakeFirstOrThrow();
  await reportAbsence(actAsGuard(10), {
    ...(await getNextShift(10)),
    reason: 'Fever since this morning',
  });
  await releaseShift(context, { ...(await getNextShift(14)), offer: true });

  // On one of the demo guard's days off, so that there is something to claim.
  const { id: siteId } = await selectSites(context).orderBy('name').executeTakeFirstOrThrow();
  for (const period of buildDailyPeriods(
    addDays(today, 3),
    { startTime: '16:00', endTime: '22:00' },
    await getSiteZone(context, siteId),
  )) {
    await offerVacancy(context, await createVacancy(context, { siteId, ...period }));
  }
}
