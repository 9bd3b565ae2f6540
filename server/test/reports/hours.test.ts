import { expect, it } from 'vitest';

import { NEXT_CURSOR_HEADER } from '@scheduling/domain/api/paging';
import { summarizeMonth } from '@scheduling/domain/shifts/schedule';

import { BERLIN, buildPeriod } from '../../../domain/test/support/periods';
import { addDraft, MAY_DATES, MAY_INSTANTS } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();
const MAY = { month: '2027-05' };

it("rounds each shift before adding, as the guard's month does", async () => {
  const { manager, guard, addShift } = await createTestCompany(server);
  await addShift(buildPeriod('2027-05-11', '08:00', '16:07'));
  await addShift(buildPeriod('2027-05-12', '08:00', '16:07'));
  await addShift(buildPeriod('2027-05-31', '18:00', '02:22'));

  const [{ hours }] = await manager.call('listHours', MAY);

  expect(hours).toBe(24.25);
  expect(summarizeMonth(await guard.call('listOwnShifts', MAY_INSTANTS), BERLIN).hours).toBe(hours);
});

it.each([
  ['Europe/Berlin', '2027-06', '2027-05'],
  ['Europe/London', '2027-05', '2027-06'],
])('counts 31 May 22:30Z in %s for %s and not %s', async (timeZone, month, otherMonth) => {
  const { manager, addShift } = await createTestCompany(server, { timeZone });
  await addShift({ startAt: '2027-05-31T22:30Z', endAt: '2027-06-01T06:30Z' });

  expect(await manager.call('listHours', { month })).toMatchObject([{ hours: 8 }]);
  expect(await manager.call('listHours', { month: otherMonth })).toEqual([]);
});

it('includes both days of a range', async () => {
  const { manager, addShift } = await createTestCompany(server);
  for (const day of [11, 12, 13, 14])
    await addShift(buildPeriod(`2027-05-${day}`, '00:00', '08:00'));

  const rows = await manager.call('listHours', { fromDate: '2027-05-12', untilDate: '2027-05-13' });

  expect(rows).toMatchObject([{ shiftCount: 2 }]);
});

it('pages the people who have shifts, by name', async () => {
  const { manager, addShift, addUser } = await createTestCompany(server);
  await addUser({ fullName: 'Bea Idle' });
  await addShift({ userId: (await addUser()).id });
  await addShift();

  const firstPage = await manager.request('listHours', { ...MAY, limit: 1 });
  const cursor = firstPage.headers.get(NEXT_CURSOR_HEADER);

  expect(firstPage.body).toMatchObject([{ name: 'Amira Haddad' }]);
  expect(await manager.call('listHours', { ...MAY, cursor })).toMatchObject([
    { name: 'Jonas Brandt' },
  ]);
});

it("totals everybody's hours", async () => {
  const { manager, addShift, addUser } = await createTestCompany(server);
  await addShift();
  await addShift({ userId: (await addUser()).id });
  await addShift(buildPeriod('2027-05-12', '08:00', '12:07'));

  expect(await manager.call('getHoursTotal', MAY)).toEqual({
    shiftCount: 3,
    hours: 20,
    nightHours: 8,
    sundayHours: 4,
    holidayHours: 0,
  });
});

it('groups by site', async () => {
  const { manager, addShift, addSite, addUser } = await createTestCompany(server);
  await addShift();
  await addShift({ userId: (await addUser()).id });
  await addShift({
    siteId: (await addSite({ name: 'Depot' })).id,
    ...buildPeriod('2027-05-12', '08:00', '12:00'),
  });

  expect(await manager.call('listHours', { ...MAY, by: 'site' })).toMatchObject([
    { name: 'Depot', hours: 4 },
    { name: 'Harbour Gate', hours: 16 },
  ]);
});

it("counts night hours in the company's window", async () => {
  const { manager, addShift } = await createTestCompany(server);
  await addShift();
  await manager.call('updateCompany', { nightStartTime: '20:00', nightEndTime: '01:30' });

  expect(await manager.call('listHours', MAY)).toMatchObject([{ nightHours: 5.5 }]);
});

it.each([
  ['DE-BY', '2027-05-26', 6],
  ['DE-HH', '2027-05-26', 0],
  ['DE', '2027-12-31', 6],
  [null, '2027-12-31', 0],
])(
  'in region %s, 22:00–06:00 from %s has %d holiday hours',
  async (holidayRegion, date, holidayHours) => {
    const { manager, addShift } = await createTestCompany(server);
    await manager.call('updateCompany', { holidayRegion });
    await addShift(buildPeriod(date, '22:00', '06:00'));

    expect(await manager.call('listHours', { fromDate: date, untilDate: date })).toMatchObject([
      { holidayHours },
    ]);
  },
);

it.each([
  ['holidayRegion', 'DE-XX'],
  ['nightEndTime', '22:00'],
])('refuses the setting %s = %s', async (field, value) => {
  const { manager } = await createTestCompany(server);

  const { status, body } = await manager.request('updateCompany', { [field]: value });

  expect(status).toBe(422);
  expect(body.fields).toHaveProperty(field);
});

it.each([{}, { month: '2027-13' }, { fromDate: '2027-05-01' }, { ...MAY, ...MAY_DATES }])(
  'refuses the query %j',
  async (query) => {
    const { manager } = await createTestCompany(server);

    expect((await manager.request('listHours', query)).status).toBe(422);
  },
);

async function countReportedShifts({ manager, site }) {
  const [totals] = await manager.call('listHours', MAY);
  const proof = await manager.call('listLicensingProof', { siteId: site.id, ...MAY_DATES });
  const { shiftCount } = await manager.call('getHoursTotal', MAY);
  return { inHours: totals?.shiftCount ?? 0, inTotal: shiftCount, inProof: proof.length };
}

it('counts neither drafts nor cancelled shifts', async () => {
  const company = await createTestCompany(server);
  await company.manager.call('cancelShift', { id: (await company.addShift()).id });
  await addDraft(company);

  expect(await countReportedShifts(company)).toEqual({ inHours: 0, inTotal: 0, inProof: 0 });
});

async function createCompanyWithDisabledGuard() {
  const company = await createTestCompany(server);
  for (const date of ['2027-05-10', '2027-05-12', '2027-05-20'])
    await company.addShift(buildPeriod(date, '08:00', '16:00'));
  await company.manager.call('updateUser', { id: company.guard.id, active: false });
  return company;
}

it('counts only the shifts that started before a guard was disabled', async () => {
  const company = await createCompanyWithDisabledGuard();

  expect(await countReportedShifts(company)).toEqual({ inHours: 1, inTotal: 1, inProof: 1 });
});

it('still omits the disabled period after the guard is enabled again', async () => {
  const company = await createCompanyWithDisabledGuard();
  server.clock.set('2027-05-15T12:00Z');

  await company.manager.call('updateUser', { id: company.guard.id, active: true });

  expect(await countReportedShifts(company)).toEqual({ inHours: 2, inTotal: 2, inProof: 2 });
});
