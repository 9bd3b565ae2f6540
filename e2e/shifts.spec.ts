import { expect } from '@playwright/test';

import { buildPeriod } from '../domain/test/support/periods';

import { PHONE } from './support/device';
import { test } from './support/fixtures';
import { interceptRequests } from './support/network';
import { connectPushService } from './support/push-service';
import {
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  selectOption,
  submitNewShift,
} from './support/screens';

test('a tap on a push opens the shift', async ({ server, company, openApp }) => {
  const page = await openApp(company.guard);
  const pushService = await connectPushService(server, page, company.guard.id);
  await company.addShift({ notes: 'Use the side door' });
  await pushService.deliverNextPush();

  await pushService.tapNotification();

  await expect(page.getByRole('heading', { name: 'Shift detail' })).toBeVisible();
  await expect(getText(page, 'Use the side door')).toBeVisible();
});

test('a shift that moved after it was shown is not confirmed', async ({ company, openApp }) => {
  const { id } = await company.addShift();
  await company.guard.call('updateProfile', { timeZone: 'Europe/Berlin' });
  const page = await openApp(company.guard, { path: `/shift/${id}` });
  await expect(getText(page, '18:00–02:00')).toBeVisible();
  await company.manager.call('updateShift', { id, ...buildPeriod('2027-05-15', '06:00', '14:00') });

  await getButton(page, /^Confirm Sat 18:00/).click();

  await expect(getText(page, /changed after you opened it/)).toBeVisible();
  await expect(getButton(page, /^Confirm Sat 06:00/)).toBeVisible();
});

test("an old link to somebody else's shift explains itself", async ({ company, openApp }) => {
  const { id } = await company.addShift({ userId: (await company.addUser()).id });

  const page = await openApp(company.guard, { path: `/shift/${id}` });

  await expect(getText(page, 'This was removed, or it is no longer yours.')).toBeVisible();
});

test('the address can be copied when no map opens', async ({ company, openApp }) => {
  const page = await openApp(company.guard, { path: `/shift/${(await company.addShift()).id}` });
  await page.evaluate(() => void (window.open = () => null));

  await getButton(page, 'Directions to Harbour Gate').click();
  await getButton(page, 'Copy address').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Am Sandtorkai 1, Hamburg');
});

test('the map preview shows the tile that holds the site', async ({ company, openApp }) => {
  await company.addShift();
  const page = await openApp(company.guard);
  const tile = { contentType: 'image/svg+xml', body: '<svg xmlns="http://www.w3.org/2000/svg"/>' };
  await interceptRequests(page, 'https://tile.openstreetmap.org/**', (route) =>
    route.fulfill(tile),
  );

  await getText(page, 'Harbour Gate').click();

  const map = page.getByRole('img', { name: 'Map of Harbour Gate' });
  await expect(map.locator('img[src$="/16/34585/21184.png"]')).toBeAttached();
});

test('a map that fails to load does not move the buttons under it', async ({
  company,
  openApp,
}) => {
  await company.addShift();
  const page = await openApp(company.guard);
  const tileRoutes = [];
  await interceptRequests(page, 'https://tile.openstreetmap.org/**', (route) =>
    tileRoutes.push(route),
  );
  await getText(page, 'Harbour Gate').click();
  await expect.poll(() => tileRoutes.length).toBeGreaterThan(0);
  const boxWhileLoading = await getButton(page, "Can't work").boundingBox();

  await tileRoutes[0].abort();

  await expect(getText(page, 'The map could not be loaded')).toBeVisible();
  expect(await getButton(page, "Can't work").boundingBox()).toEqual(boxWhileLoading);
});

test("a guard reads the site's instructions that a manager typed", async ({ company, openApp }) => {
  const { id, siteId } = await company.addShift();
  const managerPage = await openApp(company.manager, { path: `/manage/site/${siteId}/edit` });

  await fillFields(managerPage, { 'Standing instructions (optional)': 'Report to the gatehouse' });
  await getButton(managerPage, 'Save').click();
  await expect(getText(managerPage, 'Site saved')).toBeVisible();

  const guardPage = await openApp(company.guard, { path: `/shift/${id}` });
  await expect(getText(guardPage, 'Standing instructions')).toBeVisible();
  await expect(getText(guardPage, 'Report to the gatehouse')).toBeVisible();
});

test('a site is created inside the shift form from a map link', async ({ company, openApp }) => {
  const page = await openApp(company.manager, { path: '/manage/shift/new', viewport: PHONE });
  await selectOption(page, 'Site', 'New site');

  await fillFields(page, {
    'Site name': 'Depot',
    Address: 'Hafenweg 2',
    'Coordinates or map link': 'https://www.google.com/maps/@53.5,10.1,17z',
  });
  await getButton(page, 'Create site').click();

  await expect(getButton(page, 'Site: Depot')).toBeVisible();
  expect(await company.manager.call('listSites', { search: 'Depot' })).toMatchObject([
    { lat: 53.5, lng: 10.1 },
  ]);
});

test('the form asks which 02:30 is meant when the clocks go back', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await submitNewShift(page, { Date: '2027-10-31', Start: '02:30', End: '08:00' });
  await expect(getText(page, /02:30 happens twice/)).toBeVisible();

  await page.getByRole('radio', { name: 'After the clocks go back' }).click();
  await getButton(page, 'Assign and notify').click();

  await expect
    .poll(() => company.guard.call('listUpcomingShifts'))
    .toMatchObject([{ startAt: '2027-10-31T01:30:00+00:00' }]);
});

test('a manager edits a shift', async ({ company, openApp }) => {
  await company.addShift(buildPeriod('2027-05-10', '18:00', '02:00'));
  const page = await openApp(company.manager);
  await openTab(page, 'Shifts');
  await getButton(page, /Amira Haddad/).click();
  await getButton(page, 'Edit shift').click();

  await getField(page, 'Start').fill('1930');
  await getField(page, 'Start').press('Enter');

  await expect(getButton(page, /19:30–02:00.*Amira Haddad/)).toBeVisible();
});

test('cancelling a shift asks first', async ({ company, openApp }) => {
  const page = await openApp(company.manager, {
    path: `/manage/shift/${(await company.addShift()).id}`,
  });

  await getButton(page, 'Cancel shift').click();
  await getButton(page.getByRole('dialog'), 'Cancel shift').click();

  await expect(getText(page, 'Cancelled').first()).toBeVisible();
});

test('leaving a form with typed text asks first', async ({ company, openApp }) => {
  const page = await openApp(company.manager, { path: '/manage/shift/new' });
  await fillFields(page, { Notes: 'Half a thought' });

  await openTab(page, 'Employees');
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Notes')).toHaveValue('Half a thought');
});
