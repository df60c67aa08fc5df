import { commentRoutes } from '@rare/core/contract/comments';
import { postRoutes } from '@rare/core/contract/posts';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ALS, DUCHENNE, FABRY, POMPE, SMA, SMA_TYPE_1 } from '../../testing/test-api';
import { refusal, startTestApi } from '../../testing/test-api';
import { postIndex, termKey } from './terms.service';
import { ask, block, cheer, feed, say, several, write } from './testing/scene';

const api = await startTestApi();
const diseaseIds = [FABRY, POMPE, ALS, DUCHENNE, SMA];
const [author, reader, third] = await several(api, 3, { diseaseIds });
const idsOf = (...posts) => posts.map(({ id }) => id);

test('every sort and filter pages through a disease and its subtypes in order', async () => {
  const a = await ask(author, 'a', { diseaseId: SMA, topic: 'career' });
  const b = await ask(author, 'b', { diseaseId: SMA_TYPE_1, topic: 'welfare' });
  const c = await write(author, 'c', { diseaseId: SMA });
  const d = await ask(author, 'd', { diseaseId: SMA_TYPE_1, topic: 'career' });
  await write(author, 'elsewhere');
  await Promise.all([cheer(reader, b), cheer(third, b), cheer(reader, a), cheer(third, c)]);
  await say(reader, d);
  await say(author, a, 'An addition of my own is no answer');

  for (const limit of [1, 3, 20, 21]) {
    const list = (query) => feed(reader, { diseaseId: SMA, ...query }, limit);
    expect(await list({})).toEqual(idsOf(d, c, b, a));
    expect(await list({ diseaseId: SMA_TYPE_1, kind: 'peer' })).toEqual(idsOf(c));
    expect(await list({ topic: 'career' })).toEqual(idsOf(d, a));
    expect(await list({ sort: 'cheered' })).toEqual(idsOf(b, c, a, d));
    expect(await list({ sort: 'cheered', topic: 'career' })).toEqual(idsOf(a, d));
    expect(await list({ sort: 'unanswered' })).toEqual(idsOf(b, a));
    expect(await list({ sort: 'unanswered', topic: 'welfare' })).toEqual(idsOf(b));
    expect(await list({ sort: 'unanswered', kind: 'peer' })).toEqual([]);
  }
  const board = await reader.call(postRoutes.board, { query: { diseaseId: SMA_TYPE_1 } });
  expect(board.mayPost).toBe(true);
  expect(idsOf(...board.related)).toContain(SMA);
});

test('diseases of the same gene are related', async () => {
  const { related } = await reader.call(postRoutes.board, { query: { diseaseId: DUCHENNE } });
  expect(related.map(({ nameEn }) => nameEn)).toContain('Becker muscular dystrophy');
});

test('a cursor that is not one is refused', async () => {
  const reply = reader.call(postRoutes.feed, { query: { cursor: 'e30', sort: 'cheered' } });
  expect((await refusal(reply)).fields).toEqual({ cursor: 'invalid' });
});

test('search finds Korean and English as people write them', async () => {
  const diseaseId = POMPE;
  const headache = await write(author, '효소 치료를 받은 날에는 두통이 심해요', { diseaseId });
  const pills = await ask(author, '약을 바꾼 뒤 두통', { diseaseId, topic: 'treatment' });
  const english = await write(author, 'My hands were tingling after infusions', { diseaseId });
  const find = (q, more = {}) => feed(reader, { diseaseId, q, ...more }, 1);

  expect(await find('두통')).toEqual(idsOf(pills, headache));
  expect(await find('두통은'.normalize('NFD'))).toEqual(idsOf(pills, headache));
  expect(await find('두통', { kind: 'peer' })).toEqual(idsOf(headache));
  expect(await find('두통', { topic: 'treatment' })).toEqual(idsOf(pills));
  expect(await find('효소치료 두통')).toEqual(idsOf(headache));
  for (const q of ['약', '약이']) expect(await find(q)).toEqual(idsOf(pills));
  expect(await find('INFUSION, tingle')).toEqual(idsOf(english));
  for (const q of ['두통 infusion', '복통', "%_\\'", 'the']) expect(await find(q)).toEqual([]);
  expect(await find('두통', { diseaseId: ALS })).toEqual([]);
});

test('a half-typed word finds its posts, and an acronym in use stays whole', async () => {
  const diseaseId = SMA;
  const therapy = await write(author, 'Gene therapy is a small infusion', { diseaseId });
  const find = (q) => feed(reader, { diseaseId, q });
  for (const q of [
    'th',
    'the',
    'thera',
    'gene infu',
    'infu gene',
    'infusio',
    'sma',
    'therapy in the',
  ]) {
    expect(await find(q), q).toEqual(idsOf(therapy));
  }
  expect(await find('herapy')).toEqual([]);
  const named = await write(author, 'Living with SMA', { diseaseId });
  expect(await find('sma')).toEqual(idsOf(named));
});

test('a rebuild of the index goes on in the background, and leaves no older entry', async () => {
  const old = await write(author, 'Wheelchair ramps', { diseaseId: SMA });
  await api.ctx.db.execute(sql`select setval(pg_get_serial_sequence('posts', 'seq'), 1500)`);
  const recent = await write(author, 'Wheelchair tyres', { diseaseId: SMA });
  await api.ctx.db.execute(sql`insert into post_terms values (1, 1)`);
  await api.ctx.db.execute(sql`update search_indexes set version = 0`);
  const find = () => feed(reader, { diseaseId: SMA, q: 'wheelchairs' });
  await postIndex.prepare(api.ctx);
  expect(await find()).toEqual(idsOf(recent));
  await api.runTasks();
  expect(await find()).toEqual(idsOf(recent, old));
  expect((await api.ctx.db.execute(sql`select from post_terms where key = 1`)).rows).toEqual([]);
});

