import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { CLI } from './build.js';
import { bin, ROOT, run } from './shell.js';

function localAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Runs the API where a phone on the same network can reach it, and Expo's dev server. */
export async function servePhone(serverEnv, expoArgs) {
  const host = process.env.HOST || localAddress() || '127.0.0.1';
  const url = `http://${host}:${process.env.PORT || 4000}`;
  console.log(`The phone will use the API at ${url}. Set HOST if that is the wrong network.`);
  const either = new AbortController();
  const { signal } = either;
  const both = [
    run(process.execPath, [CLI, 'serve'], {
      env: { ...serverEnv, HOST: host, PUBLIC_URL: url, LOG_LEVEL: 'warn' },
      stdio: ['ignore', 'inherit', 'inherit'],
      signal,
    }),
    run(...bin('expo', ['start', ...expoArgs]), {
      // Not offline, as builds are: Expo Go on an iPhone wants the CLI to be signed in.
      env: { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: url },
      cwd: path.join(ROOT, 'apps/mobile'),
      signal,
    }),
  ];
  await Promise.race(both).finally(() => either.abort());
}
