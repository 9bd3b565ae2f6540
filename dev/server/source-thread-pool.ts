import { createThreadPool } from '@scheduling/server/adapters/thread-pool';
import type { ThreadPool } from '@scheduling/server/src/ports';

/** The real pool, running the TypeScript source in place of the built bundle. */
export function createSourceThreadPool(): ThreadPool {
  return createThreadPool(new URL('thread-entry.js', import.meta.url));
}
