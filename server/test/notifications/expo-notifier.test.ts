import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, it, vi } from 'vitest';

import { startExpoPushService } from '../support/expo-push-service';

const service = await startExpoPushService();
vi.stubEnv('EXPO_BASE_URL', service.origin);
const { createExpoNotifier } = await import('../../adapters/expo-notifier');

beforeEach(() => {
  service.batches.length = 0;
});
afterAll(service.stop);

const createToken = () => `ExponentPushToken[${randomUUID()}]`;

function sendPushes(tokens: string[]) {
  const notifier = createExpoNotifier('access-token');
  return Promise.all(
    tokens.map((to) => notifier.send('user', { to, title: 'New shift', body: 'Depot', data: {} })),
  );
}

it('sends with the access token and high priority', async () => {
  const to = createToken();

  await sendPushes([to]);

  expect(service.batches).toMatchObject([
    {
      headers: { authorization: 'Bearer access-token' },
      messages: [
        { to, title: 'New shift', priority: 'high', sound: 'default', channelId: 'shifts' },
      ],
    },
  ]);
});

it('sends batches of 100, and holds the seventh back for a second', async () => {
  const startedAt = performance.now();

  await sendPushes(Array.from({ length: 650 }, createToken));

  expect(service.batches.map(({ messages }) => messages.length).sort()).toEqual([
    ...Array(6).fill(100),
    50,
  ]);
  expect(service.batches[6].receivedAt - startedAt).toBeGreaterThan(990);
});

it.each([
  ['DeviceNotRegistered', 'invalid_token'],
  ['InvalidCredentials', 'rejected'],
])('maps the ticket error %s to %s', async (error, status) => {
  const token = createToken();
  service.ticketErrors.set(token, error);

  expect(await sendPushes([createToken(), token])).toMatchObject([
    { status: 'accepted' },
    { status },
  ]);
});

it('throws on a 503, so that the push is retried', async () => {
  service.requestFailures.push({ status: 503, code: 'UNAVAILABLE' });

  await expect(sendPushes([createToken()])).rejects.toMatchObject({ statusCode: 503 });
});

it('reports a 401 as a permanent rejection', async () => {
  service.requestFailures.push({ status: 401, code: 'UNAUTHORIZED' });

  expect(await sendPushes([createToken()])).toEqual([
    { status: 'rejected', reason: 'UNAUTHORIZED' },
  ]);
});

it("delivers a batch that contains another Expo project's token", async () => {
  const tokens = Array.from({ length: 4 }, createToken);
  service.projects.set(tokens[1], 'other-project');

  expect(await sendPushes(tokens)).toMatchObject(Array(4).fill({ status: 'accepted' }));
});

it('fetches receipts and omits those not ready', async () => {
  const token = createToken();
  service.receiptErrors.set(token, 'DeviceNotRegistered');
  const [{ receiptId }] = await sendPushes([token]);

  const results = await createExpoNotifier(undefined).fetchReceipts([receiptId, randomUUID()]);

  expect([...results]).toEqual([[receiptId, { status: 'invalid_token' }]]);
});
