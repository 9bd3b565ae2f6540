import type { FastifyInstance, FastifyRequest } from 'fastify';

import { type Endpoint, hasQueryInput } from '@scheduling/domain/api/endpoint';
import { ApiError } from '@scheduling/domain/api/errors';
import { uuid } from '@scheduling/domain/api/primitives';
import { object, type Shape } from '@scheduling/domain/api/shape';
import { validate } from '@scheduling/domain/api/validate';

const emptyInput = object({});

/** No form is larger than this. */
const MAX_FULLY_REPORTED_BYTES = 16_384;

/** Collecting every problem of a large body blocks the event loop, and overflows joi's stack. */
function selectInputShape(endpoint: Endpoint, { body, headers }: FastifyRequest): Shape<object> {
  const shape = endpoint.input ?? emptyInput;
  return body === undefined || Number(headers['content-length']) <= MAX_FULLY_REPORTED_BYTES
    ? shape
    : { schema: shape.schema.prefs({ abortEarly: true }) };
}

export function readInput(endpoint: Endpoint, request: FastifyRequest): object {
  const pathParameters: Record<string, string> = {};
  for (const [name, value] of Object.entries(request.params as object)) {
    const id = validate(uuid, value);
    if (!id.isValid) throw new ApiError('not_found');
    pathParameters[name] = id.value;
  }

  const fields = hasQueryInput(endpoint) ? request.query : request.body;
  const input = validate(selectInputShape(endpoint, request), fields ?? {});
  if (!input.isValid) throw new ApiError('invalid_input', { fields: input.problems });
  return { ...input.value, ...pathParameters };
}

export function acceptOnlyJson(scope: FastifyInstance): void {
  const parseJson = scope.getDefaultJsonParser('error', 'error');
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      // Many clients send the header on every POST, which Fastify refuses when there is no body.
      if (body === '') done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
}

/** Leaves the body unread, whatever type it claims: the operation detects the type from its bytes. */
export function acceptAnyFile(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _body, done) => done(null));
}
