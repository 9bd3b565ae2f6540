import { expect, it, vi } from 'vitest';

import { createSignedInAccount, PASSWORD } from '../support/accounts';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

const listLoggedValues = (values: string[]) =>
  values.filter((value) => JSON.stringify(server.logEntries).includes(value));

it('logs requests by route, without secrets or personal data', async () => {
  const { id, email, temporaryPassword, secret, token, enrolTicket, manager } =
    await createSignedInAccount(server);
  await manager.call('getUser', { id });
  await manager.call('listUsers', { search: 'Vogt' });

  expect(server.logEntries).toContainEqual(
    expect.objectContaining({ method: 'GET', route: '/api/admin/users/:id', status: 200 }),
  );
  expect(
    listLoggedValues([email, temporaryPassword, PASSWORD, secret, token, enrolTicket, 'Vogt']),
  ).toEqual([]);
});

it("logs a dependency's error without the address in its message", async () => {
  const { email, signIn } = await createSignedInAccount(server, 'email');
  vi.spyOn(server.codeSender, 'send').mockRejectedValue(new Error(`Unknown recipient ${email}`));

  await signIn(PASSWORD);

  expect(listLoggedValues(['Unknown recipient', email])).toEqual(['Unknown recipient']);
});
