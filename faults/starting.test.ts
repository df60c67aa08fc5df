import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createAccount } from '../e2e/support/accounts';
import { freePort } from '../e2e/support/ports';
import { pushBatch } from './support/load';
import { startPostgres } from './support/postgres';
import { health, refusalToStart, scratchFolder, serve } from './support/stage';

const postgres = await startPostgres();

test('each bad setting is named, and no secret is printed', async () => {
  const settings = {
    PORT: 'eighty',
    DATABASE_URL: 'mysql://me:hunter2@127.0.0.1/app',
    S3_URL: 'http://key:hunter2@127.0.0.1:9',
    TOKEN_SECRET: 'hunter2',
  };
  const said = await refusalToStart(settings);
  for (const name of Object.keys(settings)) expect(said).toContain(`  ${name}: `);
  expect(said).not.toContain('hunter2');
});

test('a data folder that is a file, and a secret that is cut short, are named', async () => {
  const DATA_DIR = scratchFolder();
  const file = path.join(DATA_DIR, 'token-secret');
  writeFileSync(file, '');
  expect(await refusalToStart({ DATA_DIR: file })).toContain('Check DATA_DIR');
  const DATABASE_URL = await postgres.createDatabase();
  expect(await refusalToStart({ DATA_DIR, DATABASE_URL })).toContain('token-secret is cut short');
});

test('a second process on the data folder is refused, and a damaged database is named', async () => {
  const DATA_DIR = scratchFolder();
  const first = await serve({ DATA_DIR });
  const { call, nickname } = await createAccount(first);
  expect(await refusalToStart({ DATA_DIR })).toContain(`Another process is using ${DATA_DIR}`);
  await pushBatch(call);
  await first.cli('editor', 'grant', nickname);
  await first.stop();
  expect(await first.exited).toBe(0);

  writeFileSync(path.join(DATA_DIR, 'database/global/pg_control'), 'damaged');
  expect(await refusalToStart({ DATA_DIR })).toContain('does not open');
});

test('a taken port is named, and its holder goes on', async () => {
  const settings = {
    PORT: String(await freePort()),
    DATA_DIR: scratchFolder(),
    DATABASE_URL: await postgres.createDatabase(),
  };
  const first = await serve(settings);
  expect(await refusalToStart(settings)).toContain(`Port ${settings.PORT} is taken`);
  expect(await health(first)).toBe(200);
});

test('a database that is down, missing or not in UTF-8 is named', async () => {
  const host = `127.0.0.1:${await freePort()}`;
  const down = await refusalToStart({ DATABASE_URL: `postgres://me:hunter2@${host}/app` });
  expect(down).toContain(`Cannot connect to PostgreSQL at ${host}: ECONNREFUSED`);
  expect(down).not.toContain('hunter2');
  expect(await refusalToStart({ DATABASE_URL: `${postgres.url}_typo` })).toContain(
    'no database of that name',
  );
  const DATABASE_URL = await postgres.createDatabase(`template template0 encoding 'LATIN1'`);
  expect(await refusalToStart({ DATABASE_URL })).toContain('encoded as LATIN1');
});

test('a process with another secret or image store is refused while the others run', async () => {
  const DATABASE_URL = await postgres.createDatabase();
  const TOKEN_SECRET = 'a secret that the processes share';
  const first = await serve({ DATABASE_URL, TOKEN_SECRET });
  expect(await refusalToStart({ DATABASE_URL })).toContain('same TOKEN_SECRET');
  expect(await refusalToStart({ DATABASE_URL, TOKEN_SECRET })).toContain('same S3_URL');
  await first.stop();
  expect(await health(await serve({ DATABASE_URL }))).toBe(200);
});
