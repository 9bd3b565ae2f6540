import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '@scheduling/domain/api/errors';

import { reportServerError } from '../features/crashes/report-error';
import type { Services } from '../operation';

import { readBearerCaller } from './session-token';

/** Formats Fastify's own errors, such as malformed JSON, like those of the operations. */
function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, code } = error;
  if (statusCode >= 500) return new ApiError('internal_error');
  if (statusCode === 413) return new ApiError('payload_too_large');
  if (statusCode === 415) return new ApiError('unsupported_media_type');
  if (statusCode !== 400 || code === 'FST_ERR_BAD_URL') return new ApiError('not_found');
  return new ApiError('invalid_input', { fields: { body: 'Must be complete and valid JSON' } });
}

export function createErrorHandler(services: Services) {
  const { logger, keyring } = services;
  return (error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void => {
    const apiError = toApiError(error);
    const route = request.routeOptions.url;
    if (apiError.code === 'internal_error') {
      reportServerError(
        services,
        error,
        `${request.method} ${route ?? ''}`,
        readBearerCaller(keyring, request)?.userId,
      );
    } else if (apiError.cause)
      logger.warn({ error: apiError.cause, route }, 'Dependency unavailable');
    void reply.status(apiError.status).type('application/json').send(apiError.toBody());
  };
}
