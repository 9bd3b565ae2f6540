import { expect, inject, it, onTestFinished } from 'vitest';

import { getTrafficLight } from '@scheduling/domain/credentials/expiry';
import { getToday } from '@scheduling/domain/time/calendar';

import { startTestServer } from '../../server/test/support/start-test-server';
import { createTestCompany } from '../../server/test/support/test-company';
import { seedDemoCompany } from '../demo/seed';

async function startEmptyServer() {
  const server = await startTestServer({ templateName: inject('templateName') });
  onTestFinished(() => server.stop());
  return server;
}

// One case per weekday. Friday to Sunday lie at a clock change.
it.each([
  ['2027-05-10T00:00+14:00', 'Pacific/Kiritimati'],
  ['2028-02-29T23:59-11:00', 'Pacific/Pago_Pago'],
  ['2027-12-29T12:00Z', 'UTC'],
  ['2027-09-30T18:00+05:45', 'Asia/Kathmandu'],
  ['2027-03-12T06:00-05:00', 'America/New_York'],
  ['2027-10-30T20:00+02:00', 'Europe/Berlin'],
  ['2027-03-28T03:00+02:00', 'Europe/Berlin'],
])('seeds shifts and documents in every state at %s in %s', async (instant, timeZone) => {
  const server = await startEmptyServer();
  server.clock.set(instant);
  const today = getToday(server.clock.now(), timeZone);

  await seedDemoCompany(server.services, timeZone);

  const shifts = await server.queryAsSystem(
    "select state::text from shifts union select 'draft' from drafts order by 1",
  );
  const documents = await server.queryAsSystem(
    'select review, expires_on as "expiresOn", 30 as "warnDays" from documents',
  );
  expect(shifts.map(({ state }) => state)).toEqual(['assigned', 'cancelled', 'confirmed', 'draft']);
  expect(new Set(documents.map(({ review }) => review))).toEqual(
    new Set(['pending', 'approved', 'rejected']),
  );
  expect(new Set(documents.map((document) => getTrafficLight(document, today)))).toEqual(
    new Set(['valid', 'expiring', 'expired']),
  );
});

it('leaves a database that holds a company alone', async () => {
  const server = await startEmptyServer();
  const { companyId } = await createTestCompany(server);

  await seedDemoCompany(server.services);

  expect(await server.queryAsSystem('select id from companies')).toEqual([{ id: companyId }]);
});
