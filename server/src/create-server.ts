import type { FastifyInstance } from 'fastify';

import { invalidateCoverCache } from './features/vacancies/cover-cache';
import { createHttpServer } from './http/http-server';
import { startWorker } from './jobs/worker';
import type { Services } from './operation';
import { loadServerSecret } from './server-secrets';

/**
 * Assembles the API and starts the job worker. The entry point adds the web app and listens.
 * Closing the server finishes the requests and jobs under way and then closes the database.
 */
export async function createServer(services: Services): Promise<FastifyInstance> {
  // Fails on a wrong APP_SECRET, which would otherwise show only as every code being invalid.
  await loadServerSecret(services, 'app-secret-check', 'ok');
  await services.database.runAsSystem(services.clock.now(), invalidateCoverCache);

  const server = await createHttpServer(services);
  const worker = startWorker(services);
  server.addHook('onClose', async () => {
    await worker.stop();
    await Promise.all([
      services.database.close(),
      services.threads.close(),
      services.errorReporter?.flush(),
    ]);
  });
  return server;
}
