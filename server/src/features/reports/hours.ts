import { sql } from 'kysely';

import { ApiError } from '@scheduling/domain/api/errors';
import type { HoursRow } from '@scheduling/domain/api/reports';
import {
  addTotals,
  type HourTotals,
  type PremiumRules,
  splitShiftHours,
  ZERO_TOTALS,
} from '@scheduling/domain/reports/premium-hours';
import { type DateRange, getMonthDates } from '@scheduling/domain/time/day-number';

import type { CallerContext, Download, Input } from '../../operation';
import { type SpreadsheetFormat, writeSpreadsheet } from '../../spreadsheets/write-spreadsheet';
import { getCompany } from '../company/company';
import { toEpochMilliseconds } from '../roster/roster-entries';

import { selectCountedShifts } from './counted-shifts';
import { listPublicHolidays } from './holidays';

type HoursQuery = Input<'listHours'>;
type ShiftTimes = [start: number, end: number];

function resolveDates({ month, fromDate, untilDate }: HoursQuery): DateRange {
  if (month && !fromDate && !untilDate) return getMonthDates(month);
  if (!month && fromDate && untilDate) return { fromDate, untilDate };
  throw new ApiError('invalid_input', {
    fields: { month: 'Give either month, or fromDate and untilDate' },
  });
}

/** Thousands of shifts share a few dozen distinct times, so each is split once. */
function createHourSplitter(rules: PremiumRules): (times: ShiftTimes) => HourTotals {
  const totalsByTimes = new Map<string, HourTotals>();
  return ([start, end]) => {
    const key = `${start} ${end}`;
    const totals =
      totalsByTimes.get(key) ??
      splitShiftHours(
        { startAt: new Date(start).toISOString(), endAt: new Date(end).toISOString() },
        rules,
      );
    totalsByTimes.set(key, totals);
    return totals;
  };
}

export async function listHours(context: CallerContext, query: HoursQuery): Promise<HoursRow[]> {
  const { db } = context;
  const dates = resolveDates(query);
  const company = await getCompany(context);
  const night = { startTime: company.nightStartTime, endTime: company.nightEndTime };
  const splitHours = createHourSplitter({
    zone: company.timeZone,
    night,
    holidays: await listPublicHolidays(company, dates),
  });

  const groups = selectCountedShifts(context, dates, company.timeZone)
    .select(({ ref }) => ref(query.by === 'site' ? 'siteId' : 'userId').as('ownerId'))
    .select(
      sql<
        ShiftTimes[]
      >`json_agg(json_build_array(${toEpochMilliseconds('startAt')}, ${toEpochMilliseconds('endAt')}))`.as(
        'times',
      ),
    )
    .groupBy('ownerId')
    .as('groups');
  const rows =
    query.by === 'site'
      ? await db
          .selectFrom(groups)
          .innerJoin('sites', 'id', 'ownerId')
          .select(['id', 'name', 'times'])
          .orderBy('name')
          .execute()
      : await db
          .selectFrom(groups)
          .innerJoin('users', 'id', 'ownerId')
          .select(['id', 'fullName as name', 'guardId', 'email', 'times'])
          .orderBy('name')
          .execute();
  return rows.map(({ times, ...owner }) => ({
    guardId: '',
    email: null,
    ...owner,
    ...times.map(splitHours).reduce(addTotals, ZERO_TOTALS),
  }));
}

async function exportHours(
  context: CallerContext,
  query: HoursQuery,
  format: SpreadsheetFormat,
): Promise<Download> {
  const { fromDate, untilDate } = resolveDates(query);
  const isBySite = query.by === 'site';
  const header = [
    ...(isBySite ? ['Site'] : ['Name', 'Guard ID', 'Email']),
    'Shifts',
    'Scheduled hours',
    'Night hours',
    'Sunday hours',
    'Public holiday hours',
  ];
  const rows = (await listHours(context, query)).map(
    ({ name, guardId, email, shiftCount, hours, nightHours, sundayHours, holidayHours }) => [
      ...(isBySite ? [name] : [name, guardId, email ?? '']),
      shiftCount,
      hours,
      nightHours,
      sundayHours,
      holidayHours,
    ],
  );
  return writeSpreadsheet(format, `scheduled-hours-${fromDate}-to-${untilDate}`, [header, ...rows]);
}

export const exportHoursCsv = (context: CallerContext, query: HoursQuery) =>
  exportHours(context, query, 'csv');
export const exportHoursXlsx = (context: CallerContext, query: HoursQuery) =>
  exportHours(context, query, 'xlsx');
