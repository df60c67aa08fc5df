import { text } from 'node:stream/consumers';
import { importRoutes, isUnderWay } from '@rare/core/contract/imports';
import { sql } from 'drizzle-orm';
import iconv from 'iconv-lite';
import { beforeEach, expect, test, vi } from 'vitest';
import { createProgram } from '../../cli/program';
import { saveFile } from '../../testing/imports';
import { refusal, startTestApi } from '../../testing/test-api';
import { FileRefused, refuseRow, type Importer } from './importer';
import { importFiles } from './imports.service';
import { imports } from './imports.tables';
import { readText } from './text.service';

const api = await startTestApi();
const { ctx } = api;
const editor = await api.editor();
await ctx.db.execute(sql`create table pairs (key text primary key, value text not null)`);

const beforeChunk = vi.fn();
const finished = vi.fn();

/** Lines of `key=value`. A line `!` damages the file. */
const pairs: Importer<{ key: string; value: string }> = {
  kind: 'medicines',
  chunkSize: 3,
  async *read({ path }) {
    for (const [index, line] of (await text(readText(path))).split('\n').entries()) {
      if (line === '!') throw new FileRefused('damaged', { format: 'pairs' }, index + 1);
      const [key, value] = line.split('=');
      if (value) yield { value: { key, value } };
      else if (key) yield refuseRow(index + 1, 'invalid_value', { field: 'pair', value: key });
    }
  },
  keysOf: ({ key }) => [key],
  start() {
    let applied = 0;
    return {
      async apply(values) {
        await beforeChunk();
        const { rows } = await ctx.db.execute(sql`
          insert into pairs select * from jsonb_to_recordset(${JSON.stringify(values)}::text::jsonb) as x (key text, value text)
          on conflict (key) do update set value = excluded.value where pairs.value <> excluded.value
          returning xmax = 0 as added`);
        applied += values.length;
        const added = rows.filter((row) => row.added).length;
        return { added, changed: rows.length - added, unchanged: values.length - rows.length };
      },
      finish: async () => finished(applied),
    };
  },
};
ctx.modules = [{ name: 'pairs', handlers: [], importers: [pairs] }, ...ctx.modules];

const file = (lines: string, name = 'pairs.txt') =>
  saveFile(ctx, name, lines.replaceAll(' ', '\n'));
const run = (files: string[], dryRun = false) => importFiles(ctx, 'medicines', files, { dryRun });
const stored = async () =>
  (await ctx.db.execute(sql`select key || value as pair from pairs order by 1`)).rows
    .map(({ pair }) => pair)
    .join(' ');

beforeEach(async () => {
  await ctx.db.execute(sql`delete from pairs`);
  beforeChunk.mockReset();
  finished.mockReset();
});

test('a dry run changes nothing and counts as the real run does, repeats included', async () => {
  await run([file('a=1 b=1')]);
  finished.mockReset();
  const files = [file('a=1 b=2 c=1 c=1 bad d=1 d=2'), file('c=1 d=3 e=1')];
  const rehearsal = await run(files, true);
  expect([await stored(), finished.mock.calls]).toEqual(['a1 b1', []]);

  const report = await run(files);
  expect(report.counts).toEqual({ added: 3, changed: 3, unchanged: 3, refused: 1 });
  expect(rehearsal.counts).toEqual(report.counts);
  expect(report.refusals).toMatchObject([{ file: 'pairs.txt', line: 5, code: 'invalid_value' }]);
  expect([await stored(), finished.mock.calls]).toEqual(['a1 b2 c1 d3 e1', [[9]]]);
});

test.each([
  ['damaged', () => file('x=1 y=1 z=1 w=1 !', 'last.txt')],
  ['empty_file', () => file('', 'last.txt')],
  ['no_records', () => file('  ', 'last.txt')],
  ['unreadable_file', () => `${ctx.config.DATA_DIR}/missing/last.txt`],
])('a last file that is %s stops the first from being applied', async (code, last) => {
  const report = await run([file('a=1 b=1 c=1 d=1'), last()]);
  expect(report).toMatchObject({ status: 'failed', failure: { code, file: 'last.txt' } });
  expect(await stored()).toBe('');
});

