import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';

import type { Endpoint, Page } from '@scheduling/domain/api/endpoint';
import { NEXT_CURSOR_HEADER } from '@scheduling/domain/api/paging';

import { SerializedJson } from '../db/json';
import type { Download } from '../operation';

export function sendOutput(endpoint: Endpoint, reply: FastifyReply, output: unknown): FastifyReply {
  if (output instanceof SerializedJson) return reply.type('application/json').send(output.text);
  if (endpoint.isDownload) return sendDownload(reply, output as Download);
  if (endpoint.isPaged) return sendPage(reply, output as Page<unknown>);
  return endpoint.output ? reply.send(output) : reply.status(204).send();
}

function sendPage(reply: FastifyReply, { items, nextCursor }: Page<unknown>): FastifyReply {
  if (nextCursor !== null) reply.header(NEXT_CURSOR_HEADER, nextCursor);
  return reply.send(items);
}

function sendDownload(
  reply: FastifyReply,
  { fileName, mimeType, content }: Download,
): FastifyReply {
  return reply
    .type(mimeType)
    .header('content-disposition', createContentDisposition(fileName))
    .send(content);
}
