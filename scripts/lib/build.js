import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { bin, EXPO_ENV, ROOT, run } from './shell.js';
import { whenStale } from './stale.js';

const SERVER = path.join(ROOT, 'dist/server');
const WEB = path.join(ROOT, 'dist/web');
const SHARED_INPUTS = ['packages/core/src', 'package-lock.json', 'scripts/lib/build.js'];

export const CLI = path.join(SERVER, 'cli.js');

/** Bundles the server. The root's dependencies hold native code or WebAssembly, and stay outside. */
export function buildServer() {
  return whenStale('dist/server', ['apps/api/src', ...SHARED_INPUTS], async () => {
    console.error('Building the server…');
    const { build } = await import('esbuild');
    const { dependencies } = JSON.parse(await readFile(path.join(ROOT, 'package.json'), 'utf8'));
    await rm(SERVER, { recursive: true, force: true });
    await build({
      entryPoints: { cli: path.join(ROOT, 'apps/api/src/cli/main.ts') },
      outdir: SERVER,
      bundle: true,
      splitting: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      external: Object.keys(dependencies),
      banner: {
        js: `#!/usr/bin/env node\nconst require = process.getBuiltinModule('module').createRequire(import.meta.url);`,
      },
    });
  });
}

async function precompress(file) {
  const content = await readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 5 };
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(content));
}

export function buildWeb() {
  return whenStale('dist/web', ['apps/mobile', ...SHARED_INPUTS], async () => {
    console.error('Building the web app (a minute or two the first time)…');
    const options = ['--platform', 'web', '--output-dir', WEB];
    const cwd = path.join(ROOT, 'apps/mobile');
    await run(...bin('expo', ['export', ...options]), { env: EXPO_ENV, cwd });

    const { generateSW } = await import('workbox-build');
    await generateSW({
      globDirectory: WEB,
      globPatterns: ['**/*.{html,js,wasm,woff2,ttf,ico}'],
      globIgnores: [],
      dontCacheBustURLsMatching: /^(_expo|assets)\//,
      maximumFileSizeToCacheInBytes: 10_000_000,
      swDest: path.join(WEB, 'sw.js'),
      navigateFallback: '/index.html',
      navigateFallbackDenylist: [/^\/api\//],
      importScripts: ['/notification-click.js'],
      clientsClaim: true,
      inlineWorkboxRuntime: true,
      sourcemap: false,
    });

    const files = await readdir(WEB, { recursive: true });
    const compressible = files.filter((file) => /\.(html|js|wasm|ttf)$/.test(file));
    await Promise.all(compressible.map((file) => precompress(path.join(WEB, file))));
  });
}
