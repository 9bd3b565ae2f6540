import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildServer, dependencies } from '../../../../scripts/build/server';

/** Builds the server outside the checkout, where it can import only its production dependencies. */
export async function buildRelease() {
  const directory = await mkdtemp(path.join(tmpdir(), 'scheduling-release-'));
  await buildServer(directory);
  await writeFile(path.join(directory, 'package.json'), '{"type":"module"}');
  await mkdir(path.join(directory, 'web'));
  await writeFile(path.join(directory, 'web/index.html'), '<title>Web app</title>');
  for (const name of Object.keys(dependencies)) {
    const link = path.join(directory, 'node_modules', name);
    const candidates = ['server', '.'].map((parent) => path.resolve(parent, 'node_modules', name));
    await mkdir(path.dirname(link), { recursive: true });
    await symlink(candidates.find(existsSync), link);
  }
  return directory;
}
