import { expect, it } from 'vitest';

import { createSignedInAccount, PASSWORD } from '../support/accounts';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

async function createResetAccount() {
  const account = await createSignedInAccount(server);
  const earlierTicket = await account.getTicket();
  await account.manager.call('resetSecondFactor', { id: account.id });
  const verifyOldCode = (ticket: string) =>
    server.anonymous.request('verifyMfa', { ticket, code: account.getCode() });
  return { ...account, earlierTicket, verifyOldCode };
}

it('keeps the password and asks for a new enrolment', async () => {
  const { signIn } = await createResetAccount();

  expect((await signIn(PASSWORD)).body.step).toBe('enrol');
});

it('ends every session', async () => {
  const { request } = await createResetAccount();

  expect((await request('getProfile')).status).toBe(401);
});

it('invalidates a sign-in in progress', async () => {
  const { earlierTicket, verifyOldCode } = await createResetAccount();

  expect((await verifyOldCode(earlierTicket)).body.code).toBe('ticket_invalid');
});

it("refuses the old authenticator's codes", async () => {
  const { getTicket, verifyOldCode } = await createResetAccount();

  expect((await verifyOldCode(await getTicket())).body.code).toBe('code_invalid');
});
