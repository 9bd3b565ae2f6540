import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { connectPushService } from './support/push-service';
import { fillFields, getButton, getText, openTab } from './support/screens';

const MAX_ACTION_COUNT = 25;

/** Counts each mouse press and each filled field, as the page itself receives them. */
async function startCountingActions(page) {
  let actionCount = 0;
  await page.exposeFunction('countAction', () => actionCount++);
  await page.evaluate(() => {
    for (const type of ['pointerdown', 'input']) addEventListener(type, () => countAction(), true);
  });
  return () => actionCount;
}

test('an empty round-the-clock site gets a published October in at most 25 actions', async ({
  server,
  company,
  openApp,
}) => {
  const { manager, guard, addUser } = company;
  const crews = {
    A: guard,
    B: await addUser({ fullName: 'Jonas Brandt' }),
    C: await addUser({ fullName: 'Lena Vogt' }),
    D: await addUser({ fullName: 'Noah Fischer' }),
  };
  const guardPage = await openApp(guard);
  const pushService = await connectPushService(server, guardPage, guard.id);
  const page = await openApp(manager);
  const dialog = page.getByRole('dialog');
  const getActionCount = await startCountingActions(page);

  await openTab(page, 'Sites');
  await getButton(page, /^Harbour Gate/).click();
  await getButton(page, /^Round the clock/).click();
  await expect(getText(page, '1 guard, 18:00–06:00')).toBeVisible();
  await getButton(page, 'Apply a rotation').click();
  await fillFields(page, { 'First day': '2027-10-01', 'Last day': '2027-10-31' });
  for (const [letter, { fullName }] of Object.entries(crews)) {
    await getButton(page, `Add to Crew ${letter}`).click();
    await dialog.getByRole('button', { name: fullName }).click();
  }
  await expect(getText(page, /^62 drafts, /)).toBeVisible();
  await getButton(page, 'Create drafts').click();
  await getButton(page, 'Publish 62 drafts').click();
  await getButton(dialog, 'Publish 62 drafts').click();

  await expect(getText(page, '0 vacancies, 0 drafts')).toBeVisible();
  await expect(getButton(page, /Oct: 2 of 2 filled$/)).toHaveCount(31);
  expect(getActionCount()).toBeGreaterThan(0);
  expect(getActionCount()).toBeLessThanOrEqual(MAX_ACTION_COUNT);
  const clockChangeNight = { from: '2027-10-30T12:00Z', to: '2027-10-31T00:00Z' };
  expect(await manager.call('listManagedShifts', clockChangeNight)).toMatchObject([
    { startAt: '2027-10-30T16:00:00+00:00', endAt: '2027-10-31T05:00:00+00:00' },
  ]);

  await pushService.deliverNextPush();
  await pushService.tapNotification();
  await getButton(guardPage, 'Confirm all (16)').click();

  await expect(getText(guardPage, 'Nothing to confirm')).toBeVisible();
  expect(await guard.call('listNotifications')).toMatchObject([{ title: '16 new shifts' }]);
});
