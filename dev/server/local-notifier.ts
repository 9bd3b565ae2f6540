import type { FastifyInstance } from 'fastify';

import type { Notifier, PushMessage } from '@scheduling/server/src/ports';

/** The server half of the local notifier. It holds each message until its device collects it. */
export function createLocalNotifier() {
  const messagesByToken = new Map<string, PushMessage[]>();

  const notifier: Notifier = {
    register: () => Promise.resolve(true),
    send(_userId, message) {
      messagesByToken.set(message.to, [...(messagesByToken.get(message.to) ?? []), message]);
      console.log(`Push: ${message.title}: ${message.body}`);
      return Promise.resolve({ status: 'accepted' });
    },
  };

  function serveMessages(server: FastifyInstance): void {
    server.post<{ Params: { token: string } }>('/dev/messages/:token', ({ params: { token } }) => {
      const messages = messagesByToken.get(token) ?? [];
      messagesByToken.delete(token);
      return messages;
    });
  }

  return { notifier, serveMessages };
}
