import { randomUUID } from 'node:crypto';

import pg from 'pg';
import { afterAll, expect, it } from 'vitest';

import { dropDatabase, ensureDatabase } from '@scheduling/dev/server/local-postgres';

import { migrate } from '../../src/db/migrate';
import { createLogger } from '../../src/logger';
import { startTestServer } from '../support/start-test-server';
import { signInDirectly } from '../support/test-company';

const [companyId, managerId, guardId, siteId] = Array.from({ length: 4 }, () => randomUUID());

/** Rows as the schema up to 0012 stored them. */
const OLD_ROWS = `
  set app.role = 'system';
  insert into companies (id, name, time_zone) values ('${companyId}', 'Hanse Security', 'Europe/Berlin');
  insert into users (id, company_id, email, role, full_name, duty_status_since, created_at) values
    ('${managerId}', '${companyId}', 'maria@example.test', 'manager', 'Maria Keller', now(), now()),
    ('${guardId}', '${companyId}', 'amira@example.test', 'employee', 'Amira Haddad', now(), now());
  insert into sites (id, company_id, name, address, lat, lng)
  values ('${siteId}', '${companyId}', 'Harbour Gate', 'Am Sandtorkai 1', 53.5, 10);
  insert into shifts (company_id, user_id, site_id, created_by, start_at, end_at, state) values
    ('${companyId}', '${guardId}', '${siteId}', '${managerId}', '2027-05-11 06:00Z', '2027-05-11 14:00Z', 'confirmed'),
    ('${companyId}', '${guardId}', '${siteId}', '${managerId}', '2027-05-12 06:00Z', '2027-05-12 12:30Z', 'assigned'),
    ('${companyId}', '${guardId}', '${siteId}', '${managerId}', '2027-05-13 06:00Z', '2027-05-13 14:00Z', 'cancelled');
  insert into absences (company_id, user_id, shift_id, reason, reported_at)
  select company_id, user_id, id, 'Flu', now() from shifts where state = 'assigned'`;

async function startUpgradedServer() {
  const templateName = `scheduling_test_upgrade_${process.pid}`;
  const url = await ensureDatabase(templateName);
  try {
    await migrate(url, createLogger('warn'), '0012-planning-indexes.sql');
    const client = new pg.Client(url);
    await client.connect();
    await client.query(OLD_ROWS).finally(() => client.end());
    return await startTestServer({ templateName });
  } finally {
    await dropDatabase(templateName);
  }
}

const server = await startUpgradedServer();
const manager = await signInDirectly(server, managerId);
afterAll(() => server.stop());

it('totals the hours of shifts that were stored before the upgrade', async () => {
  expect(await manager.call('getHoursTotal', { month: '2027-05' })).toMatchObject({
    shiftCount: 2,
    hours: 14.5,
  });
});

it('keeps an absence open that was reported before the upgrade', async () => {
  expect(await manager.call('listAbsences')).toMatchObject([{ userId: guardId, reason: 'Flu' }]);
});
