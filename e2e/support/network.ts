import { type BrowserContext, expect, type Page } from '@playwright/test';

const SETTLED_SAMPLE_COUNT = 3;

export async function installFetchCounter(context: BrowserContext) {
  await context.addInitScript(() => {
    const nativeFetch = window.fetch;
    const counts = (window.fetchCounts = { started: 0, pending: 0 });
    window.fetch = (...request) => {
      counts.started++;
      counts.pending++;
      return nativeFetch(...request).finally(() => counts.pending--);
    };
  });
}

/**
 * Waits until the app has rendered and stopped fetching. Playwright's `networkidle` can fire while
 * the bundle is still being evaluated, before the app's first request.
 */
export async function waitUntilSettled(page: Page) {
  const samples = [];
  async function sampleIsSettled() {
    samples.push(await page.evaluate(() => window.fetchCounts));
    const { started } = samples.at(-SETTLED_SAMPLE_COUNT) ?? {};
    return samples
      .slice(-SETTLED_SAMPLE_COUNT)
      .every((sample) => sample.started === started && sample.pending === 0);
  }
  await expect(page.locator('body')).toHaveText(/\S/, { useInnerText: true, timeout: 30_000 });
  await expect.poll(sampleIsSettled, { intervals: [100], timeout: 30_000 }).toBe(true);
}

export async function waitForServiceWorker(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), {
      intervals: [100],
      timeout: 30_000,
    })
    .toBe('activated');
}

/** A route that is added while the service worker takes control can miss requests. */
export async function interceptRequests(page: Page, ...route: Parameters<BrowserContext['route']>) {
  await waitForServiceWorker(page);
  await page.context().route(...route);
}

/** Waits until the first load is complete, and turns off the network of the page and its worker. */
export async function goOffline(page: Page) {
  await waitForServiceWorker(page);
  await waitUntilSettled(page);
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
