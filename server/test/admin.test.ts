import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { setUpServer } from './support/set-up-server';
import { createEmail } from './support/test-company';

const server = await setUpServer();

function runCreateCompany(email: string, timeZone: string) {
  const options = [
    '--name=Hanse',
    `--time-zone=${timeZone}`,
    '--manager-name=Maria',
    `--manager-email=${email}`,
  ];
  return promisify(execFile)('npm', ['run', 'admin', '--', 'create-company', ...options], {
    env: {
      ...process.env,
      DATABASE_URL: server.settings.DATABASE_URL,
      npm_config_update_notifier: 'false',
    },
  });
}

it('prints a temporary password that the manager can sign in with', async () => {
  const email = createEmail();
  // The command dates the password by the system clock.
  server.clock.set(new Date().toISOString());

  const { stdout } = await runCreateCompany(email, 'Europe/Berlin');

  const [, password] = /^Temporary password: (\S+)$/m.exec(stdout);
  expect(await server.anonymous.call('logIn', { email, password })).toMatchObject({
    step: 'enrol',
    methods: ['totp'],
  });
});

it('names an invalid option', async () => {
  await expect(runCreateCompany(createEmail(), 'Berlin')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--time-zone: Enter a time zone'),
  });
});
