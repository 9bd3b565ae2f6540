import type { FastifyInstance } from 'fastify';
import { TOTP } from 'otpauth';

import type { CodeMessage } from '@scheduling/server/src/ports';

import { DEMO_PASSWORD, DEMO_TOTP_SECRET, demoAccounts, NEW_HIRE_PASSWORD } from '../demo/accounts';

export function describeDemoSignIns(): string {
  const { manager, guard, newHire } = demoAccounts;
  const code = new TOTP({ secret: DEMO_TOTP_SECRET }).generate();
  const rows = [
    ['Who', 'Email', 'Password', 'Code now'],
    ['Manager', manager.email, DEMO_PASSWORD, code],
    ['Guard', guard.email, DEMO_PASSWORD, code],
    ['New hire', newHire.email, NEW_HIRE_PASSWORD, 'choose "Get codes by email"'],
  ];
  const table = rows.map((cells) =>
    cells
      .map((cell) => cell.padEnd(20))
      .join('')
      .trimEnd(),
  );
  return [...table, 'Every other guard has the same password and code.'].join('\n');
}

/** A plain-text page that reloads itself, with the current codes and the mail that was sent. */
export function serveSignInHelp(server: FastifyInstance, mail: CodeMessage[]): void {
  server.get('/dev', (_request, reply) => {
    const mailLines = mail.map(({ to, code }) => `${to}: your code is ${code}`);
    return reply
      .header('refresh', '5')
      .type('text/plain; charset=utf-8')
      .send(
        `${describeDemoSignIns()}\n\nMail, newest first\n${mailLines.join('\n') || 'None yet'}\n`,
      );
  });
}
