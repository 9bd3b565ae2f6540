import { type Browser, chromium } from '@playwright/test';
import which from 'which';

import { StartupError } from '@scheduling/server/src/startup-error';

export function findChromium(): string {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(Boolean);
  if (!executablePath)
    throw new StartupError('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** The browser resolves no host but this machine, so nothing that it runs can leave it. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
      '--use-fake-device-for-media-stream',
    ],
  });
}
