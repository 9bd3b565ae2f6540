import pg from 'pg';

import type { Logger } from '../logger';

/** Also bounds the wait for a free connection, so it is just below the app's request timeout. */
export const CONNECT_TIMEOUT_MS = 9_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

// The built-in owner role is never a superuser, so forced row-level security binds it even when
// DATABASE_URL names one. JIT compilation costs more than it saves on queries this short.
const SESSION_OPTIONS = '-c role=pg_database_owner -c timezone=UTC -c datestyle=ISO -c jit=off';

/** "2027-05-15 16:00:00+00" becomes "2027-05-15T16:00:00+00:00", as PostgreSQL writes it in JSON. */
function parseUtcTimestamp(value: string): string {
  return `${value.replace(' ', 'T')}:00`;
}

const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseUtcTimestamp);
// By default pg turns a date into local midnight.
typeParsers.setTypeParser(pg.types.builtins.DATE, (value) => value);

export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    ...config,
    options: SESSION_OPTIONS,
    types: typeParsers,
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Idle connections keep their prepared statements.
    idleTimeoutMillis: 0,
  });
  // Without these listeners a dropped connection would end the process.
  const logConnectionLoss = (error: Error) => {
    logger.warn({ error }, 'Database connection lost');
  };
  pool.on('error', logConnectionLoss);
  pool.on('connect', (client) => client.on('error', logConnectionLoss));
  return pool;
}
