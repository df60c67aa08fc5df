import { randomUUID } from 'node:crypto';
import { newsRoutes } from '@rare/core/contract/news';
import { newsDeskRoutes as desk } from '@rare/core/contract/news-desk';
import { notificationRoutes } from '@rare/core/contract/notifications';
import { trialRoutes } from '@rare/core/contract/trials';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { finishedNews } from '../../testing/news';
import { ALS, FABRY, POMPE, refusal, SMA, SMA_TYPE_1, startTestApi } from '../../testing/test-api';
import { exportNews } from './account.service';
import { news } from './news.tables';

const api = await startTestApi();
const editor = await api.editor();

const switchNews = (id, newsEnabled) =>
  editor.call(desk.setEnabled, { params: { id }, body: { newsEnabled } });

async function publish(diseaseIds, overrides = {}) {
  api.clock.advance(1000);
  const params = { id: randomUUID() };
  await editor.call(desk.publish, { params, body: finishedNews(diseaseIds, overrides) });
  return params.id;
}

const listed = async (who, query = {}) =>
  (await who.call(newsRoutes.list, { query })).items.map(({ id }) => id);
const notified = async (who) =>
  (await who.call(notificationRoutes.list, { query: {} })).items.map(({ targetId }) => targetId);

beforeEach(async () => {
  await api.ctx.db.delete(news);
  for (const id of [FABRY, POMPE]) await switchNews(id, true);
  for (const id of [ALS, SMA, SMA_TYPE_1]) await switchNews(id, false);
});

test('a guest pages through several diseases newest first, each summary once', async () => {
  const ids = [];
  for (const diseases of [[FABRY], [FABRY, POMPE], [POMPE], [POMPE, FABRY], [FABRY]]) {
    ids.unshift(await publish(diseases));
  }
  const seen = [];
  let cursor;
  do {
    const query = { diseaseId: [FABRY, POMPE], limit: 2, cursor };
    const page = await api.guest.call(newsRoutes.list, { query });
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen).toEqual(ids);
  expect(await listed(api.guest, { diseaseId: POMPE })).toEqual(ids.slice(1, 4));
});

test('region and search narrow the list, in either language and any Unicode form', async () => {
  const home = await publish([FABRY], { sourceRegion: 'domestic', titleKo: '급여 기준 100% 확대' });
  const abroad = await publish([FABRY], { titleEn: 'Gene therapy or enzyme' });
  expect(await listed(api.guest, { sourceRegion: 'domestic' })).toEqual([home]);
  expect(await listed(api.guest, { q: '급여기준'.normalize('NFD') })).toEqual([home]);
  expect(await listed(api.guest, { q: 'THERAPY gene' })).toEqual([abroad]);
  expect(await listed(api.guest, { q: 'thera' })).toEqual([abroad]);
  expect(await listed(api.guest, { q: 'therapy enzy' })).toEqual([abroad]);
  expect(await listed(api.guest, { q: '급여는 100%' })).toEqual([home]);
  expect(await listed(api.guest, { q: 'gene', sourceRegion: 'domestic' })).toEqual([]);
  for (const q of ['%', "':* | !\\", 'nowhere']) expect(await listed(api.guest, { q })).toEqual([]);
});

test('a search with hundreds of matches pages through each of them once', async () => {
  const id = await publish([FABRY], { titleEn: 'Zebrafish' });
  await api.ctx.db.execute(sql`
    with copies as (
      insert into news (id, status, version, content, search_text, published_at, saved_at)
      select gen_random_uuid(), status, version, content, search_text, published_at, saved_at
      from news, generate_series(1, 319) where id = ${id} returning id, published_at)
    insert into news_feed (news_id, disease_id, source_region, published_at)
    select id, ${FABRY}, 'domestic', published_at from copies`);
  const ids = [];
  for (let cursor; cursor !== null;) {
    const query = { q: 'zebrafish', limit: 100, cursor };
    const page = await api.guest.call(newsRoutes.list, { query });
    ids.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor;
  }
  expect([ids.length, new Set(ids).size]).toEqual([320, 320]);
});

