import { contract } from '@scheduling/domain/api/contract';
import {
  API_PREFIX,
  type Endpoint,
  hasQueryInput,
  listPathParameters,
} from '@scheduling/domain/api/endpoint';
import { errorBody } from '@scheduling/domain/api/errors';
import { NEXT_CURSOR_HEADER } from '@scheduling/domain/api/paging';
import { uuid } from '@scheduling/domain/api/primitives';
import type { Shape } from '@scheduling/domain/api/shape';

interface JsonSchema {
  properties?: Record<string, unknown>;
  required?: string[];
}

const accessDescriptions: Record<Endpoint['access'], string> = {
  public: 'Needs no session.',
  member: 'For any signed-in user.',
  employee: 'For employees.',
  manager: 'For managers.',
};

const FILE_CONTENT = { 'application/octet-stream': {} };

const pagingHeaders = {
  [NEXT_CURSOR_HEADER]: {
    description: 'Present when more items follow. Pass it as `cursor` to get them.',
    schema: { type: 'string' },
  },
};

function toJsonSchema({ schema }: Shape): JsonSchema {
  return schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
}

function describeContent(shape: Shape) {
  return { 'application/json': { schema: toJsonSchema(shape) } };
}

function describeParameters(endpoint: Endpoint) {
  const query = hasQueryInput(endpoint) && endpoint.input ? toJsonSchema(endpoint.input) : {};
  return [
    ...listPathParameters(endpoint).map((name) => ({
      name,
      in: 'path',
      required: true,
      schema: toJsonSchema(uuid),
    })),
    ...Object.entries(query.properties ?? {}).map(([name, schema]) => ({
      name,
      in: 'query',
      required: query.required?.includes(name) ?? false,
      schema,
    })),
  ];
}

function describeRequestBody({ method, input, maxUploadBytes }: Endpoint) {
  if (maxUploadBytes)
    return { description: `A file of at most ${maxUploadBytes} bytes`, content: FILE_CONTENT };
  return method !== 'GET' && input ? { content: describeContent(input) } : undefined;
}

function describeSuccess({ output, isPaged, isDownload }: Endpoint) {
  if (isDownload) return { 200: { description: 'The file', content: FILE_CONTENT } };
  if (!output) return { 204: { description: 'Done' } };
  const headers = isPaged ? pagingHeaders : undefined;
  return { 200: { description: 'OK', headers, content: describeContent(output) } };
}

function describeOperation(operationId: string, endpoint: Endpoint) {
  return {
    operationId,
    summary: endpoint.summary,
    description: accessDescriptions[endpoint.access],
    tags: [endpoint.path.replace('/admin', '').split('/')[1]],
    security: endpoint.access === 'public' ? [] : [{ session: [] }],
    parameters: describeParameters(endpoint),
    requestBody: describeRequestBody(endpoint),
    responses: {
      ...describeSuccess(endpoint),
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function buildOpenApiDocument(publicUrl: string) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [name, endpoint] of Object.entries(contract)) {
    const method = endpoint.method.toLowerCase();
    paths[endpoint.path] = { ...paths[endpoint.path], [method]: describeOperation(name, endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Security Staff Scheduling', version: '1' },
    servers: [{ url: publicUrl + API_PREFIX }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: { description: 'Refused or failed', content: describeContent(errorBody) },
      },
    },
  };
}
