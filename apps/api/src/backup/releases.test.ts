// Every folder of fixtures/ was written by a release, and never changes. `npm run fixtures` writes
// this release's; any other run writes them to a scratch folder, to test today's data the same way.
import { copyFileSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { RECORD_FORMAT } from '@rare/core/contract/records/kinds';
import { readExport } from '@rare/core/rules/records/record-import';
import { describe, expect, test } from 'vitest';
import { packageFile } from '../config/paths';
import { storage } from '../services/storage';
import { readPhoto, restoreInto, scratchFolder } from '../testing/backups';
import { accountOf, countRows, signIn } from '../testing/release-fixtures';
import { STATEMENT_BREAK, writeFixtures } from '../testing/release-fixtures';
import { startTestApi } from '../testing/test-api';
import { POSTGRES_URL } from '../testing/test-database';
import { testDevice } from '../testing/test-device';
import { select } from './schema';

const FIXTURES = packageFile('fixtures');
/** Tables that a start or a restore rightly changes. */
const PASSING = ['sessions', 'one_time_links', 'tasks', 'rate_limits', 'socket_io_attachments'];
const RENAMED = { images: 'uploads' };

const scratch = scratchFolder();
const { version } = JSON.parse(readFileSync(packageFile('package.json'), 'utf8'));
const today = process.env.KEEP_FIXTURES
  ? path.join(FIXTURES, version)
  : path.join(scratch, 'today');
await writeFixtures(await startTestApi(), today);
const released = existsSync(FIXTURES) ? readdirSync(FIXTURES) : [];
const folders = new Set([...released.map((name) => path.join(FIXTURES, name)), today]);

for (const folder of folders) {
  const name = path.basename(folder);
  const read = (file) => gunzipSync(readFileSync(path.join(folder, `${file}.gz`)));
  const expected = JSON.parse(read('expected.json'));
  const upgraded = await startTestApi({}, async (_, { root }) => {
    for (const statement of String(read('server.sql')).split(STATEMENT_BREAK))
      await root.query(statement);
  });
  const restored = await startTestApi({}, (config, driver) =>
    restoreInto({ config, driver }, path.join(folder, 'backup.tar.gz')),
  );
  // An upgrade keeps the stored files beside the database, and the backup holds the same ones.
  for await (const key of storage(restored.ctx).keys()) {
    await storage(upgraded.ctx).put(key, await storage(restored.ctx).get(key));
  }

  async function expectWhole(api) {
    const rows = await countRows(api.ctx.driver);
    for (const [table, count] of Object.entries(expected.rows))
      if (!PASSING.includes(table))
        expect(rows[RENAMED[table] ?? table], table).toBeGreaterThanOrEqual(count);
    const member = await signIn(api, expected.credentials);
    const { profile } = expected.account;
    // An upgrade adds the starter list's codes to those that a disease has.
    const diseases = profile.diseases.map((disease) => ({
      ...disease,
      codes: expect.arrayContaining(disease.codes),
    }));
    expect(await accountOf(api, member)).toMatchObject({
      ...expected.account,
      profile: { ...profile, diseases },
      recordFormat: RECORD_FORMAT,
    });
    // Each of these needs today's terms, so the indexes must have been rebuilt.
    for (const [path, q] of [
      ['posts', 'hospitalization'],
      ['news', 'insured'],
      ['trials', 'therapies'],
      ['associations', '진단을'],
    ]) {
      const { body } = await member.http().get(`/api/${path}`).query({ q });
      expect(body.items?.length, path).toBeGreaterThan(0);
    }
    return member;
  }

  describe(`what was stored by ${name}`, () => {
    test('the server starts on its database', () => expectWhole(upgraded));

    test('its backup restores, with its photo', async () => {
      const member = await expectWhole(restored);
      expect(await readPhoto(member, expected.photo.id)).toBe(expected.photo.content);
    });

    test('the app opens its phone database, and sends what was waiting', async () => {
      const copy = path.join(scratch, `${name}.db`);
      copyFileSync(path.join(folder, 'phone.db'), copy);
      const member = await signIn(upgraded, expected.credentials);
      const phone = testDevice(upgraded, member, { path: copy });
      const fresh = testDevice(upgraded, member);
      expect(await phone.dump()).toMatchObject(expected.records);
      expect(await phone.unsent()).toBe(1);
      for (const device of [phone, fresh]) await device.sync();
      expect(await fresh.dump()).toMatchObject(expected.records);

      // Its records then merge field by field, like any others.
      const [visit] = await phone.list('visit');
      const edit = (to) => ({ kind: 'visit', id: visit.id, from: visit, to });
      await phone.save(edit({ notes: 'From the upgraded phone' }));
      await fresh.save(edit({ department: 'From the new one' }));
      for (const device of [phone, fresh, phone]) await device.sync();
      expect(await phone.list('visit', { id: visit.id })).toMatchObject([
        {
          questions: visit.questions,
          notes: 'From the upgraded phone',
          department: 'From the new one',
        },
      ]);
      await phone.close();
    });

    test('the app reads its export', () => {
      const living = expected.records.filter(({ body }) => body !== null);
      expect(living.length).toBeGreaterThan(100);
      expect(readExport(read('export.json'))).toMatchObject(living);
    });

    // Another major version cannot open a data folder, so a newer PGlite needs an upgrade path.
    test.skipIf(POSTGRES_URL)('PGlite can open its data folder', async () => {
      const [{ server_version }] = await select(upgraded.ctx.driver.root, 'show server_version');
      expect(parseInt(server_version)).toBe(expected.embeddedMajor);
    });
  });
}
