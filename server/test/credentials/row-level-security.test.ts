import { expect, it } from 'vitest';

import { addDocument, addQualification } from '../support/documents';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const INSUFFICIENT_PRIVILEGE = '42501';

const server = await setUpServer();
const company = await createTestCompany(server);
const { guard, manager } = company;
const colleague = await company.addUser();
await addDocument(guard, { expiresOn: '2028-01-01' });
await manager.call('reviewDocument', { id: (await addDocument(guard)).id, review: 'approved' });
await addQualification(company);
await guard.call('requestDeletion');

it.each([
  "update documents set review = 'approved'",
  "delete from documents where review = 'approved'",
  "update qualifications set valid_until = '2099-01-01'",
  'delete from qualifications',
  'update qualification_names set warn_days = 1',
  'update companies set warn_days = 1',
  "update deletion_requests set state = 'done'",
])("changes no row under an employee's identity: %s", async (statement) => {
  expect(await server.queryAs(guard, `${statement} returning 1`)).toEqual([]);
});

it.each([
  [
    'an approved document',
    `insert into documents (id, company_id, user_id, type, title, file_key, mime_type, size_bytes, review, uploaded_at)
    select id, company_id, id, 'other', 'Scan', format('company/%s/user/%s/%s', company_id, id, id),
      'application/pdf', 1, 'approved', now() from users where id = caller_id()`,
  ],
  [
    'a qualification',
    `insert into qualifications (company_id, user_id, name, granted_on, recorded_by, recorded_at)
    values (caller_company_id(), caller_id(), 'Guard licence', '2027-01-01', caller_id(), now())`,
  ],
])("refuses to insert %s under an employee's identity", async (_label, statement) => {
  await expect(server.queryAs(guard, statement)).rejects.toMatchObject({
    code: INSUFFICIENT_PRIVILEGE,
  });
});

it.each(['documents', 'qualification_details', 'dated_credentials', 'deletion_requests'])(
  'shows rows of %s to their owner and not to a colleague',
  async (relation) => {
    expect(await server.queryAs(guard, `select id from ${relation}`)).not.toEqual([]);
    expect(await server.queryAs(colleague, `select id from ${relation}`)).toEqual([]);
  },
);
