import { expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import { registerDevice } from '../support/devices';
import { addDraft, listMayEntries } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();
const dates = { fromDate: '2027-05-16', untilDate: '2027-05-18' };

async function createCompanyWithRequest() {
  const company = await createTestCompany(server);
  return { ...company, id: (await company.guard.call('requestTimeOff', dates)).id };
}

it('notifies the manager of a request', async () => {
  const { manager, guard } = await createTestCompany(server);
  const device = await registerDevice(server, manager);

  await guard.call('requestTimeOff', dates);

  expect(await device.listPushes()).toMatchObject([
    { title: 'Amira Haddad asks for time off', body: 'Sun 16 May to Tue 18 May' },
  ]);
});

it('counts a request as awaiting review', async () => {
  const { manager } = await createCompanyWithRequest();

  expect(await manager.call('countPendingReviews')).toMatchObject({ timeOff: 1 });
});

it.each(['approved', 'declined'])(
  'notifies the guard once when it is %s by concurrent requests',
  async (state) => {
    const { manager, guard, id } = await createCompanyWithRequest();
    const device = await registerDevice(server, guard);

    await Promise.all(
      Array.from({ length: 4 }, () => manager.call('decideTimeOff', { id, state })),
    );

    expect(await device.listPushes()).toMatchObject([{ title: `Time off ${state}` }]);
  },
);

it('keeps an affected shift by default, with an objection', async () => {
  const company = await createCompanyWithRequest();
  await company.addShift();

  await company.manager.call('decideTimeOff', { id: company.id, state: 'approved' });

  expect(await listMayEntries(company)).toMatchObject([{ objections: [{ code: 'time_off' }] }]);
});

it('removes only the affected shifts and drafts with releaseShifts', async () => {
  const company = await createCompanyWithRequest();
  await company.addShift();
  await addDraft(company, buildPeriod('2027-05-18', '08:00', '16:00'));
  const laterShift = await company.addShift(buildPeriod('2027-05-19', '00:00', '08:00'));
  const device = await registerDevice(server, company.guard);

  await company.manager.call('decideTimeOff', {
    id: company.id,
    state: 'approved',
    releaseShifts: true,
  });

  expect(await listMayEntries(company)).toMatchObject([{ id: laterShift.id }]);
  expect(await device.listPushes()).toMatchObject([
    { body: 'Sun 16 May to Tue 18 May. 1 shift cancelled.' },
  ]);
});

it('does not release a shift that has started', async () => {
  const company = await createTestCompany(server);
  await company.addShift();
  server.clock.set('2027-05-15T19:00+02:00');

  await company.manager.call('grantTimeOff', {
    id: company.guard.id,
    ...dates,
    releaseShifts: true,
  });

  expect(await listMayEntries(company)).toHaveLength(1);
});

it('lets the guard withdraw an undecided request', async () => {
  const { guard, id } = await createCompanyWithRequest();

  await guard.call('withdrawTimeOff', { id });

  expect(await guard.call('listTimeOff')).toEqual([]);
});

it('rejects withdrawing a decided request', async () => {
  const { manager, guard, id } = await createCompanyWithRequest();
  await manager.call('decideTimeOff', { id, state: 'approved' });

  expect((await guard.request('withdrawTimeOff', { id })).status).toBe(409);
});

it('rejects a last day before the first', async () => {
  const { guard } = await createTestCompany(server);

  expect(
    await guard.request('requestTimeOff', { ...dates, untilDate: '2027-05-15' }),
  ).toMatchObject({
    status: 422,
    body: { fields: { untilDate: 'Must not be before the first day' } },
  });
});

it("cannot be approved under the guard's database identity", async () => {
  const { guard, id } = await createCompanyWithRequest();

  await server.queryAs(guard, "update time_off set state = 'approved'");

  expect(await guard.call('getTimeOff', { id })).toMatchObject({ state: 'requested' });
});
