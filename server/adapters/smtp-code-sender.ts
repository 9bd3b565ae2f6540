import nodemailer from 'nodemailer';

import { isLoopbackUrl } from '../src/is-loopback-url';
import type { CodeSender } from '../src/ports';

// Below the app's 10 s request timeout, so that a stalled mail server gets its own message.
const SMTP_TIMEOUT_MS = 4_000;

export function createSmtpCodeSender(url: string, from: string): CodeSender {
  const transport = nodemailer.createTransport({
    url,
    // By default nodemailer sends in clear text when the server offers no STARTTLS.
    requireTLS: !isLoopbackUrl(url),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, code, validMinutes }) {
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        subject: 'Your Staff Shifts code',
        text:
          `Your code is ${code}\n\nIt works once, for ${validMinutes} minutes. ` +
          'If you did not ask for it, tell your manager.\n',
      });
    },
  };
}
