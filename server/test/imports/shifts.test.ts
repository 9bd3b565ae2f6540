import { describe, expect, it } from 'vitest';

import { listActions, toCsv } from '../support/imports';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

const MAY = { fromDate: '2027-05-01', untilDate: '2027-05-31' };

/** Each of `periods` is "date,start,end" and optionally ",notes". */
const buildList = (...periods: string[]) => ({
  fileContent: toCsv(
    'Name,Site,Date,Start,End,Notes',
    ...periods.map((period) => `Amira Haddad,Harbour Gate,${period}`),
  ),
});

async function listProblems(manager, input) {
  const { rows } = await manager.call('importShifts', { ...input, dryRun: true });
  return rows.flatMap(({ problems }) => problems.map(({ cell, message }) => `${cell} ${message}`));
}

async function listStoredPeriods(manager) {
  const csv = await manager.call('exportShifts', { ...MAY, format: 'csv' });
  return csv.toString().match(/2027-05-.*/g);
}

it('saves shifts as drafts, which the guard does not see', async () => {
  const { manager, guard } = await createTestCompany(server);

  await manager.call('importShifts', buildList('2027-05-20,06:00,14:00'));

  expect(await guard.call('listUpcomingShifts')).toEqual([]);
  expect(await manager.call('publishDrafts', MAY)).toMatchObject({ shiftCount: 1 });
});

it('finds a file unchanged after its drafts are published', async () => {
  const { manager } = await createTestCompany(server);
  const input = buildList('2027-05-20,22:00,06:00');
  await manager.call('importShifts', input);
  await manager.call('publishDrafts', MAY);

  expect(listActions(await manager.call('importShifts', input))).toEqual(['unchanged']);
});

it('moves a draft whose times differ, and keeps its notes', async () => {
  const { manager } = await createTestCompany(server);
  await manager.call('importShifts', buildList('2027-05-20,06:00,14:00,Keys'));

  const { rows } = await manager.call('importShifts', buildList('2027-05-20,07:00,15:00'));

  expect(rows[0].changes).toEqual([
    { column: 'Time', before: '06:00–14:00', after: '07:00–15:00' },
  ]);
  expect(await listStoredPeriods(manager)).toEqual(['2027-05-20,07:00,15:00,Keys']);
});

it('does not move a draft to another site', async () => {
  const { manager, addSite } = await createTestCompany(server);
  await addSite({ name: 'Depot' });
  await manager.call('importShifts', buildList('2027-05-20,06:00,14:00'));
  const fileContent = toCsv('Name,Site,Date,Start,End', '0042,Depot,2027-05-20,06:00,14:00');

  expect(await listProblems(manager, { fileContent })).toEqual(['D2 Overlaps a draft shift']);
});

it('does not change a published shift', async () => {
  const { manager, addShift } = await createTestCompany(server);
  await addShift();

  expect(await listProblems(manager, buildList('2027-05-15,19:00,02:00'))).toEqual([
    'D2 Overlaps an existing shift',
  ]);
});

it('names the other row when two rows overlap', async () => {
  const { manager } = await createTestCompany(server);
  const input = buildList('2027-05-20,06:00,14:00', '2027-05-20,13:00,20:00');

  expect(await listProblems(manager, input)).toEqual(['D3 Overlaps the shift in row 2']);
});

it("refuses a guard who lacks the site's qualification", async () => {
  const { manager, site } = await createTestCompany(server);
  await manager.call('updateSite', { id: site.id, requiredQualifications: ['Dog handler'] });

  expect(await listProblems(manager, buildList('2027-05-20,06:00,14:00'))).toEqual([
    'D2 Dog handler is missing',
  ]);
});

it('saves a shift that only raises a warning', async () => {
  const { manager, addShift } = await createTestCompany(server);
  await addShift();

  const report = await manager.call('importShifts', buildList('2027-05-16,08:00,12:00'));

  expect(report).toMatchObject({
    isSaved: true,
    rows: [{ warnings: [{ message: 'Only 6 h of rest before (minimum 11 h)' }] }],
  });
});

describe('a grid with leave', () => {
  const buildGrid = (site, cells: string) => ({
    fileContent: toCsv('Name,Thu 20,Fri 21,Sat 22', `Amira Haddad,${cells}`),
    answers: JSON.stringify({ site: site.id, month: '2027-05', 'code:L': 'timeOff' }),
  });

  it('stores consecutive days once, as one period of approved time off', async () => {
    const { manager, site } = await createTestCompany(server);

    await manager.call('importShifts', buildGrid(site, '6-14,L,L'));
    await manager.call('importShifts', buildGrid(site, '6-14,L,L'));

    expect(await manager.call('listTimeOff')).toMatchObject([
      { fromDate: '2027-05-21', untilDate: '2027-05-22', state: 'approved' },
    ]);
  });

  it('refuses a night shift that runs into the leave', async () => {
    const { manager, site } = await createTestCompany(server);

    expect(await listProblems(manager, buildGrid(site, '22-6,L,'))).toEqual([
      'B2 Has approved time off',
    ]);
  });

  it('saves nothing while a question is open', async () => {
    const { manager, site } = await createTestCompany(server);

    const { body } = await manager.request('importShifts', buildGrid(site, '6-14,L,T'));

    expect(body.message).toBe('Nothing was saved. What does “T” mean?');
  });
});
