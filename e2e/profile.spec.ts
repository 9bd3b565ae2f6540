import { expect } from '@playwright/test';

import { createSignedInAccount, PASSWORD } from '../server/test/support/accounts';

import { test } from './support/fixtures';
import { fillFields, getButton, getText } from './support/screens';

const path = '/profile';

test('edited details show in the profile', async ({ company, openApp }) => {
  const page = await openApp(company.guard, { path });

  await getButton(page, 'Edit details').click();
  await fillFields(page, { Phone: '+49 40 123456' });
  await getButton(page, 'Save').click();

  await expect(getText(page, '+49 40 123456')).toBeVisible();
});

test('the password is changed with the current one and a code', async ({ server, openApp }) => {
  const account = await createSignedInAccount(server);
  const page = await openApp(account, { path });

  await getButton(page, 'Change password').click();
  await fillFields(page, {
    'Current password': PASSWORD,
    'New password': 'day patrol 77',
    '6-digit code': account.getCode(),
  });
  await getButton(page, 'Change password').click();

  await expect(getText(page, /^Password changed/)).toBeVisible();
  expect((await account.signIn('day patrol 77')).status).toBe(200);
});

test('a deletion request shows its date', async ({ company, openApp }) => {
  const page = await openApp(company.guard, { path });

  await getButton(page, 'Request data deletion').click();
  await getButton(page.getByRole('dialog'), 'Request data deletion').click();

  await expect(getText(page, /^Deletion requested on 10 May 2027/)).toBeVisible();
});

test('a manager marks a deletion request as done', async ({ company, openApp }) => {
  await company.guard.call('requestDeletion');
  const page = await openApp(company.manager, { path: '/manage/review' });

  await getButton(page, 'Mark done').click();
  await getButton(page.getByRole('dialog'), 'Mark done').click();

  await expect.poll(() => company.manager.call('listDeletionRequests')).toEqual([]);
});