test('a search that runs out of its budget goes on from its cursor', async () => {
  const match = await write(author, 'north south', { diseaseId: DUCHENNE });
  const [north, south] = ['north', 'south'].map((term) => termKey(match, term));
  await api.ctx.db.execute(sql`insert into post_terms
    select case when n % 2 = 0 then ${north}::bigint else ${south}::bigint end, n::bigint << 32
    from generate_series(1000000, 1020000) n`);
  const query = { diseaseId: DUCHENNE, q: 'north south' };
  const first = await reader.call(postRoutes.feed, { query });
  expect(first).toEqual({ items: [], nextCursor: expect.any(String) });
  expect(await feed(reader, query)).toEqual([match.id]);
});

test('similar questions are those that share the most words', async () => {
  const diseaseId = ALS;
  const best = await ask(author, '전동 휠체어 지원금 신청 방법', { diseaseId });
  const near = await ask(author, '휠체어 고르는 법', { diseaseId });
  await ask(author, '여행 다녀오신 분 계신가요', { diseaseId });
  await write(author, '전동 휠체어 지원금', { diseaseId });
  const similar = async (q) =>
    idsOf(...(await reader.call(postRoutes.similar, { query: { diseaseId, q } })).items);
  expect(await similar('휠체어 지원금을 받아 보신 분 계신가요?')).toEqual(idsOf(best, near));
  expect(await similar('???')).toEqual([]);
});

test('a device learns which of its cached posts are gone', async () => {
  const kept = await write(author, 'kept');
  const deleted = await write(author, 'deleted');
  await author.call(postRoutes.remove, { params: { id: deleted.id } });
  const unknown = { id: crypto.randomUUID() };
  const body = { ids: idsOf(kept, deleted, unknown) };
  expect(await reader.call(postRoutes.gone, { body })).toEqual({ ids: idsOf(deleted, unknown) });
});

test('search covers answers that the reader can see, and marks the words', async () => {
  const older = await ask(author, '냉각조끼를 써 보셨나요');
  const post = await ask(author, 'Summer');
  const rude = await api.member();
  await say(third, post, 'Otter');
  const answer = await say(third, post, `${'서론 '.repeat(40)}저는 냉각조끼가 좋았어요`);
  await say(rude, post, '냉각조끼 팝니다 walrus');
  await block(reader, rude);
  const find = (q) => feed(reader, { q }, 1);
  expect(await find('냉각조끼')).toEqual(idsOf(post, older));
  for (const q of ['walrus', 'summer otter']) expect(await find(q)).toEqual([]);

  const { items } = await reader.call(postRoutes.feed, { query: { q: '냉각조끼' } });
  const marked = (pieces) => pieces.filter(({ matches }) => matches).map(({ text }) => text);
  expect(items[0].match.commentId).toBe(answer.id);
  expect(items[0].match.passage[0].text).toMatch(/^….{1,30}$/);
  expect(marked(items[0].match.passage)).toEqual(['냉각조끼가']);
  expect(marked(items[1].match.title)).toEqual(['냉각조끼를']);
  await third.call(commentRoutes.edit, { params: answer, body: { body: 'Penguin' } });
  expect([await find('냉각조끼'), await find('penguin')]).toEqual([idsOf(older), idsOf(post)]);
  await third.call(commentRoutes.remove, { params: answer });
  expect(await find('penguin')).toEqual([]);
});

test('the shared board has the welfare and career posts whose authors chose it', async () => {
  const on = { sharedBoard: true };
  const a = await ask(author, 'Grant forms', { ...on, diseaseId: ALS, topic: 'welfare' });
  const b = await write(author, 'Grant at work', { ...on, diseaseId: POMPE, topic: 'career' });
  await ask(author, 'Grant kept private', { topic: 'welfare' });
  const refused = await refusal(ask(author, 'x', { ...on, topic: 'treatment' }));
  expect(refused.fields).toEqual({ sharedBoard: 'not_a_shared_topic' });
  await cheer(reader, a);
  await say(reader, b, 'Ombudsman');
  const list = (query = {}) => feed(third, { shared: true, ...query }, 1);
  expect([await list(), await list({ q: 'grant' })]).toEqual([idsOf(b, a), idsOf(b, a)]);
  expect(await list({ sort: 'cheered' })).toEqual(idsOf(a, b));
  expect(await list({ sort: 'unanswered' })).toEqual(idsOf(a));
  expect([await list({ topic: 'career' }), await list({ q: 'ombudsman' })]).toEqual([
    [b.id],
    [b.id],
  ]);
  const { items } = await third.call(postRoutes.feed, { query: { shared: true } });
  expect(items[0].disease.id).toBe(POMPE);

  await author.call(postRoutes.edit, { params: b, body: { body: b.body, topic: 'career' } });
  expect([await list(), await list({ q: 'ombudsman' })]).toEqual([idsOf(a), []]);
  expect(await feed(third, { diseaseId: POMPE, q: 'ombudsman' })).toEqual(idsOf(b));
});
