import type { FastifyReply, FastifyRequest } from 'fastify';

import { API_PREFIX } from '@scheduling/domain/api/endpoint';

import type { Caller } from '../db/database';
import { readCaller } from '../features/auth/sessions';
import type { Keyring } from '../keyring';
import type { PublicContext, Services } from '../operation';

import { describeDevice } from './device-name';

const SESSION_COOKIE = 'session';

function readBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function readBearerCaller(keyring: Keyring, request: FastifyRequest): Caller | undefined {
  return readCaller(keyring, readBearerToken(request));
}

/** The cookie restores a browser's token after a reload. It authorises no other endpoint. */
export function createClientAccess(
  { settings, clock }: Services,
  request: FastifyRequest,
  reply: FastifyReply,
): PublicContext['client'] {
  function writeCookie(value: string, maxAge: number) {
    const cookie = request.server.serializeCookie(SESSION_COOKIE, value, {
      maxAge,
      path: `${API_PREFIX}/auth`,
      httpOnly: true,
      sameSite: 'strict',
      secure: settings.PUBLIC_URL.startsWith('https:'),
    });
    reply.header('set-cookie', cookie);
  }

  return {
    get deviceName() {
      return describeDevice(request.headers['user-agent']);
    },
    readSessionToken: () =>
      readBearerToken(request) ??
      request.server.parseCookie(request.headers.cookie ?? '')[SESSION_COOKIE],
    setSessionCookie(token, expiresAt) {
      writeCookie(token, Math.ceil((expiresAt.getTime() - clock.now().getTime()) / 1000));
    },
    clearSessionCookie() {
      writeCookie('', 0);
    },
  };
}
