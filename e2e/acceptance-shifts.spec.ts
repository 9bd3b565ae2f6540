import { expect } from '@playwright/test';
import { TOTP } from 'otpauth';

import { buildPeriod } from '../domain/test/support/periods';
import { createEmail } from '../server/test/support/test-company';

import { test } from './support/fixtures';
import { interceptRequests } from './support/network';
import { connectPushService } from './support/push-service';
import {
  fillFields,
  getButton,
  getText,
  openTab,
  submitCode,
  submitCredentials,
  submitNewShift,
} from './support/screens';

test('Acceptance check 1: required second factor', async ({ server, company, openApp }) => {
  const email = createEmail();
  const { temporaryPassword } = await company.manager.call('createUser', {
    email,
    fullName: 'Noah Fischer',
  });
  const page = await openApp(null);

  await submitCredentials(page, email, temporaryPassword);
  await getButton(page, 'Use an authenticator app').click();
  const secret = (await getText(page, /^([A-Z2-7]{4} ?){8}$/).innerText()).replaceAll(' ', '');
  await submitCode(
    page,
    new TOTP({ secret }).generate({ timestamp: server.clock.now().getTime() }),
  );
  await fillFields(page, { 'New password': 'night-watch-2027' });
  await getButton(page, 'Save and sign in').click();

  await expect(getText(page, 'No shifts today')).toBeVisible();
});

test('Acceptance check 2: new shift push', async ({ server, company, openApp }) => {
  const guardPage = await openApp(company.guard);
  const managerPage = await openApp(company.manager);
  const pushService = await connectPushService(server, guardPage, company.guard.id);

  await submitNewShift(managerPage, { Start: '18:00', End: '02:00' });
  await pushService.deliverNextPush();

  expect(await pushService.listShownNotifications()).toEqual([
    { title: 'New shift', body: 'Mon 18:00–02:00, Harbour Gate' },
  ]);
  const card = getButton(guardPage, /^Today.*18:00–02:00/i);
  await expect(getText(card, 'Assigned')).toBeVisible();
  await expect(getText(card, '8 h')).toBeVisible();
});

test('Acceptance check 3: confirm all', async ({ company, openApp }) => {
  for (const date of ['2027-05-11', '2027-05-12', '2027-05-13'])
    await company.addShift(buildPeriod(date, '08:00', '16:00'));
  const page = await openApp(company.guard);

  await openTab(page, 'Open shifts');
  await getButton(page, 'Confirm all (3)').click();

  await expect(getText(page, 'Nothing to confirm')).toBeVisible();
  await openTab(page, 'Month');
  await expect(getText(page, 'Confirmed')).toHaveCount(3);
});

test('Acceptance check 4: past shift not confirmed', async ({ company, openApp }) => {
  const { id } = await company.addShift(buildPeriod('2027-05-10', '08:00', '16:00'));
  const page = await openApp(company.guard, { path: '/open-shifts' });

  await getButton(page, 'Confirm all (0)').click();

  await expect(getText(page, /1 shift has already started/)).toBeVisible();
  expect(await company.guard.call('getOwnShift', { id })).toMatchObject({ state: 'assigned' });
});

test('Acceptance check 5: month total', async ({ company, openApp }) => {
  const clinic = await company.addSite({ name: 'Northside Clinic' });
  const depot = await company.addSite({ name: 'Depot' });
  await company.addShift(buildPeriod('2027-05-03', '08:00', '16:00'));
  await company.addShift(buildPeriod('2027-05-31', '18:00', '02:00'));
  await company.addShift({ siteId: clinic.id, ...buildPeriod('2027-05-20', '08:00', '14:30') });
  const { id } = await company.addShift({
    siteId: depot.id,
    ...buildPeriod('2027-05-21', '08:00', '16:00'),
  });
  await company.manager.call('cancelShift', { id });
  const page = await openApp(company.guard);

  await openTab(page, 'Month');

  await expect(getText(page, '22.5 h')).toBeVisible();
  const locations = page.getByRole('region', { name: 'Locations' });
  await expect(getText(locations, /^(Harbour Gate|Northside Clinic|Depot)$/)).toHaveText([
    'Harbour Gate',
    'Northside Clinic',
  ]);
});

test('Acceptance check 6: overlap rejected', async ({ company, openApp }) => {
  await company.addShift(buildPeriod('2027-05-12', '08:00', '16:00'));
  const page = await openApp(company.manager);

  await submitNewShift(page, { Date: '2027-05-12', Start: '15:00', End: '20:00' });

  await expect(getText(page, 'Overlaps an existing shift')).toBeVisible();
});

test('Acceptance check 12: directions', async ({ company, openApp }) => {
  await company.addShift(buildPeriod('2027-05-10', '18:00', '02:00'));
  const page = await openApp(company.guard);
  await interceptRequests(page, 'https://www.google.com/**', (route) =>
    route.fulfill({ body: 'Map' }),
  );

  const [mapPage] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, 'Directions to Harbour Gate').click(),
  ]);

  await expect(mapPage).toHaveURL(
    'https://www.google.com/maps/dir/?api=1&destination=53.5413,9.9845',
  );
});
