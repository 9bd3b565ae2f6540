import { fileURLToPath } from 'node:url';

import closeWithGrace from 'close-with-grace';
import { generateVAPIDKeys, type VapidKeys } from 'web-push';

import { createDiskFileStore } from './adapters/disk-file-store';
import { createExpoNotifier } from './adapters/expo-notifier';
import { createPlatformNotifier } from './adapters/platform-notifier';
import { createRaygunReporter } from './adapters/raygun-reporter';
import { createSmtpCodeSender } from './adapters/smtp-code-sender';
import { systemClock } from './adapters/system-clock';
import { createThreadPool } from './adapters/thread-pool';
import { createWebPushNotifier } from './adapters/web-push-notifier';
import { createServer } from './src/create-server';
import { openDatabase } from './src/db/database';
import { reportServerError } from './src/features/crashes/report-error';
import { chooseListenHost } from './src/http/listen-host';
import { serveWebApp } from './src/http/web-app';
import { createKeyring } from './src/keyring';
import { createLogger } from './src/logger';
import type { Services } from './src/operation';
import { loadServerSecret } from './src/server-secrets';
import { loadEnvironment, readSettings, type Settings } from './src/settings';
import { runEntryPoint, StartupError } from './src/startup-error';

const SHUTDOWN_TIMEOUT_MS = 30_000;

async function createServices(settings: Settings): Promise<Services> {
  const logger = createLogger('info');
  const database = await openDatabase(settings.DATABASE_URL, logger);
  const core = {
    settings,
    logger,
    database,
    keyring: createKeyring(settings.APP_SECRET),
    clock: systemClock,
  };

  const storedKeys = await loadServerSecret(
    core,
    'web-push-keys',
    JSON.stringify(generateVAPIDKeys()),
  );
  const keys = JSON.parse(storedKeys) as VapidKeys;
  const { SMTP_URL, MAIL_FROM, RAYGUN_API_KEY } = settings;
  return {
    ...core,
    threads: createThreadPool(new URL('tasks.js', import.meta.url), logger),
    files: createDiskFileStore(settings.FILES_DIR),
    notifier: createPlatformNotifier(
      createExpoNotifier(settings.EXPO_ACCESS_TOKEN),
      createWebPushNotifier({ keys, publicUrl: settings.PUBLIC_URL }),
    ),
    webPushPublicKey: keys.publicKey,
    errorReporter: RAYGUN_API_KEY ? createRaygunReporter({ apiKey: RAYGUN_API_KEY }) : null,
    codeSender: SMTP_URL && MAIL_FROM ? createSmtpCodeSender(SMTP_URL, MAIL_FROM) : null,
  };
}

await runEntryPoint(async () => {
  const settings = readSettings(loadEnvironment());
  const host = chooseListenHost(settings);
  const services = await createServices(settings);
  const server = await createServer(services);
  await serveWebApp(server, fileURLToPath(new URL('web', import.meta.url)));

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error }) => {
    if (error) reportServerError(services, error, 'process');
    services.logger.info('Shutting down');
    await server.close();
  });
  const address = await server.listen({ host, port: settings.PORT }).catch((error: unknown) => {
    throw new StartupError(`Cannot listen on PORT and LISTEN_HOST: ${String(error)}`);
  });
  services.logger.info({ address }, 'Listening');
});
