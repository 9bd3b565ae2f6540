import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton, getText, selectOption } from './support/screens';

test("a manager downloads last month's hours", async ({ company, openApp }) => {
  await company.addShift({ startAt: '2027-04-17T18:00+02:00', endAt: '2027-04-18T02:30+02:00' });
  const page = await openApp(company.manager, { path: '/manage/reports' });
  await expect(getText(page, 'No shifts in this period')).toBeVisible();
  await getButton(page, 'Previous month').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'CSV').click(),
  ]);

  expect(download.suggestedFilename()).toBe('scheduled-hours-by-person-2027-04-01.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `Amira Haddad,0042,${company.guard.email},1,8.5,4.5,2.5,0`,
  );
});

test("a manager prints a site's proof of licensing", async ({ company, openApp }) => {
  await company.manager.call('addQualification', {
    id: company.guard.id,
    name: 'Guard licence',
    grantedOn: '2026-05-01',
  });
  await company.addShift();
  const page = await openApp(company.manager, { path: '/manage/reports' });
  // Headless Chromium ends printing at once, which would remove the frame.
  await page.addInitScript(() => {
    window.print = () => (document.body.dataset.isPrinted = 'true');
  });

  await page.getByRole('radio', { name: 'Proof of licensing' }).click();
  await selectOption(page, 'Site', 'Harbour Gate');
  await getButton(page, 'Print').click();

  const sheet = page.frameLocator('iframe[title="Print preview"]');
  await expect(sheet.locator('body')).toHaveAttribute('data-is-printed', 'true');
  await expect(sheet.locator('td')).toHaveText([
    '15 May 2027',
    '18:00–02:00',
    'Amira Haddad',
    '0042',
    'Guard licence, since 1 May 2026, recorded by Maria Keller',
  ]);
});
