import { Piscina } from 'piscina';

import type { Logger } from '../src/logger';
import type { ThreadPool } from '../src/ports';

// One for a search, and one so that an import need not wait for it.
const MAX_THREADS = 2;
const IDLE_TIMEOUT_MS = 60_000;

/** `entryUrl` names a module whose default export is that of `src/threads/tasks.ts`. */
export function createThreadPool(entryUrl: URL, logger: Logger): ThreadPool {
  const pool = new Piscina({
    filename: entryUrl.href,
    minThreads: 0,
    maxThreads: MAX_THREADS,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  // Emitted when an idle worker fails. Without a listener, it would end the process.
  pool.on('error', (error: unknown) => logger.error({ error }, 'A worker thread failed'));
  return { run: (name, input) => pool.run({ name, input }), close: () => pool.close() };
}
