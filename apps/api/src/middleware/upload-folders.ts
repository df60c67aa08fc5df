// An upload waits in a folder of its own. The process that receives it holds a lock there, which
// ends with that process, so any other can tell a killed upload from one that is under way.
import { closeSync, openSync } from 'node:fs';
import { lstat, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HOUR_MS } from '@rare/core/rules/local-time';
import { tryLock } from 'fs-native-extensions';

const PREFIX = 'rare-community-upload-';
const LOCK = 'lock';

async function removeAfter<T>(folder: string, use: () => Promise<T>): Promise<T> {
  const lock = openSync(path.join(folder, LOCK), 'a+', 0o600);
  const locked = tryLock(lock);
  try {
    return await use();
  } finally {
    closeSync(lock);
    if (locked) await rm(folder, { recursive: true, force: true });
  }
}

/** The folder is private: Multer's files are open to all, and a photo still has its location. */
export async function inUploadFolder<T>(use: (folder: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(path.join(tmpdir(), PREFIX));
  return removeAfter(folder, () => use(folder));
}

async function removeIfAbandoned(folder: string): Promise<void> {
  const stats = await lstat(folder);
  if (!stats.isDirectory()) return;
  // One that is not yet locked is a moment old, or is release 0.1.0's, which took no lock.
  const names = await readdir(folder);
  const wasLocked = names.includes(LOCK) && names.length > 1;
  if (!wasLocked && Date.now() - stats.mtimeMs < HOUR_MS) return;
  await removeAfter(folder, async () => undefined);
}

export async function removeKilledUploads(): Promise<void> {
  for (const name of await readdir(tmpdir())) {
    // One that cannot be opened has just ended, or is another user's.
    if (name.startsWith(PREFIX)) await removeIfAbandoned(path.join(tmpdir(), name)).catch(() => {});
  }
}
