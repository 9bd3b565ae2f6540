import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { CompiledQuery } from 'kysely';

import { dropDatabase, ensureDatabase } from '@scheduling/dev/server/local-postgres';
import { createSourceThreadPool } from '@scheduling/dev/server/source-thread-pool';

import { createDiskFileStore } from '../../adapters/disk-file-store';
import { createServer } from '../../src/create-server';
import { openDatabase } from '../../src/db/database';
import { readCaller } from '../../src/features/auth/sessions';
import { serveWebApp } from '../../src/http/web-app';
import { createKeyring } from '../../src/keyring';
import { createLogger } from '../../src/logger';
import { readSettings } from '../../src/settings';

import { createApiClient } from './api-client';
import { createRecordingCodeSender, createRecordingNotifier, createTestClock } from './stand-ins';

export const TEST_APP_SECRET = '6f1d0c7be2a94c58b3a07d19e4f8a2c5';
const PINO_ERROR_LEVEL = 50;

interface TestServerOptions {
  templateName?: string;
  /** Replaces recording stand-ins. */
  ports?: object;
  webDirectory?: string;
}

/** The real server on a loopback port, with a database and a files directory of its own. */
export async function startTestServer({ templateName, ports, webDirectory }: TestServerOptions) {
  const databaseName = `scheduling_test_${randomUUID().replaceAll('-', '')}`;
  const settings = readSettings({
    DATABASE_URL: await ensureDatabase(databaseName, templateName),
    APP_SECRET: TEST_APP_SECRET,
    PUBLIC_URL: 'http://localhost',
    FILES_DIR: await mkdtemp(path.join(tmpdir(), 'scheduling-files-')),
  });
  const logEntries = [];
  const logger = createLogger('info', { write: (line) => logEntries.push(JSON.parse(line)) });
  const services = {
    settings,
    logger,
    database: await openDatabase(settings.DATABASE_URL, logger),
    keyring: createKeyring(settings.APP_SECRET),
    clock: createTestClock(),
    threads: createSourceThreadPool(logger),
    files: createDiskFileStore(settings.FILES_DIR),
    notifier: createRecordingNotifier(),
    webPushPublicKey: null,
    codeSender: createRecordingCodeSender(),
    ...ports,
  };
  const { database, keyring, clock } = services;

  const httpServer = await createServer(services);
  if (webDirectory) await serveWebApp(httpServer, webDirectory);
  const origin = await httpServer.listen({ host: '127.0.0.1', port: 0 });

  const runSql = async (db, text, values) =>
    (await db.executeQuery(CompiledQuery.raw(text, values))).rows;

  return {
    ...services,
    services,
    origin,
    logEntries,
    anonymous: createApiClient(origin),
    /** Empties the log and returns its errors. */
    takeLoggedErrors: () => logEntries.splice(0).filter(({ level }) => level >= PINO_ERROR_LEVEL),
    queryAsSystem: (text: string, values = []) =>
      database.runAsSystem(clock.now(), (db) => runSql(db, text, values)),
    /** Runs SQL under the database identity of a signed-in user. */
    queryAs: ({ token }, text: string, values = []) =>
      database.runAsCaller(readCaller(keyring, token), clock.now(), (db) =>
        runSql(db, text, values),
      ),
    async stop() {
      const closed = httpServer.close();
      httpServer.server.closeAllConnections();
      await closed;
      await Promise.all([dropDatabase(databaseName), rm(settings.FILES_DIR, { recursive: true })]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
