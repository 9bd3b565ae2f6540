import { randomUUID } from 'node:crypto';

import pg from 'pg';

import {
  dropDatabase,
  ensureDatabase,
  getDatabaseUrl,
} from '@scheduling/dev/server/local-postgres';

import { startTcpProxy } from './tcp-proxy';

const isSocketDirectory = (host: string) => host.startsWith('/');

function buildUrl({ user, password, host, port, database }) {
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return `postgres://${credentials}@${host}:${port}/${database}`;
}

async function runMaintenanceQuery(query: string) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  return (await client.query(query).finally(() => client.end())).rows;
}

/** A database of the user that runs the tests. It is empty without `templateName`. */
export async function createDatabase(templateName?: string) {
  const name = `scheduling_test_${randomUUID().replaceAll('-', '')}`;
  return { name, url: await ensureDatabase(name, templateName), drop: () => dropDatabase(name) };
}

/** An empty database whose URL names an owner who is no superuser. */
export async function createPlainOwnerDatabase() {
  const database = await createDatabase();
  const [{ is_superuser: superuserSetting }] = await runMaintenanceQuery('show is_superuser');
  if (superuserSetting === 'off') return database;

  const { name } = database;
  const password = randomUUID();
  await runMaintenanceQuery(`create role ${name} login password '${password}'`);
  await runMaintenanceQuery(`alter database ${name} owner to ${name}`);
  const { host, port } = new pg.Client(database.url);
  // A socket authenticates by operating system user, so the password needs TCP.
  const tcpHost = isSocketDirectory(host) ? '127.0.0.1' : host;
  return {
    url: buildUrl({ user: name, password, host: tcpHost, port, database: name }),
    async drop() {
      await database.drop();
      await runMaintenanceQuery(`drop role ${name}`);
    },
  };
}

export async function startDatabaseProxy(url: string) {
  const { user, password, host, port, database } = new pg.Client(url);
  const proxy = await startTcpProxy(
    isSocketDirectory(host) ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  return {
    ...proxy,
    url: buildUrl({ user, password, host: '127.0.0.1', port: proxy.port, database }),
  };
}
