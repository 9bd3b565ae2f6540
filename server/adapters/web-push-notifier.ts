import { ECDH } from 'node:crypto';

import Joi from 'joi';
import { type Dispatcher, request } from 'undici';
import { generateRequestDetails, type PushSubscription, type VapidKeys } from 'web-push';

import { PUSH_LIFETIME_SECONDS } from '@scheduling/domain/api/notifications';

import type { Notifier, PushResult } from '../src/ports';

const TIMEOUT_MS = 8_000;

/** The client names the endpoint, so only the browser makers' own push services are accepted. */
const PUSH_SERVICE_PATTERN =
  /^https:\/\/(fcm\.googleapis\.com|updates\.push\.services\.mozilla\.com|web\.push\.apple\.com|[a-z\d-]+\.notify\.windows\.com)\/[!-~]*$/;

/** Throws unless `key` is a point on P-256. Every send to any other key would fail. */
function validatePublicKey(key: string): string {
  ECDH.convertKey(key, 'prime256v1', 'base64url');
  return key;
}

const subscriptionSchema = Joi.object<PushSubscription>({
  endpoint: Joi.string().pattern(PUSH_SERVICE_PATTERN),
  keys: Joi.object({
    p256dh: Joi.string()
      .pattern(/^[\w-]{87}=?$/)
      .custom(validatePublicKey),
    auth: Joi.string().pattern(/^[\w-]{22}(==)?$/),
  }),
}).prefs({ presence: 'required', stripUnknown: true });

/** A browser's push token is its `PushSubscription` as JSON. */
function parseSubscription(token: string): PushSubscription | undefined {
  try {
    return Joi.attempt(JSON.parse(token), subscriptionSchema);
  } catch {
    return undefined;
  }
}

function toPushResult(statusCode: number): PushResult {
  if (statusCode < 300) return { status: 'accepted' };
  if (statusCode === 404 || statusCode === 410) return { status: 'invalid_token' };
  if (statusCode === 429 || statusCode >= 500)
    throw new Error(`The push service answered ${statusCode}`);
  return { status: 'rejected', reason: `HTTP ${statusCode}` };
}

interface WebPushOptions {
  keys: VapidKeys;
  publicUrl: string;
  dispatcher?: Dispatcher;
}

export function createWebPushNotifier({ keys, publicUrl, dispatcher }: WebPushOptions): Notifier {
  const vapidDetails = { ...keys, subject: `https://${new URL(publicUrl).host}` };
  return {
    register: ({ token }) => Promise.resolve(parseSubscription(token) !== undefined),

    async send(_userId, { to, ...content }) {
      const subscription = parseSubscription(to);
      if (!subscription) return { status: 'invalid_token' };
      const { endpoint, method, headers, body } = generateRequestDetails(
        subscription,
        JSON.stringify(content),
        {
          vapidDetails,
          TTL: PUSH_LIFETIME_SECONDS,
          urgency: 'high',
        },
      );
      // `request` follows no redirect, which could lead away from the accepted hosts.
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const response = await request(endpoint, { method, headers, body, dispatcher, signal });
      await response.body.dump();
      return toPushResult(response.statusCode);
    },
  };
}
