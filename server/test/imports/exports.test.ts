import { describe, expect, it } from 'vitest';

import { listActions } from '../support/imports';
import { setUpServer } from '../support/set-up-server';
import { createEmail, createTestCompany } from '../support/test-company';

const server = await setUpServer();

const OCTOBER = { fromDate: '2027-10-01', untilDate: '2027-10-31' };
const KINDS = ['People', 'Sites', 'Shifts'];

/**
 * Has text that looks like formulas, a qualification that was withdrawn and recorded again, two
 * sites with one name, and a time that happens twice.
 */
async function createAwkwardCompany() {
  const company = await createTestCompany(server);
  const { manager, addUser, addSite, addShift } = company;
  const guard = await addUser({
    fullName: '=Zoë "Z" Ito',
    phone: '+49 40 1',
    guardId: '0012345678901234',
    address: 'Weg 1\nKiel',
  });
  const qualify = (name) =>
    manager.call('addQualification', { id: guard.id, name, grantedOn: '2026-02-03' });
  await qualify('Fire, level 2');
  await manager.call('withdrawQualification', { id: (await qualify('Dog handler')).id });
  await qualify('Dog handler');
  const site = await addSite({
    address: 'Pier 9',
    lng: -0.125,
    timeZone: 'Europe/London',
    requiredQualifications: ['Fire, level 2'],
  });
  await addShift({
    userId: guard.id,
    siteId: site.id,
    startAt: '2027-10-31T01:30Z',
    endAt: '2027-10-31T08:00Z',
    notes: '- keys\n- radio',
  });
  return { manager, guards: [company.guard, guard] };
}

const exportFiles = (manager, format) =>
  Promise.all(
    KINDS.map((kind) =>
      manager.call(`export${kind}`, { format, ...(kind === 'Shifts' && OCTOBER) }),
    ),
  );

async function importFiles(manager, files) {
  const reports = [];
  for (const [index, kind] of KINDS.entries())
    reports.push(await manager.call(`import${kind}`, { fileContent: files[index] }));
  return reports;
}

describe.each(['csv', 'xlsx'])('an export as %s', (format) => {
  it('changes nothing when it is imported again', async () => {
    const { manager } = await createAwkwardCompany();

    const reports = await importFiles(manager, await exportFiles(manager, format));

    expect(reports.flatMap(listActions)).toEqual(Array(7).fill('unchanged'));
  });

  it('recreates the same records in another company', async () => {
    const { manager, guards } = await createAwkwardCompany();
    const [files, expectedFiles] = await Promise.all([
      exportFiles(manager, format),
      exportFiles(manager, 'csv'),
    ]);
    for (const { id } of guards) await manager.call('updateUser', { id, email: createEmail() });
    const target = await createTestCompany(server);
    await target.manager.call('updateUser', { id: target.guard.id, active: false });

    await importFiles(target.manager, files);

    expect((await exportFiles(target.manager, 'csv')).map(String)).toEqual(
      expectedFiles.map(String),
    );
  });
});

it('gives templates that import without a question or a problem', async () => {
  const { manager } = await createTestCompany(server);
  const templates = await Promise.all(
    KINDS.map((kind) => manager.call('downloadImportTemplate', { kind: kind.toLowerCase() })),
  );

  const reports = await importFiles(manager, templates);

  expect(reports.flatMap(listActions)).toEqual(['new', 'new', 'new']);
});
