import { API_PREFIX, type Endpoint, hasQueryInput, listPathParameters } from './endpoint';

export interface HttpRequest {
  method: Endpoint['method'];
  /** Path and query string, relative to the server's origin. */
  url: string;
  body?: Record<string, unknown>;
}

/** Distributes an endpoint's flat input over path, query string and body. */
export function buildRequest(endpoint: Endpoint, input: object): HttpRequest {
  const { method } = endpoint;
  const pathParameters = listPathParameters(endpoint);
  const fields: [string, unknown][] = [];
  let url = API_PREFIX + endpoint.path;

  for (const [name, value] of Object.entries(input)) {
    if (pathParameters.includes(name)) url = url.replace(`{${name}}`, encodeValue(value));
    else if (value !== undefined) fields.push([name, value]);
  }

  if (!hasQueryInput(endpoint))
    return { method, url, body: endpoint.input && Object.fromEntries(fields) };
  const query = fields.map(([name, value]) => `${name}=${encodeValue(value)}`).join('&');
  return { method, url: query ? `${url}?${query}` : url };
}

function encodeValue(value: unknown): string {
  return encodeURIComponent(String(value));
}
