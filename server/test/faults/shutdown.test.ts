import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';

import { expect } from 'vitest';

import { SAMPLE_PDF } from '../support/documents';

import { it } from './support/fixtures';
import { buildFuturePeriod } from './support/future-period';

async function startShutdown({ kill, logEntries }) {
  const exitCode = kill('SIGTERM');
  await expect.poll(() => logEntries.map(({ msg }) => msg)).toContain('Shutting down');
  return { exitCode };
}

it('finishes a request under way on SIGTERM', async ({ startServer, createCompany, postgres }) => {
  const server = await startServer();
  const { guard } = await createCompany(server);
  const fileContent = new PassThrough();
  fileContent.write(SAMPLE_PDF.subarray(0, 100));
  const upload = guard.call('uploadDocumentFile', { id: randomUUID(), fileContent });
  await expect.poll(() => postgres.query('select from unattached_files')).not.toEqual([]);

  const { exitCode } = await startShutdown(server);
  fileContent.end(SAMPLE_PDF.subarray(100));

  expect(await upload).toMatchObject({ sizeBytes: SAMPLE_PDF.length });
  expect(await exitCode).toBe(0);
});

it('finishes a job under way on SIGTERM', async ({
  startServer,
  createCompany,
  postgres,
  pushService,
}) => {
  const server = await startServer();
  const { addShift } = await createCompany(server);
  pushService.proxy.stall();
  const { id } = await addShift(buildFuturePeriod());
  await expect.poll(pushService.proxy.hasStalledBytes).toBe(true);

  const { exitCode } = await startShutdown(server);
  pushService.proxy.restore();

  expect(await exitCode).toBe(0);
  expect(pushService.listShiftIds()).toEqual([id]);
  expect(await postgres.query('select from push_deliveries')).toEqual([]);
});

it('exits cleanly on SIGTERM while the database is down', async ({ startServer, postgres }) => {
  const server = await startServer();
  postgres.proxy.disconnect();

  expect(await server.kill('SIGTERM')).toBe(0);
});
