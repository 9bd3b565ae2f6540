import { expect } from '@playwright/test';
import { PDFDocument, PDFHexString } from 'pdf-lib';

import { drawCardPhoto } from '@scheduling/dev/demo/sample-files';

import { addDocument, SAMPLE_PDF } from '../server/test/support/documents';

import { test as base } from './support/fixtures';
import { getButton, getText } from './support/screens';

const test = base.extend({
  openPreview: ({ company, openApp }, provide) =>
    provide(async (fileContent: Buffer) => {
      await addDocument(company.guard, { fileContent });
      const page = await openApp(company.guard, { path: '/documents' });
      await getButton(page, /^First aid/).click();
      return page;
    }),
});

/** Adds an encryption dictionary whose password hashes the empty password does not match. */
async function createProtectedPdf() {
  const pdf = await PDFDocument.load(SAMPLE_PDF);
  const hash = PDFHexString.of('ab'.repeat(32));
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    O: hash,
    U: hash,
    P: -4,
  });
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

test('a PDF is paged', async ({ openPreview }) => {
  const page = await openPreview(SAMPLE_PDF);

  await getButton(page, 'Next page').click();

  await expect(getText(page, 'Page 2 of 2')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Page 2' })).toBeVisible();
  await expect(getButton(page, 'Next page')).toBeDisabled();
});

test('a PDF is zoomed', async ({ openPreview }) => {
  const page = await openPreview(SAMPLE_PDF);
  const getWidth = async () =>
    (await page.getByRole('img', { name: 'Page 1' }).boundingBox())?.width;
  const initialWidth = await getWidth();

  await getButton(page, 'Zoom in').click();

  await expect.poll(getWidth).toBeCloseTo(1.5 * initialWidth, 0);
});

test('a photo is shown', async ({ openPreview }) => {
  const page = await openPreview(await drawCardPhoto('First aid', []));

  await expect(page.getByAltText('Photo of the document')).toHaveJSProperty('naturalWidth', 1200);
});

test('a damaged PDF gets a message', async ({ openPreview }) => {
  const page = await openPreview(SAMPLE_PDF.subarray(0, 100));

  await expect(getText(page, 'This PDF cannot be shown')).toBeVisible();
});

test('a password-protected PDF gets a message', async ({ openPreview }) => {
  const page = await openPreview(await createProtectedPdf());

  await expect(getText(page, 'This PDF is password-protected')).toBeVisible();
});

test('a pending document is deleted after a question', async ({ openPreview }) => {
  const page = await openPreview(SAMPLE_PDF);

  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(getText(page, 'No documents yet')).toBeVisible();
});
