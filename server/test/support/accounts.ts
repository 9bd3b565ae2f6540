import { TOTP } from 'otpauth';

import { createApiClient } from './api-client';
import type { TestServer } from './start-test-server';
import { createEmail, createTestCompany } from './test-company';

export const PASSWORD = 'night watch 42';
export const TOTP_STEP_MS = 30_000;

function generateTotpCode(server: TestServer, secret: string, driftSteps = 0) {
  const timestamp = server.clock.now().getTime() + driftSteps * TOTP_STEP_MS;
  return new TOTP({ secret }).generate({ timestamp });
}

/** An account in a new company that has only its temporary password. */
export async function createNewAccount(server: TestServer, fields = {}) {
  const { manager } = await createTestCompany(server);
  const email = createEmail();
  const { user, temporaryPassword } = await manager.call('createUser', {
    email,
    fullName: 'Lena Vogt',
    ...fields,
  });
  const signIn = (password: string) => server.anonymous.request('signIn', { email, password });
  const getTicket = async (password = PASSWORD) =>
    (await server.anonymous.call('signIn', { email, password })).ticket;
  return { id: user.id, email, manager, temporaryPassword, signIn, getTicket };
}

/** A new account that has enrolled `method` and has yet to set its password. */
export async function createEnrolledAccount(server: TestServer, method = 'totp') {
  const account = await createNewAccount(server);
  const ticket = await account.getTicket(account.temporaryPassword);
  const { secret } = await server.anonymous.call('enrolMfa', { ticket, method });
  const getCode = (driftSteps = 0) =>
    secret
      ? generateTotpCode(server, secret, driftSteps)
      : server.codeSender.getLatestCode(account.email);
  const getWrongCode = () =>
    ['000000', '111111', '222222', '333333'].find(
      (code) => ![-1, 0, 1].map(getCode).includes(code),
    );
  const passwordStep = await server.anonymous.call('verifyMfa', { ticket, code: getCode() });
  return {
    ...account,
    secret,
    getCode,
    getWrongCode,
    enrolTicket: ticket,
    passwordTicket: passwordStep.ticket,
  };
}

/** An account that has completed its first sign-in. Advances the clock past the enrolment code. */
export async function createSignedInAccount(server: TestServer, method = 'totp') {
  const account = await createEnrolledAccount(server, method);
  server.clock.advance(4 * TOTP_STEP_MS);
  const { body, headers } = await server.anonymous.request('setFirstPassword', {
    ticket: account.passwordTicket,
    newPassword: PASSWORD,
  });
  return {
    ...account,
    ...createApiClient(server.origin, body.token),
    session: body,
    setCookie: headers.get('set-cookie'),
  };
}

/** Requests a recovery code, and returns a valid input for `recoverPassword`. */
export async function startPasswordRecovery(server: TestServer, { email, getCode }) {
  await server.anonymous.call('requestPasswordRecovery', { email });
  const mailedCode = server.codeSender.getLatestCode(email);
  return { email, mailedCode, code: getCode(), newPassword: `new ${PASSWORD}` };
}
