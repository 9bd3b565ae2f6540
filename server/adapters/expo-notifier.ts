import { setTimeout as sleep } from 'node:timers/promises';

import DataLoader from 'dataloader';
import {
  Expo,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import pLimit from 'p-limit';
import { Agent } from 'undici';

import {
  NOTIFICATION_CHANNEL_ID,
  PUSH_LIFETIME_SECONDS,
} from '@scheduling/domain/api/notifications';

import type { Notifier, PushResult } from '../src/ports';

// The SDK sets no timeout of its own.
const TIMEOUT_MS = 8_000;
// Expo accepts 600 notifications a second, at 100 a request.
const REQUESTS_PER_SECOND = 6;

const deliveryOptions = {
  // A sleeping Android phone delays messages of the default priority.
  priority: 'high',
  sound: 'default',
  ttl: PUSH_LIFETIME_SECONDS,
  channelId: NOTIFICATION_CHANNEL_ID,
} as const;

function toPushResult(answer: ExpoPushTicket | ExpoPushReceipt): PushResult {
  if (answer.status === 'ok')
    return { status: 'accepted', receiptId: 'id' in answer ? answer.id : undefined };
  const reason = answer.details?.error ?? 'UnknownError';
  if (reason === 'DeviceNotRegistered') return { status: 'invalid_token' };
  return { status: 'rejected', reason };
}

/** A 4xx other than 429 would fail again on a retry. */
function isPermanentFailure(error: unknown): error is { statusCode: number; code?: string } {
  const statusCode = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 0;
  return statusCode >= 400 && statusCode < 500 && statusCode !== 429;
}

export function createExpoNotifier(accessToken: string | undefined): Required<Notifier> {
  const httpAgent = new Agent({
    connectTimeout: TIMEOUT_MS,
    headersTimeout: TIMEOUT_MS,
    bodyTimeout: TIMEOUT_MS,
  });
  const expo = new Expo({ accessToken, httpAgent });

  async function sendBatch(messages: readonly ExpoPushMessage[]): Promise<PushResult[]> {
    try {
      return (await expo.sendPushNotificationsAsync([...messages])).map(toPushResult);
    } catch (error) {
      if (!isPermanentFailure(error)) throw error;
      if (error.code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' && messages.length > 1) {
        return sendHalves(messages);
      }
      const reason = error.code ?? `HTTP ${error.statusCode}`;
      return messages.map(() => ({ status: 'rejected', reason }));
    }
  }

  /** One token of another Expo project, such as a test build's, fails its whole request. */
  async function sendHalves(messages: readonly ExpoPushMessage[]): Promise<PushResult[]> {
    const middleIndex = Math.ceil(messages.length / 2);
    const halves = [messages.slice(0, middleIndex), messages.slice(middleIndex)];
    return (await Promise.all(halves.map((half) => sendThrottledBatch(half)))).flat();
  }

  const runInSlot = pLimit(REQUESTS_PER_SECOND);

  /** The second counts from the response, since a request can reach Expo long after its start. */
  function sendThrottledBatch(messages: readonly ExpoPushMessage[]): Promise<PushResult[]> {
    return new Promise((resolve, reject) => {
      void runInSlot(async () => {
        await sendBatch(messages).then(resolve, reject);
        await sleep(1000);
      });
    });
  }

  // Gathers the sends of one tick into requests.
  const batcher = new DataLoader(sendThrottledBatch, {
    cache: false,
    maxBatchSize: Expo.pushNotificationChunkSizeLimit,
  });

  return {
    register: ({ token }) => Promise.resolve(Expo.isExpoPushToken(token)),

    async send(_userId, message) {
      const result = await batcher.load({
        ...message,
        data: { ...message.data },
        ...deliveryOptions,
      });
      if (result.status === 'rejected' && result.reason === 'MessageRateExceeded') {
        throw new Error('Expo answered MessageRateExceeded');
      }
      return result;
    },

    async fetchReceipts(receiptIds) {
      const results = new Map<string, PushResult>();
      for (const ids of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        const receipts = await expo.getPushNotificationReceiptsAsync(ids);
        for (const [id, receipt] of Object.entries(receipts))
          results.set(id, toPushResult(receipt));
      }
      return results;
    },
  };
}
