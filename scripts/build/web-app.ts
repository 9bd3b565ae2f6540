import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { runExpo } from './run-expo';
import { buildServiceWorker } from './service-worker';

const COMPRESSIBLE_FILE = /\.(html|m?js|json|webmanifest|svg|ttf|wasm)$/;

export async function buildWebApp(outputDirectory: string): Promise<void> {
  await exportWebApp(outputDirectory);
  await buildServiceWorker(outputDirectory);
  await copyPdfViewer(outputDirectory);
  await precompressFiles(outputDirectory);
}

async function exportWebApp(outputDirectory: string): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]);
}

/** pdf.js loads its own worker, fonts and decoders by URL, so it is served as it is published. */
async function copyPdfViewer(outputDirectory: string): Promise<void> {
  const packageDirectory = path.dirname(
    createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
  );
  const parts = [
    'legacy/build/pdf.min.mjs',
    'legacy/build/pdf.worker.min.mjs',
    'cmaps',
    'standard_fonts',
    'wasm',
  ];
  for (const part of parts) {
    await cp(path.join(packageDirectory, part), path.join(outputDirectory, 'pdfjs', part), {
      recursive: true,
    });
  }
}

/** The server sends these as they are, so it can afford the slowest and smallest setting. */
async function precompressFiles(directory: string): Promise<void> {
  const fileNames = await readdir(directory, { recursive: true });
  const files = fileNames
    .filter((name) => COMPRESSIBLE_FILE.test(name))
    .map((name) => path.join(directory, name));
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}
