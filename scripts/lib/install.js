import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT, run } from './shell.js';
import { whenStale } from './stale.js';

export function install() {
  return whenStale('node_modules', ['package-lock.json'], () => {
    console.log('Installing dependencies…');
    const command = existsSync(path.join(ROOT, 'node_modules')) ? 'install' : 'ci';
    return run('npm', [command, '--include=dev', '--no-audit', '--no-fund']);
  });
}
