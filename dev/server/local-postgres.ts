import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

import { StartupError } from '@scheduling/server/src/startup-error';

// Where Debian's and Homebrew's builds put their socket.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** The server of DATABASE_URL, or else the local one as the current user, as `psql` reaches it. */
export function getDatabaseUrl(databaseName: string): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL) return DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);

  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const host = PGHOST ?? socketDirectory ?? 'localhost';
  const parameters = new URLSearchParams({ host, port: PGPORT, user: PGUSER });
  return `postgres:///${databaseName}?${parameters.toString()}`;
}

async function runMaintenanceQuery(query: string, values: string[] = []) {
  const client = new pg.Client(process.env.DATABASE_URL ?? getDatabaseUrl('postgres'));
  try {
    await client.connect();
    return await client.query(query, values);
  } catch (error) {
    throw new StartupError(
      `Cannot use PostgreSQL (${String(error)}). Start it and let your user create databases, or set DATABASE_URL.`,
    );
  } finally {
    await client.end();
  }
}

export async function hasDatabase(name: string): Promise<boolean> {
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    name,
  ]);
  return rowCount === 1;
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(
  name: string,
  template = 'template0',
  strategy: 'wal_log' | 'file_copy' = 'wal_log',
): Promise<string> {
  if (!(await hasDatabase(name))) {
    await runMaintenanceQuery(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)}
      encoding 'UTF8' strategy ${strategy}`,
    );
  }
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
