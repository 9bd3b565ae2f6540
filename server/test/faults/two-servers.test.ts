import { readdir } from 'node:fs/promises';

import { DateTime } from 'luxon';
import { expect, onTestFinished } from 'vitest';

import { addDocument } from '../support/documents';
import { createEmail } from '../support/test-company';

import { it } from './support/fixtures';
import { buildFuturePeriod } from './support/future-period';
import { createDatabase } from './support/postgres';

const sendAlternately = (servers, count: number, send) =>
  Promise.all(Array.from({ length: count }, (_, index) => send(servers[index % 2])));

it('applies each migration once when both start on an empty database', async ({
  startServer,
  releaseDirectory,
}) => {
  const { url: DATABASE_URL, drop } = await createDatabase();
  onTestFinished(drop);

  const servers = await Promise.all([startServer({ DATABASE_URL }), startServer({ DATABASE_URL })]);

  const appliedNames = servers.map(({ logEntries }) =>
    logEntries.flatMap(({ migrationName }) => migrationName ?? []),
  );
  expect(appliedNames.sort()).toEqual([[], await readdir(`${releaseDirectory}/migrations`)]);
});

it('shares one lock-out counter', async ({ startServer }) => {
  const servers = await Promise.all([startServer(), startServer()]);
  const input = { email: createEmail(), password: 'wrong' };

  const responses = await sendAlternately(servers, 20, ({ anonymous }) =>
    anonymous.request('signIn', input),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([
    ...Array(5).fill(401),
    ...Array(15).fill(429),
  ]);
});

it('sends an expiry warning once', async ({
  startServer,
  createCompany,
  postgres,
  pushService,
}) => {
  const servers = await Promise.all([startServer(), startServer()]);
  // Warnings go out from 08:00, so the company is in the zone where it is noon now.
  const hoursAfterNoon = DateTime.utc().hour - 12;
  const timeZone = `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
  const { guard } = await createCompany(servers[0], { timeZone });
  await addDocument(guard, { expiresOn: DateTime.utc().plus({ days: 20 }).toISODate() });

  await postgres.query(
    `select graphile_worker.add_job('sendExpiryWarnings') from generate_series(1, 6)`,
  );

  await expect
    .poll(() => postgres.query('select from graphile_worker.jobs where run_at <= now()'))
    .toEqual([]);
  expect(pushService.listMessages()).toMatchObject([{ title: 'First aid expires soon' }]);
});

it('accepts one of 50 racing overlapping saves', async ({
  startServer,
  createCompany,
  postgres,
}) => {
  const servers = await Promise.all([startServer(), startServer()]);
  const { manager, buildShift } = await createCompany(servers[0]);
  const input = buildShift(buildFuturePeriod());

  const responses = await sendAlternately(servers, 50, (server) =>
    server.connectAs(manager).request('createShift', input),
  );

  const refusals = responses.filter(({ status }) => status !== 200);
  expect(refusals).toMatchObject(
    Array(49).fill({ status: 409, body: { message: 'Overlaps an existing shift' } }),
  );
  expect(await postgres.query('select from shifts')).toHaveLength(1);
});
