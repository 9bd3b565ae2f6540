import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { FileStore } from '../src/ports';

async function syncToDisk(fileOrDirectory: string): Promise<number> {
  const handle = await open(fileOrDirectory);
  try {
    await handle.sync();
    return (await handle.stat()).size;
  } finally {
    await handle.close();
  }
}

export function createDiskFileStore(rootDirectory: string): FileStore {
  const getPath = (key: string) => path.join(rootDirectory, key);
  const createDirectoryFor = (key: string) =>
    mkdir(path.dirname(getPath(key)), { recursive: true, mode: 0o700 });

  return {
    async write(key, content) {
      await createDirectoryFor(key);
      await writeFile(getPath(key), content, { mode: 0o600 });
      return syncToDisk(getPath(key));
    },
    async read(key) {
      return (await open(getPath(key))).createReadStream();
    },
    async move(fromKey, toKey) {
      await createDirectoryFor(toKey);
      await rename(getPath(fromKey), getPath(toKey));
      // A rename survives a power cut only once its directory is synced.
      await syncToDisk(path.dirname(getPath(toKey)));
    },
    delete: (key) => rm(getPath(key), { force: true }),
  };
}
