import { accountRoutes } from '@rare/core/contract/account';
import { diseaseRoutes } from '@rare/core/contract/diseases';
import { notificationRoutes } from '@rare/core/contract/notifications';
import { postRoutes } from '@rare/core/contract/posts';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { prepareDemo } from '../../cli/demo';
import { createProgram } from '../../cli/program';
import { everyRow } from '../../testing/backups';
import { saveFile } from '../../testing/imports';
import { FABRY, POMPE, startTestApi } from '../../testing/test-api';
import { importFiles } from '../imports/imports.service';
import { notify } from '../notifications/notify.service';
import { write } from '../posts/testing/scene';
import { notifyOfTrials } from '../trials/alerts.service';

const api = await startTestApi();
const { ctx } = api;
const list = 'id,name_en,name_ko,orpha_code\nKDCA:1,Globotriaosyl storage,글로보 축적증,\n';
const load = () => importFiles(ctx, 'diseases', [saveFile(ctx, 'list.csv', list)]);
const search = async () =>
  (await api.guest.call(diseaseRoutes.search, { query: { q: '글로보 축적증' } })).items[0].id;

async function merge(...args) {
  const lines = [];
  const program = createProgram({ context: async () => ctx, print: (line) => lines.push(line) });
  await program.parseAsync(['disease', 'merge', ...args], { from: 'user' });
  return lines.join('\n');
}

async function tablesNaming(id) {
  // The restore journal's queue names a merged disease until it is sealed, so that a restore can tell of it.
  const tables = Object.entries(await everyRow(ctx.driver)).filter(
    ([name]) => name !== 'change_queue',
  );
  return tables.filter(([, rows]) => rows.some((row) => row.includes(id))).map(([name]) => name);
}

test('all that is under a duplicate moves, and importing again does not bring it back', async () => {
  await prepareDemo(ctx);
  await load();
  const twin = await search();
  const member = await api.member({ diseaseIds: [twin, POMPE, FABRY] });
  const post = await write(member, 'Tingling fingertips', { diseaseId: twin });
  const link = `/trials?diseaseId=${twin}`;
  await notify(ctx, [member.id], { event: 'trialsAdded', targetId: twin, link, title: 'Trials' });
  const added = ['articles', 'associations', 'association_requests', 'trials', 'news_leads'].map(
    (table) => `update ${table} set disease_ids = disease_ids || '${twin}'::uuid`,
  );
  const named = ['news', 'news_revisions'].map(
    (table) =>
      `update ${table} set content = jsonb_insert(content, '{diseaseIds,0}', '"${twin}"', true)`,
  );
  for (const statement of [
    ...added,
    ...named,
    `insert into news_feed select distinct news_id, '${twin}'::uuid, source_region, published_at from news_feed`,
    `insert into news_requests values ('${member.id}', '${twin}', now())`,
    `insert into condition_links values ('storage', '${twin}')`,
  ])
    await ctx.db.execute(sql.raw(statement));

  const before = await tablesNaming(twin);
  expect(await merge('글로보축적증', 'Fabry disease', '--dry-run')).toContain('Would merge');
  expect(await tablesNaming(twin)).toEqual(before);
  expect(await merge('글로보축적증', FABRY)).toMatch(/^Merged 글로보 축적증 .* into 파브리병/);
  expect(await tablesNaming(twin)).toEqual(['merged_diseases']);
  expect((await member.call(accountRoutes.me)).diseaseIds).toEqual([FABRY, POMPE]);
  const query = { diseaseId: FABRY, kind: 'peer', q: 'fingertips' };
  expect((await member.call(postRoutes.feed, { query })).items).toMatchObject([{ id: post.id }]);
  expect(
    await ctx.db.execute(sql`select disease_id from news_requests where user_id = ${member.id}`),
  ).toMatchObject({ rows: [{ disease_id: FABRY }] });
  expect((await load()).counts).toMatchObject({ added: 0, unchanged: 1 });
  expect(await search()).toBe(FABRY);
});

test('an alert that was queued under a duplicate goes to the disease that it became', async () => {
  const other = 'id,name_en,name_ko,orpha_code\nKDCA:2,Acid storage,산 축적증,\n';
  await importFiles(ctx, 'diseases', [saveFile(ctx, 'other.csv', other)]);
  const [twin] = (await api.guest.call(diseaseRoutes.search, { query: { q: '산 축적증' } })).items;
  const member = await api.member({ diseaseIds: [twin.id] });
  await ctx.db.execute(sql`update trials set disease_ids = array[${twin.id}::uuid]`);
  await ctx.db.execute(sql`insert into new_trials select id from trials on conflict do nothing`);
  await notifyOfTrials(ctx);
  await merge(twin.id, POMPE);
  await api.runTasks();
  expect((await member.call(notificationRoutes.list, { query: {} })).items).toMatchObject([
    {
      event: 'trialsAdded',
      link: expect.stringContaining(`/trials?diseaseId=${POMPE}&`),
      titleEn: 'Pompe disease',
    },
  ]);
});

test('every column that can name a disease is one that a merge moves', async () => {
  const { rows } = await ctx.db.execute(sql`
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name like 'disease_id%' order by table_name collate "C"`);
  expect(rows.map((row) => row.table_name).join(' ')).toBe(
    'articles association_requests associations condition_links news_feed news_leads news_requests posts trials users',
  );
});

test.for([
  [[POMPE, FABRY], 'starter list'],
  [[FABRY, FABRY], 'into itself'],
  [['No such thing', FABRY], 'No disease has'],
])('a merge that cannot be is refused with its reason (%#)', async ([args, reason]) => {
  await expect(merge(...args)).rejects.toThrow(reason);
});

test('a duplicate’s subtypes move too, and one that is kept does not end up under itself', async () => {
  const family = 'id,name_en,orpha_code,parent_ids\nA,Top,,\nB,Middle,,A\nC,Bottom,,B\n';
  await importFiles(ctx, 'diseases', [saveFile(ctx, 'family.csv', family)]);
  await merge('Top', 'Bottom');
  const [{ id }] = (await api.guest.call(diseaseRoutes.search, { query: { q: 'Bottom' } })).items;
  expect(await api.guest.call(diseaseRoutes.facts, { params: { id } })).toMatchObject({
    parent: null,
    subtypes: [{ nameEn: 'Middle' }],
  });
});
