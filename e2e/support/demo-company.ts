import { readdirSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { demoAccounts } from '@scheduling/dev/demo/accounts';
import { seedDemoCompany } from '@scheduling/dev/demo/seed';

import { startTestServer, type TestServer } from '../../server/test/support/start-test-server';
import { signInDirectly } from '../../server/test/support/test-company';

import { test } from './fixtures';
import { waitUntilSettled } from './network';

async function findId(server: TestServer, query: string, values = []): Promise<string> {
  const [{ id }] = await server.queryAsSystem(`${query} limit 1`, values);
  return id;
}

export async function signInToDemo(server: TestServer, account: keyof typeof demoAccounts) {
  return signInDirectly(
    server,
    await findId(server, 'select id from users where email = $1', [demoAccounts[account].email]),
  );
}

export const demoTest = test.extend({
  // The demo company is seeded only into an empty database.
  server: async ({}, provide) => {
    const server = await startTestServer({ webDirectory: process.env.E2E_WEB_DIRECTORY });
    await seedDemoCompany(server.services, 'Europe/Berlin');
    await provide(server);
    await server.stop();
    expect(server.takeLoggedErrors()).toEqual([]);
  },
});

const ofDemoGuard = `user_id = (select id from users where email = '${demoAccounts.guard.email}')`;
const nextShift = `select id from shifts where ${ofDemoGuard} and state = 'assigned' order by start_at`;

/** By the path segment that precedes a route parameter. */
const recordQueries = {
  shift: nextShift,
  repeat: nextShift,
  history: nextShift,
  cover: 'select shift_id as id from absences',
  draft: 'select id from drafts',
  document: `select id from documents where ${ofDemoGuard} and review = 'pending'`,
  employee: `select user_id as id from qualifications where ${ofDemoGuard}`,
  qualification: `select id from qualifications where ${ofDemoGuard}`,
  site: 'select site_id as id from cover_needs order by id',
  need: 'select id from cover_needs order by site_id',
  offer: `select offer_id as id from offer_recipients where ${ofDemoGuard}`,
  'time-off': "select id from time_off where state = 'requested'",
};

/** One path for each route file of a role, so that a new screen is visited without being listed. */
export async function listDemoPaths(
  server: TestServer,
  role: 'employee' | 'manager',
): Promise<string[]> {
  const [vacancy] = await (await signInToDemo(server, 'manager')).call('listUrgentVacancies');
  const routeFiles = readdirSync(`app/src/app/(${role})`, { recursive: true }).filter(
    (file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'),
  );

  const paths = [];
  for (const file of routeFiles.sort()) {
    let path = `/${file.replace(/\(tabs\)\/|(index)?\.tsx$/g, '')}`;
    for (const [match, segment] of [...path.matchAll(/([\w-]+)\/\[\w+\]/g)]) {
      path = path.replace(
        match,
        `${segment}/${segment === 'vacancy' ? vacancy.id : await findId(server, recordQueries[segment])}`,
      );
    }
    paths.push(
      path.endsWith('/vacancies') ? `${path}?from=${vacancy.startAt}&to=${vacancy.endAt}` : path,
    );
  }
  return paths;
}

export async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await waitUntilSettled(page);
}
