import type { Session } from '@scheduling/domain/api/auth';
import { ApiError } from '@scheduling/domain/api/errors';
import { MILLISECONDS_PER_DAY } from '@scheduling/domain/time/calendar';

import type { Caller } from '../../db/database';
import type { Db } from '../../db/transaction-driver';
import type { Keyring } from '../../keyring';
import type { PublicContext } from '../../operation';

const SESSION_DAYS = 30;

interface SessionRow {
  id: string;
  userId: string;
  expiresAt: string;
}

export function signSessionToken(keyring: Keyring, caller: Caller, expiresAt: string): string {
  const { sessionId: sid, userId: sub, companyId, role } = caller;
  const exp = Math.floor(Date.parse(expiresAt) / 1000);
  return keyring.sessionTokens.sign({ sid, sub, companyId, role, exp });
}

/** Reads what a token claims. The database checks the claim on every request. */
export function readCaller(keyring: Keyring, token: string | undefined): Caller | undefined {
  const claims = token ? keyring.sessionTokens.verify(token) : undefined;
  if (!claims) return undefined;
  return {
    sessionId: claims.sid,
    userId: claims.sub,
    companyId: claims.companyId,
    role: claims.role,
  };
}

export async function startSession(
  context: PublicContext,
  db: Db,
  userId: string,
): Promise<Session> {
  const { now } = context;
  const expiresAt = new Date(now.getTime() + SESSION_DAYS * MILLISECONDS_PER_DAY);
  const row = await db
    .insertInto('sessions')
    .values({
      userId,
      deviceName: context.client.deviceName,
      createdAt: now.toISOString(),
      expiresAt: expiresAt.toISOString(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const session = await describeSession(context, db, row);
  context.client.setSessionCookie(session.token, expiresAt);
  return session;
}

/** Reissues the token with the account's current role. The 30 days are not extended. */
export function refreshSession(context: PublicContext): Promise<Session> {
  const { services, now, client } = context;
  const caller = readCaller(services.keyring, client.readSessionToken());
  if (!caller) throw new ApiError('session_invalid');

  return services.database.runAsSystem(now, async (db) => {
    const row = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .selectAll('sessions')
      .where('sessions.id', '=', caller.sessionId)
      .where('expiresAt', '>', now.toISOString())
      .where('active', '=', true)
      .executeTakeFirstOrThrow(() => new ApiError('session_invalid'));
    return describeSession(context, db, row);
  });
}

/** Succeeds for an expired or already ended session too, so that a client can always retry it. */
export async function signOut({ services, now, client }: PublicContext): Promise<void> {
  const caller = readCaller(services.keyring, client.readSessionToken());
  if (caller) {
    await services.database.runAsSystem(now, (db) =>
      db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute(),
    );
  }
  client.clearSessionCookie();
}

async function describeSession(
  { services }: PublicContext,
  db: Db,
  { id, userId, expiresAt }: SessionRow,
): Promise<Session> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const caller = { sessionId: id, userId, companyId: user.companyId, role: user.role };
  return { token: signSessionToken(services.keyring, caller, expiresAt), expiresAt, user };
}