test('an import that stops part of the way is finished by running it again', async () => {
  const files = [file('a=1 b=1 c=1 d=1')];
  const logged = vi.spyOn(ctx.log, 'error').mockImplementationOnce(() => {});
  beforeChunk.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('disk full'));
  expect((await run(files)).failure?.code).toBe('internal');
  expect([await stored(), logged.mock.calls.length]).toEqual(['a1 b1 c1', 1]);
  expect((await run(files)).counts).toMatchObject({ added: 1, unchanged: 3 });
});

test('an upload runs after its reply, one at a time, while the server answers', async () => {
  let resume;
  const paused = new Promise((resolve) => (resume = resolve));
  const { start } = pairs;
  vi.spyOn(pairs, 'start').mockImplementationOnce(async () => (await paused, start(ctx)));
  const upload = { query: { kind: 'medicines' }, file: new Blob(['a=1']), fileName: '목록.txt' };
  const { id } = await editor.call(importRoutes.start, upload);
  const progress = () => editor.call(importRoutes.get, { params: { id } });

  expect((await refusal(editor.call(importRoutes.start, upload))).code).toBe('import_running');
  expect(isUnderWay(await progress())).toBe(true);
  resume();
  await expect.poll(async () => (await progress()).status, { timeout: 30_000 }).toBe('done');
  expect(await progress()).toMatchObject({ fileNames: ['목록.txt'], counts: { added: 1 } });
  expect((await refusal((await api.member()).call(importRoutes.start, upload))).status).toBe(403);
});

test('a run whose process has died shows as interrupted', async () => {
  const { id } = await run([file('a=1')]);
  await ctx.db
    .update(imports)
    .set({ status: 'applying' })
    .where(sql`id = ${id}`);
  const newest = async () =>
    (await editor.call(importRoutes.list, { query: { kind: 'medicines' } })).items[0];
  await expect.poll(newest, { timeout: 30_000 }).toMatchObject({ id, status: 'interrupted' });
});

test('the command prints its report, and quotes no control character', async () => {
  const lines = [];
  const terminal = { context: async () => ctx, print: (line) => lines.push(line), resolve: String };
  const command = (...args) =>
    createProgram(terminal).parseAsync(['import', 'medicines', ...args], { from: 'user' });
  await command(file('a=1 \u001b[2J\0'), '--dry-run');
  expect(lines.slice(-3)).toEqual([
    'Refused pairs.txt, line 2: Its pair cannot be read: \ufffd[2J\ufffd',
    '1 added, 0 changed, 0 unchanged, 1 refused.',
    'This was a dry run: nothing was changed.',
  ]);
  await expect(command(file('a=1 !'))).rejects.toThrow(
    'pairs.txt, line 2: The pairs file is damaged. Download it again.\nNothing was changed.',
  );
});

test.each([
  ['utf-8', false],
  ['utf-8', true],
  ['utf-16le', true],
  ['utf-16be', true],
  ['cp949', false],
])('text in %s (BOM: %s) reads the same, across buffer ends', async (encoding, addBOM) => {
  const written = '이름,코드\n파브리병과 폼페병,324\n'.repeat(5000);
  const path = saveFile(ctx, 'list.csv', iconv.encode(written, encoding, { addBOM }));
  expect((await text(readText(path))) === written).toBe(true);
});

test('bytes that stop being text are refused, not garbled', async () => {
  const bytes = Buffer.concat([Buffer.from('파브리병\n'.repeat(9000)), Buffer.from([0xff, 0xb0])]);
  await expect(text(readText(saveFile(ctx, 'list.csv', bytes)))).rejects.toThrow('not_text');
});
