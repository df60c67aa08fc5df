import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { authRoutes } from '@rare/core/contract/auth';
import { exportFile, recordSections } from '@rare/core/rules/records/record-export';
import pg from 'pg';
import { createBackup } from '../backup/create';
import { loadDatabase } from '../backup/load';
import { checkBackup } from '../backup/manifest';
import { dropEverything, listTables, select } from '../backup/schema';
import { prepareDemo } from '../cli/demo';
import { exportAccount } from '../modules/accounts/leaving.service';
import { viewerOfToken } from '../modules/accounts/sessions.service';
import { write } from '../modules/posts/testing/scene';
import { readPhoto, uploadPhoto } from './backups';
import { deletion, entry, testDevice } from './test-device';

export const STATEMENT_BREAK = '\n--> next\n';

export async function signIn(api, body) {
  const { accessToken } = await api.guest.call(authRoutes.signIn, { body });
  const viewer = await viewerOfToken(api.ctx, accessToken);
  return { id: viewer.id, viewer, ...api.withToken(accessToken) };
}

export async function countRows({ root }) {
  const counts = {};
  for (const table of (await listTables(root)).keys())
    [{ rows: counts[table] }] = await select(root, `select count(*)::int as rows from "${table}"`);
  return counts;
}

/** What an account holds, less what depends on its sessions or on the machine's time zone. */
export async function accountOf({ ctx }, { viewer }) {
  const { sessions, exportedAt, doseLogs, missedFrom, medications, ...sections } = await json(
    await exportAccount(ctx, viewer),
  );
  // Rows made at the same moment come in any order.
  const keyOf = (item) => item?.id ?? JSON.stringify(item);
  return JSON.parse(JSON.stringify(sections), (_, value) =>
    Array.isArray(value) ? value.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1)) : value,
  );
}

/** The database as plain SQL, which needs none of the app's code to load: what a restore runs. */
async function asSql(driver, backup) {
  const manifest = await checkBackup(backup);
  const statements = [];
  await driver.transaction(async (connection) => {
    await dropEverything(connection);
    const query = (text, values = []) => {
      if (!/^select (?!setval)/.test(text))
        statements.push(
          values.length ? text.replace('$1', () => pg.escapeLiteral(values[0])) : text,
        );
      return connection.query(text, values);
    };
    await loadDatabase({ query }, backup, manifest);
  });
  return statements.join(STATEMENT_BREAK);
}

/** Writes what this release stores, from the demo's samples, and what must be found in it. */
export async function writeFixtures(api, folder) {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  const at = (name) => path.join(folder, name);
  const save = (name, text) => writeFileSync(at(`${name}.gz`), gzipSync(text));

  const [notice, firstAccount] = await prepareDemo(api.ctx);
  const credentials = { email: firstAccount.trim(), password: /(\S+):$/.exec(notice)[1] };
  const member = await signIn(api, credentials);
  const { id } = await uploadPhoto(member);
  await write(member, '예시 사진이에요.', { imageIds: [id] });
  await api.runTasks();

  const phone = testDevice(api, member);
  await phone.save(entry('removed'));
  await phone.sync();
  await phone.save(deletion('removed'));
  await phone.sync();
  await phone.save(entry('unsent', 6, { note: '예시 메모' }));
  const records = await phone.dump();
  await phone.database.read((sql) => sql.runAsync('vacuum into ?', [at('phone.db')]));
  await phone.close();
  const now = api.clock.now();
  save('export.json', exportFile(recordSections(records, member.id, now), now));

  await createBackup(api.ctx, at('backup.tar.gz'));
  const [{ server_version }] = await select(api.ctx.driver.root, 'show server_version');
  const expected = {
    credentials,
    embeddedMajor: api.ctx.driver.pool ? undefined : parseInt(server_version),
    rows: await countRows(api.ctx.driver),
    account: await accountOf(api, member),
    photo: { id, content: await readPhoto(member, id) },
    records,
  };
  save('expected.json', JSON.stringify(expected));
  save('server.sql', await asSql(api.ctx.driver, at('backup.tar.gz')));
}
