import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../app');

/** Runs an Expo CLI command that needs no Expo account. Rejects with the command's output. */
export async function runExpo(
  commandArguments: string[],
  { cwd = APP_DIRECTORY, env = {} } = {},
): Promise<void> {
  await promisify(execFile)('npx', ['expo', ...commandArguments], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
  });
}
