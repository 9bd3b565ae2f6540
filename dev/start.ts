import { parseArgs } from 'node:util';

import httpProxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import closeWithGrace from 'close-with-grace';

import { createDiskFileStore } from '@scheduling/server/adapters/disk-file-store';
import { createSmtpCodeSender } from '@scheduling/server/adapters/smtp-code-sender';
import { systemClock } from '@scheduling/server/adapters/system-clock';
import { createServer } from '@scheduling/server/src/create-server';
import { openDatabase } from '@scheduling/server/src/db/database';
import { createKeyring } from '@scheduling/server/src/keyring';
import { createLogger } from '@scheduling/server/src/logger';
import type { Services } from '@scheduling/server/src/operation';
import { runEntryPoint } from '@scheduling/server/src/startup-error';

import { seedDemoCompany } from './demo/seed';
import { readDevSettings } from './server/dev-settings';
import { createLocalMailbox } from './server/local-mailbox';
import { createLocalNotifier } from './server/local-notifier';
import { startMetro } from './server/metro';
import { describeDemoSignIns, serveSignInHelp } from './server/sign-in-help';
import { createSourceThreadPool } from './server/source-thread-pool';

const { lan: isOpenToLan } = parseArgs({
  options: { lan: { type: 'boolean', default: false } },
}).values;

await runEntryPoint(async () => {
  const settings = await readDevSettings(isOpenToLan);
  const { PUBLIC_URL, SMTP_URL, MAIL_FROM } = settings;
  const logger = createLogger('warn');
  const mailbox = createLocalMailbox();
  const { notifier, serveMessages } = createLocalNotifier();
  const services: Services = {
    settings,
    logger,
    database: await openDatabase(settings.DATABASE_URL, logger),
    keyring: createKeyring(settings.APP_SECRET),
    clock: systemClock,
    threads: createSourceThreadPool(logger),
    files: createDiskFileStore(settings.FILES_DIR),
    notifier,
    webPushPublicKey: null,
    errorReporter: null,
    codeSender: SMTP_URL && MAIL_FROM ? createSmtpCodeSender(SMTP_URL, MAIL_FROM) : mailbox,
  };

  const [metro] = await Promise.all([
    startMetro({ serverUrl: PUBLIC_URL, isOpenToLan }),
    seedDemoCompany(services),
  ]);
  const server = await createServer(services);
  serveMessages(server);
  serveSignInHelp(server, mailbox.messages);
  // The production build copies these files.
  await server.register(fastifyStatic, {
    prefix: '/pdfjs/',
    root: new URL('.', import.meta.resolve('pdfjs-dist/package.json')),
  });
  // One origin for API and app, as in production.
  await server.register(httpProxy, {
    upstream: metro.origin,
    websocket: true,
    preHandler(_request, reply, done) {
      // Metro's development runtime loads code with eval.
      reply.raw.removeHeader('content-security-policy');
      done();
    },
  });

  closeWithGrace({ delay: 2_000, logger: false }, async ({ err: error }) => {
    if (error) console.error(error);
    await server.close();
  });
  await server.listen({ host: isOpenToLan ? '0.0.0.0' : 'localhost', port: settings.PORT });

  const phoneHelp = isOpenToLan
    ? `in your development build, enter http://${new URL(PUBLIC_URL).hostname}:${metro.port}`
    : 'run "npm run dev -- --lan", which prints the address for your development build';
  console.log(
    `\nApp:            ${PUBLIC_URL}\nCodes and mail: ${PUBLIC_URL}/dev\nPhone:          ${phoneHelp}\n`,
  );
  console.log(describeDemoSignIns());
});
