// Fails if the *.tables.ts files describe a schema that db/migrations does not make.
import { spawnSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { bin, ROOT } from './lib/shell.js';

const COPY = '.cache/migrations';

rmSync(path.join(ROOT, COPY), { recursive: true, force: true });
cpSync(path.join(ROOT, 'db/migrations'), path.join(ROOT, COPY), { recursive: true });
const { stdout, stderr } = spawnSync(...bin('drizzle-kit', ['generate']), {
  cwd: ROOT,
  env: { ...process.env, MIGRATIONS_OUT: COPY },
  encoding: 'utf8',
});

// drizzle-kit exits with 0 whatever it finds.
if (!stdout.includes('No schema changes')) {
  console.error(`${stderr}The migrations do not match the tables. Run npm run db:generate.`);
  process.exitCode = 1;
}
