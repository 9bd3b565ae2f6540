import type { CodeMessage, CodeSender } from '@scheduling/server/src/ports';

/** Prints mail and keeps it for the sign-in page, in place of sending it. */
export function createLocalMailbox(): CodeSender & { messages: CodeMessage[] } {
  const messages: CodeMessage[] = [];
  return {
    messages,
    send(message) {
      messages.unshift(message);
      console.log(`Mail to ${message.to}: your code is ${message.code}`);
      return Promise.resolve();
    },
  };
}
