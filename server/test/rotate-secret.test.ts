import { afterEach, beforeEach, expect, inject, it, onTestFinished, vi } from 'vitest';

import { ENCRYPTED_COLUMNS, runRotateSecret } from '../src/admin/rotate-secret';
import { createHttpServer } from '../src/http/http-server';
import { createKeyring } from '../src/keyring';
import { loadServerSecret } from '../src/server-secrets';

import { createSignedInAccount, PASSWORD } from './support/accounts';
import { createApiClient } from './support/api-client';
import { registerDevice } from './support/devices';
import { startTestServer, TEST_APP_SECRET } from './support/start-test-server';
import { createTestCompany, signInDirectly } from './support/test-company';

const NEW_APP_SECRET = '0b7e41c9d2f85a36e1b04c7d9f2a8e53';

let server;
beforeEach(async () => {
  server = await startTestServer({ templateName: inject('templateName') });
});
afterEach(async () => {
  vi.unstubAllEnvs();
  await server.stop();
});

function rotateSecret(variables = {}) {
  const { DATABASE_URL, PUBLIC_URL, FILES_DIR } = server.settings;
  const secrets = { OLD_APP_SECRET: TEST_APP_SECRET, APP_SECRET: NEW_APP_SECRET };
  const environment = { DATABASE_URL, PUBLIC_URL, FILES_DIR, ...secrets, ...variables };
  for (const [name, value] of Object.entries(environment)) vi.stubEnv(name, value);
  const now = server.clock.now();
  return server.database.runAsSystem(now, (db) => runRotateSecret({ db, now }));
}

/** Serves the same database under the new secret. */
async function startRotatedServer() {
  const services = { ...server.services, keyring: createKeyring(NEW_APP_SECRET) };
  const httpServer = await createHttpServer(services);
  onTestFinished(() => httpServer.close());
  const origin = await httpServer.listen({ host: '127.0.0.1', port: 0 });
  return { services, origin, anonymous: createApiClient(origin) };
}

it('keeps passwords and authenticators working', async () => {
  const { email, getCode } = await createSignedInAccount(server);

  await rotateSecret();

  const { anonymous } = await startRotatedServer();
  const { ticket } = await anonymous.call('signIn', { email, password: PASSWORD });
  expect((await anonymous.call('verifyMfa', { ticket, code: getCode() })).step).toBe('done');
});

it("keeps the server's own secrets", async () => {
  await loadServerSecret(server, 'web-push-keys', 'stored keys');

  await rotateSecret();

  const services = { ...server.services, keyring: createKeyring(NEW_APP_SECRET) };
  expect(await loadServerSecret(services, 'web-push-keys', 'other keys')).toBe('stored keys');
});

it('keeps sending pushes, without details, until the next sign-in', async () => {
  const { guard, manager, buildShift } = await createTestCompany(server);
  const device = await registerDevice(server, guard);

  await rotateSecret();

  const { call } = await signInDirectly(await startRotatedServer(), manager.id);
  await call('createShift', buildShift());
  expect(await device.listPushes()).toMatchObject([{ body: 'Sign in again to read it.' }]);
});

it('tells the owner of a calendar link that it has ended', async () => {
  const { guard } = await createTestCompany(server);
  await guard.call('createCalendarLink');

  await rotateSecret();

  const { call } = await signInDirectly(await startRotatedServer(), guard.id);
  expect(await call('getCalendarLink')).toEqual({ createdAt: null });
  expect(await call('listNotifications')).toMatchObject([
    { title: 'Your calendar link has stopped working' },
  ]);
});

it.each([
  [{ OLD_APP_SECRET: 'wrong' }, 'OLD_APP_SECRET does not decrypt this database'],
  [{ OLD_APP_SECRET: '' }, 'Set OLD_APP_SECRET'],
  [{ APP_SECRET: TEST_APP_SECRET }, 'APP_SECRET to a new one'],
  [{ APP_SECRET: 'short' }, 'APP_SECRET must be 32 or more random characters'],
])('refuses %j and changes nothing', async (variables, expectedMessage) => {
  const { guard } = await createTestCompany(server);

  await expect(rotateSecret(variables)).rejects.toThrow(expectedMessage);

  expect((await guard.request('getProfile')).status).toBe(200);
});

it('covers every encrypted column of the schema', async () => {
  const columns = await server.queryAsSystem(
    `select table_name::text as table, column_name::text as column from information_schema.columns
    where table_schema = 'public' and column_name like 'encrypted%' order by 1, 2`,
  );

  expect(ENCRYPTED_COLUMNS).toEqual(columns);
});
