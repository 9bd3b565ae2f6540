import { expect, it } from 'vitest';

import { NEXT_CURSOR_HEADER } from '@scheduling/domain/api/paging';

import { addDocument, addQualification } from '../support/documents';
import { buildUpdate } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

async function createCompany() {
  const company = await createTestCompany(server);
  return {
    ...company,
    listHistory: (recordId: string) => company.manager.call('listHistory', { recordId }),
  };
}

it('records who moved and who confirmed a shift, and when', async () => {
  const { manager, guard, addShift, listHistory } = await createCompany();
  const { id } = await addShift();

  server.clock.set('2027-05-11T08:00:00Z');
  await manager.call('updateShift', { id, startAt: '2027-05-15T17:00Z' });
  server.clock.set('2027-05-12T09:00:00Z');
  await guard.call('confirmShift', { id });

  expect(await listHistory(id)).toMatchObject([
    {
      actorName: 'Amira Haddad',
      occurredAt: '2027-05-12T09:00:00+00:00',
      changes: [{ field: 'state', from: 'assigned', to: 'confirmed' }],
    },
    {
      actorName: 'Maria Keller',
      occurredAt: '2027-05-11T08:00:00+00:00',
      changes: [
        { field: 'startAt', from: '2027-05-15T16:00:00+00:00', to: '2027-05-15T17:00:00+00:00' },
      ],
    },
    { actorName: 'Maria Keller', action: 'created' },
  ]);
});

it('names both guards of a reassignment', async () => {
  const { manager, addShift, addUser, listHistory } = await createCompany();
  const { id } = await addShift();

  await manager.call('updateShift', { id, userId: (await addUser()).id });

  const [{ changes }] = await listHistory(id);
  expect(changes).toEqual([{ field: 'userId', from: 'Amira Haddad', to: 'Jonas Brandt' }]);
});

it("lists a person's details, qualifications and documents, without their shifts", async () => {
  const company = await createCompany();
  const { guard } = company;

  await guard.call('updateProfile', { phone: '+49 40 123456' });
  await addQualification(company);
  await guard.call('deleteDocument', { id: (await addDocument(guard)).id });
  await company.addShift();

  expect(await company.listHistory(guard.id)).toMatchObject([
    { recordType: 'documents', action: 'deleted' },
    { recordType: 'documents', action: 'created' },
    { recordType: 'qualifications', recordName: 'Guard licence' },
    { changes: [{ field: 'phone', from: null, to: '+49 40 123456' }] },
    { recordType: 'users', action: 'created' },
  ]);
});

it('records a changed setting, and nothing for a save without a change', async () => {
  const { manager, companyId, listHistory } = await createCompany();

  await manager.call('updateCompany', { warnDays: 45 });
  await manager.call('updateCompany', { warnDays: 45 });

  expect(await listHistory(companyId)).toMatchObject([
    { changes: [{ field: 'warnDays', from: '30', to: '45' }] },
    { action: 'created', actorName: null },
  ]);
});

it.each([
  ['resetPassword', 'password_reset'],
  ['resetSecondFactor', 'second_factor_reset'],
  ['unlockUser', 'unlocked'],
])('records %s without values', async (operationName, action) => {
  const { manager, guard, listHistory } = await createCompany();

  await manager.call(operationName, { id: guard.id });

  const [entry] = await listHistory(guard.id);
  expect(entry).toMatchObject({ action, actorName: 'Maria Keller', changes: [] });
});

it('rolls back with the change', async () => {
  const { site, listHistory } = await createCompany();

  const transaction = server.database.runAsSystem(server.clock.now(), async (db) => {
    await db.updateTable('sites').set({ name: 'Depot' }).where('id', '=', site.id).execute();
    const entries = await db
      .selectFrom('history')
      .select('id')
      .where('recordId', '=', site.id)
      .execute();
    throw new Error(`Rolled back with ${entries.length} entries`);
  });

  await expect(transaction).rejects.toThrow('Rolled back with 2 entries');
  expect(await listHistory(site.id)).toHaveLength(1);
});

it.each(['manager', 'guard'])('cannot be updated or deleted by a %s', async (role) => {
  const company = await createCompany();
  const expectedEntries = await company.listHistory(company.guard.id);

  await server.queryAs(company[role], `update history set changes = '{}'`);
  await server.queryAs(company[role], 'delete from history');

  expect(await company.listHistory(company.guard.id)).toEqual(expectedEntries);
});

it.each(['manager', 'guard'])('cannot be inserted by a %s', async (role) => {
  const company = await createCompany();
  const statement = `insert into history (company_id, record_type, record_id, action) values ($1, 'companies', $1, 'updated')`;

  await expect(server.queryAs(company[role], statement, [company.companyId])).rejects.toThrow(
    'row-level security',
  );
});

it('continues on the next page', async () => {
  const { manager, guard } = await createCompany();
  await manager.call('unlockUser', { id: guard.id });
  const input = { recordId: guard.id, limit: 1 };

  const { body, headers } = await manager.request('listHistory', input);
  const nextPage = await manager.call('listHistory', {
    ...input,
    cursor: headers.get(NEXT_CURSOR_HEADER),
  });

  expect([body, nextPage]).toMatchObject([[{ action: 'unlocked' }], [{ action: 'created' }]]);
});

it('gives each shift its own change when several are saved together', async () => {
  const { manager, addShift, addUser, listHistory } = await createCompany();
  const shifts = [];
  for (const notes of ['Gate 1', 'Gate 2', 'Gate 3'])
    shifts.push(await addShift({ userId: (await addUser()).id, notes }));

  await manager.call('changeRoster', {
    changes: shifts.map((shift) => buildUpdate(shift, { notes: `${shift.notes} is shut` })),
  });

  for (const { id, notes } of shifts) {
    const [{ changes }] = await listHistory(id);
    expect(changes).toEqual([{ field: 'notes', from: notes, to: `${notes} is shut` }]);
  }
});
