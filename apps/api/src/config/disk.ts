import { randomUUID } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';

/** Makes a file's creation or renaming in this folder survive a power cut. */
export async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder, and journals its entries anyway.
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Reads a file that is written once. It is never seen half-written, and of two writers one wins. */
export function readOrCreate(file: string, content: string): string {
  if (!existsSync(file)) {
    const partial = `${file}.${randomUUID()}`;
    try {
      writeFileSync(partial, content, { mode: 0o600, flush: true });
      linkSync(partial, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(partial, { force: true });
    }
  }
  return readFileSync(file, 'utf8');
}

export function freeMegabytes(folder: string): number {
  const { bavail, bsize } = statfsSync(folder);
  return Math.floor((bavail * bsize) / 2 ** 20);
}
