import { sql } from 'kysely';
import type pg from 'pg';

import type { Role } from '@scheduling/domain/api/users';

import type { Logger } from '../logger';

import { translateDatabaseError } from './errors';
import { migrate } from './migrate';
import { createPool } from './pool';
import { bindDb, type Db } from './transaction-driver';

/** Who a session token says is calling. */
export interface Caller {
  sessionId: string;
  userId: string;
  companyId: string;
  role: Role;
}

type Operation<Result> = (db: Db) => Promise<Result>;

export interface Database {
  /** One transaction under the caller's row-level security, once their session is checked. */
  runAsCaller<Result>(caller: Caller, now: Date, operation: Operation<Result>): Promise<Result>;
  /** A read-only `runAsCaller` that sends the session check and the first query together. */
  readAsCaller<Result>(caller: Caller, now: Date, operation: Operation<Result>): Promise<Result>;
  /** One transaction that sees every company, for sign-in, jobs and operator commands. */
  runAsSystem<Result>(now: Date, operation: Operation<Result>): Promise<Result>;
  jobPool: pg.Pool;
  close(): Promise<void>;
}

const POOL_SIZES = { caller: 10, system: 6, job: 3 };

// pg closes the connection when a query times out.
/** For statements that do no real work, where a timeout means that the connection hangs. */
const SHORT_QUERY_TIMEOUT_MS = 8_000;
/** Must outlast the largest planning operation. */
const LONG_QUERY_TIMEOUT_MS = 300_000;

/** Migrates the database and connects to it. */
export async function openDatabase(url: string, logger: Logger): Promise<Database> {
  await migrate(url, logger);

  const openPool = (max: number, queryTimeoutMs = LONG_QUERY_TIMEOUT_MS) =>
    createPool(
      {
        connectionString: url,
        max,
        query_timeout: queryTimeoutMs,
        // Releases the locks of a server that has disappeared without closing its connections.
        idle_in_transaction_session_timeout: LONG_QUERY_TIMEOUT_MS,
      },
      logger,
    );
  const callerPool = openPool(POOL_SIZES.caller);
  // Sign-in holds its connection while it hashes, and must not starve signed-in users.
  const systemPool = openPool(POOL_SIZES.system);
  const jobPool = openPool(POOL_SIZES.job, SHORT_QUERY_TIMEOUT_MS);

  return {
    runAsCaller: (caller, now, operation) =>
      runTransaction(callerPool, 'read write', async (db, client) => {
        await setCaller(client, caller, now);
        return operation(db);
      }),
    readAsCaller: (caller, now, operation) =>
      runTransaction(callerPool, 'read only', async (db, client) => {
        // A failed check aborts the transaction, so the queries behind it return nothing.
        const [, result] = await Promise.all([setCaller(client, caller, now), operation(db)]);
        return result;
      }),
    runAsSystem: (now, operation) =>
      runTransaction(systemPool, 'read write', async (db) => {
        await sql`select set_config('app.role', 'system', true),
          set_config('app.now', ${now.toISOString()}, true)`.execute(db);
        return operation(db);
      }),
    jobPool,
    async close() {
      await Promise.all([callerPool.end(), systemPool.end(), jobPool.end()]);
    },
  };
}

function setCaller(client: pg.ClientBase, caller: Caller, now: Date): Promise<unknown> {
  return client.query({
    name: 'set_caller',
    text: 'select set_caller($1, $2, $3, $4, $5)',
    values: [caller.sessionId, caller.userId, caller.companyId, caller.role, now.toISOString()],
  });
}

/** Sends the statements started in this turn of the event loop in one socket write. */
function coalesceWrites({ connection: { stream } }: pg.PoolClient): void {
  stream.cork();
  setImmediate(() => stream.uncork());
}

/** The client can be released at once: its next transaction is pipelined behind this COMMIT. */
function commitInBackground(client: pg.PoolClient): void {
  coalesceWrites(client);
  // A read-only COMMIT fails only on a lost connection, which the pool logs and discards.
  client.query('commit').catch(() => undefined);
}

async function runTransaction<Result>(
  pool: pg.Pool,
  accessMode: 'read only' | 'read write',
  operation: (db: Db, client: pg.ClientBase) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch((error: unknown) => {
    throw translateDatabaseError(error, { isConnected: false });
  });
  const { db, unbind } = bindDb(client);
  const beginQuery = { text: `begin ${accessMode}`, query_timeout: SHORT_QUERY_TIMEOUT_MS };
  try {
    coalesceWrites(client);
    const [, result] = await Promise.all([client.query(beginQuery), operation(db, client)]).finally(
      unbind,
    );
    if (accessMode === 'read only') commitInBackground(client);
    else await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    const [rollback] = await Promise.allSettled([client.query('rollback')]);
    const isConnected = rollback.status === 'fulfilled';
    client.release(!isConnected);
    throw translateDatabaseError(error, { isConnected });
  }
}

/**
 * Lifts row-level security for one step of a caller's transaction, such as notifying somebody else.
 * The step must restrict its own queries, and must not run concurrently with other queries on `db`.
 */
export async function withSystemAccess<Result>(
  db: Db,
  step: () => Promise<Result>,
): Promise<Result> {
  const setRole = (role = '') => sql`select set_config('app.role', ${role}, true)`.execute(db);
  const [{ rows }] = await Promise.all([
    sql<{ role: string }>`select caller_role() as role`.execute(db),
    setRole('system'),
  ]);
  // No `finally`: an error ends the transaction, and the setting with it.
  const result = await step();
  await setRole(rows[0]?.role);
  return result;
}
