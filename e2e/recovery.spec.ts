import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';

import { createSignedInAccount, PASSWORD } from '../server/test/support/accounts';
import { signInDirectly } from '../server/test/support/test-company';

import { test } from './support/fixtures';
import { fillFields, getButton, getField, getText, submitCredentials } from './support/screens';

test('a forgotten password is replaced with two codes', async ({ server, openApp }) => {
  const { email, getCode } = await createSignedInAccount(server);
  const page = await openApp(null);
  await getButton(page, 'Forgot password').click();
  await fillFields(page, { Email: email });
  await getButton(page, 'Mail me a code').click();
  await fillFields(page, { 'New password': 'harbour lights 7' });
  await fillFields(page, {
    'Code from the email': server.codeSender.getLatestCode(email),
    'Code from your authenticator app': getCode(),
  });

  await getButton(page, 'Change password').click();

  await expect(getText(page, 'Password changed. Sign in with the new one.')).toBeVisible();
  await submitCredentials(page, email, 'harbour lights 7');
  await expect(getField(page, '6-digit code')).toBeVisible();
});

test("a manager resets a second factor, which the person's history shows", async ({
  server,
  openApp,
}) => {
  const { id, manager, signIn } = await createSignedInAccount(server);
  const page = await openApp(manager, { path: `/manage/employee/${id}` });

  await getButton(page, 'Reset second factor').click();
  await getButton(page.getByRole('dialog'), 'Reset second factor').click();

  await expect(getText(page, /^Maria Keller · .*09:02$/)).toBeVisible();
  expect((await signIn(PASSWORD)).body.step).toBe('enrol');
});

test("a guard ends another device's session", async ({ server, company, openApp }) => {
  const otherSession = await signInDirectly(server, company.guard.id);
  const page = await openApp(company.guard, { path: '/profile' });
  await getText(page, 'Your devices').click();

  await getButton(page, 'End session').click();
  await getButton(page.getByRole('dialog'), 'End session').click();

  await expect(getButton(page, 'End session')).toHaveCount(0);
  expect((await otherSession.request('getProfile')).status).toBe(401);
});

test('the Dashboard offers a new sign-in before the 30 days end', async ({
  server,
  company,
  openApp,
}) => {
  server.clock.advance(27 * MILLISECONDS_PER_DAY);
  const page = await openApp(company.guard);
  await expect(getText(page, /^Your sign-in lasts until .*9 Jun/)).toBeVisible();

  await getButton(page, 'Sign in again').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(getField(page, 'Password')).toBeVisible();
});

test("a shift's history shows its move and its confirmation", async ({ company, openApp }) => {
  const { id } = await company.addShift();
  await company.manager.call('updateShift', { id, startAt: '2027-05-15T19:00+02:00' });
  await company.guard.call('confirmShift', { id });

  const page = await openApp(company.manager, { path: `/manage/shift/${id}` });

  await expect(getText(page, /^Shift (confirmed|moved|added)$/)).toHaveText([
    'Shift confirmed',
    'Shift moved',
    'Shift added',
  ]);
  await expect(getText(page, 'Start: Sat 15 May 18:00 → Sat 15 May 19:00')).toBeVisible();
});

test('a guard downloads their data', async ({ company, openApp }) => {
  const page = await openApp(company.guard, { path: '/profile' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download my data').click(),
  ]);

  expect(download.suggestedFilename()).toBe('my-data.zip');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*data\.json/s);
});

test('the API reference renders under the content security policy', async ({ openApp }) => {
  const page = await openApp(null, { path: '/api/docs' });

  await expect(page.getByText('Answer 200 once the database does.')).toBeVisible();
});
