import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { interceptRequests } from './support/network';
import { fillFields, getButton, getText } from './support/screens';

test("an edit form keeps somebody else's change to another field", async ({ company, openApp }) => {
  const { guard, manager } = company;
  const page = await openApp(manager, { path: `/manage/employee/${guard.id}/edit` });
  await fillFields(page, { 'Guard ID': 'G-77' });
  await guard.call('updateProfile', { phone: '+49 40 123456' });

  await getButton(page, 'Save').click();

  await expect(getText(page, 'Details saved')).toBeVisible();
  expect(await guard.call('getProfile')).toMatchObject({ guardId: 'G-77', phone: '+49 40 123456' });
});

test('a saved setting can be changed back', async ({ company, openApp }) => {
  const page = await openApp(company.manager, { path: '/manage/settings' });
  const getWarnDays = async () => (await company.manager.call('getCompany')).warnDays;

  for (const warnDays of [45, 30]) {
    await fillFields(page, { 'Days of warning before an expiry': String(warnDays) });
    await getButton(page, 'Save').click();
    await expect.poll(getWarnDays).toBe(warnDays);
    await expect(getButton(page, 'Save')).toBeEnabled();
  }
});

test('a save that fails after the user has left is reported', async ({ company, openApp }) => {
  const page = await openApp(company.guard, { path: '/profile' });
  await getButton(page, 'Edit details').click();
  await fillFields(page, { Phone: '+49 40 123456' });
  await interceptRequests(page, '**/api/profile', async (route) => {
    if (route.request().method() !== 'PATCH') return route.continue();
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Save')).toHaveCount(0);
    return route.abort();
  });

  await getButton(page, 'Save').click();

  await expect(getText(page, /^Not saved/)).toBeVisible();
});
