import fc from 'fast-check';
import { expect, it } from 'vitest';

import { contract } from '@scheduling/domain/api/contract';
import { buildRequest } from '@scheduling/domain/api/request';

import { prepareSample } from '../support/access-samples';
import { setUpServer } from '../support/set-up-server';

import { arbitraryJson, BAD_BODIES, BAD_JSON_VALUES, HUGE_JSON_ARRAY } from './support/bad-values';

const PLACEHOLDER = 'PLACEHOLDER';
const MAX_URL_VALUE_LENGTH = 3_000;
const GENERATED_CASE_COUNT = 10;

// In process, because the access samples set the clock and read mailed codes.
const server = await setUpServer();

function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function listBadValues(fields: object, path: string[]): string[] {
  if (path.length === 0) return BAD_BODIES;
  const isList = Array.isArray(path.reduce((parent, key) => parent[key], fields));
  return isList ? [...BAD_JSON_VALUES, HUGE_JSON_ARRAY] : BAD_JSON_VALUES;
}

function insertPlaceholder(value, [key, ...remainingPath]: string[]) {
  if (key === undefined) return PLACEHOLDER;
  return Object.assign(structuredClone(value), {
    [key]: insertPlaceholder(value[key], remainingPath),
  });
}

function toUrlValue(json: string): string {
  const text = json.startsWith('"') ? JSON.parse(json) : json;
  return encodeURIComponent(text.slice(0, MAX_URL_VALUE_LENGTH).toWellFormed());
}

/** The valid request with `json` at `path`. The empty path stands for the whole body. */
function buildBadRequest(endpoint, { fileContent, ...input }, path: string[], json: string) {
  if (path.length === 0) {
    const { url } = buildRequest(endpoint, input);
    return endpoint.method === 'GET'
      ? { url: `${url.split('?')[0]}?${toUrlValue(json)}` }
      : { url, body: json };
  }
  const { url, body } = buildRequest(endpoint, insertPlaceholder(input, path));
  return {
    url: url.replace(PLACEHOLDER, () => toUrlValue(json)),
    body: fileContent ?? JSON.stringify(body)?.replace(`"${PLACEHOLDER}"`, () => json),
  };
}

it.each(Object.entries(contract))(
  '%s never answers bad input with a 5xx',
  async (operationName, endpoint) => {
    const { caller, input } = await prepareSample(server, operationName);
    const { fileContent, ...fields } = input;
    const omittedFields = Object.keys(endpoint.input?.schema.describe().keys ?? {}).filter(
      (name) => !(name in fields),
    );
    const paths = [[], ...listPaths(fields), ...omittedFields.map((name) => [name])];

    async function expectNoServerError(path: string[], json: string) {
      const { url, body } = buildBadRequest(endpoint, input, path, json);
      const headers = {
        authorization: `Bearer ${caller.token}`,
        'content-type': 'application/json',
      };
      const response = await fetch(server.origin + url, { method: endpoint.method, headers, body });
      await response.arrayBuffer();
      expect(response.status, `${path.join('.')} = ${json.slice(0, 60)}`).toBeLessThan(500);
    }

    for (const path of paths) {
      await Promise.all(listBadValues(fields, path).map((json) => expectNoServerError(path, json)));
    }
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), arbitraryJson, expectNoServerError),
      { numRuns: GENERATED_CASE_COUNT },
    );
  },
);
