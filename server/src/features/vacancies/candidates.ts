import type { Candidate } from '@scheduling/domain/api/vacancies';
import { rankCandidates } from '@scheduling/domain/roster/candidates';
import { toSlot } from '@scheduling/domain/roster/facts';

import { containsText } from '../../db/expressions';
import { pageArray } from '../../db/page-array';
import type { PageRequest } from '../../db/paging';
import type { CallerContext, Input } from '../../operation';
import { listAbsentUserIds } from '../absences/absences';
import { getCompany } from '../company/company';
import { loadPeople } from '../roster/person-facts';
import { getManagedShift } from '../shifts/read-managed-shifts';

import { listLikeliestUserIds, selectFormerStaff, type ShiftToFill } from './candidate-shortlist';
import { getVacancy } from './vacancies';

/** The shortlist's length, and that of its first batch, in users per row of the page. */
const SHORTLIST_FACTOR = 6;
const FIRST_BATCH_FACTOR = 1.5;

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

/** Evaluates the shortlist in two batches, until users who break no rule fill the page. */
async function findShortlistPage(context: CallerContext, shift: ShiftToFill, page: PageRequest) {
  if (!page.limit) return undefined;
  const userIds = await listLikeliestUserIds(context, shift, SHORTLIST_FACTOR * page.limit);
  const canFillPage = pageArray(userIds, page).nextCursor !== null;
  if (!canFillPage) return undefined;

  const splitIndex = Math.ceil(FIRST_BATCH_FACTOR * page.limit);
  const candidates: Candidate[] = [];
  for (const batchIds of [userIds.slice(0, splitIndex), userIds.slice(splitIndex)]) {
    const batch = await findCandidates(context, shift, batchIds);
    candidates.push(...batch.filter(({ reasons }) => reasons.length === 0));
    const shortlistPage = pageArray(candidates, page);
    if (shortlistPage.nextCursor) return shortlistPage;
  }
  return undefined;
}

async function searchUserIds({ db, caller }: CallerContext, search: string): Promise<string[]> {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('companyId', '=', caller.companyId)
    .where(containsText(['fullName', 'guardId'], search))
    .execute();
  return users.map(({ id }) => id);
}

async function pageCandidates(
  context: CallerContext,
  shift: ShiftToFill,
  { search, ...page }: PageRequest & { search?: string },
) {
  if (search) {
    const userIds = await searchUserIds(context, search);
    return pageArray(await findCandidates(context, shift, userIds), page);
  }
  const shortlistPage = await findShortlistPage(context, shift, page);
  return shortlistPage ?? pageArray(await findCandidates(context, shift), page);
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
