import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import type { KeyValueStorage } from '@sconce/core/storage';
import writeFileAtomic from 'write-file-atomic';

const EXTENSION = '.json';

/** Stores one file per key. Only the current user can read them: one holds the bridge's token. */
export async function openFileStorage(directory: string): Promise<KeyValueStorage> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  const getPath = (key: string): string =>
    path.join(directory, encodeURIComponent(key) + EXTENSION);
  return {
    getItem: (key) =>
      readFile(getPath(key), 'utf8').catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    setItem: (key, value) => writeFileAtomic(getPath(key), value, { mode: 0o600 }),
    removeItem: (key) => rm(getPath(key), { force: true }),
    getAllKeys: async () =>
      (await readdir(directory))
        .filter((fileName) => fileName.endsWith(EXTENSION))
        .map((fileName) => decodeURIComponent(path.basename(fileName, EXTENSION))),
  };
}
