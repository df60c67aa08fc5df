// The entry of every npm script that must work on a fresh clone. Until `install` has run, this
// file and what it imports statically use nothing but Node.
import path from 'node:path';
import { install } from './lib/install.js';
import { bin, EXPO_ENV, ROOT, run } from './lib/shell.js';

const [task, ...args] = process.argv.slice(2);

await install();
const { buildServer, buildWeb, CLI } = await import('./lib/build.js');
const { findBrowser } = await import('./lib/browser.js');

const build = () => Promise.all([buildServer(), buildWeb()]);
const dataDir = (name) => ({ DATA_DIR: process.env.DATA_DIR || path.join(ROOT, name) });
const npm = (script) => run('npm', ['run', '--silent', script]);

async function e2e(folders) {
  await build();
  const env = { CHROME_PATH: await findBrowser() };
  await run(...bin('playwright', ['test', ...folders]), { env });
}

const TASKS = {
  build,
  async start() {
    await build();
    await run(process.execPath, [CLI, 'serve'], { env: dataDir('.data') });
  },
  async demo() {
    await build();
    const env = { DATA_DIR: path.join(ROOT, '.data-demo'), DATABASE_URL: '', S3_URL: '' };
    await run(process.execPath, [CLI, 'serve', '--demo'], { env });
  },
  async cli() {
    await buildServer();
    const cwd = process.env.INIT_CWD;
    await run(process.execPath, [CLI, ...args], { env: dataDir('.data'), cwd });
  },
  async phone() {
    await build();
    const { servePhone } = await import('./lib/phone.js');
    await servePhone(dataDir('.data'), args);
  },
  async 'phone-bundles'() {
    const options = ['--platform', 'ios', '--platform', 'android', '--output-dir', 'dist'];
    // Hermes' compiler has no build for Linux on Arm.
    if (process.platform === 'linux' && process.arch !== 'x64') options.push('--no-bytecode');
    const cwd = path.join(ROOT, 'apps/mobile');
    // These bundles only prove that the app compiles, so an address that leads nowhere will do.
    const env = { ...EXPO_ENV, EXPO_PUBLIC_API_URL: 'https://api.invalid' };
    await run(...bin('expo', ['export', ...options]), { env, cwd });
  },
  fixtures: () =>
    run(...bin('vitest', ['run', 'apps/api/src/backup/releases.test.ts']), {
      env: { KEEP_FIXTURES: '1', TEST_DATABASE_URL: '' },
    }),
  // `records` means that folder, not every file with the word in its path.
  e2e: () => e2e(args.map((arg, at) => (at === 0 && /^\w[\w-]*$/.test(arg) ? `e2e/${arg}/` : arg))),
  screenshots: () => e2e(['--config', 'scripts/screenshots']),
  async test() {
    await buildServer();
    for (const script of ['lint', 'typecheck', 'db:check', 'test:server', 'test:app'])
      await npm(script);
    await e2e([]);
  },
  async faults() {
    const quick = args.includes('--quick');
    const parts = args.filter((arg) => arg !== '--quick');
    const browser = !quick && (parts.length === 0 || parts.includes('browser'));
    await (browser ? build() : buildServer());
    const env = {
      FAULTS_QUICK: quick ? '1' : '',
      CHROME_PATH: browser ? await findBrowser() : '',
    };
    await run(...bin('vitest', ['run', '--config', 'faults/vitest.config.ts', ...parts]), { env });
  },
  async bench() {
    await build();
    const env = { CHROME_PATH: await findBrowser() };
    const [program, rest] = bin('tsx', ['bench/run.ts', ...args]);
    if (process.env.TEST_DATABASE_URL) await run(program, rest, { env });
    else await run(path.join(ROOT, 'scripts/with-postgres'), [program, ...rest], { env });
  },
};

await TASKS[task]().catch((error) => {
  if (error.exitCode === undefined) throw error;
  process.exit(error.exitCode);
});
