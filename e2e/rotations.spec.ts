import { expect } from '@playwright/test';

import { listMayEntries } from '../server/test/support/roster';

import { test } from './support/fixtures';
import { fillFields, getButton, selectOption } from './support/screens';

test("saves and applies the company's own rotation", async ({ company, openApp }) => {
  const page = await openApp(company.manager, { path: '/manage/rotation/apply' });

  await getButton(page, 'Your own rotations').click();
  await fillFields(page, { Name: 'Earlies', Pattern: 'E-------------', 'Crew offsets': '0' });
  await getButton(page, 'Save rotation').click();
  await expect(page.getByRole('alert').filter({ hasText: /^Required$/ })).toHaveCount(2);
  await fillFields(page, { 'E starts': '05:00', 'E ends': '13:00' });
  await getButton(page, 'Save rotation').click();

  await page.getByRole('radio', { name: 'Earlies' }).click();
  await selectOption(page, 'Site', 'Harbour Gate');
  await getButton(page, 'Add to Crew A').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Amira Haddad' }).click();
  await getButton(page, 'Create drafts').click();

  await expect
    .poll(() => listMayEntries(company))
    .toMatchObject([
      { startAt: '2027-05-10T03:00:00+00:00' },
      { startAt: '2027-05-24T03:00:00+00:00' },
    ]);
});
