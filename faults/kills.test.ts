import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { openEmbedded } from '../apps/api/src/db/embedded';
import { createAccount } from '../e2e/support/accounts';
import { freePort } from '../e2e/support/ports';
import { startLoad, withLastingToken } from './support/load';
import { startPostgres } from './support/postgres';
import { health, scratchFolder, serve, size } from './support/stage';

const KILLS = size(2, 50);
const TOKEN_SECRET = randomUUID();
const postgres = await startPostgres();

const loadOn = async (server) =>
  startLoad(withLastingToken(server, await createAccount(server), TOKEN_SECRET));

test.for(['PGlite', 'PostgreSQL'])(
  'killing the server loses no acknowledged write on %s',
  async (database) => {
    const settings = {
      PORT: String(await freePort()),
      TOKEN_SECRET,
      DATA_DIR: scratchFolder(),
      DATABASE_URL: database === 'PGlite' ? '' : await postgres.createDatabase(),
    };
    let server = await serve(settings);
    const load = await loadOn(server);
    for (let kill = 0; kill < KILLS; kill++) {
      await load.progress();
      await server.stop('SIGKILL');
      server = await serve(settings);
    }
    await load.expectNothingLost(`${KILLS} kills of the server on ${database}`);
    expect(Object.keys(load.failures)).toEqual(['0']);
  },
);

test('killing PostgreSQL itself loses no acknowledged write, and gives only 503s', async () => {
  const server = await serve({ TOKEN_SECRET, DATABASE_URL: await postgres.createDatabase() });
  const load = await loadOn(server);
  for (let kill = 0; kill < KILLS; kill++) {
    await load.progress();
    await postgres.kill();
    await postgres.start();
  }
  await load.progress();
  await load.expectNothingLost(`${KILLS} kills of PostgreSQL`);
  expect(Object.keys(load.failures)).toEqual(['503']);
});

test('a backup that is killed leaves no copy of the data, once the server is back', async () => {
  const DATA_DIR = scratchFolder();
  const backups = scratchFolder();
  const server = await serve({ DATA_DIR });
  await createAccount(server);
  // A stored file that never opens holds the backup at its last step.
  execFileSync('mkfifo', [path.join(DATA_DIR, 'files/endless')]);
  const backup = server.cli('backup', path.join(backups, 'monday')).catch((error) => error.stderr);
  const written = () => readdirSync(backups).map((name) => statSync(path.join(backups, name)).size);
  await expect.poll(() => written()[0]).toBeGreaterThan(10);
  await server.stop('SIGKILL');
  expect(await backup).toContain('The server stopped before');

  await (await serve({ DATA_DIR })).stop();
  expect(readdirSync(backups)).toEqual([]);
  const { root, close } = await openEmbedded(path.join(DATA_DIR, 'database'));
  const left = root.query(`select nspname from pg_namespace where nspname like 'rare_backup%'`);
  expect(await left.finally(close)).toMatchObject({ rows: [] });
});

test('a first start that was cut short is made again', async () => {
  const DATA_DIR = scratchFolder();
  mkdirSync(path.join(DATA_DIR, 'database'));
  writeFileSync(path.join(DATA_DIR, 'database/PG_VERSION'), '19\n');
  writeFileSync(path.join(DATA_DIR, 'database.creating'), '');
  expect(await health(await serve({ DATA_DIR }))).toBe(200);
  expect(existsSync(path.join(DATA_DIR, 'database.creating'))).toBe(false);
});
