import { expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

const runningPeriod = buildPeriod('2027-05-10', '09:00', '17:00');

it('confirms future shifts and skips a started one, idempotently', async () => {
  const { guard, addShift } = await createTestCompany(server);
  const futureShifts = await Promise.all(
    [11, 12, 13].map((day) => addShift(buildPeriod(`2027-05-${day}`, '08:00', '16:00'))),
  );
  const futureIds = futureShifts.map(({ id }) => id).sort();
  const { id } = await addShift(runningPeriod);
  const input = { ids: [id, ...futureIds] };

  const result = await guard.call('confirmShifts', input);

  expect(result).toEqual({ confirmed: futureIds, skipped: [{ id, reason: 'started' }] });
  expect((await guard.call('listUpcomingShifts')).map(({ state }) => state)).toEqual([
    'assigned',
    'confirmed',
    'confirmed',
    'confirmed',
  ]);
  expect(await guard.call('confirmShifts', input)).toEqual(result);
});

it.each(['toLowerCase', 'toUpperCase'])(
  'skips a moved shift whose id is sent %s',
  async (conversion) => {
    const { manager, guard, addShift } = await createTestCompany(server);
    const { id } = await addShift();
    await manager.call('updateShift', { id, ...buildPeriod('2027-05-16', '06:00', '14:00') });
    const sentId = id[conversion]();

    const result = await guard.call('confirmShifts', { ids: [sentId], versions: { [sentId]: 1 } });

    expect(result).toEqual({ confirmed: [], skipped: [{ id, reason: 'changed' }] });
  },
);

it("confirms nothing when one id is a colleague's", async () => {
  const { guard, addUser, addShift } = await createTestCompany(server);
  const { id } = await addShift();
  const foreignShift = await addShift({ userId: (await addUser()).id });

  expect((await guard.request('confirmShifts', { ids: [id, foreignShift.id] })).status).toBe(404);
  expect((await guard.call('getOwnShift', { id })).state).toBe('assigned');
});

it.each([
  ['16:59', 200],
  ['17:00', 409],
])('answers a single confirm of 09:00–17:00 at %s with %i', async (time, expectedStatus) => {
  const { guard, addShift } = await createTestCompany(server);
  const { id } = await addShift(runningPeriod);
  server.clock.set(`2027-05-10T${time}+02:00`);

  expect((await guard.request('confirmShift', { id })).status).toBe(expectedStatus);
});

it('rejects a single confirm of an outdated version', async () => {
  const { manager, guard, addShift } = await createTestCompany(server);
  const { id } = await addShift();
  await manager.call('updateShift', { id, ...runningPeriod });

  expect((await guard.request('confirmShift', { id, version: 1 })).body.code).toBe('shift_changed');
});

it('ends cancelled when confirm races cancel', async () => {
  const { manager, guard, addShift } = await createTestCompany(server);
  for (let round = 0; round < 10; round++) {
    const { id } = await addShift();

    await Promise.all([
      guard.request('confirmShift', { id }),
      manager.call('cancelShift', { id, version: 1 }),
    ]);

    expect((await guard.call('getOwnShift', { id })).state).toBe('cancelled');
  }
});

it('confirms nothing when the database fails on one shift', async () => {
  const { guard, addShift } = await createTestCompany(server);
  const shifts = [
    await addShift(),
    await addShift({ ...buildPeriod('2027-05-20', '08:00', '16:00'), notes: 'fault' }),
  ];
  await server.queryAsSystem(
    "alter table shifts add check (state <> 'confirmed' or notes <> 'fault')",
  );

  const response = await guard.request('confirmShifts', { ids: shifts.map(({ id }) => id) });

  expect(response.body.code).toBe('internal_error');
  expect(server.takeLoggedErrors()).toHaveLength(1);
  expect(await guard.call('listUpcomingShifts')).toMatchObject([
    { state: 'assigned' },
    { state: 'assigned' },
  ]);
});
