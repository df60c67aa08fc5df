import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { imageRoutes } from '@rare/core/contract/images';
import sharp from 'sharp';
import { afterAll } from 'vitest';
import { checkBackup } from '../backup/manifest';
import { readPresent, restoreBackup } from '../backup/restore';
import { listTables, select } from '../backup/schema';

/** A folder that lasts as long as the test file. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'rare-backup-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Restores into a database that the test has open, which the command would refuse. */
export async function restoreInto({ config, driver, now }, file, options = {}) {
  const manifest = await checkBackup(file);
  const present = await readPresent(driver.root);
  return restoreBackup({ config, driver, now, present }, { file, manifest }, options);
}

/** Every row of every table as PostgreSQL prints it, less the sync epoch, which a restore changes. */
export function everyRow(driver) {
  return driver.transaction(async (connection) => {
    await connection.query(`set local timezone = 'UTC'`);
    const tables = {};
    for (const table of (await listTables(connection)).keys()) {
      const row = table === 'record_counters' ? `to_jsonb(whole) - 'epoch'` : 'whole';
      const rows = await select(connection, `select (${row})::text as row from "${table}" whole`);
      tables[table] = rows.map(({ row }) => row).sort();
    }
    return tables;
  });
}

export async function uploadPhoto(member) {
  const create = { width: 8, height: 8, channels: 3, background: 'teal' };
  const file = new Blob([await sharp({ create }).png().toBuffer()]);
  return member.call(imageRoutes.upload, { file, fileName: 'photo.png' });
}

export async function readPhoto(member, id) {
  const reply = await member.call(imageRoutes.read, { params: { id }, query: {} });
  return Buffer.from(await reply.arrayBuffer()).toString('base64');
}
