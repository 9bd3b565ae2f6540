import type { Site } from '@scheduling/domain/api/sites';
import type { Candidate } from '@scheduling/domain/api/vacancies';
import { rankCandidates } from '@scheduling/domain/roster/candidates';
import { toSlot } from '@scheduling/domain/roster/facts';
import type { Period } from '@scheduling/domain/shifts/period';

import { pageArray } from '../../db/page-array';
import type { CallerContext, Input } from '../../operation';
import { listAbsentUserIds } from '../absences/absences';
import { getCompany } from '../company/company';
import { loadPeople } from '../roster/person-facts';
import { getManagedShift } from '../shifts/read-managed-shifts';

import { getVacancy } from './vacancies';

/** Ranks the active employees for a shift, leaving out whoever has it or can't work then. */
export async function findCandidates(
  context: CallerContext,
  shift: Period & { site: Site; userId?: string },
): Promise<Candidate[]> {
  const company = await getCompany(context);
  const [people, absentUserIds, formerStaff] = await Promise.all([
    loadPeople(context, { company, periods: [shift] }),
    listAbsentUserIds(context, shift),
    context.db
      .selectFrom('shifts')
      .select('userId')
      .distinct()
      .where('siteId', '=', shift.site.id)
      .where('startAt', '<', shift.startAt)
      .where('state', '<>', 'cancelled')
      .execute(),
  ]);
  const employees = people.filter(
    ({ id, role, active }) =>
      role === 'employee' && active && id !== shift.userId && !absentUserIds.includes(id),
  );
  return rankCandidates(
    toSlot(shift, shift.site, company.timeZone),
    employees,
    company,
    new Set(formerStaff.map(({ userId }) => userId)),
  );
}

export async function listVacancyCandidates(
  context: CallerContext,
  { id, ...page }: Input<'listVacancyCandidates'>,
) {
  return pageArray(await findCandidates(context, await getVacancy(context, { id })), page);
}

export async function listShiftCandidates(
  context: CallerContext,
  { id, ...page }: Input<'listShiftCandidates'>,
) {
  return pageArray(await findCandidates(context, await getManagedShift(context, { id })), page);
}
