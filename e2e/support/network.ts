import { expect, type Page } from '@playwright/test';

export async function waitForServiceWorker(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

/** Waits until the first load is complete, and turns off the network of the page and its worker. */
export async function goOffline(page: Page) {
  await waitForServiceWorker(page);
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
}

/** Loads `path` without a network or an HTTP cache, so that only the service worker can answer. */
export async function reopenOffline(page: Page, { path = '/', time = '' } = {}) {
  await goOffline(page);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await page.goto('about:blank');
  if (time) await page.clock.setSystemTime(time);
  await page.goto(path);
}
