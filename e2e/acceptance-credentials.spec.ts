import { expect } from '@playwright/test';

import { drawCardPhoto } from '@scheduling/dev/demo/sample-files';

import {
  addDocument,
  buildPdfOfSize,
  listFileKeys,
  SAMPLE_PDF,
} from '../server/test/support/documents';

import { chooseFile, submitUpload } from './support/documents';
import { test } from './support/fixtures';
import { fillFields, getButton, getField, getText, openTab } from './support/screens';

const AMBER = 'rgb(125, 74, 0)';
const RED = 'rgb(174, 31, 36)';

const contentBySource = { PDF: SAMPLE_PDF, Library: await drawCardPhoto('First aid', []) };

for (const [source, content] of Object.entries(contentBySource)) {
  test(`Acceptance check 7: expiring document (${source})`, async ({ company, openApp }) => {
    const page = await openApp(company.guard);

    await openTab(page, 'Documents');
    await getButton(page, 'Add').click();
    await chooseFile(page, source, content);
    await submitUpload(page, { Title: 'First aid', 'Expiry date': '2027-05-30' });

    await expect(getText(page, 'Expiring')).toHaveCSS('color', AMBER);
    await page.getByRole('tab').first().click();
    await expect(getText(page, 'First aid is expiring.')).toBeVisible();
  });
}

test('Acceptance check 8: expired document', async ({ company, openApp }) => {
  await addDocument(company.guard, { expiresOn: '2027-05-09' });
  const page = await openApp(company.guard);

  await openTab(page, 'Documents');

  await expect(getText(page, 'Expired')).toHaveCSS('color', RED);
});

test('Acceptance check 9: oversized file', async ({ server, company, openApp }) => {
  const initialKeys = await listFileKeys(server);
  const page = await openApp(company.guard, { path: '/document/new' });

  await chooseFile(page, 'PDF', buildPdfOfSize(25 * 1024 * 1024));
  await expect(getText(page, 'The file is too large: 25 MB. The limit is 10 MB.')).toBeVisible();
  await fillFields(page, { Title: 'Contract' });
  await getButton(page, 'Upload').click();

  await expect(getText(page, 'Add a photo or a PDF first.')).toBeVisible();
  expect(await company.guard.call('listOwnDocuments')).toEqual([]);
  expect(initialKeys).toEqual(expect.arrayContaining(await listFileKeys(server)));
});

test('Acceptance check 11: read-only guard ID', async ({ server, company, openApp }) => {
  const { guard } = company;
  const page = await openApp(guard, { path: '/profile' });

  await getText(page, '0042').click();
  await page.keyboard.type('7');
  await expect(getText(page, '0042')).toBeVisible();
  await getButton(page, 'Edit details').click();

  await expect(getField(page, 'Phone')).toBeVisible();
  await expect(getField(page, 'Guard ID')).toHaveCount(0);
  expect((await guard.request('updateProfile', { guardId: '7' })).status).toBe(422);
  await expect(server.queryAs(guard, "update users set guard_id = '7'")).rejects.toMatchObject({
    code: '42501',
  });
  expect((await guard.call('getProfile')).guardId).toBe('0042');
});
