import { expect } from '@playwright/test';

import { buildPeriod } from '../domain/test/support/periods';
import { addQualification } from '../server/test/support/documents';
import { addNeed, listMayEntries } from '../server/test/support/roster';

import { PHONE } from './support/device';
import { test } from './support/fixtures';
import {
  fillFields,
  getButton,
  getText,
  openTab,
  selectOption,
  submitNewShift,
} from './support/screens';

test('the shift form asks before it saves despite a warning', async ({ company, openApp }) => {
  await company.addShift(buildPeriod('2027-05-10', '04:00', '12:00'));
  const page = await openApp(company.manager);

  await submitNewShift(page, { Start: '18:00', End: '02:00' });

  await expect(page.getByRole('dialog')).toContainText('Only 6 h of rest before (minimum 11 h)');
  expect(await listMayEntries(company)).toHaveLength(1);
  await getButton(page, 'Save anyway').click();
  await expect.poll(() => listMayEntries(company)).toHaveLength(2);
});

test('a guard asks for time off, and the manager approves it and releases the shift', async ({
  company,
  openApp,
}) => {
  await company.addShift();
  const guardPage = await openApp(company.guard);
  await openTab(guardPage, 'Profile');
  await getButton(guardPage, 'Time off').click();
  await getButton(guardPage, 'Ask for time off').click();
  await fillFields(guardPage, { 'First day': '2027-05-16', 'Last day': '2027-05-18' });
  await getButton(guardPage, 'Send request').click();
  await expect(getText(guardPage, 'Requested')).toBeVisible();

  const page = await openApp(company.manager, { path: '/manage/review' });
  await getButton(page, /^Amira Haddad.*Sun 16 May to Tue 18 May/).click();
  await expect(getButton(page, /18:00–02:00/)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Cancel those that have not started' }).click();
  await getButton(page, 'Approve').click();

  await expect.poll(() => listMayEntries(company)).toEqual([]);
  await guardPage.reload();
  await expect(getText(guardPage, 'Approved')).toBeVisible();
});

test('a manager enters time off and sees the affected shift first', async ({
  company,
  openApp,
}) => {
  await company.addShift();
  const page = await openApp(company.manager, { path: `/manage/employee/${company.guard.id}` });

  await getButton(page, 'Enter time off').click();
  await fillFields(page, { 'First day': '2027-05-15', 'Last day': '2027-05-15' });
  await expect(getButton(page, /18:00–02:00/)).toBeVisible();
  await getButton(page, 'Save and notify').click();

  await expect(
    getText(page, 'Has approved time off; 1 booked shift affected').first(),
  ).toBeVisible();
});

test('an expiry shows its booked shifts to the guard and the manager', async ({
  company,
  openApp,
}) => {
  const { manager, guard, site, addShift } = company;
  await addShift(buildPeriod('2027-05-14', '08:00', '16:00'));
  await addShift();
  await addQualification(company, { validUntil: '2027-05-14' });
  await manager.call('updateSite', { id: site.id, requiredQualifications: ['Guard licence'] });

  for (const [user, linkName] of [
    [guard, 'Show shifts'],
    [manager, /^Amira Haddad.*Guard licence/],
  ]) {
    const page = await openApp(user);
    await expect(
      getText(page, 'Guard licence ends 14 May; 1 booked shift after that'),
    ).toBeVisible();
    await getButton(page, linkName).click();

    await expect(getButton(page, /\d\d:00–\d\d:00/)).toHaveText([/18:00–02:00/]);
  }
});

test("a printed roster keeps users' text as text", async ({ company, openApp }) => {
  const fullName = '<img src=x> & "Co"';
  const site = await company.addSite({ name: '</title><b>Depot' });
  await company.addShift({ userId: (await company.addUser({ fullName })).id, siteId: site.id });
  const page = await openApp(company.manager, { path: '/manage/print-roster' });
  // Headless Chromium ends printing at once, which would remove the frame.
  await page.addInitScript(() => {
    window.print = () => (document.body.dataset.isPrinted = 'true');
  });

  await selectOption(page, 'Site', site.name);
  await getButton(page, 'Print').click();

  const sheet = page.frameLocator('iframe[title="Print preview"]');
  await expect(sheet.locator('body')).toHaveAttribute('data-is-printed', 'true');
  await expect(sheet.locator('h1')).toHaveText(site.name);
  await expect(sheet.locator('td')).toHaveText(['Sat 15 May', '18:00–02:00', fullName, 'Assigned']);
});

test('on a phone, the day list fills a vacancy and publishes it', async ({ company, openApp }) => {
  await addNeed(company);
  const page = await openApp(company.manager, { path: '/manage/plan', viewport: PHONE });

  await fillFields(page, { 'Shown day': '2027-05-15' });
  await getButton(page, /^18:00–02:00.*Vacant/).click();
  await page.getByRole('radio', { name: 'As a draft' }).click();
  await getButton(page, 'Draft Amira Haddad').click();
  await expect(getText(page, '1 of 1 filled')).toBeVisible();
  await getButton(page, 'Publish 1 draft').click();
  await getButton(page.getByRole('dialog'), 'Publish 1 draft').click();

  await expect(getButton(page, /^18:00–02:00.*Amira Haddad.*Assigned/)).toBeVisible();
});
