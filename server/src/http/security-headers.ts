import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

import type { Settings } from '../settings';

export async function registerSecurityHeaders(
  server: FastifyInstance,
  settings: Settings,
): Promise<void> {
  const isHttps = settings.PUBLIC_URL.startsWith('https:');
  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'"],
        // react-native-web writes its style sheet at runtime.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', new URL(settings.MAP_TILE_URL).origin],
      },
    },
    strictTransportSecurity: isHttps,
    // OpenStreetMap's tile servers refuse browser requests that name no referrer.
    referrerPolicy: { policy: 'strict-origin' },
  });
}
