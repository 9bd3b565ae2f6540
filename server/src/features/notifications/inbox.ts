import type { NotificationData } from '@scheduling/domain/api/notifications';
import { instant } from '@scheduling/domain/api/primitives';

import { anyOf, countRows } from '../../db/expressions';
import { selectPage } from '../../db/paging';
import type { CallerContext, Input } from '../../operation';

export function listNotifications({ db, caller }: CallerContext, page: Input<'listNotifications'>) {
  const query = db
    .selectFrom('notifications')
    .select(({ ref }) => [
      'id',
      'title',
      'body',
      'createdAt',
      'readAt',
      ref('data').$castTo<NotificationData>().as('data'),
    ])
    .where('userId', '=', caller.userId);
  return selectPage(
    query,
    { table: 'notifications', sortKey: 'createdAt', sortShape: instant, direction: 'desc' },
    page,
  );
}

export async function countUnreadNotifications({ db, caller }: CallerContext) {
  return {
    count: await countRows(
      db
        .selectFrom('notifications')
        .where('userId', '=', caller.userId)
        .where('readAt', 'is', null),
    ),
  };
}

export async function markNotificationsRead(
  { db, now, caller }: CallerContext,
  { ids }: Input<'markNotificationsRead'>,
): Promise<void> {
  const update = db
    .updateTable('notifications')
    .set({ readAt: now.toISOString() })
    .where('userId', '=', caller.userId)
    .where('readAt', 'is', null);
  await (ids ? update.where('id', '=', anyOf(ids)) : update).execute();
}
