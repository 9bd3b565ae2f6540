import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Endpoint } from '@scheduling/domain/api/endpoint';
import { ApiError } from '@scheduling/domain/api/errors';

import type { CallerContext, PublicContext, Services, UploadContext } from '../operation';

import { readInput } from './read-input';
import { sendOutput } from './send-output';
import { createClientAccess, readBearerCaller } from './session-token';
import { readUploadBody } from './upload-body';

export type AnyOperation = (
  context: CallerContext | PublicContext | UploadContext,
  input: object,
) => unknown;

/** Serves one endpoint: session, role, input, then its operation in one transaction. */
export function registerEndpoint(
  api: FastifyInstance,
  services: Services,
  endpoint: Endpoint,
  operation: AnyOperation,
): void {
  const { clock, database, keyring } = services;
  const { method, access, maxUploadBytes } = endpoint;
  const isReadOnly = method === 'GET' && !endpoint.fillsCache;
  const runAsCaller = isReadOnly ? database.readAsCaller : database.runAsCaller;

  function runPublic(request: FastifyRequest, reply: FastifyReply) {
    const client = createClientAccess(services, request, reply);
    return operation({ now: clock.now(), services, client }, readInput(endpoint, request));
  }

  async function runSignedIn(request: FastifyRequest) {
    const caller = readBearerCaller(keyring, request);
    if (!caller) throw new ApiError('session_invalid');
    const context = { now: clock.now(), caller, services };
    const runTransaction = <Result>(step: (context: CallerContext) => Result | Promise<Result>) =>
      runAsCaller(caller, context.now, async (db) => {
        if (access !== 'member' && access !== caller.role) throw new ApiError('wrong_role');
        return step({ ...context, db });
      });

    if (maxUploadBytes === undefined) {
      return runTransaction((callerContext) =>
        operation(callerContext, readInput(endpoint, request)),
      );
    }
    // Checks the session and the role before any byte is read.
    const input = await runTransaction(() => readInput(endpoint, request));
    return operation(
      { ...context, runTransaction, body: readUploadBody(request.raw, maxUploadBytes) },
      input,
    );
  }

  api.route({
    method,
    url: endpoint.path.replace(/\{(\w+)\}/g, ':$1'),
    async handler(request, reply) {
      reply.header('cache-control', 'no-store');
      const output = await (access === 'public' ? runPublic(request, reply) : runSignedIn(request));
      return sendOutput(endpoint, reply, output);
    },
  });
}
