import { setTimeout as sleep } from 'node:timers/promises';

import type { Runner } from 'graphile-worker';

import type { Logger } from '../logger';

const RESTART_DELAY_MS = 1_000;

/** Resolves when `runner` fails, stops itself, or `signal` aborts, once its jobs have finished. */
async function runUntilInterrupted(runner: Runner, signal: AbortSignal): Promise<void> {
  if (!signal.aborted) {
    await new Promise((resolve) => {
      runner.events.once('stop', resolve).once('worker:getJob:error', resolve);
      signal.onabort = resolve;
    });
  }
  // `stop` rejects if the runner is already stopping.
  await Promise.allSettled([runner.stop(), runner.promise]);
}

/**
 * Replaces the runner whenever it loses the database. Left alone, graphile-worker stops for good if
 * a job ends during the outage, and otherwise suspends LISTEN and cron for up to a minute after it.
 */
export function superviseRunner(startRunner: () => Promise<Runner>, logger: Logger) {
  const shutdown = new AbortController();
  const { signal } = shutdown;

  async function runUntilShutdown(): Promise<void> {
    while (!signal.aborted) {
      try {
        await runUntilInterrupted(await startRunner(), signal);
      } catch (error) {
        logger.warn({ error }, 'Job worker cannot start');
      }
      await Promise.allSettled([sleep(RESTART_DELAY_MS, undefined, { signal })]);
    }
  }

  const finished = runUntilShutdown();
  return {
    stop(): Promise<void> {
      shutdown.abort();
      return finished;
    },
  };
}
