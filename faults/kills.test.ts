import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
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

test('a first start that was cut short is made again', async () => {
  const DATA_DIR = scratchFolder();
  mkdirSync(path.join(DATA_DIR, 'database'));
  writeFileSync(path.join(DATA_DIR, 'database/PG_VERSION'), '19\n');
  writeFileSync(path.join(DATA_DIR, 'database.creating'), '');
  expect(await health(await serve({ DATA_DIR }))).toBe(200);
  expect(existsSync(path.join(DATA_DIR, 'database.creating'))).toBe(false);
});
