import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { afterAll, expect, inject, it } from 'vitest';

import { startTestServer } from '../support/start-test-server';
import { createTestCompany } from '../support/test-company';

const BUNDLE_NAME = `entry-${'0a'.repeat(16)}.js`;

const webDirectory = await mkdtemp(path.join(tmpdir(), 'scheduling-web-'));
for (const name of ['index.html', BUNDLE_NAME]) {
  await writeFile(path.join(webDirectory, name), name);
  await writeFile(path.join(webDirectory, `${name}.gz`), gzipSync(name));
}
const server = await startTestServer({ templateName: inject('templateName'), webDirectory });
afterAll(() => Promise.all([server.stop(), rm(webDirectory, { recursive: true })]));

it.each([
  ['/month', { 'cache-control': 'no-cache', 'content-encoding': 'gzip' }],
  [
    `/${BUNDLE_NAME}`,
    { 'cache-control': expect.stringContaining('immutable'), 'content-encoding': 'gzip' },
  ],
  ['/api/health', { 'cache-control': 'no-store' }],
  ['/api/openapi.json', { 'content-encoding': 'gzip' }],
  ['/api/docs', { 'content-type': expect.stringContaining('text/html') }],
  ['/api/docs/swagger-ui-bundle.js', { 'content-encoding': 'gzip' }],
])('serves %s with its cache, compression and security headers', async (url, expectedHeaders) => {
  const response = await fetch(server.origin + url);

  expect(response.status).toBe(200);
  expect(await response.text()).not.toBe('');
  expect(Object.fromEntries(response.headers)).toMatchObject({
    ...expectedHeaders,
    'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
  });
});

it('compresses a long list', async () => {
  const { manager, addSite } = await createTestCompany(server);
  await Promise.all(
    Array.from({ length: 50 }, (_, index) => addSite({ name: `Site ${index}`.padEnd(200, '.') })),
  );

  const { headers, body } = await manager.request('listSites');

  expect(headers.get('content-encoding')).toBe('gzip');
  expect(body).toHaveLength(51);
});
