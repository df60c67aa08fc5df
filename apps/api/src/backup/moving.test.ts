import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Command } from 'commander';
import pg from 'pg';
import { afterAll, describe, expect, test } from 'vitest';
import { prepareDemo } from '../cli/demo';
import { addRestoreCommand } from '../cli/restore';
import { readConfig } from '../config/env';
import { write } from '../modules/posts/testing/scene';
import { openContext } from '../open-context';
import { everyRow, scratchFolder, uploadPhoto } from '../testing/backups';
import { startTestApi } from '../testing/test-api';
import { createPostgresDatabase, POSTGRES_URL } from '../testing/test-database';
import { createBackup } from './create';

// The source is whichever database the tests run on, so a run on PostgreSQL moves both ways.
const api = await startTestApi();
const folder = scratchFolder();
const original = path.join(folder, 'original');
await prepareDemo(api.ctx);
const author = await api.member();
const imageIds = [(await uploadPhoto(author)).id];
await write(author, `한글 🧬 "quoted" 'twice' \\N \\\\ {a,b} $1\n\nnull`, { imageIds });
await createBackup(api.ctx, original);

const configOf = (name, more = {}) =>
  readConfig({ DATA_DIR: path.join(folder, name), LOG_LEVEL: 'silent', ...more });

async function restore(config, ...args) {
  const program = new Command().exitOverride();
  const lines = [];
  addRestoreCommand(program, { print: (line) => lines.push(line), resolve: (f) => f }, config);
  await program.parseAsync(['restore', ...args], { from: 'user' });
  return lines.join('\n');
}

function filesOf({ DATA_DIR }) {
  const files = path.join(DATA_DIR, 'files');
  const keys = readdirSync(files).filter((name) => !name.startsWith('.'));
  return keys.map((name) => [name, readFileSync(path.join(files, name), 'base64')]);
}

/** Opens a restored server, which must equal the source and keep restores out while it runs. */
async function expectSame(config, backUpTo?) {
  const ctx = await openContext(config);
  try {
    expect(await everyRow(ctx.driver)).toEqual(await everyRow(api.ctx.driver));
    expect(filesOf(config)).toEqual(filesOf(api.ctx.config));
    await expect(restore(config, original, '--overwrite')).rejects.toThrow(/Stop .*then restore/);
    if (backUpTo) await createBackup(ctx, backUpTo);
  } finally {
    await ctx.driver.close();
  }
}

const embedded = configOf('embedded');
const fromEmbedded = path.join(folder, 'from-embedded');

test('a dry run and a bad file make no data folder', async () => {
  expect(await restore(embedded, original, '--dry-run')).toContain('is a whole backup');
  await expect(restore(embedded, `${original}-missing`)).rejects.toThrow('no such file');
  await expect(restore(embedded, folder)).rejects.toThrow('it is a folder');
  expect(existsSync(embedded.DATA_DIR)).toBe(false);
});

test('every row and file moves to a new data folder', async () => {
  expect(await restore(embedded, original, '--keep-sessions')).toContain('Restored 6 accounts');
  await expectSame(embedded, fromEmbedded);
});

test('an embedded database that does not open is moved aside, and only when asked', async () => {
  writeFileSync(path.join(embedded.DATA_DIR, 'database/global/pg_control'), 'ruined');
  await expect(restore(embedded, original)).rejects.toThrow('does not open');
  const printed = await restore(embedded, original, '--overwrite', '--keep-sessions');
  const [, setAside] = /It is now in (.+)\./.exec(printed);
  expect(readFileSync(path.join(setAside, 'global/pg_control'), 'utf8')).toBe('ruined');
  await expectSame(embedded);
});

describe.skipIf(!POSTGRES_URL)('into PostgreSQL', () => {
  const undo = [];
  afterAll(async () => {
    for (const step of undo) await step();
  });

  async function execute(url, statement) {
    const client = new pg.Client(url);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }

  /** An empty database, reached as its owner, who is no superuser. */
  async function ownedDatabase() {
    const database = await createPostgresDatabase();
    const role = `r${randomUUID().slice(0, 8)}`;
    const url = Object.assign(new URL(database.url), { username: role, password: role });
    await execute(POSTGRES_URL, `create role ${role} login password '${role}'`);
    await execute(POSTGRES_URL, `alter database ${url.pathname.slice(1)} owner to ${role}`);
    undo.push(database.drop, () => execute(POSTGRES_URL, `drop role ${role}`));
    return url.href;
  }

  test('an embedded backup moves whole', async () => {
    const config = configOf('larger', { DATABASE_URL: await ownedDatabase() });
    await restore(config, fromEmbedded, '--keep-sessions');
    await expectSame(config);
  });

  test('a trial restore leaves newer files in a store that it shares', async () => {
    const { DATA_DIR } = api.ctx.config;
    await uploadPhoto(author);
    const before = filesOf({ DATA_DIR });
    await restore(configOf('', { DATA_DIR, DATABASE_URL: await ownedDatabase() }), original);
    expect(filesOf({ DATA_DIR })).toEqual(before);
  });

  test('another program’s database is left alone', async () => {
    const DATABASE_URL = await ownedDatabase();
    await execute(DATABASE_URL, 'create table users (name text)');
    const attempt = restore(configOf('foreign', { DATABASE_URL }), original, '--overwrite');
    await expect(attempt).rejects.toThrow('another program’s tables');
    await execute(DATABASE_URL, 'select name from users');
  });
});
