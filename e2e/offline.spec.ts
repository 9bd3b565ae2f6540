import { expect } from '@playwright/test';

import { buildPeriod } from '../domain/test/support/periods';
import { addDocument, addQualification } from '../server/test/support/documents';

import { test } from './support/fixtures';
import { goOffline, interceptRequests, reopenOffline } from './support/network';
import { getButton, getText, openTab, submitCredentials } from './support/screens';

const TONIGHT = buildPeriod('2027-05-10', '18:00', '02:00');
const TOMORROW_MORNING = buildPeriod('2027-05-11', '06:00', '14:00');
const OFFLINE_LABEL = 'Offline, last updated 09:00';

test('Acceptance check 10: offline cache', async ({ company, openApp }) => {
  await company.addShift(TONIGHT);
  const page = await openApp(company.guard);
  await expect(getButton(page, /^Confirm Mon/)).toBeEnabled();

  await reopenOffline(page);

  await expect(getButton(page, /^Today.*18:00–02:00/i)).toBeVisible();
  await expect(getText(page, OFFLINE_LABEL)).toBeVisible();
  await expect(getButton(page, /^Confirm Mon/)).toBeDisabled();
  await openTab(page, 'Open shifts');
  await expect(getButton(page, 'Confirm all (1)')).toBeDisabled();
  await expect(getButton(page, /^Confirm Mon/)).toBeDisabled();
});

test('opens each route offline after only the Dashboard was loaded', async ({
  company,
  openApp,
}) => {
  const { id } = await company.addShift({ ...TONIGHT, notes: 'Use the side door' });
  await addDocument(company.guard);
  await addQualification(company);
  const page = await openApp(company.guard);
  const expectedTextsByPath = {
    [`/shift/${id}`]: ['Shift detail', 'Use the side door'],
    '/open-shifts': ['Harbour Gate'],
    '/month': ['1 shift, 1 location'],
    '/documents': ['First aid'],
    '/profile': ['0042', 'Guard licence'],
  };

  for (const [path, expectedTexts] of Object.entries(expectedTextsByPath)) {
    await reopenOffline(page, { path });
    for (const text of [...expectedTexts, OFFLINE_LABEL])
      await expect(getText(page, text)).toBeVisible();
  }
});

test('disables the duty toggle, uploads and profile edits offline', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.guard);

  await goOffline(page);

  await expect(page.getByRole('radio', { name: 'Ready for Duty' })).toBeDisabled();
  await openTab(page, 'Documents');
  await expect(getButton(page, 'Add')).toBeDisabled();
  await openTab(page, 'Profile');
  await expect(getButton(page, 'Edit details')).toBeDisabled();
});

test("shows the new day's shift when reopened after midnight", async ({
  server,
  company,
  openApp,
}) => {
  await company.addShift(TOMORROW_MORNING);
  server.clock.set('2027-05-10T23:50+02:00');
  const page = await openApp(company.guard);
  await expect(getText(page, 'No shifts today')).toBeVisible();

  await reopenOffline(page, { time: '2027-05-11T00:10+02:00' });

  await expect(getButton(page, /^Today.*06:00–14:00/i)).toBeVisible();
  await expect(getText(page, 'Offline, last updated Mon 10 May 23:50')).toBeVisible();
});

test('rolls the day over at midnight while open', async ({ server, company, openApp }) => {
  await company.addShift(TOMORROW_MORNING);
  server.clock.set('2027-05-10T23:50+02:00');
  const page = await openApp(company.guard);
  await expect(getText(page, 'No shifts today')).toBeVisible();
  await goOffline(page);

  await page.clock.fastForward('10:00');

  await expect(getButton(page, /^Today.*06:00–14:00/i)).toBeVisible();
});

test('shows no total for a month that was never loaded', async ({ company, openApp }) => {
  const page = await openApp(company.guard, { path: '/month' });
  await expect(getText(page, '0 h')).toBeVisible();
  await goOffline(page);

  await getButton(page, 'Previous month').click();

  await expect(getText(page, 'This has not been loaded on this device yet.')).toBeVisible();
  await expect(getText(page, '0 h')).toBeHidden();
});

test('keeps cached shifts and offers a retry after the 10 s timeout', async ({
  company,
  openApp,
}) => {
  const { id } = await company.addShift(TONIGHT);
  const page = await openApp(company.guard);
  await expect(getText(page, 'Assigned')).toBeVisible();
  await interceptRequests(page, '**/api/**', () => undefined);
  await company.guard.call('confirmShift', { id });
  await page.reload();
  await expect(getButton(page, /^Confirm Mon/)).toBeEnabled();

  await page.clock.fastForward(10_000);

  await expect(getText(page, OFFLINE_LABEL)).toBeVisible();
  await expect(getText(page, 'Assigned')).toBeVisible();
  // The health probe stays unanswered, so that only the retry can reload the shifts.
  await interceptRequests(page, /\/api\/(?!health)/, (route) => route.continue());
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'Confirmed')).toBeVisible();
});

test('refreshes when the connection returns', async ({ company, openApp }) => {
  const page = await openApp(company.guard);
  await reopenOffline(page);
  await expect(getText(page, OFFLINE_LABEL)).toBeVisible();
  await company.addShift(TONIGHT);

  await page.context().setOffline(false);

  await expect(getButton(page, /^Confirm Mon/)).toBeEnabled();
  await expect(getText(page, OFFLINE_LABEL)).toBeHidden();
});

test('reports that sign-in is unreachable', async ({ openApp }) => {
  const page = await openApp(null);
  await reopenOffline(page);

  await submitCredentials(page, 'amira@example.test', 'night watch 42');

  await expect(getText(page, "Can't reach sign-in, try again")).toBeVisible();
});

test('a confirmation is still shown after reopening offline', async ({ company, openApp }) => {
  await company.addShift(buildPeriod('2027-05-10', '18:00', '02:00'));
  const page = await openApp(company.guard);
  await getButton(page, /^Confirm Mon/).click();
  await expect(getText(page, 'Confirmed')).toBeVisible();

  await reopenOffline(page, { path: '/month' });

  await expect(getText(page, 'Confirmed')).toBeVisible();
});
