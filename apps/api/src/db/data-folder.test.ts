import { cpSync, existsSync, mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createBackup } from '../backup/create';
import { withTarget } from '../backup/target';
import { readConfig } from '../config/env';
import { openContext } from '../open-context';
import { scratchFolder } from '../testing/backups';
import { createPostgresDatabase, POSTGRES_URL } from '../testing/test-database';
import { noteLocation } from './data-folder';

const scratch = scratchFolder();
const configOf = (name, more = {}) =>
  readConfig({ DATA_DIR: path.join(scratch, name), LOG_LEVEL: 'silent', ...more });
const serve = async (config) => (await openContext(config, { serving: true })).driver.close();
const command = async (config) => (await openContext(config)).driver.close();
const within = ({ DATA_DIR }, name) => path.join(DATA_DIR, name);

const used = configOf('used');
await serve(used);

function copyOfUsed(name) {
  const config = configOf(name);
  cpSync(used.DATA_DIR, config.DATA_DIR, { recursive: true });
  return config;
}

async function expectUntouchedRefusal(config, cause) {
  const listing = () =>
    readdirSync(config.DATA_DIR, { recursive: true }).map((name) => [
      name,
      statSync(within(config, name)).mtimeMs,
    ]);
  const before = listing();
  await expect(serve(config)).rejects.toThrow(cause);
  await expect(command(config)).rejects.toThrow(cause);
  expect(listing()).toEqual(before);
}

test('a command with a mistyped DATA_DIR makes nothing', async () => {
  const typo = configOf('usde');
  await expect(command(typo)).rejects.toThrow('server’s DATA_DIR');
  expect(existsSync(typo.DATA_DIR)).toBe(false);
});

test('a database of another version, or with no PG_VERSION, is named and not touched', async () => {
  const config = copyOfUsed('versionless');
  writeFileSync(within(config, 'database/PG_VERSION'), '16\n');
  await expectUntouchedRefusal(config, 'PostgreSQL 16');
  rmSync(within(config, 'database/PG_VERSION'));
  await expectUntouchedRefusal(config, 'PG_VERSION is missing');
});

test.each(['database.location', 'token-secret', 'erasures.log', 'files'])(
  'a folder with %s and no database is refused',
  async (sign) => {
    const config = configOf(`only-${sign}`);
    mkdirSync(config.DATA_DIR);
    writeFileSync(within(config, sign), 'embedded');
    await expectUntouchedRefusal(config, `has been used: it has ${sign}`);
  },
);

test('the empty database that a failed restore leaves is not served', async () => {
  const config = configOf('lost');
  mkdirSync(within(config, 'files'), { recursive: true });
  const failing = withTarget(config, false, () => Promise.reject(new Error('Stopped.')));
  await expect(failing).rejects.toThrow('Stopped.');
  await expect(serve(config)).rejects.toThrow('holds no community');
});

test('the database left by a move to PostgreSQL is refused, until a restore moves back', async () => {
  const config = copyOfUsed('moved');
  await noteLocation({ ...config, DATABASE_URL: 'postgres://me:hunter2@127.0.0.1:9/community' });
  await expectUntouchedRefusal(config, 'is in PostgreSQL at 127.0.0.1:9/community. Set');
  await withTarget(config, true, async () => undefined);
  await command(config);
});

test('rows that a killed process left in temporary files are removed', async () => {
  const leftover = within(used, 'database/base/pgsql_tmp/pgsql_tmp42.0');
  mkdirSync(path.dirname(leftover), { recursive: true });
  writeFileSync(leftover, 'A diagnosis');
  await command(used);
  expect(existsSync(leftover)).toBe(false);
});

test('a table file that is cut in half fails the backup, also once it has grown again', async () => {
  const config = copyOfUsed('cut');
  const file = path.join(scratch, 'backup');
  const add = (from, to) =>
    `insert into cut select n, repeat('x', 500) from generate_series(${from}, ${to}) n`;
  let ctx = await openContext(config);
  await ctx.driver.root.query(`create table cut (n int primary key, words text); ${add(1, 300)}`);
  const { rows } = await ctx.driver.root.query(`select pg_relation_filepath('cut') as name`);
  await createBackup(ctx, file);
  const good = readFileSync(file);
  await ctx.driver.close();
  const table = within(config, `database/${rows[0].name}`);
  truncateSync(table, statSync(table).size / 2);

  ctx = await openContext(config);
  onTestFinished(() => ctx.driver.close());
  await expect(createBackup(ctx, file)).rejects.toThrow('The table cut is damaged');
  await ctx.driver.root.query(add(301, 600));
  await expect(createBackup(ctx, file)).rejects.toThrow('The table cut is damaged');
  expect(readFileSync(file).equals(good)).toBe(true);
  await createBackup(ctx, `${file}-rest`, { allowIncomplete: true });
});

test.skipIf(!POSTGRES_URL)('only a server in a new folder fills an empty PostgreSQL', async () => {
  const { url: DATABASE_URL, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  const fresh = configOf('fresh', { DATABASE_URL });
  await expect(command(fresh)).rejects.toThrow('holds no community');
  await expectUntouchedRefusal({ ...used, DATABASE_URL }, 'has been used');
  await serve(fresh);
  await command(fresh);
  await expectUntouchedRefusal(configOf('fresh'), 'is in PostgreSQL');
});
