import type { ImportKind } from '@scheduling/domain/api/import-report';
import { groupBy } from '@scheduling/domain/collections/group-by';
import type { Cell } from '@scheduling/domain/imports/cells';
import { getSiteKey, getSiteLabel } from '@scheduling/domain/imports/directory';
import { buildExportRows, buildTemplateRows } from '@scheduling/domain/imports/export-rows';
import { formatTimeCell } from '@scheduling/domain/imports/times';

import type { CallerContext, Download, Input } from '../../operation';
import { createSpreadsheetDownload } from '../../spreadsheets/spreadsheet-download';
import { assertShiftCountAllowed, listEntries } from '../roster/roster-entries';
import { selectSites } from '../sites/read-sites';

function writeRows(
  { services }: CallerContext,
  name: ImportKind | `${ImportKind}-template`,
  rows: Cell[][],
  { format = 'xlsx' }: Input<'exportPeople'>,
): Promise<Download> {
  return createSpreadsheetDownload(services, { format, name, rows });
}

export function downloadImportTemplate(
  context: CallerContext,
  input: Input<'downloadImportTemplate'>,
): Promise<Download> {
  return writeRows(context, `${input.kind}-template`, buildTemplateRows(input.kind), input);
}

export async function exportPeople(
  context: CallerContext,
  input: Input<'exportPeople'>,
): Promise<Download> {
  const records = await context.db
    .selectFrom('users')
    .leftJoin('qualifications', 'userId', 'users.id')
    .select(['fullName', 'email', 'guardId', 'phone', 'address', 'emergencyContact'])
    .select(['name as qualification', 'grantedOn', 'validUntil', 'withdrawnOn'])
    .where('users.companyId', '=', context.caller.companyId)
    .where((eb) => eb.and({ role: 'employee', active: true }))
    .orderBy('fullName')
    .orderBy('email')
    .orderBy('name')
    .orderBy('grantedOn')
    .orderBy('withdrawnOn')
    .execute();
  return writeRows(context, 'people', buildExportRows('people', records), input);
}

export async function exportSites(
  context: CallerContext,
  input: Input<'exportSites'>,
): Promise<Download> {
  const sites = await selectSites(context).orderBy('name').orderBy('address').execute();
  const records = sites.map((site) => ({
    ...site,
    requiredQualifications: site.requiredQualifications.join('; '),
  }));
  return writeRows(context, 'sites', buildExportRows('sites', records), input);
}

export async function exportShifts(
  context: CallerContext,
  input: Input<'exportShifts'>,
): Promise<Download> {
  const { db, caller } = context;
  const [entries, people, sites] = await Promise.all([
    listEntries(context, input),
    db
      .selectFrom('users')
      .select(['id', 'fullName', 'email'])
      .where('companyId', '=', caller.companyId)
      .execute(),
    selectSites(context).execute(),
  ]);
  assertShiftCountAllowed(entries.length);

  const personById = new Map(people.map((person) => [person.id, person]));
  const namesakes = [...groupBy(sites, ({ name }) => getSiteKey(name)).values()]
    .filter((group) => group.length > 1)
    .flat();
  const labelBySiteId = new Map(namesakes.map((site) => [site.id, getSiteLabel(site)]));
  const records = entries.map((entry) => ({
    ...personById.get(entry.userId),
    site: labelBySiteId.get(entry.siteId) ?? entry.siteName,
    date: entry.date,
    startTime: formatTimeCell(entry.startAt, entry.zone),
    endTime: formatTimeCell(entry.endAt, entry.zone),
    notes: entry.notes,
  }));
  return writeRows(context, 'shifts', buildExportRows('shifts', records), input);
}
