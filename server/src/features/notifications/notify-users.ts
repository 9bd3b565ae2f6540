import { sql } from 'kysely';

import type { AddressedNotification } from '@scheduling/domain/api/notifications';

import { withSystemAccess } from '../../db/database';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Transaction } from '../../operation';

interface NotifyOptions {
  /** Bulk messages wait while any other message is pending. */
  isBulk?: boolean;
}

/**
 * Stores the notifications and queues a push to each recipient's devices, in the transaction that
 * causes them: a change that rolls back tells nobody, and one that commits always does.
 */
export async function notifyUsers(
  { db, now }: Transaction,
  notifications: AddressedNotification[],
  { isBulk = false }: NotifyOptions = {},
): Promise<void> {
  if (notifications.length === 0) return;
  await withSystemAccess(db, () =>
    // FOR KEY SHARE skips a token that a concurrent sign-out deletes, instead of failing the save.
    sql`with stored as (
        insert into notifications (user_id, title, body, data, named_user_ids, created_at)
        select "userId", title, body, data, "namedUserIds", ${now.toISOString()}
        from json_to_recordset(${JSON.stringify(notifications)})
          as message("userId" uuid, title text, body text, data jsonb, "namedUserIds" uuid[])
        returning id, user_id
      )
      insert into push_deliveries (notification_id, token, is_bulk)
      select stored.id, token, ${isBulk} from stored join push_tokens using (user_id)
      for key share of push_tokens`.execute(db),
  );
  await enqueueJob(db, 'deliverPushes');
}
