import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';

import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished } from 'vitest';

import { addDocument } from '../support/documents';
import { createEmail } from '../support/test-company';

import { it } from './support/fixtures';
import { buildFuturePeriod } from './support/future-period';
import { startTcpProxy } from './support/tcp-proxy';

async function startMailServer() {
  const refusals: Error[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) => callback(refusals.shift()),
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const proxy = await startTcpProxy({ host: '127.0.0.1', port: smtpServer.server.address().port });
  onTestFinished(() => {
    proxy.stop();
    smtpServer.close();
  });
  return { ...proxy, refuse: () => refusals.push(new Error('Mailbox unavailable')) };
}

it.for(['disconnect', 'stall', 'refuse'])(
  'reports a failing mail server (%s) and accepts an immediate retry',
  async (fault, { startServer, createCompany }) => {
    const mailServer = await startMailServer();
    const server = await startServer({
      SMTP_URL: `smtp://127.0.0.1:${mailServer.port}`,
      MAIL_FROM: 'shifts@example.test',
    });
    const { manager } = await createCompany(server);
    const email = createEmail();
    const { temporaryPassword } = await manager.call('createUser', {
      email,
      fullName: 'Lena Vogt',
    });
    const { ticket } = await server.anonymous.call('signIn', {
      email,
      password: temporaryPassword,
    });
    const requestCode = () => server.anonymous.request('enrolMfa', { ticket, method: 'email' });

    mailServer[fault]();
    expect(await requestCode()).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
    mailServer.restore();

    expect((await requestCode()).status).toBe(200);
  },
);

it('logs a push that the service refuses, and keeps it in the inbox', async ({
  startServer,
  createCompany,
  pushService,
}) => {
  const server = await startServer();
  const { guard, addShift } = await createCompany(server);
  pushService.requestFailures.push({ status: 401, code: 'UNAUTHORIZED' });

  const { id } = await addShift(buildFuturePeriod());

  await expect.poll(() => server.logEntries.map(({ msg }) => msg)).toContain('Push rejected');
  expect(await guard.call('listNotifications')).toMatchObject([{ data: { shiftId: id } }]);
});

it('refuses uploads only while FILES_DIR cannot be written', async ({
  startServer,
  createCompany,
  settings,
}) => {
  const { guard } = await createCompany(await startServer());
  // A file in the directory's place blocks root too, which permissions would not.
  await writeFile(settings.FILES_DIR, '');

  await expect(addDocument(guard)).rejects.toThrow(/503.*storage_unavailable/);
  await rm(settings.FILES_DIR);

  const { id } = await addDocument(guard);
  expect(await guard.call('listOwnDocuments')).toMatchObject([{ id }]);
});
