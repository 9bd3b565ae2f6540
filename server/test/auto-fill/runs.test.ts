import { expect, it, vi } from 'vitest';

import { STOP_INDEX } from '../../src/features/auto-fill/search-task';
import { runAutoFill, waitForRun } from '../support/auto-fill';
import { addNeed, MAY_DATES } from '../support/roster';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();

/** Starts a run whose search reaches the worker thread only after its stop signal is set. */
async function startBlockedRun() {
  const runTask = server.threads.run;
  vi.spyOn(server.threads, 'run').mockImplementationOnce(async (name, input) => {
    await vi.waitUntil(() => Atomics.load(input.signals, STOP_INDEX), { timeout: 20_000 });
    return runTask(name, input);
  });
  const company = await createTestCompany(server);
  const dates = { fromDate: '2027-05-29', untilDate: '2027-06-05' };
  await addNeed(company, dates);
  const { id } = await company.manager.call('startAutoFill', dates);
  await waitForRun(company.manager, 'running');

  async function stopRun() {
    await company.manager.call('stopAutoFill', { id });
    return waitForRun(company.manager, 'finished');
  }
  return { ...company, id, stopRun };
}

it('keeps a roster for both months of a run that is stopped early', async () => {
  const { manager, id, stopRun } = await startBlockedRun();

  await stopRun();

  expect(await manager.call('acceptAutoFill', { id })).toMatchObject({ draftCount: 2 });
});

it('refuses to accept a run under way', async () => {
  const { manager, id, stopRun } = await startBlockedRun();

  expect((await manager.request('acceptAutoFill', { id })).body.code).toBe('auto_fill_unfinished');
  await stopRun();
});

it('allows a company one run at a time', async () => {
  const { manager, stopRun } = await startBlockedRun();

  expect((await manager.request('startAutoFill', MAY_DATES)).body.code).toBe('auto_fill_exists');
  await stopRun();
});

it("stops a discarded search, and goes on to another company's run", async () => {
  const { manager, id } = await startBlockedRun();
  const { manager: otherManager } = await createTestCompany(server);
  await otherManager.call('startAutoFill', MAY_DATES);

  await manager.call('discardAutoFill', { id });

  expect(await waitForRun(otherManager, 'finished')).toMatchObject({ progress: 1 });
});

it.each([
  ['2 minutes', 'failed'],
  ['0 seconds', 'running'],
])("treats another server's run with a heartbeat %s ago as %s", async (age, state) => {
  const { companyId, manager } = await createTestCompany(server);
  await server.queryAsSystem(
    `insert into auto_fill_runs (company_id, started_by, from_date, until_date, seed, state, heartbeat_at)
     values ($1, $2, '2027-05-01', '2027-05-31', 1, 'running', now() - $3::interval)`,
    [companyId, manager.id, age],
  );

  await runAutoFill(await createTestCompany(server));

  expect(await manager.call('listAutoFillRuns')).toMatchObject([{ state }]);
});
