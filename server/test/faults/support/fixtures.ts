/* eslint no-empty-pattern: off -- Vitest reads a fixture's dependencies from its pattern. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { CompiledQuery } from 'kysely';
import { inject, it as base, vi } from 'vitest';

import { systemClock } from '../../../adapters/system-clock';
import { openDatabase } from '../../../src/db/database';
import { createKeyring } from '../../../src/keyring';
import { createLogger } from '../../../src/logger';
import { startExpoPushService } from '../../support/expo-push-service';
import { TEST_APP_SECRET } from '../../support/start-test-server';
import { createTestCompany } from '../../support/test-company';

import { buildRelease } from './build-release';
import { createDatabase, startDatabaseProxy } from './postgres';
import { spawnServer } from './server-process';
import { startTcpProxy } from './tcp-proxy';

// Each test starts one or more processes, which is slow on a busy machine.
vi.setConfig({ testTimeout: 120_000 });

export const it = base.extend({
  releaseDirectory: [
    async ({}, provide) => {
      const directory = await buildRelease();
      await provide(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'file' },
  ],

  scratchDirectory: async ({}, provide) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'scheduling-faults-'));
    await provide(directory);
    await rm(directory, { recursive: true });
  },

  postgres: async ({}, provide) => {
    const { url, drop } = await createDatabase(inject('templateName'));
    const proxy = await startDatabaseProxy(url);
    const database = await openDatabase(url, createLogger('error'));
    const query = (text: string) =>
      database.runAsSystem(
        new Date(),
        async (db) => (await db.executeQuery(CompiledQuery.raw(text))).rows,
      );
    await provide({ proxy, database, query });
    proxy.stop();
    await database.close();
    await drop();
  },

  pushService: async ({}, provide) => {
    const service = await startExpoPushService();
    const proxy = await startTcpProxy({ host: '127.0.0.1', port: new URL(service.origin).port });
    const listMessages = () => service.batches.flatMap(({ messages }) => messages);
    const listShiftIds = () => listMessages().map(({ data }) => data.shiftId);
    await provide({ ...service, proxy, listMessages, listShiftIds });
    proxy.stop();
    service.stop();
  },

  settings: ({ postgres, pushService, scratchDirectory }, provide) =>
    provide({
      DATABASE_URL: postgres.proxy.url,
      APP_SECRET: TEST_APP_SECRET,
      PUBLIC_URL: 'http://127.0.0.1',
      PORT: '0',
      FILES_DIR: path.join(scratchDirectory, 'files'),
      EXPO_BASE_URL: `http://127.0.0.1:${pushService.proxy.port}`,
    }),

  startServer: async ({ releaseDirectory, settings }, provide) => {
    const processes = [];
    await provide((overrides = {}) => {
      processes.push(spawnServer(releaseDirectory, { ...settings, ...overrides }));
      return processes.at(-1).listening;
    });
    await Promise.all(processes.map(({ kill }) => kill('SIGKILL')));
  },

  /** Creates a test company through a server process. Its guard has a phone registered. */
  createCompany: ({ postgres }, provide) =>
    provide(async ({ origin }, options) => {
      const services = {
        database: postgres.database,
        keyring: createKeyring(TEST_APP_SECRET),
        clock: systemClock,
      };
      const company = await createTestCompany({ origin, services }, options);
      const token = `ExponentPushToken[${company.guard.id}]`;
      await company.guard.call('registerPushToken', { token, platform: 'android' });
      return company;
    }),
});
