import { ApiError } from '@scheduling/domain/api/errors';
import { describeDatedShift } from '@scheduling/domain/shifts/messages';
import { hasEnded, type Period } from '@scheduling/domain/shifts/period';

import type { CallerContext, Input, Output } from '../../operation';
import { notifyManagers } from '../notifications/notify-managers';
import { getOwnShift } from '../shifts/read-own-shifts';
import { buildSiteJson } from '../shifts/shift-queries';
import { getSiteZone } from '../sites/read-sites';

type Absence = Output<'reportAbsence'>;

/** A report is settled once its shift is over, cancelled, reassigned or moved out of its period. */
function selectOpenAbsences({ db, now, caller }: CallerContext) {
  return db
    .selectFrom('absences')
    .innerJoin('shifts', (join) =>
      join.onRef('shifts.id', '=', 'shiftId').onRef('shifts.userId', '=', 'absences.userId'),
    )
    .innerJoin('sites', 'sites.id', 'siteId')
    .innerJoin('users', 'users.id', 'absences.userId')
    .select([
      'absences.id',
      'shiftId',
      'absences.userId',
      'fullName as userName',
      'reason',
      'reportedAt',
      'shifts.startAt',
      'shifts.endAt',
    ])
    .select((eb) => buildSiteJson(eb).as('site'))
    .where('absences.companyId', '=', caller.companyId)
    .$if(caller.role === 'employee', (query) => query.where('absences.userId', '=', caller.userId))
    .where('state', '<>', 'cancelled')
    .where('shifts.endAt', '>', now.toISOString())
    .whereRef('shifts.startAt', '<', 'absences.endAt')
    .whereRef('shifts.endAt', '>', 'absences.startAt');
}

export function listAbsences(context: CallerContext): Promise<Absence[]> {
  return selectOpenAbsences(context).orderBy('shifts.startAt').execute();
}

export async function assertAbsenceIsOpen(context: CallerContext, shiftId: string): Promise<void> {
  await selectOpenAbsences(context)
    .where('shiftId', '=', shiftId)
    .executeTakeFirstOrThrow(() => new ApiError('absence_retracted'));
}

/** Once released, a guard who reported sick is free by the rules, but must not be asked again. */
export async function listAbsentUserIds(
  { db, caller }: CallerContext,
  { startAt, endAt }: Period,
): Promise<string[]> {
  const rows = await db
    .selectFrom('absences')
    .select('userId')
    .where('companyId', '=', caller.companyId)
    .where('startAt', '<', endAt)
    .where('endAt', '>', startAt)
    .execute();
  return rows.map(({ userId }) => userId);
}

export async function reportAbsence(
  context: CallerContext,
  { id: shiftId, reason }: Input<'reportAbsence'>,
): Promise<Absence> {
  const { db, now } = context;
  const { companyId, userId, ...shift } = await getOwnShift(context, { id: shiftId });
  if (shift.state === 'cancelled') throw new ApiError('shift_cancelled');
  if (hasEnded(shift, now)) throw new ApiError('shift_ended');

  const openAbsence = selectOpenAbsences(context).where('shiftId', '=', shiftId);
  const earlierAbsence = await openAbsence.executeTakeFirst();
  if (earlierAbsence) return earlierAbsence;

  const { startAt, endAt } = shift;
  const newReport = await db
    .insertInto('absences')
    .values({ companyId, userId, shiftId, startAt, endAt, reason, reportedAt: now.toISOString() })
    // A concurrent request has stored the same report.
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  const absence = await openAbsence.executeTakeFirstOrThrow();
  if (newReport) {
    // Without the reason: it may be about health, and a push shows on a locked screen.
    await notifyManagers(context, {
      title: `${absence.userName} can't work`,
      body: await describeShift(context, absence),
      data: { uncoveredShiftId: shiftId },
    });
  }
  return absence;
}

export async function retractAbsence(
  context: CallerContext,
  { id: shiftId }: Input<'retractAbsence'>,
): Promise<void> {
  const absence = await selectOpenAbsences(context)
    .where('shiftId', '=', shiftId)
    .executeTakeFirstOrThrow();
  await context.db.deleteFrom('absences').where('id', '=', absence.id).execute();
  await notifyManagers(context, {
    title: `${absence.userName} can work after all`,
    body: await describeShift(context, absence),
    data: { shiftId },
  });
}

async function describeShift(context: CallerContext, absence: Absence): Promise<string> {
  return describeDatedShift(
    absence,
    absence.site.name,
    await getSiteZone(context, absence.site.id),
  );
}
