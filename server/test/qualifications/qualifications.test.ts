import { describe, expect, it } from 'vitest';

import { addQualification } from '../support/documents';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

/** A guard with a licence that expires in ten days. */
async function createLicensedGuard() {
  const company = await createTestCompany(server);
  const { manager, guard } = company;
  const { id } = await addQualification(company, { validUntil: '2027-05-20' });
  return {
    id,
    company,
    manager,
    addRenewal: (grantedOn = '2027-05-01') =>
      addQualification(company, { grantedOn, validUntil: '2029-05-20' }),
    withdrawLicence: (input) => manager.call('withdrawQualification', { id, ...input }),
    /** Latest first. */
    listLicences: () => manager.call('listQualifications', { id: guard.id }),
  };
}

it('records who entered a qualification', async () => {
  const { manager, listLicences } = await createLicensedGuard();

  expect(await listLicences()).toMatchObject([
    { recordedBy: manager.id, recordedByName: 'Maria Keller' },
  ]);
});

it("keeps the company's first spelling of a name", async () => {
  const { company } = await createLicensedGuard();

  expect((await addQualification(company, { name: ' guard-LICENCE' })).name).toBe('Guard licence');
});

it.each([
  ["Driver's licence", 'Driver’s licence'],
  ['First aid - basic', 'First aid – basic'],
  ['Sachkundeprüfung', 'Sachkundeprüfung'.normalize('NFD')],
])('recognises "%s" in the characters of another keyboard', async (storedName, name) => {
  const company = await createTestCompany(server);
  await addQualification(company, { name: storedName });

  expect((await addQualification(company, { name })).name).toBe(storedName);
});

it('suggests only the names in use', async () => {
  const { id, manager } = await createLicensedGuard();

  await manager.call('updateQualification', { id, name: 'Door supervisor' });

  expect(await manager.call('listQualificationNames')).toEqual(['Door supervisor']);
});

it('suggests a name that only a site requires', async () => {
  const { manager, addSite } = await createTestCompany(server);

  await addSite({ requiredQualifications: ['Dog handler'] });

  expect(await manager.call('listQualificationNames')).toEqual(['Dog handler']);
});

it('corrects one field and keeps the others', async () => {
  const { id, manager } = await createLicensedGuard();

  const licence = await manager.call('updateQualification', { id, validUntil: null });

  expect(licence).toMatchObject({
    name: 'Guard licence',
    grantedOn: '2026-01-01',
    validUntil: null,
  });
});

it('refuses to add a qualification that ends before it is granted', async () => {
  const { addRenewal } = await createLicensedGuard();

  await expect(addRenewal('2029-05-21')).rejects.toThrow(/422.*validUntil/);
});

it('refuses to move grantedOn past the stored validUntil', async () => {
  const { id, manager } = await createLicensedGuard();

  const { status } = await manager.request('updateQualification', { id, grantedOn: '2027-05-21' });

  expect(status).toBe(422);
});

it('keeps a renewed qualification as a row of its own', async () => {
  const { addRenewal, listLicences } = await createLicensedGuard();

  await addRenewal();

  expect(await listLicences()).toMatchObject([{ isRenewed: false }, { isRenewed: true }]);
});

describe('withdrawal', () => {
  it("is dated today in the company's zone", async () => {
    const { withdrawLicence } = await createLicensedGuard();
    server.clock.set('2027-05-10T22:30Z');

    expect((await withdrawLicence()).withdrawnOn).toBe('2027-05-11');
  });

  it('also ends the row that was renewed', async () => {
    const { addRenewal, withdrawLicence, listLicences } = await createLicensedGuard();

    await withdrawLicence({ id: (await addRenewal()).id });

    expect(await listLicences()).toMatchObject([
      { withdrawnOn: '2027-05-10' },
      { withdrawnOn: '2027-05-10' },
    ]);
  });

  it('does not bring back the expired row that was renewed', async () => {
    const { manager, addRenewal, withdrawLicence, listLicences } = await createLicensedGuard();
    server.clock.set('2027-06-01T10:00Z');

    await withdrawLicence({ id: (await addRenewal()).id });

    expect(await manager.call('listExpiringCredentials')).toEqual([]);
    expect(await listLicences()).toMatchObject([{ isRenewed: false }, { isRenewed: true }]);
  });

  it('moves to a corrected date on every row that it ended', async () => {
    const { addRenewal, withdrawLicence, listLicences } = await createLicensedGuard();
    const { id } = await withdrawLicence({ id: (await addRenewal()).id });

    await withdrawLicence({ id, withdrawnOn: '2027-05-05' });

    expect(await listLicences()).toMatchObject([
      { withdrawnOn: '2027-05-05' },
      { withdrawnOn: '2027-05-05' },
    ]);
  });

  it('does not end a later grant when its date is corrected', async () => {
    const { addRenewal, withdrawLicence, listLicences } = await createLicensedGuard();
    await withdrawLicence({ withdrawnOn: '2027-03-01' });
    await addRenewal();

    await withdrawLicence({ withdrawnOn: '2027-03-02' });

    expect(await listLicences()).toMatchObject([
      { withdrawnOn: null },
      { withdrawnOn: '2027-03-02' },
    ]);
  });
});
