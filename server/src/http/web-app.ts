import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { ApiError } from '@scheduling/domain/api/errors';

const CONTENT_HASH_PATTERN = /[.-][\da-f]{32}[.@]/;

export function hasContentHash(file: string): boolean {
  return CONTENT_HASH_PATTERN.test(path.basename(file));
}

/** Serves the exported web app from `directory`. Every path that is not a file is an app route. */
export async function serveWebApp(server: FastifyInstance, directory: string): Promise<void> {
  await server.register(fastifyStatic, {
    root: directory,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      reply.header(
        'cache-control',
        hasContentHash(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  server.setNotFoundHandler((request, reply) => {
    const [pathname = ''] = request.url.split('?');
    if (request.method !== 'GET' || path.extname(pathname) !== '') throw new ApiError('not_found');
    return reply.sendFile('index.html');
  });
}
