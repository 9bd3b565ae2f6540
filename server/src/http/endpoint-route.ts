import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Endpoint, Page } from '@scheduling/domain/api/endpoint';
import { ApiError } from '@scheduling/domain/api/errors';
import { NEXT_CURSOR_HEADER } from '@scheduling/domain/api/paging';
import { uuid } from '@scheduling/domain/api/primitives';
import { object } from '@scheduling/domain/api/shape';
import { validate } from '@scheduling/domain/api/validate';

import { SerializedJson } from '../db/json';
import type { Db } from '../db/transaction-driver';
import type { CallerContext, PublicContext, Services } from '../operation';
import { createClientAccess, readBearerCaller } from './credentials';

export type AnyOperation = (context: CallerContext | PublicContext, input: object) => unknown;

const emptyInput = object({});

/** Serves one endpoint: session, role, input, then its operation in one transaction. */
export function registerEndpoint(
  api: FastifyInstance,
  services: Services,
  endpoint: Endpoint,
  operation: AnyOperation,
): void {
  const { clock, database, keyring } = services;

  function runPublic(request: FastifyRequest, reply: FastifyReply) {
    const client = createClientAccess(services, request, reply);
    return operation({ now: clock.now(), services, client }, readInput(endpoint, request));
  }

  function runAsCaller(request: FastifyRequest) {
    const caller = readBearerCaller(keyring, request);
    if (!caller) throw new ApiError('session_invalid');
    const now = clock.now();
    const run = async (db: Db) => {
      if (endpoint.access !== 'member' && endpoint.access !== caller.role) {
        throw new ApiError('wrong_role');
      }
      return await operation({ db, now, caller, services }, readInput(endpoint, request));
    };
    return endpoint.method === 'GET'
      ? database.readAsCaller(caller, now, run)
      : database.runAsCaller(caller, now, run);
  }

  api.route({
    method: endpoint.method,
    url: endpoint.path.replace(/\{(\w+)\}/g, ':$1'),
    async handler(request, reply) {
      reply.header('cache-control', 'no-store');
      const output = await (endpoint.access === 'public'
        ? runPublic(request, reply)
        : runAsCaller(request));
      return sendOutput(endpoint, reply, output);
    },
  });
}

function readInput(endpoint: Endpoint, request: FastifyRequest): object {
  const pathParameters: Record<string, string> = {};
  for (const [name, value] of Object.entries(request.params as object)) {
    const id = validate(uuid, value);
    if (!id.isValid) throw new ApiError('not_found');
    pathParameters[name] = id.value;
  }

  const fields = endpoint.method === 'GET' ? request.query : request.body;
  const input = validate(endpoint.input ?? emptyInput, fields ?? {});
  if (!input.isValid) throw new ApiError('invalid_input', { fields: input.problems });
  return { ...input.value, ...pathParameters };
}

function sendOutput(endpoint: Endpoint, reply: FastifyReply, output: unknown): FastifyReply {
  if (output instanceof SerializedJson) return reply.type('application/json').send(output.text);
  if (!endpoint.output) return reply.status(204).send();
  if (!endpoint.isPaged) return reply.send(output);

  const { items, nextCursor } = output as Page<unknown>;
  if (nextCursor !== null) reply.header(NEXT_CURSOR_HEADER, nextCursor);
  return reply.send(items);
}
