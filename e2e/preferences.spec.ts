import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { fillFields, getButton, getText } from './support/screens';

test('a guard adds a wish and removes it', async ({ company, openApp }) => {
  const page = await openApp(company.guard, { path: '/wishes' });

  await getButton(page, 'Add a wish').click();
  await page.getByRole('radio', { name: 'Nights' }).click();
  await getButton(page, 'Save wish').click();
  await expect(getText(page, 'Would rather not work night shifts')).toBeVisible();

  await getButton(page, 'Remove').click();
  await expect(getText(page, 'No wishes')).toBeVisible();
});

test("a manager sets a guard's working terms", async ({ company: { manager, guard }, openApp }) => {
  const page = await openApp(manager, { path: `/manage/employee/${guard.id}/terms` });

  await fillFields(page, { 'Most hours': '86,5', 'Most night shifts': '0' });
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Working terms saved')).toBeVisible();
  expect(await manager.call('getWorkingTerms', { id: guard.id })).toMatchObject({
    minHours: null,
    maxHours: 86.5,
    maxNightShifts: 0,
  });
});
