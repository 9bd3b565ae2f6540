import { expect, it } from 'vitest';

import { addDocument, addQualification } from '../support/documents';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

async function listExpiryDates({ manager }, page = {}) {
  return (await manager.call('listExpiringCredentials', page)).map(({ expiresOn }) => expiresOn);
}

it('lists expired and expiring documents and qualifications, earliest first', async () => {
  const company = await createTestCompany(server);
  for (const expiresOn of ['2027-06-10', '2027-06-09', '2027-05-09', null])
    await addDocument(company.guard, { expiresOn });
  await addQualification(company, { validUntil: '2027-05-20' });

  expect(await listExpiryDates(company)).toEqual(['2027-05-09', '2027-05-20', '2027-06-09']);
});

it('continues from a cursor', async () => {
  const company = await createTestCompany(server);
  await addDocument(company.guard, { expiresOn: '2027-05-12' });
  await addQualification(company, { validUntil: '2027-05-20' });
  const { headers } = await company.manager.request('listExpiringCredentials', { limit: 1 });

  expect(await listExpiryDates(company, { cursor: headers.get('next-cursor') })).toEqual([
    '2027-05-20',
  ]);
});

it("follows the company's warnDays", async () => {
  const company = await createTestCompany(server);
  await addDocument(company.guard, { expiresOn: '2027-07-01' });

  await company.manager.call('updateCompany', { warnDays: 60 });

  expect(await listExpiryDates(company)).toEqual(['2027-07-01']);
});

it("follows a qualification's longer warnDays", async () => {
  const company = await createTestCompany(server);
  await addQualification(company, { validUntil: '2027-08-01', warnDays: 90 });

  expect(await listExpiryDates(company)).toEqual(['2027-08-01']);
});

it('omits disabled people', async () => {
  const company = await createTestCompany(server);
  await addDocument(company.guard, { expiresOn: '2027-05-12' });

  await company.manager.call('updateUser', { id: company.guard.id, active: false });

  expect(await listExpiryDates(company)).toEqual([]);
});
