import { expect, it, vi } from 'vitest';

import { MILLISECONDS_PER_MINUTE } from '@scheduling/domain/time/calendar';

import {
  createSignedInAccount,
  PASSWORD,
  startPasswordRecovery,
  TOTP_STEP_MS,
} from '../support/accounts';
import { setUpServer } from '../support/set-up-server';
import { createEmail } from '../support/test-company';

const server = await setUpServer();
const { request, call } = server.anonymous;

async function prepareRecovery() {
  const account = await createSignedInAccount(server);
  return { account, input: await startPasswordRecovery(server, account) };
}

it('replaces the password', async () => {
  const { account, input } = await prepareRecovery();

  await call('recoverPassword', input);

  expect((await account.signIn(PASSWORD)).status).toBe(401);
  expect((await account.signIn(input.newPassword)).body.step).toBe('verify');
});

it('ends every session', async () => {
  const { account, input } = await prepareRecovery();

  await call('recoverPassword', input);

  expect((await account.request('getProfile')).status).toBe(401);
});

it.each(['mailedCode', 'code'])('locks after five attempts with a wrong %s', async (field) => {
  const { account, input } = await prepareRecovery();

  for (let count = 0; count < 5; count++) {
    const { body } = await request('recoverPassword', {
      ...input,
      [field]: account.getWrongCode(),
    });
    expect(body.fields).toEqual({ [field]: 'Code invalid' });
  }

  expect((await request('recoverPassword', input)).status).toBe(429);
});

it('accepts a mailed code once', async () => {
  const { account, input } = await prepareRecovery();
  await call('recoverPassword', input);
  server.clock.advance(TOTP_STEP_MS);

  const { body } = await request('recoverPassword', { ...input, code: account.getCode() });

  expect(body.fields).toEqual({ mailedCode: 'Code invalid' });
});

it('refuses a mailed code after 10 minutes', async () => {
  const { account, input } = await prepareRecovery();
  server.clock.advance(10 * MILLISECONDS_PER_MINUTE);

  const { body } = await request('recoverPassword', { ...input, code: account.getCode() });

  expect(body.fields).toEqual({ mailedCode: 'Code invalid' });
});

it.each(['password123', 'Password2027!', '1q2w3e4r5t', 'qwertyuiop1', 'ｐａｓｓｗｏｒｄ123'])(
  'refuses the common password %s without using up the codes',
  async (newPassword) => {
    const { input } = await prepareRecovery();

    const { body } = await request('recoverPassword', { ...input, newPassword });

    expect(body.fields).toEqual({ newPassword: expect.stringContaining('too common') });
    expect((await request('recoverPassword', input)).status).toBe(204);
  },
);

it('refuses an account whose second factor is mailed codes', async () => {
  const { email, getTicket, getCode } = await createSignedInAccount(server, 'email');
  await getTicket();

  const input = { email, mailedCode: getCode(), code: getCode(), newPassword: `new ${PASSWORD}` };

  expect((await request('recoverPassword', input)).status).toBe(401);
});

it('answers 204 and mails nothing when the email cannot be recovered', async () => {
  const mailedCodeAccount = await createSignedInAccount(server, 'email');
  const { id, email: disabledEmail, manager } = await createSignedInAccount(server);
  await manager.call('updateUser', { id, active: false });
  const send = vi.spyOn(server.codeSender, 'send');

  for (const email of [createEmail(), mailedCodeAccount.email, disabledEmail]) {
    expect((await request('requestPasswordRecovery', { email })).status).toBe(204);
  }

  expect(send).not.toHaveBeenCalled();
});

it('answers 204 when the mail fails, so that the account is not revealed', async () => {
  const { email } = await createSignedInAccount(server);
  vi.spyOn(server.codeSender, 'send').mockRejectedValue(new Error('Connection refused'));

  expect((await request('requestPasswordRecovery', { email })).status).toBe(204);
  await expect
    .poll(() => server.logEntries.map(({ msg }) => msg))
    .toContain('Recovery code not mailed');
});
