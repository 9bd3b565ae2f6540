import { expect, it } from 'vitest';

import { MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';

import { createSignedInAccount } from '../support/accounts';
import { registerDevice } from '../support/devices';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany, signInDirectly } from '../support/test-company';

const server = await setUpServer();

it.each([
  ['Android app', 'okhttp/4.12.0'],
  ['iOS app', 'StaffShifts/1 CFNetwork/1568.100.1 Darwin/24.0.0'],
  ['Firefox on Windows', 'Mozilla/5.0 (Windows NT 10.0; rv:140.0) Gecko/20100101 Firefox/140.0'],
])('names a session "%s"', async (expectedName, userAgent) => {
  const { getTicket, getCode, call } = await createSignedInAccount(server);
  const input = { ticket: await getTicket(), code: getCode() };

  await server.anonymous.request('verifyMfa', input, { 'user-agent': userAgent });

  expect(await call('listOwnSessions')).toContainEqual(
    expect.objectContaining({ deviceName: expectedName, isCurrent: false }),
  );
});

it("ends another device's session and its pushes", async () => {
  const { guard, addShift } = await createTestCompany(server);
  const otherSession = await signInDirectly(server, guard.id);
  const device = await registerDevice(server, otherSession);
  const { id } = (await guard.call('listOwnSessions')).find(({ isCurrent }) => !isCurrent);

  await guard.call('endOwnSession', { id });

  await addShift();
  expect(await device.listPushes()).toEqual([]);
  expect((await otherSession.request('getProfile')).status).toBe(401);
  expect(await guard.call('listOwnSessions')).toMatchObject([{ isCurrent: true }]);
});

it('lists an expired session only while it has a push token', async () => {
  const { guard } = await createTestCompany(server);
  await registerDevice(server, await signInDirectly(server, guard.id));
  server.clock.advance(31 * MILLISECONDS_PER_DAY);

  const { call } = await signInDirectly(server, guard.id);

  expect(await call('listOwnSessions')).toMatchObject([{ isCurrent: true }, { isCurrent: false }]);
});
