import type { HoursRow } from '@scheduling/domain/api/reports';

import type { CallerContext, Download, Input } from '../../operation';
import { createSpreadsheetDownload } from '../../spreadsheets/spreadsheet-download';
import type { SpreadsheetFormat } from '../../spreadsheets/write-spreadsheet';

import { listHours, resolveDates } from './hours';

type HoursQuery = Input<'exportHoursCsv'>;

async function listAllHours(
  context: CallerContext,
  query: HoursQuery,
  cursor?: string,
): Promise<HoursRow[]> {
  const { items, nextCursor } = await listHours(context, { ...query, cursor });
  return nextCursor ? [...items, ...(await listAllHours(context, query, nextCursor))] : items;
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
  const rows = (await listAllHours(context, query)).map(
    ({ name, guardId, email, shiftCount, hours, nightHours, sundayHours, holidayHours }) => [
      ...(isBySite ? [name] : [name, guardId, email ?? '']),
      shiftCount,
      hours,
      nightHours,
      sundayHours,
      holidayHours,
    ],
  );
  const name = `scheduled-hours-${fromDate}-to-${untilDate}`;
  return createSpreadsheetDownload(context.services, { name, format, rows: [header, ...rows] });
}

export const exportHoursCsv = (context: CallerContext, query: HoursQuery) =>
  exportHours(context, query, 'csv');
export const exportHoursXlsx = (context: CallerContext, query: HoursQuery) =>
  exportHours(context, query, 'xlsx');
