import { createHash } from 'node:crypto';
import { copyFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { ROOT } from './shell.js';

/** Brotli's best takes seconds for each megabyte, so the last build's results are kept. */
const CACHE = path.join(ROOT, '.cache/brotli');

/** Puts a `.br` and a `.gz` beside each file of the folder that gains from it. */
export async function precompress(folder) {
  await mkdir(CACHE, { recursive: true });
  const cached = await readdir(CACHE);
  const used = new Set();
  const compress = async (file) => {
    const content = await readFile(file);
    const key = createHash('sha256').update(content).digest('hex');
    used.add(key);
    await writeFile(`${file}.gz`, await promisify(zlib.gzip)(content, { level: 9 }));
    if (cached.includes(key)) return copyFile(path.join(CACHE, key), `${file}.br`);
    await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(content));
    // Renamed into place, so that an interrupted build leaves no half of a file to be reused.
    await copyFile(`${file}.br`, path.join(CACHE, `${key}.part`));
    await rename(path.join(CACHE, `${key}.part`), path.join(CACHE, key));
  };
  const files = await readdir(folder, { recursive: true });
  const compressible = files.filter((file) => /\.(html|js|wasm|ico)$/.test(file));
  await Promise.all(compressible.map((file) => compress(path.join(folder, file))));
  for (const key of cached) if (!used.has(key)) await rm(path.join(CACHE, key), { force: true });
}
