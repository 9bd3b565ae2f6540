import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import fastify, { type FastifyInstance } from 'fastify';

import { contract } from '@scheduling/domain/api/contract';
import { API_PREFIX, type Endpoint } from '@scheduling/domain/api/endpoint';
import { ApiError } from '@scheduling/domain/api/errors';
import { limits } from '@scheduling/domain/api/limits';

import type { Services } from '../operation';
import { operations } from '../operations';

import { serveApiReference } from './api-reference';
import { type AnyOperation, registerEndpoint } from './endpoint-route';
import { createErrorHandler } from './error-handler';
import { registerRateLimit } from './rate-limit';
import { acceptAnyFile, acceptOnlyJson } from './read-input';
import { registerSecurityHeaders } from './security-headers';
import { readTlsOptions } from './tls-options';

/** A smaller response fits into TCP's first round trip as it is. */
const MIN_COMPRESSED_BYTES = 14_000;
/** Up to this size, setting up a stream costs more CPU time than compressing does. */
const MAX_SYNC_COMPRESSED_BYTES = 131_072;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;

export async function createHttpServer(services: Services): Promise<FastifyInstance> {
  const { settings, logger } = services;
  const handleError = createErrorHandler(services);
  const server = fastify({
    ...readTlsOptions(settings),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: limits.jsonBodyBytes,
    frameworkErrors: handleError,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    return503OnClosing: false,
  });

  server.addHook('preClose', (done) => {
    // Otherwise a connection that is busy now would stay open afterwards and block the shutdown.
    server.server.keepAliveTimeout = 1;
    done();
  });
  server.setErrorHandler(handleError);
  server.addHook('onResponse', (request, reply, done) => {
    // The route pattern, never the URL: paths and query strings hold ids and search terms.
    const { method, routeOptions } = request;
    const milliseconds = Math.round(reply.elapsedTime);
    logger.info({ method, route: routeOptions.url, status: reply.statusCode, milliseconds });
    done();
  });
  registerSecurityHeaders(server, settings);
  await server.register((api) => registerApi(api, services), { prefix: API_PREFIX });
  return server;
}

async function registerApi(api: FastifyInstance, services: Services): Promise<void> {
  await api.register(cookie, { hook: false });
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    syncThreshold: MAX_SYNC_COMPRESSED_BYTES,
    // The JSON is so repetitive that higher levels cost CPU time and save few bytes.
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await registerRateLimit(api, services);

  for (const [name, endpoint] of Object.entries<Endpoint>(contract)) {
    // `Operations` has already matched each operation's types to its endpoint.
    const operation = operations[name as keyof typeof operations] as AnyOperation;
    // Fastify sets body parsers per scope.
    await api.register((scope, _options, done) => {
      if (endpoint.maxUploadBytes) acceptAnyFile(scope);
      else acceptOnlyJson(scope);
      registerEndpoint(scope, services, endpoint, operation);
      done();
    });
  }

  await serveApiReference(api, services.settings.PUBLIC_URL);
  api.all('/*', () => {
    throw new ApiError('not_found');
  });
}
