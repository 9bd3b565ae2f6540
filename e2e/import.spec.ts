import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { createCompany } from '../server/src/features/company/create-company';
import { createDateCell, createTimeCell, toCsv, toWorkbook } from '../server/test/support/imports';
import { createEmail, signInDirectly } from '../server/test/support/test-company';

import { test } from './support/fixtures';
import { interceptRequests } from './support/network';
import { fillFields, getButton, getText, openTab, selectOption } from './support/screens';

const path = '/manage/import';
const PASSWORD_PATTERN = /^\w{4}(-\w{4}){3}$/;

async function signInToEmptyCompany(server) {
  const now = server.clock.now();
  const details = {
    name: 'Förde Wacht',
    timeZone: 'Europe/Berlin',
    managerName: 'Ida Berg',
    managerEmail: createEmail(),
  };
  const { userId } = await server.services.database.runAsSystem(now, (db) =>
    createCompany({ db, now }, details),
  );
  return signInDirectly(server, userId);
}

async function chooseFile(page: Page, kind: string, name: string, buffer: Buffer) {
  await page.getByRole('radio', { name: kind }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function importWorkbook(page: Page, kind: string, rows: unknown[][]) {
  await chooseFile(page, kind, `${kind}.xlsx`, await toWorkbook({ [kind]: rows }));
  await getButton(page, /^Accept \d+ changes?$/).click();
}

const answerCode = (page: Page, code: string, meaning: string) =>
  page
    .getByRole('radiogroup', { name: `What does “${code}” mean?` })
    .getByRole('radio', { name: meaning })
    .click();

test('an empty company gets from three workbooks to a published month and its hours', async ({
  server,
  openApp,
}) => {
  const manager = await signInToEmptyCompany(server);
  const page = await openApp(manager, { path });

  await importWorkbook(page, 'People', [
    ['Staff list'],
    ['Full name', 'E-mail', 'Badge no.', 'Licence', 'Issued', 'Expires'],
    [
      'Lena Vogt',
      createEmail(),
      '0073',
      'Door licence',
      createDateCell('2026-02-03T00:00'),
      '2029-02-02',
    ],
    ['Omar Aziz', createEmail(), '0074', 'door licence', '14.03.2026', '13.03.2029'],
  ]);
  await expect(getText(page, PASSWORD_PATTERN)).toHaveCount(2);
  await getButton(page, 'Done').click();
  await getButton(page.getByRole('dialog'), 'Done').click();

  await importWorkbook(page, 'Sites', [
    ['Site', 'Address', 'Lat', 'Lon', 'Requires'],
    ['Old Mill', 'Mühlenweg 1, Kiel', 54.32, 10.13, 'Door licence'],
  ]);
  await getButton(page, 'Done').click();

  await importWorkbook(page, 'Shifts', [
    ['Guard', 'Site', 'Date', 'From', 'To'],
    [
      'Lena Vogt',
      'Old Mill',
      createDateCell('2027-10-04T00:00'),
      createTimeCell(6),
      createTimeCell(12.5),
    ],
    ['0073', 'Old Mill', '30.10.2027', '10 pm', '6 am'],
    ['Aziz, Omar', 'old mill', '2027-10-31', '18:00', '06:00'],
  ]);
  await getButton(page, 'Open the plan').click();
  await getButton(page, 'Publish 3 drafts').click();
  await getButton(page.getByRole('dialog'), 'Publish 3 drafts').click();
  await expect(getText(page, 'Published 3 shifts to 2 guards')).toBeVisible();

  await openTab(page, 'Reports');
  await fillFields(page, { 'Last day': '2027-10-31', 'First day': '2027-10-01' });
  await expect(getText(page, '27.5 h')).toBeVisible();
  const download = page.waitForEvent('download');
  await getButton(page, 'CSV').click();
  const hoursCsv = await readFile(await (await download).path(), 'utf8');
  expect(hoursCsv).toMatch(/Lena Vogt,0073,.*,2,15\.5,.*\r\nOmar Aziz,0074,.*,1,12,/);
  expect(String(await manager.call('exportHoursCsv', { month: '2027-10' }))).toBe(hoursCsv);
});

test("a grid's shifts are previewed once its questions are answered", async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.manager, { path });
  const grid = toCsv(
    'Harbour Gate June 2027',
    'Name;Tue 1;Wed 2;Thu 3;Fri 4',
    'Amira Haddad;E;e;-;H',
  );
  await chooseFile(page, 'Shifts', 'roster.csv', grid);

  await answerCode(page, 'E', 'A shift');
  await fillFields(page, { 'Start of E': '5:30', 'End of E': '13' });
  await getButton(page, 'Show preview').click();
  await expect(getText(page, 'Required')).toHaveCount(1);
  await answerCode(page, 'H', 'Time off');
  await getButton(page, 'Show preview').click();

  await expect(getText(page, 'What does “H” mean? Time off')).toBeVisible();
  await expect(getText(page, /^Row 3/)).toHaveText([
    'Row 3 · Tue 1 Jun 2027 · 05:30–13:00 · 7.5 h · Harbour Gate',
    'Row 3 · Wed 2 Jun 2027 · 05:30–13:00 · 7.5 h · Harbour Gate',
    'Row 3 · Fri 4 Jun 2027 · Time off',
  ]);
});

test('a column with an unknown heading is saved as the chosen field', async ({
  company: { manager, guard },
  openApp,
}) => {
  const page = await openApp(manager, { path });
  await chooseFile(page, 'People', 'staff.csv', toCsv('Name,Reach on', 'Amira Haddad,040 555'));

  await getButton(page, 'Change columns').click();
  await selectOption(page, 'B · Reach on', 'Phone');
  await getButton(page, 'Accept 1 change').click();

  await expect(getText(page, 'Import saved')).toBeVisible();
  expect(await guard.call('getProfile')).toMatchObject({ phone: '040 555' });
});

test('temporary passwords survive a lost response and a reload', async ({
  server,
  company,
  openApp,
}) => {
  const page = await openApp(company.manager, { path });
  const email = createEmail();
  const staffList = toCsv('Name,Email', `Lena Vogt,${email}`);
  await interceptRequests(page, /runId=/, async (route) => {
    await route.fetch({ postData: staffList });
    await route.abort();
  });
  await chooseFile(page, 'People', 'staff.csv', staffList);

  await getButton(page, 'Accept 1 change').click();
  await getButton(page, 'Print 1 slip').waitFor();
  await page.reload();

  const password = await getText(page, PASSWORD_PATTERN).textContent();
  expect(await server.anonymous.call('signIn', { email, password })).toMatchObject({
    step: 'enrol',
  });
});
