import { expect, it } from 'vitest';

import { toCsv } from '../support/imports';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

/** One manager records First aid and its renewal, and another imports `dates` for it. */
async function importDates(dates: string) {
  const { manager, guard, addUser } = await createTestCompany(server);
  for (const grantedOn of ['2025-01-20', '2026-01-20'])
    await manager.call('addQualification', { id: guard.id, name: 'First aid', grantedOn });
  const importer = await addUser({ role: 'manager' });

  await importer.call('importPeople', {
    fileContent: toCsv(
      'Email,Qualification,Granted on,Valid until,Withdrawn on',
      `${guard.email},First aid,${dates}`,
    ),
  });

  const qualifications = await manager.call('listQualifications', { id: guard.id });
  const [first, renewal] = ['2025-01-20', '2026-01-20'].map((date) =>
    qualifications.find(({ grantedOn }) => grantedOn === date),
  );
  return { manager, importer, first, renewal };
}

it('names the importing manager as the recorder of a corrected expiry date', async () => {
  const { importer, renewal } = await importDates('2026-01-20,2029-01-19,');

  expect(renewal).toMatchObject({ validUntil: '2029-01-19', recordedBy: importer.id });
});

it('keeps the recorder of a qualification that is only withdrawn', async () => {
  const { manager, renewal } = await importDates('2026-01-20,,2027-05-01');

  expect(renewal).toMatchObject({ withdrawnOn: '2027-05-01', recordedBy: manager.id });
});

it('withdraws the earlier grant together with its renewal', async () => {
  const { first } = await importDates('2026-01-20,,2027-05-01');

  expect(first.withdrawnOn).toBe('2027-05-01');
});

it('keeps a later grant when an earlier one is withdrawn', async () => {
  const { renewal } = await importDates('2025-01-20,,2025-06-01');

  expect(renewal.withdrawnOn).toBeNull();
});
