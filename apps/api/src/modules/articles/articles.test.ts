import { randomUUID } from 'node:crypto';
import { articleRoutes as routes } from '@rare/core/contract/articles';
import { expect, it } from 'vitest';
import { ALS, FABRY, refusal, SMA, SMA_TYPE_1, startTestApi } from '../../testing/test-api';

const api = await startTestApi();
const editor = await api.editor();
const DRAFT = { title: 'Title', body: 'Body', category: 'treatment', diseaseIds: [FABRY] };
const PUBLISHED = { status: 'published', reviewerCredential: 'Nephrologist' };

function save(changes: object, id: string = randomUUID(), who = editor) {
  api.clock.advance(1000);
  return who.call(routes.save, { params: { id }, body: { ...DRAFT, ...changes } });
}

const titles = async (query: object) =>
  (await api.guest.call(routes.list, { query })).items.map(({ title }) => title);

it('keeps a draft from readers, and publishes only with a credential', async () => {
  const { id } = await save({ geneSymbols: ['GLA'] });
  const params = { id };
  for (const route of [routes.get, routes.genes]) {
    expect(await refusal(api.guest.call(route, { params }))).toMatchObject({ status: 404 });
  }
  expect(await titles({})).toEqual([]);
  expect((await editor.call(routes.desk, { query: { status: 'draft' } })).items).toMatchObject([
    { id },
  ]);

  const response = await editor
    .http()
    .put(`/api/editor/articles/${id}`)
    .send({ ...DRAFT, status: 'published', reviewerCredential: '\u3164' });
  expect(response.body.error.fields).toEqual({ reviewerCredential: 'credential_required' });

  const { publishedAt } = await save(PUBLISHED, id);
  await save({ ...PUBLISHED, body: 'Corrected' }, id);
  expect(await api.guest.call(routes.get, { params })).toMatchObject({
    body: 'Corrected',
    publishedAt,
    reviewerCredential: 'Nephrologist',
    diseases: [{ nameKo: '파브리병' }],
  });

  await save({}, id);
  expect(await titles({})).toEqual([]);
  await editor.call(routes.remove, { params });
  expect(await refusal(editor.call(routes.open, { params }))).toMatchObject({ status: 404 });
});

it('lists by disease, its relatives and category, newest first and in pages', async () => {
  await save({ ...PUBLISHED, title: 'For all', diseaseIds: [], category: 'general' });
  await save({ ...PUBLISHED, title: 'SMA', diseaseIds: [SMA] });
  await save({ ...PUBLISHED, title: 'ALS', diseaseIds: [ALS], category: 'gene' });
  expect(await titles({ diseaseId: SMA_TYPE_1 })).toEqual(['SMA', 'For all']);
  expect(await titles({ diseaseId: [SMA, ALS], category: 'gene' })).toEqual(['ALS']);
  expect(await titles({ diseaseId: randomUUID() })).toEqual(['For all']);
  const { nextCursor } = await api.guest.call(routes.list, { query: { limit: 2 } });
  expect(await titles({ cursor: nextCursor })).toEqual(['For all']);
});

it('refuses a member, and an unknown disease', async () => {
  expect(await refusal(save({}, undefined, await api.member()))).toMatchObject({ status: 403 });
  expect((await refusal(save({ diseaseIds: [randomUUID()] }))).fields).toEqual({
    diseaseIds: 'unknown_disease',
  });
});

it('refuses the later of two saves of one copy, but not a retry', async () => {
  const { id, updatedAt: basedOn } = await save({});
  const mine = await save({ title: 'Mine', basedOn }, id);
  expect(await save({ title: 'Mine', basedOn }, id)).toEqual(mine);
  expect(await refusal(save({ title: 'Theirs', basedOn }, id))).toMatchObject({
    status: 409,
    code: 'article_conflict',
  });
  expect(await editor.call(routes.open, { params: { id } })).toEqual(mine);
  expect((await save({ title: 'Theirs', basedOn: mine.updatedAt }, id)).title).toBe('Theirs');
});

it('does not bring back an article that was deleted while another editor had it open', async () => {
  const { id, updatedAt: basedOn } = await save(PUBLISHED);
  await editor.call(routes.remove, { params: { id } });
  expect(await refusal(save({ ...PUBLISHED, basedOn }, id))).toMatchObject({ status: 404 });
  expect(await refusal(api.guest.call(routes.get, { params: { id } }))).toMatchObject({
    status: 404,
  });
});
