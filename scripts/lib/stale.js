import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './shell.js';

const NOT_INPUT = /^(node_modules|dist|ios|android|testing|generated|\..*)$|\.test\.tsx?$/;

function addTo(hash, file) {
  const absolute = path.join(ROOT, file);
  if (!statSync(absolute).isDirectory())
    return void hash.update(file).update(readFileSync(absolute));
  for (const name of readdirSync(absolute).sort()) {
    if (!NOT_INPUT.test(name)) addTo(hash, `${file}/${name}`);
  }
}

/** Runs `make` unless `folder` was made from these inputs as they are now. */
export async function whenStale(folder, inputs, make) {
  const hash = createHash('sha256');
  for (const input of inputs) addTo(hash, input);
  const stamp = path.join(ROOT, folder, '.made-from');
  const fingerprint = hash.digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, fingerprint);
}
