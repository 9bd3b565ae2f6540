import type { Page } from '@playwright/test';

import { SAMPLE_PDF } from '../../server/test/support/documents';

import { fillFields, getButton, getText } from './screens';

const fileBySource = {
  PDF: { name: 'scan.pdf', mimeType: 'application/pdf' },
  Library: { name: 'photo.jpg', mimeType: 'image/jpeg' },
};

export async function chooseFile(page: Page, source: keyof typeof fileBySource, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, source).click();
  await (await fileChooser).setFiles({ ...fileBySource[source], buffer });
}

/** Waits until the chosen file's size is shown, then fills the upload form and submits it. */
export async function submitUpload(
  page: Page,
  fields: Record<string, string> = { Title: 'First aid' },
) {
  await getText(page, /^[\d.]+ [KM]B$/).waitFor();
  await fillFields(page, fields);
  await getButton(page, 'Upload').click();
}

export async function submitSamplePdf(page: Page, fields?: Record<string, string>) {
  await chooseFile(page, 'PDF', SAMPLE_PDF);
  await submitUpload(page, fields);
}
