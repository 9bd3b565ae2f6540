import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { createApiClient } from '../../support/api-client';

/** `listening` rejects with the exit code and stderr if the process exits first. */
export function spawnServer(releaseDirectory: string, settings: Record<string, string>) {
  const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const child = spawn(process.execPath, ['main.js'], {
    cwd: releaseDirectory,
    env: { ...Object.fromEntries(postgresVariables), ...settings },
  });
  const stderr = text(child.stderr);
  const exitCode = once(child, 'close').then(([code]) => code);
  const logEntries = [];

  function kill(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  const listening = new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg === 'Listening') resolve(entry.address);
    });
    exitCode.then(async (code) => reject(new Error(`Exit code ${code}: ${await stderr}`)));
  }).then((origin) => ({
    origin,
    logEntries,
    kill,
    anonymous: createApiClient(origin),
    connectAs: ({ token }) => createApiClient(origin, token),
  }));
  return { listening, kill };
}
