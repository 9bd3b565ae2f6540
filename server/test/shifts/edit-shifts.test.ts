import { describe, expect, it } from 'vitest';

import { buildPeriod, toBerlinInstant } from '../../../domain/test/support/periods';
import { registerDevice } from '../support/devices';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

describe('creating a shift', () => {
  it('stores it as assigned, with its site', async () => {
    const { guard, addShift } = await createTestCompany(server);

    const { id } = await addShift({ notes: 'Gate B' });

    expect(await guard.call('getOwnShift', { id })).toMatchObject({
      state: 'assigned',
      version: 1,
      notes: 'Gate B',
      site: { name: 'Harbour Gate' },
    });
  });

  it("pushes it to the guard's device", async () => {
    const { guard, addShift } = await createTestCompany(server);
    const device = await registerDevice(server, guard);

    const { id } = await addShift();

    expect(await device.listPushes()).toEqual([
      {
        to: device.token,
        title: 'New shift',
        body: 'Sat 18:00–02:00, Harbour Gate',
        data: { shiftId: id },
      },
    ]);
  });

  it("words the push in the zone that the guard's device reported", async () => {
    const { guard, addShift } = await createTestCompany(server);
    const device = await registerDevice(server, guard);
    await guard.call('updateProfile', { timeZone: 'Europe/London' });

    await addShift();

    expect(await device.listPushes()).toMatchObject([{ body: 'Sat 17:00–01:00, Harbour Gate' }]);
  });

  it('rejects an overlap', async () => {
    const { manager, addShift, buildShift } = await createTestCompany(server);
    await addShift(buildPeriod('2027-05-15', '08:00', '16:00'));

    const response = await manager.request(
      'createShift',
      buildShift(buildPeriod('2027-05-15', '15:00', '20:00')),
    );

    expect(response).toMatchObject({
      status: 409,
      body: { message: 'Overlaps an existing shift' },
    });
  });

  it('accepts a shift that starts when another ends', async () => {
    const { addShift } = await createTestCompany(server);
    await addShift(buildPeriod('2027-05-15', '08:00', '16:00'));

    expect(await addShift(buildPeriod('2027-05-15', '16:00', '20:00'))).toMatchObject({
      state: 'assigned',
    });
  });

  it('accepts the time of a cancelled shift', async () => {
    const { manager, addShift } = await createTestCompany(server);
    await manager.call('cancelShift', { id: (await addShift()).id });

    expect(await addShift()).toMatchObject({ state: 'assigned' });
  });

  it('accepts a start in the past', async () => {
    const { addShift } = await createTestCompany(server);

    expect(await addShift(buildPeriod('2027-05-01', '08:00', '16:00'))).toMatchObject({
      state: 'assigned',
    });
  });

  it.each([
    ['2027-05-15 08:00', '2027-05-15 08:00', 'The end must be after the start'],
    ['2027-05-15 08:00', '2027-05-16 08:07', 'A shift may last at most 24 hours'],
    [
      '2027-10-30 08:00',
      '2027-10-31 08:00',
      'A shift may last at most 24 hours, and the clock change makes this one 25 h',
    ],
  ])('rejects %s to %s', async (start, end, expectedProblem) => {
    const { manager, buildShift } = await createTestCompany(server);
    const period = { startAt: toBerlinInstant(start), endAt: toBerlinInstant(end) };

    const response = await manager.request('createShift', buildShift(period));

    expect(response).toMatchObject({ status: 422, body: { fields: { endAt: expectedProblem } } });
  });

  it('rejects a disabled employee', async () => {
    const { manager, guard, buildShift } = await createTestCompany(server);
    await manager.call('updateUser', { id: guard.id, active: false });

    const response = await manager.request('createShift', buildShift());

    expect(response).toMatchObject({ status: 409, body: { code: 'user_disabled' } });
  });

  it.each(['userId', 'siteId'])("rejects another company's %s", async (field) => {
    const { manager, buildShift } = await createTestCompany(server);
    const foreignShift = (await createTestCompany(server)).buildShift();

    const response = await manager.request(
      'createShift',
      buildShift({ [field]: foreignShift[field] }),
    );

    expect(response.status).toBe(404);
  });

  it('lets one of 50 racing overlapping saves win', async () => {
    const { manager, buildShift } = await createTestCompany(server);

    const responses = await Promise.all(
      Array.from({ length: 50 }, () => manager.request('createShift', buildShift())),
    );

    const refusals = responses.filter(({ status }) => status !== 200);
    expect(refusals.map(({ body }) => body.message)).toEqual(
      Array(49).fill('Overlaps an existing shift'),
    );
  });
});

