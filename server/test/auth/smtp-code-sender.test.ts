import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import nodemailer from 'nodemailer';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';

import { createSmtpCodeSender } from '../../adapters/smtp-code-sender';

const message = { to: 'amira@example.test', code: '012345', validMinutes: 10 };

async function connectSender(handlers) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...handlers,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return createSmtpCodeSender(
    `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    'shifts@example.test',
  );
}

it('mails the code to the recipient', async () => {
  const mails = [];
  const sender = await connectSender({
    async onData(stream, _session, callback) {
      mails.push(await simpleParser(stream));
      callback();
    },
  });

  await sender.send(message);

  expect(mails).toMatchObject([
    {
      from: { text: 'shifts@example.test' },
      to: { text: message.to },
      text: expect.stringContaining('012345'),
    },
  ]);
});

it('rejects when the server refuses the recipient', async () => {
  const sender = await connectSender({
    onRcptTo: (_address, _session, callback) => callback(new Error('No such mailbox')),
  });

  await expect(sender.send(message)).rejects.toThrow('No such mailbox');
});

it("times out on a silent server before the app's request does", { timeout: 10_000 }, async () => {
  const sender = await connectSender({ onConnect: () => undefined });

  await expect(sender.send(message)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

it('requires STARTTLS of a server on another machine', () => {
  const createTransport = vi.spyOn(nodemailer, 'createTransport');

  createSmtpCodeSender('smtp://mail.example.test:587', 'shifts@example.test');

  expect(createTransport.mock.results[0].value.transporter.options.requireTLS).toBe(true);
});
