import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readOrCreate, syncFolder } from '../config/disk';
import type { Storage } from './storage';

/** Names that start with a dot are the folder's own, and are not keys. */
export function folderStorage(folder: string): Storage {
  const fileOf = (key: string): string => path.join(folder, key);
  const makeFolder = () => mkdir(folder, { recursive: true, mode: 0o700 });
  return {
    async put(key, content) {
      await makeFolder();
      try {
        await writeFile(fileOf(`.${key}`), content, { mode: 0o600, flush: true });
        await rename(fileOf(`.${key}`), fileOf(key));
      } catch (error) {
        await rm(fileOf(`.${key}`), { force: true });
        throw error;
      }
      await syncFolder(folder);
    },
    get: (key) =>
      open(fileOf(key)).then(
        (file) => file.createReadStream(),
        (error: NodeJS.ErrnoException) =>
          error.code === 'ENOENT' ? undefined : Promise.reject(error),
      ),
    async remove(key) {
      // A process that was killed while writing leaves the partial file.
      for (const name of [key, `.${key}`]) await rm(fileOf(name), { force: true });
    },
    async *keys() {
      await makeFolder();
      yield* (await readdir(folder)).filter((name) => !name.startsWith('.'));
    },
    async identify() {
      await makeFolder();
      return readOrCreate(fileOf('.identity'), randomUUID());
    },
  };
}
