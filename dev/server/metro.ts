import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';

import { StartupError } from '@scheduling/server/src/startup-error';

const STATUS_POLL_INTERVAL_MS = 250;

interface MetroOptions {
  serverUrl: string;
  isOpenToLan: boolean;
}

/** Starts Expo's dev server on the dev entry, and resolves once it answers. */
export async function startMetro({ serverUrl, isOpenToLan }: MetroOptions) {
  const port = await getPort({ port: 8081 });
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const metro = spawn(
    process.execPath,
    [expoCli, 'start', '--dev-client', `--port=${port}`, isOpenToLan ? '--lan' : '--localhost'],
    {
      cwd: path.resolve(import.meta.dirname, '..'),
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        // Needs neither an Expo account nor a download. Set any of these to 0 to change that.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
      },
    },
  );
  process.once('exit', () => metro.kill());

  const origin = `http://localhost:${port}`;
  while (!(await fetch(`${origin}/status`).catch(() => null))?.ok) {
    if (metro.exitCode !== null)
      throw new StartupError(`expo start exited with code ${metro.exitCode}`);
    await sleep(STATUS_POLL_INTERVAL_MS);
  }
  return { origin, port };
}
