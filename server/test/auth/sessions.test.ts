import { expect, it } from 'vitest';

import { MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';

import { deleteExpiredSignInData } from '../../src/features/auth/delete-expired';
import { createSignedInAccount } from '../support/accounts';
import { createApiClient } from '../support/api-client';
import { registerDevice } from '../support/devices';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

const requestWithCookie = (operationName, { setCookie }) =>
  server.anonymous.request(operationName, {}, { cookie: setCookie.split(';')[0] });

it('expires 30 days after sign-in, even when refreshed', async () => {
  const account = await createSignedInAccount(server);
  server.clock.advance(30 * MILLISECONDS_PER_DAY - 1);
  const client = createApiClient(server.origin, (await account.call('refreshSession')).token);
  expect((await client.request('getProfile')).status).toBe(200);

  server.clock.advance(1);

  expect((await client.request('getProfile')).status).toBe(401);
  expect((await client.request('refreshSession')).status).toBe(401);
});

it('sets an HttpOnly, same-site cookie', async () => {
  const { setCookie } = await createSignedInAccount(server);

  expect(setCookie.split('; ')).toEqual(
    expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/api/auth']),
  );
});

it.each([
  ['refreshSession', 200],
  ['getProfile', 401],
  ['sendPasswordChangeCode', 401],
])('answers %s with %i given only the cookie', async (operationName, expectedStatus) => {
  const account = await createSignedInAccount(server);

  expect((await requestWithCookie(operationName, account)).status).toBe(expectedStatus);
});

it('ends on sign-out by cookie', async () => {
  const account = await createSignedInAccount(server);

  const { headers } = await requestWithCookie('signOut', account);

  expect(headers.get('set-cookie')).toContain('Max-Age=0');
  expect((await account.request('getProfile')).status).toBe(401);
});

it('ends on sign-out by bearer, which can be repeated', async () => {
  const { guard } = await createTestCompany(server);

  await guard.call('signOut');
  await guard.call('signOut');

  expect((await guard.request('refreshSession')).status).toBe(401);
});

it('takes the role from the database, not from the token', async () => {
  const { manager, addUser } = await createTestCompany(server);
  const deputy = await addUser({ role: 'manager' });

  await manager.call('updateUser', { id: deputy.id, role: 'employee' });

  expect((await deputy.request('listUsers')).status).toBe(401);
  expect((await deputy.call('refreshSession')).user.role).toBe('employee');
});

it('is deleted once expired, unless a push token refers to it', async () => {
  const { manager, guard } = await createTestCompany(server);
  await registerDevice(server, guard);
  server.clock.advance(30 * MILLISECONDS_PER_DAY);

  await deleteExpiredSignInData(server.services);

  const owners = await server.queryAsSystem(
    'select user_id as id from sessions where user_id in ($1, $2)',
    [manager.id, guard.id],
  );
  expect(owners).toEqual([{ id: guard.id }]);
});
