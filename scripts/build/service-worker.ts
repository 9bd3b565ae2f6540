import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { hasContentHash } from '@scheduling/server/src/http/web-app';

import type { Release } from '../../app/service-worker/release';

import { APP_DIRECTORY } from './run-expo';

const FONT_URL_PATTERN = /^\/assets\/.*\.ttf$/;
const CHUNK_URL_PATTERN = /^\/_expo\/.*\.js$/;

/** Precaches index.html, the files that it references, and the fonts. */
async function describeRelease(webDirectory: string): Promise<Release> {
  const readUrl = (url: string) => readFile(path.join(webDirectory, url));
  const fileNames = await readdir(webDirectory, { recursive: true });
  const urls = fileNames.map((name) => `/${name.replaceAll(path.sep, '/')}`).sort();
  const html = await readUrl('/index.html');
  const isPrecached = (url: string) =>
    url === '/index.html' || html.includes(`"${url}"`) || FONT_URL_PATTERN.test(url);

  return {
    precacheEntries: await Promise.all(
      urls.filter(isPrecached).map(async (url) => ({
        url,
        // Without a revision, Workbox reuses the HTTP cache's copy instead of downloading another.
        revision: hasContentHash(url) ? null : hash('sha256', await readUrl(url)),
      })),
    ),
    lazyChunkUrls: urls.filter((url) => CHUNK_URL_PATTERN.test(url) && !isPrecached(url)),
  };
}

export async function buildServiceWorker(webDirectory: string): Promise<void> {
  await build({
    entryPoints: [path.join(APP_DIRECTORY, 'service-worker/main.ts')],
    outfile: path.join(webDirectory, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { RELEASE: JSON.stringify(await describeRelease(webDirectory)) },
  });
}
