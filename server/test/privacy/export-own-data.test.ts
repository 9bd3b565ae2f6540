import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';

import { addDocument, addQualification, SAMPLE_PDF } from '../support/documents';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

async function downloadExport(user) {
  const { 'data.json': json, ...files } = unzipSync(await user.call('exportOwnData'));
  return { records: JSON.parse(strFromU8(json)), files };
}

it("holds the caller's records and files", async () => {
  const company = await createTestCompany(server);
  const shift = await company.addShift();
  const { id } = await addDocument(company.guard);
  await addQualification(company);

  const { records, files } = await downloadExport(company.guard);

  expect(records).toMatchObject({
    profile: { fullName: 'Amira Haddad', guardId: '0042' },
    shifts: [{ id: shift.id }],
    documents: [{ id }],
    qualifications: [{ name: 'Guard licence' }],
  });
  expect(Buffer.compare(files[`documents/${id}.pdf`], SAMPLE_PDF)).toBe(0);
});

it("holds neither a password hash nor a manager's employees", async () => {
  const { manager, guard, addShift } = await createTestCompany(server);
  await addShift();
  await addDocument(guard);

  const { records, files } = await downloadExport(manager);

  expect(JSON.stringify(records)).not.toContain('argon2');
  expect(records).toMatchObject({ shifts: [], documents: [] });
  expect(files).toEqual({});
});

it('omits the notes that a shift had under its previous guard', async () => {
  const { manager, guard, addUser, addShift } = await createTestCompany(server);
  const { id } = await addShift({ userId: (await addUser()).id, notes: 'Jonas leaves early' });
  await manager.call('updateShift', { id, userId: guard.id, notes: '' });

  const { records } = await downloadExport(guard);

  expect(JSON.stringify(records)).not.toContain('Jonas');
});

it('fails instead of omitting a file that cannot be read', async () => {
  const { guard, companyId } = await createTestCompany(server);
  const { id } = await addDocument(guard);
  await server.files.delete(`company/${companyId}/user/${guard.id}/${id}`);

  await expect(guard.call('exportOwnData')).rejects.toThrow();

  expect(server.takeLoggedErrors()[0]).toMatchObject({ error: { code: 'ENOENT' } });
});
