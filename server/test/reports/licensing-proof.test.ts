import { readSheet } from 'read-excel-file/node';
import { expect, it } from 'vitest';

import { MAY_DATES } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();
const LICENCE = { name: 'Guard licence', grantedOn: '2025-06-01', validUntil: '2027-05-31' };

/** A licensed guard has worked on 15 May, and it is now 20 May. */
async function createWorkedShift() {
  const company = await createTestCompany(server);
  const { manager, guard, site } = company;
  const licence = await manager.call('addQualification', { id: guard.id, ...LICENCE });
  await manager.call('updateSite', { id: site.id, requiredQualifications: [LICENCE.name] });
  await company.addShift();
  server.clock.set('2027-05-20T12:00Z');
  const query = { siteId: site.id, ...MAY_DATES };
  return { ...company, licence, query, listProof: () => manager.call('listLicensingProof', query) };
}

it('exports the site, the guard, the qualification in force and who recorded it', async () => {
  const { manager, query } = await createWorkedShift();

  expect(await readSheet(await manager.call('exportLicensingProof', query))).toEqual([
    ['Site', 'Date', 'Time', 'Guard', 'Guard ID', 'Qualifications in force'],
    [
      'Harbour Gate',
      '15 May 2027',
      '18:00–02:00',
      'Amira Haddad',
      '0042',
      'Guard licence, 1 Jun 2025 to 31 May 2027, recorded by Maria Keller',
    ],
  ]);
});

it("omits other sites' shifts", async () => {
  const { addShift, addSite, addUser, listProof } = await createWorkedShift();

  await addShift({ userId: (await addUser()).id, siteId: (await addSite({ name: 'Depot' })).id });

  expect(await listProof()).toMatchObject([{ userName: 'Amira Haddad' }]);
});

it('is unchanged by a later renewal', async () => {
  const { guard, addUser, listProof } = await createWorkedShift();
  const expectedProof = await listProof();
  const otherManager = await addUser({ role: 'manager' });

  await otherManager.call('addQualification', {
    id: guard.id,
    name: LICENCE.name,
    grantedOn: '2027-05-20',
  });

  expect(await listProof()).toEqual(expectedProof);
});

it('is unchanged by a later withdrawal', async () => {
  const { manager, licence, listProof } = await createWorkedShift();
  const expectedProof = await listProof();

  await manager.call('withdrawQualification', { id: licence.id });

  expect(await listProof()).toEqual(expectedProof);
});

it('is unchanged by a requirement that the site adds later', async () => {
  const { manager, site, listProof } = await createWorkedShift();
  const expectedProof = await listProof();

  await manager.call('updateSite', {
    id: site.id,
    requiredQualifications: [LICENCE.name, 'First aid'],
  });

  expect(await listProof()).toEqual(expectedProof);
});

it('shows the gap of an earlier withdrawal, even once the site drops the requirement', async () => {
  const { manager, site, licence, listProof } = await createWorkedShift();

  await manager.call('withdrawQualification', { id: licence.id, withdrawnOn: '2027-05-14' });
  await manager.call('updateSite', { id: site.id, requiredQualifications: [] });

  expect(await listProof()).toMatchObject([
    { qualifications: [], gaps: ['Guard licence ends 13 May'] },
  ]);
});
