import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { standardTimes } from '@scheduling/domain/rotations/presets';

import { addNeed, listMayEntries } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

/** The guard works `pattern` from Fri 14 to Mon 17 May. */
function buildInput({ site, guard }, pattern: string, fields = {}) {
  const crews = [{ pattern, offset: 0, userIds: [guard.id] }];
  return {
    siteId: site.id,
    fromDate: '2027-05-14',
    untilDate: '2027-05-17',
    times: standardTimes,
    crews,
    ...fields,
  };
}

it('stores nothing in a dry run', async () => {
  const company = await createTestCompany(server);

  const result = await company.manager.call(
    'applyRotation',
    buildInput(company, 'D-', { dryRun: true }),
  );

  expect(result).toMatchObject({ draftCount: 2, draftIds: [] });
  expect(await listMayEntries(company)).toEqual([]);
});

it('skips and reports a blocked shift', async () => {
  const company = await createTestCompany(server);
  await company.addShift();

  expect(await company.manager.call('applyRotation', buildInput(company, 'N'))).toMatchObject({
    draftCount: 3,
    skippedCount: 1,
    findings: [{ subject: 'Amira Haddad, Sat 15 May', code: 'shift_overlap', isBlocking: true }],
  });
});

it('warns about conflicts among its own shifts', async () => {
  const company = await createTestCompany(server);

  expect(await company.manager.call('applyRotation', buildInput(company, 'ND--'))).toMatchObject({
    draftCount: 2,
    warnedCount: 2,
  });
});

it('continues the cycle from cycleStartDate', async () => {
  const company = await createTestCompany(server);

  await company.manager.call(
    'applyRotation',
    buildInput(company, 'D---', { cycleStartDate: '2027-04-30' }),
  );

  expect(await listMayEntries(company)).toMatchObject([{ date: '2027-05-16' }]);
});

it('covers a 25-hour day with two shifts', async () => {
  const company = await createTestCompany(server);
  const { manager } = company;
  const dates = { fromDate: '2027-10-30', untilDate: '2027-10-30' };
  await addNeed(company, { ...dates, ...standardTimes.W });

  await manager.call('applyRotation', buildInput(company, 'W--', dates));

  expect(await manager.call('publishDrafts', dates)).toMatchObject({ shiftCount: 2 });
  expect((await manager.call('getBoardSummary', dates)).days).toMatchObject([
    { filledCount: 2, vacancyCount: 0 },
  ]);
});

it('rejects a pattern with a letter that has no times', async () => {
  const company = await createTestCompany(server);

  expect(await company.manager.request('applyRotation', buildInput(company, 'DX'))).toMatchObject({
    status: 422,
    body: { fields: { times: 'Give the times of X' } },
  });
});

it('rejects more shifts than one operation may create', async () => {
  const company = await createTestCompany(server);
  const crews = [
    { pattern: 'D', offset: 0, userIds: Array.from({ length: 500 }, () => randomUUID()) },
  ];

  const response = await company.manager.request(
    'applyRotation',
    buildInput(company, 'D', { crews, untilDate: '2028-05-14' }),
  );

  expect(response).toMatchObject({ status: 413, body: { code: 'too_many_shifts' } });
});

it("stores the company's own rotation", async () => {
  const { manager } = await createTestCompany(server);
  const rotation = {
    name: 'Earlies',
    crews: [{ pattern: 'EE-', offset: 1 }],
    times: { E: { startTime: '05:00', endTime: '13:00' } },
  };

  const { id } = await manager.call('createRotation', rotation);

  expect(await manager.call('listRotations')).toEqual([{ id, ...rotation }]);
});

it.each(['Earlies', 'Pitman'])('rejects a second rotation named %s', async (name) => {
  const { manager } = await createTestCompany(server);
  const rotation = { crews: [{ pattern: 'D-', offset: 0 }], times: standardTimes };
  await manager.call('createRotation', { ...rotation, name: 'Earlies' });

  const { body } = await manager.request('createRotation', { ...rotation, name });

  expect(body.fields).toEqual({ name: 'Another rotation has this name' });
});
