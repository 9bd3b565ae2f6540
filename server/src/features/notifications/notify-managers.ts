import type { NotificationContent } from '@scheduling/domain/api/notifications';

import { withSystemAccess } from '../../db/database';
import type { CallerContext } from '../../operation';

import { notifyUsers } from './notify-users';

/** Tells the company's managers about something that the caller did. */
export async function notifyManagers(
  context: CallerContext,
  content: NotificationContent & { namedUserIds?: string[] },
): Promise<void> {
  const { db, caller } = context;
  const managers = await withSystemAccess(db, () =>
    db
      .selectFrom('users')
      .select('id')
      .where((eb) => eb.and({ companyId: caller.companyId, role: 'manager', active: true }))
      .execute(),
  );
  await notifyUsers(
    context,
    managers.map(({ id }) => ({ userId: id, namedUserIds: [caller.userId], ...content })),
  );
}
