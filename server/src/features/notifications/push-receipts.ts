import {
  addMilliseconds,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
} from '@scheduling/domain/time/calendar';

import { anyOf } from '../../db/expressions';
import type { Services } from '../../operation';

// Expo has a receipt ready after about 15 minutes, and forgets it after a day.
const RECEIPT_DELAY_MS = 15 * MILLISECONDS_PER_MINUTE;
const RECEIPT_LIFETIME_MS = MILLISECONDS_PER_DAY;

/** Most uninstalled apps show up only in the receipt, not in the send response. */
export async function checkPushReceipts({
  database,
  clock,
  notifier,
  logger,
}: Services): Promise<void> {
  const now = clock.now();

  const dueReceipts = await database.runAsSystem(now, async (db) => {
    await db
      .deleteFrom('pushReceipts')
      .where('createdAt', '<', addMilliseconds(now, -RECEIPT_LIFETIME_MS))
      .execute();
    return db
      .selectFrom('pushReceipts')
      .selectAll()
      .where('createdAt', '<=', addMilliseconds(now, -RECEIPT_DELAY_MS))
      .execute();
  });
  if (dueReceipts.length === 0 || !notifier.fetchReceipts) return;

  const results = await notifier.fetchReceipts(dueReceipts.map(({ id }) => id));
  for (const result of results.values()) {
    if (result.status === 'rejected') logger.error({ reason: result.reason }, 'Push rejected');
  }
  const invalidReceiptIds = [...results.keys()].filter(
    (id) => results.get(id)?.status === 'invalid_token',
  );

  await database.runAsSystem(now, async (db) => {
    await db
      .deleteFrom('pushTokens')
      .using('pushReceipts')
      .whereRef('pushReceipts.token', '=', 'pushTokens.token')
      .where('pushReceipts.id', '=', anyOf(invalidReceiptIds))
      // A token survives an iOS reinstall, so one registered again since the send is valid.
      .whereRef('pushTokens.updatedAt', '<=', 'pushReceipts.createdAt')
      .execute();
    await db
      .deleteFrom('pushReceipts')
      .where('id', '=', anyOf([...results.keys()]))
      .execute();
  });
}
