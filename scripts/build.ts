import { rm } from 'node:fs/promises';
import path from 'node:path';

import { buildServer, writeServerManifest } from './build/server';
import { buildWebApp } from './build/web-app';

const outputDirectory = path.resolve(import.meta.dirname, '../dist');

await rm(outputDirectory, { recursive: true, force: true });
await buildServer(outputDirectory);
await writeServerManifest(outputDirectory);
await buildWebApp(path.join(outputDirectory, 'web'));
console.log(`Built ${outputDirectory}`);
