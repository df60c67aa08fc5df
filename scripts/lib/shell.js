import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** The command and arguments that run an installed package's program. */
export function bin(name, args) {
  const folder = path.join(ROOT, 'node_modules', name);
  const declared = JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8')).bin;
  return [process.execPath, [path.join(folder, declared[name] ?? declared), ...args]];
}

/**
 * Runs a program in the foreground, passing on a request to stop. Rejects if it fails. Lines of its
 * output that match `hide` are left out.
 */
export function run(command, args, { env, cwd = ROOT, stdio = 'inherit', signal, hide } = {}) {
  const shell = process.platform === 'win32' && command === 'npm';
  const child = spawn(command, args, {
    cwd,
    stdio: hide ? [stdio, 'pipe', stdio] : stdio,
    shell,
    signal,
    env: { ...process.env, ...env },
  });
  if (hide)
    createInterface(child.stdout).on('line', (line) => hide.test(line) || console.log(line));
  const stop = () => child.kill('SIGTERM');
  process.on('SIGINT', stop).on('SIGTERM', stop);
  return new Promise((resolve, reject) => {
    child.on('error', (error) => error.name === 'AbortError' || reject(error));
    child.on('exit', (code) => {
      process.off('SIGINT', stop).off('SIGTERM', stop);
      if (code === 0) resolve();
      else reject(Object.assign(new Error(`${command} failed`), { exitCode: code ?? 1 }));
    });
  });
}
