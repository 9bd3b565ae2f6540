import { expect, type Page } from '@playwright/test';

import { buildPeriod } from '../domain/test/support/periods';

import { test } from './support/fixtures';
import { interceptRequests, reopenOffline } from './support/network';
import { getButton, getText } from './support/screens';

/** Answers with a shift that has no site, which the Dashboard caches and then fails to render. */
async function crashDashboard(page: Page, company) {
  const shift = await company.addShift(buildPeriod('2027-05-10', '18:00', '02:00'));
  await interceptRequests(page, '**/api/shifts/upcoming', (route) =>
    route.fulfill({ json: [{ ...shift, site: null }] }),
  );
  await page.reload();
  await expect(getText(page, 'This screen stopped working')).toBeVisible();
  await page.context().unrouteAll();
}

async function openCrashedApp(openApp, company): Promise<Page> {
  const page = await openApp(company.guard);
  // React logs the expected error, which the fixture would count as a failure.
  page.removeAllListeners('console');
  await crashDashboard(page, company);
  return page;
}

test('offers a way back from a screen that crashed', async ({ company, openApp }) => {
  const page = await openCrashedApp(openApp, company);

  await getButton(page, 'Back to the start').click();

  await expect(getText(page, 'Harbour Gate')).toBeVisible();
});

test('holds a crash report across an offline restart, then sends it', async ({
  company,
  openApp,
}) => {
  const page = await openCrashedApp(openApp, company);
  await reopenOffline(page, { path: '/profile' });
  await expect(getText(page, /^Offline, last updated/)).toBeVisible();

  const [response] = await Promise.all([
    page.waitForResponse('**/api/crashes'),
    page.context().setOffline(false),
  ]);

  expect(response.ok()).toBe(true);
  expect(response.request().postDataJSON()).toEqual({
    name: 'TypeError',
    platform: 'web',
    stack: expect.stringMatching(/^TypeError: \n +at /),
  });
});
