import { expect, it, onTestFinished } from 'vitest';

import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from '@scheduling/domain/time/calendar';

import { openDatabase } from '../../src/db/database';
import { deleteExpiredSignInData } from '../../src/features/auth/delete-expired';
import { createHttpServer } from '../../src/http/http-server';
import { createSignedInAccount, PASSWORD } from '../support/accounts';
import { createApiClient } from '../support/api-client';
import { setUpServer } from '../support/set-up-server';
import { createEmail } from '../support/test-company';

const LOCK_MS = 15 * MILLISECONDS_PER_MINUTE;

const server = await setUpServer();
const { request, call } = server.anonymous;

function sendWrongPasswords(email: string, count: number, client = server.anonymous) {
  return Promise.all(
    Array.from({ length: count }, () => client.request('signIn', { email, password: 'wrong' })),
  );
}

async function sendWrongCodes(account, count: number) {
  const input = { ticket: await account.getTicket(), code: account.getWrongCode() };
  await Promise.all(Array.from({ length: count }, () => request('verifyMfa', input)));
}

/** A second server with its own connection pools on the same database. */
async function connectSecondServer() {
  const database = await openDatabase(server.settings.DATABASE_URL, server.logger);
  const httpServer = await createHttpServer({ ...server.services, database });
  httpServer.addHook('onClose', () => database.close());
  onTestFinished(() => httpServer.close());
  return createApiClient(await httpServer.listen({ host: '127.0.0.1', port: 0 }));
}

it.each(['known', 'unknown'])(
  'evaluates 5 of 20 parallel attempts on two servers (%s email)',
  async (kind) => {
    const email = kind === 'known' ? (await createSignedInAccount(server)).email : createEmail();
    const clients = [server.anonymous, await connectSecondServer()];

    const responses = (
      await Promise.all(clients.map((client) => sendWrongPasswords(email, 10, client)))
    ).flat();

    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(5).fill(401),
      ...Array(15).fill(429),
    ]);
  },
);

it('is locked at +14:59 and open at +15:00, despite attempts meanwhile', async () => {
  const { email, signIn } = await createSignedInAccount(server);
  await sendWrongPasswords(email, 5);

  server.clock.advance(LOCK_MS - 1000);
  await sendWrongPasswords(email, 5);
  expect((await signIn(PASSWORD)).body.message).toBe(
    'Too many failed attempts. Try again in 1 minute.',
  );

  server.clock.advance(1000);
  expect((await signIn(PASSWORD)).status).toBe(200);
});

it('adds wrong codes to wrong passwords', async () => {
  const account = await createSignedInAccount(server);
  await sendWrongPasswords(account.email, 3);
  await sendWrongCodes(account, 2);

  expect((await account.signIn(PASSWORD)).body.message).toContain('15 minutes');
});

it('resets the count when the lock ends', async () => {
  const { email, signIn } = await createSignedInAccount(server);
  await sendWrongPasswords(email, 5);
  server.clock.advance(LOCK_MS);
  await sendWrongPasswords(email, 4);

  expect((await signIn(PASSWORD)).status).toBe(200);
});

it('resets the count on a complete sign-in', async () => {
  const { email, signIn, getTicket, getCode } = await createSignedInAccount(server);
  await sendWrongPasswords(email, 4);
  await call('verifyMfa', { ticket: await getTicket(), code: getCode() });
  await sendWrongPasswords(email, 4);

  expect((await signIn(PASSWORD)).status).toBe(200);
});

it('stays locked after 100 wrong codes until a manager unlocks', async () => {
  const account = await createSignedInAccount(server);
  const { id, manager, signIn } = account;
  for (let lockCount = 0; lockCount < 20; lockCount++) {
    await sendWrongCodes(account, 5);
    server.clock.advance(LOCK_MS);
  }
  expect((await signIn(PASSWORD)).body.code).toBe('sign_in_blocked');
  expect((await manager.call('getUser', { id })).isLocked).toBe(true);

  await manager.call('unlockUser', { id });

  expect((await signIn(PASSWORD)).status).toBe(200);
});

it('evaluates 150 simultaneous sign-ins from one address', async () => {
  const responses = await Promise.all(
    Array.from({ length: 150 }, () => sendWrongPasswords(createEmail(), 1)),
  );

  expect(responses.flat().map(({ body }) => body.code)).toEqual(
    Array(150).fill('wrong_credentials'),
  );
});

it('answers a health check ahead of a burst of sign-ins', async () => {
  let answeredCount = 0;
  const signIns = Array.from({ length: 100 }, () =>
    sendWrongPasswords(createEmail(), 1).then(() => answeredCount++),
  );
  await signIns[20];

  await call('getHealth');

  expect(answeredCount).toBeLessThan(80);
  await Promise.all(signIns);
});

it.each([
  [0.5, [401, 429, 429]],
  [2, [401, 401, 401]],
])('treats known and unknown emails alike after %d days', async (dayCount, expectedStatuses) => {
  const [account, accountWithWrongCodes] = [
    await createSignedInAccount(server),
    await createSignedInAccount(server),
  ];
  const unknownEmail = createEmail();
  await sendWrongPasswords(account.email, 4);
  await sendWrongPasswords(unknownEmail, 4);
  await sendWrongCodes(accountWithWrongCodes, 4);

  server.clock.advance(dayCount * MILLISECONDS_PER_DAY);
  await deleteExpiredSignInData(server.services);

  for (const email of [account.email, accountWithWrongCodes.email, unknownEmail]) {
    const responses = await sendWrongPasswords(email, 3);
    expect(responses.map(({ status }) => status).sort()).toEqual(expectedStatuses);
  }
});

it('keeps the count of wrong codes over days', async () => {
  const account = await createSignedInAccount(server);
  await sendWrongCodes(account, 4);

  server.clock.advance(2 * MILLISECONDS_PER_DAY);
  await deleteExpiredSignInData(server.services);

  expect(
    await server.queryAsSystem('select * from sign_in_attempts where email = $1', [account.email]),
  ).toMatchObject([{ wrongCodeCount: 4 }]);
});
