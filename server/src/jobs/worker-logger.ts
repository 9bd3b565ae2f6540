import { Logger as WorkerLogger } from 'graphile-worker';

import type { Logger } from '../logger';

/** The queue recovers from its own errors, and failed tasks are logged where they run. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error') logger.warn({ error: new Error(message) }, 'Job queue error');
  });
}
