import { expect } from '@playwright/test';

import { seedDemoCompany } from '@scheduling/dev/demo/seed';

import { test as base } from './support/fixtures';
import { getButton, getText } from './support/screens';
import { startTestServer } from '../server/test/support/start-test-server';
import { signInDirectly } from '../server/test/support/test-company';

const JUNE_DATES = { fromDate: '2027-06-01', untilDate: '2027-06-30' };

base.setTimeout(180_000);

const test = base.extend({
  // The demo company is seeded only into an empty database.
  server: async ({}, provide) => {
    const server = await startTestServer({ webDirectory: process.env.E2E_WEB_DIRECTORY });
    await seedDemoCompany(server.services, 'Europe/Berlin');
    await provide(server);
    await server.stop();
    expect(server.takeLoggedErrors()).toEqual([]);
  },
});

test('a manager fills, reviews and publishes a month of the demo company', async ({
  server,
  openApp,
}) => {
  const [{ id }] = await server.queryAsSystem("select id from users where role = 'manager'");
  const manager = await signInDirectly(server, id);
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
