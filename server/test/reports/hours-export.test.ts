import { parse as parseCsv } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';

import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();
const TOTAL_COLUMNS = [
  'Shifts',
  'Scheduled hours',
  'Night hours',
  'Sunday hours',
  'Public holiday hours',
];

async function exportHours(
  operationName: string,
  { fullName = 'Jörg "Jo" Weiß, Jr.', by = 'person' } = {},
) {
  const { manager, addShift, addUser } = await createTestCompany(server);
  const guard = await addUser({ fullName, guardId: '007' });
  await addShift({ userId: guard.id, endAt: '2027-05-16T02:30+02:00' });
  return manager.call(operationName, { month: '2027-05', by });
}

it('writes CSV with a byte order mark and quoted text', async () => {
  const bytes = await exportHours('exportHoursCsv');

  expect(parseCsv(bytes)).toEqual([
    ['\ufeffName', 'Guard ID', 'Email', ...TOTAL_COLUMNS],
    ['Jörg "Jo" Weiß, Jr.', '007', expect.stringContaining('@'), '1', '8.5', '4.5', '2.5', '0'],
  ]);
});

it('writes a workbook with hours as numbers and guard IDs as text', async () => {
  expect(await readSheet(await exportHours('exportHoursXlsx'))).toEqual([
    ['Name', 'Guard ID', 'Email', ...TOTAL_COLUMNS],
    ['Jörg "Jo" Weiß, Jr.', '007', expect.stringContaining('@'), 1, 8.5, 4.5, 2.5, 0],
  ]);
});

it('omits the guard ID column by site', async () => {
  expect(await readSheet(await exportHours('exportHoursXlsx', { by: 'site' }))).toEqual([
    ['Site', ...TOTAL_COLUMNS],
    ['Harbour Gate', 1, 8.5, 4.5, 2.5, 0],
  ]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('escapes the name %s in CSV', async (fullName) => {
  const [, [name]] = parseCsv(await exportHours('exportHoursCsv', { fullName }));

  expect(name).toBe(`'${fullName}`);
});

it('keeps a name that begins with = as text in a workbook', async () => {
  const [, [name]] = await readSheet(await exportHours('exportHoursXlsx', { fullName: '=1+1' }));

  expect(name).toBe('=1+1');
});
