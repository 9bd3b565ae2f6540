import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';

import { deleteUnattachedFiles, getFileKey } from '../../src/features/documents/unattached-files';
import { addDocument, listFileKeys, SAMPLE_PDF } from '../support/documents';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();
const { guard, manager, companyId } = await createTestCompany(server);

describe('download', () => {
  it.each([guard, manager])('gives the $role the PDF unchanged', async (user) => {
    const { id } = await addDocument(guard);

    const { body, headers } = await user.request('downloadDocumentFile', { id });

    expect(body).toEqual(SAMPLE_PDF);
    expect(headers.get('content-type')).toBe('application/pdf');
  });

  it('encodes a title outside Latin-1 in the file name', async () => {
    const { id } = await addDocument(guard, { title: 'Łódź "A"' });

    const { headers } = await guard.request('downloadDocumentFile', { id });

    expect(headers.get('content-disposition')).toContain(encodeURIComponent('Łódź "A".pdf'));
  });

  it('answers 503 when the file is missing from the disk', async () => {
    const { id, fileKey } = await addDocument(guard);
    await server.files.delete(fileKey);

    expect((await guard.request('downloadDocumentFile', { id })).status).toBe(503);
  });
});

describe('delete', () => {
  it('removes a pending document and its file', async () => {
    const document = await addDocument(guard);

    await guard.call('deleteDocument', { id: document.id });

    expect(await guard.call('listOwnDocuments')).not.toContainEqual(document);
    await expect.poll(() => listFileKeys(server)).not.toContain(document.fileKey);
  });

  it.each([
    [{ review: 'rejected', rejectReason: 'Blurred' }, 204],
    [{ review: 'approved' }, 409],
  ])('after the review %j, answers %i', async (decision, expectedStatus) => {
    const { id } = await addDocument(guard);
    await manager.call('reviewDocument', { id, ...decision });

    expect((await guard.request('deleteDocument', { id })).status).toBe(expectedStatus);
  });

  it('keeps the renewal of a deleted document', async () => {
    const original = await addDocument(guard);
    const { id } = await addDocument(guard, { replacesId: original.id });

    await guard.call('deleteDocument', { id: original.id });

    expect((await manager.call('getManagedDocument', { id })).replacesId).toBeNull();
  });
});

describe('deleteUnattachedFiles', () => {
  async function listKeysAfterRun(delayMs: number) {
    server.clock.advance(delayMs);
    await deleteUnattachedFiles(server);
    return listFileKeys(server);
  }

  it('deletes an upload without a document after a day, and no earlier', async () => {
    const id = randomUUID();
    const fileKey = getFileKey({ companyId, userId: guard.id }, id);
    await guard.call('uploadDocumentFile', { id, fileContent: SAMPLE_PDF });

    expect(await listKeysAfterRun(MILLISECONDS_PER_DAY - 1)).toContain(fileKey);
    expect(await listKeysAfterRun(1)).not.toContain(fileKey);
  });

  it("keeps a document's file, even when it is listed as unattached", async () => {
    const { fileKey } = await addDocument(guard);
    await server.queryAsSystem('insert into unattached_files values ($1, $2)', [
      fileKey,
      server.clock.now(),
    ]);

    expect(await listKeysAfterRun(2 * MILLISECONDS_PER_DAY)).toContain(fileKey);
  });

  it('keeps a file that the database does not know, as after restoring an older backup', async () => {
    const { id, fileKey } = await addDocument(guard);
    await server.queryAsSystem('delete from documents where id = $1', [id]);

    expect(await listKeysAfterRun(2 * MILLISECONDS_PER_DAY)).toContain(fileKey);
  });
});
