import type { Readable } from 'node:stream';

import type { NotificationContent, PushToken } from '@scheduling/domain/api/notifications';

import type { Tasks } from './threads/tasks';

export interface Clock {
  now(): Date;
}

export interface PushMessage extends NotificationContent {
  /** The device's push token. */
  to: string;
}

export type PushResult =
  | { status: 'accepted'; receiptId?: string }
  /** The platform no longer knows the token. */
  | { status: 'invalid_token' }
  /** A refusal that a retry cannot change, such as wrong credentials. */
  | { status: 'rejected'; reason: string };

export interface Notifier {
  /** Resolves to whether this notifier can deliver to the token. Only then is it stored. */
  register(token: PushToken): Promise<boolean>;
  /** Rejects on a failure that is worth retrying. */
  send(userId: string, message: PushMessage): Promise<PushResult>;
  /** The final results of accepted messages by receipt id. Those not yet known are left out. */
  fetchReceipts?(receiptIds: string[]): Promise<Map<string, PushResult>>;
}

export interface CodeMessage {
  to: string;
  code: string;
  validMinutes: number;
}

/** Delivers one-time codes, by mail or SMS. */
export interface CodeSender {
  send(message: CodeMessage): Promise<void>;
}

/** Private storage. A write or move is durable once it resolves. */
export interface FileStore {
  /** Resolves to the size in bytes. */
  write(key: string, content: Buffer | AsyncIterable<Buffer>): Promise<number>;
  read(key: string): Promise<Readable>;
  move(fromKey: string, toKey: string): Promise<void>;
  /** Succeeds when there is no such file. */
  delete(key: string): Promise<void>;
}

/** Holds nothing that a user typed: no message, no request, and the user's id alone. */
export interface ErrorReport {
  source: string;
  name: string;
  frames: { fileName: string; methodName: string; lineNumber: number; columnNumber: number }[];
  userId?: string;
}

export interface ErrorReporter {
  /** Sends in the background and never throws. */
  report(report: ErrorReport): void;
  flush(): Promise<void>;
}

export interface ThreadPool {
  run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

/** What an entry point hands in. Nothing under `src/` knows the implementations. */
export interface Ports {
  clock: Clock;
  files: FileStore;
  threads: ThreadPool;
  notifier: Notifier;
  /** The key that browsers subscribe with, or null when `notifier` has no Web Push. */
  webPushPublicKey: string | null;
  /** Null when no mail server is configured. */
  codeSender: CodeSender | null;
  errorReporter: ErrorReporter | null;
}
