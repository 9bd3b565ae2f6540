import { expect } from '@playwright/test';

import { addQualification } from '../server/test/support/documents';

import { test } from './support/fixtures';
import { fillFields, getButton, getField, getText } from './support/screens';

test('a renewal takes a suggested name and marks the old row', async ({ company, openApp }) => {
  await addQualification(company, { validUntil: '2027-05-20' });
  const page = await openApp(company.manager, { path: '/manage/expiring' });

  await getButton(page, /^Amira Haddad Guard licence/).click();
  await getButton(page, 'Add qualification').click();
  await page.getByRole('radio', { name: 'Guard licence' }).click();
  await fillFields(page, { 'Valid until': '2030-05-20' });
  await getButton(page, 'Record').click();

  await expect(getText(page, 'Renewed')).toBeVisible();
  await expect(getText(page, 'Valid')).toBeVisible();
});

test('a withdrawn qualification stays listed with its date', async ({ company, openApp }) => {
  await addQualification(company);
  const page = await openApp(company.manager, { path: `/manage/employee/${company.guard.id}` });

  for (const label of [/^Guard licence/, 'Withdraw', 'Withdraw qualification'])
    await getButton(page, label).click();

  await expect(getText(page, 'Withdrawn from 10 May 2027')).toBeVisible();
});

test('a guard starts the upload of a renewal from an expiring qualification', async ({
  company,
  openApp,
}) => {
  await addQualification(company, { validUntil: '2027-05-20' });
  const page = await openApp(company.guard, { path: '/profile' });

  await getButton(page, 'Upload renewed Guard licence').click();

  await expect(getField(page, 'Title')).toHaveValue('Guard licence');
});
