import { expect, it } from 'vitest';

import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

const INSUFFICIENT_PRIVILEGE = '42501';

it('is forced on every table', async () => {
  const tables =
    await server.queryAsSystem(`select relname as name, relrowsecurity and relforcerowsecurity as forced
    from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'p')
      and relname not like 'kysely_migration%'`);

  expect(tables).toContainEqual({ name: 'shifts', forced: true });
  expect(tables.filter(({ forced }) => !forced)).toEqual([]);
});

it.each([
  "update users set guard_id = '7'",
  "update users set role = 'manager'",
  "update shifts set state = 'confirmed', start_at = start_at + interval '1 hour'",
  "update shifts set state = 'cancelled'",
  "insert into sites (company_id, name, address, lat, lng) values (caller_company_id(), 'a', 'b', 0, 0)",
])('refuses an employee: %s', async (statement) => {
  const { guard, addShift } = await createTestCompany(server);
  await addShift();

  await expect(server.queryAs(guard, statement)).rejects.toMatchObject({
    code: INSUFFICIENT_PRIVILEGE,
  });
});

it.each([
  'select id from users where id = $1',
  'select id from shifts where user_id = $1',
  "update users set phone = '1' where id = $1 returning id",
  'delete from shifts where user_id = $1 returning id',
])("matches no row for a colleague or another company's manager: %s", async (statement) => {
  const { manager, guard, addUser, addShift } = await createTestCompany(server);
  const { manager: foreignManager } = await createTestCompany(server);
  await addShift();

  expect(await server.queryAs(await addUser(), statement, [guard.id])).toEqual([]);
  expect(await server.queryAs(foreignManager, statement, [guard.id])).toEqual([]);
  expect(await server.queryAs(manager, statement, [guard.id])).toHaveLength(1);
});

it.each(['user_secrets', 'sessions', 'server_secrets'])(
  'hides %s from both roles',
  async (table) => {
    const { manager, guard } = await createTestCompany(server);

    expect(await server.queryAs(manager, `select from ${table}`)).toEqual([]);
    expect(await server.queryAs(guard, `select from ${table}`)).toEqual([]);
  },
);
