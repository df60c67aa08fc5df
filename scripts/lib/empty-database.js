import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT } from './shell.js';
import { whenStale } from './stale.js';

const INPUTS = ['node_modules/@electric-sql/pglite/package.json', 'scripts/lib/empty-database.js'];

/** Runs `initdb` once, for every new data folder and test to unpack. Vitest calls it as well. */
export default async function buildEmptyDatabase() {
  await whenStale('dist/database', INPUTS, async () => {
    const { PGlite } = await import('@electric-sql/pglite');
    const { create } = await import('tar');
    const cwd = await mkdtemp(path.join(tmpdir(), 'rare-empty-'));
    const file = path.join(ROOT, 'dist/database/empty.tar.gz');
    try {
      await (await PGlite.create(cwd)).close();
      await mkdir(path.dirname(file), { recursive: true });
      await create({ file, cwd, gzip: true, portable: true, strict: true }, await readdir(cwd));
    } finally {
      await rm(cwd, { recursive: true, force: true });
    }
  });
}
