import { Client } from 'raygun';

import type { ErrorReport, ErrorReporter } from '../src/ports';

type RaygunOptions = Parameters<Client['init']>[0];

export function createRaygunReporter(
  options: Pick<RaygunOptions, 'apiKey' | 'host' | 'port' | 'useSSL'>,
): ErrorReporter {
  const pendingSends = new Set<Promise<unknown>>();
  const client = new Client().init({
    ...options,
    reportColumnNumbers: true,
    onBeforeSend(message) {
      message.details.machineName = '';
      return message;
    },
  });

  return {
    report(report) {
      const userInfo = report.userId ? { identifier: report.userId } : undefined;
      // No `request` option: the client would send the address, every header and the body.
      const send = Promise.allSettled([
        client.send(toError(report), { userInfo, tags: [report.source] }),
      ]);
      pendingSends.add(send);
      void send.then(() => pendingSends.delete(send));
    },
    async flush() {
      await Promise.all(pendingSends);
    },
  };
}

function toError({ name, source, frames }: ErrorReport): Error {
  const lines = frames.map(
    ({ methodName, fileName, lineNumber, columnNumber }) =>
      `    at ${methodName || '<anonymous>'} (${fileName}:${lineNumber}:${columnNumber})`,
  );
  return Object.assign(new Error(`${name} in ${source}`), {
    name,
    stack: [name, ...lines].join('\n'),
  });
}