async function createConfirmedShift() {
  const company = await createTestCompany(server);
  const { id } = await company.addShift();
  await company.guard.call('confirmShift', { id });
  return { ...company, id, device: await registerDevice(server, company.guard) };
}

describe('editing a confirmed shift', () => {
  const morning = buildPeriod('2027-05-16', '06:00', '14:00');

  it('makes it assigned again when the time changes', async () => {
    const { manager, id } = await createConfirmedShift();

    const shift = await manager.call('updateShift', { id, ...morning });

    expect(shift).toMatchObject({ state: 'assigned', confirmedAt: null, version: 2 });
  });

  it('makes it assigned again when the site changes', async () => {
    const { manager, addSite, id } = await createConfirmedShift();

    const shift = await manager.call('updateShift', {
      id,
      siteId: (await addSite({ name: 'Depot' })).id,
    });

    expect(shift.state).toBe('assigned');
  });

  it('keeps it confirmed when only the notes change', async () => {
    const { manager, id } = await createConfirmedShift();

    const shift = await manager.call('updateShift', { id, notes: 'Bring a torch' });

    expect(shift).toMatchObject({ state: 'confirmed', notes: 'Bring a torch' });
  });

  it('says in one push what changed', async () => {
    const { manager, id, device } = await createConfirmedShift();

    await manager.call('updateShift', { id, ...morning, notes: 'Early start' });

    expect(await device.listPushes()).toMatchObject([
      {
        title: 'Shift time changed',
        body: 'Sun 06:00–14:00, Harbour Gate (16 May). Was Sat 18:00–02:00, Harbour Gate (15 May).',
      },
    ]);
  });

  it('tells both guards when the person changes', async () => {
    const { manager, addUser, id, device } = await createConfirmedShift();
    const colleague = await addUser();
    const colleagueDevice = await registerDevice(server, colleague);

    await manager.call('updateShift', { id, userId: colleague.id });

    expect(await device.listPushes()).toMatchObject([{ title: 'Taken off a shift' }]);
    expect(await colleagueDevice.listPushes()).toMatchObject([{ title: 'New shift' }]);
  });

  it('changes nothing when the same instant is written with another offset', async () => {
    const { manager, id, device } = await createConfirmedShift();

    const shift = await manager.call('updateShift', { id, startAt: '2027-05-15T16:00:00Z' });

    expect(shift).toMatchObject({ state: 'confirmed', version: 1 });
    expect(await device.listPushes()).toEqual([]);
  });

  it('rejects an edit of an outdated version', async () => {
    const { manager, id } = await createConfirmedShift();
    await manager.call('updateShift', { id, notes: 'First edit' });

    const response = await manager.request('updateShift', { id, version: 1, notes: 'Second edit' });

    expect(response).toMatchObject({ status: 409, body: { code: 'shift_changed' } });
  });
});

describe('cancelling a shift', () => {
  it('tells the guard once, however often it is repeated', async () => {
    const { manager, id, device } = await createConfirmedShift();

    await manager.call('cancelShift', { id });
    await manager.call('cancelShift', { id });

    expect(await device.listPushes()).toMatchObject([{ title: 'Shift cancelled' }]);
  });

  it('rejects later edits', async () => {
    const { manager, id } = await createConfirmedShift();
    await manager.call('cancelShift', { id });

    const response = await manager.request('updateShift', { id, notes: 'Too late' });

    expect(response).toMatchObject({ status: 409, body: { code: 'shift_cancelled' } });
  });
});
