import { readdir, readFile } from 'node:fs/promises';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Kysely, type Migration, Migrator, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import { createWorkerLogger } from '../jobs/worker-logger';
import type { Logger } from '../logger';
import { StartupError } from '../startup-error';

import { CONNECT_TIMEOUT_MS, createPool } from './pool';

const MIGRATIONS_DIRECTORY = new URL('migrations/', import.meta.url);

/** Brings the schema up to date, or up to `lastFileName`. Concurrent runs are serialised. */
export async function migrate(url: string, logger: Logger, lastFileName?: string): Promise<void> {
  const loginClient = await connectAsLoginRole(url);
  const pool = createPool({ connectionString: url, max: 2 }, logger);
  try {
    // Held until `loginClient` disconnects.
    await loginClient.query(`select pg_advisory_lock(hashtext('migrate'))`);
    await grantCreateToOwnerRole(loginClient);
    await migrateJobQueue({ pgPool: pool, logger: createWorkerLogger(logger) });
    await migrateSchema(pool, logger, lastFileName);
    await assertRowSecurity(pool);
  } finally {
    await Promise.all([pool.end(), loginClient.end()]);
  }
}

async function connectAsLoginRole(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new StartupError(`Cannot connect to PostgreSQL at DATABASE_URL: ${String(error)}`);
  }
}

async function grantCreateToOwnerRole(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ name: string }>(
    `select current_database() as name where pg_has_role('pg_database_owner', 'member')`,
  );
  if (!rows[0]) throw new StartupError('The user in DATABASE_URL must own the database.');
  await client.query(
    `grant create on database ${pg.escapeIdentifier(rows[0].name)} to pg_database_owner`,
  );
}

async function loadMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const script = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      async up(db) {
        // Without the system identity a data migration would silently match no rows.
        await sql`select set_config('app.role', 'system', true)`.execute(db);
        await sql.raw(script).execute(db);
      },
    };
  }
  return migrations;
}

async function migrateSchema(pool: pg.Pool, logger: Logger, lastFileName?: string): Promise<void> {
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({ db, provider: { getMigrations: loadMigrations } });
  const { error, results = [] } = await (lastFileName
    ? migrator.migrateTo(lastFileName)
    : migrator.migrateToLatest());
  if (error instanceof Error) throw new StartupError(`Migration failed: ${error.message}`);
  for (const { migrationName } of results) logger.info({ migrationName }, 'Migration applied');
}

async function assertRowSecurity(pool: pg.Pool): Promise<void> {
  const { rowCount } = await pool.query(`select where row_security_active('shifts')`);
  if (rowCount !== 1) {
    throw new StartupError('Row-level security is off. Remove any "options" from DATABASE_URL.');
  }
}
