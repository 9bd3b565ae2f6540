import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { drawCertificatePdf } from '@scheduling/dev/demo/sample-files';

import type { TestServer } from './start-test-server';

/** Has two pages. */
export const SAMPLE_PDF = await drawCertificatePdf('First aid', ['Amira Haddad']);

export const buildPdfOfSize = (sizeBytes: number) => Buffer.concat([SAMPLE_PDF], sizeBytes);

/** Uploads a file as `user`, and creates its pending document. */
export async function addDocument(
  user,
  { id = randomUUID(), fileContent = SAMPLE_PDF, ...fields } = {},
) {
  await user.call('uploadDocumentFile', { id, fileContent });
  return user.call('createDocument', { id, type: 'certificate', title: 'First aid', ...fields });
}

/** Records a qualification for the company's guard, or for the user whom `fields.id` names. */
export function addQualification({ manager, guard }, fields = {}) {
  const defaults = { id: guard.id, name: 'Guard licence', grantedOn: '2026-01-01' };
  return manager.call('addQualification', { ...defaults, ...fields });
}

/** The key of every file in the server's files directory. */
export async function listFileKeys({ settings }: TestServer) {
  const entries = await readdir(settings.FILES_DIR, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(settings.FILES_DIR, path.join(entry.parentPath, entry.name)))
    .sort();
}
