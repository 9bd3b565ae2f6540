import { expect, it } from 'vitest';

import { createSignedInAccount, PASSWORD } from '../support/accounts';
import { setUpServer } from '../support/set-up-server';
import { createEmail, signInDirectly } from '../support/test-company';

const NEW_PASSWORD = 'harbour patrol 7';

const server = await setUpServer();

function changePassword(account, fields = {}) {
  return account.request('changePassword', {
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
    code: account.getCode(),
    ...fields,
  });
}

it('replaces the password', async () => {
  const account = await createSignedInAccount(server);

  await changePassword(account);

  expect((await account.signIn(PASSWORD)).status).toBe(401);
  expect((await account.signIn(NEW_PASSWORD)).status).toBe(200);
});

it('ends only the other sessions', async () => {
  const account = await createSignedInAccount(server);
  const otherSession = await signInDirectly(server, account.id);

  await changePassword(account);

  expect((await account.request('getProfile')).status).toBe(200);
  expect((await otherSession.request('getProfile')).status).toBe(401);
});

it.each([
  ['currentPassword', 'wrong'],
  ['newPassword', PASSWORD],
  ['newPassword', 'short 123'],
  ['newPassword', 'no digits here'],
  ['newPassword', '1234567890'],
])('rejects %s "%s" without using up the code', async (field, value) => {
  const account = await createSignedInAccount(server);

  expect(await changePassword(account, { [field]: value })).toMatchObject({
    status: 422,
    body: { fields: { [field]: expect.any(String) } },
  });
  expect((await changePassword(account)).status).toBe(204);
});

it('locks after five wrong codes', async () => {
  const account = await createSignedInAccount(server);
  await Promise.all(
    Array.from({ length: 5 }, () => changePassword(account, { code: account.getWrongCode() })),
  );

  expect((await changePassword(account)).body.code).toBe('sign_in_locked');
});

it('accepts a mailed code', async () => {
  const account = await createSignedInAccount(server, 'email');
  await account.call('sendPasswordChangeCode');

  expect((await changePassword(account)).status).toBe(204);
});

it("rejects a code mailed to the account's previous address", async () => {
  const account = await createSignedInAccount(server, 'email');
  await account.call('sendPasswordChangeCode');
  await account.manager.call('updateUser', { id: account.id, email: createEmail() });

  expect((await changePassword(account)).body.fields).toEqual({ code: 'Code invalid' });
});
