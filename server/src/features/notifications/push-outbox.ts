import { sql } from 'kysely';

import type { NotificationData } from '@scheduling/domain/api/notifications';

import { anyOf, insertRows } from '../../db/expressions';
import type { Db } from '../../db/transaction-driver';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Transaction } from '../../operation';
import type { PushResult } from '../../ports';

// Due times follow the database's clock, as the job queue does.

/** How long a claim hides a delivery from other workers. It outlasts every adapter's timeout. */
export const CLAIM_SECONDS = 30;
/** Two seconds of Expo's rate limit, so a claim is sent well within `CLAIM_SECONDS`. */
const URGENT_CLAIM_SIZE = 1_200;
export const BULK_CLAIM_SIZE = 100;
const RETRY_DELAY_SECONDS = 5;

const secondsFromNow = (seconds: number) => sql<string>`now() + make_interval(secs => ${seconds})`;

/** If the process dies before `settleDeliveries`, the claimed rows fall due again. */
export async function claimDeliveries(db: Db) {
  const urgentDeliveries = await claimDueDeliveries(db, { isBulk: false });
  // One worker drains the bulk deliveries, which leaves the others free for urgent ones.
  if (urgentDeliveries.length > 0 || (await hasBulkClaim(db))) return urgentDeliveries;
  return claimDueDeliveries(db, { isBulk: true });
}

async function hasBulkClaim(db: Db): Promise<boolean> {
  const claimedDelivery = await db
    .selectFrom('pushDeliveries')
    .select('id')
    .where((eb) => eb.and({ isBulk: true, failureCount: 0 }))
    .where('dueAt', '>', sql<string>`clock_timestamp()`)
    .limit(1)
    .executeTakeFirst();
  return claimedDelivery !== undefined;
}

function claimDueDeliveries(db: Db, { isBulk }: { isBulk: boolean }) {
  return db
    .with(
      (cte) => cte('due').materialized(),
      (query) =>
        query
          .selectFrom('pushDeliveries')
          .select('id')
          .where('dueAt', '<=', sql<string>`now()`)
          .where('isBulk', '=', isBulk)
          .orderBy('id')
          .limit(isBulk ? BULK_CLAIM_SIZE : URGENT_CLAIM_SIZE)
          .forUpdate()
          .skipLocked(),
    )
    .with('claimed', (query) =>
      query
        .updateTable('pushDeliveries')
        .set({ dueAt: secondsFromNow(CLAIM_SECONDS) })
        .where('id', 'in', query.selectFrom('due').select('id'))
        .returningAll(),
    )
    .selectFrom('claimed')
    .innerJoin('notifications', 'notifications.id', 'claimed.notificationId')
    .innerJoin('pushTokens', 'pushTokens.token', 'claimed.token')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select([
      'claimed.id',
      'claimed.token',
      'isBulk',
      'failureCount',
      'notifications.userId',
      'title',
      'body',
    ])
    .select(({ ref }) => [
      ref('data').$castTo<NotificationData>().as('data'),
      'sessions.expiresAt as sessionExpiresAt',
    ])
    .orderBy('claimed.id')
    .execute();
}

export type Delivery = Awaited<ReturnType<typeof claimDeliveries>>[number];

export interface DeliveryOutcome {
  delivery: Delivery;
  result: PushResult | { status: 'failed' };
}

export async function settleDeliveries(
  { db, now }: Transaction,
  outcomes: DeliveryOutcome[],
): Promise<void> {
  const retryIds = [];
  const finishedIds = [];
  const invalidTokens = [];
  const receipts = [];
  for (const { delivery, result } of outcomes) {
    if (result.status === 'failed' && delivery.failureCount === 0) retryIds.push(delivery.id);
    else finishedIds.push(delivery.id);
    if (result.status === 'invalid_token') invalidTokens.push(delivery.token);
    if (result.status === 'accepted' && result.receiptId) {
      receipts.push({ id: result.receiptId, token: delivery.token, createdAt: now.toISOString() });
    }
  }

  await Promise.all([
    db.deleteFrom('pushTokens').where('token', '=', anyOf(invalidTokens)).execute(),
    db.deleteFrom('pushDeliveries').where('id', '=', anyOf(finishedIds)).execute(),
    insertRows(db, 'pushReceipts', receipts),
  ]);
  if (retryIds.length > 0) await scheduleRetry(db, retryIds);
}

async function scheduleRetry(db: Db, deliveryIds: string[]): Promise<void> {
  await db
    .updateTable('pushDeliveries')
    .set({ failureCount: 1, dueAt: secondsFromNow(RETRY_DELAY_SECONDS) })
    .where('id', '=', anyOf(deliveryIds))
    .execute();
  await enqueueJob(db, 'deliverPushes', RETRY_DELAY_SECONDS);
}
