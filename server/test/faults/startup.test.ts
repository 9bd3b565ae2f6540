import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect } from 'vitest';

import { it } from './support/fixtures';

it.for([
  ['APP_SECRET must be 32 or more', { APP_SECRET: 'secret' }],
  ['An https PUBLIC_URL needs', { PUBLIC_URL: 'https://shifts.example.test' }],
  [
    'TLS_CERT_FILE and TLS_KEY_FILE must',
    { TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' },
  ],
])('stops the start with "%s"', async ([message, overrides], { startServer }) => {
  await expect(startServer(overrides)).rejects.toThrow(`Exit code 1: ${message}`);
});

it('stops the start when PORT is in use', async ({ startServer, pushService }) => {
  await expect(startServer({ PORT: pushService.proxy.port })).rejects.toThrow(
    'Exit code 1: Cannot listen on PORT',
  );
});

it("stops the start when APP_SECRET is not the database's", async ({ startServer, settings }) => {
  await startServer();

  await expect(startServer({ APP_SECRET: `other-${settings.APP_SECRET}` })).rejects.toThrow(
    'Exit code 1: APP_SECRET is not the secret',
  );
});

it('starts with a new APP_SECRET after rotate-secret', async ({
  startServer,
  settings,
  releaseDirectory,
}) => {
  await (await startServer()).kill('SIGTERM');
  const APP_SECRET = `new-${settings.APP_SECRET}`;

  await promisify(execFile)(process.execPath, ['admin.js', 'rotate-secret'], {
    cwd: releaseDirectory,
    env: { ...process.env, ...settings, APP_SECRET, OLD_APP_SECRET: settings.APP_SECRET },
  });

  const { anonymous } = await startServer({ APP_SECRET });
  expect(await anonymous.call('getHealth')).toEqual({ status: 'ok' });
});
