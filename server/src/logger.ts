import pino from 'pino';

import { scrubError } from './scrub-error';

export type Logger = pino.Logger;

/** Pass an error under the key `error`, which drops its attached values and scrubs its message. */
export function createLogger(level: pino.Level, destination?: pino.DestinationStream): Logger {
  return pino({ level, base: undefined, serializers: { error: scrubError } }, destination);
}
