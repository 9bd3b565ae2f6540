import type { Company } from '@scheduling/domain/api/company';
import { assertNoProblem } from '@scheduling/domain/api/errors';
import { type CalendarDate, getToday } from '@scheduling/domain/time/calendar';

import type { CallerContext, Input } from '../../operation';
import { listHolidayRegions } from '../reports/holidays';

export function getCompany({ db, caller }: CallerContext): Promise<Company> {
  return db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', caller.companyId)
    .executeTakeFirstOrThrow();
}

export async function getCompanyToday(context: CallerContext): Promise<CalendarDate> {
  return getToday(context.now, (await getCompany(context)).timeZone);
}

export async function updateCompany(
  context: CallerContext,
  changes: Input<'updateCompany'>,
): Promise<Company> {
  if (
    changes.holidayRegion &&
    !(await listHolidayRegions()).some(({ id }) => id === changes.holidayRegion)
  ) {
    assertNoProblem('holidayRegion', 'Choose a known region, such as DE-HH');
  }
  const { nightStartTime, nightEndTime } = { ...(await getCompany(context)), ...changes };
  // Equal times would mean a window of 24 hours, and every hour would be paid as night.
  if (nightStartTime === nightEndTime)
    assertNoProblem('nightEndTime', 'Must differ from the start');
  if (Object.keys(changes).length > 0) {
    await context.db
      .updateTable('companies')
      .set(changes)
      .where('id', '=', context.caller.companyId)
      .execute();
  }
  return getCompany(context);
}
