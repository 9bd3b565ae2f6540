import { expect, it } from 'vitest';

import { sendConfirmationReminders } from '../../src/features/shifts/confirmation-reminders';
import { registerDevice } from '../support/devices';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

/** 24 hours before the test company's default shift. */
const DUE_TIME = '2027-05-14T18:00+02:00';

async function createAssignedShift() {
  const company = await createTestCompany(server);
  const { id } = await company.addShift();
  return { ...company, id, device: await registerDevice(server, company.guard) };
}

function runJobAt(instant: string) {
  server.clock.set(instant);
  return sendConfirmationReminders(server.services);
}

it('sends nothing more than a day ahead', async () => {
  const { device } = await createAssignedShift();

  await runJobAt('2027-05-14T17:59+02:00');

  expect(await device.listPushes()).toEqual([]);
});

it('sends one reminder across concurrent and later runs', async () => {
  const { device, id } = await createAssignedShift();

  await Promise.all([runJobAt(DUE_TIME), runJobAt(DUE_TIME)]);
  await runJobAt('2027-05-15T12:00+02:00');

  expect(await device.listPushes()).toMatchObject([
    { title: 'Please confirm your shift', data: { shiftId: id } },
  ]);
});

it('sends nothing for a shift assigned less than a day ahead', async () => {
  server.clock.set('2027-05-14T18:01+02:00');
  const { device } = await createAssignedShift();

  await runJobAt('2027-05-14T18:05+02:00');

  expect(await device.listPushes()).toEqual([]);
});

it.each([
  ['confirmShift', {}],
  ['reportAbsence', { reason: 'Fever' }],
])('sends nothing after %s', async (operationName, fields) => {
  const { guard, device, id } = await createAssignedShift();
  await guard.call(operationName, { id, ...fields });

  await runJobAt(DUE_TIME);

  expect(await device.listPushes()).toEqual([]);
});

it('reminds of a shift that was moved away from a reported absence', async () => {
  const { manager, guard, device, id } = await createAssignedShift();
  await guard.call('reportAbsence', { id, reason: 'Fever' });
  const period = { startAt: '2027-05-22T18:00+02:00', endAt: '2027-05-23T02:00+02:00' };
  await manager.call('updateShift', { id, ...period });

  await runJobAt('2027-05-21T18:00+02:00');

  expect((await device.listPushes()).map(({ title }) => title)).toContain(
    'Please confirm your shift',
  );
});
