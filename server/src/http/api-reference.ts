import { createRequire } from 'node:module';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { API_PREFIX } from '@scheduling/domain/api/endpoint';

import { buildOpenApiDocument } from './openapi';

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>API reference</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="${API_PREFIX}/docs/swagger-ui.css">
<div id="reference"></div>
<script src="${API_PREFIX}/docs/swagger-ui-bundle.js"></script>
<script src="${API_PREFIX}/docs/start.js"></script>`;

// A file of its own, because the content security policy allows no inline script.
const START_SCRIPT = `SwaggerUIBundle({ url: '${API_PREFIX}/openapi.json', dom_id: '#reference' });`;

export async function serveApiReference(api: FastifyInstance, publicUrl: string): Promise<void> {
  const openApiDocument = buildOpenApiDocument(publicUrl);
  api.get('/openapi.json', () => openApiDocument);
  api.get('/docs', (_request, reply) => reply.type('text/html').send(PAGE));
  api.get('/docs/start.js', (_request, reply) => reply.type('text/javascript').send(START_SCRIPT));
  await api.register(fastifyStatic, {
    prefix: '/docs/',
    root: path.dirname(createRequire(import.meta.url).resolve('swagger-ui-dist/package.json')),
    allowedPath: (file) => file === '/swagger-ui.css' || file === '/swagger-ui-bundle.js',
    decorateReply: false,
  });
}
