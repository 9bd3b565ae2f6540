import { setTimeout as sleep } from 'node:timers/promises';

const MAX_BUSY_MS = 4;
const PAUSE_MS = 2;

/**
 * Returns a function for a long loop to await. It pauses on a timer, because another request needs
 * several turns of the event loop, and `setImmediate` would give it only one.
 */
export function createEventLoopYielder(): () => Promise<void> {
  let busySince = performance.now();
  return async () => {
    if (performance.now() - busySince < MAX_BUSY_MS) return;
    await sleep(PAUSE_MS);
    busySince = performance.now();
  };
}
