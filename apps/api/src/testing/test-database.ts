import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, writeFileSync, existsSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { packageFile } from '../config/paths';

/** Set TEST_DATABASE_URL to run on PostgreSQL: each test file gets a database of its own there. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL!);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** PGlite in memory, started from a cached empty cluster because making one takes seconds. */
export async function openMemoryDriver() {
  const { PGlite } = await import('@electric-sql/pglite');
  const { embeddedDriver } = await import('../db/embedded');
  const { dependencies } = JSON.parse(readFileSync(packageFile('package.json'), 'utf8'));
  const cached = packageFile(`.cache/pglite-${dependencies['@electric-sql/pglite']}.tar`);
  if (!existsSync(cached)) {
    const empty = await PGlite.create();
    const dump = await empty.dumpDataDir('none');
    await empty.close();
    mkdirSync(path.dirname(cached), { recursive: true });
    const partial = `${cached}.${randomUUID()}`;
    writeFileSync(partial, Buffer.from(await dump.arrayBuffer()));
    renameSync(partial, cached);
  }
  return embeddedDriver(await PGlite.create({ loadDataDir: new Blob([readFileSync(cached)]) }));
}
