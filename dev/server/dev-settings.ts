import { networkInterfaces } from 'node:os';

import { loadEnvironment, readSettings, type Settings } from '@scheduling/server/src/settings';
import { StartupError } from '@scheduling/server/src/startup-error';

import { ensureDatabase } from './local-postgres';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface)
    throw new StartupError('--lan found no network interface with an IPv4 address.');
  return lanInterface.address;
}

/** The server's settings, with a default for each one that the environment leaves out. */
export async function readDevSettings(isOpenToLan: boolean): Promise<Settings> {
  const environment = loadEnvironment();
  const hostname = isOpenToLan ? findLanAddress() : 'localhost';
  return readSettings({
    APP_SECRET: 'development-only-secret-0123456789',
    FILES_DIR: '.data/files',
    ...environment,
    PUBLIC_URL: `http://${hostname}:${environment.PORT ?? 3000}`,
    DATABASE_URL: environment.DATABASE_URL ?? (await ensureDatabase('scheduling_dev')),
  });
}
