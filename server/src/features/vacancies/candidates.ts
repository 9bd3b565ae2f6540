import type { Candidate } from '@scheduling/domain/api/vacancies';
import { rankCandidates } from '@scheduling/domain/roster/candidates';
import { toSlot } from '@scheduling/domain/roster/facts';

import { pageArray } from '../../db/page-array';
import type { PageRequest } from '../../db/paging';
import type { CallerContext, Input } from '../../operation';
import { listAbsentUserIds } from '../absences/absences';
import { getCompany } from '../company/company';
import { loadPeople } from '../roster/person-facts';
import { getManagedShift } from '../shifts/read-managed-shifts';

import { listLikeliestUserIds, selectFormerStaff, type ShiftToFill } from './candidate-shortlist';
import { getVacancy } from './vacancies';

/** Each shortlist holds this many people for each row of the page. */
const SHORTLIST_FACTORS = [2, 16];

/**
 * Ranks the active employees, or those among `userIds`, for a shift. Leaves out whoever has it or
 * has reported an absence for that time.
 */
export async function findCandidates(
  context: CallerContext,
  shift: ShiftToFill,
  userIds?: string[],
): Promise<Candidate[]> {
  const company = await getCompany(context);
  const [people, absentUserIds, formerStaff] = await Promise.all([
    loadPeople(context, { company, userIds, periods: [shift] }),
    listAbsentUserIds(context, shift),
    selectFormerStaff(context, shift).execute(),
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

/** Evaluates everybody only if no shortlist fills the page with people who violate no rule. */
async function pageCandidates(context: CallerContext, shift: ShiftToFill, page: PageRequest) {
  for (const factor of SHORTLIST_FACTORS) {
    if (!page.limit) break;
    const userIds = await listLikeliestUserIds(context, shift, factor * page.limit);
    if (userIds.length < factor * page.limit) break;

    const shortlist = await findCandidates(context, shift, userIds);
    const shortlistPage = pageArray(
      shortlist.filter(({ reasons }) => reasons.length === 0),
      page,
    );
    if (shortlistPage.nextCursor) return shortlistPage;
  }
  return pageArray(await findCandidates(context, shift), page);
}

export async function listVacancyCandidates(
  context: CallerContext,
  { id, ...page }: Input<'listVacancyCandidates'>,
) {
  return pageCandidates(context, await getVacancy(context, { id }), page);
}

export async function listShiftCandidates(
  context: CallerContext,
  { id, ...page }: Input<'listShiftCandidates'>,
) {
  return pageCandidates(context, await getManagedShift(context, { id }), page);
}
