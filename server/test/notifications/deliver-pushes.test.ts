import { expect, it, vi } from 'vitest';

import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from '@scheduling/domain/time/calendar';

import { deliverPushes } from '../../src/features/notifications/deliver-pushes';
import { notifyUsers } from '../../src/features/notifications/notify-users';
import { checkPushReceipts } from '../../src/features/notifications/push-receipts';
import { registerDevice } from '../support/devices';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

/** Skips the retry delay, and returns the deliveries still queued. */
async function flushRetries() {
  await server.queryAsSystem(`update push_deliveries set due_at = now()
    where failure_count = 1 and due_at < now() + interval '6 seconds'`);
  await deliverPushes(server.services);
  return server.queryAsSystem('select from push_deliveries');
}

async function createRecipient() {
  const company = await createTestCompany(server);
  const device = await registerDevice(server, company.guard);
  async function notifyGuard() {
    const now = server.clock.now();
    const notification = { userId: company.guard.id, title: 'New shift', body: 'Depot', data: {} };
    await server.database.runAsSystem(now, (db) => notifyUsers({ db, now }, [notification]));
    await expect.poll(flushRetries).toEqual([]);
  }
  const countTokens = async () =>
    (await server.queryAsSystem('select from push_tokens where token = $1', [device.token])).length;
  return { ...company, device, notifyGuard, countTokens };
}

it('delivers on the retry after a failed send', async () => {
  const { device, notifyGuard } = await createRecipient();
  vi.spyOn(server.notifier, 'send').mockRejectedValueOnce(new Error('Timeout'));

  await notifyGuard();

  expect(await device.listPushes()).toMatchObject([{ title: 'New shift' }]);
});

it('retries only once', async () => {
  const { notifyGuard } = await createRecipient();
  const send = vi.spyOn(server.notifier, 'send').mockRejectedValue(new Error('Timeout'));

  await notifyGuard();

  expect(send).toHaveBeenCalledTimes(2);
});

it('deletes a token that the send reports as invalid', async () => {
  const { notifyGuard, countTokens } = await createRecipient();
  vi.spyOn(server.notifier, 'send').mockResolvedValue({ status: 'invalid_token' });

  await notifyGuard();

  expect(await countTokens()).toBe(0);
});

it.each([
  { minutes: 14, isRegisteredAgain: false, expectedCount: 1 },
  { minutes: 15, isRegisteredAgain: false, expectedCount: 0 },
  { minutes: 15, isRegisteredAgain: true, expectedCount: 1 },
])(
  'applies an invalid-token receipt: %o',
  async ({ minutes, isRegisteredAgain, expectedCount }) => {
    const { guard, device, notifyGuard, countTokens } = await createRecipient();
    const receiptId = `receipt-${guard.id}`;
    vi.spyOn(server.notifier, 'send').mockResolvedValue({ status: 'accepted', receiptId });
    vi.spyOn(server.notifier, 'fetchReceipts').mockImplementation(
      async (ids) => new Map(ids.map((id) => [id, { status: 'invalid_token' }])),
    );
    await notifyGuard();
    server.clock.advance(minutes * MILLISECONDS_PER_MINUTE);
    if (isRegisteredAgain) await registerDevice(server, guard, device.token);

    await checkPushReceipts(server.services);

    expect(await countTokens()).toBe(expectedCount);
  },
);

it.each([
  ['sign-out', ({ guard }) => guard.call('signOut')],
  ['a password reset', ({ manager, guard }) => manager.call('resetPassword', { id: guard.id })],
  [
    'disabling',
    ({ manager, guard }) => manager.call('updateUser', { id: guard.id, active: false }),
  ],
  [
    'another user registers the phone',
    async ({ addUser, device }) => registerDevice(server, await addUser(), device.token),
  ],
])('sends nothing after %s', async (_event, endToken) => {
  const recipient = await createRecipient();
  await endToken(recipient);

  await recipient.notifyGuard();

  expect(await recipient.device.listPushes()).toEqual([]);
});

it('omits the details once the session has expired', async () => {
  const { device, notifyGuard } = await createRecipient();
  server.clock.advance(30 * MILLISECONDS_PER_DAY);

  await notifyGuard();

  expect(await device.listPushes()).toEqual([
    { to: device.token, title: 'New message', body: 'Sign in again to read it.', data: {} },
  ]);
});

it('rejects a token that the notifier does not accept', async () => {
  const { guard } = await createTestCompany(server);
  vi.spyOn(server.notifier, 'register').mockResolvedValue(false);

  expect((await guard.request('registerPushToken', { token: 'abc', platform: 'ios' })).status).toBe(
    422,
  );
});
