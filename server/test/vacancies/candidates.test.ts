import { expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import { addQualification } from '../support/documents';
import { addVacancy } from '../support/offers';
import { addNeed, MAY_INSTANTS } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

async function listSaturdayCandidates(company) {
  await addNeed(company);
  const [{ id }] = await company.manager.call('listVacancies', MAY_INSTANTS);
  return company.manager.call('listVacancyCandidates', { id });
}

it('ranks by being free, then rested, then knowing the site, then fewest hours', async () => {
  const company = await createTestCompany(server);
  const depot = await company.addSite({ name: 'Depot' });
  for (const [fullName, site, period] of [
    ['Busy', depot, buildPeriod('2027-05-15', '20:00', '23:00')],
    ['Short of rest', company.site, buildPeriod('2027-05-15', '08:00', '12:00')],
    ['Has hours', depot, buildPeriod('2027-05-11', '08:00', '12:00')],
    ['Knows the site', company.site, buildPeriod('2027-05-11', '08:00', '20:00')],
  ]) {
    await company.addShift({
      userId: (await company.addUser({ fullName })).id,
      siteId: site.id,
      ...period,
    });
  }

  expect(await listSaturdayCandidates(company)).toMatchObject([
    { fullName: 'Knows the site', eligible: true, knowsSite: true, weekHours: 12 },
    { fullName: 'Amira Haddad', eligible: true, weekHours: 0 },
    { fullName: 'Has hours', eligible: true, weekHours: 4 },
    {
      fullName: 'Short of rest',
      eligible: true,
      reasons: ['Only 6 h of rest before (minimum 11 h)'],
    },
    { fullName: 'Busy', eligible: false, reasons: ['Overlaps an existing shift'] },
  ]);
});

it('gives every reason that rules a guard out', async () => {
  const company = await createTestCompany(server);
  const { manager, guard, site } = company;
  await manager.call('updateSite', {
    id: site.id,
    requiredQualifications: ['Guard licence', 'First aid'],
  });
  await addQualification(company, { validUntil: '2027-05-14' });
  await manager.call('grantTimeOff', {
    id: guard.id,
    fromDate: '2027-05-15',
    untilDate: '2027-05-15',
  });

  expect(await listSaturdayCandidates(company)).toMatchObject([
    {
      eligible: false,
      reasons: ['Has approved time off', 'Guard licence ends 14 May', 'First aid is missing'],
    },
  ]);
});

it("omits a shift's own guard, managers and disabled people", async () => {
  const { manager, addUser, addShift } = await createTestCompany(server);
  const colleague = await addUser();
  await manager.call('updateUser', { id: (await addUser()).id, active: false });

  expect(await manager.call('listShiftCandidates', { id: (await addShift()).id })).toMatchObject([
    { userId: colleague.id },
  ]);
});

it('returns the same ranking in pages of one as in a single page', async () => {
  const { manager, site, addSite, addUser, addShift } = await createTestCompany(server);
  const depot = await addSite({ name: 'Depot' });
  for (const [siteId, period] of [
    [depot.id, buildPeriod('2027-05-10', '00:00', '08:00')],
    [depot.id, buildPeriod('2027-05-16', '23:30', '05:30')],
    [depot.id, buildPeriod('2027-05-11', '08:00', '12:00')],
    [depot.id, buildPeriod('2027-05-17', '00:00', '12:00')],
    [site.id, buildPeriod('2027-05-15', '08:00', '12:00')],
    [site.id, buildPeriod('2027-05-11', '08:00', '20:00')],
  ]) {
    await addShift({ userId: (await addUser()).id, siteId, ...period });
  }
  const period = buildPeriod('2027-05-15', '18:00', '22:00');
  const { id } = await manager.call('createVacancy', { siteId: site.id, ...period });
  const expected = await manager.call('listVacancyCandidates', { id });

  const pages = await Promise.all(
    expected.map((_, index) =>
      manager.call('listVacancyCandidates', { id, limit: 1, cursor: String(index) }),
    ),
  );

  expect(expected).toHaveLength(7);
  expect(pages.flat()).toEqual(expected);
});

it('starts a short page with an eligible guard when those with the fewest hours are away', async () => {
  const { manager, addUser, addShift } = await createTestCompany(server);
  for (const fullName of ['Anton Away', 'Berta Away']) {
    const { id } = await addUser({ fullName });
    await manager.call('grantTimeOff', { id, fromDate: '2027-05-15', untilDate: '2027-05-16' });
  }
  for (const fullName of ['Clara Free', 'Doris Free']) {
    const { id } = await addUser({ fullName });
    await addShift({ userId: id, ...buildPeriod('2027-05-11', '08:00', '16:00') });
  }

  const page = await manager.call('listShiftCandidates', { id: (await addShift()).id, limit: 1 });

  expect(page).toMatchObject([{ fullName: 'Clara Free', eligible: true }]);
});

it('finds candidates by a part of their name', async () => {
  const { manager, addUser, addShift } = await createTestCompany(server);
  await addUser();
  await addUser({ fullName: 'Tim Müller' });
  const { id } = await addShift();

  const candidates = await manager.call('listShiftCandidates', { id, search: 'mull', limit: 50 });

  expect(candidates).toMatchObject([{ fullName: 'Tim Müller' }]);
});

it('fills a short page with guards who hold what the site requires', async () => {
  const company = await createTestCompany(server);
  const { manager, site, addUser } = company;
  await manager.call('updateSite', { id: site.id, requiredQualifications: ['guard LICENCE'] });
  for (const fullName of ['Yusuf Licensed', 'Zoe Licensed'])
    await addQualification(company, { id: (await addUser({ fullName })).id });
  const { id } = await addVacancy(company);

  expect(await manager.call('listVacancyCandidates', { id, limit: 1 })).toMatchObject([
    { fullName: 'Yusuf Licensed' },
  ]);
});
