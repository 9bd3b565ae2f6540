import { expect, it } from 'vitest';

import { createSignedInAccount, PASSWORD } from '../support/accounts';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

it('rejects an email that is taken, in any case', async () => {
  const { manager, guard } = await createTestCompany(server);

  const response = await manager.request('createUser', {
    email: guard.email.toUpperCase(),
    fullName: 'Lena',
  });

  expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
});

it.each([
  ['MULLER', ['Jörg Müller']],
  ['g-77', ['Jörg Müller']],
  ['%', []],
])('searches for "%s"', async (search, expectedNames) => {
  const { manager, addUser } = await createTestCompany(server);
  await addUser({ fullName: 'Jörg Müller', guardId: 'G-77' });

  expect((await manager.call('listUsers', { search })).map(({ fullName }) => fullName)).toEqual(
    expectedNames,
  );
});

it('ends sessions on disabling, and does not restore them on re-enabling', async () => {
  const { manager, guard } = await createTestCompany(server);

  for (const active of [false, true]) {
    await manager.call('updateUser', { id: guard.id, active });
    expect((await guard.request('getProfile')).status).toBe(401);
  }
});

it("lists a disabled guard's future shifts for the manager", async () => {
  const { manager, guard, addShift } = await createTestCompany(server);
  const { id } = await addShift();
  await manager.call('updateUser', { id: guard.id, active: false });

  const shifts = await manager.call('listManagedShifts', {
    from: server.clock.now().toISOString(),
    userId: guard.id,
  });

  expect(shifts).toMatchObject([{ id, user: { active: false } }]);
});

it('keeps one manager when two disable each other at once', async () => {
  const { manager, addUser } = await createTestCompany(server);
  const deputy = await addUser({ role: 'manager' });

  const responses = await Promise.all([
    manager.request('updateUser', { id: deputy.id, active: false }),
    deputy.request('updateUser', { id: manager.id, active: false }),
  ]);

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

it('refuses to promote a guard with future shifts', async () => {
  const { manager, guard, addShift } = await createTestCompany(server);
  await addShift();

  expect((await manager.request('updateUser', { id: guard.id, role: 'manager' })).body.code).toBe(
    'user_has_shifts',
  );
});

it('never both promotes a guard and assigns them a shift', async () => {
  const { manager, addUser, buildShift } = await createTestCompany(server);

  for (let round = 0; round < 10; round++) {
    const { id } = await addUser();
    const responses = await Promise.all([
      manager.request('createShift', buildShift({ userId: id })),
      manager.request('updateUser', { id, role: 'manager' }),
    ]);

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  }
});

it('replaces sessions with a temporary password on reset', async () => {
  const { manager, guard } = await createTestCompany(server);

  const { temporaryPassword: password } = await manager.call('resetPassword', { id: guard.id });

  expect((await guard.request('getProfile')).status).toBe(401);
  expect((await server.anonymous.request('signIn', { email: guard.email, password })).status).toBe(
    200,
  );
});

it('refuses to demote the last manager', async () => {
  const { manager } = await createTestCompany(server);

  expect(
    (await manager.request('updateUser', { id: manager.id, role: 'employee' })).body.code,
  ).toBe('last_manager');
});

it('makes a promoted guard with mailed codes enrol an authenticator', async () => {
  const { id, manager, signIn } = await createSignedInAccount(server, 'email');

  await manager.call('updateUser', { id, role: 'manager' });

  expect((await signIn(PASSWORD)).body).toMatchObject({ step: 'enrol', methods: ['totp'] });
});
