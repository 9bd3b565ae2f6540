import { EventEmitter, once } from 'node:events';

import { expect, it, onTestFinished, vi } from 'vitest';

import { notifyUsers } from '../../src/features/notifications/notify-users';
import { registerDevice, waitForEmptyOutbox } from '../support/devices';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

/** No send resolves until the test has finished. Returns the titles handed to the notifier. */
function blockNotifier() {
  const titles = [];
  const emitter = new EventEmitter();
  const unblocked = once(emitter, 'unblock');
  vi.spyOn(server.notifier, 'send').mockImplementation(async (_userId, { title }) => {
    titles.push(title);
    await unblocked;
    return { status: 'accepted' };
  });
  onTestFinished(() => {
    emitter.emit('unblock');
    return waitForEmptyOutbox(server);
  });
  return titles;
}

function queuePushes({ id: userId }, count: number, options = {}) {
  const now = server.clock.now();
  const notifications = Array(count).fill({ userId, title: 'New shifts', body: 'Depot', data: {} });
  return server.database.runAsSystem(now, (db) => notifyUsers({ db, now }, notifications, options));
}

it('sends a sick call while more publishes are pending than there are workers', async () => {
  const { manager, guard, addShift } = await createTestCompany(server);
  const { id } = await addShift();
  await Promise.all([registerDevice(server, manager), registerDevice(server, guard)]);
  const titles = blockNotifier();
  for (let index = 0; index < 4; index++) {
    await queuePushes(guard, 150, { isBulk: true });
    await expect.poll(() => titles).toContain('New shifts');
  }

  await guard.call('reportAbsence', { id, reason: 'Fever' });

  await expect.poll(() => titles).toContain("Amira Haddad can't work");
});

it('hands 1,000 urgent pushes to the notifier without waiting for a response', async () => {
  const { guard } = await createTestCompany(server);
  await registerDevice(server, guard);
  const titles = blockNotifier();

  await queuePushes(guard, 1_000);

  await expect.poll(() => titles.length).toBe(1_000);
});
