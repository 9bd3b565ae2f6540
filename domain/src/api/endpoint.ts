import type { Infer, Shape } from './shape';

/** `member` is any signed-in user; `employee` and `manager` require that role. */
export type Access = 'public' | 'member' | 'employee' | 'manager';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `/api`. Every `{parameter}` is a UUID. */
  path: string;
  access: Access;
  summary: string;
  /** The query string of a GET or an upload, otherwise the JSON body. */
  input?: Shape<object>;
  /** The JSON response. An endpoint without one responds with 204. */
  output?: Shape;
  /** The output is one page of a list; see `paging.ts`. */
  isPaged?: true;
  /** Set when the request body is a file. */
  maxUploadBytes?: number;
  /** The response is a file. */
  isDownload?: true;
  /** It may write tens of thousands of shifts, so the app waits longer for it. */
  isBulk?: true;
  /** A GET that stores what it computes, so its transaction cannot be read-only. */
  fillsCache?: true;
  /** The app keeps the last response on the device, and shows it while offline. */
  isCachedOffline?: true;
}

export const API_PREFIX = '/api';

export function defineEndpoints<const Table extends Record<string, Endpoint>>(table: Table): Table {
  return table;
}

type PathParameters<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Record<Name, string> & PathParameters<Rest>
  : object;

/** Path parameters and input fields as one object, the way clients and handlers see them. */
export type EndpointInput<E extends Endpoint> = PathParameters<E['path']> &
  (E extends { input: Shape<infer Input> } ? Input : object);

export interface Page<Items> {
  items: Items;
  nextCursor: string | null;
}

export type EndpointOutput<E extends Endpoint> = E extends { output: infer Output }
  ? E extends { isPaged: true }
    ? Page<Infer<Output>>
    : Infer<Output>
  : undefined;

export function hasQueryInput(endpoint: Endpoint): boolean {
  return endpoint.method === 'GET' || endpoint.maxUploadBytes !== undefined;
}

export function listPathParameters(endpoint: Endpoint): string[] {
  return (endpoint.path.match(/\{\w+\}/g) ?? []).map((placeholder) => placeholder.slice(1, -1));
}
