import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { limits } from '@scheduling/domain/api/limits';

import { addDocument, SAMPLE_PDF } from '../support/documents';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

const uploadFile = (user, id = randomUUID()) =>
  user.request('uploadDocumentFile', { id, fileContent: SAMPLE_PDF });

/** The company's guard has room for one more document. */
async function createCompanyNearLimit() {
  const company = await createTestCompany(server);
  await server.queryAsSystem(
    `insert into documents (id, company_id, user_id, type, title, file_key, mime_type, size_bytes, uploaded_at)
    select id, $1::uuid, $2::uuid, 'other', 'Scan', format('company/%s/user/%s/%s', $1::uuid, $2::uuid, id),
      'application/pdf', 1, now()
    from (select gen_random_uuid() as id from generate_series(1, $3::integer)) as ids`,
    [company.companyId, company.guard.id, limits.documentsPerPerson - 1],
  );
  return company;
}

it('refuses an upload once a guard has the most documents allowed', async () => {
  const { guard } = await createCompanyNearLimit();
  await addDocument(guard);

  expect((await uploadFile(guard)).body.code).toBe('too_many_documents');
});

it('counts a file that has no document yet', async () => {
  const { guard } = await createCompanyNearLimit();
  await uploadFile(guard);

  expect((await uploadFile(guard)).body.code).toBe('too_many_documents');
});

it('does not count a retried upload twice', async () => {
  const { guard } = await createCompanyNearLimit();
  const id = randomUUID();
  await uploadFile(guard, id);

  expect((await uploadFile(guard, id)).status).toBe(200);
});

it('accepts an upload again after a deletion', async () => {
  const { guard } = await createCompanyNearLimit();
  await guard.call('deleteDocument', { id: (await addDocument(guard)).id });

  expect((await uploadFile(guard)).status).toBe(200);
});

it("does not count a colleague's files", async () => {
  const { guard, addUser } = await createCompanyNearLimit();
  await uploadFile(await addUser());

  expect((await uploadFile(guard)).status).toBe(200);
});

it('does not count a failed upload', async () => {
  const { guard } = await createCompanyNearLimit();
  await guard.request('uploadDocumentFile', { id: randomUUID(), fileContent: Buffer.from('text') });

  expect((await uploadFile(guard)).status).toBe(200);
});

it('does not count an archived document', async () => {
  const { guard, manager } = await createCompanyNearLimit();
  await manager.call('archiveDocument', { id: (await addDocument(guard)).id });

  expect((await uploadFile(guard)).status).toBe(200);
});

it('gives the last place to one of several parallel uploads', async () => {
  const { guard } = await createCompanyNearLimit();

  const responses = await Promise.all([1, 2, 3, 4].map(() => uploadFile(guard)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
});
