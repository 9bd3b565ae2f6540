import { createDecipheriv, createECDH, hkdfSync, randomBytes } from 'node:crypto';

import { MockAgent } from 'undici';
import { expect, it } from 'vitest';
import { generateVAPIDKeys } from 'web-push';

import { createWebPushNotifier } from '../../adapters/web-push-notifier';

const ORIGIN = 'https://fcm.googleapis.com';
const content = { title: 'New shift', body: 'Sat 18:00–02:00, Harbour Gate', data: {} };

const dispatcher = new MockAgent();
dispatcher.disableNetConnect();
const notifier = createWebPushNotifier({
  keys: generateVAPIDKeys(),
  publicUrl: 'https://shifts.example.test',
  dispatcher,
});
const browserKeys = createECDH('prime256v1');
const browserPublicKey = browserKeys.generateKeys();
const authSecret = randomBytes(16);

function buildToken(endpoint = `${ORIGIN}/push`, publicKey = browserPublicKey) {
  return JSON.stringify({
    endpoint,
    keys: { p256dh: publicKey.toString('base64url'), auth: authSecret.toString('base64url') },
  });
}

const interceptPush = () => dispatcher.get(ORIGIN).intercept({ method: 'POST', path: '/push' });
const sendPush = () => notifier.send('user', { to: buildToken(), ...content });
const registerToken = (token: string) => notifier.register({ token, platform: 'web' });

/** Decrypts a single aes128gcm record (RFC 8291), as the browser does. */
function decryptPayload(body: Buffer) {
  const [salt, senderKey, record] = [
    body.subarray(0, 16),
    body.subarray(21, 86),
    body.subarray(86),
  ];
  const keyInfo = Buffer.concat([Buffer.from('WebPush: info\0'), browserPublicKey, senderKey]);
  const keyMaterial = Buffer.from(
    hkdfSync('sha256', browserKeys.computeSecret(senderKey), authSecret, keyInfo, 32),
  );
  const deriveBytes = (label, length) =>
    Buffer.from(hkdfSync('sha256', keyMaterial, salt, `Content-Encoding: ${label}\0`, length));
  const decipher = createDecipheriv(
    'aes-128-gcm',
    deriveBytes('aes128gcm', 16),
    deriveBytes('nonce', 12),
  );
  decipher.setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([decipher.update(record.subarray(0, -16)), decipher.final()]);
  return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)).toString());
}

it("encrypts the message for the browser's key", async () => {
  const bodies = [];
  interceptPush().reply(201, ({ body }) => {
    bodies.push(Buffer.from(body));
    return '';
  });

  expect(await sendPush()).toEqual({ status: 'accepted' });
  expect(bodies.map(decryptPayload)).toEqual([content]);
});

it.each([
  [404, 'invalid_token'],
  [410, 'invalid_token'],
  [403, 'rejected'],
])('maps %i to %s', async (statusCode, status) => {
  interceptPush().reply(statusCode, '');

  expect(await sendPush()).toMatchObject({ status });
});

it.each([429, 503])('throws on %i, so that the push is retried', async (statusCode) => {
  interceptPush().reply(statusCode, '');

  await expect(sendPush()).rejects.toThrow(`answered ${statusCode}`);
});

it.each([
  [`${ORIGIN}/push`, true],
  ['https://example.test/push', false],
  [`${ORIGIN}.example.test/push`, false],
  [`${ORIGIN}@example.test/push`, false],
])('registers %s: %s', async (endpoint, isAccepted) => {
  expect(await registerToken(buildToken(endpoint))).toBe(isAccepted);
});

it('refuses a public key that is not on the curve', async () => {
  expect(await registerToken(buildToken(`${ORIGIN}/push`, Buffer.alloc(65, 4)))).toBe(false);
});
