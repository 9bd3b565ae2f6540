import { contract, type Contract } from '@scheduling/domain/api/contract';
import { buildRequest } from '@scheduling/domain/api/request';

/** Calls the API over HTTP by operation name, with `token` as the bearer if there is one. */
export function createApiClient(origin: string, token?: string) {
  const authorization = token ? { authorization: `Bearer ${token}` } : {};

  /** Resolves to the response, whatever its status. `fileContent` is an upload's bytes or stream. */
  async function request(name: keyof Contract, { fileContent, ...input } = {}, headers = {}) {
    const { method, url, body } = buildRequest(contract[name], input);
    const response = await fetch(origin + url, {
      method,
      headers: {
        ...authorization,
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: fileContent ?? (body && JSON.stringify(body)),
      duplex: 'half',
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  /** Resolves to the response body, and rejects unless the request succeeded. */
  async function call(name: keyof Contract, input = {}) {
    const { status, body } = await request(name, input);
    if (status >= 300) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return { request, call, token };
}
