import { expect } from '@playwright/test';

import { buildPeriod } from '../domain/test/support/periods';
import {
  addExchange,
  buildCallOut,
  setReadyForDuty,
  THURSDAY_PERIOD,
} from '../server/test/support/offers';

import { PHONE } from './support/device';
import { test } from './support/fixtures';
import { interceptRequests } from './support/network';
import { connectPushService } from './support/push-service';
import { fillFields, getButton, getText, selectOption } from './support/screens';

// Each test drives three or four browser contexts.
test.slow();

test('covers a sick call with two taps by the manager', async ({ server, company, openApp }) => {
  const { manager, guard, addUser, addShift } = company;
  const shift = await addShift(buildPeriod('2027-05-10', '10:00', '18:00'));
  const firstColleague = await addUser();
  const secondColleague = await addUser({ fullName: 'Lena Vogt' });
  const guardPage = await openApp(guard, { path: `/shift/${shift.id}` });
  const managerPage = await openApp(manager, { viewport: PHONE });
  const managerPushes = await connectPushService(server, managerPage, manager.id);
  const winnerPage = await openApp(firstColleague);
  const winnerPushes = await connectPushService(server, winnerPage, firstColleague.id);

  await getButton(guardPage, "Can't work").click();
  await fillFields(guardPage, { Reason: 'Fever' });
  await getButton(guardPage, 'Tell my managers').click();
  await expect(getText(guardPage, /The shift is still yours/)).toBeVisible();
  await managerPushes.deliverNextPush();

  await test.step('manager tap 1: the message', () => managerPushes.tapNotification());
  await expect(getText(managerPage, /Amira Haddad can't work: “Fever”/)).toBeVisible();
  await expect(getText(managerPage, 'Lena Vogt')).toBeVisible();
  await test.step('manager tap 2: the offer', () =>
    getButton(managerPage, 'Release and offer to all').click());
  await expect(getText(managerPage, 'Open. Offered to 2 guards.')).toBeVisible();

  const loserPage = await openApp(secondColleague);
  await getText(loserPage, 'The first to claim it gets it.').click();
  await expect(getButton(loserPage, 'Claim this shift')).toBeVisible();
  await winnerPushes.deliverNextPush();
  await winnerPushes.tapNotification();
  await getButton(winnerPage, 'Claim this shift').click();
  await getButton(winnerPage, 'Open the shift').click();

  await expect(getText(winnerPage, 'Shift detail')).toBeVisible();
  await expect(getText(winnerPage, 'Confirmed').first()).toBeVisible();
  await expect(getText(managerPage, 'Covered. Taken by Jonas Brandt.')).toBeVisible();
  await loserPage.clock.fastForward('00:10');
  await expect(getText(loserPage, 'Taken by somebody else.')).toBeVisible();
});

test('swaps two shifts once the manager approves', async ({ company, openApp }) => {
  const { manager, guard, addUser, addShift } = company;
  const colleague = await addUser();
  const shift = await addShift();
  const returnShift = await addShift({ userId: colleague.id, ...THURSDAY_PERIOD });

  const guardPage = await openApp(guard, { path: `/shift/${shift.id}` });
  await getButton(guardPage, 'Hand over or swap').click();
  await guardPage.getByRole('radio', { name: 'Swap' }).click();
  await getButton(guardPage, 'Ask Jonas Brandt').click();
  await expect(getText(guardPage, /^Waiting for Jonas Brandt/)).toBeVisible();

  const colleaguePage = await openApp(colleague);
  await getText(colleaguePage, /^Amira Haddad asks to swap/).click();
  await colleaguePage.getByRole('radio', { name: /20 May/ }).click();
  await getButton(colleaguePage, 'Agree to swap').click();
  await expect(getText(colleaguePage, /^Waiting for a manager/)).toBeVisible();

  const managerPage = await openApp(manager, { path: '/manage/review' });
  await getText(managerPage, 'Amira Haddad swaps with Jonas Brandt').click();
  await getButton(managerPage, 'Approve').click();

  await expect(getText(managerPage, /^Covered\./)).toBeVisible();
  expect((await guard.call('getOwnShift', { id: returnShift.id })).state).toBe('assigned');
  expect((await colleague.call('getOwnShift', { id: shift.id })).state).toBe('confirmed');
});

test('lets a colleague accept a hand-over', async ({ company, openApp }) => {
  const { colleague } = await addExchange(company, await company.addShift());
  const page = await openApp(colleague);

  await getText(page, /^Amira Haddad asks/).click();
  await getButton(page, 'Take this shift').click();

  await expect(getText(page, /^Waiting for a manager/)).toBeVisible();
});

test('keeps a guard whose sick call was taken back behind an open screen', async ({
  company,
  openApp,
}) => {
  await company.addUser();
  const { id } = await company.addShift();
  await company.guard.call('reportAbsence', { id, reason: 'Fever' });
  const page = await openApp(company.manager, { path: `/manage/cover/${id}` });
  await interceptRequests(page, '**/release', async (route) => {
    await company.guard.call('retractAbsence', { id });
    await route.continue();
  });

  await getButton(page, 'Release and offer to all').click();

  await expect(getText(page, 'Not released: this guard can work after all.')).toBeVisible();
});

test('narrows the candidates by a search', async ({ company, openApp }) => {
  await company.addUser();
  await company.addUser({ fullName: 'Lena Vogt' });
  const { id } = await company.addShift();
  const page = await openApp(company.manager, { path: `/manage/cover/${id}` });

  await fillFields(page, { 'Search candidates': 'vogt' });

  await expect(getButton(page, /^Assign /)).toHaveCount(1);
  await expect(getButton(page, 'Assign Lena Vogt')).toBeVisible();
});

test('lets a guard take back a sick call', async ({ company, openApp }) => {
  const { id } = await company.addShift();
  await company.guard.call('reportAbsence', { id, reason: 'Fever' });
  const page = await openApp(company.guard, { path: `/shift/${id}` });

  await getButton(page, 'I can work after all').click();

  await expect(getButton(page, "Can't work")).toBeVisible();
  expect(await company.manager.call('listAbsences')).toEqual([]);
});

test('shows the answers to a call-out as they come, and ends it', async ({ company, openApp }) => {
  const colleague = await company.addUser();
  await setReadyForDuty([company.guard, colleague]);
  const managerPage = await openApp(company.manager);

  await getButton(managerPage, 'Call-out').click();
  await selectOption(managerPage, 'Site', 'Harbour Gate');
  await fillFields(managerPage, { 'People needed': '2', Until: '13:00' });
  await getButton(managerPage, 'Send call-out').click();
  await expect(getText(managerPage, 'Open. 0 of 2 coming, 2 called.')).toBeVisible();

  const guardPage = await openApp(company.guard);
  await getText(guardPage, 'Can you come now?').click();
  await guardPage.getByRole('radio', { name: '15 min' }).click();
  await getButton(guardPage, 'Coming').click();
  await expect(getText(guardPage, 'The shift is yours, and confirmed.')).toBeVisible();
  await expect(getButton(guardPage, /^Directions/)).toBeVisible();
  await expect(getText(managerPage, 'Coming in 15 min, at about 09:15')).toBeVisible();

  const colleaguePage = await openApp(colleague);
  await getText(colleaguePage, 'Can you come now?').click();
  await getButton(colleaguePage, 'Not coming').click();
  await expect(getText(managerPage, 'Declined')).toBeVisible();

  await getButton(managerPage, 'End call-out now').click();
  await getButton(managerPage.getByRole('dialog'), 'End call-out now').click();
  await expect(getText(managerPage, /^Ended\./)).toBeVisible();
});

test('shows a call-out within ten seconds when its push does not arrive', async ({
  company,
  openApp,
}) => {
  await setReadyForDuty([company.guard]);
  const page = await openApp(company.guard);
  await company.manager.call('startCallOut', buildCallOut(company));

  await page.clock.fastForward('00:10');

  await expect(getText(page, 'Can you come now?')).toBeVisible();
});

test('offers no replacement for a shift that is over', async ({ company, openApp }) => {
  const { id } = await company.addShift(buildPeriod('2027-05-09', '10:00', '18:00'));

  const page = await openApp(company.manager, { path: `/manage/cover/${id}` });

  await expect(getText(page, 'This shift is over')).toBeVisible();
});
