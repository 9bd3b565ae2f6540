import { expect, it } from 'vitest';

import { MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';

import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

async function createOpenRequest() {
  const { guard, manager } = await createTestCompany(server);
  return { guard, manager, request: await guard.call('requestDeletion') };
}

it("shows the request's date in the profile", async () => {
  const { guard } = await createOpenRequest();

  expect(new Date((await guard.call('getProfile')).deletionRequestedAt)).toEqual(
    server.clock.now(),
  );
});

it('keeps one open request, with its first date', async () => {
  const { guard, manager, request } = await createOpenRequest();
  server.clock.advance(MILLISECONDS_PER_DAY);

  await guard.call('requestDeletion');

  expect(await manager.call('listDeletionRequests')).toMatchObject([
    { ...request, userName: 'Amira Haddad' },
  ]);
});

it('removes a completed request from the list and the profile', async () => {
  const { guard, manager, request } = await createOpenRequest();

  await manager.call('completeDeletionRequest', { id: request.id });

  expect(await manager.call('listDeletionRequests')).toEqual([]);
  expect((await guard.call('getProfile')).deletionRequestedAt).toBeNull();
});

it('opens a new request after a completed one', async () => {
  const { guard, manager, request } = await createOpenRequest();
  await manager.call('completeDeletionRequest', { id: request.id });

  expect((await guard.call('requestDeletion')).id).not.toBe(request.id);
});
