import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:tls';

import { Agent, fetch } from 'undici';
import { expect, onTestFinished } from 'vitest';

import { it } from './support/fixtures';
import { startTcpProxy } from './support/tcp-proxy';

const HTTPS_SETTINGS = { PUBLIC_URL: 'https://shifts.example.test', LISTEN_HOST: '127.0.0.1' };

function createCertificate(directory: string) {
  const files = { TLS_CERT_FILE: `${directory}/cert.pem`, TLS_KEY_FILE: `${directory}/key.pem` };
  const options =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem';
  execFileSync('openssl', options.split(' '), { cwd: directory, stdio: 'pipe' });
  return { files, cert: readFileSync(files.TLS_CERT_FILE), key: readFileSync(files.TLS_KEY_FILE) };
}

async function expectSecureResponses(origin: string, ca: Buffer) {
  const dispatcher = new Agent({ connect: { ca } });
  onTestFinished(() => dispatcher.destroy());
  const page = await fetch(`${origin}/month`, { dispatcher });
  const signOut = await fetch(`${origin}/api/auth/logout`, { dispatcher, method: 'POST' });

  expect(await page.text()).toBe('<title>Web app</title>');
  expect(signOut.headers.get('set-cookie')).toContain('; Secure');
  for (const { headers } of [page, signOut]) {
    expect(Object.fromEntries(headers)).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'x-content-type-options': 'nosniff',
    });
  }
}

it('serves the API and the web app over TLS', async ({ startServer, scratchDirectory }) => {
  const { files, cert } = createCertificate(scratchDirectory);

  const { origin } = await startServer({ ...HTTPS_SETTINGS, ...files });

  await expectSecureResponses(origin, cert);
});

it('serves them behind a proxy that terminates TLS', async ({ startServer, scratchDirectory }) => {
  const { cert, key } = createCertificate(scratchDirectory);
  const { origin } = await startServer({ ...HTTPS_SETTINGS, TRUST_PROXY: 'true' });

  const proxy = await startTcpProxy(
    { host: '127.0.0.1', port: new URL(origin).port },
    (onConnection) => createServer({ cert, key }, onConnection),
  );
  onTestFinished(proxy.stop);

  await expectSecureResponses(`https://127.0.0.1:${proxy.port}`, cert);
});

it('limits the rate by the address that the proxy appended', async ({ startServer }) => {
  const { anonymous } = await startServer({ ...HTTPS_SETTINGS, TRUST_PROXY: 'true' });
  async function getRemainingCount(forwardedFor: string) {
    const { headers } = await anonymous.request(
      'getConfig',
      {},
      { 'x-forwarded-for': forwardedFor },
    );
    return Number(headers.get('x-ratelimit-remaining'));
  }

  const firstCount = await getRemainingCount('203.0.113.1');

  expect(await getRemainingCount('203.0.113.2')).toBe(firstCount);
  expect(await getRemainingCount('203.0.113.3, 203.0.113.1')).toBe(firstCount - 1);
});
