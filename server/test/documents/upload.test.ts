import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';

import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { drawCardPhoto } from '@scheduling/dev/demo/sample-files';

import { addDocument, buildPdfOfSize, listFileKeys, SAMPLE_PDF } from '../support/documents';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const TEN_MEGABYTES = 10_485_760;

const server = await setUpServer();
const { guard, companyId, addShift } = await createTestCompany(server);
const photo = await drawCardPhoto('Guard licence', []);
const png = await sharp(photo).png().toBuffer();

const uploadFile = (id, fileContent) =>
  guard.request('uploadDocumentFile', { id, fileContent }, { 'content-type': 'application/pdf' });
const createDocument = (id, fields = {}) =>
  guard.request('createDocument', { id, type: 'other', title: 'Scan', ...fields });
const openUpload = (id, headers) =>
  createRequest(`${server.origin}/api/documents/${id}/file`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${guard.token}`, ...headers },
  });

it('stores the file under its company, user and document', async () => {
  const { id } = await addDocument(guard);

  expect(await listFileKeys(server)).toContain(`company/${companyId}/user/${guard.id}/${id}`);
});

it('accepts exactly 10 MB', async () => {
  const document = await addDocument(guard, { fileContent: buildPdfOfSize(TEN_MEGABYTES) });

  expect(document).toMatchObject({ sizeBytes: TEN_MEGABYTES, mimeType: 'application/pdf' });
});

it('takes the type from the bytes, not from the content-type header', async () => {
  expect((await uploadFile(randomUUID(), photo)).body.mimeType).toBe('image/jpeg');
});

describe.each([
  ['10 MB and one byte', () => buildPdfOfSize(TEN_MEGABYTES + 1), 413, 'file_too_large'],
  [
    '10 MB and one byte, chunked',
    () => new Blob([buildPdfOfSize(TEN_MEGABYTES + 1)]).stream(),
    413,
    'file_too_large',
  ],
  ['an empty file', () => Buffer.alloc(0), 422, 'file_empty'],
  ['a single byte', () => Buffer.from('%'), 415, 'file_type_unsupported'],
  ['HTML labelled as a PDF', () => Buffer.from('<html></html>'), 415, 'file_type_unsupported'],
  ['a PNG', () => png, 415, 'file_type_unsupported'],
  ['a truncated PNG', () => png.subarray(0, 10), 415, 'file_type_unsupported'],
  ['a damaged ZIP', () => Buffer.from('PK\x03\x04'.padEnd(99, 'x')), 415, 'file_type_unsupported'],
  [
    'a damaged gzip',
    () => Buffer.from('1f8b08'.padEnd(98, 'f'), 'hex'),
    415,
    'file_type_unsupported',
  ],
  ['half a JPEG', () => photo.subarray(0, photo.length / 2), 422, 'photo_damaged'],
])('%s', (_label, buildContent, status, code) => {
  it(`is refused with ${code}`, async () => {
    expect(await uploadFile(randomUUID(), buildContent())).toMatchObject({
      status,
      body: { code },
    });
  });

  it('leaves no file, and nothing to create a document from', async () => {
    const id = randomUUID();
    const initialKeys = await listFileKeys(server);

    await uploadFile(id, buildContent());

    expect(await listFileKeys(server)).toEqual(initialKeys);
    expect((await createDocument(id)).status).toBe(409);
  });
});

it('drains an oversized chunked body, for clients that read only after they have sent all', async () => {
  const request = openUpload(randomUUID(), { 'transfer-encoding': 'chunked' });

  request.end(buildPdfOfSize(4 * TEN_MEGABYTES));

  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(413);
  await expect.poll(() => request.writableFinished).toBe(true);
});

it('leaves nothing when the connection drops midway', async () => {
  const id = randomUUID();
  const initialKeys = await listFileKeys(server);
  const request = openUpload(id, { 'content-length': 2 * SAMPLE_PDF.length });
  request.write(SAMPLE_PDF);
  await expect.poll(() => listFileKeys(server)).toHaveLength(initialKeys.length + 1);

  await once(request.destroy(), 'error');

  await expect.poll(() => listFileKeys(server)).toEqual(initialKeys);
  expect((await createDocument(id)).status).toBe(409);
});

it('answers 503 when the file cannot be written', async () => {
  vi.spyOn(server.files, 'write').mockRejectedValue(new Error('ENOSPC'));

  expect((await uploadFile(randomUUID(), SAMPLE_PDF)).body.code).toBe('storage_unavailable');
});

it('refuses a document without a file', async () => {
  expect(await createDocument(randomUUID())).toMatchObject({
    status: 409,
    body: { code: 'file_missing' },
  });
});

it('gives one document for parallel posts of one id', async () => {
  const id = randomUUID();
  await uploadFile(id, SAMPLE_PDF);

  const responses = await Promise.all([createDocument(id), createDocument(id)]);

  const documents = (await guard.call('listOwnDocuments')).filter((document) => document.id === id);
  expect(documents).toHaveLength(1);
  expect(responses.map(({ body }) => body)).toEqual([documents[0], documents[0]]);
});

it('keeps the file of an existing document', async () => {
  const { id } = await addDocument(guard);

  expect((await uploadFile(id, photo)).body.code).toBe('document_exists');
  expect(await guard.call('downloadDocumentFile', { id })).toEqual(SAMPLE_PDF);
});

it("refuses a file for somebody else's document", async () => {
  const { id } = await addDocument((await createTestCompany(server)).guard);

  expect((await uploadFile(id, photo)).status).toBe(404);
});

it('refuses the id of a deleted document, which a manager may still have open', async () => {
  const { id } = await addDocument(guard);
  await guard.call('deleteDocument', { id });

  expect((await uploadFile(id, photo)).status).toBe(404);
});

it("refuses the id of a shift, whose history would take on the document's title", async () => {
  const { id } = await addShift();

  expect((await uploadFile(id, photo)).status).toBe(404);
});

it.each([
  [{ expiresOn: '2027-02-30' }, 'expiresOn'],
  [{ issuedOn: '2027-05-02', expiresOn: '2027-05-01' }, 'expiresOn'],
  [{ review: 'approved' }, 'review'],
  [{ sizeBytes: 1 }, 'sizeBytes'],
])('refuses a document with %j', async (fields, expectedField) => {
  const { status, body } = await createDocument(randomUUID(), fields);

  expect([status, Object.keys(body.fields)]).toEqual([422, [expectedField]]);
});
