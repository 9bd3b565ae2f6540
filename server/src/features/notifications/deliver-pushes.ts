import { setTimeout as sleep } from 'node:timers/promises';

import type { NotificationContent } from '@scheduling/domain/api/notifications';

import { enqueueJob } from '../../jobs/enqueue-job';
import type { Services } from '../../operation';

import {
  BULK_CLAIM_SIZE,
  CLAIM_SECONDS,
  claimDeliveries,
  type Delivery,
  type DeliveryOutcome,
  settleDeliveries,
} from './push-outbox';

/** A device whose session has expired may have changed hands, so it learns no details. */
const SIGNED_OUT_CONTENT: NotificationContent = {
  title: 'New message',
  body: 'Sign in again to read it.',
  data: {},
};

/** Bulk claims use four of Expo's six requests a second, so an urgent push is not throttled. */
const BULK_CLAIM_INTERVAL_MS = 250;

/** Sends every due push. Any number of workers can run this at once. */
export async function deliverPushes(services: Services): Promise<void> {
  const { database, clock } = services;
  for (;;) {
    const deliveries = await database.runAsSystem(clock.now(), claimDeliveries);
    if (deliveries.length === 0) return;
    const isFullBulkClaim = deliveries.filter(({ isBulk }) => isBulk).length === BULK_CLAIM_SIZE;
    const [outcomes] = await Promise.all([
      Promise.all(deliveries.map((delivery) => sendDelivery(services, delivery))),
      isFullBulkClaim && sleep(BULK_CLAIM_INTERVAL_MS),
    ]);
    const now = clock.now();
    await database.runAsSystem(now, (db) => settleDeliveries({ db, now }, outcomes));
  }
}

/** The queue keeps a killed process's jobs locked for hours, so a starting one queues its own. */
export function resumePushDelivery({ database, clock }: Services): Promise<void> {
  return database.runAsSystem(clock.now(), async (db) => {
    await enqueueJob(db, 'deliverPushes');
    await enqueueJob(db, 'deliverPushes', CLAIM_SECONDS);
  });
}

async function sendDelivery(
  { notifier, clock, logger }: Services,
  delivery: Delivery,
): Promise<DeliveryOutcome> {
  const { userId, token, title, body, data, sessionExpiresAt } = delivery;
  const isSignedIn = Date.parse(sessionExpiresAt) > clock.now().getTime();
  const content = isSignedIn ? { title, body, data } : SIGNED_OUT_CONTENT;
  try {
    const result = await notifier.send(userId, { to: token, ...content });
    if (result.status === 'rejected')
      logger.error({ userId, reason: result.reason }, 'Push rejected');
    return { delivery, result };
  } catch (error) {
    logger.warn({ error, userId, attempt: delivery.failureCount + 1 }, 'Push failed');
    return { delivery, result: { status: 'failed' } };
  }
}
