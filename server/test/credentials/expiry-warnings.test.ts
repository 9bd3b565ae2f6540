import { expect, it } from 'vitest';

import { addDays } from '@scheduling/domain/time/calendar';

import { sendExpiryWarnings } from '../../src/features/credentials/expiry-warnings';
import { registerDevice } from '../support/devices';
import { addDocument, addQualification } from '../support/documents';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const EXPIRY_DATE = '2027-06-30';
const FIVE_DAYS_BEFORE = '2027-06-25T10:00Z';

const server = await setUpServer();

// The server's own clock stays put, so that sessions last and its scheduled run finds nothing due.
const runJob = (instant: string) =>
  sendExpiryWarnings({ database: server.database, clock: { now: () => new Date(instant) } });

async function createGuardWithDevice(options = {}) {
  const company = await createTestCompany(server, options);
  const { listPushes } = await registerDevice(server, company.guard);

  /** Runs the job at `instant`, and returns the pushes that this run sent to the guard. */
  async function collectWarnings(instant = FIVE_DAYS_BEFORE) {
    const previousCount = (await listPushes()).length;
    await runJob(instant);
    return (await listPushes()).slice(previousCount);
  }
  const addCertificate = (fields = {}) =>
    addDocument(company.guard, { expiresOn: EXPIRY_DATE, ...fields });
  const addLicence = (validUntil = EXPIRY_DATE) => addQualification(company, { validUntil });
  return { ...company, listPushes, collectWarnings, addCertificate, addLicence };
}

it('warns about 30 June on 31 May, 23 June and 1 July', async () => {
  const { addCertificate, collectWarnings } = await createGuardWithDevice();
  await addCertificate();

  const warnings = [];
  for (let date = '2027-05-29'; date <= '2027-07-03'; date = addDays(date, 1)) {
    for (const { title, body } of await collectWarnings(`${date}T08:00+02:00`))
      warnings.push([date, title, body]);
  }

  expect(warnings).toEqual([
    ['2027-05-31', 'First aid expires soon', 'Expires in 30 days, on 30 Jun 2027'],
    ['2027-06-23', 'First aid expires soon', 'Expires in 7 days, on 30 Jun 2027'],
    ['2027-07-01', 'First aid has expired', 'Expired on 30 Jun 2027'],
  ]);
});

it.each([
  ['Pacific/Kiritimati', '+14:00'],
  ['Asia/Kathmandu', '+05:45'],
  ['Pacific/Pago_Pago', '-11:00'],
])("warns from 08:00 in the person's zone %s", async (timeZone, offset) => {
  const { guard, addCertificate, collectWarnings } = await createGuardWithDevice();
  await guard.call('updateProfile', { timeZone });
  await addCertificate();

  expect(await collectWarnings(`2027-05-31T07:59${offset}`)).toHaveLength(0);
  expect(await collectWarnings(`2027-05-31T08:00${offset}`)).toHaveLength(1);
});

it("uses the company's zone until the device reports one", async () => {
  const { addCertificate, collectWarnings } = await createGuardWithDevice({
    timeZone: 'Asia/Tokyo',
  });
  await addCertificate();

  expect(await collectWarnings('2027-05-31T07:59+09:00')).toHaveLength(0);
  expect(await collectWarnings('2027-05-31T08:00+09:00')).toHaveLength(1);
});

it('sends a warning that downtime delayed on the next day', async () => {
  const { addCertificate, collectWarnings } = await createGuardWithDevice();
  await addCertificate();
  await runJob('2027-06-22T10:00Z');

  expect(await collectWarnings('2027-06-24T10:00Z')).toMatchObject([
    { body: 'Expires in 6 days, on 30 Jun 2027' },
  ]);
});

it("warns from a qualification's longer warnDays", async () => {
  const company = await createGuardWithDevice();
  await addQualification(company, { validUntil: '2027-09-30', warnDays: 120 });

  expect(await company.collectWarnings('2027-06-01T10:00Z')).toEqual([]);
  expect(await company.collectWarnings('2027-06-02T10:00Z')).toMatchObject([
    { body: 'Expires in 120 days, on 30 Sep 2027' },
  ]);
});

it('sends only the latest stage that is due', async () => {
  const { addCertificate, collectWarnings } = await createGuardWithDevice();
  const { id } = await addCertificate();

  expect(await collectWarnings()).toMatchObject([{ data: { documentId: id } }]);
  expect(await collectWarnings('2027-06-26T10:00Z')).toEqual([]);
});

it('sends one warning from parallel runs', async () => {
  const { addCertificate, listPushes } = await createGuardWithDevice();
  await addCertificate();

  await Promise.all(Array.from({ length: 4 }, () => runJob(FIVE_DAYS_BEFORE)));

  expect(await listPushes()).toHaveLength(1);
});

it('warns once about each expiry date when a correction is undone', async () => {
  const { manager, addLicence, collectWarnings } = await createGuardWithDevice();
  const { id } = await addLicence();

  const warningCounts = [];
  for (const validUntil of [EXPIRY_DATE, '2027-06-29', EXPIRY_DATE]) {
    await manager.call('updateQualification', { id, validUntil });
    warningCounts.push((await collectWarnings()).length);
  }

  expect(warningCounts).toEqual([1, 1, 0]);
});

it('warns once each about a qualification and a document with the same id', async () => {
  const { addLicence, addCertificate, collectWarnings } = await createGuardWithDevice();
  const ids = [(await addCertificate()).id, (await addLicence()).id];
  await server.queryAsSystem('update qualifications set id = $1 where id = $2', ids);

  expect(await collectWarnings()).toHaveLength(2);
  expect(await collectWarnings()).toHaveLength(0);
});

it.each(
  Object.entries({
    async 'a disabled person'({ manager, guard, addCertificate }) {
      await addCertificate();
      await manager.call('updateUser', { id: guard.id, active: false });
    },
    async 'a rejected document'({ manager, addCertificate }) {
      const { id } = await addCertificate();
      await manager.call('reviewDocument', { id, review: 'rejected', rejectReason: 'Blurred' });
    },
    async 'a replaced document'({ manager, addCertificate }) {
      const { id } = await addCertificate({
        expiresOn: null,
        replacesId: (await addCertificate()).id,
      });
      await manager.call('reviewDocument', { id, review: 'approved' });
    },
    async 'a renewed qualification'({ addLicence }) {
      await addLicence();
      await addLicence('2029-06-30');
    },
    async 'a withdrawn qualification'({ manager, addLicence }) {
      await manager.call('withdrawQualification', { id: (await addLicence()).id });
    },
  }),
)('creates no warning for %s', async (_label, setUpCredential) => {
  const company = await createGuardWithDevice();
  await setUpCredential(company);

  await runJob(FIVE_DAYS_BEFORE);

  const query = 'select title from notifications where user_id = $1 and created_at = $2';
  expect(await server.queryAsSystem(query, [company.guard.id, FIVE_DAYS_BEFORE])).toEqual([]);
});
