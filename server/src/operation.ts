import type { Readable } from 'node:stream';

import type { Contract } from '@scheduling/domain/api/contract';
import type { EndpointInput, EndpointOutput } from '@scheduling/domain/api/endpoint';

import type { Caller, Database } from './db/database';
import type { SerializedJson } from './db/json';
import type { Db } from './db/transaction-driver';
import type { Keyring } from './keyring';
import type { Logger } from './logger';
import type { Ports } from './ports';
import type { Settings } from './settings';

export interface Services extends Ports {
  settings: Settings;
  database: Database;
  keyring: Keyring;
  logger: Logger;
}

/** An open transaction and the time at which it is taken to happen. */
export interface Transaction {
  db: Db;
  now: Date;
}

/** What a signed-in user's operation receives. `db` runs under the caller's identity. */
export interface CallerContext extends Transaction {
  caller: Caller;
  services: Services;
}

/** What an upload receives. It opens short transactions, so that slow bytes hold no connection. */
export interface UploadContext extends Omit<CallerContext, 'db'> {
  body: AsyncIterable<Buffer>;
  runTransaction: <Result>(
    operation: (context: CallerContext) => Promise<Result>,
  ) => Promise<Result>;
}

export interface Download {
  fileName: string;
  mimeType: string;
  content: Readable | Buffer | string;
}

/** What a public operation receives. It opens its own transactions. */
export interface PublicContext {
  now: Date;
  services: Services;
  client: {
    deviceName: string;
    /** The bearer token, or else the browser's session cookie. */
    readSessionToken(): string | undefined;
    setSessionCookie(token: string, expiresAt: Date): void;
    clearSessionCookie(): void;
  };
}

export type Input<Name extends keyof Contract> = EndpointInput<Contract[Name]>;
export type Output<Name extends keyof Contract> = EndpointOutput<Contract[Name]>;

type Context<E> = E extends { access: 'public' }
  ? PublicContext
  : E extends { maxUploadBytes: number }
    ? UploadContext
    : CallerContext;

type Result<Name extends keyof Contract> = Contract[Name] extends { isDownload: true }
  ? Promise<Download>
  : Output<Name> extends undefined
    ? Promise<void>
    : Output<Name> | Promise<Output<Name> | SerializedJson<Output<Name>>>;

/** One operation for each endpoint of the contract. A missing or mistyped one does not compile. */
export type Operations = {
  [Name in keyof Contract]: (context: Context<Contract[Name]>, input: Input<Name>) => Result<Name>;
};
