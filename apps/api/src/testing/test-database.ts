import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { unpackEmptyDatabase } from '../db/data-folder';
import { openEmbedded } from '../db/embedded';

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

/** The embedded database in a scratch folder, which closing it removes. */
export async function openScratchDriver() {
  const scratch = mkdtempSync(path.join(tmpdir(), 'rare-database-'));
  const folder = path.join(scratch, 'database');
  await unpackEmptyDatabase(folder);
  const driver = await openEmbedded(folder);
  const remove = () => rmSync(scratch, { recursive: true, force: true });
  return { ...driver, close: () => driver.close().finally(remove) };
}
