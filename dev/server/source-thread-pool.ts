import { createThreadPool } from '@scheduling/server/adapters/thread-pool';
import type { Logger } from '@scheduling/server/src/logger';
import type { ThreadPool } from '@scheduling/server/src/ports';

/** The real pool, running the TypeScript source in place of the built bundle. */
export function createSourceThreadPool(logger: Logger): ThreadPool {
  return createThreadPool(new URL('thread-entry.js', import.meta.url), logger);
}
