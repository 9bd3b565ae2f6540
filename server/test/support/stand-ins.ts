import type { CodeMessage, PushMessage } from '../../src/ports';

/** Monday 10 May 2027, 09:00 in Berlin. */
export const INITIAL_TIME = '2027-05-10T07:00:00Z';

export function createTestClock() {
  let time = Date.parse(INITIAL_TIME);
  return {
    now: () => new Date(time),
    set(instant: string) {
      time = Date.parse(instant);
    },
    advance(milliseconds: number) {
      time += milliseconds;
    },
  };
}

export function createRecordingNotifier() {
  const messages: PushMessage[] = [];
  return {
    messages,
    register: async () => true,
    async send(_userId: string, message: PushMessage) {
      messages.push(message);
      return { status: 'accepted' };
    },
    fetchReceipts: async () => new Map(),
  };
}

export function createRecordingCodeSender() {
  const messages: CodeMessage[] = [];
  return {
    messages,
    async send(message: CodeMessage) {
      messages.push(message);
    },
    getLatestCode: (email: string) => messages.findLast(({ to }) => to === email)?.code,
  };
}
