import { expect } from '@playwright/test';

import { addDocument } from '../server/test/support/documents';

import { test } from './support/fixtures';
import { fillFields, getButton, getText, openTab } from './support/screens';

test('approving records a qualification and opens the next document', async ({
  company,
  openApp,
}) => {
  await addDocument(company.guard, { expiresOn: '2028-01-31' });
  await addDocument(company.guard, { title: 'Fire safety' });
  const page = await openApp(company.manager);

  await openTab(page, 'Review');
  await getButton(page, /^First aid/).click();
  await fillFields(page, { 'Expiry date': '2029-01-31', 'Record as qualification': 'First aider' });
  await getButton(page, 'Approve').click();

  await expect(page.getByRole('heading', { name: 'Fire safety' })).toBeVisible();
  expect((await company.guard.call('getProfile')).qualifications).toMatchObject([
    { name: 'First aider', validUntil: '2029-01-31' },
  ]);
});

test('the guard sees the reason for a rejection', async ({ company, openApp }) => {
  await addDocument(company.guard);
  const page = await openApp(company.manager, { path: '/manage/review' });

  await getButton(page, /^First aid/).click();
  await getButton(page, 'Reject').click();
  await fillFields(page, { Reason: 'The second page is missing' });
  await getButton(page, 'Reject document').click();

  await expect(getText(page, 'No documents to review')).toBeVisible();
  const guardPage = await openApp(company.guard, { path: '/documents' });
  await expect(getText(guardPage, 'The second page is missing')).toBeVisible();
});
