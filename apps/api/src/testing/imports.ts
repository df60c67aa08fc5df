import { mkdtempSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Context } from '../context';

/** Writes a file that goes with the test server's data folder, and gives its path. */
export function saveFile(ctx: Context, name: string, content: string | Buffer) {
  const file = path.join(mkdtempSync(path.join(ctx.config.DATA_DIR, 'import-')), name);
  writeFileSync(file, content);
  return file;
}
