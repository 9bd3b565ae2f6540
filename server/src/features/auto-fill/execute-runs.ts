import { setTimeout as sleep } from 'node:timers/promises';

import { type Selectable, sql, type Updateable } from 'kysely';

import type { AutoFillRuns } from '../../db/schema.generated';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Services } from '../../operation';

import { loadProblem } from './load-problem';
import { PERCENT_INDEX, STOP_INDEX } from './search-task';

const HEARTBEAT_INTERVAL_MS = 250;
const RETRY_DELAY_SECONDS = 1;

/** One search at a time per server, so that searches never hold every job slot that pushes need. */
const searchingServers = new WeakSet<Services>();

/** Executes the oldest queued run. Each run enqueues one job, so a busy server defers its job. */
export async function executeAutoFillRuns(services: Services): Promise<void> {
  if (searchingServers.has(services)) {
    await services.database.runAsSystem(services.clock.now(), (db) =>
      enqueueJob(db, 'executeAutoFillRuns', RETRY_DELAY_SECONDS),
    );
    return;
  }
  searchingServers.add(services);
  try {
    const run = await claimRun(services);
    if (run) await executeRun(services, run);
  } finally {
    searchingServers.delete(services);
  }
}

function claimRun({ database, clock }: Services) {
  return database.runAsSystem(clock.now(), async (db) => {
    const updateRuns = db.updateTable('autoFillRuns');
    // Its server was killed.
    await updateRuns
      .set({ state: 'failed' })
      .where('state', '=', 'running')
      .where('heartbeatAt', '<', sql<string>`now() - interval '1 minute'`)
      .execute();
    const nextId = db
      .selectFrom('autoFillRuns')
      .select('id')
      .where('state', '=', 'queued')
      .orderBy('heartbeatAt')
      .limit(1)
      .forUpdate()
      .skipLocked();
    return updateRuns
      .set({ state: 'running', heartbeatAt: sql`now()` })
      .where('id', '=', nextId)
      .returningAll()
      .executeTakeFirst();
  });
}

/** Resolves to undefined once the run has been discarded. */
function updateRun({ database, clock }: Services, id: string, changes: Updateable<AutoFillRuns>) {
  return database.runAsSystem(clock.now(), (db) =>
    db
      .updateTable('autoFillRuns')
      .set({ ...changes, heartbeatAt: sql`now()` })
      .where('id', '=', id)
      .returning('isStopRequested')
      .executeTakeFirst(),
  );
}

async function executeRun(services: Services, run: Selectable<AutoFillRuns>): Promise<void> {
  const now = services.clock.now();
  const caller = {
    companyId: run.companyId,
    userId: run.startedBy,
    role: 'manager',
    sessionId: '',
  } as const;
  const signals = new Int32Array(new SharedArrayBuffer(2 * Int32Array.BYTES_PER_ELEMENT));
  try {
    const problem = await services.database.runAsSystem(now, (db) =>
      loadProblem({ db, now, caller, services }, run),
    );
    const search = services.threads.run('runAutoFillSearch', { problem, signals });
    let result;
    while (!(result = await Promise.race([search, sleep(HEARTBEAT_INTERVAL_MS, null)]))) {
      const current = await updateRun(services, run.id, {
        progress: Atomics.load(signals, PERCENT_INDEX) / 100,
      });
      if (!current || current.isStopRequested) Atomics.store(signals, STOP_INDEX, 1);
    }
    await updateRun(services, run.id, {
      state: 'finished',
      progress: 1,
      assignments: JSON.stringify(result.assignments),
      summary: JSON.stringify(result.summary),
    });
  } catch (error) {
    Atomics.store(signals, STOP_INDEX, 1);
    await updateRun(services, run.id, { state: 'failed' });
    throw error;
  }
}
