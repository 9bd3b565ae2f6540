import { expect } from '@playwright/test';

import { addDocument } from '../server/test/support/documents';

import { chooseFile, submitSamplePdf, submitUpload } from './support/documents';
import { test } from './support/fixtures';
import { interceptRequests } from './support/network';
import { getButton, getText } from './support/screens';

const path = '/document/new';
const FILE_URL = '**/api/documents/*/file';
const SUCCESS_TEXT = 'Document sent for review';

test('a failed upload keeps the form, and a retry gives one document', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.guard, { path });
  await interceptRequests(page, FILE_URL, (route) => route.abort(), { times: 1 });

  await submitSamplePdf(page);
  await getButton(page, 'Retry upload').click();

  await expect(getText(page, SUCCESS_TEXT)).toBeVisible();
  expect(await company.guard.call('listOwnDocuments')).toMatchObject([{ title: 'First aid' }]);
});

test('a retry after a lost response gives one document', async ({ company, openApp }) => {
  const page = await openApp(company.guard, { path });
  let postCount = 0;
  await interceptRequests(page, '**/api/documents', (route) =>
    route.request().method() === 'POST' && postCount++ === 0
      ? route.fetch().then(() => route.abort())
      : route.continue(),
  );

  await submitSamplePdf(page);
  await getButton(page, 'Retry upload').click();

  await expect(getText(page, SUCCESS_TEXT)).toBeVisible();
  expect(await company.guard.call('listOwnDocuments')).toHaveLength(1);
});

test('a cancelled upload creates no document', async ({ company, openApp }) => {
  const page = await openApp(company.guard, { path });
  // The request stays pending.
  await interceptRequests(page, FILE_URL, () => undefined);

  await submitSamplePdf(page);
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await getButton(page, 'Cancel').click();

  await expect(getText(page, 'Upload cancelled. Nothing was saved.')).toBeVisible();
  expect(await company.guard.call('listOwnDocuments')).toEqual([]);
});

test('going back during an upload asks first', async ({ company, openApp }) => {
  const page = await openApp(company.guard, { path });
  await interceptRequests(page, FILE_URL, () => undefined);
  await submitSamplePdf(page);
  const progressBar = page.getByRole('progressbar', { name: 'Uploading' });
  await expect(progressBar).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(progressBar).toBeVisible();
});

test('a text file named as a PDF is refused with the cause', async ({ company, openApp }) => {
  const page = await openApp(company.guard, { path });

  await chooseFile(page, 'PDF', Buffer.from('Dear Ms Keller'));
  await submitUpload(page);

  await expect(getText(page, 'This file is neither a PDF nor a JPEG photo.')).toBeVisible();
});

test('a denied camera offers the library or a file', async ({ company, openApp }) => {
  const page = await openApp(company.guard, { path });

  await getButton(page, 'Camera').click();

  await expect(getText(page, /Choose a photo from your library or a PDF instead/)).toBeVisible();
});

test('a camera photo can be retaken and uploaded', async ({ company, openApp }) => {
  const page = await openApp(company.guard, { path, permissions: ['camera'] });

  for (const label of ['Camera', 'Take photo', 'Retake', 'Take photo', 'Use photo'])
    await getButton(page, label).click();
  await submitUpload(page);

  await expect(getText(page, SUCCESS_TEXT)).toBeVisible();
  expect(await company.guard.call('listOwnDocuments')).toMatchObject([{ mimeType: 'image/jpeg' }]);
});

test('Renew opens the upload form filled in, and links the renewal', async ({
  company,
  openApp,
}) => {
  const details = { type: 'training', title: 'Fire safety' };
  const { id } = await addDocument(company.guard, { ...details, expiresOn: '2027-05-20' });
  const page = await openApp(company.guard, { path: `/document/${id}` });

  await getButton(page, 'Renew').click();
  await submitSamplePdf(page, { 'Expiry date': '2029-05-20' });

  await expect(getText(page, 'Your new version is in review.')).toBeVisible();
  expect(await company.guard.call('listOwnDocuments')).toContainEqual(
    expect.objectContaining({ ...details, replacesId: id, expiresOn: '2029-05-20' }),
  );
});
