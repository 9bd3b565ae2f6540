import { describe, expect, it } from 'vitest';

import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from '@scheduling/domain/time/calendar';

import {
  createEnrolledAccount,
  createNewAccount,
  createSignedInAccount,
  PASSWORD,
} from '../support/accounts';
import { createApiClient } from '../support/api-client';
import { setUpServer } from '../support/set-up-server';
import { createEmail } from '../support/test-company';

const server = await setUpServer();
const { request, call } = server.anonymous;

describe('the first sign-in', () => {
  it('ends with a working session', async () => {
    const account = await createSignedInAccount(server);

    expect(await account.call('getProfile')).toMatchObject({
      id: account.id,
      mfaMethod: 'totp',
      mustChangePassword: false,
    });
  });

  it('ignores case and surrounding spaces in the email', async () => {
    const { email, temporaryPassword: password } = await createNewAccount(server);

    expect((await call('signIn', { email: ` ${email.toUpperCase()} `, password })).step).toBe(
      'enrol',
    );
  });

  it.each([
    [-1, 200],
    [0, 401],
  ])('answers the temporary password at 7 days + %i ms with %i', async (offset, expectedStatus) => {
    const { signIn, temporaryPassword } = await createNewAccount(server);
    server.clock.advance(7 * MILLISECONDS_PER_DAY + offset);

    expect((await signIn(temporaryPassword)).status).toBe(expectedStatus);
  });

  it('resumes at enrolment when no code was verified', async () => {
    const { signIn, getTicket, temporaryPassword } = await createNewAccount(server);
    await call('enrolMfa', { ticket: await getTicket(temporaryPassword), method: 'totp' });

    expect((await signIn(temporaryPassword)).body.step).toBe('enrol');
  });

  it('resumes with a code and then the password after enrolment', async () => {
    const { signIn, getCode, temporaryPassword } = await createEnrolledAccount(server);

    const { step, ticket } = (await signIn(temporaryPassword)).body;

    expect(step).toBe('verify');
    expect((await call('verifyMfa', { ticket, code: getCode(1) })).step).toBe('password');
  });

  it('rejects the temporary password as the new one', async () => {
    const { passwordTicket: ticket, temporaryPassword: newPassword } =
      await createEnrolledAccount(server);

    expect(
      (await request('setFirstPassword', { ticket, newPassword })).body.fields.newPassword,
    ).toContain('differs');
  });

  it('says "Account disabled" only after the right password', async () => {
    const { id, manager, signIn, temporaryPassword } = await createNewAccount(server);
    await manager.call('updateUser', { id, active: false });

    expect((await signIn('wrong')).body.message).toBe('Wrong credentials');
    expect((await signIn(temporaryPassword)).body.message).toBe('Account disabled');
  });
});

describe('a ticket', () => {
  const setPassword = (ticket: string) =>
    request('setFirstPassword', { ticket, newPassword: `new ${PASSWORD}` });

  it.each([
    [-1, 200],
    [0, 401],
  ])('at 10 minutes + %i ms gets %i', async (offset, expectedStatus) => {
    const { passwordTicket } = await createEnrolledAccount(server);
    server.clock.advance(10 * MILLISECONDS_PER_MINUTE + offset);

    expect((await setPassword(passwordTicket)).status).toBe(expectedStatus);
  });

  it('does not skip the second factor', async () => {
    const { getTicket, temporaryPassword } = await createNewAccount(server);

    expect((await setPassword(await getTicket(temporaryPassword))).body.code).toBe(
      'ticket_invalid',
    );
  });

  it('is not a bearer token', async () => {
    const { passwordTicket } = await createEnrolledAccount(server);

    expect(
      (await createApiClient(server.origin, passwordTicket).request('getProfile')).status,
    ).toBe(401);
  });

  it('does not replace an enrolled factor', async () => {
    const { enrolTicket: ticket } = await createEnrolledAccount(server);

    expect((await request('enrolMfa', { ticket, method: 'totp' })).body.code).toBe(
      'ticket_invalid',
    );
  });

  it('sets the password only once', async () => {
    const { passwordTicket } = await createSignedInAccount(server);

    expect((await setPassword(passwordTicket)).body.code).toBe('ticket_invalid');
  });

  it.each([
    ['a password reset', 'resetPassword', {}],
    ['disabling', 'updateUser', { active: false }],
    ['an email change', 'updateUser', { email: createEmail() }],
  ])('is invalidated by %s', async (_event, operationName, changes) => {
    const { id, manager, passwordTicket } = await createEnrolledAccount(server);
    await manager.call(operationName, { id, ...changes });

    expect((await setPassword(passwordTicket)).body.code).toBe('ticket_invalid');
  });

  it('is refused for a disabled account even with the current secrets version', async () => {
    const { id, passwordTicket } = await createEnrolledAccount(server);
    await server.queryAsSystem('update users set active = false where id = $1', [id]);

    expect((await setPassword(passwordTicket)).body.code).toBe('ticket_invalid');
  });
});
