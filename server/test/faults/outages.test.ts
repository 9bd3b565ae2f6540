import { describe } from 'vitest';

import { addDocument, buildPdfOfSize } from '../support/documents';

import { it } from './support/fixtures';
import { buildFuturePeriod } from './support/future-period';

const ONE_MINUTE = { timeout: 60_000 };
const PDF = buildPdfOfSize(500_000);

/** Saves, confirms and uploads until the server stops answering, and records what it acknowledged. */
function startWriting({ guard, addShift }) {
  const acknowledged = { shiftIds: [], confirmedIds: [], documentIds: [] };
  let shiftCount = 0;

  async function saveShift() {
    const { id } = await addShift(buildFuturePeriod(shiftCount++));
    acknowledged.shiftIds.push(id);
    return id;
  }
  async function confirmShift() {
    const id = await saveShift();
    await guard.call('confirmShift', { id });
    acknowledged.confirmedIds.push(id);
  }
  async function uploadDocument() {
    acknowledged.documentIds.push((await addDocument(guard, { fileContent: PDF })).id);
  }

  const loops = [saveShift, confirmShift, uploadDocument, uploadDocument].map(async (write) => {
    for (;;) await write();
  });
  return { acknowledged, stopped: Promise.allSettled(loops) };
}

// Concurrent, because these wait for the server's real timeouts.
describe.concurrent('an outage', () => {
  it('of the server, by SIGKILL, loses no acknowledged write, file or push', async ({
    startServer,
    createCompany,
    postgres,
    pushService,
    expect,
  }) => {
    const server = await startServer();
    const company = await createCompany(server);
    pushService.proxy.stall();
    const { acknowledged, stopped } = startWriting(company);
    await expect.poll(pushService.proxy.hasStalledBytes).toBe(true);
    await expect.poll(() => Object.values(acknowledged).every((ids) => ids.length >= 5)).toBe(true);

    await server.kill('SIGKILL');
    await stopped;
    pushService.proxy.disconnect();
    pushService.proxy.restore();
    const guard = (await startServer()).connectAs(company.guard);

    const listIds = async (source: string) =>
      (await postgres.query(`select id from ${source}`)).map(({ id }) => id);
    const { shiftIds, confirmedIds, documentIds } = acknowledged;
    await expect
      .poll(pushService.listShiftIds, ONE_MINUTE)
      .toEqual(expect.arrayContaining(shiftIds));
    expect(await listIds('shifts')).toEqual(expect.arrayContaining(shiftIds));
    expect(await listIds(`shifts where state = 'confirmed'`)).toEqual(
      expect.arrayContaining(confirmedIds),
    );
    expect(await listIds('documents')).toEqual(expect.arrayContaining(documentIds));
    for (const id of await listIds('documents')) {
      expect(PDF.equals(await guard.call('downloadDocumentFile', { id }))).toBe(true);
    }
  });

  it.for(['disconnect', 'stall'])(
    'of the database (%s) gives 503, and ends without a restart or a sign-out',
    async (fault, { startServer, createCompany, postgres, pushService, expect }) => {
      const { guard, addShift } = await createCompany(await startServer());
      const getStatuses = () =>
        Promise.all(
          ['getHealth', 'getProfile', 'requestDeletion', 'refreshSession'].map(
            async (name) => (await guard.request(name)).status,
          ),
        );

      postgres.proxy[fault]();
      expect(await getStatuses()).toEqual([503, 503, 503, 503]);
      postgres.proxy.restore();

      await expect.poll(getStatuses).toEqual([200, 200, 200, 200]);
      const { id } = await addShift(buildFuturePeriod());
      await expect.poll(pushService.listShiftIds).toEqual([id]);
    },
  );

  it('of the database during a job leaves the worker running', async ({
    startServer,
    createCompany,
    postgres,
    pushService,
    expect,
  }) => {
    const server = await startServer();
    const { addShift } = await createCompany(server);
    pushService.proxy.stall();
    await addShift(buildFuturePeriod(0));
    await expect.poll(pushService.proxy.hasStalledBytes).toBe(true);

    postgres.proxy.disconnect();
    pushService.proxy.restore();
    await expect
      .poll(() => server.logEntries.map(({ msg }) => msg))
      .toContain('Job worker cannot start');
    postgres.proxy.restore();

    const { id } = await addShift(buildFuturePeriod(1));
    await expect.poll(pushService.listShiftIds).toContain(id);
  });

  it.for(['disconnect', 'stall'])(
    'of the push service (%s) delays the push and not the save',
    async (fault, { startServer, createCompany, pushService, expect }) => {
      const server = await startServer();
      const { addShift } = await createCompany(server);
      pushService.proxy[fault]();

      const { id } = await addShift(buildFuturePeriod());
      await expect
        .poll(() => server.logEntries.map(({ msg }) => msg), ONE_MINUTE)
        .toContain('Push failed');
      pushService.proxy.disconnect();
      pushService.proxy.restore();

      await expect.poll(pushService.listShiftIds, ONE_MINUTE).toEqual([id]);
    },
  );
});
