import { expect, type Page } from '@playwright/test';

import { createSignedInAccount } from '../server/test/support/accounts';

import { test } from './support/fixtures';
import { goOffline } from './support/network';
import { connectPushService } from './support/push-service';
import { getButton, getText, openTab } from './support/screens';
import { signIn } from './support/sign-in';

const GUARD_DATA_PATTERN = /Harbour Gate|Amira/;

const readLocalStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function signOutOffline(page: Page) {
  await goOffline(page);
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
}

test('shows the next user nothing of one who signed out offline', async ({
  server,
  company,
  openApp,
}) => {
  await company.addShift();
  const nextUser = await createSignedInAccount(server);
  const page = await openApp(company.guard);
  await expect.poll(() => readLocalStorage(page)).toMatch(GUARD_DATA_PATTERN);

  await signOutOffline(page);

  expect(await readLocalStorage(page)).not.toMatch(GUARD_DATA_PATTERN);
  await page.context().setOffline(false);
  await signIn(page, nextUser);
  await expect(getText(page, 'No shifts today')).toBeVisible();
  await expect(page.getByText(GUARD_DATA_PATTERN)).toHaveCount(0);
});

test('revokes the session at the next launch after an offline sign-out', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.guard);
  await signOutOffline(page);
  await page.goto('about:blank');
  await page.context().setOffline(false);

  await page.goto('/');

  await expect.poll(async () => (await company.guard.request('getProfile')).status).toBe(401);
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('dismisses delivered notifications at sign-out', async ({ server, company, openApp }) => {
  const page = await openApp(company.guard);
  const pushService = await connectPushService(server, page, company.guard.id);
  await company.addShift();
  await pushService.deliverNextPush();

  await signOutOffline(page);

  await expect.poll(pushService.listShownNotifications).toEqual([]);
});
