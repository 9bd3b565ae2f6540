import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { ApiError } from '@scheduling/domain/api/errors';
import { limits } from '@scheduling/domain/api/limits';

import type { Services } from '../operation';

import { readBearerCaller } from './session-token';

const TRACKED_CLIENT_COUNT = 20_000;

/** Counts per session where there is one, since a whole site's guards can share one address. */
export async function registerRateLimit(
  api: FastifyInstance,
  { keyring }: Services,
): Promise<void> {
  await api.register(rateLimit, {
    max: limits.requestsPerMinute,
    timeWindow: '1 minute',
    cache: TRACKED_CLIENT_COUNT,
    keyGenerator: (request) => readBearerCaller(keyring, request)?.sessionId ?? request.ip,
    errorResponseBuilder: () => new ApiError('rate_limited'),
  });
}
