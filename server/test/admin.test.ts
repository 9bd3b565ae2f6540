import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, it, vi } from 'vitest';

import { createSignedInAccount, PASSWORD } from './support/accounts';
import { setUpServer } from './support/set-up-server';
import { createEmail } from './support/test-company';

// Each command starts npm and tsx, which is slow on a busy machine.
vi.setConfig({ testTimeout: 120_000 });

const server = await setUpServer();

function runAdmin(...commandArguments: string[]) {
  return promisify(execFile)('npm', ['run', 'admin', '--', ...commandArguments], {
    env: {
      ...process.env,
      DATABASE_URL: server.settings.DATABASE_URL,
      npm_config_update_notifier: 'false',
    },
  });
}

function runCreateCompany(email: string, timeZone: string) {
  const options = [
    '--name=Hanse',
    `--time-zone=${timeZone}`,
    '--manager-name=Maria',
    `--manager-email=${email}`,
  ];
  return runAdmin('create-company', ...options);
}

it('prints a temporary password that the manager can sign in with', async () => {
  const email = createEmail();
  // The command dates the password by the system clock.
  server.clock.set(new Date().toISOString());

  const { stdout } = await runCreateCompany(email, 'Europe/Berlin');

  const [, password] = /^Temporary password: (\S+)$/m.exec(stdout);
  expect(await server.anonymous.call('signIn', { email, password })).toMatchObject({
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

it('lists its commands under --help', async () => {
  expect((await runAdmin('--help')).stdout).toMatch(
    /create-company.*reset-password.*reset-second-factor.*unlock.*erase.*rotate-secret/s,
  );
});

it('recovers a locked account that has lost its password and second factor', async () => {
  server.clock.set(new Date().toISOString());
  const { email, signIn } = await createSignedInAccount(server);
  await Promise.all(Array.from({ length: 5 }, () => signIn('wrong')));

  await runAdmin('unlock', `--email=${email.toUpperCase()}`);
  await runAdmin('reset-second-factor', `--email=${email}`);
  const { stdout } = await runAdmin('reset-password', `--email=${email}`);

  const [, password] = /^Temporary password: (\S+)$/m.exec(stdout);
  expect((await signIn(password)).body.step).toBe('enrol');
});

it('erases an account', async () => {
  const { email, signIn } = await createSignedInAccount(server);

  await runAdmin('erase', `--email=${email}`);

  expect((await signIn(PASSWORD)).body.code).toBe('wrong_credentials');
});
