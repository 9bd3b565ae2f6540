import { expect, it } from 'vitest';

import { buildPeriod } from '../../../domain/test/support/periods';
import { registerDevice } from '../support/devices';
import { addQualification } from '../support/documents';
import { acceptOffer, buildCallOut, listPushTitles, setReadyForDuty } from '../support/offers';
import { MAY_INSTANTS } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

const ARRIVAL = { minutesToArrival: 15 };

/** Two people are needed from 09:00 to 13:00, and two are called. */
async function createCallOut() {
  const company = await createTestCompany(server);
  const colleague = await company.addUser();
  await setReadyForDuty([company.guard, colleague]);
  const offer = await company.manager.call('startCallOut', buildCallOut(company, { headcount: 2 }));
  return { ...company, colleague, offer };
}

it('calls only those who are Ready for Duty, qualified and free', async () => {
  const company = await createTestCompany(server);
  const { manager, guard, addUser } = company;
  const site = await company.addSite({ name: 'Depot', requiredQualifications: ['Guard licence'] });
  const [offDutyGuard, unqualifiedGuard, busyGuard] = await Promise.all([
    addUser(),
    addUser(),
    addUser(),
  ]);
  for (const { id } of [guard, offDutyGuard, busyGuard]) await addQualification(company, { id });
  await setReadyForDuty([guard, unqualifiedGuard, busyGuard]);
  await company.addShift({ userId: busyGuard.id, ...buildPeriod('2027-05-10', '12:00', '20:00') });
  const devices = await Promise.all(
    [guard, offDutyGuard, unqualifiedGuard, busyGuard].map((user) => registerDevice(server, user)),
  );

  await manager.call('startCallOut', buildCallOut({ site }));

  expect(await Promise.all(devices.map(listPushTitles))).toEqual([
    ['Call-out: can you come now?'],
    [],
    [],
    [],
  ]);
});

it('refuses an end in the past', async () => {
  const company = await createTestCompany(server);

  const { body } = await company.manager.request(
    'startCallOut',
    buildCallOut(company, { endAt: '2027-05-10T06:00:00Z' }),
  );

  expect(body.fields).toHaveProperty('endAt');
});

it('requires the minutes to arrival', async () => {
  const { guard, offer } = await createCallOut();

  expect((await acceptOffer(guard, offer)).body.fields).toEqual({ minutesToArrival: 'Required' });
});

it('shows the manager each answer', async () => {
  const { manager, guard, colleague, offer } = await createCallOut();

  await colleague.call('answerOffer', { id: offer.id, answer: 'declined' });
  await acceptOffer(guard, offer, ARRIVAL);

  expect((await manager.call('getManagedOffer', { id: offer.id })).answers).toMatchObject([
    { id: guard.id, answer: 'accepted', ...ARRIVAL },
    { id: colleague.id, answer: 'declined', shiftId: null },
  ]);
});

it("starts a responder's confirmed shift at their answer", async () => {
  const { guard, offer } = await createCallOut();
  server.clock.set('2027-05-10T09:30:20Z');

  await acceptOffer(guard, offer, ARRIVAL);

  expect(await guard.call('listOwnShifts', MAY_INSTANTS)).toMatchObject([
    { state: 'confirmed', startAt: '2027-05-10T09:30:00+00:00', endAt: offer.endAt },
  ]);
});

it("ends the responders' shifts and notifies them, once if repeated", async () => {
  const { manager, guard, offer } = await createCallOut();
  await acceptOffer(guard, offer, ARRIVAL);
  const device = await registerDevice(server, guard);
  server.clock.set('2027-05-10T08:29:20Z');

  await manager.call('endCallOut', { id: offer.id });
  await manager.call('endCallOut', { id: offer.id });

  expect(await guard.call('listOwnShifts', MAY_INSTANTS)).toMatchObject([
    { state: 'confirmed', startAt: offer.startAt, endAt: '2027-05-10T08:30:00+00:00' },
  ]);
  expect(await listPushTitles(device)).toEqual(['Call-out ended']);
});

it('refuses an answer after the manager has ended it', async () => {
  const { manager, guard, offer } = await createCallOut();

  await manager.call('endCallOut', { id: offer.id });

  expect((await acceptOffer(guard, offer, ARRIVAL)).body.code).toBe('offer_closed');
});

it('can be ended after a responder was disabled', async () => {
  const { manager, guard, offer } = await createCallOut();
  await acceptOffer(guard, offer, ARRIVAL);
  await manager.call('updateUser', { id: guard.id, active: false });

  expect((await manager.request('endCallOut', { id: offer.id })).status).toBe(200);
});

it("shows the manager a responder's short rest beside the answer", async () => {
  const { manager, guard, addShift, offer } = await createCallOut();
  await addShift(buildPeriod('2027-05-10', '18:00', '06:00'));

  await acceptOffer(guard, offer, ARRIVAL);

  expect((await manager.call('getManagedOffer', { id: offer.id })).answers).toMatchObject([
    { warnings: ['Only 5 h of rest after (minimum 11 h)'] },
  ]);
});
