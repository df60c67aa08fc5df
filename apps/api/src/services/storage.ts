import { createReadStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { perContext } from '../context';

/** Where uploaded files are kept. A key is a plain file name that the server made. */
export interface Storage {
  put(key: string, content: Buffer | Readable): Promise<void>;
  /** Undefined when there is no such file. */
  get(key: string): Promise<Readable | undefined>;
  remove(key: string): Promise<void>;
  keys(): AsyncIterable<string>;
}

function folderStorage(folder: string): Storage {
  const fileOf = (key: string): string => path.join(folder, key);
  return {
    async put(key, content) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(fileOf(`.${key}`), content, { mode: 0o600, flush: true });
      await rename(fileOf(`.${key}`), fileOf(key));
    },
    async get(key) {
      const exists = await stat(fileOf(key)).catch(() => undefined);
      return exists && createReadStream(fileOf(key));
    },
    remove: (key) => rm(fileOf(key), { force: true }),
    async *keys() {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      yield* (await readdir(folder)).filter((name) => !name.startsWith('.'));
    },
  };
}

export const storage = perContext(({ config }) =>
  folderStorage(path.join(config.DATA_DIR, 'files')),
);
