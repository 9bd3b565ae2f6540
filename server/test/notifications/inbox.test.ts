import { expect, it } from 'vitest';

import { NEXT_CURSOR_HEADER } from '@scheduling/domain/api/paging';

import { buildPeriod } from '../../../domain/test/support/periods';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

/** The guard has three unread notifications, a minute apart, and no push token. */
async function createInbox() {
  const company = await createTestCompany(server);
  const newestFirstShiftIds = [];
  for (const date of ['2027-05-11', '2027-05-12', '2027-05-13']) {
    newestFirstShiftIds.unshift((await company.addShift(buildPeriod(date, '08:00', '16:00'))).id);
    server.clock.advance(60_000);
  }
  const notifications = await company.guard.call('listNotifications');
  return { ...company, newestFirstShiftIds, notifications };
}

it('lists notifications that no device received, newest first', async () => {
  const { notifications, newestFirstShiftIds } = await createInbox();

  expect(notifications).toMatchObject(
    newestFirstShiftIds.map((shiftId) => ({ title: 'New shift', data: { shiftId }, readAt: null })),
  );
});

it('continues the list from its cursor', async () => {
  const { guard, notifications } = await createInbox();

  const { body: firstPage, headers } = await guard.request('listNotifications', { limit: 2 });
  const secondPage = await guard.call('listNotifications', {
    cursor: headers.get(NEXT_CURSOR_HEADER),
  });

  expect([firstPage, secondPage]).toEqual([notifications.slice(0, 2), notifications.slice(2)]);
});

it('marks only the given ids as read', async () => {
  const { guard, notifications } = await createInbox();

  await guard.call('markNotificationsRead', { ids: [notifications[1].id] });

  const updatedNotifications = await guard.call('listNotifications');
  expect(updatedNotifications.map(({ readAt }) => readAt !== null)).toEqual([false, true, false]);
});

it('marks everything as read when ids is omitted', async () => {
  const { guard } = await createInbox();

  await guard.call('markNotificationsRead');

  expect(await guard.call('countUnreadNotifications')).toEqual({ count: 0 });
});

it("ignores the ids of another user's notifications", async () => {
  const { guard, manager, notifications } = await createInbox();

  await manager.call('markNotificationsRead', { ids: notifications.map(({ id }) => id) });

  expect(await guard.call('countUnreadNotifications')).toEqual({ count: 3 });
});
