import type { Endpoint, EndpointInput, EndpointOutput } from '@scheduling/domain/api/endpoint';
import type { ErrorBody } from '@scheduling/domain/api/errors';
import { NEXT_CURSOR_HEADER } from '@scheduling/domain/api/paging';
import { buildRequest } from '@scheduling/domain/api/request';

import type { Ports } from '../ports';

import { setOnline } from './connection-store';
import type { RawResponse } from './raw-response';
import { createUnreachableError, RequestError } from './request-error';

export const REQUEST_TIMEOUT_MS = 10_000;
export const BULK_TIMEOUT_MS = 120_000;

export function buildAuthorization(token: string | null): Record<string, string> {
  return token ? { authorization: `Bearer ${token}` } : {};
}

export function throwUnreachable(): never {
  setOnline(false);
  throw createUnreachableError();
}

/** Returns the JSON of a successful response, and throws a `RequestError` for any other. */
export function readResponse({ status, body }: RawResponse): unknown {
  let json: unknown;
  try {
    json = status === 204 ? undefined : JSON.parse(body);
  } catch {
    // A proxy's error page or a captive portal answered in place of the server.
    throwUnreachable();
  }
  const error = status < 300 ? null : new RequestError(status, json as ErrorBody);
  setOnline(error?.code !== 'service_unavailable');
  if (error) throw error;
  return json;
}

/** One HTTP request, without any session handling. */
export async function sendRequest<E extends Endpoint>(
  { origin, credentials }: Ports['server'],
  endpoint: E,
  input: EndpointInput<E>,
  token: string | null,
): Promise<EndpointOutput<E>> {
  const { method, url, body } = buildRequest(endpoint, input);
  const timeoutMs = endpoint.isBulk ? BULK_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const response = await fetchWithTimeout(origin + url, timeoutMs, {
    method,
    credentials,
    headers: { ...buildAuthorization(token), ...(body && { 'content-type': 'application/json' }) },
    body: body && JSON.stringify(body),
  }).catch(throwUnreachable);

  const json = readResponse(response);
  const nextCursor = response.headers.get(NEXT_CURSOR_HEADER);
  return (endpoint.isPaged ? { items: json, nextCursor } : json) as EndpointOutput<E>;
}

async function fetchWithTimeout(url: string, timeoutMs: number, init: RequestInit) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { status: response.status, headers: response.headers, body: await response.text() };
  } finally {
    clearTimeout(timer);
  }
}
