import { describe, expect, it, vi } from 'vitest';

import { MILLISECONDS_PER_MINUTE } from '@scheduling/domain/time/calendar';

import { createNewAccount, createSignedInAccount } from '../support/accounts';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const { request } = server.anonymous;

async function startSignIn(method: string) {
  const account = await createSignedInAccount(server, method);
  const ticket = await account.getTicket();
  return {
    ...account,
    verifyCode: (code: string) => request('verifyMfa', { ticket, code }),
    resendCode: () => request('resendSignInCode', { ticket }),
    readSecrets: async () =>
      (
        await server.queryAsSystem(
          'select encrypted_totp_secret as totp, mailed_code_hash as mailed from user_secrets where user_id = $1',
          [account.id],
        )
      )[0],
  };
}

describe('an authenticator code', () => {
  it.each([
    [-2, 401],
    [-1, 200],
    [0, 200],
    [1, 200],
    [2, 401],
  ])('with %i steps of drift gets %i', async (driftSteps, expectedStatus) => {
    const { verifyCode, getCode } = await startSignIn('totp');

    expect((await verifyCode(getCode(driftSteps))).status).toBe(expectedStatus);
  });

  it('may contain a space', async () => {
    const { verifyCode, getCode } = await startSignIn('totp');

    expect((await verifyCode(getCode().replace(/^.../, '$& '))).body.step).toBe('done');
  });

  it('works once, and its reuse does not count towards the lock', async () => {
    const { verifyCode, getCode } = await startSignIn('totp');

    const responses = await Promise.all(Array.from({ length: 8 }, () => verifyCode(getCode())));

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(Array(7).fill('code_reused'));
  });

  it('has its secret encrypted at rest', async () => {
    const { secret, readSecrets } = await startSignIn('totp');

    const { totp } = await readSecrets();

    expect(totp).not.toContain(secret);
    expect(server.keyring.decrypt(totp)).toBe(secret);
  });

  it('has no fallback to mail', async () => {
    const { resendCode } = await startSignIn('totp');

    expect((await resendCode()).body.code).toBe('codes_not_mailed');
  });
});

describe('a mailed code', () => {
  it.each([
    [-1, 200],
    [0, 401],
  ])('at 10 minutes + %i ms gets %i', async (offset, expectedStatus) => {
    const { verifyCode, getCode } = await startSignIn('email');
    server.clock.advance(10 * MILLISECONDS_PER_MINUTE + offset);

    expect((await verifyCode(getCode())).status).toBe(expectedStatus);
  });

  it('works once', async () => {
    const { verifyCode, getCode } = await startSignIn('email');
    await verifyCode(getCode());

    expect((await verifyCode(getCode())).body.message).toBe('Code invalid');
  });

  it('is stored hashed', async () => {
    const { id, getCode, readSecrets } = await startSignIn('email');

    expect((await readSecrets()).mailed).toBe(server.keyring.hash(`${id}:${getCode()}`));
  });

  it.each([
    [19_999, 429],
    [20_000, 204],
  ])('resent after %i ms gets %i', async (delay, expectedStatus) => {
    const { resendCode } = await startSignIn('email');
    server.clock.advance(delay);

    expect((await resendCode()).status).toBe(expectedStatus);
  });

  it('can be resent immediately after the mail server failed', async () => {
    const { resendCode } = await startSignIn('email');
    server.clock.advance(MILLISECONDS_PER_MINUTE);
    vi.spyOn(server.codeSender, 'send').mockRejectedValueOnce(new Error('Connection refused'));

    expect((await resendCode()).body.code).toBe('mail_unavailable');
    expect((await resendCode()).status).toBe(204);
  });

  it('cannot be enrolled by a manager', async () => {
    const { getTicket, temporaryPassword } = await createNewAccount(server, { role: 'manager' });
    const ticket = await getTicket(temporaryPassword);

    expect((await request('enrolMfa', { ticket, method: 'email' })).status).toBe(422);
  });
});

it('keeps a resent code valid when the earlier mail fails afterwards', async () => {
  const { resendCode, verifyCode, getCode } = await startSignIn('email');
  server.clock.advance(MILLISECONDS_PER_MINUTE);
  vi.spyOn(server.codeSender, 'send').mockImplementationOnce(async () => {
    server.clock.advance(MILLISECONDS_PER_MINUTE);
    await resendCode();
    throw new Error('Timeout');
  });

  await resendCode();

  expect((await verifyCode(getCode())).status).toBe(200);
});
