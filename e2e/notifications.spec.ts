import { expect } from '@playwright/test';

import { createSignedInAccount } from '../server/test/support/accounts';

import { test } from './support/fixtures';
import { connectPushService } from './support/push-service';
import { getButton, getText } from './support/screens';
import { signIn } from './support/sign-in';

test('shows the notification hint until permission is granted', async ({ company, openApp }) => {
  const page = await openApp(company.guard, { permissions: [] });
  await expect(getText(page, /^Notifications are off/)).toBeVisible();

  await page.context().grantPermissions(['notifications']);
  await page.clock.fastForward('01:00');

  await expect(getText(page, /^Notifications are off/)).toBeHidden();
});

test('opens a shift from the inbox and marks its message as read', async ({ company, openApp }) => {
  await company.addShift();
  const page = await openApp(company.guard);

  await getButton(page, 'Inbox, 1 unread').click();
  await getButton(page, /^New shift.*Unread/).click();

  await expect(getText(page, 'Shift detail')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^New shift/)).not.toContainText('Unread');
});

test('opens the shift on a tap from a cold start, above the Dashboard', async ({
  server,
  company,
  openApp,
}) => {
  const page = await openApp(company.guard);
  const pushService = await connectPushService(server, page, company.guard.id);
  await company.addShift();
  await pushService.deliverNextPush();
  await page.goto('about:blank');
  const [worker] = page.context().serviceWorkers();
  // The app's window stays a client of the worker for a moment after the navigation.
  const countWindows = () =>
    worker.evaluate(
      async () => (await self.clients.matchAll({ includeUncontrolled: true })).length,
    );
  await expect.poll(countWindows).toBe(0);
  // Chromium permits `openWindow` only during a real click, so the test opens the requested URL.
  await worker.evaluate(() => {
    self.clients.openWindow = async (url) => (self.requestedUrl = url);
  });
  const getRequestedUrl = () => worker.evaluate(() => self.requestedUrl);

  await pushService.tapNotification();
  await expect.poll(getRequestedUrl).toBeDefined();
  await page.goto(await getRequestedUrl());

  await expect(getText(page, 'Shift detail')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'No shifts today')).toBeVisible();
});

test('opens the shift after sign-in when the tap came first', async ({
  server,
  company,
  openApp,
}) => {
  const account = await createSignedInAccount(server);
  const site = await account.manager.call('createSite', {
    name: 'Depot',
    address: 'Kai 2',
    lat: 53.5,
    lng: 10,
  });
  const { id } = await account.manager.call(
    'createShift',
    company.buildShift({ userId: account.id, siteId: site.id }),
  );
  const page = await openApp(null, { path: `/?notification=shiftId%3D${id}` });

  await signIn(page, account);

  await expect(getText(page, 'Shift detail')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'No shifts today')).toBeVisible();
});
