import { expect, it } from 'vitest';

import { contract } from '@scheduling/domain/api/contract';
import { limits } from '@scheduling/domain/api/limits';

import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

it.each([
  ['malformed JSON', 422, 'invalid_input', { body: '{"email":' }],
  ['an array', 422, 'invalid_input', { body: '[]' }],
  ['an unknown field', 422, 'invalid_input', { body: '{"extra":1}' }],
  ['an oversized body', 413, 'payload_too_large', { body: ' '.repeat(limits.jsonBodyBytes + 1) }],
  ['plain text', 415, 'unsupported_media_type', { contentType: 'text/plain' }],
  ['an unknown route', 404, 'not_found', { path: '/unknown' }],
  ['a malformed URL', 404, 'not_found', { path: '/shifts/%E0/cancel' }],
])('answers %s with %i %s', async (_case, expectedStatus, code, options) => {
  const { path = '/auth/logout', contentType = 'application/json', body = '{}' } = options;

  const response = await fetch(`${server.origin}/api${path}`, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });

  expect(response.status).toBe(expectedStatus);
  expect(await response.json()).toMatchObject({ code, message: expect.any(String) });
});

it('describes every endpoint in the OpenAPI document', async () => {
  const { paths } = await (await fetch(`${server.origin}/api/openapi.json`)).json();

  const operationIds = Object.values(contract).map(
    ({ path, method }) => paths[path][method.toLowerCase()].operationId,
  );

  expect(operationIds).toEqual(Object.keys(contract));
  expect(paths['/shifts'].get.parameters).toMatchObject([
    { name: 'from', required: true },
    { name: 'to', required: true },
  ]);
});

it('reports only the first problem of a large body', async () => {
  const unknownFields = Object.fromEntries(
    Array.from({ length: 50_000 }, (_, index) => [`field${index}`, 0]),
  );

  const { body } = await server.anonymous.request('signIn', {
    email: 'amira@example.test',
    password: 'wrong',
    ...unknownFields,
  });

  expect(Object.keys(body.fields)).toEqual(['field0']);
});
