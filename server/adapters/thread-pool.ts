import { Piscina } from 'piscina';

import type { ThreadPool } from '../src/ports';

// One for a search, and one so that an import need not wait for it.
const MAX_THREADS = 2;
const IDLE_TIMEOUT_MS = 60_000;

/** `entryUrl` names a module whose default export is that of `src/threads/tasks.ts`. */
export function createThreadPool(entryUrl: URL): ThreadPool {
  const pool = new Piscina({
    filename: entryUrl.href,
    minThreads: 0,
    maxThreads: MAX_THREADS,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  return { run: (name, input) => pool.run({ name, input }), close: () => pool.close() };
}
