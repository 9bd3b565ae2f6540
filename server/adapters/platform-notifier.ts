import type { Notifier } from '../src/ports';

/** A browser's token is a JSON object, which an Expo token never is. */
const isBrowserToken = (token: string) => token.startsWith('{');

export function createPlatformNotifier(phone: Required<Notifier>, browser: Notifier): Notifier {
  const selectNotifier = (token: string) => (isBrowserToken(token) ? browser : phone);
  return {
    async register(pushToken) {
      const isPlatformConsistent =
        isBrowserToken(pushToken.token) === (pushToken.platform === 'web');
      return isPlatformConsistent && (await selectNotifier(pushToken.token).register(pushToken));
    },
    send: (userId, message) => selectNotifier(message.to).send(userId, message),
    fetchReceipts: (receiptIds) => phone.fetchReceipts(receiptIds),
  };
}
