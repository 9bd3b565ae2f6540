import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { runErase } from '../../src/admin/account-commands';
import { runAutoFill } from '../support/auto-fill';
import { registerDevice } from '../support/devices';
import { addDocument, addQualification, listFileKeys, SAMPLE_PDF } from '../support/documents';
import { addNeed } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

function eraseUser({ email }) {
  const now = server.clock.now();
  return server.database.runAsSystem(now, (db) => runErase({ db, now }, { email }));
}

async function listMatchingTables(pattern: string) {
  const tableNames = [];
  for (const { tablename } of await server.queryAsSystem(
    `select tablename from pg_tables where schemaname = 'public'`,
  )) {
    const rows = await server.queryAsSystem(
      `select from ${tablename} record where record::text ~* $1`,
      [pattern],
    );
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

it("leaves the person's details in no table", async () => {
  const company = await createTestCompany(server);
  const { manager, addShift } = company;
  const person = await company.addUser({
    fullName: 'Zoltan Varga',
    email: 'zoltan@example.test',
    guardId: 'ZOLTAN-1',
  });
  await registerDevice(server, person, 'ExponentPushToken[zoltan]');
  await person.call('updateProfile', {
    phone: '+49 40 5550',
    address: 'Varga Lane 1',
    emergencyContact: 'Eva Varga',
  });
  await addQualification(company, { id: person.id });
  const document = await addDocument(person, { title: 'Contract Varga' });
  await manager.call('reviewDocument', {
    id: document.id,
    review: 'rejected',
    rejectReason: 'Sign it, Zoltan',
  });
  const { id } = await addShift({ userId: person.id, notes: 'Zoltan has the key' });
  await manager.call('updateShift', { id, userId: company.guard.id, notes: '' });
  await addShift({ userId: person.id, notes: 'Zoltan leaves early' });
  await server.queryAsSystem(
    `insert into drafts select id, company_id, user_id, site_id, start_at, end_at, notes
    from shifts where user_id = $1`,
    [person.id],
  );
  await person.call('requestDeletion');
  await server.anonymous.request('signIn', { email: person.email, password: 'wrong' });
  const pattern = 'zoltan|varga|40 5550';
  expect(await listMatchingTables(pattern)).toEqual(expect.arrayContaining(['users', 'history']));

  await eraseUser(person);

  expect(await listMatchingTables(pattern)).toEqual([]);
});

it('discards an auto-fill proposal that names the person', async () => {
  const company = await createTestCompany(server);
  const person = await company.addUser({ fullName: 'Ilka Szabo' });
  await addNeed(company);
  await runAutoFill(company);
  expect(await listMatchingTables('Ilka Szabo')).toContain('auto_fill_runs');

  await eraseUser(person);

  expect(await listMatchingTables('Ilka Szabo')).toEqual([]);
});

it("deletes the person's files, unfinished uploads included, and nobody else's", async () => {
  const { guard, addUser, companyId } = await createTestCompany(server);
  await addDocument(guard);
  await guard.call('uploadDocumentFile', { id: randomUUID(), fileContent: SAMPLE_PDF });
  const colleagueDocument = await addDocument(await addUser());

  await eraseUser(guard);

  await expect
    .poll(async () => (await listFileKeys(server)).filter((key) => key.includes(companyId)))
    .toEqual([expect.stringContaining(colleagueDocument.id)]);
});

it('keeps worked shifts and cancels future ones', async () => {
  const { manager, guard, addShift } = await createTestCompany(server);
  const period = { startAt: '2027-05-03T06:00:00+00:00', endAt: '2027-05-03T14:00:00+00:00' };
  const shifts = [await addShift(period), await addShift()];

  await eraseUser(guard);

  expect(
    await Promise.all(shifts.map(({ id }) => manager.call('getManagedShift', { id }))),
  ).toMatchObject([{ ...period, state: 'assigned' }, { state: 'cancelled' }]);
});

it('records the erasure in the history', async () => {
  const { manager, guard } = await createTestCompany(server);

  await eraseUser(guard);

  const [entry] = await manager.call('listHistory', { recordId: guard.id });
  expect(entry).toMatchObject({ action: 'erased', actorName: null });
});

it.each([
  ['updateUser', { active: true }],
  ['updateUser', { fullName: 'Amira Haddad' }],
  ['resetPassword', {}],
])('refuses %s %j afterwards', async (operationName, input) => {
  const { manager, guard } = await createTestCompany(server);

  await eraseUser(guard);

  expect((await manager.request(operationName, { id: guard.id, ...input })).status).toBe(404);
});

it("refuses a company's last manager", async () => {
  const { manager } = await createTestCompany(server);

  await expect(eraseUser(manager)).rejects.toMatchObject({ code: 'last_manager' });

  expect(await manager.call('getProfile')).toMatchObject({ fullName: 'Maria Keller' });
});
