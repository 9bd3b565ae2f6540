import { expect } from '@playwright/test';

import { createEmail } from '../server/test/support/test-company';

import { test } from './support/fixtures';
import {
  fillFields,
  getButton,
  getText,
  openTab,
  submitCode,
  submitCredentials,
} from './support/screens';

async function createAccount(company) {
  const { user, temporaryPassword } = await company.manager.call('createUser', {
    email: createEmail(),
    fullName: 'Noah Fischer',
  });
  return { ...user, temporaryPassword };
}

test('a wrong password says "Wrong credentials"', async ({ openApp }) => {
  const page = await openApp(null);

  await submitCredentials(page, createEmail(), 'not-the-password-1');

  await expect(getText(page, 'Wrong credentials')).toBeVisible();
});

test('a disabled account says "Account disabled"', async ({ company, openApp }) => {
  const { id, email, temporaryPassword } = await createAccount(company);
  await company.manager.call('updateUser', { id, active: false });
  const page = await openApp(null);

  await submitCredentials(page, email, temporaryPassword);

  await expect(getText(page, 'Account disabled')).toBeVisible();
});

test('a wrong code says "Code invalid"', async ({ company, openApp }) => {
  const { email, temporaryPassword } = await createAccount(company);
  const page = await openApp(null);
  await submitCredentials(page, email, temporaryPassword);
  await getButton(page, 'Use an authenticator app').click();

  await submitCode(page, '000000');

  await expect(getText(page, 'Code invalid')).toBeVisible();
});

test('a sign-in with mailed codes survives a reload', async ({ server, company, openApp }) => {
  const { email, temporaryPassword } = await createAccount(company);
  const page = await openApp(null);
  await submitCredentials(page, email, temporaryPassword);
  await getButton(page, 'Get codes by email').click();
  await expect(getText(page, `We mailed it to ${email}.`)).toBeVisible();
  await submitCode(page, server.codeSender.getLatestCode(email));
  await fillFields(page, { 'New password': 'night-watch-2027' });
  await getButton(page, 'Save and sign in').click();
  await expect(getText(page, 'No shifts today')).toBeVisible();

  await page.goto('/month');

  await expect(getText(page, 'No shifts this month')).toBeVisible();
});

test('a disabled user is signed out at the next request', async ({ company, openApp }) => {
  const page = await openApp(company.guard);
  await expect(getText(page, 'No shifts today')).toBeVisible();

  await company.manager.call('updateUser', { id: company.guard.id, active: false });
  await page.clock.fastForward('01:00');

  await expect(getText(page, 'Your session has ended. Sign in again.')).toBeVisible();
});

test("a guard is kept out of the manager's screens", async ({ company, openApp }) => {
  const page = await openApp(company.guard, { path: '/manage/employees' });

  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test("a new employee's temporary password is shown and works", async ({
  server,
  company,
  openApp,
}) => {
  const email = createEmail();
  const page = await openApp(company.manager);
  await openTab(page, 'Employees');
  await getButton(page, 'New employee').click();
  await fillFields(page, { Name: 'Noah Fischer', Email: email });

  await getButton(page, 'Create account').click();
  await getButton(page, 'Copy password').click();

  await expect(getButton(page, 'Copied')).toBeVisible();
  const password = await page.evaluate(() => navigator.clipboard.readText());
  expect(await server.anonymous.call('signIn', { email, password })).toMatchObject({
    step: 'enrol',
  });
});

test("a guard's duty status reaches the manager", async ({ company, openApp }) => {
  const guardPage = await openApp(company.guard);
  await guardPage.getByRole('radio', { name: 'Ready for Duty' }).click();
  await expect.poll(() => company.guard.call('getProfile')).toMatchObject({ dutyStatus: 'ready' });

  const managerPage = await openApp(company.manager, { path: '/manage/employees' });

  await expect(
    getButton(managerPage, /Amira Haddad.*Ready since 09:00.*Ready for Duty/),
  ).toBeVisible();
});
