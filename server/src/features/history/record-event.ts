import type { HistoryEntry } from '@scheduling/domain/api/history';

import type { Db } from '../../db/transaction-driver';

/** Records what no trigger can, because the changed values are secret. Needs the system identity. */
export async function recordAccountEvent(
  db: Db,
  userId: string,
  action: HistoryEntry['action'],
  actorId?: string,
): Promise<void> {
  const companyId = db.selectFrom('users').select('companyId').where('id', '=', userId);
  await db
    .insertInto('history')
    .values({ companyId, recordType: 'users', recordId: userId, userId, action, actorId })
    .execute();
}
