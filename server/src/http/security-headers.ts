import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

import type { Settings } from '../settings';

/** Calls helmet directly because @fastify/helmet rebuilds the middleware for every request. */
export function registerSecurityHeaders(server: FastifyInstance, settings: Settings): void {
  const isHttps = settings.PUBLIC_URL.startsWith('https:');
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'"],
        // pdf.js decodes scanned pages with WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // A chosen file is read back from its object URL.
        connectSrc: ["'self'", 'blob:'],
        // react-native-web writes its style sheet at runtime.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', new URL(settings.MAP_TILE_URL).origin],
      },
    },
    strictTransportSecurity: isHttps,
    // OpenStreetMap's tile servers refuse browser requests that name no referrer.
    referrerPolicy: { policy: 'strict-origin' },
  });
  server.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
}
