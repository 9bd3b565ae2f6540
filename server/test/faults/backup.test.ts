import { execFile } from 'node:child_process';
import { readFile, rm } from 'node:fs/promises';
import { promisify } from 'node:util';

import { TOTP } from 'otpauth';
import { expect, onTestFinished } from 'vitest';

import { PASSWORD, TOTP_STEP_MS } from '../support/accounts';
import { addDocument, SAMPLE_PDF } from '../support/documents';
import { createEmail } from '../support/test-company';

import { it } from './support/fixtures';
import { createDatabase, createPlainOwnerDatabase } from './support/postgres';

/** Runs the first shell block under `heading` in the operator's page. */
async function runDocumentedCommands(heading: string, cwd: string, settings: object) {
  const [, section] = (await readFile('docs/operators.md', 'utf8')).split(`# ${heading}\n`);
  const [, script] = /```sh\n(.*?)```/s.exec(section);
  const env = { ...process.env, ...settings };
  return (await promisify(execFile)('sh', ['-ec', script], { cwd, env })).stdout;
}

async function completeFirstSignIn(
  { anonymous: { call }, connectAs },
  email: string,
  password: string,
) {
  const { ticket } = await call('signIn', { email, password });
  const { secret } = await call('enrolMfa', { ticket, method: 'totp' });
  const totp = new TOTP({ secret });
  const passwordStep = await call('verifyMfa', { ticket, code: totp.generate() });
  const session = await call('setFirstPassword', {
    ticket: passwordStep.ticket,
    newPassword: PASSWORD,
  });
  return { ...connectAs(session), totp };
}

it.for([
  ['a plain owner', createPlainOwnerDatabase],
  ["the tests' own user, a superuser in CI", createDatabase],
])(
  'sets up, backs up and restores as %s',
  async (
    [, createEmptyDatabase],
    { startServer, settings, releaseDirectory, scratchDirectory },
  ) => {
    const [source, target] = [await createEmptyDatabase(), await createEmptyDatabase()];
    onTestFinished(() => Promise.all([source.drop(), target.drop()]));
    const sourceSettings = { ...settings, DATABASE_URL: source.url };
    const server = await startServer(sourceSettings);
    const output = await runDocumentedCommands('First company', releaseDirectory, sourceSettings);
    const manager = await completeFirstSignIn(
      server,
      'maria@example.com',
      /password: (\S+)/.exec(output)[1],
    );
    const email = createEmail();
    const { temporaryPassword } = await manager.call('createUser', {
      email,
      fullName: 'Lena Vogt',
    });
    const guard = await completeFirstSignIn(server, email, temporaryPassword);
    const { id } = await addDocument(guard);

    await runDocumentedCommands('Backup', scratchDirectory, sourceSettings);
    await server.kill('SIGKILL');
    await rm(settings.FILES_DIR, { recursive: true });
    await runDocumentedCommands('Restore', scratchDirectory, {
      DATABASE_URL: target.url,
      FILES_DIR: settings.FILES_DIR,
    });
    const APP_SECRET = await readFile(`${scratchDirectory}/app-secret`, 'utf8');
    const { anonymous, connectAs } = await startServer({ DATABASE_URL: target.url, APP_SECRET });

    const { ticket } = await anonymous.call('signIn', { email, password: PASSWORD });
    const code = guard.totp.generate({ timestamp: Date.now() + TOTP_STEP_MS });
    const restoredGuard = connectAs(await anonymous.call('verifyMfa', { ticket, code }));
    expect(await restoredGuard.call('downloadDocumentFile', { id })).toEqual(
      Buffer.from(SAMPLE_PDF),
    );
    // This write also needs the restored triggers, sequences and job queue.
    await connectAs(manager).call('reviewDocument', { id, review: 'approved' });
    expect(await connectAs(manager).call('listHistory', { recordId: id })).toHaveLength(2);
  },
);
