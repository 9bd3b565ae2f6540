import { expect } from '@playwright/test';

import { demoTest as test, signInToDemo } from './support/demo-company';
import { getButton, getText, selectOption } from './support/screens';

const JUNE_DATES = { fromDate: '2027-06-01', untilDate: '2027-06-30' };

test('a manager fills, reviews and publishes a month of the demo company', async ({
  server,
  openApp,
}) => {
  const manager = await signInToDemo(server, 'manager');
  const { days, draftCount } = await manager.call('getBoardSummary', JUNE_DATES);
  const vacancyCount = days.reduce((total, day) => total + day.vacancyCount, 0);
  const shiftCount = draftCount + vacancyCount;
  const page = await openApp(manager, { path: '/manage/plan' });
  await page.getByRole('radio', { name: 'Month' }).click();
  await getButton(page, 'Next period').click();

  await getButton(page, 'Auto-fill').click();
  await getButton(page, 'Start auto-fill').click();

  await expect(getText(page, `${vacancyCount} of ${vacancyCount}`)).toBeVisible({
    timeout: 30_000,
  });
  await expect(getText(page, 'Wishes met')).toBeVisible();
  await expect(getText(page, 'Hours per person')).toBeVisible();

  await getButton(page, `Accept ${vacancyCount} drafts`).click();
  await getButton(page, `Publish ${shiftCount} drafts`).click();
  await getButton(page.getByRole('dialog'), `Publish ${shiftCount} drafts`).click();

  await expect(getText(page, '0 vacancies, 0 drafts')).toBeVisible();
  const rows = await manager.call('listBoardRows', { ...JUNE_DATES, by: 'site' });
  expect(rows.flatMap(({ entries }) => entries)).toMatchObject(
    Array(shiftCount).fill({ state: 'assigned', objections: [] }),
  );
});

test('accepting a run for all sites clears the site filter', async ({ server, openApp }) => {
  const manager = await signInToDemo(server, 'manager');
  await manager.call('startAutoFill', { fromDate: '2027-06-07', untilDate: '2027-06-08' });
  const page = await openApp(manager, { path: '/manage/plan' });
  await selectOption(page, 'Shown sites', 'Harbour Gate');
  await getButton(page, 'Auto-fill').click();

  await getButton(page, /^Accept/).click({ timeout: 30_000 });

  await expect(getButton(page, 'Shown sites: All sites')).toBeVisible();
});
