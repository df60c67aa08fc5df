// npm runs this after an install in the checkout, before `npm pack`, and when another project
// installs this one from git. Only the last two need the build.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT, run } from './lib/shell.js';

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
const has = (file) => existsSync(path.join(ROOT, file));
const isPackaging = ['pack', 'publish'].includes(command) || path.relative(project, ROOT) !== '';

if (isPackaging) {
  // `npm pack` prints the tarball's name, and nothing else, on standard output.
  const stdio = ['ignore', process.stderr, process.stderr];
  // The flags of the outer command must not reach the install that the build may need.
  const env = { npm_config_dry_run: 'false', npm_config_global: 'false' };
  await run(process.execPath, ['scripts/run.js', 'build'], { stdio, env });
} else if (has('.git') && has('node_modules/husky')) {
  const { default: installHooks } = await import('husky');
  installHooks();
}
