import { expect } from '@playwright/test';

import { addDocument, addQualification } from '../server/test/support/documents';

import { test } from './support/fixtures';
import { fillFields, getButton, getField, getText, openTab } from './support/screens';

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

test('approving a renewed licence extends the qualification', async ({ company, openApp }) => {
  await addQualification(company, { validUntil: '2027-05-20' });
  const { id } = await addDocument(company.guard, {
    title: 'guard licence',
    expiresOn: '2030-05-20',
  });
  const page = await openApp(company.manager, { path: `/manage/document/${id}` });

  await getButton(page, 'Approve').click();

  await expect(getText(page, 'guard licence approved')).toBeVisible();
  expect((await company.guard.call('getProfile')).qualifications).toContainEqual(
    expect.objectContaining({ name: 'Guard licence', validUntil: '2030-05-20' }),
  );
});

test('an approved certificate lends its dates to a new qualification', async ({
  company,
  openApp,
}) => {
  const { id } = await addDocument(company.guard, { expiresOn: '2030-05-20' });
  await company.manager.call('reviewDocument', { id, review: 'approved' });
  const page = await openApp(company.manager, { path: `/manage/document/${id}` });

  await getButton(page, 'Record a qualification').click();

  await expect(getField(page, 'Granted on')).toHaveValue('2027-05-10');
  await expect(getField(page, 'Valid until')).toHaveValue('2030-05-20');
});