test('a disabled disease’s summaries reach no reader by any route', async () => {
  const member = await api.member();
  const only = await publish([FABRY]);
  const shared = await publish([FABRY, POMPE]);
  const params = { id: only };
  await api.runTasks();
  await member.call(newsRoutes.bookmark, { params, body: { bookmarked: true } });
  const queued = await publish([FABRY]);
  await switchNews(FABRY, false);
  await api.runTasks();

  expect(await listed(member, { diseaseId: FABRY })).toEqual([]);
  expect(await listed(api.guest, { q: 'enzyme' })).toEqual([shared]);
  expect((await member.call(newsRoutes.bookmarks, { query: {} })).items).toEqual([]);
  expect(await notified(member)).toEqual([shared]);
  for (const call of [
    () => api.guest.call(newsRoutes.get, { params }),
    () => member.call(newsRoutes.markRead, { params, body: { version: 1 } }),
    () => member.call(newsRoutes.bookmark, { params, body: { bookmarked: true } }),
  ]) {
    expect((await refusal(call())).status).toBe(404);
  }
  const { diseases } = await member.call(newsRoutes.get, { params: { id: shared } });
  expect(diseases.map(({ id }) => id)).toEqual([POMPE]);

  await switchNews(FABRY, true);
  expect(await listed(member, { diseaseId: FABRY })).toEqual([queued, shared, only]);
  expect((await member.call(newsRoutes.bookmarks, { query: {} })).items).toHaveLength(1);
});

test('a subtype gets its disease’s news, but its own need its own switch', async () => {
  const child = await api.member({ diseaseIds: [SMA_TYPE_1] });
  await switchNews(SMA, true);
  const general = await publish([SMA]);
  const specific = await publish([SMA_TYPE_1]);
  await api.runTasks();
  expect(await listed(child, { diseaseId: SMA_TYPE_1 })).toEqual([general]);
  expect(await notified(child)).toEqual([general]);
  const { items } = await child.call(newsRoutes.coverage, { query: { diseaseId: SMA_TYPE_1 } });
  expect(items[0].covered).toBe(true);

  await switchNews(SMA_TYPE_1, true);
  expect(await listed(api.guest, { diseaseId: SMA })).toEqual([specific, general]);
});

test('a summary names its related trials', async () => {
  const facts = {
    registryId: 'TEST-1',
    title: 'A trial',
    phase: '3',
    countries: [],
    enrolment: null,
  };
  const body = { ...facts, diseaseIds: [FABRY], status: 'recruiting' };
  const trial = await editor.call(trialRoutes.create, { body });
  const params = { id: await publish([FABRY], { trialIds: [trial.id] }) };
  const { trials } = await api.guest.call(newsRoutes.get, { params });
  expect(trials).toMatchObject([{ id: trial.id, status: 'recruiting' }]);
});

test('marks are each member’s own, and a correction makes a summary unread again', async () => {
  const member = await api.member();
  const other = await api.member();
  const params = { id: await publish([FABRY]) };
  const seenBy = (who) => who.call(newsRoutes.get, { params });
  await member.call(newsRoutes.markRead, { params, body: { version: 99 } });
  await member.call(newsRoutes.bookmark, { params, body: { bookmarked: true } });
  await member.call(newsRoutes.bookmark, { params, body: { bookmarked: true } });
  expect(await seenBy(member)).toMatchObject({ unread: false, bookmarked: true });
  expect(await seenBy(other)).toMatchObject({ unread: true, bookmarked: false });
  expect(await exportNews(api.ctx, member.id)).toMatchObject({
    newsBookmarks: [{ newsId: params.id }],
    newsRead: [{ newsId: params.id }],
  });

  const body = finishedNews([FABRY], { version: 1, noteKo: '', noteEn: 'Forty, not fifty.' });
  await editor.call(desk.correct, { params, body });
  expect((await seenBy(member)).unread).toBe(true);
  await member.call(newsRoutes.bookmark, { params, body: { bookmarked: false } });
  expect((await seenBy(member)).bookmarked).toBe(false);
});

test('editors see diseases by requests, and by how long they have gone without news', async () => {
  const one = await api.member();
  const two = await api.member();
  const ask = (who, id, requested = true) =>
    who.call(newsRoutes.request, { params: { id }, body: { requested } });
  await Promise.all([ask(one, ALS), ask(one, ALS), ask(two, ALS), ask(two, SMA), ask(one, SMA)]);
  await ask(one, SMA, false);
  await ask(one, FABRY);
  expect((await refusal(ask(one, randomUUID()))).status).toBe(404);
  await publish([POMPE]);
  await publish([FABRY]);

  const { requested } = await editor.call(desk.coverage);
  expect(requested.map(({ disease, requests }) => [disease.id, requests])).toEqual([
    [ALS, 2],
    [SMA, 1],
  ]);
  await switchNews(ALS, true);
  const { enabled } = await editor.call(desk.coverage);
  expect(enabled.map(({ disease }) => disease.id)).toEqual([ALS, POMPE, FABRY]);
  expect(enabled[2].lastPublishedAt).toBe(api.clock.now().toISOString());
});
