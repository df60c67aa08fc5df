import path from 'node:path';
import type { Readable } from 'node:stream';
import type { Config } from '../config/env';
import { perContext } from '../context';
import { folderStorage } from './storage-folder';
import { s3Storage } from './storage-s3';

/** Where uploaded files are kept. A key is a plain file name that the server made. */
export interface Storage {
  /** The file is there whole, or not at all. */
  put(key: string, content: Buffer | Readable): Promise<void>;
  /** Undefined when there is no such file. */
  get(key: string): Promise<Readable | undefined>;
  remove(key: string): Promise<void>;
  keys(): AsyncIterable<string>;
  /** Checks that it can be used, and gives a name that is the same in every process that shares it. */
  identify(): Promise<string>;
}

export function openStorage({ S3_URL, DATA_DIR }: Config): Storage {
  return S3_URL ? s3Storage(S3_URL) : folderStorage(path.join(DATA_DIR, 'files'));
}

export const storage = perContext(({ config }) => openStorage(config));
