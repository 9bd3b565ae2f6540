import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton, getText } from './support/screens';

test('a guard makes a calendar link and ends it', async ({ server, company, openApp }) => {
  await company.addShift();
  const page = await openApp(company.guard, { path: '/calendar-link' });

  await getButton(page, 'Make my link').click();
  const { pathname } = new URL(await getText(page, /shifts\.ics$/).innerText());
  const fetchFeed = () => fetch(server.origin + pathname);
  expect(await (await fetchFeed()).text()).toContain('SUMMARY:Shift: Harbour Gate');

  await getButton(page, 'End link').click();
  await getButton(page.getByRole('dialog'), 'End link').click();
  await expect(getButton(page, 'Make my link')).toBeVisible();
  expect((await fetchFeed()).status).toBe(404);
});
