import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import type { TestServer } from './start-test-server';

export async function waitForEmptyOutbox(server: TestServer) {
  await expect
    .poll(() => server.queryAsSystem('select from push_deliveries'), { interval: 10 })
    .toEqual([]);
}

/** Registers a phone for the signed-in `user`. */
export async function registerDevice(
  server: TestServer,
  user,
  token = `ExponentPushToken[${randomUUID()}]`,
) {
  await user.call('registerPushToken', { token, platform: 'android' });
  return {
    token,
    /** Every push sent to this phone, once nothing more is queued. */
    async listPushes() {
      await waitForEmptyOutbox(server);
      return server.notifier.messages.filter(({ to }) => to === token);
    },
  };
}
