import { sql } from 'kysely';

import { ApiError } from '@scheduling/domain/api/errors';
import { text } from '@scheduling/domain/api/primitives';
import type { HoursRow } from '@scheduling/domain/api/reports';
import {
  addTotals,
  type HourTotals,
  multiplyTotals,
  splitShiftHours,
  ZERO_TOTALS,
} from '@scheduling/domain/reports/premium-hours';
import { type DateRange, getMonthDates, toInstantRange } from '@scheduling/domain/time/day-number';

import { matchesCompanyRows } from '../../db/expressions';
import { selectPage } from '../../db/paging';
import type { CallerContext, Input, Output } from '../../operation';
import { getCompany } from '../company/company';
import { aggregateOwnerIds, groupByOwner } from '../roster/entry-times';

import { selectCountedShifts } from './counted-shifts';
import { listPublicHolidays } from './holidays';
import { countShiftsByPeriod } from './shift-counts';

export function resolveDates({ month, fromDate, untilDate }: Input<'getHoursTotal'>): DateRange {
  if (month && !fromDate && !untilDate) return getMonthDates(month);
  if (!month && fromDate && untilDate) return { fromDate, untilDate };
  throw new ApiError('invalid_input', {
    fields: { month: 'Give either month, or fromDate and untilDate' },
  });
}

async function loadPremiumRules(context: CallerContext, dates: DateRange) {
  const company = await getCompany(context);
  return {
    zone: company.timeZone,
    night: { startTime: company.nightStartTime, endTime: company.nightEndTime },
    holidays: await listPublicHolidays(company, dates),
  };
}

/** The company's people or sites, with the same columns for both. */
function selectOwners({ db, caller }: CallerContext, by: 'person' | 'site') {
  const owners =
    by === 'site'
      ? sql`(select id, company_id, name, '' as guard_id, null as email from sites)`
      : sql`(select id, company_id, full_name as name, guard_id, email from users)`;
  return db
    .selectFrom(
      owners.$castTo<Omit<HoursRow, keyof HourTotals> & { companyId: string }>().as('owner'),
    )
    .select(['id', 'name', 'guardId', 'email'])
    .where('companyId', '=', caller.companyId);
}

export async function listHours(
  context: CallerContext,
  { by = 'person', limit, cursor, ...period }: Input<'listHours'>,
): Promise<Output<'listHours'>> {
  const dates = resolveDates(period);
  const rules = await loadPremiumRules(context, dates);
  const ownerColumn = by === 'site' ? 'siteId' : 'userId';
  const shifts = selectCountedShifts(context.db, toInstantRange(dates, rules.zone));

  // LIMIT keeps this an index probe per owner; EXISTS may hash every shift of the period.
  const hasShift = shifts
    .select(sql.lit(true).as('found'))
    .where(ownerColumn, '=', sql.ref<string>('owner.id'))
    .limit(sql.lit(1));
  const { items: owners, nextCursor } = await selectPage(
    selectOwners(context, by).where(hasShift.$asScalar()),
    { table: 'owner', sortKey: 'name', sortShape: text() },
    { limit, cursor },
  );

  const groups = await shifts
    .select(['startAt', 'endAt', aggregateOwnerIds(ownerColumn)])
    .where(
      matchesCompanyRows(
        context.caller.companyId,
        ownerColumn,
        owners.map(({ id }) => id),
      ),
    )
    .groupBy(['startAt', 'endAt'])
    .execute();
  const totalsByOwner = groupByOwner(groups, (group) => splitShiftHours(group, rules));
  const items = owners.map((owner) => ({
    ...owner,
    ...(totalsByOwner.get(owner.id) ?? []).reduce(addTotals, ZERO_TOTALS),
  }));
  return { items, nextCursor };
}

export async function getHoursTotal(
  context: CallerContext,
  period: Input<'getHoursTotal'>,
): Promise<HourTotals> {
  const dates = resolveDates(period);
  const rules = await loadPremiumRules(context, dates);
  const groups = await countShiftsByPeriod(context, toInstantRange(dates, rules.zone));
  return groups
    .map((group) => multiplyTotals(splitShiftHours(group, rules), group.count))
    .reduce(addTotals, ZERO_TOTALS);
}
