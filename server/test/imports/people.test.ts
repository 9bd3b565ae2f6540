import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { listActions, toCsv } from '../support/imports';
import { setUpServer } from '../support/set-up-server';
import { createEmail, createTestCompany } from '../support/test-company';

const server = await setUpServer();

const HEADER = 'Name,Email,Guard ID,Qualification,Granted on,Valid until';
const buildFile = (email = createEmail()) =>
  toCsv(HEADER, `Lena Vogt,${email},00731,First aid,2026-01-20,2029-01-19`);
const findLena = (manager) => manager.call('listUsers', { search: 'Lena' });

it('stores nothing in a dry run', async () => {
  const { manager } = await createTestCompany(server);

  const report = await manager.call('importPeople', { dryRun: true, fileContent: buildFile() });

  expect(report).toMatchObject({ isSaved: false, slips: [], counts: { new: 1 } });
  expect(await findLena(manager)).toEqual([]);
});

it('creates a person with their qualification', async () => {
  const { manager } = await createTestCompany(server);

  await manager.call('importPeople', { fileContent: buildFile() });

  const [lena] = await findLena(manager);
  expect(lena).toMatchObject({ guardId: '00731', role: 'employee', mustChangePassword: true });
  expect(await manager.call('listQualifications', { id: lena.id })).toMatchObject([
    {
      name: 'First aid',
      grantedOn: '2026-01-20',
      validUntil: '2029-01-19',
      recordedBy: manager.id,
    },
  ]);
});

it('issues a temporary password that starts the first sign-in', async () => {
  const { manager } = await createTestCompany(server);

  const { slips } = await manager.call('importPeople', { fileContent: buildFile() });

  const credentials = { email: slips[0].email, password: slips[0].temporaryPassword };
  expect(await server.anonymous.call('signIn', credentials)).toMatchObject({ step: 'enrol' });
});

it('creates one account when the same file is saved twice at once', async () => {
  const { manager } = await createTestCompany(server);
  const input = { fileContent: buildFile() };

  const reports = await Promise.all([
    manager.call('importPeople', input),
    manager.call('importPeople', input),
  ]);

  expect(reports.flatMap(listActions).sort()).toEqual(['new', 'unchanged']);
  expect(reports.flatMap(({ slips }) => slips)).toHaveLength(1);
});

it('erases nothing for a missing column or an empty cell', async () => {
  const { manager, addUser } = await createTestCompany(server);
  const { id, email } = await addUser({ guardId: '0099', address: 'Elbchaussee 5' });

  await manager.call('importPeople', {
    fileContent: toCsv('Email,Guard ID,Phone', `${email},,040 555`),
  });

  expect(await manager.call('getUser', { id })).toMatchObject({
    guardId: '0099',
    address: 'Elbchaussee 5',
    phone: '040 555',
  });
});

it('saves no row when one has a problem, and names its row and column', async () => {
  const { manager } = await createTestCompany(server);
  const fileContent = toCsv('Name,Email', `Lena Vogt,${createEmail()}`, 'Omar Aziz,omar');

  const { status, body } = await manager.request('importPeople', { fileContent });

  expect(status).toBe(422);
  expect(body.message).toContain('Nothing was saved. Row 3, Email (B3): Enter an email address');
  expect(await findLena(manager)).toEqual([]);
});

it("reports an email that another company's account uses", async () => {
  const [{ manager }, { guard: foreignGuard }] = await Promise.all([
    createTestCompany(server),
    createTestCompany(server),
  ]);

  const { rows } = await manager.call('importPeople', {
    dryRun: true,
    fileContent: buildFile(foreignGuard.email),
  });

  expect(rows[0].problems).toEqual([
    { column: 'Email', cell: 'B2', message: 'Another account already uses this email address.' },
  ]);
});

describe('a save with a runId', () => {
  async function saveWithRun() {
    const company = await createTestCompany(server);
    const input = { runId: randomUUID(), fileContent: buildFile() };
    const { slips } = await company.manager.call('importPeople', input);
    return { ...company, input, slips };
  }

  it('is listed with its progress while it is under way', async () => {
    const { manager } = await createTestCompany(server);
    const runTask = server.threads.run;
    let runsMeanwhile;
    vi.spyOn(server.threads, 'run').mockImplementationOnce(async (name, input) => {
      runsMeanwhile = await manager.call('listImportRuns');
      return runTask(name, input);
    });

    await manager.call('importPeople', { runId: randomUUID(), fileContent: buildFile() });

    expect(runsMeanwhile).toMatchObject([{ kind: 'people', progress: 0, summary: null }]);
  });

  it('keeps its slips when the request is repeated', async () => {
    const { manager, input, slips } = await saveWithRun();

    await manager.call('importPeople', input);

    expect(await manager.call('listImportRuns')).toMatchObject([{ progress: 1, slips }]);
  });

  it('stores no password in clear text', async () => {
    const { input, slips } = await saveWithRun();

    const stored = JSON.stringify(await server.queryAsSystem('select * from import_runs'));

    expect(stored).toContain(input.runId);
    expect(stored).not.toContain(slips[0].temporaryPassword);
  });

  it('hides its slips from another manager of the company', async () => {
    const { addUser } = await saveWithRun();
    const otherManager = await addUser({ role: 'manager' });

    expect(await otherManager.call('listImportRuns')).toEqual([]);
  });

  it('gives no slips once it is deleted', async () => {
    const { manager, input } = await saveWithRun();

    await manager.call('deleteImportRun', { id: input.runId });

    expect(await manager.call('listImportRuns')).toEqual([]);
  });

  it('expires with its passwords', async () => {
    const { manager } = await saveWithRun();

    server.clock.set('2027-05-18T09:00:00+02:00');

    expect(await manager.call('listImportRuns')).toEqual([]);
  });

  it('leaves no run when it is refused', async () => {
    const { manager } = await createTestCompany(server);

    await manager.request('importPeople', { runId: randomUUID(), fileContent: buildFile('lena') });

    expect(await manager.call('listImportRuns')).toEqual([]);
  });
});
