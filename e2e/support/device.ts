import { randomUUID } from 'node:crypto';

import type { Browser, BrowserContextOptions } from '@playwright/test';

import type { TestServer } from '../../server/test/support/start-test-server';

import { installFetchCounter, waitUntilSettled } from './network';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1440, height: 900 };

/** What a browser holds after signing in: the session cookie and the persisted account. */
function buildSignedInState(origin: string, { session }) {
  const account = {
    userId: session.user.id,
    role: session.user.role,
    expiresAt: session.expiresAt,
  };
  const cookie = {
    name: 'session',
    value: session.token,
    domain: new URL(origin).hostname,
    path: '/api/auth',
  };
  return {
    cookies: [{ ...cookie, expires: -1, httpOnly: true, secure: false, sameSite: 'Strict' }],
    origins: [
      {
        origin,
        localStorage: [
          { name: 'session', value: JSON.stringify({ state: { account }, version: 0 }) },
        ],
      },
    ],
  };
}

interface DeviceOptions extends BrowserContextOptions {
  path?: string;
}

/** `user` is null for a device on which nobody is signed in. Managers get a desk-sized window. */
export async function openDevice(
  browser: Browser,
  server: TestServer,
  user,
  { path = '/', ...options }: DeviceOptions = {},
) {
  const context = await browser.newContext({
    baseURL: server.origin,
    viewport: user?.role === 'manager' ? DESK : PHONE,
    timezoneId: 'Europe/Berlin',
    locale: 'en-GB',
    permissions: ['notifications', 'clipboard-read', 'clipboard-write'],
    storageState: user ? buildSignedInState(server.origin, user) : undefined,
    ...options,
  });
  await context.clock.install({ time: server.clock.now() });
  await installFetchCounter(context);
  // Subscribing needs the browser maker's push service; `push-service.ts` stands in for it.
  await context.addInitScript((endpoint) => {
    PushManager.prototype.subscribe = async () => ({ endpoint });
  }, `https://push.example.test/${randomUUID()}`);

  const page = await context.newPage();
  const consoleErrors: string[] = [];
  page.on('pageerror', (error) => {
    // pdf.js throws this inside its own worker when a viewer closes before its file has loaded.
    if (error.message !== 'Worker was terminated') consoleErrors.push(String(error.stack));
  });
  page.on('console', (message) => {
    // Chromium itself logs every 4xx response and every request that fails while offline.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      consoleErrors.push(message.text());
  });
  await page.goto(path);
  await waitUntilSettled(page);
  return { page, consoleErrors };
}
