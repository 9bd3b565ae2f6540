import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { buildServiceWorker } from '../scripts/build/service-worker';
import { startTestServer } from '../server/test/support/start-test-server';

import { test } from './support/fixtures';
import { reopenOffline, waitForServiceWorker } from './support/network';
import { getButton, getField, getText } from './support/screens';

const NEW_RELEASE_NOTICE = 'A new version is ready.';

const listCachedUrls = (page: Page) =>
  page.evaluate(async () => {
    const cacheNames = await caches.keys();
    const requests = await Promise.all(
      cacheNames.map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({ url }) => url);
  });

const expectCachedFile = (page: Page, name: string) =>
  expect.poll(() => listCachedUrls(page)).toContainEqual(expect.stringContaining(name));

/** Its server has a private copy of the web app, which a test may replace. */
const releaseTest = test.extend({
  server: async ({}, provide, testInfo) => {
    const webDirectory = testInfo.outputPath('web');
    await cp(process.env.E2E_WEB_DIRECTORY, webDirectory, {
      recursive: true,
      filter: (file) => !/\.(br|gz)$|pdfjs$/.test(file),
    });
    const server = await startTestServer({ webDirectory });
    await provide({ ...server, webDirectory });
    await server.stop();
    await rm(webDirectory, { recursive: true });
  },
});

async function deployRelease(webDirectory: string, releaseName: string) {
  const indexFile = path.join(webDirectory, 'index.html');
  const html = await readFile(indexFile, 'utf8');
  await writeFile(indexFile, html.replace('<body>', `<body data-release="${releaseName}">`));
  await buildServiceWorker(webDirectory);
}

test('is installable', async ({ openApp }) => {
  const page = await openApp(null);
  const devTools = await page.context().newCDPSession(page);

  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  const { errors, data } = await devTools.send('Page.getAppManifest');

  // Each Playwright context is an incognito profile.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons) await expect(await page.request.get(src)).toBeOK();
});

test("caches no API response, PDF viewer or manager's chunk for a guard", async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.guard);
  await waitForServiceWorker(page);

  await page.reload({ waitUntil: 'networkidle' });

  const cachedUrls = (await listCachedUrls(page)).join();
  expect(cachedUrls).toContain('/index.html');
  expect(cachedUrls).not.toMatch(/\/api\/|\/pdfjs\/|manager-screens/);
});

test('leaves a navigation to /api to the server', async ({ openApp }) => {
  const page = await openApp(null);
  await waitForServiceWorker(page);

  const response = await page.goto('/api/health');

  expect(response.fromServiceWorker()).toBe(false);
});

test("reopens the manager's screens offline after one visit", async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await expectCachedFile(page, 'manager-screens');

  await reopenOffline(page);

  await expect(page.getByRole('tab', { name: 'Employees' })).toBeVisible();
});

releaseTest(
  'announces a new release to an open app, and keeps typed input',
  async ({ server, company, openApp }) => {
    const page = await openApp(company.guard, { path: '/account/details' });
    await waitForServiceWorker(page);
    await getField(page, 'Name').fill('Amira Haddad-Vogt');
    await expect(getText(page, NEW_RELEASE_NOTICE)).toBeHidden();

    await deployRelease(server.webDirectory, 'next');
    await page.clock.fastForward('30:00');

    await expect(getText(page, NEW_RELEASE_NOTICE)).toBeVisible();
    await expect(getField(page, 'Name')).toHaveValue('Amira Haddad-Vogt');
  },
);

releaseTest('starts a new release when the user agrees', async ({ server, company, openApp }) => {
  const page = await openApp(company.guard);
  await waitForServiceWorker(page);
  await deployRelease(server.webDirectory, 'next');
  await page.clock.fastForward('30:00');

  await getButton(page, 'Update').click();
  await getButton(page, 'Restart').click();

  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(getText(page, 'No shifts today')).toBeVisible();
});

releaseTest(
  "caches a new release's version of a chunk that was in use",
  async ({ server, company, openApp }) => {
    const page = await openApp(company.manager);
    await expectCachedFile(page, 'manager-screens');
    const chunkPath = `_expo/static/js/web/manager-screens-${'0'.repeat(32)}.js`;
    await writeFile(path.join(server.webDirectory, chunkPath), '// The next release');

    await deployRelease(server.webDirectory, 'next');
    await page.clock.fastForward('30:00');

    await expectCachedFile(page, chunkPath);
  },
);
