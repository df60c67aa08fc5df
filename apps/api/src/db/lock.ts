import { closeSync, openSync } from 'node:fs';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../config/env';

export class FolderInUse extends OperatorError {}

/**
 * Takes the data folder for this process, and returns the way to give it back. The operating
 * system holds the lock, so it lasts exactly as long as its holder, however that ends.
 */
export function lockDataFolder(dataDir: string): () => void {
  const file = openSync(path.join(dataDir, 'lock'), 'a+', 0o600);
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new FolderInUse(`Another process is using ${dataDir}. Stop it, or set another DATA_DIR.`);
}
