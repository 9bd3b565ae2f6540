import Fastify from 'fastify';
import { expect, it, vi } from 'vitest';

import { createLocalNotifier } from '../server/local-notifier';

const MESSAGES = ['New shift', 'Shift cancelled'].map((title) => ({
  to: 'device-1',
  title,
  body: 'Sat 18:00–02:00, Harbour Gate',
  data: {},
}));

vi.spyOn(console, 'log').mockReturnValue();

async function sendMessages() {
  const { notifier, serveMessages } = createLocalNotifier();
  const server = Fastify();
  serveMessages(server);
  for (const message of MESSAGES) await notifier.send('user-1', message);
  return {
    collectMessages: async (token: string) =>
      (await server.inject({ method: 'POST', url: `/dev/messages/${token}` })).json(),
  };
}

it('gives a device its messages once, in order', async () => {
  const { collectMessages } = await sendMessages();

  expect(await collectMessages('device-1')).toEqual(MESSAGES);
  expect(await collectMessages('device-1')).toEqual([]);
});

it("gives a device none of another device's messages", async () => {
  const { collectMessages } = await sendMessages();

  expect(await collectMessages('device-2')).toEqual([]);
});
